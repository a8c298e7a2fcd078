import type { ImageSource } from "expo-image"
import { useEffect, useState } from "react"
import { useAdapters } from "@/adapters/adapters"
import { getMediaUrl, type MediaSize } from "@/api/media"
import type { Session } from "@/api/session"
import { useSession } from "@/api/session-context"
import { subscribeToResume } from "@/offline/connectivity"
import { getPhotoId, type Photo } from "@/offline/photo"

type ImageSourceState = {
  /** Undefined until the source is resolved, and after the image has failed to load. */
  source: ImageSource | undefined
  hasFailed: boolean
  handleError: () => void
}

function createAuthorizedSource(
  session: Session,
  key: string,
  size: MediaSize,
): Promise<ImageSource> {
  return session.runAuthorized(async (accessToken) => ({
    uri: getMediaUrl(session.apiUrl, key, size),
    headers: { Authorization: `Bearer ${accessToken}` },
    cacheKey: `${key}:${size}`,
  }))
}

/** Resolves a photo to an image source. A failed download is retried once at once, and again on each reconnect. */
export function useImageSource(photo: Photo, size: MediaSize): ImageSourceState {
  const session = useSession()
  const { photoStorage } = useAdapters()
  const [source, setSource] = useState<ImageSource>()
  const [errorCount, setErrorCount] = useState(0)
  const photoId = getPhotoId(photo)
  const isLocal = "fileName" in photo
  const hasFailed = errorCount > 1

  useEffect(() => {
    if (hasFailed) return subscribeToResume(() => setErrorCount(0))
    let isCurrent = true

    async function resolveSource(): Promise<ImageSource> {
      if (isLocal) return { uri: await photoStorage.getUri(photoId) }
      // An image error carries no status. Any API request refreshes the token if it has expired.
      if (errorCount > 0) await session.api.GET("/me")
      return createAuthorizedSource(session, photoId, size)
    }

    resolveSource().then(
      (resolvedSource) => isCurrent && setSource(resolvedSource),
      () => isCurrent && setErrorCount(errorCount + 1),
    )
    return () => {
      isCurrent = false
    }
  }, [session, photoStorage, photoId, isLocal, size, errorCount, hasFailed])

  function handleError(): void {
    setSource(undefined)
    setErrorCount(errorCount + 1)
  }

  return { source, hasFailed, handleError }
}
