import type { ReactNode } from "react"
import { type FieldValues, useController } from "react-hook-form"
import { SwitchRow } from "@/components/ui/switch-row"
import type { FieldProps } from "./field-frame"

export function SwitchField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
}: FieldProps<Values, Output, boolean>): ReactNode {
  const { field, fieldState } = useController({ control, name })
  return (
    <SwitchRow
      label={label}
      caption={fieldState.error?.message ?? hint}
      value={field.value}
      onChange={field.onChange}
    />
  )
}
