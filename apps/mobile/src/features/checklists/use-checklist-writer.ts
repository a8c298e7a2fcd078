import { focusManager } from "@tanstack/react-query"
import { useEffect, useEffectEvent, useRef, useState } from "react"
import { joinCaption } from "@/lib/text"
import type { QueueWrite } from "@/offline/queue-entry"
import { useEnqueue, useMutationQueue } from "@/offline/use-queue"
import { formatChecklistTitle, POINT_RESULTS } from "./checklist-labels"
import { type ChecklistView, findSupersededEntries, type PointView } from "./checklist-view"

const TYPING_SAVE_INTERVAL_MS = 1_000

type ChecklistWriter = {
  savePoint: (point: PointView) => void
  /** Saves within TYPING_SAVE_INTERVAL_MS, and at once when the screen or the app closes. */
  schedulePointSave: (point: PointView) => void
  /** Resolves to whether every point and Finish are in the queue. */
  enqueueFinish: () => Promise<boolean>
  /** True after a failed storage write; the next save repeats it. */
  hasStorageError: boolean
}

/** Writes the results of a run to the mutation queue. */
export function useChecklistWriter(checklist: ChecklistView): ChecklistWriter {
  const enqueue = useEnqueue()
  const queue = useMutationQueue()
  const [unsavedPoints] = useState(() => new Map<string, PointView>())
  const [hasStorageError, setHasStorageError] = useState(false)
  const saveTimer = useRef<ReturnType<typeof setTimeout>>(undefined)
  const lastFlush = useRef(Promise.resolve(true))

  async function enqueueWrite(write: QueueWrite): Promise<void> {
    const entry = await enqueue(write)
    const supersededEntries = findSupersededEntries(queue.store.getState().entries, entry)
    await Promise.all(supersededEntries.map(({ id }) => queue.discardEntry(id)))
  }

  async function enqueueUnsavedPoints(): Promise<void> {
    for (const point of [...unsavedPoints.values()]) {
      const observation = point.observation.trim()
      await enqueueWrite({
        kind: "setPointResult",
        recordId: checklist.id,
        title: joinCaption(checklist.unitCode, point.label),
        text: joinCaption(POINT_RESULTS[point.result].label, observation),
        payload: { pointId: point.id, result: point.result, observation },
        photos: point.photos,
      })
      if (unsavedPoints.get(point.id) === point) unsavedPoints.delete(point.id)
    }
  }

  /** Queues the unsaved points and then `finalWrite`, after every earlier flush. */
  function flushWrites(finalWrite?: QueueWrite): Promise<boolean> {
    clearTimeout(saveTimer.current)
    saveTimer.current = undefined
    lastFlush.current = lastFlush.current.then(async () => {
      try {
        await enqueueUnsavedPoints()
        if (finalWrite) await enqueueWrite(finalWrite)
        setHasStorageError(false)
        return true
      } catch {
        setHasStorageError(true)
        return false
      }
    })
    return lastFlush.current
  }

  const flushOnExit = useEffectEvent(() => void flushWrites())
  useEffect(() => {
    const unsubscribe = focusManager.subscribe(() => flushOnExit())
    return () => {
      unsubscribe()
      flushOnExit()
    }
  }, [])

  return {
    hasStorageError,
    savePoint(point) {
      unsavedPoints.set(point.id, point)
      void flushWrites()
    },
    schedulePointSave(point) {
      unsavedPoints.set(point.id, point)
      saveTimer.current ??= setTimeout(() => flushWrites(), TYPING_SAVE_INTERVAL_MS)
    },
    enqueueFinish: () =>
      flushWrites({
        kind: "finishChecklist",
        recordId: checklist.id,
        title: formatChecklistTitle(checklist),
        payload: {},
      }),
  }
}
