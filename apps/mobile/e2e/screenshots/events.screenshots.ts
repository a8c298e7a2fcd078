import { createEvent, registerForEvent } from "@test/event-fixtures"
import { captureScreen } from "../support/capture-screen"
import { test } from "../support/fixtures"

const EVENT_STATES = {
  open: (event) => event.status === "open" && event.capacity !== null && !event.registration,
  unlimited: (event) => event.status === "open" && event.capacity === null,
  registered: (event) => event.status === "open" && event.registration,
  full: (event) => event.status === "full",
  closed: (event) => event.status === "closed",
  cancelled: (event) => event.status === "cancelled",
  ended: (event) => event.status === "ended",
}

test("event states for a partner", async ({ server, openApp }) => {
  const { api, path } = await server.createClient("partner1")
  const { data } = await api.GET("/centers/{centerId}/events", { params: { path } })
  const app = await openApp("partner1")
  for (const [state, hasState] of Object.entries(EVENT_STATES)) {
    await app.page.goto(`/events/${data.items.find(hasState).id}`)
    await app.expectText("Center time")
    await captureScreen(app, `events-partner-${state}`)
  }
})

test("event calendar and registration for a partner", async ({ server, openApp }) => {
  const app = await openApp("partner1")
  await app.selectTab("Events")
  await captureScreen(app, "events-partner-month")
  const title = "Día de Muertos: ofrendas, música y 深夜のショッピング in the north courtyard"
  const event = await createEvent(await server.createClient("admin"), { title, capacity: 1 })
  await app.pressButton("Show as list")
  await app.expectText(title)
  await captureScreen(app, "events-partner-list")
  await app.pressRow(title)
  await app.expectText("Open for registration")
  await registerForEvent(await server.createClient("partner2"), event.id)
  await app.expectText("Another store just took the last place")
  await captureScreen(app, "events-partner-last-place-lost")
  await app.pressButton("Back")
  await app.setAirplaneMode(true)
  await app.pressRow(/\d left/)
  await app.expectText(/^Offline/)
  await captureScreen(app, "events-partner-offline")
})

test("events for an administrator", async ({ openApp }) => {
  const app = await openApp("admin", "/events")
  await app.pressRow("Draft")
  await captureScreen(app, "events-admin-draft")
  await app.pressButton("Back")
  await app.pressRow(/\d left/)
  await app.pressButton("More actions")
  await app.pressRow("Cancel event")
  await captureScreen(app, "events-admin-cancellation")
  await app.pressButton("Keep the event")
  await app.pressButton("Edit")
  await captureScreen(app, "events-admin-edit")
  await app.pressButton("Close")
  await app.pressRow("Attendees")
  await captureScreen(app, "events-admin-attendees")
  await app.page.goto("/events")
  await app.pressButton("Add event")
  await app.pressButton("Publish event")
  await captureScreen(app, "events-admin-form-errors")
})
