import type { CameraPermission, PhotoSource } from "@/adapters/photos"

/** Holds a CameraPermission in localStorage; the camera is allowed while it is absent. */
const PERMISSION_KEY = "loggia-preview:camera-permission"

async function getCameraPermission(): Promise<CameraPermission> {
  return (localStorage.getItem(PERMISSION_KEY) as CameraPermission | null) ?? "granted"
}

function choosePhotos(maxCount: number): Promise<string[]> {
  const input = document.createElement("input")
  Object.assign(input, { type: "file", accept: "image/*", multiple: maxCount > 1, hidden: true })
  document.body.append(input)
  return new Promise((resolve) => {
    function resolveSelection(): void {
      input.remove()
      resolve(
        Array.from(input.files ?? [])
          .slice(0, maxCount)
          .map((file) => URL.createObjectURL(file)),
      )
    }
    input.addEventListener("change", resolveSelection)
    input.addEventListener("cancel", resolveSelection)
    input.click()
  })
}

/** The file chooser stands in for both the camera and the library. */
export const browserPhotoSource: PhotoSource = {
  getCameraPermission,
  requestCameraPermission: getCameraPermission,
  takePhoto: () => choosePhotos(1),
  choosePhotos,
  openSettings: async () => localStorage.removeItem(PERMISSION_KEY),
}
