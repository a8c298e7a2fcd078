import { renderApp } from "@test/render-app"
import { expectText, pressButton } from "@test/user-actions"
import { screen } from "@testing-library/react-native"

async function openUnitRecords(linkLabel: string): Promise<void> {
  await renderApp("admin", "/premises")
  await pressButton("A-12 · Fern Books")
  await pressButton(linkLabel)
}

function listOtherUnitTexts(): unknown[] {
  return screen.queryAllByText(/\b(?!A-12\b)[A-C]-\d+/).map(({ props }) => props.children)
}

test.each([
  ["Tickets", "Water leak above till"],
  ["Checklists", /not passed$/],
  ["Contracts", "A-12 · 30 days left"],
])("a unit's %s link lists only that unit's records", async (linkLabel, expectedText) => {
  await openUnitRecords(linkLabel)

  await expectText(expectedText)
  expect(listOtherUnitTexts()).toEqual([])
})
