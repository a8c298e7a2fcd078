import { createStore, type StoreApi } from "zustand/vanilla"
import type { PhotoStorage } from "@/adapters/photos"
import { getErrorMessage } from "@/api/errors"
import { getFileNames, getPhotoId } from "./photo"
import {
  getDiscardedEntries,
  getPhotoKeys,
  hasFailed,
  type QueueEntry,
  type QueueResponse,
  type QueueWrite,
} from "./queue-entry"
import { createQueueScheduler, type QueueScheduler } from "./queue-scheduler"
import type { QueueContents, QueueStorage } from "./queue-storage"
import { isRefusal } from "./retry-policy"

const MISSING_PHOTO_REASON = "A photo is no longer on this phone. Retry to send this without it."

export type QueueEvent =
  | { type: "sent"; entry: QueueEntry; response: QueueResponse }
  | { type: "failed"; entry: QueueEntry }

export type MutationQueue = Pick<QueueScheduler, "start" | "stop" | "skipRetryDelays"> & {
  store: StoreApi<QueueContents>
  /** Loads the stored entries; call it before any other method. */
  restoreEntries: () => Promise<void>
  /** Resolves once the write is stored, and rejects when it could not be stored. */
  enqueueWrite: (centerId: string, write: QueueWrite) => Promise<QueueEntry>
  /** Replaces the content of a failed entry. It keeps its id, its `recordId` and its position. */
  replaceEntry: (entryId: string, write: QueueWrite) => Promise<QueueEntry>
  retryEntry: (entryId: string) => Promise<void>
  /** Removes an entry and its photo files. A new ticket takes its queued comments with it. */
  discardEntry: (entryId: string) => Promise<void>
  /** Deletes every photo file that no entry needs; call it only while no form is open. */
  deleteUnusedPhotos: () => Promise<void>
  /** Returns the file that this queue uploaded as `mediaKey`, if any. */
  findUploadedFile: (mediaKey: string) => string | undefined
  /** "sent" is emitted in the same tick as the entry's removal from `store`, just before it. */
  addListener: (listener: (event: QueueEvent) => void) => () => void
}

export type QueueDependencies = {
  storage: QueueStorage
  photoStorage: PhotoStorage
  createId: () => string
  /** Resolves to the media key. */
  uploadPhoto: (file: Blob) => Promise<string>
  sendEntry: (entry: QueueEntry, photoKeys: string[]) => Promise<QueueResponse>
}

