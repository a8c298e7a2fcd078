import { createClient, renderApp, setServerReachable } from "@test/render-app"
import {
  createTask,
  createTaskUpdate,
  createTicket,
  getTicket,
  searchTickets,
} from "@test/ticket-fixtures"
import { expectText, fillField, pressButton, selectChoice } from "@test/user-actions"
import { screen, waitForElementToBeRemoved } from "@testing-library/react-native"

async function openResolvedTicket() {
  const admin = await createClient("admin")
  const ticket = await createTicket(await createClient("partner1"))
  const task = await createTask(admin, admin, { ticketId: ticket.id })
  await createTaskUpdate(admin, task.id, { status: "done" })
  await renderApp("partner1", `/tickets/${ticket.id}`)
}

async function openTicketMenu() {
  const partner = await createClient("partner1")
  const ticket = await createTicket(partner)
  await renderApp("admin", `/tickets/${ticket.id}`)
  await pressButton("More actions")
  return { partner, ticket }
}

test("a partner closes a resolved ticket", async () => {
  await openResolvedTicket()
  await pressButton("Close ticket")

  await pressButton("Yes, close it")

  await expectText("Closed")
  expect(screen.queryByRole("button", { name: "Reopen" })).toBeNull()
})

test("a partner reopens a resolved ticket with a reason", async () => {
  await openResolvedTicket()
  await pressButton("Reopen")
  await fillField("Reason", "It came loose again.")

  await pressButton("Reopen ticket")

  await expectText("Waiting for review")
  await expectText("It came loose again.")
})

test("an administrator rejects a ticket only with a reason", async () => {
  await openTicketMenu()
  await pressButton("Reject")
  await pressButton("Reject ticket")
  await expectText("Give a reason.")
  await fillField("Reason", "The store owns this door.")

  await pressButton("Reject ticket")

  await expectText("Rejected")
  await expectText("The store owns this door.")
})

test("an administrator changes the category and the priority", async () => {
  const { partner, ticket } = await openTicketMenu()
  await pressButton("Change category or priority")
  await selectChoice("Security")
  await selectChoice("Urgent")

  await pressButton("Save")

  await expectText("Ticket saved")
  expect(await getTicket(partner, ticket.id)).toMatchObject({
    category: "security",
    priority: "urgent",
  })
})

test("a comment on a queued ticket is sent after the ticket", async () => {
  await renderApp("employee1")
  await pressButton("Create")
  await pressButton("New ticket")
  await fillField("Title", "Sump pump alarm")
  setServerReachable(false)
  await pressButton("Send ticket")
  await pressButton("Add comment")
  await fillField("Comment", "The float is stuck.")
  await pressButton("Send comment")
  await expectText("The float is stuck.")

  setServerReachable(true)

  await waitForElementToBeRemoved(() => screen.queryAllByText("Waiting to sync"))
  const admin = await createClient("admin")
  const [{ id }] = await searchTickets(admin, "Sump pump alarm")
  expect((await getTicket(admin, id)).comments).toMatchObject([{ text: "The float is stuck." }])
})

test("an employee reads the store's contact from its ticket, without actions", async () => {
  const ticket = await createTicket(await createClient("partner1"))
  await renderApp("employee1", `/tickets/${ticket.id}`)

  await pressButton("Fern Books")

  await expectText("+52 55 5550 0201")
  expect(screen.queryByText(/^(Edit|Move in|Invite|Tax ID.*)$/)).toBeNull()
})
