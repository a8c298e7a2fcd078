import type { MediaFile } from "./schema"
import type { Session } from "./session"

const UPLOAD_TIMEOUTS_MS = { photo: 90_000, document: 300_000 }

export type MediaSize = "original" | "thumbnail"

/** Returns the download URL of a file; the request needs the bearer token. */
export function getMediaUrl(apiUrl: string, key: string, size: MediaSize = "original"): string {
  return `${apiUrl}/media/${key}${size === "thumbnail" ? "?size=thumbnail" : ""}`
}

/**
 * Uploads `file` under its own `name`. On the phone `file` is an expo-file-system `File`:
 * Expo's fetch rejects `{uri, name, type}` parts and ignores a file name passed to `append`.
 */
export async function uploadMedia(
  { apiUrl, sendAuthorizedRequest }: Pick<Session, "apiUrl" | "sendAuthorizedRequest">,
  file: Blob,
  kind: "photo" | "document",
): Promise<MediaFile> {
  const body = new FormData()
  body.append("file", file)
  const response = await sendAuthorizedRequest(`${apiUrl}/media?kind=${kind}`, {
    method: "POST",
    body,
    timeoutMs: UPLOAD_TIMEOUTS_MS[kind],
  })
  return response.json()
}
