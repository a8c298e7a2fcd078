import { expectFieldError } from "@test/field-errors"
import { createClient, renderApp } from "@test/render-app"
import { expectText, fillField, pressButton, selectTab } from "@test/user-actions"

test("a duplicate e-mail is refused at its field", async () => {
  await renderApp("admin", "/employees")
  await pressButton("Add employee")
  await fillField("Full name", "Diego Barrera")
  await fillField("E-mail", " Employee1@Loggia.test ")

  await pressButton("Register and invite")

  await expectFieldError("E-mail", /already exists/)
})

test("deactivating says how many tasks return to Unassigned", async () => {
  const { api, path } = await createClient("employee1")
  const { data } = await api.GET("/centers/{centerId}/tasks", {
    params: { path, query: { mine: true, status: "open" } },
  })
  await renderApp("admin", "/employees")
  await pressButton("Diego Barrera")
  await pressButton("More actions")

  await pressButton("Deactivate")

  await expectText(new RegExp(` ${data.items.length} open tasks return to Unassigned`))
})

test("a deactivated employee can be reactivated", async () => {
  await renderApp("admin", "/employees")
  await selectTab(/^Deactivated/)
  await pressButton("Rosa Galván")

  await pressButton("Reactivate")

  await expectText("Open tasks")
})
