import { type ReactNode, useContext } from "react"
import { type FieldValues, useController } from "react-hook-form"
import { View } from "react-native"
import Sortable from "react-native-sortables"
import { FieldFrame, type FieldProps } from "@/components/form/field-frame"
import { FormScrollContext } from "@/components/form/form-scroll-context"
import { IconButton } from "@/components/ui/button"
import { Section } from "@/components/ui/section"
import { joinCaption } from "@/lib/text"
import { PointInputRow } from "./point-input-row"
import { appendPoints, applyTemplate, moveItem, type PointItem, type PointList } from "./point-list"
import { TemplatePicker } from "./template-picker"
import { WrappingInput } from "./wrapping-input"

type PointsFieldProps<Values extends FieldValues, Output> = FieldProps<
  Values,
  Output,
  PointList
> & {
  offersTemplates?: boolean
}

type SortablePointsProps = { items: PointItem[]; onChange: (items: PointItem[]) => void }

function getItemKey({ key }: PointItem): string {
  return key
}

function SortablePoints({ items, onChange }: SortablePointsProps): ReactNode {
  const scrollRef = useContext(FormScrollContext)

  function changeLabel({ key, id }: PointItem, label: string): void {
    onChange(items.map((item) => (item.key === key ? { key, id, label } : item)))
  }

  return (
    <Sortable.Grid
      data={items}
      keyExtractor={getItemKey}
      scrollableRef={scrollRef}
      customHandle
      overDrag="vertical"
      dragActivationDelay={0}
      activeItemScale={1.02}
      enableActiveItemSnap={false}
      itemEntering={null}
      itemExiting={null}
      onDragEnd={({ data }) => onChange(data)}
      renderItem={({ item, index }) => (
        <PointInputRow
          initialLabel={item.label}
          position={index + 1}
          isLast={index === items.length - 1}
          onChangeLabel={(label) => changeLabel(item, label)}
          onMove={(offset) => onChange(moveItem(items, index, index + offset))}
          onRemove={() => onChange(items.filter(({ key }) => key !== item.key))}
        />
      )}
    />
  )
}

/** Points that are typed, pasted or copied from a template, and reordered by dragging. */
export function PointsField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  offersTemplates = false,
}: PointsFieldProps<Values, Output>): ReactNode {
  const { field, fieldState } = useController({ control, name })
  const list: PointList = field.value
  const hasItems = list.items.length > 0
  const addNewPoint = (): void => field.onChange(appendPoints(list, list.newLabel))

  function changeNewLabel(newLabel: string): void {
    field.onChange(newLabel.includes("\n") ? appendPoints(list, newLabel) : { ...list, newLabel })
  }

  return (
    <Section title={joinCaption(label, hasItems && String(list.items.length))}>
      {offersTemplates && (
        <TemplatePicker
          value={list.template}
          onChange={(template) => field.onChange(applyTemplate(list, template))}
        />
      )}
      {hasItems && (
        <View className="-mx-3 mb-2">
          <SortablePoints
            items={list.items}
            onChange={(items) => field.onChange({ ...list, items })}
          />
        </View>
      )}
      <FieldFrame
        label="New point"
        hint="Type one, or paste a list with one point per line."
        error={fieldState.error?.message}
      >
        <WrappingInput
          aria-label="New point"
          value={list.newLabel}
          onChangeText={changeNewLabel}
          onSubmitEditing={addNewPoint}
          submitBehavior="submit"
          enterKeyHint="next"
          placeholder="What should be checked?"
          isInvalid={fieldState.invalid}
          trailing={
            <View className="-mr-3">
              <IconButton
                icon="add-circle"
                tone="primary"
                label="Add point"
                onPress={addNewPoint}
              />
            </View>
          }
        />
      </FieldFrame>
    </Section>
  )
}
