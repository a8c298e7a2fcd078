import { createItem, getItemQuantity, LONG_ITEM_NAME } from "@test/inventory-fixtures"
import { expect, test } from "./support/fixtures"

test("Acceptance check 8: Stock guard", async ({ server, openApp }) => {
  const admin = await server.createClient("admin")
  const item = await createItem(admin, { quantity: "3" })
  const app = await openApp("employee1", `/inventory/${item.id}`)

  await app.pressButton("Record a movement")
  await app.selectChoice("Issue")
  await app.fillField("Quantity", "5")
  await app.fillField("Reason", "Fire doors")
  await app.pressButton("Save movement")

  await app.expectText("Not enough stock: 3 pcs available.")
  expect(await getItemQuantity(admin, item.id)).toBe("3")
})

test("a 120-character item name wraps at 320 wide and the form stays usable", async ({
  server,
  openApp,
}) => {
  const admin = await server.createClient("admin")
  const item = await createItem(admin, { name: LONG_ITEM_NAME })
  const app = await openApp("employee1", `/inventory/${item.id}`)
  await app.page.setViewportSize({ width: 320, height: 568 })

  await app.pressButton("Record a movement")
  await expect(app.getText(LONG_ITEM_NAME).last()).toBeInViewport({ ratio: 1 })
  await expect(app.getButton("Save movement")).toBeInViewport({ ratio: 1 })
  await app.fillField("Quantity", "2")
  await app.fillField("Reason", "Riser repair")
  await app.pressButton("Save movement")

  await app.expectText("Issue recorded")
  expect(await getItemQuantity(admin, item.id)).toBe("1")
})
