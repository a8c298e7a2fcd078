import { randomUUID } from "node:crypto"
import { getOwnConversation, sendMessage } from "@test/message-fixtures"
import { captureScreen } from "../support/capture-screen"
import { test } from "../support/fixtures"

test("notifications, a banner and a refused link", async ({ server, openApp }) => {
  const app = await openApp("admin", "/notifications")
  await app.expectText("Mark all read")
  await captureScreen(app, "notifications-list")

  await app.page.goto(`/centers/${randomUUID()}/ticket/${randomUUID()}`)
  await app.expectText("This link does not open here")
  await captureScreen(app, "notifications-link-refused")

  await app.pressButton("Go back")
  await app.pressButton(/^Switch center/)
  await app.selectChoice("Plaza Los Olivos")
  await app.pressButton("Notifications")
  await app.expectText("Nothing new")
  await captureScreen(app, "notifications-empty")

  const partner = await server.createClient("partner2")
  const conversation = await getOwnConversation(partner)
  await captureScreen(app, "notifications-banner", {
    async prepareImage() {
      await sendMessage(partner, conversation.id, "The tables arrive on Monday.")
      await app.expectText("Café Alameda")
    },
  })
})
