import type { TicketFilter } from "./ticket-queries"
import { matchesTicketFilter, prependQueuedTickets, type TicketView } from "./ticket-view"

const ticket = {
  id: "stored",
  number: 214,
  title: "Fuga en el baño",
  unitCode: "A-12",
  premisesId: "unit",
  category: "maintenance",
  status: "assigned",
} as TicketView

test.each<[TicketFilter, boolean]>([
  [{}, true],
  [{ status: "open" }, true],
  [{ status: "new" }, false],
  [{ category: "cleaning" }, false],
  [{ premisesId: "other" }, false],
  [{ q: "BANO" }, true],
  [{ q: "#214" }, true],
  [{ q: "a-12" }, true],
  [{ q: "shutter" }, false],
])("matchesTicketFilter with %j returns %s", (filter, expected) => {
  expect(matchesTicketFilter(ticket, filter)).toBe(expected)
})

test("a queued ticket that the server already lists appears once", () => {
  const queuedTickets = [{ ...ticket, id: "queued" }, ticket]

  const actualIds = prependQueuedTickets(queuedTickets, [ticket]).map(({ id }) => id)

  expect(actualIds).toEqual(["queued", "stored"])
})
