import {
  createChecklist,
  findUnitChecklist,
  getChecklist,
  listTemplates,
} from "@test/checklist-fixtures"
import { createClient, renderApp } from "@test/render-app"
import { expectText, fillField, pressButton, selectOption, setSwitch } from "@test/user-actions"
import { fireEvent, screen, waitFor } from "@testing-library/react-native"
import { ScrollView } from "react-native"

// The sortable list subscribes to its scroll view by native tag, which the preset's mock lacks.
beforeEach(() => {
  jest.mocked(ScrollView.prototype.getScrollableNode).mockReturnValue(1)
})

test("a checklist copies the points of a template", async () => {
  await renderApp("admin", "/checklists")

  await pressButton("New checklist")
  await selectOption("Premises", /^A-9/)
  await selectOption("Template", "Food unit")
  await pressButton("Create checklist")

  await expectText("Run checklist")
  await expectText("Grease trap is empty")
})

test("typed points can be saved as a template", async () => {
  await renderApp("admin", "/checklists")

  await pressButton("New checklist")
  await selectOption("Premises", /^A-9/)
  await fillField("New point", "Counter\nSign")
  await setSwitch("Save as template", true)
  await fillField("Template name", "Kiosk")
  await pressButton("Create checklist")

  await expectText("Run checklist")
  expect(await listTemplates(await createClient("admin"))).toContainEqual(
    expect.objectContaining({ name: "Kiosk", points: ["Counter", "Sign"] }),
  )
})

test("the move up action reorders a draft and keeps its point ids", async () => {
  const admin = await createClient("admin")
  const draft = await createChecklist(admin, ["Door", "Floor"])
  await renderApp("admin", `/checklists/${draft.id}`)

  await pressButton("Edit")
  fireEvent(await screen.findByLabelText("Reorder point 2"), "accessibilityAction", {
    nativeEvent: { actionName: "moveUp" },
  })
  await pressButton("Save")

  await expectText("Checklist saved")
  const { points } = await getChecklist(admin, draft.id)
  expect(points.map(({ id }) => id)).toEqual(draft.points.map(({ id }) => id).reverse())
})

test("a template with unsaved edits is deleted after one confirmation", async () => {
  await renderApp("admin", "/checklists")
  await pressButton("Templates")
  await pressButton("Food unit")
  await fillField("Name", "Food")

  await pressButton("Delete template")
  await pressButton("Delete")

  await expectText("New template")
  expect(await listTemplates(await createClient("admin"))).toMatchObject([
    { name: "Standard handover" },
  ])
})

test("a not-passed point opens a prefilled task", async () => {
  const { id } = await findUnitChecklist(await createClient("admin"), "A-12")
  await renderApp("admin", `/checklists/${id}`)

  await pressButton(/^Create task: Floor/)

  expect(await screen.findByLabelText("Title")).toHaveDisplayValue(
    "A-12: Floor is level, with no broken tiles",
  )
})

test("a partner reads the observations of their result and has no actions", async () => {
  await renderApp("partner1", "/checklists")

  await pressButton("A-12 · Fern Books")

  await expectText("One cracked tile just inside the stockroom door.")
  expect(screen.queryByText("Create task")).toBeNull()
})

test("a deleted draft leaves the list", async () => {
  await createChecklist(await createClient("admin"), ["Door", "Floor"])
  await renderApp("admin", "/checklists")
  await pressButton("2 points")

  await pressButton("More actions")
  await pressButton("Delete checklist")
  await pressButton("Yes, delete it")

  await expectText("New checklist")
  await waitFor(() => expect(screen.queryByText("2 points")).toBeNull())
})
