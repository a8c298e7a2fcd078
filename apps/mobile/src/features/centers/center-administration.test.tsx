import { createClient, renderApp } from "@test/render-app"
import { expectText, fillField, pressButton, selectChoice } from "@test/user-actions"
import { screen } from "@testing-library/react-native"

test("switching to a new center shows its first steps", async () => {
  await renderApp("admin", "/centers")
  await pressButton("Add center")
  await fillField("Name", "Harbor Arcade")
  await pressButton(/^Time zone:/)
  await fillField("City or country", "portugal")
  await selectChoice("Lisbon")
  await pressButton("Create center")
  await expectText("Lisbon time")

  await pressButton("Switch to this center")

  await expectText("Set up your center")
  expect(screen.queryByText(/^0 (overdue|contracts)/)).toBeNull()
})

test("an administrator is given access to another center", async () => {
  await renderApp("admin", "/centers")
  await pressButton("Plaza Los Olivos")
  await pressButton("Give access")

  await pressButton("Yes, give access")

  await expectText("Access given")
  const { user } = await createClient("admin2")
  expect(user.centers.map(({ name }) => name)).toContain("Plaza Los Olivos")
})

test("access that was given can be removed", async () => {
  await renderApp("admin", "/centers")
  await pressButton("Plaza Los Olivos")
  await pressButton("Give access")
  await pressButton("Yes, give access")
  await pressButton("Remove")

  await pressButton("Yes, remove access")

  await expectText("Access removed")
  const { user } = await createClient("admin2")
  expect(user.centers.map(({ name }) => name)).not.toContain("Plaza Los Olivos")
})
