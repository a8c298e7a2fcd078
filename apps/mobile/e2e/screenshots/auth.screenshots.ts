import { getCredentials } from "@test/api-server"
import {
  acceptInvite,
  requestResetCode,
  runCreateAdmin,
  submitCode,
  test,
} from "../support/account-fixtures"
import { captureScreen } from "../support/capture-screen"

test("sign-in and password reset", async ({ mailbox, openApp }) => {
  const { email } = getCredentials("partner1")
  const app = await openApp()
  await app.expectText("Welcome back")
  await captureScreen(app, "auth-sign-in")
  await app.pressButton("Forgot password?")
  await app.fillField("E-mail", email)
  await captureScreen(app, "auth-forgot-password")
  await app.pressButton("Send reset link")
  await app.expectText("Check your e-mail")
  await captureScreen(app, "auth-reset-sent")
  await app.pressButton("Enter the code")
  await submitCode(app, "K7QMD-2XWPA")
  await app.expectText(/recognize this code/)
  await captureScreen(app, "auth-code-unknown")
  await submitCode(app, await mailbox.waitForCode(email))
  await app.expectText("Choose a new password")
  await captureScreen(app, "auth-reset-password")
  await app.page.goto("/set-password")
  await app.expectText("This link doesn’t work")
  await captureScreen(app, "auth-link-invalid")
  await app.setServerReachable(false)
  await app.page.goto("/set-password?code=K7QMD")
  await app.expectText("We couldn’t check your link")
  await captureScreen(app, "auth-link-offline")
})

test("a link while signed in", async ({ server, mailbox, openApp }) => {
  const code = await requestResetCode(server, mailbox, getCredentials("partner1").email)
  const app = await openApp("employee1", `/set-password?code=${code}`)
  await app.expectText("You’re already signed in")
  await captureScreen(app, "auth-link-signed-in")
})

test.describe("an empty database", () => {
  test.use({ isDatabaseEmpty: true })

  test("the first invite and a new center", async ({ server, openApp }) => {
    const revokedCode = await runCreateAdmin(server)
    const linkPath = `/set-password?code=${await runCreateAdmin(server)}`
    const app = await openApp(undefined, `/set-password?code=${revokedCode}`)
    await app.expectText("This link has expired")
    await captureScreen(app, "auth-link-expired")
    await app.page.goto(linkPath)
    await app.expectText("Welcome to Harbor Arcade")
    await captureScreen(app, "auth-invite")
    await acceptInvite(app)
    await app.expectText("Set up your center")
    await captureScreen(app, "auth-first-steps")
    await app.page.goto("/premises")
    await app.expectText("No premises yet")
    await captureScreen(app, "premises-empty")
    await app.page.goto("/partners")
    await app.expectText("No partners yet")
    await captureScreen(app, "partners-empty")
    const secondApp = await openApp(undefined, linkPath)
    await secondApp.expectText("This link was already used")
    await captureScreen(secondApp, "auth-link-used")
  })
})
