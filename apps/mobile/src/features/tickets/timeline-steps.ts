import { addHours } from "date-fns"
import type { TicketStatus, TimelineAction, TimelineEntry } from "@/api/schema"
import { formatDate, formatDateTime, formatDuration, toCenterDate } from "@/lib/dates"
import { joinCaption } from "@/lib/text"
import { hasFailed } from "@/offline/queue-entry"
import type { TicketView } from "./ticket-view"

const AUTO_CLOSE_HOURS = 7 * 24

export type TimelineStep = {
  key: string
  state: "done" | "reverted" | "rejected" | "current" | "upcoming"
  title: string
  caption?: string
  reason?: string
}

type TimelineContext = { isPartner: boolean; timeZone: string; now: Date }
type TimelineTicket = Pick<TicketView, "status" | "timeline" | "entry">

const ACTIONS: Record<TimelineAction, Pick<TimelineStep, "title" | "state">> = {
  created: { title: "Received", state: "done" },
  assigned: { title: "Task created", state: "done" },
  reassigned: { title: "Reassigned", state: "done" },
  unassigned: { title: "Assignee removed", state: "reverted" },
  started: { title: "Work started", state: "done" },
  resolved: { title: "Resolved", state: "done" },
  task_cancelled: { title: "Task cancelled", state: "reverted" },
  rejected: { title: "Rejected", state: "rejected" },
  reopened: { title: "Reopened", state: "reverted" },
  closed: { title: "Closed", state: "done" },
}

const NEXT_STEPS: Partial<Record<TicketStatus, { current: string; upcoming: string[] }>> = {
  new: { current: "Waiting for a task", upcoming: ["Work starts", "Resolved"] },
  assigned: { current: "Waiting for work to start", upcoming: ["Resolved"] },
  in_progress: { current: "Being worked on", upcoming: ["Resolved"] },
  resolved: { current: "Ready to close", upcoming: [] },
}

function getEntryTitle({ action, actorName, detail }: TimelineEntry): string {
  if (action === "assigned" && detail) return `Assigned to ${detail}`
  if (action === "reassigned" && detail) return `Reassigned to ${detail}`
  if (action === "closed" && actorName === null) return "Closed automatically"
  return ACTIONS[action].title
}

function toPastStep(entry: TimelineEntry, { timeZone, now }: TimelineContext): TimelineStep {
  const { id, action, actorName, detail, createdAt } = entry
  return {
    key: id,
    state: ACTIONS[action].state,
    title: getEntryTitle(entry),
    caption: joinCaption(formatDateTime(createdAt, timeZone, now), actorName),
    reason: action === "rejected" || action === "reopened" ? detail : undefined,
  }
}

function toPendingSteps(title: string, caption: string, upcoming: string[]): TimelineStep[] {
  return [
    { key: "current", state: "current", title, caption },
    ...upcoming.map((key): TimelineStep => ({ key, state: "upcoming", title: key })),
  ]
}

function getPendingSteps(
  { status, timeline, entry }: TimelineTicket,
  { isPartner, timeZone, now }: TimelineContext,
): TimelineStep[] {
  if (entry) {
    const caption = hasFailed(entry)
      ? "The center has not received it"
      : "It is sent as soon as there is a connection"
    return toPendingSteps("Saved on this phone", caption, ["Received", "Resolved"])
  }
  const nextSteps = NEXT_STEPS[status]
  const changedAt = timeline?.at(-1)?.createdAt
  if (!nextSteps || !changedAt) return []

  const autoCloseDate = toCenterDate(addHours(changedAt, AUTO_CLOSE_HOURS), timeZone)
  return toPendingSteps(
    isPartner && status === "new" ? "Waiting for review" : nextSteps.current,
    status === "resolved"
      ? `Closes by itself on ${formatDate(autoCloseDate, "short")}`
      : `${formatDuration(changedAt, now)} so far`.replace(/^./, (letter) => letter.toUpperCase()),
    nextSteps.upcoming,
  )
}

/** Returns what has happened to a ticket, what it waits for now, and the steps to come. */
export function buildTimelineSteps(
  ticket: TimelineTicket,
  context: TimelineContext,
): TimelineStep[] {
  const pastSteps = (ticket.timeline ?? []).map((entry) => toPastStep(entry, context))
  return [...pastSteps, ...getPendingSteps(ticket, context)]
}
