import { createEvent, registerForEvent } from "@test/event-fixtures"
import { createClient, renderApp, setServerReachable } from "@test/render-app"
import { expectText, fillField, pressButton, setSwitch } from "@test/user-actions"
import { fireEvent, screen } from "@testing-library/react-native"

async function fillNewEvent() {
  await renderApp("admin", "/events")
  await pressButton("Add event")
  await fillField("Title", "Tenant breakfast briefing")
  await fillField("Place", "Room 2")
}

async function openEventWithRegistrations(...accountNames: string[]) {
  const admin = await createClient("admin")
  const event = await createEvent(admin, { capacity: 5 })
  for (const accountName of accountNames)
    await registerForEvent(await createClient(accountName), event.id)
  await renderApp("admin", `/events/${event.id}`)
  return { admin, event }
}

test("a saved draft can be published", async () => {
  await fillNewEvent()
  await setSwitch("Published", false)
  await pressButton("Save draft")

  await pressButton("Publish")

  await expectText("Open for registration")
})

test("a double tap creates one event", async () => {
  await fillNewEvent()
  const submitButton = screen.getByRole("button", { name: "Publish event" })

  fireEvent.press(submitButton)
  fireEvent.press(submitButton)

  await expectText("Open for registration")
  const { api, path } = await createClient("admin")
  const { data } = await api.GET("/centers/{centerId}/events", { params: { path } })
  expect(data.items.filter(({ title }) => title === "Tenant breakfast briefing")).toHaveLength(1)
})

test("saving offline keeps the typed values", async () => {
  await fillNewEvent()
  setServerReachable(false)

  await pressButton("Publish event")

  await expectText(/needs connection/)
  expect(screen.getByLabelText("Title")).toHaveDisplayValue("Tenant breakfast briefing")
})

test("closing a changed form asks first", async () => {
  await fillNewEvent()

  await pressButton("Close")

  await expectText("Discard your changes?")
})

test("a capacity below registeredCount shows the server's message", async () => {
  await openEventWithRegistrations("partner1", "partner2")
  await pressButton("Edit")
  await fillField("Capacity", "1")

  await pressButton("Save")

  await expectText(/2 stores are already registered/)
})

test("saving after a version conflict keeps both administrators' changes", async () => {
  const { admin, event } = await openEventWithRegistrations()
  await pressButton("Edit")
  await fillField("Title", "Summer market")
  await admin.api.PATCH("/centers/{centerId}/events/{eventId}", {
    params: { path: { ...admin.path, eventId: event.id } },
    body: { version: event.version, place: "Roof terrace" },
  })
  await pressButton("Save")
  await expectText(/Someone else changed this/)
  await screen.findByDisplayValue("Roof terrace")

  await pressButton("Save")

  await expectText("Summer market")
  await expectText("Roof terrace")
})

test("the attendee list names the store and its unit", async () => {
  await openEventWithRegistrations("partner1")

  await pressButton("Attendees")

  await expectText("Fern Books")
  await expectText("A-12")
})

test("cancelling an event names the consequence and closes it", async () => {
  await openEventWithRegistrations("partner1")
  await pressButton("More actions")
  await pressButton("Cancel event")
  await expectText(/1 registered store is told/)

  await pressButton("Yes, cancel it")

  await expectText("Cancelled")
})
