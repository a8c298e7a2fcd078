import { formatTimeZone, searchTimeZones, toCanonicalTimeZone } from "./time-zones"

test.each([
  ["méxico", "America/Tijuana"],
  ["sao paulo", "America/Sao_Paulo"],
  ["Monterrey", "America/Mexico_City"],
  ["america/new_york", "America/New_York"],
])("a search for %s finds %s", (searchTerm, expectedName) => {
  expect(searchTimeZones(searchTerm)).toContain(expectedName)
})

test("a phone's former zone name becomes the canonical one", () => {
  expect(toCanonicalTimeZone("Asia/Calcutta")).toBe("Asia/Kolkata")
})

test.each([
  ["America/Monterrey", "Monterrey · Central Time"],
  ["UTC", "UTC"],
])("the stored zone %s keeps its own name", (name, expectedText) => {
  expect(formatTimeZone(name)).toBe(expectedText)
})
