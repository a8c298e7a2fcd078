import type { ReactNode } from "react"
import { type FieldValues, useController } from "react-hook-form"
import { View } from "react-native"
import { useAdapters } from "@/adapters/adapters"
import { useCurrentCenter } from "@/api/session-context"
import { TextButton } from "@/components/ui/button"
import { formatClockTime, formatDate, toCenterClockTime, toCenterDate } from "@/lib/dates"
import { useDisclosure } from "@/lib/use-disclosure"
import { FieldFrame, type FieldProps, PickerTrigger } from "./field-frame"

const MODES = {
  date: {
    icon: "calendar-outline",
    formatValue: (date: string) => formatDate(date, "weekday"),
    fromInstant: toCenterDate,
  },
  time: { icon: "time-outline", formatValue: formatClockTime, fromInstant: toCenterClockTime },
} as const

type DateTimeFieldProps<Values extends FieldValues, Output> = FieldProps<Values, Output, string> & {
  mode?: keyof typeof MODES
  isOptional?: boolean
  onChange?: (value: string, previousValue: string) => void
}

/** A date (YYYY-MM-DD) or clock time (HH:mm) at the center, from the native picker; "" is unset. */
export function DateTimeField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  mode = "date",
  isOptional = false,
  onChange,
}: DateTimeFieldProps<Values, Output>): ReactNode {
  const { field, fieldState } = useController({ control, name })
  const { DateTimePicker } = useAdapters()
  const { timezone } = useCurrentCenter()
  const picker = useDisclosure()
  const { icon, formatValue, fromInstant } = MODES[mode]
  const value: string = field.value

  function changeValue(nextValue: string): void {
    picker.close()
    field.onChange(nextValue)
    onChange?.(nextValue, value)
  }

  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error?.message}>
      <PickerTrigger
        label={label}
        text={value ? formatValue(value) : "Not set"}
        isPlaceholder={!value}
        icon={icon}
        isActive={picker.isOpen}
        isInvalid={fieldState.invalid}
        onPress={picker.open}
      />
      {isOptional && value !== "" && (
        <View className="self-start">
          <TextButton label={`Clear ${label.toLowerCase()}`} onPress={() => changeValue("")} />
        </View>
      )}
      {picker.isOpen && (
        <DateTimePicker
          title={label}
          mode={mode}
          value={value || fromInstant(new Date(), timezone)}
          timeZone={timezone}
          onConfirm={changeValue}
          onDismiss={picker.close}
        />
      )}
    </FieldFrame>
  )
}
