import { randomUUID } from "node:crypto"
import { captureScreen } from "../support/capture-screen"
import { expect, test } from "../support/fixtures"

const SERVER_ERROR = {
  status: 500,
  code: "internal_error",
  title: "Something went wrong on our side",
}

test("the states that lists and details share", async ({ server, openApp }) => {
  const listPattern = `${server.url}/centers/*/inventory-items*`
  const app = await openApp("admin")

  await app.page.route(listPattern, () => {})
  await app.page.goto("/inventory")
  await expect(app.page.getByRole("progressbar", { name: "Loading" })).toBeVisible()
  await captureScreen(app, "states-loading", { isTransient: true })

  await app.page.route(listPattern, (route) =>
    route.fulfill({ status: 500, contentType: "application/problem+json", json: SERVER_ERROR }),
  )
  await app.page.reload()
  await app.expectText("This did not load")
  await captureScreen(app, "states-error")

  await app.page.goto(`/tickets/${randomUUID()}`)
  await app.expectText("Not found")
  await captureScreen(app, "states-not-found")

  await app.setServerReachable(false)
  await app.page.goto("/contracts")
  await app.expectText("Not on this phone yet")
  await captureScreen(app, "states-offline-uncached")
})
