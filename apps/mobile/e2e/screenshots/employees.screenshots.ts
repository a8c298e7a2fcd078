import { captureScreen } from "../support/capture-screen"
import { test } from "../support/fixtures"

test("employees", async ({ openApp }) => {
  const app = await openApp("admin", "/employees")
  await app.expectText("Tomás Leal")
  await captureScreen(app, "employees-list")
  await app.pressRow("Tomás Leal")
  await captureScreen(app, "employees-invited")
  await app.pressButton("Back")
  await app.pressButton("Add employee")
  await captureScreen(app, "employees-form")
  await app.pressButton("Close")
  await app.pressRow("Diego Barrera")
  await captureScreen(app, "employees-active")
  await app.pressButton("More actions")
  await app.pressRow("Deactivate")
  await captureScreen(app, "employees-deactivation")
  await app.pressButton("Yes, deactivate")
  await app.expectText("Account deactivated")
  await captureScreen(app, "employees-deactivated")
})
