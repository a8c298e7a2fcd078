import { expectFieldError } from "@test/field-errors"
import { renderApp } from "@test/render-app"
import { expectText, fillField, pressButton } from "@test/user-actions"
import { Linking } from "react-native"

test("a duplicate tax ID is refused at its field", async () => {
  await renderApp("admin", "/partners")
  await pressButton("Add partner")
  await fillField("Company name", "Fern Books Two")
  await fillField("Tax ID", " lga190301k98 ")

  await pressButton("Save partner")

  await expectFieldError("Tax ID", /has this tax ID/)
})

test("a partner's phone starts a call", async () => {
  jest.mocked(Linking.openURL).mockResolvedValue(true)
  await renderApp("admin", "/partners")
  await pressButton("Fern Books")

  await pressButton("+52 55 5550 0201")

  expect(Linking.openURL).toHaveBeenCalledWith("tel:+525555500201")
})

test("archiving a partner deactivates its users", async () => {
  await renderApp("admin", "/partners")
  await pressButton("Fern Books")
  await pressButton("More actions")
  await pressButton("Archive partner")

  await pressButton("Yes, archive it")

  await expectText("Deactivated")
})
