import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker"
import { type ReactNode, useEffect, useEffectEvent, useState } from "react"
import { Platform, View } from "react-native"
import { Button } from "@/components/ui/button"
import { Sheet } from "@/components/ui/sheet"
import { toCenterClockTime, toCenterDate, toInstant } from "@/lib/dates"
import { usePalette, useThemeName } from "@/theme/use-palette"
import type { DateTimePickerProps } from "../date-time-picker"

// The native picker takes an instant. These complete a clock time or a date to one that exists in every zone.
const REFERENCE_DATE = "2025-01-15"
const REFERENCE_CLOCK_TIME = "12:00"

function toPickerInstant({ mode, value, timeZone }: DateTimePickerProps): Date {
  return mode === "date"
    ? toInstant(value, REFERENCE_CLOCK_TIME, timeZone)
    : toInstant(REFERENCE_DATE, value, timeZone)
}

function confirmInstant({ mode, timeZone, onConfirm }: DateTimePickerProps, instant: Date): void {
  onConfirm(
    mode === "date" ? toCenterDate(instant, timeZone) : toCenterClockTime(instant, timeZone),
  )
}

function AndroidDateTimePicker(props: DateTimePickerProps): ReactNode {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: props.mode,
      value: toPickerInstant(props),
      timeZoneName: props.timeZone,
      onValueChange: (_event, instant) => confirmInstant(props, instant),
      onDismiss: props.onDismiss,
    }),
  )
  useEffect(() => {
    openDialog()
  }, [])
  return null
}

function IosDateTimePicker(props: DateTimePickerProps): ReactNode {
  const [instant, setInstant] = useState(() => toPickerInstant(props))
  const palette = usePalette()
  const themeName = useThemeName()
  return (
    <Sheet disclosure={{ isOpen: true, close: props.onDismiss }} title={props.title}>
      <View className="items-center pb-4">
        <DateTimePicker
          mode={props.mode}
          display={props.mode === "date" ? "inline" : "spinner"}
          value={instant}
          timeZoneName={props.timeZone}
          accentColor={palette.primary}
          themeVariant={themeName}
          onValueChange={(_event, nextInstant) => setInstant(nextInstant)}
        />
      </View>
      <Button label="Done" onPress={() => confirmInstant(props, instant)} />
    </Sheet>
  )
}

export const NativeDateTimePicker =
  Platform.OS === "android" ? AndroidDateTimePicker : IosDateTimePicker
