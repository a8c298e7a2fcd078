import { createItem, getItemQuantity } from "@test/inventory-fixtures"
import { createClient, dropPostResponses, renderApp, setServerReachable } from "@test/render-app"
import { expectText, fillField, pressButton, selectChoice, selectOption } from "@test/user-actions"
import { screen, waitForElementToBeRemoved } from "@testing-library/react-native"

async function fillIssueOfOne() {
  const admin = await createClient("admin")
  const item = await createItem(admin)
  await renderApp("employee1", `/inventory/${item.id}`)
  await pressButton("Record a movement")
  await fillField("Quantity", "1")
  await fillField("Reason", "Fire door")
  return { admin, item }
}

test("Home's count opens the low items", async () => {
  await renderApp("admin")

  await pressButton("2 items low on stock")

  await expectText("LED tube 120 cm")
  expect(screen.queryByText("Ceiling tile")).toBeNull()
})

test("a saved movement appears in the history with its author and balance", async () => {
  await fillIssueOfOne()

  await pressButton("Save movement")

  await expectText(/^Issue · Diego Barrera/)
  await expectText(/Balance 2$/)
})

test("saving again after a lost response records one movement", async () => {
  const { admin, item } = await fillIssueOfOne()
  dropPostResponses("/movements")
  await pressButton("Save movement")
  await expectText(/needs connection/)
  setServerReachable(true)

  await pressButton("Save movement")

  await expectText("Issue recorded")
  expect(await getItemQuantity(admin, item.id)).toBe("2")
})

test("saving edited values after a lost response records no second movement", async () => {
  const { admin, item } = await fillIssueOfOne()
  dropPostResponses("/movements")
  await pressButton("Save movement")
  await expectText(/needs connection/)

  setServerReachable(true)
  await fillField("Reason", "Fire door, level 2")
  await pressButton("Save movement")

  await expectText(/already sent with different details/)
  expect(await getItemQuantity(admin, item.id)).toBe("2")
})

test("a listed item can be searched for and read offline", async () => {
  await renderApp("employee1", "/inventory")
  await expectText("Ceiling tile")
  setServerReachable(false)

  await fillField("Name, SKU or location", "floor cleaner")
  await waitForElementToBeRemoved(() => screen.queryByText("Ceiling tile"))
  await pressButton("Floor cleaner")

  await expectText("62.5")
  await expectText(/^Offline/)
})

test("a movement from Create previews the picked item's resulting quantity", async () => {
  await renderApp("employee1")
  await pressButton("Create")
  await pressButton("Stock movement")

  await selectOption("Item", "Floor cleaner")
  await selectChoice("Receipt")
  await fillField("Quantity", "10.25")

  await expectText("Goes from 62.5 L to")
  await expectText("72.75")
})

test("a new item's opening stock is its first movement", async () => {
  await renderApp("admin", "/inventory")
  await pressButton("Add item")

  await fillField("Name", "Door closer")
  await fillField("SKU", "DOR-001")
  await fillField("Opening stock", "12")
  await pressButton("Save item")

  await expectText(/Balance 12$/)
})

test("raising the minimum flags the item as low", async () => {
  const item = await createItem(await createClient("admin"))
  await renderApp("admin", `/inventory/${item.id}`)

  await pressButton("Edit")
  await fillField("Minimum", "3")
  await pressButton("Save item")

  await expectText("Low stock")
})

test("an archived item can be restored", async () => {
  const item = await createItem(await createClient("admin"))
  await renderApp("admin", `/inventory/${item.id}`)
  await pressButton("More actions")
  await pressButton("Archive")
  await pressButton("Archive item")

  await pressButton("Restore item")

  await expectText("In stock")
})
