import { BottomSheetFlatList } from "@gorhom/bottom-sheet"
import { type ReactNode, useMemo } from "react"
import { Keyboard } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { EmptyState } from "@/components/ui/empty-state"
import { SearchField, useSearch } from "@/components/ui/search-field"
import { OptionRow } from "@/components/ui/select-sheet"
import { type SheetDisclosure, SheetHeader, SheetSurface } from "@/components/ui/sheet"
import { PAGE_MARGIN } from "@/theme/tokens"
import { describeTimeZone, formatTimeZoneCity, searchTimeZones } from "./time-zones"

type TimeZoneSheetProps = {
  disclosure: SheetDisclosure
  /** An IANA name, or "" when none is chosen. */
  selectedName: string
  onSelect: (name: string) => void
}

/** A searchable choice of time zones; the selected one comes first. */
export function TimeZoneSheet({
  disclosure,
  selectedName,
  onSelect,
}: TimeZoneSheetProps): ReactNode {
  const search = useSearch()
  const { bottom } = useSafeAreaInsets()
  const names = useMemo(() => {
    const matches = searchTimeZones(search.term ?? "")
    return selectedName && !search.term ? [...new Set([selectedName, ...matches])] : matches
  }, [search.term, selectedName])

  function selectTimeZone(name: string): void {
    Keyboard.dismiss()
    disclosure.close()
    search.setTerm(undefined)
    onSelect(name)
  }

  return (
    <SheetSurface disclosure={disclosure} title="Time zone" isFullHeight>
      <SheetHeader disclosure={disclosure} title="Time zone" />
      <SearchField search={search} placeholder="Search city or country" />
      <BottomSheetFlatList
        data={names}
        keyExtractor={(name) => name}
        renderItem={({ item: name }) => (
          <OptionRow
            label={formatTimeZoneCity(name)}
            caption={describeTimeZone(name)}
            isSelected={name === selectedName}
            onPress={() => selectTimeZone(name)}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            icon="search-outline"
            tint="muted"
            title="No match"
            message="Try the country, or a large city nearby."
          />
        }
        initialNumToRender={15}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={{
          paddingHorizontal: PAGE_MARGIN,
          paddingBottom: bottom + PAGE_MARGIN,
        }}
      />
    </SheetSurface>
  )
}
