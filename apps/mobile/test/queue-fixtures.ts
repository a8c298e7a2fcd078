import { randomUUID } from "node:crypto"
import AsyncStorage from "@react-native-async-storage/async-storage"
import type { PhotoStorage } from "@/adapters/photos"
import {
  createMutationQueue,
  type MutationQueue,
  type QueueDependencies,
} from "@/offline/mutation-queue"
import type { QueueWrite } from "@/offline/queue-entry"
import { createQueueStorage } from "@/offline/queue-storage"
import type { TestClient } from "./api-server"
import { createFakePhotoStorage } from "./fake-photos"

export function buildTicketWrite(title: string, overrides = {}): QueueWrite {
  return {
    kind: "createTicket",
    recordId: randomUUID(),
    title,
    payload: { category: "maintenance", title },
    ...overrides,
  }
}

export function buildCommentWrite(recordId: string, text: string): QueueWrite {
  return { kind: "createTicketComment", recordId, title: "Water leak", text, payload: { text } }
}

export function importPhotos(
  photoStorage: PhotoStorage,
  photoCount: number,
): Promise<{ fileName: string }[]> {
  return Promise.all(
    Array.from({ length: photoCount }, async () => ({
      fileName: await photoStorage.importPhoto("file:///cache/photo.jpg"),
    })),
  )
}

/** Creates a queue on the stored entries of `userId`, as a start of the app does, but does not start it. */
export async function restoreQueue(
  userId: string,
  overrides: Partial<QueueDependencies> = {},
): Promise<MutationQueue> {
  const queue = createMutationQueue({
    storage: createQueueStorage(AsyncStorage, userId),
    photoStorage: createFakePhotoStorage(),
    createId: randomUUID,
    uploadPhoto: async () => randomUUID(),
    sendEntry: async () => undefined,
    ...overrides,
  })
  await queue.restoreEntries()
  await queue.deleteUnusedPhotos()
  return queue
}

/** Stores writes as if the client's user had made them offline in an earlier run of the app. */
export async function storeWrites(
  { user, centerId }: TestClient,
  writes: QueueWrite[],
): Promise<void> {
  const queue = await restoreQueue(user.id)
  for (const write of writes) await queue.enqueueWrite(centerId, write)
}
