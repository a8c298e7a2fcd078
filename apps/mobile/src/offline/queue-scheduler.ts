import { hasFailed, type QueueEntry } from "./queue-entry"
import { getRetryDelayMs } from "./retry-policy"

const MAX_PARALLEL_RECORD_COUNT = 3

export type QueueScheduler = {
  start: () => void
  stop: () => void
  isRunning: () => boolean
  /** Processes the first entry of each record, unless it has failed or waits for its retry delay. */
  processEntries: () => void
  /** Ends every retry delay now. */
  skipRetryDelays: () => void
}

/** Decides when each entry is processed. An entry whose `processEntry` rejects is retried with backoff. */
export function createQueueScheduler(
  getEntries: () => QueueEntry[],
  processEntry: (entry: QueueEntry) => Promise<void>,
): QueueScheduler {
  const activeRecordIds = new Set<string>()
  const attemptCounts = new Map<string, number>()
  const retryTimers = new Map<string, ReturnType<typeof setTimeout>>()
  let isRunning = false

  function scheduleRetry(entryId: string): void {
    const attemptCount = (attemptCounts.get(entryId) ?? 0) + 1
    attemptCounts.set(entryId, attemptCount)
    const timer = setTimeout(() => {
      retryTimers.delete(entryId)
      processEntries()
    }, getRetryDelayMs(attemptCount))
    retryTimers.set(entryId, timer)
  }

  function clearRetryTimers(): void {
    for (const timer of retryTimers.values()) clearTimeout(timer)
    retryTimers.clear()
  }

  async function runAttempt(entry: QueueEntry): Promise<void> {
    activeRecordIds.add(entry.recordId)
    try {
      await processEntry(entry)
      attemptCounts.delete(entry.id)
    } catch {
      if (isRunning) scheduleRetry(entry.id)
    }
    activeRecordIds.delete(entry.recordId)
    processEntries()
  }

  function processEntries(): void {
    const blockedRecordIds = new Set(activeRecordIds)
    for (const entry of getEntries()) {
      if (!isRunning || activeRecordIds.size >= MAX_PARALLEL_RECORD_COUNT) return
      if (blockedRecordIds.has(entry.recordId)) continue
      blockedRecordIds.add(entry.recordId)
      if (!hasFailed(entry) && !retryTimers.has(entry.id)) void runAttempt(entry)
    }
  }

  return {
    start() {
      isRunning = true
      processEntries()
    },
    stop() {
      isRunning = false
      clearRetryTimers()
    },
    isRunning: () => isRunning,
    processEntries,
    skipRetryDelays() {
      clearRetryTimers()
      processEntries()
    },
  }
}
