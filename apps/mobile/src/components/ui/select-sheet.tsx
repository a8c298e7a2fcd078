import type { ReactNode } from "react"
import { type PagedQueryDefinition, usePagedQuery } from "@/api/queries"
import type { SelectOption } from "@/lib/field-schemas"
import { includesText, joinCaption } from "@/lib/text"
import { useIsOnline } from "@/offline/connectivity"
import type { EmptyStateProps } from "./empty-state"
import { OptionSheet } from "./option-sheet"
import { ListFallback, useNextPageRequest } from "./paged-list"
import { useSearch } from "./search-field"
import type { SheetDisclosure } from "./sheet"

/** Where a SelectSheet gets its options. */
export type OptionSource<Item> = {
  defineQuery: (searchTerm: string | undefined) => PagedQueryDefinition<Item>
  toOption: (item: Item) => SelectOption
  emptyState: EmptyStateProps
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
  source,
  onSelect,
  ...sheetProps
}: SelectSheetProps<Item>): ReactNode {
  const search = useSearch()
  const isOnline = useIsOnline()
  // Offline, the cached unfiltered list is searched on the phone.
  const query = usePagedQuery(source.defineQuery(isOnline ? search.term : undefined), {
    enabled: sheetProps.disclosure.isOpen,
  })
  const requestNextPage = useNextPageRequest(query)
  const items = query.data ?? []
  const options = items
    .map(source.toOption)
    .filter(
      ({ label, caption }) =>
        isOnline || includesText(joinCaption(label, caption), search.term ?? ""),
    )

  return (
    <OptionSheet
      {...sheetProps}
      search={search}
      options={options}
      fallback={
        <ListFallback
          query={query}
          emptyState={source.emptyState}
          activeFilter={search.activeFilter}
        />
      }
      onSelect={(option) =>
        onSelect(option, items.find((item) => source.toOption(item).id === option?.id) ?? null)
      }
      onEndReached={requestNextPage}
    />
  )
}
