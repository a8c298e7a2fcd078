import { useNavigation } from "@react-navigation/native"
import { type ReactNode, useState } from "react"
import { View } from "react-native"
import { TextButton } from "@/components/ui/button"
import { PagedList } from "@/components/ui/paged-list"
import { Screen } from "@/components/ui/screen"
import { SearchField, SearchToggle, useSearch } from "@/components/ui/search-field"
import { Tabs } from "@/components/ui/tabs"
import { Text } from "@/components/ui/text"
import { type CountedList, useCountedList } from "@/components/ui/use-counted-list"
import { useFilteredList } from "@/components/ui/use-filtered-list"
import type { TicketListParams } from "@/lib/routes"
import { joinCaption } from "@/lib/text"
import { useListParams } from "@/lib/use-list-params"
import { type FilterSelection, TicketFilterButton } from "./ticket-filter-button"
import { CATEGORIES } from "./ticket-labels"
import {
  defineTicketCountsQuery,
  defineTicketListQuery,
  openTicketsQuery,
  type TicketFilter,
} from "./ticket-queries"
import { TicketRow } from "./ticket-row"
import { EMPTY_TITLES, TICKET_TABS, type TicketTab, toTabCounts } from "./ticket-tabs"
import { matchesTicketFilter, prependQueuedTickets, type TicketView } from "./ticket-view"
import { useQueuedTickets } from "./use-ticket"

export function TicketsScreen(): ReactNode {
  const { params, revision } = useListParams<TicketListParams>()
  // The key discards the search and the other filters when new params arrive.
  return <TicketList key={revision} params={params} />
}

/** Queries a list and its status counts, both including queued tickets. */
function useTicketList(filter: TicketFilter): CountedList<TicketView, Record<TicketTab, number>> {
  const matchesFilter = (ticket: TicketView): boolean => matchesTicketFilter(ticket, filter)
  const { status: _status, ...countFilter } = filter
  const { query, counts } = useCountedList(
    useFilteredList(defineTicketListQuery(filter), openTicketsQuery, matchesFilter),
    defineTicketCountsQuery(countFilter),
  )
  const countedTickets = useQueuedTickets().filter((ticket) =>
    matchesTicketFilter(ticket, countFilter),
  )
  const queuedTickets = countedTickets.filter(matchesFilter)
  const data =
    queuedTickets.length > 0 ? prependQueuedTickets(queuedTickets, query.data ?? []) : query.data
  return { query: { ...query, data }, counts: counts && toTabCounts(counts, countedTickets.length) }
}

function TicketList({ params }: { params: TicketListParams }): ReactNode {
  const { navigate } = useNavigation()
  const search = useSearch()
  const [listTab, setListTab] = useState<TicketTab>(params?.status ?? "open")
  // Defined while the search field is open. A search starts across every status.
  const [searchTab, setSearchTab] = useState<TicketTab>()
  const [selection, setSelection] = useState<FilterSelection>({ premises: params?.premises })
  const { category, premises } = selection
  const isSearching = searchTab !== undefined
  const tab = searchTab ?? listTab
  const { query, counts } = useTicketList({
    status: tab === "all" ? undefined : tab,
    q: search.term,
    category,
    premisesId: premises?.id,
  })
  const tabs = TICKET_TABS.filter(({ value }) => isSearching || value !== "all")
  const selectionLabel = joinCaption(category && CATEGORIES[category].label, premises?.label)
  const description = [search.activeFilter?.description, selectionLabel]
    .filter(Boolean)
    .join(" in ")

  function toggleSearch(): void {
    search.setTerm(undefined)
    setSearchTab(isSearching ? undefined : "all")
  }

  function clearFilter(): void {
    search.setTerm(undefined)
    setSelection({})
  }

  return (
    <Screen
      title="Tickets"
      actions={
        <>
          <SearchToggle isSearching={isSearching} onPress={toggleSearch} />
          <TicketFilterButton
            selection={selection}
            matchCount={counts?.[tab]}
            onChange={setSelection}
          />
        </>
      }
    >
      <PagedList
        query={query}
        getKey={(ticket) => ticket.id}
        renderItem={(ticket) => <TicketRow ticket={ticket} />}
        filters={
          <>
            {isSearching && (
              <SearchField search={search} placeholder="Number, title or unit" autoFocus />
            )}
            <Tabs
              options={tabs}
              counts={counts}
              value={tab}
              onChange={isSearching ? setSearchTab : setListTab}
            />
            {selectionLabel !== "" && (
              <View className="mx-page flex-row items-center gap-4 border-b border-border">
                <Text variant="caption" tone="muted" className="flex-1">
                  {selectionLabel}
                </Text>
                <TextButton label="Clear filters" onPress={() => setSelection({})} />
              </View>
            )}
          </>
        }
        activeFilter={description ? { description, clearFilter } : undefined}
        emptyState={{
          icon: "construct-outline",
          title: EMPTY_TITLES[tab],
          message: "When something needs attention, send a ticket and follow it here.",
          action: { label: "New ticket", onPress: () => navigate("TicketForm") },
        }}
      />
    </Screen>
  )
}
