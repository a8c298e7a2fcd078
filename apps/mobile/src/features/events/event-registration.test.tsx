import {
  createEvent,
  getFutureInstant,
  listAttendeeNames,
  registerForEvent,
} from "@test/event-fixtures"
import { createClient, renderApp, setServerReachable } from "@test/render-app"
import { expectText, pressButton } from "@test/user-actions"
import { screen } from "@testing-library/react-native"

async function openEvent(overrides = {}) {
  const admin = await createClient("admin")
  const event = await createEvent(admin, overrides)
  await renderApp("partner1", `/events/${event.id}`)
  await expectText("Center time")
  return { admin, event }
}

test("registering shows who registered", async () => {
  await openEvent({ capacity: 5 })

  await pressButton("Register")

  await expectText("Registered by you")
})

test("cancelling frees the registration", async () => {
  const { admin, event } = await openEvent({ capacity: 5 })
  await pressButton("Register")

  await pressButton("Cancel registration")
  await pressButton("Give up our place")

  await expectText("Open for registration")
  expect(await listAttendeeNames(admin, event.id)).toEqual([])
})

test("losing the last registration while the screen is open shows Event full", async () => {
  const { event } = await openEvent({ capacity: 1 })
  await registerForEvent(await createClient("partner2"), event.id)

  await pressButton("Register")

  await expectText("Another store just took the last place")
  await expectText("Event full")
})

test("a started event is Closed and has no Register button", async () => {
  await openEvent({ startAt: getFutureInstant(-1) })

  await expectText("Closed")
  expect(screen.queryByRole("button", { name: "Register" })).toBeNull()
})

test("registering offline shows no registration", async () => {
  await openEvent()
  setServerReachable(false)

  await pressButton("Register")

  await expectText(/^This needs connection/)
  expect(screen.queryByText("Registered by you")).toBeNull()
})

test("a draft is not found for a partner", async () => {
  const draft = await createEvent(await createClient("admin"), { published: false })

  await renderApp("partner1", `/events/${draft.id}`)

  await expectText("Not found")
})
