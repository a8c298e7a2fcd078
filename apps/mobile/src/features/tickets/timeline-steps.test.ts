import type { TicketStatus, TimelineEntry } from "@/api/schema"
import { buildTimelineSteps } from "./timeline-steps"

function buildSteps(status: TicketStatus, ...entries: Partial<TimelineEntry>[]) {
  const timeline = entries.map(
    (entry, index): TimelineEntry => ({
      id: String(index),
      action: "created",
      actorName: "Marta Ruiz",
      detail: "",
      createdAt: "2027-03-11T02:00:00Z",
      ...entry,
    }),
  )
  return buildTimelineSteps(
    { status, timeline },
    { isPartner: false, timeZone: "America/Mexico_City", now: new Date("2027-03-11T02:08:00Z") },
  )
}

test("a new ticket shows its receipt, the current wait and the steps to come", () => {
  expect(buildSteps("new", {})).toMatchObject([
    { state: "done", title: "Received", caption: "Today, 8:00 pm · Marta Ruiz" },
    { state: "current", title: "Waiting for a task", caption: "8 minutes so far" },
    { state: "upcoming", title: "Work starts" },
    { state: "upcoming", title: "Resolved" },
  ])
})

test("the current wait counts from the latest entry", () => {
  const steps = buildSteps("new", {}, { action: "reopened", createdAt: "2027-03-11T02:05:00Z" })

  expect(steps[2]?.caption).toBe("3 minutes so far")
})

test("a resolved ticket names the center's date of its automatic closing", () => {
  expect(buildSteps("resolved", { action: "resolved" })[1]?.caption).toBe(
    "Closes by itself on 17 Mar",
  )
})

test("a rejected ticket ends with its reason", () => {
  expect(buildSteps("rejected", { action: "rejected", detail: "Duplicate" })).toMatchObject([
    { state: "rejected", reason: "Duplicate" },
  ])
})

test.each<[Partial<TimelineEntry>, string]>([
  [{ action: "assigned", detail: "Diego Barrera" }, "Assigned to Diego Barrera"],
  [{ action: "assigned" }, "Task created"],
  [{ action: "closed", actorName: null }, "Closed automatically"],
])("entry %j has the title %s", (entry, expectedTitle) => {
  expect(buildSteps("closed", entry)[0]?.title).toBe(expectedTitle)
})
