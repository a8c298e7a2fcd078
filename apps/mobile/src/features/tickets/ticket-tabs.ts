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

export function getTicketTabs(counts: TicketCounts | undefined): TabOption<TicketTab>[] {
  const totalCount = counts && counts.open + counts.resolved + counts.closed + counts.rejected
  return [
    { value: "all", label: "All", count: totalCount },
    { value: "open", label: "Open", count: counts?.open },
    ...toChoiceOptions(TICKET_STATUSES).map(({ value, label }) => ({
      value,
      label,
      count: counts?.[value === "in_progress" ? "inProgress" : value],
    })),
  ]
}
