import { cx } from "class-variance-authority"
import { type PropsWithChildren, type ReactNode, useState } from "react"
import { Pressable, View } from "react-native"
import { Icon } from "@/components/ui/icon"
import type { Photo } from "@/offline/photo"
import { PhotoThumbnail } from "./photo-thumbnail"
import { PhotoViewer } from "./photo-viewer"

export const PHOTO_TILE_CLASSES = "h-[76px] w-[76px]"

type PhotoStripProps = PropsWithChildren<{
  photos: Photo[]
  className?: string
  /** Adds a remove button to each photo. */
  onRemove?: (index: number) => void
}>

function RemoveButton({ label, onPress }: { label: string; onPress: () => void }): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      className="absolute -right-2 -top-2 h-11 w-11 items-center justify-center active:opacity-60"
    >
      <View className="h-6 w-6 items-center justify-center rounded-full bg-background">
        <Icon name="close" size={16} />
      </View>
    </Pressable>
  )
}

/** Thumbnails that open the full-screen viewer, followed by `children`; nothing when both are empty. */
export function PhotoStrip({ photos, className, onRemove, children }: PhotoStripProps): ReactNode {
  const [openIndex, setOpenIndex] = useState<number>()
  if (photos.length === 0 && !children) return null
  return (
    <View className={cx("flex-row flex-wrap gap-3", className)}>
      {photos.map((photo, index) => (
        // biome-ignore lint/suspicious/noArrayIndexKey: a photo's id changes with its upload, and its tile must stay mounted.
        <View key={index}>
          <Pressable
            role="button"
            aria-label={`Photo ${index + 1} of ${photos.length}`}
            onPress={() => setOpenIndex(index)}
            className="active:opacity-80"
          >
            <PhotoThumbnail photo={photo} className={PHOTO_TILE_CLASSES} />
          </Pressable>
          {onRemove && (
            <RemoveButton label={`Remove photo ${index + 1}`} onPress={() => onRemove(index)} />
          )}
        </View>
      ))}
      {children}
      {openIndex !== undefined && (
        <PhotoViewer
          photos={photos}
          initialIndex={openIndex}
          onClose={() => setOpenIndex(undefined)}
        />
      )}
    </View>
  )
}
