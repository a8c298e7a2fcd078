import { JPEG_QUALITY, limitPhotoSize, type PhotoStorage } from "@/adapters/photos"

function openCache(): Promise<Cache> {
  return caches.open("loggia-preview:photos")
}

async function encodeJpeg(sourceUri: string): Promise<Blob> {
  const image = new Image()
  image.src = sourceUri
  await image.decode()
  const { width, height } = limitPhotoSize(image)
  const canvas = new OffscreenCanvas(width, height)
  canvas.getContext("2d")?.drawImage(image, 0, 0, width, height)
  return canvas.convertToBlob({ type: "image/jpeg", quality: JPEG_QUALITY })
}

async function readFile(fileName: string): Promise<Blob | null> {
  const response = await (await openCache()).match(`/${fileName}`)
  return response ? new File([await response.blob()], fileName, { type: "image/jpeg" }) : null
}

/** Keeps photo files in the browser's Cache Storage, which outlives a page reload. */
export const browserPhotoStorage: PhotoStorage = {
  async importPhoto(sourceUri) {
    const fileName = `${crypto.randomUUID()}.jpg`
    await (await openCache()).put(`/${fileName}`, new Response(await encodeJpeg(sourceUri)))
    return fileName
  },
  getUri: async (fileName) => URL.createObjectURL((await readFile(fileName)) ?? new Blob()),
  readFile,
  async listFileNames() {
    const requests = await (await openCache()).keys()
    return requests.map(({ url }) => new URL(url).pathname.slice(1))
  },
  async deleteFile(fileName) {
    await (await openCache()).delete(`/${fileName}`)
  },
}
