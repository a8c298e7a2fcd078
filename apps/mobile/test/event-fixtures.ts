import type { Event, EventInput } from "@/api/schema"
import type { TestClient } from "./api-server"

const HOUR_MS = 3_600_000

export function getFutureInstant(hourCount: number): string {
  return new Date(Date.now() + hourCount * HOUR_MS).toISOString()
}

export async function createEvent(
  { api, path }: TestClient,
  overrides: Partial<EventInput> = {},
): Promise<Event> {
  const body = {
    title: "Spring market",
    place: "Main atrium",
    startAt: getFutureInstant(1),
    endAt: getFutureInstant(3),
    published: true,
    ...overrides,
  }
  return (await api.POST("/centers/{centerId}/events", { params: { path }, body })).data
}

export async function registerForEvent({ api }: TestClient, eventId: string): Promise<void> {
  await api.POST("/events/{eventId}/registrations", { params: { path: { eventId } } })
}

export async function listAttendeeNames({ api }: TestClient, eventId: string): Promise<string[]> {
  const { data } = await api.GET("/events/{eventId}/registrations", {
    params: { path: { eventId } },
  })
  return data.items.map((attendee) => attendee.partnerName)
}
