import { createItem, LONG_ITEM_NAME } from "@test/inventory-fixtures"
import { captureScreen } from "../support/capture-screen"
import { test } from "../support/fixtures"

test("inventory list, item and movement", async ({ openApp }) => {
  const app = await openApp("admin", "/inventory")
  await app.expectText("Ceiling tile")
  await captureScreen(app, "inventory-list")
  await app.selectTab("Low stock")
  await app.pressRow("LED tube")
  await captureScreen(app, "inventory-item")
  await app.pressButton("Record a movement")
  await app.fillField("Quantity", "4")
  await app.fillField("Reason", "Stairwell B")
  await captureScreen(app, "inventory-movement")
  await app.fillField("Quantity", "9")
  await app.pressButton("Save movement")
  await app.expectText(/^Not enough stock/)
  await captureScreen(app, "inventory-movement-refused")
})

test("inventory item with a long name", async ({ server, openApp }) => {
  const item = await createItem(await server.createClient("admin"), {
    name: LONG_ITEM_NAME,
    quantity: "0",
  })
  const app = await openApp("admin", `/inventory/${item.id}`)
  await app.expectText("Out of stock")
  await captureScreen(app, "inventory-item-long-name")
  await app.pressButton("Edit")
  await captureScreen(app, "inventory-item-form")
})

test("archived and empty inventory", async ({ server, openApp }) => {
  const item = await createItem(await server.createClient("admin"), { name: "Halogen lamp" })
  const app = await openApp("admin", `/inventory/${item.id}`)
  await app.pressButton("More actions")
  await app.pressRow("Archive")
  await app.pressButton("Archive item")
  await app.expectText("Restore item")
  await captureScreen(app, "inventory-item-archived")
  await app.page.goto("/inventory")
  await app.selectTab("Archived")
  await captureScreen(app, "inventory-archived")
  await app.pressButton("Back")
  await app.pressButton(/^Switch center/)
  await app.selectChoice("Plaza Los Olivos")
  await app.selectTab("More")
  await app.pressRow("Inventory")
  await captureScreen(app, "inventory-empty")
})

test("the item picker of an employee's movement", async ({ openApp }) => {
  const app = await openApp("employee1")
  await app.pressButton("Create")
  await app.pressRow("Stock movement")
  await app.pressButton(/^Item:/)
  await captureScreen(app, "inventory-item-picker")
})
