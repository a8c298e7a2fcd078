import { getCredentials } from "@test/api-server"
import { createEvent } from "@test/event-fixtures"
import { createFakeTokenStorage } from "@test/fake-adapters"
import { createClient, renderApp, restartApp } from "@test/render-app"
import { expectText, pressButton, signIn } from "@test/user-actions"

test.each([
  ["admin", "Open tickets"],
  ["employee1", "Your tasks today"],
  ["partner1", "Your open tickets"],
])("%s signs in to the Home of that role", async (accountName, expectedText) => {
  await renderApp()

  await signIn(getCredentials(accountName))

  await expectText(expectedText)
})

test("a wrong password shows the server's message", async () => {
  await renderApp()

  await signIn({ ...getCredentials("admin"), password: "wrong-password" })

  await expectText(/e-mail or password/i)
})

test("a restart keeps the user signed in", async () => {
  await renderApp()
  await signIn(getCredentials("admin"))
  await expectText("Open tickets")

  restartApp()

  await expectText("Open tickets")
})

test("tokens from an earlier install are cleared at first launch", async () => {
  const tokenStorage = createFakeTokenStorage((await createClient("admin")).tokens)

  await renderApp(undefined, undefined, { tokenStorage })

  await expectText("Welcome back")
  expect(await tokenStorage.readTokens()).toBeNull()
})

test("an invalid link that starts the app leads back to sign-in", async () => {
  await renderApp(undefined, "/set-password?code=K7QMD-2XWPA")
  await expectText("This link doesn’t work")

  await pressButton("Close")

  await expectText("Welcome back")
})

test("a link that is opened while signed in continues after signing out", async () => {
  await renderApp("partner1", "/set-password?code=K7QMD-2XWPA")

  await pressButton("Sign out and continue")

  await expectText("This link doesn’t work")
})

test("a record link opened while signed out opens after sign-in", async () => {
  const event = await createEvent(await createClient("admin"))
  await renderApp(undefined, `/centers/${event.centerId}/event/${event.id}`)

  await signIn(getCredentials("partner1"))

  await expectText("Open for registration")
})
