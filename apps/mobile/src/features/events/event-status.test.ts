import { getEventRowStatus } from "./event-status"

const registration = { id: "registration" }

test.each([
  ["Open", { status: "open", capacity: 24, registeredCount: 10 }],
  ["Open", { status: "open", capacity: null, registeredCount: 500 }],
  ["3 left", { status: "open", capacity: 24, registeredCount: 21 }],
  ["Event full", { status: "full" }],
  ["Registered", { status: "full", registration }],
  ["Closed", { status: "closed" }],
  ["Cancelled", { status: "cancelled", registration }],
  ["Ended", { status: "ended", registration }],
  ["Draft", { status: "draft" }],
])("a row shows %s for %j", (expectedLabel, event) => {
  expect(getEventRowStatus(event).label).toBe(expectedLabel)
})
