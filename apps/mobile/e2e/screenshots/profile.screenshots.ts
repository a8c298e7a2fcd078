import { captureScreen } from "../support/capture-screen"
import { test } from "../support/fixtures"

test("profile and deletion requests", async ({ openApp }) => {
  const app = await openApp("admin", "/profile")
  await app.expectText("Privacy")
  await captureScreen(app, "profile")
  await app.pressButton("Edit")
  await captureScreen(app, "profile-form")
  await app.pressButton("Close")
  await app.pressRow("Change password")
  await app.pressButton("Save password")
  await captureScreen(app, "profile-password-errors")
  await app.pressButton("Close")
  await app.pressRow("Delete my account")
  await app.pressButton("Request deletion")
  await app.expectText("Request sent")
  await captureScreen(app, "profile-deletion-requested")
  await app.pressRow("Deletion requests")
  await captureScreen(app, "profile-deletion-requests")
  await app.pressRow("Yago Castaño")
  await app.pressRow("Delete account")
  await captureScreen(app, "profile-deletion-approval")
})
