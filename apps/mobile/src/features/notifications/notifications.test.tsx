import { createEvent } from "@test/event-fixtures"
import { createClient, renderApp } from "@test/render-app"
import { expectText, pressButton } from "@test/user-actions"
import { fireEvent, screen, waitFor, within } from "@testing-library/react-native"
import { createFakePushGateway } from "../../../dev/fake-push-gateway"

async function listNotifications({ api, path }) {
  return (await api.GET("/centers/{centerId}/notifications", { params: { path } })).data.items
}

async function renderHome(accountName: string) {
  const gateway = createFakePushGateway()
  await renderApp(accountName, undefined, { createPushGateway: () => gateway })
  await screen.findByRole("button", { name: /^Notifications, \d+/ })
  return gateway
}

/** Publishes an event, and returns the notification that partner1 gets for it. */
async function createEventNotification() {
  await createEvent(await createClient("admin"))
  const partner = await createClient("partner1")
  const [notification] = await listNotifications(partner)
  return { partner, notification }
}

async function createOtherCenterEvent() {
  const admin = await createClient("admin")
  const centerId = admin.user.centerIds[1]
  const event = await createEvent({ ...admin, path: { centerId } }, { place: "Olive court" })
  return { centerId, recordType: "event", recordId: event.id }
}

async function pressBanner() {
  fireEvent.press(within(await screen.findByTestId("toast")).getByRole("button"))
}

test("opening a notification shows its record and marks it read", async () => {
  const { partner, notification } = await createEventNotification()
  await renderApp("partner1", "/notifications")

  await pressButton(/Spring market/)

  await expectText("Open for registration")
  await waitFor(async () =>
    expect(await listNotifications(partner)).toContainEqual({ ...notification, read: true }),
  )
})

test("Mark all read leaves no unread row", async () => {
  await renderApp("admin", "/notifications")
  await screen.findAllByLabelText(/· Unread ·/)

  await pressButton(/^Mark all read/)

  await waitFor(() => expect(screen.queryAllByLabelText(/· Unread ·/).length).toBe(0))
})

test("an arriving notification refreshes Home", async () => {
  const gateway = await renderHome("partner1")
  const { notification } = await createEventNotification()

  gateway.fireNotification({ ...notification, title: "Banner title", body: "Banner body" })

  await expectText("Spring market")
})

test("a banner from another center opens its record there, over any open screen", async () => {
  const gateway = await renderHome("admin")
  await pressButton(/^Notifications/)
  gateway.fireNotification({ ...(await createOtherCenterEvent()), title: "New event", read: true })

  await pressBanner()

  await expectText("Olive court")
  await pressButton("Back")
  await expectText("Plaza Los Olivos")
})

test.each([
  { pushEnabled: true, expectedCount: 1 },
  { pushEnabled: false, expectedCount: 0 },
])(
  "pushEnabled $pushEnabled makes $expectedCount gateway registrations",
  async ({ pushEnabled, expectedCount }) => {
    const { api, user } = await createClient("admin")
    await api.PATCH("/me", { body: { pushEnabled } })

    const gateway = await renderHome("admin")

    expect(gateway.registrations).toEqual(
      Array(expectedCount).fill({ userId: user.id, isActive: true }),
    )
  },
)

test("an e-mail link opens a record in the user's other center", async () => {
  const { centerId, recordId } = await createOtherCenterEvent()

  await renderApp("admin", `/centers/${centerId}/event/${recordId}`)

  await expectText("Olive court")
})

test("an e-mail link to a center that the user lacks is explained", async () => {
  const { centerId, recordId } = await createOtherCenterEvent()

  await renderApp("partner1", `/centers/${centerId}/event/${recordId}`)

  await expectText("This link does not open here")
})
