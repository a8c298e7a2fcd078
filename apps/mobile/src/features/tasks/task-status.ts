import type { Task, TaskStatus, TaskStatusFilter, TaskType } from "@/api/schema"
import type { IconName } from "@/components/ui/icon"
import type { Status } from "@/components/ui/text"
import { countDaysBetween, formatRelativeDate } from "@/lib/dates"
import { formatCount, formatTicketNumber, includesText, joinCaption } from "@/lib/text"

type TaskState = Pick<Task, "status" | "dueDate">

export const TASK_STATUSES: Record<TaskStatus, Status> = {
  pending: { label: "Pending", tone: "primary" },
  in_progress: { label: "In progress", tone: "warning" },
  done: { label: "Done", tone: "success" },
  cancelled: { label: "Cancelled", tone: "muted" },
}

export const TASK_TYPES: Record<TaskType, { label: string; icon: IconName }> = {
  operational: { label: "Operational", icon: "hammer-outline" },
  administrative: { label: "Administrative", icon: "document-text-outline" },
}

export function isTaskOpen({ status }: Pick<Task, "status">): boolean {
  return status === "pending" || status === "in_progress"
}

/** Derives the flag from the center's date, because `task.overdue` goes stale in the offline cache. */
export function isTaskOverdue(task: TaskState, today: string): boolean {
  return isTaskOpen(task) && task.dueDate < today
}

/** Formats as "2 days overdue", "Due today", "Due in 5 days" or, for a finished task, "Due 10 Mar". */
export function formatDueDate(task: TaskState, today: string): string {
  const dayOffset = countDaysBetween(today, task.dueDate)
  if (isTaskOverdue(task, today)) return `${formatCount(-dayOffset, "day")} overdue`
  if (isTaskOpen(task) && dayOffset > 1) return `Due in ${dayOffset} days`
  const date = formatRelativeDate(task.dueDate, today)
  return `Due ${Math.abs(dayOffset) <= 1 ? date.toLowerCase() : date}`
}

/** Applies a search on the phone, to cached tasks. */
export function matchesTaskSearch({ title, assigneeName, ticket }: Task, term = ""): boolean {
  const ticketText = ticket && joinCaption(formatTicketNumber(ticket), ticket.unitCode)
  return includesText(joinCaption(title, assigneeName, ticketText), term)
}

/** Applies a list's status filter on the phone, to cached tasks. */
export function matchesTaskFilter(
  task: TaskState & Pick<Task, "assigneeEmployeeId">,
  filter: TaskStatusFilter,
  today: string,
): boolean {
  switch (filter) {
    case "open":
      return isTaskOpen(task)
    case "today":
      return task.status === "in_progress" || (isTaskOpen(task) && task.dueDate <= today)
    case "overdue":
      return isTaskOverdue(task, today)
    case "unassigned":
      return isTaskOpen(task) && task.assigneeEmployeeId === null
    default:
      return task.status === filter
  }
}
