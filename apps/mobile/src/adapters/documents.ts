import type { MediaFile } from "@/api/schema"

/** PDF, JPEG, PNG, DOCX and XLSX: the types that the server accepts. */
export const DOCUMENT_CONTENT_TYPES = [
  "application/pdf",
  "image/jpeg",
  "image/png",
  "application/vnd.openxmlformats-officedocument.wordprocessingml.document",
  "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
]

/** `content` carries `name` as its own file name, which the upload sends. */
export type PickedDocument = { name: string; content: Blob }

export type DocumentGateway = {
  /** Resolves to no documents when the user cancels. */
  pickDocuments: () => Promise<PickedDocument[]>
  /** Hands `file` to the system, and calls `downloadBytes` unless a local copy exists. */
  openDocument: (
    file: MediaFile,
    downloadBytes: () => Promise<Uint8Array<ArrayBuffer>>,
  ) => Promise<void>
}
