import { File } from "expo-file-system"
import { Image } from "expo-image"
import { clearDownloads, getDownloadDirectory } from "./downloads"

jest.mock("expo-image", () => ({
  Image: { clearMemoryCache: jest.fn(), clearDiskCache: jest.fn() },
}))

test("clearing empties both image caches", async () => {
  await clearDownloads()

  expect(Image.clearMemoryCache).toHaveBeenCalled()
  expect(Image.clearDiskCache).toHaveBeenCalled()
})

test("clearing deletes downloaded documents", async () => {
  const document = new File(getDownloadDirectory(), "lease.pdf")
  document.create({ intermediates: true })

  await clearDownloads()

  expect(document.exists).toBe(false)
})
