import { Directory, Paths } from "expo-file-system"
import { Image } from "expo-image"

/** Returns the directory for downloaded documents, which may not exist yet. Sign-out deletes it. */
export function getDownloadDirectory(): Directory {
  return new Directory(Paths.cache, "documents")
}

export async function clearDownloads(): Promise<void> {
  const directory = getDownloadDirectory()
  if (directory.exists) directory.delete()
  await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()])
}
