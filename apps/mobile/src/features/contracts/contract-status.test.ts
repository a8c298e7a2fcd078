import { describeTerm } from "./contract-status"

test.each([
  ["draft", 400, "starts 1 Mar"],
  ["expiring", 1, "1 day left"],
  ["expiring", 0, "ends today"],
  ["expired", -1, "ended 29 Feb 2028"],
  ["terminated", 30, undefined],
] as const)("a %s contract with daysLeft %d reads %s", (status, daysLeft, expected) => {
  expect(
    describeTerm(
      { status, daysLeft, startDate: "2027-03-01", endDate: "2028-02-29" },
      "2027-01-25",
    ),
  ).toBe(expected)
})
