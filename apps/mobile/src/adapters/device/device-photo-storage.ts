import { randomUUID } from "expo-crypto"
import { Directory, File, Paths } from "expo-file-system"
import { ImageManipulator, type ImageRef, SaveFormat } from "expo-image-manipulator"
import { JPEG_QUALITY, limitPhotoSize, type PhotoStorage } from "../photos"

// Resolved on each use: iOS moves the document directory when the app is updated.
function getPhotoDirectory(): Directory {
  return new Directory(Paths.document, "photos")
}

function getPhotoFile(fileName: string): File {
  return new File(getPhotoDirectory(), fileName)
}

/** Re-encodes an image of any format into the cache directory, and resolves to the result's URI. */
async function encodeJpeg(sourceUri: string): Promise<string> {
  const context = ImageManipulator.manipulate(sourceUri)
  let uprightImage: ImageRef | undefined
  let resizedImage: ImageRef | undefined
  try {
    // Loading applies the EXIF orientation, so only the rendered size tells which side is the long one.
    uprightImage = await context.renderAsync()
    resizedImage = await context.resize(limitPhotoSize(uprightImage)).renderAsync()
    return (await resizedImage.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri
  } finally {
    resizedImage?.release()
    uprightImage?.release()
    context.release()
  }
}

export const devicePhotoStorage: PhotoStorage = {
  async importPhoto(sourceUri) {
    const encodedFile = new File(await encodeJpeg(sourceUri))
    const fileName = `${randomUUID()}.jpg`
    getPhotoDirectory().create({ idempotent: true })
    await encodedFile.move(getPhotoFile(fileName))
    return fileName
  },

  getUri: async (fileName) => getPhotoFile(fileName).uri,

  async readFile(fileName) {
    const file = getPhotoFile(fileName)
    return file.exists ? file : null
  },

  async listFileNames() {
    const directory = getPhotoDirectory()
    return directory.exists ? directory.list().map(({ name }) => name) : []
  },

  async deleteFile(fileName) {
    const file = getPhotoFile(fileName)
    if (file.exists) file.delete()
  },
}
