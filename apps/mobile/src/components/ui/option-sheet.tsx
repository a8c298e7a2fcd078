import { BottomSheetFlatList } from "@gorhom/bottom-sheet"
import type { ReactElement, ReactNode } from "react"
import { Keyboard } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import type { SelectOption } from "@/lib/field-schemas"
import { PAGE_MARGIN } from "@/theme/tokens"
import { OptionRow } from "./option-row"
import { type Search, SearchField } from "./search-field"
import { type SheetDisclosure, SheetHeader, SheetSurface } from "./sheet"

type OptionSheetProps = {
  disclosure: SheetDisclosure
  title: string
  search: Search
  searchPlaceholder?: string
  /** The options that match `search`. */
  options: SelectOption[]
  selectedId: string | undefined
  /** Adds a first option with this label that selects nothing. */
  noneLabel?: string
  /** Shown while `options` is empty. */
  fallback: ReactElement
  onSelect: (option: SelectOption | null) => void
  onEndReached?: () => void
}

/** A full-height sheet with a search field over a single choice. */
export function OptionSheet({
  disclosure,
  title,
  search,
  searchPlaceholder = "Search",
  options,
  selectedId,
  noneLabel,
  fallback,
  onSelect,
  onEndReached,
}: OptionSheetProps): ReactNode {
  const { bottom } = useSafeAreaInsets()

  function selectOption(option: SelectOption | null): void {
    Keyboard.dismiss()
    disclosure.close()
    search.setTerm(undefined)
    onSelect(option)
  }

  return (
    <SheetSurface disclosure={disclosure} title={title} isFullHeight>
      <SheetHeader disclosure={disclosure} title={title} />
      <SearchField search={search} placeholder={searchPlaceholder} />
      <BottomSheetFlatList
        data={options}
        keyExtractor={({ id }) => id}
        renderItem={({ item: option }) => (
          <OptionRow
            label={option.label}
            caption={option.caption}
            isSelected={option.id === selectedId}
            onPress={() => selectOption(option)}
          />
        )}
        ListHeaderComponent={
          noneLabel && !search.term ? (
            <OptionRow
              label={noneLabel}
              isSelected={selectedId === undefined}
              onPress={() => selectOption(null)}
            />
          ) : null
        }
        ListEmptyComponent={fallback}
        onEndReached={onEndReached}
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
