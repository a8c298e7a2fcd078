import type { TicketCategory, TicketStatus } from "@/api/schema"
import type { IconName } from "@/components/ui/icon"
import type { Status } from "@/components/ui/text"
import { toChoiceOptions } from "@/lib/options"

export const CATEGORIES: Record<TicketCategory, { label: string; icon: IconName }> = {
  maintenance: { label: "Maintenance", icon: "build-outline" },
  cleaning: { label: "Cleaning", icon: "sparkles-outline" },
  security: { label: "Security", icon: "shield-outline" },
  administrative: { label: "Administrative", icon: "document-text-outline" },
  other: { label: "Other", icon: "help-buoy-outline" },
}

export const CATEGORY_OPTIONS = toChoiceOptions(CATEGORIES)

export const TICKET_STATUSES: Record<TicketStatus, Status> = {
  new: { label: "New", tone: "primary" },
  assigned: { label: "Assigned", tone: "muted" },
  in_progress: { label: "In progress", tone: "warning" },
  resolved: { label: "Resolved", tone: "success" },
  closed: { label: "Closed", tone: "muted" },
  rejected: { label: "Rejected", tone: "danger" },
}
