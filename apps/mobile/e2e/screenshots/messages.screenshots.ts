import { getOwnConversation, sendMessage, setPartnerArchived } from "@test/message-fixtures"
import { captureScreen } from "../support/capture-screen"
import { test } from "../support/fixtures"
import { addPhotos } from "../support/photos"

test("a partner's conversation", async ({ openApp }) => {
  const app = await openApp("partner1", "/messages")
  await app.expectText("New messages")
  await captureScreen(app, "messages-conversation")
  await addPhotos(app, 1)
  await app.fillField("Message", "It is JLM-204-B. Also, this stain over the stockroom has grown.")
  await captureScreen(app, "messages-composer-photo")
  await app.pressButton("Send")
  await app.expectText(/· Sent$/)
  await captureScreen(app, "messages-photo")
  await app.setServerReachable(false)
  await app.page.reload()
  await app.fillField("Message", "Could someone look at it today?")
  await app.pressButton("Send")
  await app.expectText(/· Waiting to sync$/)
  await captureScreen(app, "messages-offline")
})

test("the staff inbox", async ({ server, openApp }) => {
  const admin = await server.createClient("admin")
  const partner = await server.createClient("partner6")
  await admin.api.PATCH("/centers/{centerId}/partners/{partnerId}", {
    params: { path: { ...admin.path, partnerId: partner.user.partnerId } },
    body: { version: 1, companyName: "Marea Trajes de Baño y Artículos de Playa del Pacífico" },
  })
  await sendMessage(
    partner,
    (await getOwnConversation(partner)).id,
    "¿Podemos abrir más tarde mañana? Спасибо! Our supplier from Αθήνα arrives at noon.",
  )
  const app = await openApp("admin", "/messages")
  await app.expectText("Fern Books")
  await captureScreen(app, "messages-inbox")
  await app.pressButton("New message")
  await app.expectText("Amapola Flowers")
  await captureScreen(app, "messages-new")
  await app.selectChoice(/Fern Books/)
  await app.page.getByTestId("message-list").evaluate((list) => {
    list.scrollTop = 90
  })
  await captureScreen(app, "messages-staff-scrolled")
})

test("empty, too long and refused", async ({ server, openApp }) => {
  const admin = await server.createClient("admin")
  const { id, partnerId } = await getOwnConversation(await server.createClient("partner5"))
  const app = await openApp("admin", `/messages/${id}`)
  await app.expectText("Start the conversation")
  await captureScreen(app, "messages-empty")
  await setPartnerArchived(admin, partnerId, true)
  await app.fillField("Message", "Your parking cards are ready.")
  await app.pressButton("Send")
  await app.expectText(/· Not sent$/)
  await captureScreen(app, "messages-failed")
  await app.fillField("Message", "Please read the updated house rules. ".repeat(55))
  await captureScreen(app, "messages-too-long")
})
