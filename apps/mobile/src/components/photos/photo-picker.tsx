import { cx } from "class-variance-authority"
import type { ReactNode } from "react"
import { Pressable, View } from "react-native"
import { Icon } from "@/components/ui/icon"
import { Spinner } from "@/components/ui/spinner"
import { Text } from "@/components/ui/text"
import { joinCaption } from "@/lib/text"
import { MAX_PHOTO_COUNT, type Photo } from "@/offline/photo"
import { PHOTO_TILE_CLASSES, PhotoStrip } from "./photo-strip"
import { usePhotoPicker } from "./use-photo-picker"

type PhotoPickerProps = {
  value: Photo[]
  onChange: (photos: Photo[]) => void
  label?: string
  maxCount?: number
}

export function formatPhotoLabel(label: string, photoCount: number, maxCount: number): string {
  return joinCaption(label, `${photoCount} of ${maxCount}`)
}

/** Removable thumbnails, and the "Add photo" tile while there are fewer than `maxCount`. */
export function PhotoTiles({
  value,
  onChange,
  maxCount,
}: Required<Omit<PhotoPickerProps, "label">>): ReactNode {
  const remainingCount = maxCount - value.length
  const { openPicker, isImporting, sheet } = usePhotoPicker(remainingCount, (photos) =>
    onChange([...value, ...photos]),
  )
  return (
    <>
      <PhotoStrip
        photos={value}
        className="mt-2"
        onRemove={(removedIndex) =>
          onChange(value.filter((_photo, index) => index !== removedIndex))
        }
      >
        {remainingCount > 0 && (
          <Pressable
            role="button"
            aria-label="Add photo"
            aria-busy={isImporting}
            disabled={isImporting}
            onPress={openPicker}
            className={cx(
              "items-center justify-center rounded-photo bg-primary-surface active:opacity-60",
              PHOTO_TILE_CLASSES,
            )}
          >
            {isImporting ? <Spinner /> : <Icon name="camera-outline" tone="primary" />}
          </Pressable>
        )}
      </PhotoStrip>
      {sheet}
    </>
  )
}

/** A controlled photo input with its label and count, for use outside a form. */
export function PhotoPicker({
  value,
  onChange,
  label = "Photos",
  maxCount = MAX_PHOTO_COUNT,
}: PhotoPickerProps): ReactNode {
  return (
    <View className="py-[9px]">
      <Text variant="caption" tone="muted">
        {formatPhotoLabel(label, value.length, maxCount)}
      </Text>
      <PhotoTiles value={value} onChange={onChange} maxCount={maxCount} />
    </View>
  )
}
