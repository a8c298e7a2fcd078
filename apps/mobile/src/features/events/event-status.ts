import type { Event } from "@/api/schema"
import type { Status } from "@/components/ui/text"

const FEW_REMAINING_COUNT = 3
const FEW_REMAINING_FRACTION = 0.2

/** Returns null for an event without a capacity. */
export function getRemainingCapacity({ capacity, registeredCount }: Event): number | null {
  return capacity === null ? null : capacity - registeredCount
}

/** Reports whether the event is published and has not started, by the server's clock. */
export function isBeforeCutoff({ status }: Event): boolean {
  return status === "open" || status === "full"
}

export function isEventOver({ status }: Event): boolean {
  return status === "ended" || status === "cancelled"
}

/** Returns the state shown on an event's own screen. */
export function getEventStatus(event: Event): Status {
  if (event.status === "draft") return { label: "Draft", tone: "muted" }
  if (event.status === "cancelled") return { label: "Cancelled", tone: "danger" }
  if (event.status === "ended") return { label: "Ended", tone: "muted" }
  if (event.registration) return { label: "Registered", tone: "success" }
  if (event.status === "closed") return { label: "Closed", tone: "muted" }
  if (event.status === "full") return { label: "Event full", tone: "danger" }
  return { label: "Open for registration", tone: "success" }
}

/** Returns the shorter state shown in a row. */
export function getEventRowStatus(event: Event): Status {
  if (event.status !== "open" || event.registration) return getEventStatus(event)
  const remainingCapacity = getRemainingCapacity(event)
  const threshold = Math.max(FEW_REMAINING_COUNT, (event.capacity ?? 0) * FEW_REMAINING_FRACTION)
  const hasFewRemaining = remainingCapacity !== null && remainingCapacity <= threshold
  return hasFewRemaining
    ? { label: `${remainingCapacity} left`, tone: "warning" }
    : { label: "Open", tone: "primary" }
}
