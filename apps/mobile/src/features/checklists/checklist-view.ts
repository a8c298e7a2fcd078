import type { Checklist, ChecklistPoint, ChecklistSummary, User } from "@/api/schema"
import type { Status } from "@/components/ui/text"
import { type Photo, toStoredPhotos } from "@/offline/photo"
import { getSyncStatus, hasFailed, type QueueEntry } from "@/offline/queue-entry"
import { countResults } from "./checklist-rules"

export type ChecklistEntry = QueueEntry<"setPointResult" | "finishChecklist">

export type PointView = Omit<ChecklistPoint, "photoKeys"> & { photos: Photo[] }

/** A checklist with the user's queued writes applied. */
export type ChecklistView = ChecklistSummary & { points: PointView[]; syncStatus?: Status }

/** Returns the fields that the server sets when `user` records a result that leads to `points`. */
export function getProgressFields(
  checklist: ChecklistSummary,
  points: Omit<ChecklistPoint, "photoKeys">[],
  user: User,
): Partial<ChecklistSummary> {
  return {
    ...countResults(points),
    status: checklist.status === "draft" ? "in_progress" : checklist.status,
    inspectorId: checklist.inspectorId ?? user.id,
    inspectorName: checklist.inspectorName ?? user.displayName,
  }
}

function applyEntry(view: ChecklistView, entry: ChecklistEntry, user: User): ChecklistView {
  if (entry.kind === "finishChecklist") {
    return { ...view, ...getProgressFields(view, view.points, user), status: "completed" }
  }
  const { pointId, result, observation = "" } = entry.payload
  const points = view.points.map((point) =>
    point.id === pointId ? { ...point, result, observation, photos: entry.photos } : point,
  )
  return { ...view, ...getProgressFields(view, points, user), points }
}

/** Applies `entries`, oldest first. A checklist that the server has completed is shown unchanged. */
export function toChecklistView(
  checklist: Checklist,
  entries: ChecklistEntry[],
  user: User,
): ChecklistView {
  const storedView: ChecklistView = {
    ...checklist,
    points: checklist.points.map(({ photoKeys, ...point }) => ({
      ...point,
      photos: toStoredPhotos(photoKeys),
    })),
  }
  if (checklist.status === "completed") return storedView
  // A failed entry blocks Finish, so the checklist stays open for corrections.
  const appliedEntries = entries.some(hasFailed)
    ? entries.filter(({ kind }) => kind !== "finishChecklist")
    : entries
  const view = appliedEntries.reduce(
    (current, entry) => applyEntry(current, entry, user),
    storedView,
  )
  return { ...view, syncStatus: getSyncStatus(entries) }
}

/**
 * Returns the entries that `latest` makes obsolete: an earlier Finish, and earlier results for its point.
 * A checklist's oldest entry is kept, a refused Finish aside, because its request can still reach the server.
 */
export function findSupersededEntries(entries: QueueEntry[], latest: QueueEntry): QueueEntry[] {
  return entries
    .filter(({ recordId, sequence }) => recordId === latest.recordId && sequence < latest.sequence)
    .filter((entry, index) => {
      if (entry.kind === "finishChecklist") return index > 0 || hasFailed(entry)
      if (entry.kind !== "setPointResult" || latest.kind !== "setPointResult") return false
      return index > 0 && entry.payload.pointId === latest.payload.pointId
    })
}
