import { createTicket } from "@test/ticket-fixtures"
import { captureScreen } from "../support/capture-screen"
import { test } from "../support/fixtures"
import { addPhotos } from "../support/photos"

test("ticket list for an administrator", async ({ server, openApp }) => {
  await createTicket(await server.createClient("partner2"), {
    title:
      "La cámara frigorífica no enfría y el letrero 営業中 parpadea junto a la entrada de servicio",
    category: "other",
  })
  const app = await openApp("admin")
  await app.selectTab("Tickets")
  await captureScreen(app, "tickets-admin-list")
  await app.pressButton("Filter")
  await app.selectChoice("Security")
  await captureScreen(app, "tickets-admin-filter")
  await app.pressButton(/^Show \d/)
  await app.pressButton("Search")
  await app.page.getByRole("searchbox").fill("escalator")
  await app.expectText("No match")
  await captureScreen(app, "tickets-admin-no-match")
})

test("ticket triage for an administrator", async ({ openApp }) => {
  const app = await openApp("admin")
  await app.pressRow("Water leak above till")
  await captureScreen(app, "tickets-admin-new")
  await app.pressButton("More actions")
  await app.pressRow("Change category or priority")
  await captureScreen(app, "tickets-admin-edit")
  await app.pressButton("Close")
  await app.pressButton("More actions")
  await app.pressRow("Reject")
  await captureScreen(app, "tickets-admin-reject")
  await app.pressButton("Close")
  await app.pressButton("Convert to task")
  await app.selectOption("Assignee", "Diego Barrera")
  await captureScreen(app, "tickets-admin-convert")
  await app.pressButton("Create task")
  await app.expectText("Assigned to Diego Barrera")
  await app.getText("It is getting faster now.").scrollIntoViewIfNeeded()
  await captureScreen(app, "tickets-admin-assigned")
})

test("ticket states for a partner", async ({ openApp }) => {
  const app = await openApp("partner1")
  await app.pressRow("Window spotlight flickers")
  await captureScreen(app, "tickets-partner-resolved")
  await app.pressButton("Write a comment")
  await captureScreen(app, "tickets-partner-comment")
  const otherApp = await openApp("partner3", "/tickets")
  await otherApp.expectText("No open tickets")
  await captureScreen(otherApp, "tickets-partner-empty")
  await otherApp.selectTab("Rejected")
  await otherApp.pressRow("Sale rack in the corridor")
  await captureScreen(otherApp, "tickets-partner-rejected")
})

test("a partner's queued and refused ticket", async ({ server, openApp }) => {
  const app = await openApp("partner1")
  await app.selectTab("Tickets")
  await app.pressButton("Create")
  await app.pressRow("New ticket")
  await app.fillField("Title", "Stain above the window")
  await app.fillField("Description", "It has doubled in size since yesterday.")
  await addPhotos(app, 2)
  await captureScreen(app, "tickets-partner-form")
  await app.setServerReachable(false)
  await app.pressButton("Send ticket")
  await app.expectText("Saved on this phone")
  await captureScreen(app, "tickets-partner-queued")
  await app.pressButton("Back")
  await captureScreen(app, "tickets-partner-queued-list")

  const { api, path } = await server.createClient("admin")
  const { data } = await api.GET("/centers/{centerId}/premises", {
    params: { path, query: { q: "A-12" } },
  })
  const [{ id: premisesId, version }] = data.items
  await api.PATCH("/centers/{centerId}/premises/{premisesId}", {
    params: { path: { ...path, premisesId } },
    body: { version, partnerId: null },
  })
  await app.setServerReachable(true)
  await app.pressRow("Stain above the window")
  await app.expectText("You can no longer open tickets for this unit")
  await captureScreen(app, "tickets-partner-refused")
})
