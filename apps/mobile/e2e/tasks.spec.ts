import type { ApiServer } from "@test/api-server"
import {
  createTask,
  createTaskUpdate,
  createTicket,
  getTask,
  getTicket,
  searchTickets,
} from "@test/ticket-fixtures"
import { expect, test } from "./support/fixtures"
import { addPhotos } from "./support/photos"

async function createStartedTask(server: ApiServer) {
  const employee = await server.createClient("employee1")
  const ticket = await createTicket(await server.createClient("partner1"))
  const task = await createTask(await server.createClient("admin"), employee, {
    ticketId: ticket.id,
  })
  await createTaskUpdate(employee, task.id, { status: "in_progress" })
  return { employee, ticket, task }
}

test("Acceptance check 3: Task completion", async ({ server, openApp }) => {
  const { employee, ticket, task } = await createStartedTask(server)
  const employeeApp = await openApp("employee1", `/tasks/${task.id}`)

  await employeeApp.pressButton("Mark done")
  await employeeApp.pressButton("Yes, it is done")

  await expect.poll(() => getTicket(employee, ticket.id)).toMatchObject({ status: "resolved" })
  const partnerApp = await openApp("partner1")
  await expect(partnerApp.getRow(ticket.title)).toContainText("Resolved")
})

test("an employee completes a started task in 3 taps from Home", async ({ server, openApp }) => {
  const { employee, task } = await createStartedTask(server)
  const app = await openApp("employee1")

  await app.pressRow(task.title)
  await app.pressButton("Mark done")
  await app.pressButton("Yes, it is done")

  await app.expectText("Done")
  await expect.poll(() => getTask(employee, task.id)).toMatchObject({ status: "done" })
})

test("a task shows its ticket's 5 photos and takes 5 more", async ({ server, openApp }) => {
  const app = await openApp("admin")
  await app.pressButton("Create")
  await app.pressRow("New ticket")
  await app.fillField("Title", "Roof hatch leaks")
  await addPhotos(app, 5)
  await app.pressButton("Send ticket")
  await app.pressButton("Convert to task")
  await app.selectOption("Assignee", "Diego Barrera")
  await app.pressButton("Create task")
  await app.expectText("Assigned")
  const employee = await server.createClient("employee1")
  const [{ taskId }] = await searchTickets(employee, "Roof hatch")
  const employeeApp = await openApp("employee1", `/tasks/${taskId}`)

  await employeeApp.pressButton("Add note or photos")
  await addPhotos(employeeApp, 5)
  await employeeApp.pressButton("Save")

  await expect.poll(async () => (await getTask(employee, taskId)).photoKeys).toHaveLength(5)
  await expect(employeeApp.getButton(/^Photo \d of 5$/)).toHaveCount(10)
})
