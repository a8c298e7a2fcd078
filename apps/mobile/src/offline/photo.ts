import { z } from "zod"
import { INPUT_LIMITS } from "@/api/input-limits.gen"

export const MAX_PHOTO_COUNT = INPUT_LIMITS.TicketInput.photoKeys.maxItems

const photoSchema = z.union([z.object({ key: z.string() }), z.object({ fileName: z.string() })])

/** The schema of a form's photo field. */
export const photoListSchema = z.array(photoSchema)

/** A photo on the server, by media key, or in PhotoStorage, by file name. */
export type Photo = z.infer<typeof photoSchema>

/** Converts a record's `photoKeys` to photos. */
export function toStoredPhotos(keys: string[]): Photo[] {
  return keys.map((key) => ({ key }))
}

export function getPhotoId(photo: Photo): string {
  return "key" in photo ? photo.key : photo.fileName
}

export function getFileNames(photos: Photo[]): string[] {
  return photos.flatMap((photo) => ("fileName" in photo ? [photo.fileName] : []))
}
