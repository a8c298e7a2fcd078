import { renderApp, setServerReachable } from "@test/render-app"
import { expectText, fillField, pressButton, selectChoice, selectTab } from "@test/user-actions"
import { screen } from "@testing-library/react-native"

test("pressing the same count on Home again clears the other filters", async () => {
  await renderApp("admin")
  await pressButton(/waiting for triage/)
  await selectTab(/^Closed/)
  await pressButton("Filter")
  await selectChoice("Cleaning")
  await pressButton("Show 2 tickets")
  await selectTab("Home")

  await pressButton(/waiting for triage/)

  expect(await screen.findByRole("tab", { name: "New 5", selected: true })).toBeOnTheScreen()
})

test("returning by the tab bar keeps the selected status", async () => {
  await renderApp("admin")
  await pressButton(/waiting for triage/)
  await selectTab(/^Closed/)
  await selectTab("Home")

  await selectTab("Tickets")

  await expectText("No hot water")
  expect(screen.getByRole("tab", { name: /^Closed/ })).toBeSelected()
})

test("search covers every status", async () => {
  await renderApp("admin", "/tickets")
  await pressButton("Search")

  await fillField("Number, title or unit", "GRAFFITI")

  await expectText("All 1")
  await expectText("Graffiti on the shutter")
})

test("a listed ticket that was never opened shows its description offline", async () => {
  await renderApp("employee2", "/tickets")
  await expectText("Shutter will not lock")
  setServerReachable(false)

  await pressButton("Shutter will not lock")

  await expectText(/so the bolt misses its slot/)
  await expectText(/load as soon as you are back online/)
})
