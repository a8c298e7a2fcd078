// Labels for `status` and `daysLeft`, which the server derives.
import type { Contract, ContractStatus, RetrofitStatus } from "@/api/schema"
import type { Tint } from "@/components/ui/tile"
import { countDaysBetween, formatShortDate } from "@/lib/dates"
import { formatCount } from "@/lib/text"

type TintedStatus = { label: string; tone: Tint }
type Term = Pick<Contract, "status" | "daysLeft" | "startDate" | "endDate">

export const CONTRACT_STATUSES: Record<ContractStatus, TintedStatus> = {
  expiring: { label: "Expiring", tone: "warning" },
  active: { label: "Active", tone: "success" },
  draft: { label: "Draft", tone: "primary" },
  expired: { label: "Expired", tone: "muted" },
  terminated: { label: "Terminated", tone: "danger" },
}

export const RETROFIT_STATUSES: Record<RetrofitStatus, TintedStatus> = {
  planned: { label: "Planned", tone: "primary" },
  in_progress: { label: "In progress", tone: "warning" },
  completed: { label: "Completed", tone: "success" },
}

/** Returns the text that follows the status, such as "30 days left"; none once terminated. */
export function describeTerm(
  { status, daysLeft, startDate, endDate }: Term,
  today: string,
): string | undefined {
  if (status === "terminated") return undefined
  if (status === "draft") return `starts ${formatShortDate(startDate, today)}`
  if (status === "expired") return `ended ${formatShortDate(endDate, today)}`
  return daysLeft === 0 ? "ends today" : `${formatCount(daysLeft, "day")} left`
}

/** Returns the elapsed share of the term, from 0 to 1, which stops growing at `terminationDate`. */
export function getTermFraction(
  { daysLeft, startDate, endDate }: Term,
  terminationDate?: string,
): number {
  const remainingDayCount = terminationDate ? countDaysBetween(terminationDate, endDate) : daysLeft
  return Math.min(Math.max(1 - remainingDayCount / countDaysBetween(startDate, endDate), 0), 1)
}
