import { createTicket, getTicket, searchTickets } from "@test/ticket-fixtures"
import { expect, test } from "./support/fixtures"

test("Acceptance check 2: Ticket to task", async ({ server, openApp }) => {
  const description = "It turns without opening the door."
  const ticket = await createTicket(await server.createClient("partner1"), { description })
  const adminApp = await openApp("admin", `/tickets/${ticket.id}`)
  await adminApp.expectText("New")

  await adminApp.pressButton("Convert to task")
  await expect(adminApp.getField("Title")).toHaveValue(ticket.title)
  await adminApp.selectOption("Assignee", "Diego Barrera")
  await adminApp.pressButton("Create task")

  await adminApp.expectText("Assigned")
  const employeeApp = await openApp("employee1")
  await employeeApp.selectTab("Tasks")
  await employeeApp.pressRow(ticket.title)
  await employeeApp.expectText("Assigned to you")
  await employeeApp.expectText(description)
})

test("Acceptance check 4: Internal ticket", async ({ server, openApp }) => {
  const title = "Sprinkler head is corroded"
  const employeeApp = await openApp("employee1")

  await employeeApp.pressButton("Create")
  await employeeApp.pressRow("New ticket")
  await employeeApp.selectOption("Premises", "A-12")
  await employeeApp.fillField("Title", title)
  await employeeApp.pressButton("Send ticket")

  await employeeApp.expectText("Maintenance · A-12 · Internal")
  const [ticket] = await searchTickets(await server.createClient("admin"), title)
  expect(ticket).toMatchObject({ kind: "internal", partnerId: null })
  const partnerApp = await openApp("partner1", "/tickets")
  await partnerApp.expectText("Water leak above till")
  await expect(partnerApp.getText(title)).toHaveCount(0)
  await partnerApp.page.goto(`/tickets/${ticket.id}`)
  await partnerApp.expectText("Not found")
})

test("a partner sends a ticket in 4 taps from Home", async ({ server, openApp }) => {
  const app = await openApp("partner1")

  await app.pressButton("Create")
  await app.pressRow("New ticket")
  await app.selectChoice("Cleaning")
  await app.fillField("Title", "Coffee on the carpet")
  await app.pressButton("Send ticket")

  await app.expectText("Waiting for review")
  expect(await searchTickets(await server.createClient("admin"), "Coffee on")).toMatchObject([
    { kind: "external", category: "cleaning", unitCode: "A-12", status: "new" },
  ])
})

test("an administrator assigns a new ticket in 5 taps from Home", async ({ server, openApp }) => {
  const partner = await server.createClient("partner1")
  const ticket = await createTicket(partner)
  const app = await openApp("admin")

  await app.pressRow(ticket.title)
  await app.pressButton("Convert to task")
  await app.pressButton(/^Assignee:/)
  await app.selectChoice("Paula Ortega")
  await app.pressButton("Create task")

  await app.expectText("Assigned to Paula Ortega")
  expect((await getTicket(partner, ticket.id)).status).toBe("assigned")
})
