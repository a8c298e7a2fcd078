import { createChecklist } from "@test/checklist-fixtures"
import { captureScreen } from "../support/capture-screen"
import { test } from "../support/fixtures"
import { addPhotos } from "../support/photos"

test("checklist run", async ({ openApp }) => {
  const app = await openApp("employee1", "/checklists")
  await app.pressRow("3 of 8 checked")
  await app.expectText("Inspector")
  await captureScreen(app, "checklists-in-progress")
  await app.pressButton("Continue checklist")
  await app.selectChoice("Not passed")
  await addPhotos(app, 1)
  await app.pressButton("Finish")
  await captureScreen(app, "checklists-run")
  await app.pressButton("All points")
  await captureScreen(app, "checklists-overview")
})

test("checklist finished offline", async ({ server, openApp }) => {
  const { id } = await createChecklist(await server.createClient("admin"), [
    "Señalización de emergencia y 非常口 signs are lit along the whole service corridor",
  ])
  const app = await openApp("employee1", `/checklists/${id}`)
  await app.pressButton("Run checklist")
  await app.setServerReachable(false)
  await app.selectChoice(/^Passed/)
  await captureScreen(app, "checklists-run-offline")
  await app.pressButton("Finish")
  await captureScreen(app, "checklists-finish")
  await app.pressButton("Finish and lock")
  await app.expectText("Waiting to sync")
  await captureScreen(app, "checklists-summary-queued")
})

test("checklist forms", async ({ openApp }) => {
  const app = await openApp("admin", "/checklists")
  await app.selectTab("All")
  await captureScreen(app, "checklists-list")
  await app.pressButton("New checklist")
  await app.pressButton("Create checklist")
  await captureScreen(app, "checklists-form-errors")
  await app.selectOption("Premises", /^A-9/)
  await app.selectOption("Template", "Food unit")
  await captureScreen(app, "checklists-form")
})

test("checklist templates", async ({ openApp }) => {
  const app = await openApp("admin", "/checklists")
  await app.pressButton("Templates")
  await captureScreen(app, "checklists-templates")
  await app.pressRow("Standard handover")
  await captureScreen(app, "checklists-template-form")
})

test("checklist results", async ({ openApp }) => {
  const app = await openApp("admin", "/checklists")
  await app.selectTab("Completed")
  await app.pressRow("2 not passed")
  await app.expectText("Finished")
  await captureScreen(app, "checklists-summary")
  const partnerApp = await openApp("partner2", "/checklists")
  await partnerApp.expectText("No results yet")
  await captureScreen(partnerApp, "checklists-partner-empty")
})

test("a draft and the checklists of its unit", async ({ server, openApp }) => {
  const { id } = await createChecklist(await server.createClient("admin"))
  const app = await openApp("admin", `/checklists/${id}`)
  await app.expectText("Run checklist")
  await captureScreen(app, "checklists-draft")
  await app.pressButton("Edit")
  await captureScreen(app, "checklists-edit")
  await app.pressButton("Close")
  await app.pressButton("More actions")
  await app.pressRow("Delete checklist")
  await captureScreen(app, "checklists-deletion")
  await app.page.goto("/premises")
  await app.pressRow("Fern Books")
  await app.pressRow("Handovers and inspections")
  await captureScreen(app, "checklists-unit")
})

test("handover results for a partner", async ({ openApp }) => {
  const app = await openApp("partner1", "/checklists")
  await app.expectText("Completed")
  await captureScreen(app, "checklists-partner-list")
  await app.pressRow("Completed")
  await app.expectText("Finished")
  await captureScreen(app, "checklists-partner-summary")
})
