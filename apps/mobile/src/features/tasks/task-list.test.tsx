import { renderApp, setServerReachable } from "@test/render-app"
import { expectText, fillField, pressButton, selectTab } from "@test/user-actions"
import { screen, waitFor } from "@testing-library/react-native"

const SEARCH_LABEL = "Title, person, unit or ticket"

test("the counts of a search lead to the tab with the match", async () => {
  await renderApp("admin", "/tasks")
  await pressButton("Search")

  await fillField(SEARCH_LABEL, "spotlight")
  await selectTab("Done 1")

  await expectText("Fix the spotlight in A-12")
  await expectText("Open 0")
})

test("open tasks can be searched offline", async () => {
  await renderApp("employee1", "/tasks")
  await expectText("Repair the air conditioner in A-12")
  setServerReachable(false)
  await pressButton("Search")

  await fillField(SEARCH_LABEL, "LAMP")

  await expectText(/^Offline/)
  await waitFor(() => expect(screen.queryByText("Repair the air conditioner in A-12")).toBeNull())
  await expectText("Replace the lamp at dock 2")
})
