import { z } from "zod"
import type { MediaFile } from "@/api/schema"

export type UploadState =
  | { status: "uploading" }
  | { status: "uploaded"; key: string }
  | { status: "failed"; message: string; canRetry: boolean }

/** A document in a form, from the moment that it is picked. */
export type FormDocument = { id: string; name: string; size: number; upload: UploadState }

export function toFormDocument({ key, name, size }: MediaFile): FormDocument {
  return { id: key, name, size, upload: { status: "uploaded", key } }
}

function hasUploadStatus(documents: FormDocument[], status: UploadState["status"]): boolean {
  return documents.some(({ upload }) => upload.status === status)
}

/** The media keys of a DocumentsField. It refuses unfinished uploads, so that none is dropped. */
export function createDocumentsSchema({
  maxItems,
}: {
  maxItems: number
}): z.ZodType<string[], FormDocument[]> {
  return z
    .custom<FormDocument[]>()
    .refine((documents) => documents.length <= maxItems, `Keep at most ${maxItems} documents.`)
    .refine(
      (documents) => !hasUploadStatus(documents, "failed"),
      "Retry or remove what did not upload.",
    )
    .refine(
      (documents) => !hasUploadStatus(documents, "uploading"),
      "Wait for the upload to finish, then save.",
    )
    .transform((documents) =>
      documents.flatMap(({ upload }) => (upload.status === "uploaded" ? [upload.key] : [])),
    )
}
