import { createEvent } from "@test/event-fixtures"
import { getOwnConversation, sendMessage } from "@test/message-fixtures"
import { expect, test } from "./support/fixtures"

test("Acceptance check 10: Messaging", async ({ openApp }) => {
  const staffApp = await openApp("admin", "/messages")
  await staffApp.expectText("Fern Books")
  const partnerApp = await openApp("partner5", "/messages")

  await partnerApp.fillField("Message", "Is the service lift working?")
  await partnerApp.pressButton("Send")

  await expect(
    staffApp.getButton(/^Juniper Toys · 1 unread · Is the service lift working\?/),
  ).toBeVisible({ timeout: 3_000 })
})

test("scrolling up loads older pages down to the first message", async ({ server, openApp }) => {
  const partner = await server.createClient("partner5")
  const { id } = await getOwnConversation(partner)
  for (let sequence = 1; sequence <= 120; sequence++)
    await sendMessage(partner, id, `Box ${sequence}`)
  const app = await openApp("admin", `/messages/${id}`)
  await app.expectText("Box 120")

  await expect(async () => {
    await app.page.getByTestId("message-list").evaluate((list) => {
      list.scrollTop = list.scrollHeight
    })
    expect(await app.getText("Box 1").count()).toBe(1)
  }).toPass({ intervals: [100] })
})

test("a partner reads a conversation offline that they never opened", async ({ openApp }) => {
  const app = await openApp("partner1")
  const lastText = "Could you send the van's plate number for the gate?"
  await app.page.waitForFunction(() =>
    localStorage.getItem("loggia:cache")?.includes("firstSequence"),
  )
  await app.setServerReachable(false)

  await app.page.goto("/messages")

  await app.expectText(lastText)
})

test("a notification arrives over the socket, and its banner opens the record", async ({
  server,
  openApp,
}) => {
  const app = await openApp("partner1")
  const socketOpened = app.page.waitForEvent("websocket")
  await app.page.goto("/more")
  await socketOpened
  await createEvent(await server.createClient("admin"))

  await app.page.getByTestId("toast").getByRole("button").click()

  await app.expectText("Open for registration")
})
