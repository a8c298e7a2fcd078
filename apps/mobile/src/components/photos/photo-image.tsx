import { Image } from "expo-image"
import { type ReactNode, useState } from "react"
import { StyleSheet } from "react-native"
import type { MediaSize } from "@/api/media"
import { getPhotoId, type Photo } from "@/offline/photo"
import { useMutationQueue } from "@/offline/use-queue"
import { useImageSource } from "./use-image-source"

type PhotoImageProps = {
  photo: Photo
  size?: MediaSize
  contentFit?: "cover" | "contain"
  /** Shown until the image has loaded. */
  placeholder?: ReactNode
  /** Shown when the image cannot be loaded. */
  fallback?: ReactNode
}

function SourceImage({
  photo,
  size = "thumbnail",
  contentFit = "cover",
  placeholder,
  fallback,
}: PhotoImageProps): ReactNode {
  const { source, hasFailed, handleError } = useImageSource(photo, size)
  const [isLoaded, setIsLoaded] = useState(false)
  if (hasFailed) return fallback
  if (!source) return placeholder
  return (
    <>
      {!isLoaded && placeholder}
      <Image
        testID="photo-image"
        source={source}
        contentFit={contentFit}
        cachePolicy={"key" in photo ? "memory-disk" : "memory"}
        // A whole photo can be zoomed, so it keeps its full resolution.
        allowDownscaling={contentFit === "cover"}
        accessibilityLabel=""
        onLoad={() => setIsLoaded(true)}
        onError={handleError}
        style={StyleSheet.absoluteFill}
      />
    </>
  )
}

/** Fills its parent with a local or stored photo. It sends the access token and caches by media key. */
export function PhotoImage({ photo, ...props }: PhotoImageProps): ReactNode {
  // A photo that was just uploaded stays on screen from its file instead of being downloaded.
  const fileName = useMutationQueue().findUploadedFile(getPhotoId(photo))
  const displayedPhoto = fileName ? { fileName } : photo
  return <SourceImage key={getPhotoId(displayedPhoto)} photo={displayedPhoto} {...props} />
}
