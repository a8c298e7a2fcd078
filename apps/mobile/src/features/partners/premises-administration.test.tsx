import { expectFieldError } from "@test/field-errors"
import { renderApp } from "@test/render-app"
import { expectText, fillField, pressButton, selectChoice, selectTab } from "@test/user-actions"

test("a duplicate unit code is refused at its field", async () => {
  await renderApp("admin", "/premises")
  await pressButton("Add premises")
  await fillField("Unit code", "a-12")
  await fillField("Floor", "Ground")
  await fillField("Area", "40,5")

  await pressButton("Save premises")

  await expectFieldError("Unit code", /has this code/)
})

test("a restored unit takes a partner", async () => {
  await renderApp("admin", "/premises")
  await selectTab(/^Archived/)
  await pressButton("C-9")
  await pressButton("Restore unit")

  await pressButton("Move a partner in")
  await selectChoice("Amapola Flowers")

  await expectText("Occupies this unit")
})
