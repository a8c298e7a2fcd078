import {
  createEventSchema,
  getNewEventValues,
  shiftEventEnd,
  toEventFormValues,
} from "./event-form"

const TIME_ZONE = "Europe/Berlin"
const VALUES = { ...getNewEventValues("2027-03-28"), title: "Market", place: "Atrium" }

function listIssues(overrides) {
  const { error } = createEventSchema(TIME_ZONE).safeParse({ ...VALUES, ...overrides })
  return error.issues.map(({ path, message }) => `${path}: ${message}`)
}

test("an empty capacity means no limit", () => {
  expect(createEventSchema(TIME_ZONE).parse({ ...VALUES, capacity: " " }).capacity).toBeNull()
})

test("capacity 0 is refused", () => {
  expect(listIssues({ capacity: "0" })).toEqual(["capacity: Enter a number from 1 to 100000."])
})

test("an end at the start is refused", () => {
  expect(listIssues({ endTime: "10:00" })).toEqual(["endDate: The end must be after the start."])
})

test("a time that daylight saving skips is refused", () => {
  expect(listIssues({ startTime: "02:30" })).toEqual([
    "startTime: The clocks skip 2:30 am that day.",
  ])
})

test.each(["2027-10-31T00:30:00Z", "2027-10-31T01:30:00Z"])(
  "an unchanged start %s in the repeated hour keeps its instant",
  (startAt) => {
    const event = { ...VALUES, capacity: null, startAt, endAt: "2027-10-31T05:00:00Z" }
    expect(
      createEventSchema(TIME_ZONE, event).parse(toEventFormValues(event, TIME_ZONE)).startAt,
    ).toBe(startAt)
  },
)

test("moving the start keeps the duration", () => {
  const actualEnd = shiftEventEnd(
    { ...VALUES, startTime: "23:00" },
    { startTime: "10:00" },
    TIME_ZONE,
  )
  expect(actualEnd).toEqual({ endDate: "2027-03-29", endTime: "01:00" })
})
