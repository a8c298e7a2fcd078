import type { Task, TaskProgress } from "@/api/schema"
import { joinCaption } from "@/lib/text"
import type { Photo } from "@/offline/photo"
import type { QueueEntry } from "@/offline/queue-entry"
import { useEnqueue } from "@/offline/use-queue"

type TaskUpdate = { status?: TaskProgress; notes?: string; photos?: Photo[] }

export const PROGRESS_LABELS: Record<TaskProgress, string> = {
  in_progress: "Started",
  done: "Marked done",
}

/** Returns a function that queues an update of `task`. */
export function useTaskUpdate(task: Task): (update: TaskUpdate) => Promise<QueueEntry> {
  const enqueueWrite = useEnqueue()
  return ({ photos, ...payload }) =>
    enqueueWrite({
      kind: "createTaskUpdate",
      recordId: task.id,
      title: task.title,
      text: joinCaption(payload.status && PROGRESS_LABELS[payload.status], payload.notes),
      payload,
      photos,
    })
}
