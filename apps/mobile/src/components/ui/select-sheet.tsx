import { BottomSheetFlatList } from "@gorhom/bottom-sheet"
import type { ReactNode } from "react"
import { Keyboard, Pressable, View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { type PagedQueryDefinition, usePagedQuery } from "@/api/queries"
import type { SelectOption } from "@/lib/field-schemas"
import { includesText, joinCaption } from "@/lib/text"
import { useIsOnline } from "@/offline/connectivity"
import { PAGE_MARGIN } from "@/theme/tokens"
import type { EmptyStateProps } from "./empty-state"
import { Icon } from "./icon"
import { ListFallback, useNextPageRequest } from "./paged-list"
import { SearchField, useSearch } from "./search-field"
import { type SheetDisclosure, SheetHeader, SheetSurface } from "./sheet"
import { Text } from "./text"

/** Where a SelectSheet gets its options. */
export type OptionSource<Item> = {
  defineQuery: (searchTerm: string | undefined) => PagedQueryDefinition<Item>
  toOption: (item: Item) => SelectOption
  emptyState: EmptyStateProps
}

type OptionRowProps = { label: string; caption?: string; isSelected: boolean; onPress: () => void }

export function OptionRow({ label, caption, isSelected, onPress }: OptionRowProps): ReactNode {
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      className="min-h-14 flex-row items-center gap-3 border-b border-border py-2.5 active:opacity-60"
    >
      <View className="flex-1">
        <Text variant="bodyStrong" tone={isSelected ? "primary" : "default"}>
          {label}
        </Text>
        {caption ? (
          <Text variant="caption" tone="muted">
            {caption}
          </Text>
        ) : null}
      </View>
      {isSelected && <Icon name="checkmark-circle" tone="primary" />}
    </Pressable>
  )
}

type SelectSheetProps<Item> = {
  disclosure: SheetDisclosure
  title: string
  source: OptionSource<Item>
  selectedId: string | undefined
  /** Adds a first option with this label that selects nothing. */
  noneLabel?: string
  onSelect: (option: SelectOption | null, item: Item | null) => void
}

/** A searchable choice among the records of a list. */
export function SelectSheet<Item>({
  disclosure,
  title,
  source,
  selectedId,
  noneLabel,
  onSelect,
}: SelectSheetProps<Item>): ReactNode {
  const search = useSearch()
  const isOnline = useIsOnline()
  // Offline, the cached unfiltered list is searched on the phone.
  const query = usePagedQuery(source.defineQuery(isOnline ? search.term : undefined), {
    enabled: disclosure.isOpen,
  })
  const requestNextPage = useNextPageRequest(query)
  const { bottom } = useSafeAreaInsets()
  const entries = (query.data ?? [])
    .map((item) => ({ item, option: source.toOption(item) }))
    .filter(
      ({ option }) =>
        isOnline || includesText(joinCaption(option.label, option.caption), search.term ?? ""),
    )

  function selectOption(option: SelectOption | null, item: Item | null): void {
    Keyboard.dismiss()
    disclosure.close()
    search.setTerm(undefined)
    onSelect(option, item)
  }

  return (
    <SheetSurface disclosure={disclosure} title={title} isFullHeight>
      <SheetHeader disclosure={disclosure} title={title} />
      <SearchField search={search} placeholder="Search" />
      <BottomSheetFlatList
        data={entries}
        keyExtractor={({ option }) => option.id}
        renderItem={({ item: { item, option } }) => (
          <OptionRow
            label={option.label}
            caption={option.caption}
            isSelected={option.id === selectedId}
            onPress={() => selectOption(option, item)}
          />
        )}
        ListHeaderComponent={
          noneLabel && !search.term ? (
            <OptionRow
              label={noneLabel}
              isSelected={selectedId === undefined}
              onPress={() => selectOption(null, null)}
            />
          ) : null
        }
        ListEmptyComponent={
          <ListFallback
            query={query}
            emptyState={source.emptyState}
            activeFilter={search.activeFilter}
          />
        }
        onEndReached={requestNextPage}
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
