import { findUnitChecklist } from "@test/checklist-fixtures"
import { addPhotos } from "@test/photo-actions"
import { createClient, renderApp, setServerReachable } from "@test/render-app"
import { cancelTask, createTask, createTicket, getTask, getTicket } from "@test/ticket-fixtures"
import { expectText, fillField, pressButton, selectChoice, selectTab } from "@test/user-actions"
import { screen, waitForElementToBeRemoved } from "@testing-library/react-native"

/** Opens a task of employee1 that was converted from a partner's ticket. */
async function openTask(accountName: string) {
  const admin = await createClient("admin")
  const ticket = await createTicket(await createClient("partner1"))
  const task = await createTask(admin, await createClient("employee1"), { ticketId: ticket.id })
  await renderApp(accountName, `/tasks/${task.id}`)
  await expectText(`From ticket #${ticket.number}`)
  return { admin, task }
}

async function addNoteWithPhoto(note: string) {
  await pressButton("Add note or photos")
  await fillField("Note", note)
  await addPhotos(1)
  await pressButton("Save")
  await expectText("Waiting to sync")
}

test("a task is started, documented and finished offline, and syncs on reconnect", async () => {
  const { admin, task } = await openTask("employee1")
  setServerReachable(false)
  await pressButton("Start")
  await addNoteWithPhoto("Replaced two screws.")
  await pressButton("Mark done")
  await pressButton("Yes, it is done")
  await expectText("Done")

  setServerReachable(true)

  await waitForElementToBeRemoved(() => screen.queryAllByText("Waiting to sync"))
  expect(await getTask(admin, task.id)).toMatchObject({
    status: "done",
    notes: "Replaced two screws.",
    photoKeys: [expect.any(String)],
  })
})

test("an update of a task that was cancelled meanwhile keeps its note and photo", async () => {
  const { admin, task } = await openTask("employee1")
  setServerReachable(false)
  await addNoteWithPhoto("The spindle is worn.")
  await cancelTask(admin, task.id)

  setServerReachable(true)

  await expectText("This task was cancelled")
  await expectText("The spindle is worn.")
  expect(screen.getByRole("button", { name: "Photo 1 of 1" })).toBeOnTheScreen()
})

test("an employee has no action on a colleague's task", async () => {
  await openTask("employee2")

  expect(screen.queryAllByRole("button", { name: /Start|Mark done|Add|Edit|More/ })).toEqual([])
})

test("an administrator reassigns a task", async () => {
  const { admin, task } = await openTask("admin")
  await pressButton("More actions")
  await pressButton("Reassign")

  await selectChoice("Paula Ortega")

  await expectText("Task assigned")
  expect((await getTask(admin, task.id)).assigneeName).toBe("Paula Ortega")
})

test("editing a task keeps its assignee", async () => {
  const { admin, task } = await openTask("admin")
  await pressButton("Edit")
  await fillField("Title", "Replace the door handle")

  await pressButton("Save")

  await expectText("Task saved")
  expect(await getTask(admin, task.id)).toMatchObject({
    title: "Replace the door handle",
    assigneeName: "Diego Barrera",
  })
})

test("cancelling a task returns its ticket to triage", async () => {
  const { admin, task } = await openTask("admin")
  await pressButton("More actions")
  await pressButton("Cancel task")

  await pressButton("Yes, cancel it")

  await expectText("Cancelled")
  expect((await getTicket(admin, task.ticketId)).status).toBe("new")
})

test("a filter that was never opened lists its tasks offline", async () => {
  await renderApp("employee1", "/tasks")
  await expectText("Read the water meters")
  setServerReachable(false)

  await selectTab(/^Overdue/)

  await expectText(/^Offline/)
  await expectText("Replace the tile outside B-2")
  expect(screen.queryByText("Read the water meters")).toBeNull()
})

test("a task names the floor of its ticket's unit", async () => {
  await openTask("employee1")

  await expectText("A-12 · Ground floor")
})

test("a task created from a not-passed point keeps its label and observation", async () => {
  const { id } = await findUnitChecklist(await createClient("admin"), "A-12")
  await renderApp("admin", `/checklists/${id}`)

  await pressButton(/^Create task: Floor/)
  await screen.findByLabelText("Title")
  await pressButton("Create task")

  await expectText("Nobody has this task")
  await expectText("A-12: Floor is level, with no broken tiles")
  await expectText("One cracked tile just inside the stockroom door.")
})
