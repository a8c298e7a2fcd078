import AsyncStorage from "@react-native-async-storage/async-storage"
import type { QueryClient } from "@tanstack/react-query"
import { randomUUID } from "expo-crypto"
import type { Adapters } from "@/adapters/adapters"
import { uploadMedia } from "@/api/media"
import type { Session } from "@/api/session"
import { createRequiredContext } from "@/lib/required-context"
import { type CachePersistence, createCachePersistence } from "./cache-persistence"
import { subscribeToResume } from "./connectivity"
import { createEntrySender, type EntrySender } from "./entry-sender"
import { createMutationQueue, type MutationQueue, type QueueEvent } from "./mutation-queue"
import { createQueryClient } from "./query-client"
import { createQueueStorage } from "./queue-storage"

/** The query cache and the mutation queue of one signed-in user. */
export type OfflineServices = {
  queryClient: QueryClient
  queue: MutationQueue
  setSocketSender: EntrySender["setSocketSender"]
  pinQuery: CachePersistence["pinQuery"]
  restoreState: () => Promise<void>
  /** Starts sending and saving. The returned function stops both, and clears the user's data after a sign-out. */
  startServices: () => () => void
}

export const [OfflineServicesContext, useOfflineServices] =
  createRequiredContext<OfflineServices>("OfflineServicesContext")

export function createOfflineServices(
  session: Session,
  adapters: Adapters,
  userId: string,
): OfflineServices {
  const queryClient = createQueryClient()
  const persistence = createCachePersistence(queryClient, userId)
  const { sendEntry, setSocketSender } = createEntrySender(session.api)
  const queue = createMutationQueue({
    storage: createQueueStorage(AsyncStorage, userId),
    photoStorage: adapters.photoStorage,
    createId: randomUUID,
    uploadPhoto: async (file) => (await uploadMedia(session, file, "photo")).key,
    sendEntry,
  })

  function refreshQueries({ type, entry }: QueueEvent): void {
    if (type !== "sent") return void queryClient.invalidateQueries()
    // A response that is already on its way can predate the write, so its request starts again.
    for (const query of queryClient.getQueryCache().findAll({ fetchStatus: "fetching" })) {
      void query.cancel({ silent: true })
      // The query's state holds the error.
      query.fetch(undefined, { meta: query.state.fetchMeta ?? undefined }).catch(() => undefined)
    }
    // A message changes nothing that its response and the socket's frames do not carry.
    if (entry.kind !== "createMessage")
      void queryClient.invalidateQueries({}, { cancelRefetch: false })
  }

  function clearUserData(): void {
    void Promise.allSettled([
      persistence.removeCache(),
      adapters.clearDownloads(),
      queue.deleteUnusedPhotos(),
    ])
  }

  return {
    queryClient,
    queue,
    setSocketSender,
    pinQuery: persistence.pinQuery,

    async restoreState() {
      await Promise.all([
        persistence.restoreCache(),
        queue.restoreEntries(),
        // A file that cannot be deleted now is deleted at the next start.
        queue.deleteUnusedPhotos().catch(() => undefined),
      ])
    },

    startServices() {
      const stopFunctions = [
        queue.stop,
        queue.addListener(refreshQueries),
        subscribeToResume(queue.skipRetryDelays),
        persistence.startSaving(),
      ]
      queue.start()
      return () => {
        for (const stop of stopFunctions) stop()
        if (session.store.getState().user?.id !== userId) clearUserData()
      }
    },
  }
}
