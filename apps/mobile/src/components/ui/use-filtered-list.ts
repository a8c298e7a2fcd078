import { type PagedQueryDefinition, type PagedQueryState, usePagedQuery } from "@/api/queries"
import { useIsOnline } from "@/offline/connectivity"

/** Queries a list. Offline and uncached, it returns the items of `cachedDefinition` that pass `matchesFilter`. */
export function useFilteredList<Item>(
  definition: PagedQueryDefinition<Item>,
  cachedDefinition: PagedQueryDefinition<Item>,
  matchesFilter: (item: Item) => boolean,
): PagedQueryState<Item> {
  const query = usePagedQuery(definition)
  const cachedQuery = usePagedQuery(cachedDefinition, { enabled: false })
  const isOnline = useIsOnline()
  if (isOnline || query.data) return query

  const items = cachedQuery.data?.filter(matchesFilter) ?? []
  // The cached list is partial, so an empty result does not prove that the server has no match.
  if (items.length === 0) return query
  return { ...query, data: items, dataUpdatedAt: cachedQuery.dataUpdatedAt }
}
