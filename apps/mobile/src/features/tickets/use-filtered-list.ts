import { type PagedQueryDefinition, type PagedQueryState, usePagedQuery } from "@/api/queries"
import { useIsOnline } from "@/offline/connectivity"

/** Queries a list. Offline and uncached, it returns the items of `prefetchedDefinition` that pass `matchesFilter`. */
export function useFilteredList<Item>(
  definition: PagedQueryDefinition<Item>,
  prefetchedDefinition: PagedQueryDefinition<Item>,
  matchesFilter: (item: Item) => boolean,
): PagedQueryState<Item> {
  const query = usePagedQuery(definition)
  const prefetchedQuery = usePagedQuery(prefetchedDefinition, { enabled: false })
  const isOnline = useIsOnline()
  if (isOnline || query.data) return query

  const items = prefetchedQuery.data?.filter(matchesFilter) ?? []
  // The prefetched list is partial, so an empty result does not prove that the server has no match.
  if (items.length === 0) return query
  return { ...query, data: items, dataUpdatedAt: prefetchedQuery.dataUpdatedAt }
}
