import { captureScreen } from "../support/capture-screen"
import { test } from "../support/fixtures"

test("sign-in", async ({ openApp }) => {
  const app = await openApp()
  await app.expectText("Welcome back")
  await captureScreen(app, "auth-sign-in")
})
