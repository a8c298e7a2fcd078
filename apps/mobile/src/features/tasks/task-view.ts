import type { Task } from "@/api/schema"
import type { Status } from "@/components/ui/text"
import { getPhotoId, type Photo, toStoredPhotos } from "@/offline/photo"
import { getSyncStatus, hasFailed, type QueueEntry } from "@/offline/queue-entry"
import { isTaskOpen } from "./task-status"

export type TaskUpdateEntry = QueueEntry<"createTaskUpdate">

/** A task with its queued updates applied. */
export type TaskView = Task & {
  photos: Photo[]
  syncStatus: Status | undefined
  /** The first failed update and those behind it; none of them is applied. */
  blockedEntries: TaskUpdateEntry[]
}

const NOTE_SEPARATOR = "\n\n"

function hasNote(notes: string, note: string): boolean {
  const delimitText = (text: string): string => NOTE_SEPARATOR + text + NOTE_SEPARATOR
  return delimitText(notes).includes(delimitText(note))
}

/** Skips what `task` already has, because a refetch can arrive before the update's own response. */
function applyUpdate(task: TaskView, entry: TaskUpdateEntry): TaskView {
  const { status, notes = "" } = entry.payload
  const addedPhotos = entry.photos.filter(
    (photo) => !task.photoKeys.some((key) => key === entry.uploadedKeys[getPhotoId(photo)]),
  )
  const updatedTask = {
    ...task,
    notes: hasNote(task.notes, notes) ? task.notes : (task.notes + NOTE_SEPARATOR + notes).trim(),
    photos: [...task.photos, ...addedPhotos],
  }
  if (!status || !isTaskOpen(task)) return updatedTask
  return { ...updatedTask, status, completedAt: status === "done" ? entry.createdAt : null }
}

export function applyQueuedUpdates(task: Task, entries: TaskUpdateEntry[]): TaskView {
  const failedIndex = entries.findIndex(hasFailed)
  const appliedCount = failedIndex === -1 ? entries.length : failedIndex
  return entries.slice(0, appliedCount).reduce(applyUpdate, {
    ...task,
    photos: toStoredPhotos(task.photoKeys),
    syncStatus: getSyncStatus(entries),
    blockedEntries: entries.slice(appliedCount),
  })
}
