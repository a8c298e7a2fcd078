import type { ReactNode } from "react"
import { type FieldValues, useController } from "react-hook-form"
import { FieldFrame, type FieldProps, PickerTrigger } from "@/components/form/field-frame"
import { useDisclosure } from "@/lib/use-disclosure"
import { TimeZoneSheet } from "./time-zone-sheet"
import { formatTimeZone } from "./time-zones"

export function TimeZoneField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
}: FieldProps<Values, Output, string>): ReactNode {
  const { field, fieldState } = useController({ control, name })
  const disclosure = useDisclosure()
  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error?.message}>
      <PickerTrigger
        label={label}
        text={field.value ? formatTimeZone(field.value) : "Choose a time zone"}
        isPlaceholder={!field.value}
        icon="chevron-down"
        isActive={disclosure.isOpen}
        isInvalid={fieldState.invalid}
        onPress={disclosure.open}
      />
      <TimeZoneSheet disclosure={disclosure} selectedName={field.value} onSelect={field.onChange} />
    </FieldFrame>
  )
}
