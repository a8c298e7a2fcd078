import type { TicketCounts, TicketStatus, TicketStatusFilter } from "@/api/schema"
import type { TabOption } from "@/components/ui/tabs"
import { TICKET_STATUSES } from "./ticket-labels"

export type TicketTab = TicketStatusFilter | "all"

export const EMPTY_TITLES: Record<TicketTab, string> = {
  all: "No tickets yet",
  open: "No open tickets",
  new: "No new tickets",
  assigned: "No assigned tickets",
  in_progress: "No tickets in progress",
  resolved: "No resolved tickets",
  closed: "No closed tickets",
  rejected: "No rejected tickets",
}

export function getTicketTabs(counts: TicketCounts | undefined): TabOption<TicketTab>[] {
  const totalCount = counts && counts.open + counts.resolved + counts.closed + counts.rejected
  return [
    { value: "all", label: "All", count: totalCount },
    { value: "open", label: "Open", count: counts?.open },
    ...(Object.keys(TICKET_STATUSES) as TicketStatus[]).map((status) => ({
      value: status,
      label: TICKET_STATUSES[status].label,
      count: counts?.[status === "in_progress" ? "inProgress" : status],
    })),
  ]
}
