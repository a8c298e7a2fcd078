import type { ApiScope, PagedQueryDefinition, RecordQueryDefinition } from "@/api/queries"
import type {
  Attendee,
  Event,
  EventCounts,
  EventInput,
  EventPatch,
  EventRegistration,
  operations,
} from "@/api/schema"
import type { ApiCall } from "@/api/transport"

type EventFilter = operations["listEvents"]["parameters"]["query"]

export function defineEventListQuery(filter: EventFilter): PagedQueryDefinition<Event> {
  return {
    key: ["events", "list", filter],
    fetchPage: ({ api, centerId }, cursor) =>
      api.GET("/centers/{centerId}/events", {
        params: { path: { centerId }, query: { ...filter, cursor } },
      }),
  }
}

export function defineEventCountsQuery(
  filter: operations["countEvents"]["parameters"]["query"],
): RecordQueryDefinition<EventCounts> {
  return {
    key: ["events", "counts", filter],
    fetchRecord: ({ api, centerId }) =>
      api.GET("/centers/{centerId}/event-counts", {
        params: { path: { centerId }, query: filter },
      }),
  }
}

export function defineEventQuery(eventId: string): RecordQueryDefinition<Event> {
  return {
    key: ["events", eventId],
    fetchRecord: ({ api, centerId }) =>
      api.GET("/centers/{centerId}/events/{eventId}", { params: { path: { centerId, eventId } } }),
  }
}

export function defineAttendeeListQuery(
  eventId: string,
  q: string | undefined,
): PagedQueryDefinition<Attendee> {
  return {
    key: ["events", eventId, "attendees", { q }],
    fetchPage: ({ api }, cursor) =>
      api.GET("/events/{eventId}/registrations", {
        params: { path: { eventId }, query: { q, cursor } },
      }),
  }
}

export function createEvent({ api, centerId }: ApiScope, body: EventInput): ApiCall<Event> {
  return api.POST("/centers/{centerId}/events", { params: { path: { centerId } }, body })
}

export function updateEvent(
  { api, centerId }: ApiScope,
  { eventId, ...body }: EventPatch & { eventId: string },
): ApiCall<Event> {
  return api.PATCH("/centers/{centerId}/events/{eventId}", {
    params: { path: { centerId, eventId } },
    body,
  })
}

export function cancelEvent({ api, centerId }: ApiScope, eventId: string): ApiCall<Event> {
  return api.POST("/centers/{centerId}/events/{eventId}/cancel", {
    params: { path: { centerId, eventId } },
  })
}

export function createRegistration({ api }: ApiScope, eventId: string): ApiCall<EventRegistration> {
  return api.POST("/events/{eventId}/registrations", { params: { path: { eventId } } })
}

export function cancelRegistration({ api }: ApiScope, eventId: string): ApiCall<never> {
  return api.DELETE("/events/{eventId}/registrations/current", { params: { path: { eventId } } })
}
