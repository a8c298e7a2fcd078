import { createEvent, listAttendeeNames, registerForEvent } from "@test/event-fixtures"
import { expect, test } from "./support/fixtures"

test("Acceptance check 9: Event capacity", async ({ server, openApp }) => {
  const admin = await server.createClient("admin")
  const firstPartner = await server.createClient("partner1")
  const event = await createEvent(admin, { capacity: 1 })
  await registerForEvent(firstPartner, event.id)
  const app = await openApp("partner2")

  await app.pressRow(event.title)
  await app.pressButton("Register")

  await expect(app.page.getByTestId("toast")).toContainText("Event full")
  expect(await listAttendeeNames(admin, event.id)).toEqual([firstPartner.user.partnerName])
})

test("a partner registers for the next event in 2 taps from Home", async ({ server, openApp }) => {
  const admin = await server.createClient("admin")
  const event = await createEvent(admin, { capacity: 5 })
  const app = await openApp("partner1")

  await app.pressRow(event.title)
  await app.pressButton("Register")

  await app.expectText("Registered by you")
  expect(await listAttendeeNames(admin, event.id)).toEqual(["Fern Books"])
})

test("an administrator publishes an event that spans a month end in center time", async ({
  server,
  openApp,
}) => {
  const year = new Date().getFullYear() + 2
  const app = await openApp("admin")

  await app.pressButton("Create")
  await app.pressRow("New event")
  await app.fillField("Title", "Stocktake night")
  await app.fillField("Place", "All floors")
  await app.pickDateTime("Start date", `${year}-03-31`)
  await app.pickDateTime("Start time", "23:00")
  await app.pressButton("Publish event")

  await app.expectText("31 Mar, 11:00 pm to 1 Apr, 1:00 am")
  const { api, path } = await server.createClient("partner1")
  const { data } = await api.GET("/centers/{centerId}/events", {
    params: { path, query: { from: `${year}-04-01` } },
  })
  expect(data.items.map(({ startAt }) => new Date(startAt))).toEqual([
    new Date(`${year}-04-01T05:00:00Z`),
  ])
})
