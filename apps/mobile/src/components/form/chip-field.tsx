import type { ReactNode } from "react"
import { type FieldValues, useController } from "react-hook-form"
import { View } from "react-native"
import { type ChipOption, Chips } from "@/components/ui/chips"
import { FieldFrame, type FieldProps } from "./field-frame"

type ChipFieldProps<Values extends FieldValues, Output> = FieldProps<Values, Output, string> & {
  options: ChipOption<string>[]
}

export function ChipField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  options,
}: ChipFieldProps<Values, Output>): ReactNode {
  const { field, fieldState } = useController({ control, name })
  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error?.message}>
      <View className="-mb-1 mt-1">
        <Chips label={label} options={options} value={field.value} onChange={field.onChange} />
      </View>
    </FieldFrame>
  )
}
