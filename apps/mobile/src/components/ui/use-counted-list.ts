import { keepPreviousData } from "@tanstack/react-query"
import { type PagedQueryState, type RecordQueryDefinition, useRecordQuery } from "@/api/queries"

export type CountedList<Item, Counts> = { query: PagedQueryState<Item>; counts: Counts | undefined }

/** Loads the counts for a list's tabs, and makes a refresh of the list refresh them too. */
export function useCountedList<Item, Counts>(
  listQuery: PagedQueryState<Item>,
  countsDefinition: RecordQueryDefinition<Counts>,
): CountedList<Item, Counts> {
  // Tabs keep their width while the counts of a new search term load.
  const countsQuery = useRecordQuery(countsDefinition, { placeholderData: keepPreviousData })
  const refetch = (): Promise<unknown> => Promise.all([listQuery.refetch(), countsQuery.refetch()])
  return { query: { ...listQuery, refetch }, counts: countsQuery.data }
}
