import AsyncStorage from "@react-native-async-storage/async-storage"
import { createFakePhotoStorage } from "@test/fake-photos"
import {
  buildCommentWrite,
  buildTicketWrite,
  importPhotos,
  restoreQueue,
} from "@test/queue-fixtures"
import type { PhotoStorage } from "@/adapters/photos"
import { ApiError, NetworkError } from "@/api/errors"
import type { MutationQueue } from "./mutation-queue"
import type { QueueWrite } from "./queue-entry"

const sendEntry = jest.fn()
const uploadPhoto = jest.fn()
let photoStorage: PhotoStorage
let queue: MutationQueue

async function restartQueue(userId = "user-1") {
  queue?.stop()
  queue = await restoreQueue(userId, { photoStorage, sendEntry, uploadPhoto })
  queue.start()
  await jest.advanceTimersByTimeAsync(0)
}

/** Enqueues a write and lets the queue run until it is idle or waits. */
async function enqueueWrite(write: QueueWrite) {
  const entry = await queue.enqueueWrite("center-1", write)
  await jest.advanceTimersByTimeAsync(0)
  return entry
}

function createApiError(status: number, code = "any_code") {
  return new ApiError({ status, code, title: "This unit is archived" })
}

function enqueueRefusedWrite(write: QueueWrite) {
  sendEntry.mockRejectedValueOnce(createApiError(409))
  return enqueueWrite(write)
}

const getEntries = () => queue.store.getState().entries
const getSentTexts = () => sendEntry.mock.calls.map(([{ text, title }]) => text || title)
const getSentPhotoKeys = () => sendEntry.mock.calls.map(([, photoKeys]) => photoKeys)

beforeEach(async () => {
  jest.useFakeTimers()
  await AsyncStorage.clear()
  sendEntry.mockReset().mockResolvedValue({})
  uploadPhoto.mockReset().mockImplementation(async () => `key-${uploadPhoto.mock.calls.length}`)
  photoStorage = createFakePhotoStorage()
  await restartQueue()
})

afterEach(() => jest.useRealTimers())

describe("retries", () => {
  test.each([
    ["a network error", new NetworkError()],
    ["a deactivated account", createApiError(403, "account_deactivated")],
    ...[401, 408, 429, 500, 503].map((status) => [`status ${status}`, createApiError(status)]),
  ])("%s is retried", async (_name, error) => {
    sendEntry.mockRejectedValueOnce(error)
    await enqueueWrite(buildTicketWrite("Leak"))

    await jest.runAllTimersAsync()

    expect(getSentTexts()).toEqual(["Leak", "Leak"])
    expect(getEntries()).toEqual([])
  })

  test.each([400, 403, 404, 409, 413])(
    "status %i fails the entry with the server's reason",
    async (status) => {
      sendEntry.mockRejectedValueOnce(createApiError(status))
      await enqueueWrite(buildTicketWrite("Leak"))

      await restartQueue()

      expect(getEntries()).toMatchObject([{ failureReason: "This unit is archived" }])
    },
  )

  test("retries go on without limit, 30 to 60 seconds apart", async () => {
    sendEntry.mockRejectedValue(new NetworkError())
    await enqueueWrite(buildTicketWrite("Leak"))
    await jest.advanceTimersByTimeAsync(600_000)
    sendEntry.mockClear()

    await jest.advanceTimersByTimeAsync(600_000)

    expect(sendEntry.mock.calls.length).toBeGreaterThanOrEqual(10)
    expect(sendEntry.mock.calls.length).toBeLessThanOrEqual(20)
  })

  test("a reconnect sends without waiting for the retry delay", async () => {
    sendEntry.mockRejectedValueOnce(new NetworkError())
    await enqueueWrite(buildTicketWrite("Leak"))

    queue.skipRetryDelays()

    expect(getSentTexts()).toEqual(["Leak", "Leak"])
  })

  test("a sign-out during an upload sends nothing more", async () => {
    uploadPhoto.mockImplementationOnce(async () => {
      queue.stop()
      return "key-1"
    })

    await enqueueWrite(buildTicketWrite("Leak", { photos: await importPhotos(photoStorage, 2) }))

    expect(uploadPhoto).toHaveBeenCalledTimes(1)
    expect(sendEntry).not.toHaveBeenCalled()
  })
})

describe("failed entries", () => {
  test("a failed entry blocks only later entries for its record", async () => {
    const { recordId } = await enqueueRefusedWrite(buildTicketWrite("Leak"))

    await enqueueWrite(buildCommentWrite(recordId, "Still dripping"))
    await enqueueWrite(buildTicketWrite("Broken light"))

    expect(getSentTexts()).toEqual(["Leak", "Broken light"])
  })

  test("a replaced ticket keeps its id and is sent before its comments", async () => {
    const { id, recordId } = await enqueueRefusedWrite(buildTicketWrite("Leak"))
    await enqueueWrite(buildCommentWrite(recordId, "Still dripping"))

    await queue.replaceEntry(id, buildTicketWrite("Leak in A-12"))
    await jest.runAllTimersAsync()

    expect(sendEntry.mock.calls.slice(1).map(([entry]) => entry)).toMatchObject([
      { recordId, payload: { title: "Leak in A-12" } },
      { recordId, payload: { text: "Still dripping" } },
    ])
  })

  test("discarding a ticket discards its comments", async () => {
    const { id, recordId } = await enqueueRefusedWrite(buildTicketWrite("Leak"))
    await enqueueWrite(buildCommentWrite(recordId, "Still dripping"))

    await queue.discardEntry(id)
    await restartQueue()

    expect(getSentTexts()).toEqual(["Leak"])
    expect(getEntries()).toEqual([])
  })

  test("discarding a comment unblocks the next one", async () => {
    const { id } = await enqueueRefusedWrite(buildCommentWrite("ticket-1", "First"))
    await enqueueWrite(buildCommentWrite("ticket-1", "Second"))

    await queue.discardEntry(id)

    expect(getSentTexts()).toEqual(["First", "Second"])
  })
})

