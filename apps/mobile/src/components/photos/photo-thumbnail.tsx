import { cx } from "class-variance-authority"
import type { ReactNode } from "react"
import { View } from "react-native"
import type { MediaSize } from "@/api/media"
import { Icon } from "@/components/ui/icon"
import type { Photo } from "@/offline/photo"
import { PhotoImage } from "./photo-image"

type PhotoThumbnailProps = {
  photo: Photo
  /** Sets the width and height, such as "h-11 w-11" in a row. */
  className: string
  size?: MediaSize
}

/** A rounded photo over a placeholder, which shows while the photo loads or is unavailable. */
export function PhotoThumbnail({ photo, className, size }: PhotoThumbnailProps): ReactNode {
  return (
    <View
      aria-hidden
      className={cx(
        "items-center justify-center overflow-hidden rounded-photo bg-surface",
        className,
      )}
    >
      <Icon name="image-outline" tone="muted" />
      <PhotoImage photo={photo} size={size} />
    </View>
  )
}
