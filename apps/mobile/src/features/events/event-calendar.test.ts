import {
  formatEventDates,
  formatEventTimes,
  getEventDates,
  getMonthRange,
  listWeeks,
} from "./event-calendar"

const TIME_ZONE = "America/Mexico_City"

test("an evening event is on the center's date, not the UTC date", () => {
  const event = { startAt: "2027-03-11T00:00:00Z", endAt: "2027-03-11T03:00:00Z" }
  expect(getEventDates(event, TIME_ZONE)).toEqual({ from: "2027-03-10", to: "2027-03-10" })
})

test("an event that ends at midnight covers one date", () => {
  const event = { startAt: "2027-03-11T00:00:00Z", endAt: "2027-03-11T06:00:00Z" }
  expect(formatEventTimes(event, TIME_ZONE)).toBe("6:00 pm to 12:00 am")
})

test("an event that spans a month end names both dates", () => {
  const event = { startAt: "2027-02-01T04:00:00Z", endAt: "2027-02-01T08:00:00Z" }
  expect(formatEventDates(event, TIME_ZONE, "2027-01-09")).toBe(
    "Sunday 31 January to Monday 1 February",
  )
})

test("an event that spans a daylight-saving change shows local clock times", () => {
  const event = { startAt: "2027-03-28T00:00:00Z", endAt: "2027-03-28T02:00:00Z" }
  expect(formatEventTimes(event, "Europe/Berlin")).toBe("1:00 am to 4:00 am")
})

test("the month after 31 January is February", () => {
  expect(getMonthRange("2028-01-31", 1)).toEqual({ from: "2028-02-01", to: "2028-02-29" })
})

test("weeks run from Monday and cover the whole month", () => {
  const weeks = listWeeks(getMonthRange("2027-01-09", 0))
  expect([weeks.length, weeks[0][0], weeks[4][6]]).toEqual([5, "2026-12-28", "2027-01-31"])
})
