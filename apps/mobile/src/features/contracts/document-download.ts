import { ApiError, NetworkError } from "@/api/errors"
import { getMediaUrl } from "@/api/media"
import type { Session } from "@/api/session"

const DOWNLOAD_TIMEOUT_MS = 300_000

async function fetchBytes(url: string, accessToken: string): Promise<Uint8Array<ArrayBuffer>> {
  const controller = new AbortController()
  const timer = setTimeout(() => controller.abort(), DOWNLOAD_TIMEOUT_MS)
  try {
    const response = await fetch(url, {
      headers: { Authorization: `Bearer ${accessToken}` },
      signal: controller.signal,
    })
    if (!response.ok) throw new ApiError(await response.json())
    return new Uint8Array(await response.arrayBuffer())
  } catch (cause) {
    if (cause instanceof ApiError) throw cause
    throw new NetworkError("download received no complete response", { cause })
  } finally {
    clearTimeout(timer)
  }
}

/** Downloads the file of `key` as bytes, which the API client cannot do because it reads text. */
export function downloadDocument(
  { apiUrl, runAuthorized }: Session,
  key: string,
): Promise<Uint8Array<ArrayBuffer>> {
  return runAuthorized((accessToken) => fetchBytes(getMediaUrl(apiUrl, key), accessToken))
}