describe("photos", () => {
  test("a retry after a restart uploads only the photos without a key", async () => {
    uploadPhoto.mockResolvedValueOnce("key-1").mockRejectedValueOnce(new NetworkError())
    await enqueueWrite(buildTicketWrite("Leak", { photos: await importPhotos(photoStorage, 2) }))

    await restartQueue()

    expect(getSentPhotoKeys()).toEqual([["key-1", "key-3"]])
  })

  test("entries that share a file share its upload", async () => {
    const photos = [{ key: "stored-key" }, ...(await importPhotos(photoStorage, 1))]

    await enqueueWrite(buildTicketWrite("Leak", { photos }))
    await enqueueWrite(buildTicketWrite("Stain", { photos }))

    expect(getSentPhotoKeys()).toEqual([
      ["stored-key", "key-1"],
      ["stored-key", "key-1"],
    ])
  })

  test("a discard deletes the files that no other entry needs", async () => {
    const [ownPhoto, sharedPhoto] = await importPhotos(photoStorage, 2)
    const { id } = await enqueueRefusedWrite(
      buildTicketWrite("Leak", { photos: [ownPhoto, sharedPhoto] }),
    )
    await enqueueRefusedWrite(buildTicketWrite("Stain", { photos: [sharedPhoto] }))

    await queue.discardEntry(id)

    expect(await photoStorage.listFileNames()).toEqual([sharedPhoto.fileName])
  })

  test("an entry discarded during its upload is never sent", async () => {
    uploadPhoto.mockImplementationOnce(async () => {
      await queue.discardEntry(getEntries()[0].id)
      return "key-1"
    })

    await enqueueWrite(buildTicketWrite("Leak", { photos: await importPhotos(photoStorage, 1) }))
    await restartQueue()

    expect(sendEntry).not.toHaveBeenCalled()
  })

  test("a start deletes the photos of an abandoned form and keeps another user's queued ones", async () => {
    const [queuedPhoto] = await importPhotos(photoStorage, 2)
    await enqueueRefusedWrite(buildTicketWrite("Leak", { photos: [queuedPhoto] }))

    await restartQueue("user-2")

    expect(await photoStorage.listFileNames()).toEqual([queuedPhoto.fileName])
  })

  test("an entry with a missing file is sent without it only after Retry", async () => {
    const { id } = await enqueueWrite(
      buildTicketWrite("Leak", { photos: [{ fileName: "missing.jpg" }] }),
    )
    expect(getEntries()[0].failureReason).toMatch(/no longer on this phone/)

    await queue.retryEntry(id)

    expect(getSentPhotoKeys()).toEqual([[]])
  })
})

describe("storage", () => {
  test("a write that cannot be stored is rejected and not sent", async () => {
    jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error("disk is full"))

    await expect(enqueueWrite(buildTicketWrite("Leak"))).rejects.toThrow("disk is full")

    expect(sendEntry).not.toHaveBeenCalled()
  })

  test.each([
    ["an unknown format version", (value: string) => value.replace('"version":1', '"version":2')],
    ["an unknown kind", (value: string) => value.replace("createTicket", "createInvoice")],
    ["truncated JSON", (value: string) => value.slice(0, -1)],
  ])("an entry with %s is kept with its photos", async (_name, alterValue) => {
    await enqueueRefusedWrite(
      buildTicketWrite("Leak", { photos: await importPhotos(photoStorage, 1) }),
    )
    const [key] = await AsyncStorage.getAllKeys()
    const expectedValue = alterValue(await AsyncStorage.getItem(key))
    await AsyncStorage.setItem(key, expectedValue)

    await restartQueue()

    expect(queue.store.getState()).toEqual({ entries: [], unreadableCount: 1 })
    expect(await AsyncStorage.getItem(key)).toBe(expectedValue)
    expect(await photoStorage.listFileNames()).toHaveLength(1)
  })

  test("an entry stored in format version 1 is sent", async () => {
    await AsyncStorage.setItem(
      "loggia:queue:user-1:entry-1",
      `{"version":1,"entry":{"id":"entry-1","kind":"createMessage","centerId":"center-1",
      "recordId":"conversation-1","sequence":1,"createdAt":"2027-03-10T15:04:05.000Z",
      "title":"Fern Books","text":"Hello","payload":{"text":"Hello"},"photos":[{"fileName":"a.jpg"}],
      "uploadedKeys":{"a.jpg":"key-a"},"failureReason":null}}`,
    )

    await restartQueue()

    expect(sendEntry.mock.calls).toMatchObject([
      [{ id: "entry-1", payload: { text: "Hello" } }, ["key-a"]],
    ])
  })

  test("listeners receive the response while the entry is still in the store", async () => {
    const entryCounts: number[] = []
    queue.addListener(() => entryCounts.push(getEntries().length))

    await enqueueWrite(buildTicketWrite("Leak"))

    expect(entryCounts).toEqual([1])
  })
})
