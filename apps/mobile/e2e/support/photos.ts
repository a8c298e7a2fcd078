import { expect } from "@playwright/test"
import type { CameraPermission } from "@/adapters/photos"
import type { AppPage } from "./app-page"

/** Runs in the page: draws ceiling tiles with a stain, and returns a 2000 x 1500 JPEG in base64. */
function drawSamplePhoto(photoIndex: number) {
  const canvas = Object.assign(document.createElement("canvas"), { width: 2000, height: 1500 })
  const context = canvas.getContext("2d")
  const hue = (40 + photoIndex * 165) % 360
  context.fillStyle = `hsl(${hue} 12% 52%)`
  context.fillRect(0, 0, 2000, 1500)
  context.setTransform(1, 0.12 - photoIndex * 0.1, -0.2, 1, 0, 0)
  for (let row = -1; row < 6; row++) {
    for (let column = -1; column < 6; column++) {
      context.fillStyle = `hsl(${hue} 22% ${86 - row * 3 - column * 2}%)`
      context.fillRect(column * 520, row * 520, 496, 496)
    }
  }
  const stain = context.createRadialGradient(1150, 700, 60, 1150, 700, 480)
  stain.addColorStop(0, "rgb(105 70 30 / 0.8)")
  stain.addColorStop(0.85, "rgb(150 110 55 / 0.4)")
  stain.addColorStop(1, "rgb(150 110 55 / 0)")
  context.fillStyle = stain
  context.fillRect(0, 0, 2000, 1500)
  return canvas.toDataURL("image/jpeg").split(",")[1]
}

/** Picks `photoCount` JPEG files from the open "Add a photo" sheet. */
export async function chooseLibraryPhotos(app: AppPage, photoCount: number) {
  const files = await Promise.all(
    Array.from({ length: photoCount }, async (_value, index) => ({
      name: `photo-${index + 1}.jpg`,
      mimeType: "image/jpeg",
      buffer: Buffer.from(await app.page.evaluate(drawSamplePhoto, index), "base64"),
    })),
  )
  const fileChooser = app.page.waitForEvent("filechooser")
  await app.pressRow("Choose from library")
  await (await fileChooser).setFiles(files)
}

/** Adds `photoCount` JPEG files to the photo input on screen, and waits for their thumbnails. */
export async function addPhotos(app: AppPage, photoCount: number) {
  const removeButtons = app.getButton(/^Remove photo/)
  await app.pressButton("Add photo")
  const initialCount = await removeButtons.count()
  await chooseLibraryPhotos(app, photoCount)
  await expect(removeButtons).toHaveCount(initialCount + photoCount)
}

export async function setCameraPermission(app: AppPage, permission: CameraPermission) {
  await app.page.evaluate(
    (value) => localStorage.setItem("loggia-preview:camera-permission", value),
    permission,
  )
}
