import type { InfiniteData } from "@tanstack/react-query"
import type { PersistedClient } from "@tanstack/react-query-persist-client"

/** Android cannot read an AsyncStorage value of more than about 2 MB. */
export const MAX_CACHE_BYTES = 1_500_000
export const MAX_CACHED_PAGE_COUNT = 10

type StoredQuery = PersistedClient["clientState"]["queries"][number]

function countJsonBytes(value: unknown): number {
  return new TextEncoder().encode(JSON.stringify(value)).length
}

export function isPagedData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === "object" && data !== null && "pageParams" in data
}

function limitPages(data: unknown): unknown {
  if (!isPagedData(data)) return data
  return {
    pages: data.pages.slice(0, MAX_CACHED_PAGE_COUNT),
    pageParams: data.pageParams.slice(0, MAX_CACHED_PAGE_COUNT),
  }
}

/** Keeps a query's data without its last error, which JSON cannot represent. */
function toStoredQuery(query: StoredQuery): StoredQuery {
  const data = limitPages(query.state.data)
  return {
    ...query,
    state: { ...query.state, data, status: "success", error: null, fetchFailureReason: null },
  }
}

/** Serializes the queries that fit in MAX_CACHE_BYTES: pinned ones first, then the most recent. */
export function serializeCache(client: PersistedClient, pinnedHashes: Set<string>): string {
  const getPriority = (query: StoredQuery): number => Number(pinnedHashes.has(query.queryHash))
  const candidates = client.clientState.queries
    .map(toStoredQuery)
    .sort(
      (first, second) =>
        getPriority(second) - getPriority(first) ||
        second.state.dataUpdatedAt - first.state.dataUpdatedAt,
    )

  const queries: StoredQuery[] = []
  const storedClient: PersistedClient = { ...client, clientState: { mutations: [], queries } }
  let remainingBytes = MAX_CACHE_BYTES - countJsonBytes(storedClient)
  for (const query of candidates) {
    const byteCount = countJsonBytes(query) + ",".length
    if (byteCount > remainingBytes) continue
    remainingBytes -= byteCount
    queries.push(query)
  }
  return JSON.stringify(storedClient)
}
