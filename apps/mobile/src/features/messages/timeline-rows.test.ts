import { buildMessage } from "@test/message-fixtures"
import { buildTimelineRows } from "./timeline-rows"

const FROM_STAFF = { fromStaff: true, senderId: "staff-user" }

function buildEntry(overrides = {}) {
  return {
    id: "entry-1",
    createdAt: "2027-03-10T18:01:00Z",
    payload: { text: "Queued" },
    photos: [],
    failureReason: null,
    ...overrides,
  }
}

/** Returns `field` of each row, as the partner's user sees the conversation. */
function getRowValues(field: string, messageOverrides: object[], overrides = {}) {
  return buildTimelineRows({
    conversation: { staffReadSequence: 0 },
    messages: messageOverrides.map((fields, index) =>
      buildMessage({ sequence: index + 1, ...fields }),
    ),
    entries: [],
    user: { id: "partner-user", role: "partner" },
    timeZone: "America/Mexico_City",
    isOnline: true,
    opening: { readSequence: 0, time: 0 },
    ...overrides,
  }).map((row) => row[field])
}

test("a day starts at the center's midnight", () => {
  const messages = ["2027-03-10T23:00:00Z", "2027-03-11T05:59:00Z", "2027-03-11T06:00:00Z"].map(
    (sentAt) => ({ sentAt }),
  )

  expect(getRowValues("isDayStart", messages)).toEqual([true, false, true])
})

test("a group ends where the sender changes", () => {
  expect(getRowValues("isGroupEnd", [{}, {}, FROM_STAFF])).toEqual([false, true, true])
})

test("a group ends at an interval of over 5 minutes", () => {
  const messages = [{}, { sentAt: "2027-03-10T18:05:00Z" }, { sentAt: "2027-03-10T18:10:01Z" }]

  expect(getRowValues("isGroupEnd", messages)).toEqual([false, true, true])
})

test("another user of the viewer's side is a colleague", () => {
  const messages = [{}, { senderId: "second-partner-user" }, FROM_STAFF]

  expect(getRowValues("author", messages)).toEqual(["viewer", "colleague", "otherSide"])
})

test("only the last read and the last sent message have a delivery state", () => {
  const actualStates = getRowValues("deliveryState", [{}, {}, {}, {}], {
    conversation: { staffReadSequence: 2 },
  })

  expect(actualStates).toEqual([undefined, "read", undefined, "sent"])
})

test("a queued message that the server already has appears once", () => {
  expect(getRowValues("key", [{ clientId: "entry-1" }], { entries: [buildEntry()] })).toEqual([
    "entry-1",
  ])
})

test.each([
  [true, "sending"],
  [false, "waiting"],
])("with isOnline %s a queued message is %s", (isOnline, expectedState) => {
  expect(getRowValues("deliveryState", [], { entries: [buildEntry()], isOnline })).toEqual([
    expectedState,
  ])
})

test("a message behind a failed one is waiting", () => {
  const entries = [buildEntry({ failureReason: "Archived" }), buildEntry({ id: "entry-2" })]

  expect(getRowValues("deliveryState", [], { entries })).toEqual(["failed", "waiting"])
})

test("the first incoming message after the opening read position is marked", () => {
  const opening = { readSequence: 1, time: Date.parse("2027-03-10T19:00:00Z") }

  expect(
    getRowValues("isFirstUnread", [FROM_STAFF, {}, FROM_STAFF, FROM_STAFF], { opening }),
  ).toEqual([false, false, true, false])
})
