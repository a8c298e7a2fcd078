import type { Ticket, TicketSummary, User } from "@/api/schema"
import type { Status } from "@/components/ui/text"
import { formatTicketNumber, includesText, joinCaption } from "@/lib/text"
import { getSyncStatus, type QueueEntry } from "@/offline/queue-entry"
import { TICKET_STATUSES } from "./ticket-labels"
import type { TicketFilter } from "./ticket-queries"

/** A ticket on screen. A list item has no `timeline` or `comments`; a queued ticket has `entry` and no `number`. */
export type TicketView = Omit<TicketSummary, "number"> &
  Partial<Pick<Ticket, "number" | "timeline" | "comments">> & {
    entry?: QueueEntry<"createTicket">
  }

export function toQueuedTicket(entry: QueueEntry<"createTicket">, user: User): TicketView {
  const { payload, createdAt } = entry
  return {
    entry,
    id: entry.recordId,
    centerId: entry.centerId,
    kind: user.partnerId ? "external" : "internal",
    partnerId: user.partnerId,
    partnerName: user.partnerName,
    premisesId: payload.premisesId ?? null,
    unitCode: payload.premisesLabel ?? null,
    category: payload.category,
    title: payload.title,
    description: payload.description ?? "",
    priority: payload.priority ?? "normal",
    status: "new",
    photoKeys: [],
    taskId: null,
    createdBy: user.id,
    createdAt,
    updatedAt: createdAt,
    resolvedAt: null,
    timeline: [],
    comments: [],
  }
}

/** Puts queued tickets first, except those that the server already lists after a lost response. */
export function prependQueuedTickets(
  queuedTickets: TicketView[],
  tickets: TicketView[],
): TicketView[] {
  const listedIds = new Set(tickets.map(({ id }) => id))
  return [...queuedTickets.filter(({ id }) => !listedIds.has(id)), ...tickets]
}

export function isTicketOpen({ status }: TicketView): boolean {
  return status === "new" || status === "assigned" || status === "in_progress"
}

export function getTicketStatus({ entry, status }: TicketView): Status {
  return getSyncStatus(entry ? [entry] : []) ?? TICKET_STATUSES[status]
}

/** Applies a list's filter on the phone, to queued and cached tickets. */
export function matchesTicketFilter(
  ticket: TicketView,
  { status, category, premisesId, q }: TicketFilter,
): boolean {
  if (category && ticket.category !== category) return false
  if (premisesId && ticket.premisesId !== premisesId) return false
  if (q && !includesText(joinCaption(formatTicketNumber(ticket), ticket.title, ticket.unitCode), q))
    return false
  if (status === "open") return isTicketOpen(ticket)
  return status === undefined || ticket.status === status
}
