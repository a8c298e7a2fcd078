import { getDocumentAsync } from "expo-document-picker"
import { File, Paths } from "expo-file-system"
import { shareAsync } from "expo-sharing"
import { NetworkError } from "@/api/errors"
import { deviceDocumentGateway } from "./device-document-gateway"
import { clearDownloads } from "./downloads"

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }))
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }))
jest.mock("expo-image", () => ({
  Image: { clearMemoryCache: jest.fn(), clearDiskCache: jest.fn() },
}))

const LEASE = { key: "lease-key", name: "Lease #2.pdf", contentType: "application/pdf", size: 4 }
const downloadBytes = jest.fn(async () => Uint8Array.from(Buffer.from("%PDF")))

beforeEach(async () => {
  jest.clearAllMocks()
  await clearDownloads()
})

async function openLease() {
  await deviceDocumentGateway.openDocument(LEASE, downloadBytes)
  return new File(jest.mocked(shareAsync).mock.lastCall[0])
}

async function pickDocument(name: string) {
  const pickerCopy = new File(Paths.cache, "generated-name.pdf")
  await pickerCopy.write("%PDF")
  jest.mocked(getDocumentAsync).mockResolvedValue({
    canceled: false,
    assets: [{ name, uri: pickerCopy.uri, lastModified: 0 }],
  })
  const [{ content }] = await deviceDocumentGateway.pickDocuments()
  return content as File
}

test("a picked file carries its original name", async () => {
  const content = await pickDocument("Póliza #2 100%.pdf")

  expect(content.name).toBe("Póliza #2 100%.pdf")
  expect(await content.text()).toBe("%PDF")
})

test("characters that Android rejects in a file URI are replaced", async () => {
  const content = await pickDocument("Lease[1]|signed.pdf")

  expect(content.name).toBe("Lease-1--signed.pdf")
})

test("a cancelled picker gives no documents", async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null })

  expect(await deviceDocumentGateway.pickDocuments()).toEqual([])
})

test("opening shares the downloaded bytes under the document's name", async () => {
  const sharedFile = await openLease()

  expect(sharedFile.name).toBe(LEASE.name)
  expect(await sharedFile.text()).toBe("%PDF")
})

test("a document is downloaded once", async () => {
  await openLease()
  await openLease()

  expect(downloadBytes).toHaveBeenCalledTimes(1)
})

test("an incomplete local copy is downloaded again", async () => {
  await (await openLease()).write("%P")

  expect(await (await openLease()).text()).toBe("%PDF")
})

test("a truncated download is not shared", async () => {
  downloadBytes.mockResolvedValueOnce(Uint8Array.from(Buffer.from("%P")))

  await expect(openLease()).rejects.toBeInstanceOf(NetworkError)
  expect(shareAsync).not.toHaveBeenCalled()
})

test("the sign-out cleanup deletes picked and downloaded documents", async () => {
  const files = [await pickDocument("Plan.pdf"), await openLease()]

  await clearDownloads()

  expect(files.map((file) => file.exists)).toEqual([false, false])
})
