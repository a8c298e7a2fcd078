// The hooks through which features use the mutation queue. queue-entry.ts describes each kind.
import { notifyManager } from "@tanstack/react-query"
import { useCallback, useEffect, useEffectEvent, useMemo, useSyncExternalStore } from "react"
import { useCurrentCenter } from "@/api/session-context"
import { type CenterCache, createCenterCache } from "./center-cache"
import type { SocketSender } from "./entry-sender"
import type { MutationQueue, QueueEvent } from "./mutation-queue"
import { useOfflineServices } from "./offline-services"
import type { QueueEntry, QueueKind, QueueResponse, QueueWrite } from "./queue-entry"
import type { QueueContents } from "./queue-storage"

/** Returns the queue, for `replaceEntry`, `retryEntry` and `discardEntry`. */
export function useMutationQueue(): MutationQueue {
  return useOfflineServices().queue
}

/** Returns a function that queues a write for the current center and resolves once it is stored. */
export function useEnqueue(): (write: QueueWrite) => Promise<QueueEntry> {
  const queue = useMutationQueue()
  const centerId = useCurrentCenter().id
  return useCallback((write) => queue.enqueueWrite(centerId, write), [queue, centerId])
}

/** Returns the user's entries of every center. */
export function useQueueContents(): QueueContents {
  const { store } = useMutationQueue()
  // Sharing the query cache's scheduler renders a sent entry's removal no earlier than its cached response.
  const subscribe = useCallback(
    (onChange: () => void) => store.subscribe(notifyManager.batchCalls(onChange)),
    [store],
  )
  return useSyncExternalStore(subscribe, store.getState)
}

/** Returns the current center's waiting and failed entries of `kind`, oldest first, to overlay on cached data. */
export function useQueueEntries<Kind extends QueueKind>(
  kind: Kind,
  recordId?: string,
): QueueEntry<Kind>[] {
  const { entries } = useQueueContents()
  const centerId = useCurrentCenter().id
  return useMemo(
    () =>
      entries.filter(
        (entry) =>
          entry.kind === kind &&
          entry.centerId === centerId &&
          (recordId === undefined || entry.recordId === recordId),
      ) as QueueEntry<Kind>[],
    [entries, kind, centerId, recordId],
  )
}

export function useQueueListener(listener: (event: QueueEvent) => void): void {
  const queue = useMutationQueue()
  const handleEvent = useEffectEvent(listener)
  useEffect(() => queue.addListener((event) => handleEvent(event)), [queue])
}

/**
 * Writes the response of each sent entry of `kind` to the cache of the entry's center, in the tick
 * in which the entry disappears, so that an overlay never flickers. Call it, like `usePrefetch`, in
 * a component that SignedInProviders mounts. A refetch may have cached the change already, so
 * `applyResponse` must be idempotent. Visible queries refetch afterwards, except after a message.
 */
export function useQueueResponse<Kind extends QueueKind>(
  kind: Kind,
  applyResponse: (
    cache: CenterCache,
    response: QueueResponse<Kind>,
    entry: QueueEntry<Kind>,
  ) => void,
): void {
  const { queryClient } = useOfflineServices()
  useQueueListener((event) => {
    if (event.type !== "sent" || event.entry.kind !== kind) return
    applyResponse(
      createCenterCache(queryClient, event.entry.centerId),
      event.response,
      event.entry as QueueEntry<Kind>,
    )
  })
}

/** Makes the queue try `socketSender` before HTTP for messages, for as long as the caller is mounted. */
export function useSocketSender(socketSender: SocketSender): void {
  const { setSocketSender } = useOfflineServices()
  const sendMessage = useEffectEvent(socketSender)
  useEffect(() => {
    setSocketSender(async (message) => sendMessage(message))
    return () => setSocketSender(undefined)
  }, [setSocketSender])
}
