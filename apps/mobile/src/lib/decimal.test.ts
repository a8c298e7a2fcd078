import fc from "fast-check"
import { formatDecimal, parseDecimal, toDecimalInput } from "./decimal"

test.each([
  ["1.234,56", ",", "1234.56"],
  ["1.234,56", ".", "1234.56"],
  ["1,234.56", ",", "1234.56"],
  ["1 234,5", ",", "1234.5"],
  ["1'234.50", ".", "1234.5"],
  ["1,234,567", ".", "1234567"],
  ["12,34,567.5", ".", "1234567.5"],
  ["12,5", ".", "12.5"],
  ["0,125", ".", "0.125"],
  ["1,234", ",", "1.234"],
  [" .5 ", ".", "0.5"],
  ["007.", ".", "7"],
])("%j with separator %j parses as %s", (input, separator, expectedValue) => {
  expect(parseDecimal(input, separator)).toEqual({ value: expectedValue })
})

test("a value that could mean two amounts is refused with both readings", () => {
  expect(parseDecimal("1.234", ",")).toEqual({
    error: "1.234 could mean two amounts. Type 1234 or 1,234.",
  })
})

test.each(["", "abc", "1e5", "1.2.3", "1,23.4", "."])("%j is not a number", (input) => {
  expect(parseDecimal(input, ".")).toEqual({ error: "Enter a number." })
})

test("a negative value is refused", () => {
  expect(parseDecimal("-5", ".")).toEqual({ error: "Enter 0 or more." })
})

test("a prefilled value parses back unchanged", () => {
  const decimals = fc.stringMatching(/^[1-9]\d{0,11}(\.\d{0,2}[1-9])?$/)
  fc.assert(
    fc.property(decimals, fc.constantFrom(".", ","), (value, separator) => {
      expect(parseDecimal(toDecimalInput(value, separator), separator)).toEqual({ value })
    }),
    { seed: 1 },
  )
})

test("display groups thousands with the other separator", () => {
  expect(formatDecimal("1234567.50", ",")).toBe("1.234.567,50")
})
