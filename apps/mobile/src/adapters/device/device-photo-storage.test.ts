import { randomUUID } from "node:crypto"
import { buildTicketWrite, restoreQueue } from "@test/queue-fixtures"
import { Directory, File, Paths } from "expo-file-system"
import { ImageManipulator } from "expo-image-manipulator"
import { uploadMedia } from "@/api/media"
import { devicePhotoStorage } from "./device-photo-storage"

jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg" },
}))

let unreleasedCount: number

function writeCacheFile(content: string) {
  const file = new File(Paths.cache, randomUUID())
  file.write(content)
  return file.uri
}

function createSharedObject<Fields>(fields: Fields) {
  unreleasedCount += 1
  return {
    ...fields,
    release: () => {
      unreleasedCount -= 1
    },
  }
}

/** An image file here is JSON with its size. Like the native module, loading applies the EXIF orientation. */
function createManipulatorContext(uri: string) {
  let targetSize: { width: number; height: number } | undefined
  const context = createSharedObject({
    resize(size) {
      targetSize = size
      return context
    },
    async renderAsync() {
      const { width, height, orientation } = await new File(uri).json()
      const size =
        targetSize ?? (orientation === 6 ? { width: height, height: width } : { width, height })
      return createSharedObject({
        ...size,
        saveAsync: async ({ format }) => ({
          uri: writeCacheFile(JSON.stringify({ ...size, format })),
        }),
      })
    },
  })
  return context
}

function importImage(image: object = { width: 800, height: 600 }) {
  return devicePhotoStorage.importPhoto(writeCacheFile(JSON.stringify(image)))
}

function changeDocumentDirectory() {
  const uri = `file:///containers/${randomUUID()}/Documents/`
  new Directory(uri).create({ intermediates: true })
  jest.spyOn(Paths, "document", "get").mockImplementation(() => new Directory(uri))
}

beforeEach(() => {
  unreleasedCount = 0
  jest.mocked(ImageManipulator.manipulate).mockImplementation(createManipulatorContext)
  changeDocumentDirectory()
})

test.each([
  [
    { width: 4000, height: 3000, orientation: 6 },
    { width: 1200, height: 1600 },
  ],
  [
    { width: 4000, height: 3000 },
    { width: 1600, height: 1200 },
  ],
  [
    { width: 800, height: 600, format: "heic" },
    { width: 800, height: 600 },
  ],
  [
    { width: 8000, height: 1 },
    { width: 1600, height: 1 },
  ],
])("%j is stored as a JPEG of %j", async (image, expectedSize) => {
  const file = await devicePhotoStorage.readFile(await importImage(image))

  expect(JSON.parse(await file.text())).toEqual({ ...expectedSize, format: "jpeg" })
})

test("a photo is stored outside the purgeable cache", async () => {
  const fileName = await importImage()

  expect(await devicePhotoStorage.getUri(fileName)).toBe(
    new File(Paths.document, "photos", fileName).uri,
  )
})

test("an import releases its native images", async () => {
  await importImage()

  expect(unreleasedCount).toBe(0)
})

test("a damaged image is rejected and leaves nothing behind", async () => {
  await expect(devicePhotoStorage.importPhoto(writeCacheFile("damaged"))).rejects.toThrow()

  expect(await devicePhotoStorage.listFileNames()).toEqual([])
  expect(unreleasedCount).toBe(0)
})

test("a deleted photo is neither listed nor read", async () => {
  const [deletedName, keptName] = [await importImage(), await importImage()]

  await devicePhotoStorage.deleteFile(deletedName)

  expect(await devicePhotoStorage.listFileNames()).toEqual([keptName])
  expect(await devicePhotoStorage.readFile(deletedName)).toBeNull()
})

test("an upload's form part is the named File that Expo's fetch requires", async () => {
  const fileName = await importImage()
  const appendPart = jest
    .spyOn(FormData.prototype, "append")
    .mockImplementationOnce(() => undefined)
  const session = {
    apiUrl: "https://api.invalid",
    sendAuthorizedRequest: async () => Response.json({}),
  }

  await uploadMedia(session, await devicePhotoStorage.readFile(fileName), "photo")

  expect(appendPart.mock.calls).toEqual([["file", expect.any(File)]])
  expect(appendPart.mock.calls[0][1]).toHaveProperty("name", fileName)
  appendPart.mockRestore()
})

test("a queued photo uploads after the document directory's path changes", async () => {
  const dependencies = {
    photoStorage: devicePhotoStorage,
    uploadPhoto: jest.fn((file: Blob) => file.text()),
  }
  const fileName = await importImage()
  const firstQueue = await restoreQueue("user-1")
  await firstQueue.enqueueWrite("center-1", buildTicketWrite("Leak", { photos: [{ fileName }] }))
  const previousDirectory = new Directory(Paths.document, "photos")
  changeDocumentDirectory()
  await previousDirectory.move(Paths.document)

  const queue = await restoreQueue("user-1", dependencies)
  const event = new Promise((resolve) => queue.addListener(resolve))
  queue.start()

  expect(await event).toMatchObject({ type: "sent" })
  expect(dependencies.uploadPhoto).toHaveBeenCalledTimes(1)
})
