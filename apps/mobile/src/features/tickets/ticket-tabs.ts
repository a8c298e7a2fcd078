import type { TicketCounts, TicketStatusFilter } from "@/api/schema"
import type { TabOption } from "@/components/ui/tabs"
import { toChoiceOptions } from "@/lib/options"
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

export const TICKET_TABS: TabOption<TicketTab>[] = [
  { value: "all", label: "All" },
  { value: "open", label: "Open" },
  ...toChoiceOptions(TICKET_STATUSES),
]

/** Returns the count of each tab. A queued ticket counts as new. */
export function toTabCounts(counts: TicketCounts, queuedCount: number): Record<TicketTab, number> {
  const open = counts.open + queuedCount
  return {
    ...counts,
    all: open + counts.resolved + counts.closed + counts.rejected,
    open,
    new: counts.new + queuedCount,
    in_progress: counts.inProgress,
  }
}
