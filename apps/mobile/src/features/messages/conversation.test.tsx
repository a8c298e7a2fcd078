import AsyncStorage from "@react-native-async-storage/async-storage"
import { focusManager } from "@tanstack/react-query"
import {
  getOwnConversation,
  listMessages,
  markRead,
  sendMessage,
  setPartnerArchived,
} from "@test/message-fixtures"
import { addPhotos } from "@test/photo-actions"
import { createClient, renderApp, restartApp, setServerReachable } from "@test/render-app"
import { expectText, fillField, pressButton } from "@test/user-actions"
import { fireEvent, screen, waitFor } from "@testing-library/react-native"

afterEach(() => {
  focusManager.setFocused(true)
})

/** Opens the empty conversation of partner5 as `accountName`. */
async function openConversation(accountName = "partner5") {
  const [admin, partner] = await Promise.all([createClient("admin"), createClient("partner5")])
  const { id } = await getOwnConversation(partner)
  await renderApp(accountName, `/messages/${id}`)
  await expectText("Start the conversation")
  return { admin, partner, id }
}

async function submitMessage(text: string) {
  await fillField("Message", text)
  await pressButton("Send")
}

async function countQueueEntries() {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith("loggia:queue:")).length
}

function scrollMessageList(offset: number) {
  fireEvent.scroll(screen.getByTestId("message-list"), {
    nativeEvent: {
      contentOffset: { x: 0, y: offset },
      contentSize: { width: 390, height: 2000 },
      layoutMeasurement: { width: 390, height: 600 },
    },
  })
}

/** Lets the app's next message reach the server, and cuts the connection before its response. */
function dropNextMessageResponse() {
  setServerReachable(true)
  const sendRequest = globalThis.fetch
  return new Promise<void>((resolve) => {
    globalThis.fetch = async (url, init) => {
      if (init?.method === "POST" && String(url).endsWith("/messages")) {
        setServerReachable(false)
        await sendRequest(url, init)
        resolve()
      }
      throw new TypeError("fetch failed")
    }
  })
}

test("a sent message changes to Read when staff read it", async () => {
  const { admin, id } = await openConversation()
  await submitMessage("Is the lift working?")
  await expectText(/· Sent$/)

  await markRead(admin, id, 1)

  await expectText(/· Read$/)
})

test("a photo is sent with its caption", async () => {
  const { admin, id } = await openConversation()
  await addPhotos(1)

  await submitMessage("  The loose tile ")

  await expectText(/· Sent$/)
  expect(await listMessages(admin, id)).toMatchObject([
    { text: "The loose tile", imageKey: expect.any(String) },
  ])
})

test("a replayed send leaves staff with 0 unread and the partner with 1", async () => {
  const { admin, partner, id } = await openConversation()
  setServerReachable(false)
  restartApp(`/messages/${id}`)
  const responseDropped = dropNextMessageResponse()
  await submitMessage("Is the lift working?")
  await responseDropped
  await expectText(/· Waiting to sync$/)
  await markRead(admin, id, 1)
  await sendMessage(admin, id, "Yes, since noon.")

  setServerReachable(true)
  restartApp()

  await waitFor(async () => expect(await countQueueEntries()).toBe(0))
  expect(await getOwnConversation(partner)).toMatchObject({
    unreadForStaff: 0,
    unreadForPartner: 1,
    lastMessage: { sequence: 2 },
  })
  expect(await screen.findByRole("button", { name: "Messages, 1" })).toBeOnTheScreen()
})

test("messages sent while the app was in the background appear on return", async () => {
  const { admin, id } = await openConversation()
  focusManager.setFocused(false)
  await sendMessage(admin, id, "The water is back on.")

  focusManager.setFocused(true)

  await expectText("The water is back on.")
})

test("a message that arrives while scrolled up is marked read only after scrolling down", async () => {
  const { admin, partner, id } = await openConversation()
  await submitMessage("Any news?")
  await expectText(/· Sent$/)
  scrollMessageList(400)
  await sendMessage(admin, id, "The part arrives tomorrow.")
  await screen.findByRole("button", { name: "Go to the latest message, 1" })
  expect((await getOwnConversation(partner)).unreadForPartner).toBe(1)

  scrollMessageList(0)

  await waitFor(async () => expect((await getOwnConversation(partner)).unreadForPartner).toBe(0))
})

test("messages are marked read only once the app is in the foreground", async () => {
  const partner = await createClient("partner1")
  focusManager.setFocused(false)
  await renderApp("partner1", "/messages")
  await expectText("New messages")
  expect((await getOwnConversation(partner)).unreadForPartner).toBe(2)

  focusManager.setFocused(true)

  await waitFor(async () => expect((await getOwnConversation(partner)).unreadForPartner).toBe(0))
})

test("a refused message is sent by Retry once the cause is gone", async () => {
  const { admin, partner } = await openConversation("admin")
  await setPartnerArchived(admin, partner.user.partnerId, true)
  await submitMessage("Your keys are ready.")
  await expectText("This store is archived and can't receive messages")
  await setPartnerArchived(admin, partner.user.partnerId, false)

  await pressButton("Retry")

  await expectText(/· Sent$/)
})

test("a draft survives a restart", async () => {
  const { id } = await openConversation()
  await fillField("Message", "About the invoice")

  restartApp(`/messages/${id}`)

  expect(await screen.findByDisplayValue("About the invoice")).toBeOnTheScreen()
})

test("text over 2000 code points cannot be sent, and the composer names the excess", async () => {
  await openConversation()

  await fillField("Message", "🙂".repeat(2003))

  await expectText("A message holds 2000 characters. Remove 3 characters to send it.")
  expect(screen.getByRole("button", { name: "Send" })).toBeDisabled()
})
