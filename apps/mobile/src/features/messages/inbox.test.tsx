import { getOwnConversation, sendMessage } from "@test/message-fixtures"
import { createClient, renderApp } from "@test/render-app"
import { expectText, fillField, pressButton, selectChoice } from "@test/user-actions"
import { screen, waitFor } from "@testing-library/react-native"

/** Starts the app on Home and waits until its socket is open. */
async function renderConnectedApp(accountName: string) {
  const emitSpy = jest.spyOn(WebSocket.prototype, "emit")
  await renderApp(accountName)
  await waitFor(() => expect(emitSpy).toHaveBeenCalledWith("open"))
  emitSpy.mockRestore()
}

async function sendPartnerMessage(text: string) {
  const partner = await createClient("partner5")
  await sendMessage(partner, (await getOwnConversation(partner)).id, text)
}

test("staff start a conversation with a store that has not written", async () => {
  await renderApp("employee1", "/messages")

  await pressButton("New message")
  await selectChoice("Amapola Flowers")

  await expectText(/^Everyone at Amapola Flowers/)
})

test("a search by unit finds the store's conversation", async () => {
  await renderApp("admin", "/messages")

  await fillField("Store or unit", "a-5")

  await expectText("Juniper Toys")
  expect(screen.queryByText("Nube Shoes")).toBeNull()
})

test("the banner of a new message opens its conversation", async () => {
  await renderConnectedApp("admin")
  await sendPartnerMessage("Is the lift working?")

  await pressButton("Elena Paredes: Is the lift working?")

  await expectText("Is the lift working?")
})

test("without pushEnabled a new message updates Home's badge and shows no banner", async () => {
  const admin = await createClient("admin")
  await admin.api.PATCH("/me", { body: { pushEnabled: false } })
  await renderConnectedApp("admin")
  await screen.findByRole("button", { name: "Messages, 3" })

  await sendPartnerMessage("Is the lift working?")

  await screen.findByRole("button", { name: "Messages, 4" })
  expect(screen.queryByTestId("toast")).toBeNull()
})

test("deactivation signs an idle user out with the reason", async () => {
  const [admin, employee] = await Promise.all([createClient("admin"), createClient("employee1")])
  await renderConnectedApp("employee1")

  await admin.api.POST("/centers/{centerId}/users/{userId}/deactivate", {
    params: { path: { ...admin.path, userId: employee.user.id } },
  })

  await screen.findByRole("button", { name: "Sign in" })
  await expectText(/deactivated/)
})
