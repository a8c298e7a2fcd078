import { captureScreen } from "../support/capture-screen"
import { test } from "../support/fixtures"

test("centers", async ({ openApp }) => {
  const app = await openApp("admin", "/centers")
  await app.expectText("Plaza Los Olivos")
  await captureScreen(app, "centers-list")
  await app.pressRow("Plaza Los Olivos")
  await captureScreen(app, "centers-detail")
  await app.pressRow("Give access")
  await app.pressButton("Yes, give access")
  await app.pressRow("Remove")
  await captureScreen(app, "centers-removal")
  await app.pressButton("Not now")
  await app.pressButton("Back")
  await app.pressButton("Add center")
  await app.expectText("Tokyo · Japan Time")
  await captureScreen(app, "centers-form")
  await app.pressButton(/^Time zone:/)
  await captureScreen(app, "centers-time-zones")
})
