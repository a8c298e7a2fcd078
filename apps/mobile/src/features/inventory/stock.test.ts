import type { InventoryItem } from "@/api/schema"
import { calculateBalance, formatChange, matchesItemFilter } from "./stock"

test.each([
  ["0.1", "receipt", "0.2", "0.3"],
  ["999999999999.999998", "receipt", "0.000001", "999999999999.999999"],
  ["120", "issue", "20", "100"],
  ["3", "issue", "3", "0"],
  ["3", "issue", "3.000001", null],
  ["3", "adjustment", "7.5", "7.5"],
] as const)("%s after a %s of %s is %s", (currentQuantity, type, quantity, expected) => {
  expect(calculateBalance(currentQuantity, type, quantity)).toBe(expected)
})

test.each([
  ["1200", "+1,200"],
  ["-0.5", "−0.5"],
  ["0", "0"],
])("the change %s shows as %s", (change, expected) => {
  expect(formatChange(change)).toBe(expected)
})

test.each([
  [{}, true],
  [{ q: "ALMACEN" }, true],
  [{ q: "tube" }, false],
  [{ lowStock: true }, false],
  [{ archived: true }, false],
])("matchesItemFilter with %j returns %s", (filter, expected) => {
  const item = { name: "Door closer", location: "Almacén 2", lowStock: false, archived: false }
  expect(matchesItemFilter(item as InventoryItem, filter)).toBe(expected)
})
