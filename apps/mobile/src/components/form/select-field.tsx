import type { ReactNode } from "react"
import { type FieldValues, useController } from "react-hook-form"
import { type OptionSource, SelectSheet } from "@/components/ui/select-sheet"
import type { SelectOption } from "@/lib/field-schemas"
import { useDisclosure } from "@/lib/use-disclosure"
import { FieldFrame, type FieldProps, PickerTrigger } from "./field-frame"

type SelectFieldProps<Values extends FieldValues, Output, Item> = FieldProps<
  Values,
  Output,
  SelectOption | null
> & {
  source: OptionSource<Item>
  placeholder: string
  /** Offers the placeholder as a choice that clears the field. */
  isOptional?: boolean
  onSelect?: (item: Item | null) => void
}

/** A choice among many records, made in a searchable sheet. */
export function SelectField<Values extends FieldValues, Output, Item>({
  control,
  name,
  label,
  hint,
  source,
  placeholder,
  isOptional = false,
  onSelect,
}: SelectFieldProps<Values, Output, Item>): ReactNode {
  const { field, fieldState } = useController({ control, name })
  const disclosure = useDisclosure()
  const selectedOption: SelectOption | null = field.value
  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error?.message}>
      <PickerTrigger
        label={label}
        text={selectedOption?.label ?? placeholder}
        isPlaceholder={!selectedOption}
        icon="chevron-down"
        isActive={disclosure.isOpen}
        isInvalid={fieldState.invalid}
        onPress={disclosure.open}
      />
      <SelectSheet
        disclosure={disclosure}
        title={label}
        source={source}
        selectedId={selectedOption?.id}
        noneLabel={isOptional ? placeholder : undefined}
        onSelect={(option, item) => {
          field.onChange(option)
          onSelect?.(item)
        }}
      />
    </FieldFrame>
  )
}
