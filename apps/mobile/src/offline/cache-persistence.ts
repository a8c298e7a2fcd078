import AsyncStorage from "@react-native-async-storage/async-storage"
import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister"
import {
  focusManager,
  hashKey,
  type Query,
  type QueryClient,
  type QueryKey,
} from "@tanstack/react-query"
import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from "@tanstack/react-query-persist-client"
import { hasStatus } from "@/api/errors"
import { serializeCache } from "./cache-serialization"

const STORAGE_KEY = "loggia:cache"
/** Increase it when a cached response or a query key changes shape; the old cache is then dropped. */
const FORMAT_VERSION = 2
const SAVE_DELAY_MS = 1_000

export type CachePersistence = {
  restoreCache: () => Promise<void>
  /** Saves after changes and on leaving the foreground, and returns the function that stops it. */
  startSaving: () => () => void
  removeCache: () => Promise<void>
  /** Makes a query one of the last to be left out when the cache exceeds its size limit. */
  pinQuery: (queryKey: QueryKey) => void
}

export function createCachePersistence(queryClient: QueryClient, userId: string): CachePersistence {
  const pinnedHashes = new Set<string>()
  const persister = createAsyncStoragePersister({
    storage: AsyncStorage,
    key: STORAGE_KEY,
    // The persister's own throttle cannot be flushed before the system suspends the app.
    throttleTime: 0,
    serialize: (client) => serializeCache(client, pinnedHashes),
  })
  const options = { queryClient, persister, buster: `${FORMAT_VERSION}:${userId}` }
  let saveTimer: ReturnType<typeof setTimeout> | undefined

  function savePendingChanges(): void {
    if (saveTimer === undefined) return
    clearTimeout(saveTimer)
    saveTimer = undefined
    void persistQueryClientSave({
      ...options,
      dehydrateOptions: { shouldDehydrateQuery: hasAccessibleData },
    })
  }

  return {
    // An unreadable cache is removed, and the app starts without it.
    restoreCache: () =>
      persistQueryClientRestore({ ...options, maxAge: Number.POSITIVE_INFINITY }).catch(
        () => undefined,
      ),

    startSaving() {
      const unsubscribeCache = queryClient.getQueryCache().subscribe(({ type }) => {
        if (type === "updated" || type === "removed")
          saveTimer ??= setTimeout(savePendingChanges, SAVE_DELAY_MS)
      })
      const unsubscribeFocus = focusManager.subscribe(savePendingChanges)
      return () => {
        unsubscribeCache()
        unsubscribeFocus()
        savePendingChanges()
      }
    },

    removeCache: async () => persister.removeClient(),

    pinQuery: (queryKey) => void pinnedHashes.add(hashKey(queryKey)),
  }
}

/** Data stays after a failed refetch, unless the server denied access to it. */
function hasAccessibleData({ state }: Query): boolean {
  return state.data !== undefined && !hasStatus(state.error, 403) && !hasStatus(state.error, 404)
}
