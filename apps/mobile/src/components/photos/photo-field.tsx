import type { ReactNode } from "react"
import { type FieldValues, useController } from "react-hook-form"
import { FieldFrame, type FieldProps } from "@/components/form/field-frame"
import { MAX_PHOTO_COUNT, type Photo } from "@/offline/photo"
import { formatPhotoLabel, PhotoTiles } from "./photo-picker"

type PhotoFieldProps<Values extends FieldValues, Output> = FieldProps<Values, Output, Photo[]> & {
  maxCount?: number
}

/** The photo input of a form; the field's schema is `photoListSchema`. */
export function PhotoField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  maxCount = MAX_PHOTO_COUNT,
}: PhotoFieldProps<Values, Output>): ReactNode {
  const { field, fieldState } = useController({ control, name })
  const photos: Photo[] = field.value
  return (
    <FieldFrame
      label={formatPhotoLabel(label, photos.length, maxCount)}
      hint={hint}
      error={fieldState.error?.message}
    >
      <PhotoTiles value={photos} onChange={field.onChange} maxCount={maxCount} />
    </FieldFrame>
  )
}
