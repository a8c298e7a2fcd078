import type { InfiniteData, QueryClient, QueryKey } from "@tanstack/react-query"
import type { Page, RecordQueryDefinition } from "@/api/queries"
import { isPagedData } from "./cache-serialization"

/** Synchronous writes to the cached data of one center. Keys are those of query definitions. */
export type CenterCache = {
  setRecord: <Data>(definition: RecordQueryDefinition<Data>, record: Data) => void
  /** Does nothing when the record is not cached. */
  updateRecord: <Data>(
    definition: RecordQueryDefinition<Data>,
    update: (record: Data) => Data,
  ) => void
  /** Updates each page of every cached list whose key starts with `keyPrefix`. */
  updateLists: <Item>(
    keyPrefix: QueryKey,
    update: (items: Item[], page: { key: QueryKey; pageIndex: number }) => Item[],
  ) => void
}

export function createCenterCache(queryClient: QueryClient, centerId: string): CenterCache {
  return {
    setRecord(definition, record) {
      queryClient.setQueryData([centerId, ...definition.key], record)
    },

    updateRecord<Data>(definition: RecordQueryDefinition<Data>, update: (record: Data) => Data) {
      queryClient.setQueryData<Data>([centerId, ...definition.key], (record) =>
        record === undefined ? undefined : update(record),
      )
    },

    updateLists(keyPrefix, update) {
      const lists = queryClient.getQueriesData<InfiniteData<Page<never>>>({
        queryKey: [centerId, ...keyPrefix],
      })
      for (const [queryKey, data] of lists) {
        if (!isPagedData(data)) continue
        const pages = data.pages.map((page, pageIndex) => ({
          ...page,
          items: update(page.items, { key: queryKey.slice(1), pageIndex }),
        }))
        queryClient.setQueryData(queryKey, { ...data, pages })
      }
    },
  }
}
