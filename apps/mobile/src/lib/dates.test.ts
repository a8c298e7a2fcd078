import { formatAge, formatDuration, formatRelativeDate, toInstant } from "./dates"

const TIME_ZONE = "America/Mexico_City"

test("a center time converts to its instant", () => {
  expect(toInstant("2027-03-10", "18:00", TIME_ZONE).toISOString()).toBe("2027-03-11T00:00:00.000Z")
})

test.each([
  ["2027-03-11T05:29:30Z", "Just now"],
  ["2027-03-11T05:22:00Z", "8 min ago"],
  ["2027-03-10T15:00:00Z", "14 h ago"],
  ["2027-03-10T05:00:00Z", "Yesterday"],
  ["2027-01-08T18:00:00Z", "8 Jan"],
])("the age of %s follows the center's date: %s", (instant, expectedAge) => {
  expect(formatAge(instant, TIME_ZONE, new Date("2027-03-11T05:30:00Z"))).toBe(expectedAge)
})

test("a date in another year includes the year", () => {
  expect(formatRelativeDate("2026-12-20", "2027-01-09")).toBe("20 Dec 2026")
})

test("a duration uses its largest whole unit", () => {
  expect(formatDuration("2027-01-11T09:00:00Z", "2027-01-22T18:00:00Z")).toBe("11 days")
})
