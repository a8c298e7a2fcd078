import { findContract, SAMPLE_PDF } from "@test/contract-fixtures"
import { captureScreen } from "../support/capture-screen"
import { addDocuments } from "../support/documents"
import { test } from "../support/fixtures"

test("contract list and tabs", async ({ openApp }) => {
  const app = await openApp("admin", "/contracts")
  await app.expectText("Fern Books")
  await captureScreen(app, "contracts-list")
  await app.pressRow("Fern Books")
  for (const tab of ["Financial", "Legal", "Commercial", "Retrofits"]) {
    await app.selectTab(tab)
    await captureScreen(app, `contracts-${tab.toLowerCase()}`)
  }
  await app.pressRow("LED track lighting")
  await addDocuments(app, {
    "Licencia de construcción 建築許可 firmada por ambas partes.pdf": SAMPLE_PDF,
    "Notes.pdf": "plain text",
  })
  await app.expectText(/A document must be/)
  await app.getButton("Add document").scrollIntoViewIfNeeded()
  await captureScreen(app, "contracts-retrofit-form")
})

test("contract forms", async ({ server, openApp }) => {
  const contract = await findContract(await server.createClient("admin"))
  const app = await openApp("admin", `/contracts/${contract.id}`)
  await app.pressButton("Renew")
  await captureScreen(app, "contracts-renewal")
  await app.pressButton("Close")
  await app.pressButton("More actions")
  await app.pressRow("Terminate")
  await app.fillField("Reason", "The store moves to a larger unit.")
  await captureScreen(app, "contracts-termination")
  await app.pressButton("Terminate contract")
  await app.expectText("Terminated")
  await captureScreen(app, "contracts-terminated")
  await app.page.goto("/contracts")
  await app.pressButton("Add contract")
  await app.pressButton("Save contract")
  await app.expectText("Choose the unit.")
  await captureScreen(app, "contracts-form-errors")
})

test("contract summary for a partner", async ({ openApp }) => {
  const app = await openApp("partner1", "/contracts")
  await app.expectText("Monthly total")
  await captureScreen(app, "contracts-partner")
})
