import { randomUUID } from "node:crypto"
import { readFileSync } from "node:fs"
import path from "node:path"
import type { CameraPermission, PhotoSource, PhotoStorage } from "@/adapters/photos"

const SAMPLE_JPEG = readFileSync(path.join(__dirname, "sample-photo.jpg"))

/** "Take photo" and "Choose from library" each pick one photo. */
export function createFakePhotoSource(permission: CameraPermission = "granted"): PhotoSource {
  return {
    getCameraPermission: async () => permission,
    requestCameraPermission: async () => permission,
    takePhoto: async () => ["file:///cache/camera.jpg"],
    choosePhotos: async () => ["file:///cache/library.heic"],
    openSettings: jest.fn(async () => undefined),
  }
}

/** Stores a small valid JPEG in memory for every imported photo. */
export function createFakePhotoStorage(): PhotoStorage {
  const fileNames = new Set<string>()
  return {
    async importPhoto() {
      const fileName = `${randomUUID()}.jpg`
      fileNames.add(fileName)
      return fileName
    },
    getUri: async (fileName) => `file:///documents/photos/${fileName}`,
    readFile: async (fileName) =>
      fileNames.has(fileName) ? new File([SAMPLE_JPEG], fileName, { type: "image/jpeg" }) : null,
    listFileNames: async () => [...fileNames],
    deleteFile: async (fileName) => void fileNames.delete(fileName),
  }
}
