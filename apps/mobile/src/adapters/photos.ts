const MAX_PHOTO_SIDE = 1600
export const JPEG_QUALITY = 0.8

/** After "denied" the system can ask again; after "blocked" only its settings grant access. */
export type CameraPermission = "undetermined" | "granted" | "denied" | "blocked"

/** The camera and the photo library. The system's library picker needs no permission. */
export type PhotoSource = {
  getCameraPermission: () => Promise<CameraPermission>
  requestCameraPermission: () => Promise<CameraPermission>
  /** Resolves to the temporary URI of the new image, or to none when the user cancels. */
  takePhoto: () => Promise<string[]>
  /** Resolves to the temporary URIs of at most `maxCount` images. */
  choosePhotos: (maxCount: number) => Promise<string[]>
  openSettings: () => Promise<void>
}

/** Photo files that outlive a restart, addressed by name because the directory's path can change. */
export type PhotoStorage = {
  /** Stores the image as an upright JPEG within MAX_PHOTO_SIDE, and resolves to its file name. */
  importPhoto: (sourceUri: string) => Promise<string>
  getUri: (fileName: string) => Promise<string>
  /** Resolves to null when the file does not exist. */
  readFile: (fileName: string) => Promise<Blob | null>
  listFileNames: () => Promise<string[]>
  deleteFile: (fileName: string) => Promise<void>
}

type Size = { width: number; height: number }

/** Scales a size down, never up, so that its long side is at most MAX_PHOTO_SIDE. */
export function limitPhotoSize({ width, height }: Size): Size {
  const scale = Math.min(1, MAX_PHOTO_SIDE / Math.max(width, height))
  const scaleSide = (side: number): number => Math.max(1, Math.round(side * scale))
  return { width: scaleSide(width), height: scaleSide(height) }
}
