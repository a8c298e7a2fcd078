import { getCredentials } from "@test/api-server"
import { createFakeTokenStorage } from "@test/fake-adapters"
import { createClient, renderApp, restartApp, setServerReachable } from "@test/render-app"
import { expectText, fillField, pressButton, setSwitch } from "@test/user-actions"
import { screen } from "@testing-library/react-native"

test("the session can be refreshed after a password change", async () => {
  const tokenStorage = createFakeTokenStorage()
  await renderApp("admin", "/profile", { tokenStorage })
  await pressButton("Change password")
  await fillField("Current password", getCredentials("admin").password)
  await fillField("New password", "three green arcades")

  await pressButton("Save password")

  await expectText("Password changed")
  await tokenStorage.writeTokens({ ...(await tokenStorage.readTokens()), accessToken: "expired" })
  restartApp("/employees")
  await expectText("Tomás Leal")
})

test("a new name shows on the profile", async () => {
  await renderApp("partner1", "/profile")
  await pressButton("Edit")
  await fillField("Name", " Ana Torres Vega ")

  await pressButton("Save")

  await expectText("Ana Torres Vega")
})

test("a notification switch returns to its stored value when saving fails", async () => {
  await renderApp("partner1", "/profile")
  await expectText("Notifications")
  setServerReachable(false)

  await setSwitch("E-mail updates", false)

  await expectText(/needs connection/)
  expect(screen.getByLabelText("E-mail updates")).toBeChecked()
})

test("a deletion request reaches the administrators", async () => {
  await renderApp("partner1", "/profile")
  await pressButton("Delete my account")

  await pressButton("Request deletion")

  await expectText("Deletion requested")
  const { api, path } = await createClient("admin")
  const { data } = await api.GET("/centers/{centerId}/deletion-requests", { params: { path } })
  expect(data.items.map(({ displayName }) => displayName)).toContain("Ana Torres")
})

test("an approved deletion request leaves the list", async () => {
  await renderApp("admin", "/profile")
  await pressButton("Deletion requests")
  await pressButton("Yago Castaño")
  await pressButton("Delete account")

  await pressButton("Yes, delete it")

  await expectText("No requests")
})