export function createMutationQueue(dependencies: QueueDependencies): MutationQueue {
  const { storage, photoStorage } = dependencies
  const store = createStore<QueueContents>(() => ({ entries: [], unreadableCount: 0 }))
  const scheduler = createQueueScheduler(getEntries, processEntry)
  const listeners = new Set<(event: QueueEvent) => void>()
  // Entries that share a file, such as two results for one checklist point, share its upload.
  const keysByFileName = new Map<string, string>()
  let lastSequence = 0

  function getEntries(): QueueEntry[] {
    return store.getState().entries
  }

  function findEntry(entryId: string): QueueEntry | undefined {
    return getEntries().find(({ id }) => id === entryId)
  }

  function emitEvent(event: QueueEvent): void {
    for (const listener of listeners) listener(event)
  }

  function removeFromStore(removedEntries: QueueEntry[]): void {
    const removedIds = removedEntries.map(({ id }) => id)
    store.setState({ entries: getEntries().filter(({ id }) => !removedIds.includes(id)) })
  }

  async function updateEntry(entry: QueueEntry): Promise<QueueEntry> {
    await storage.writeEntry(entry)
    store.setState({
      entries: getEntries().map((other) => (other.id === entry.id ? entry : other)),
    })
    return entry
  }

  /** Ends an attempt that outlived a discard or a sign-out; by then the token can be another user's. */
  function assertActive(entry: QueueEntry): void {
    if (scheduler.isRunning() && findEntry(entry.id)) return
    throw new Error(`entry ${entry.id} was discarded or its queue was stopped`)
  }

  async function failEntry(entry: QueueEntry, failureReason: string): Promise<QueueEntry> {
    assertActive(entry)
    const failedEntry = await updateEntry({ ...entry, failureReason })
    emitEvent({ type: "failed", entry: failedEntry })
    return failedEntry
  }

  /** Stores the media key in the entry, because a replay must send the same keys as the first request. */
  async function uploadEntryPhoto(entry: QueueEntry, fileName: string): Promise<QueueEntry> {
    let key = entry.uploadedKeys[fileName] ?? keysByFileName.get(fileName)
    if (!key) {
      const file = await photoStorage.readFile(fileName)
      if (!file) {
        const photos = entry.photos.filter((photo) => getPhotoId(photo) !== fileName)
        return failEntry({ ...entry, photos }, MISSING_PHOTO_REASON)
      }
      assertActive(entry)
      key = await dependencies.uploadPhoto(file)
    }
    assertActive(entry)
    keysByFileName.set(fileName, key)
    return updateEntry({ ...entry, uploadedKeys: { ...entry.uploadedKeys, [fileName]: key } })
  }

  async function processEntry(initialEntry: QueueEntry): Promise<void> {
    let entry = initialEntry
    try {
      for (const fileName of getFileNames(entry.photos)) {
        entry = await uploadEntryPhoto(entry, fileName)
        if (hasFailed(entry)) return
      }
      assertActive(entry)
      const response = await dependencies.sendEntry(entry, getPhotoKeys(entry))
      await storage.removeEntries([entry])
      emitEvent({ type: "sent", entry, response })
      removeFromStore([entry])
    } catch (error) {
      if (!isRefusal(error)) throw error
      await failEntry(entry, getErrorMessage(error))
    }
  }

  async function deleteUnreferencedFiles(fileNames: string[]): Promise<void> {
    for (const fileName of await storage.filterUnreferenced(fileNames)) {
      keysByFileName.delete(fileName)
      await photoStorage.deleteFile(fileName)
    }
  }

  return {
    store,
    start: scheduler.start,
    stop: scheduler.stop,
    skipRetryDelays: scheduler.skipRetryDelays,

    async restoreEntries() {
      store.setState(await storage.readContents())
      lastSequence = getEntries().at(-1)?.sequence ?? 0
    },

    async enqueueWrite(centerId, write) {
      lastSequence += 1
      const entry: QueueEntry = {
        ...write,
        text: write.text ?? "",
        photos: write.photos ?? [],
        id: dependencies.createId(),
        centerId,
        sequence: lastSequence,
        createdAt: new Date().toISOString(),
        uploadedKeys: {},
        failureReason: null,
      }
      await storage.writeEntry(entry)
      store.setState({ entries: [...getEntries(), entry] })
      scheduler.processEntries()
      return entry
    },

    async replaceEntry(entryId, { text = "", photos = [], ...write }) {
      const entry = findEntry(entryId)
      if (!entry || !hasFailed(entry)) throw new Error(`entry ${entryId} is not a failed entry`)
      const { recordId } = entry
      const replacement = await updateEntry({
        ...entry,
        ...write,
        text,
        photos,
        recordId,
        failureReason: null,
      })
      scheduler.processEntries()
      return replacement
    },

    async retryEntry(entryId) {
      const entry = findEntry(entryId)
      if (entry && hasFailed(entry)) await updateEntry({ ...entry, failureReason: null })
      scheduler.skipRetryDelays()
    },

    async discardEntry(entryId) {
      const entry = findEntry(entryId)
      if (!entry) return
      const discardedEntries = getDiscardedEntries(getEntries(), entry)
      // The store changes first, so that a running attempt cannot write the entry back.
      removeFromStore(discardedEntries)
      await storage.removeEntries(discardedEntries)
      scheduler.processEntries()
      await deleteUnreferencedFiles(discardedEntries.flatMap(({ photos }) => getFileNames(photos)))
    },

    deleteUnusedPhotos: async () => deleteUnreferencedFiles(await photoStorage.listFileNames()),

    findUploadedFile: (mediaKey) => [...keysByFileName].find(([, key]) => key === mediaKey)?.[0],

    addListener(listener) {
      listeners.add(listener)
      return () => void listeners.delete(listener)
    },
  }
}
