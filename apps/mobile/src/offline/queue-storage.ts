import type { AsyncStorageStatic } from "@react-native-async-storage/async-storage"
import { z } from "zod"
import { photoListSchema } from "./photo"
import { QUEUE_KINDS, type QueueEntry } from "./queue-entry"

const KEY_PREFIX = "loggia:queue:"
const FORMAT_VERSION = 1

const storedEntrySchema = z.object({
  version: z.literal(FORMAT_VERSION),
  entry: z.object({
    id: z.string(),
    kind: z.enum(QUEUE_KINDS),
    centerId: z.string(),
    recordId: z.string(),
    sequence: z.number(),
    createdAt: z.iso.datetime(),
    title: z.string(),
    text: z.string(),
    // The server validates the payload's fields.
    payload: z.record(z.string(), z.unknown()),
    photos: photoListSchema,
    uploadedKeys: z.record(z.string(), z.string()),
    failureReason: z.string().nullable(),
  }),
})

export type QueueContents = {
  /** Oldest first. */
  entries: QueueEntry[]
  /** The number of stored entries with another format version or invalid content. They are kept. */
  unreadableCount: number
}

export type QueueStorage = {
  readContents: () => Promise<QueueContents>
  writeEntry: (entry: QueueEntry) => Promise<void>
  removeEntries: (entries: QueueEntry[]) => Promise<void>
  /** Returns the `fileNames` that no stored entry of any user mentions, readable or not. */
  filterUnreferenced: (fileNames: string[]) => Promise<string[]>
}

export type KeyValueStorage = Pick<
  AsyncStorageStatic,
  "getAllKeys" | "multiGet" | "setItem" | "multiRemove"
>

function parseEntry(value: string): QueueEntry | null {
  try {
    return storedEntrySchema.parse(JSON.parse(value)).entry as QueueEntry
  } catch {
    return null
  }
}

/** Stores the entries of `userId`, each under its own key. */
export function createQueueStorage(storage: KeyValueStorage, userId: string): QueueStorage {
  const userPrefix = `${KEY_PREFIX}${userId}:`

  async function readValues(prefix: string): Promise<string[]> {
    const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(prefix))
    if (keys.length === 0) return []
    return (await storage.multiGet(keys)).map(([, value]) => value ?? "")
  }

  return {
    async readContents() {
      const values = await readValues(userPrefix)
      const entries = values
        .flatMap((value) => parseEntry(value) ?? [])
        .sort((first, second) => first.sequence - second.sequence)
      return { entries, unreadableCount: values.length - entries.length }
    },

    writeEntry: (entry) =>
      storage.setItem(userPrefix + entry.id, JSON.stringify({ version: FORMAT_VERSION, entry })),

    removeEntries: (entries) => storage.multiRemove(entries.map(({ id }) => userPrefix + id)),

    async filterUnreferenced(fileNames) {
      const values = await readValues(KEY_PREFIX)
      return fileNames.filter((fileName) => !values.some((value) => value.includes(fileName)))
    },
  }
}
