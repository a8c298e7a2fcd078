import type { ReactNode } from "react"
import { View } from "react-native"
import type { TicketCategory } from "@/api/schema"
import { PickerTrigger } from "@/components/form/field-frame"
import { Button, IconButton } from "@/components/ui/button"
import { Chips } from "@/components/ui/chips"
import { SelectSheet } from "@/components/ui/select-sheet"
import { Sheet } from "@/components/ui/sheet"
import { Text } from "@/components/ui/text"
import { premisesOptions } from "@/features/partners/premises-options"
import type { SelectOption } from "@/lib/field-schemas"
import { formatCount } from "@/lib/text"
import { useDisclosure } from "@/lib/use-disclosure"
import { CATEGORY_OPTIONS } from "./ticket-labels"

const ALL_PREMISES_LABEL = "All premises"

export type FilterSelection = { category?: TicketCategory; premises?: SelectOption }

type TicketFilterButtonProps = {
  selection: FilterSelection
  matchCount: number | undefined
  onChange: (selection: FilterSelection) => void
}

/** A header button whose sheet narrows the list by category and premises as the user chooses. */
export function TicketFilterButton({
  selection: { category, premises },
  matchCount,
  onChange,
}: TicketFilterButtonProps): ReactNode {
  const filterSheet = useDisclosure()
  const premisesSheet = useDisclosure()

  function openPremisesSheet(): void {
    filterSheet.close()
    premisesSheet.open()
  }

  return (
    <>
      <IconButton
        icon="options-outline"
        label="Filter"
        badgeCount={[category, premises].filter(Boolean).length}
        onPress={filterSheet.open}
      />
      <Sheet disclosure={filterSheet} title="Filter tickets">
        <Text variant="caption" tone="muted" className="mb-1 mt-2">
          Category
        </Text>
        <Chips<TicketCategory | undefined>
          label="Category"
          options={[{ value: undefined, label: "All" }, ...CATEGORY_OPTIONS]}
          value={category}
          onChange={(value) => onChange({ category: value, premises })}
        />
        <View className="mb-6 mt-4">
          <Text variant="caption" tone="muted">
            Premises
          </Text>
          <PickerTrigger
            label="Premises"
            text={premises?.label ?? ALL_PREMISES_LABEL}
            icon="chevron-down"
            isPlaceholder={false}
            isActive={false}
            isInvalid={false}
            onPress={openPremisesSheet}
          />
        </View>
        <Button
          label={matchCount ? `Show ${formatCount(matchCount, "ticket")}` : "Done"}
          onPress={filterSheet.close}
        />
      </Sheet>
      <SelectSheet
        disclosure={premisesSheet}
        title="Premises"
        source={premisesOptions}
        selectedId={premises?.id}
        noneLabel={ALL_PREMISES_LABEL}
        onSelect={(option) => onChange({ category, premises: option ?? undefined })}
      />
    </>
  )
}
