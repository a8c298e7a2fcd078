import type { ApiServer } from "@test/api-server"
import { searchTickets } from "@test/ticket-fixtures"
import type { AppPage } from "./support/app-page"
import { expect, test } from "./support/fixtures"
import { addPhotos, chooseLibraryPhotos, setCameraPermission } from "./support/photos"
import { startTicket } from "./support/ticket-form"

const TITLE = "Skylight drips on the shelves"

async function expectOneTicket(server: ApiServer, expectedPhotoCount: number) {
  const admin = await server.createClient("admin")
  await expect
    .poll(async () => (await searchTickets(admin, TITLE)).map(({ photoKeys }) => photoKeys.length))
    .toEqual([expectedPhotoCount])
}

async function expectLoadedPhotos(app: AppPage, expectedCount: number) {
  const images = app.getButton(/^Photo \d of/).locator("img")
  await expect
    .poll(() =>
      images.evaluateAll(
        (elements: HTMLImageElement[]) =>
          elements.filter(({ naturalWidth }) => naturalWidth > 0).length,
      ),
    )
    .toBe(expectedCount)
}

async function waitForSavedPremises({ page }: AppPage) {
  await page.waitForFunction(() =>
    localStorage.getItem("loggia:cache")?.includes('"premises","list"'),
  )
}

test("Acceptance check 1: Partner ticket", async ({ openApp }) => {
  const partnerApp = await openApp("partner1")
  await startTicket(partnerApp, TITLE)
  await partnerApp.selectChoice("Maintenance")
  await addPhotos(partnerApp, 2)

  await partnerApp.pressButton("Send ticket")

  await partnerApp.expectText("New")
  await expectLoadedPhotos(partnerApp, 2)
  const adminApp = await openApp("admin", "/tickets")
  await adminApp.pressRow(TITLE)
  await expectLoadedPhotos(adminApp, 2)
  await adminApp.expectText("New")
})

test("Acceptance check 11: Offline queue", async ({ server, openApp }) => {
  const app = await openApp("partner1")
  await waitForSavedPremises(app)
  await app.setAirplaneMode(true)
  await startTicket(app, TITLE)
  await app.pressButton("Send ticket")
  await app.pressButton("Back")
  await app.selectTab("Tickets")
  await expect(app.getRow(TITLE)).toContainText("Waiting to sync")

  await app.setAirplaneMode(false)

  await expect(app.getRow(TITLE)).toContainText("New")
  await expectOneTicket(server, 0)
})

test("Acceptance check 12: Permissions", async ({ server, openApp }) => {
  const app = await openApp("partner1")
  await setCameraPermission(app, "blocked")
  await startTicket(app, TITLE)

  await app.pressButton("Add photo")

  await app.expectText("Camera access is off")
  await expect(app.getButton("Open settings")).toBeVisible()
  await chooseLibraryPhotos(app, 1)
  await expectLoadedPhotos(app, 1)
  await app.pressButton("Send ticket")
  await expectOneTicket(server, 1)
})

test("a cold start offline opens Home and creates a ticket that outlives a restart", async ({
  server,
  openApp,
}) => {
  const app = await openApp("partner1")
  await waitForSavedPremises(app)
  await app.setServerReachable(false)
  await app.page.reload()
  await app.expectText(/^Offline · as of/)

  await startTicket(app, TITLE)
  await addPhotos(app, 2)
  await app.pressButton("Send ticket")
  await app.expectText("Waiting to sync")
  await app.page.goto("/")
  await app.pressButton("1 waiting")
  await app.setServerReachable(true)

  await app.expectText("Everything is synced")
  await expectOneTicket(server, 2)
})
