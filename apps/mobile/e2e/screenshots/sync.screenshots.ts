import { captureScreen } from "../support/capture-screen"
import { test } from "../support/fixtures"
import { addPhotos, chooseLibraryPhotos, setCameraPermission } from "../support/photos"
import { startTicket } from "../support/ticket-form"

test("Photos", async ({ openApp }) => {
  const app = await openApp("partner1")
  await startTicket(app, "Skylight drips on the shelves")
  await app.pressButton("Add photo")
  await captureScreen(app, "photos-source")
  await chooseLibraryPhotos(app, 2)
  await app.expectText("Photos · 2 of 5")
  await captureScreen(app, "photos-field")
  await app.pressButton("Photo 1 of 2")
  await captureScreen(app, "photos-viewer")
  await app.pressButton("Close photo")
  await setCameraPermission(app, "blocked")
  await app.pressButton("Add photo")
  await captureScreen(app, "photos-permission-denied")
})

test("Sync", async ({ openApp }) => {
  const app = await openApp("employee1", "/sync")
  await app.expectText("Everything is synced")
  await captureScreen(app, "sync-empty")

  await app.setServerReachable(false)
  await app.pressButton("Back")
  await startTicket(
    app,
    "Gotera junto a la Cafetería Ñandú, frente a 東京ラーメン and the north escalators",
  )
  await app.fillField("Description", "Dripping since we opened. The floor is marked as wet.")
  await addPhotos(app, 2)
  await app.pressButton("Send ticket")
  await app.pressButton("Back")
  await startTicket(app, "Loading bay light out")
  await app.pressButton("Send ticket")
  await app.pressButton("2 waiting")
  await captureScreen(app, "sync-waiting")

  await app.page.route("**/media?kind=photo", (route) => route.continue({ postData: "truncated" }))
  await app.setServerReachable(true)
  await app.expectText("Not sent")
  await captureScreen(app, "sync-failed")
  await app.page.goto("/tickets")
  await app.expectText("1 change was not sent")
  await captureScreen(app, "sync-failed-banner")
})
