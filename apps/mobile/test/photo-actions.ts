import { screen } from "@testing-library/react-native"
import { pressButton } from "./user-actions"

/** Adds `photoCount` photos to the empty photo input on screen. */
export async function addPhotos(photoCount: number): Promise<void> {
  for (let photoNumber = 1; photoNumber <= photoCount; photoNumber++) {
    await pressButton("Add photo")
    await pressButton("Choose from library")
    await screen.findByRole("button", { name: `Remove photo ${photoNumber}` })
  }
}
