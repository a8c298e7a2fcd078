import { renderApp } from "@test/render-app"
import { expectText, fillField, pressButton } from "@test/user-actions"

test.each([
  ["/partners", "Name, unit or tax ID", "a12", "Current 1"],
  ["/premises", "Unit or store", "fern", "Occupied 1"],
  ["/employees", "Name or position", "employee1@", "Active 1"],
  ["/contracts", "Store, unit or brand", "no such store", "All 0"],
  ["/inventory", "Name, SKU or location", "led tube", "Low stock 1"],
  ["/checklists", "Unit, store or inspector", "no such store", "Completed 0"],
])("the tabs of %s count the matches of a search", async (path, label, term, expectedTab) => {
  await renderApp("admin", path)

  await fillField(label, term)

  await expectText(expectedTab)
})

test("the tabs of the event list count the matches of a search", async () => {
  await renderApp("partner1", "/calendar")
  await pressButton("Show as list")

  await fillField("Title or place", "night market")

  await expectText("Coming up 1")
})
