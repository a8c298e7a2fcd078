import type { QueryClient, QueryFilters } from "@tanstack/react-query"

/** Matches the queries of any center whose key continues with `keyPrefix`. */
export function createKeyFilter(...keyPrefix: string[]): QueryFilters {
  return {
    predicate: ({ queryKey }) => keyPrefix.every((part, index) => queryKey[index + 1] === part),
  }
}

/**
 * Refetches the matching queries that are on screen after a live event. A running request may
 * predate the event, so it finishes first; a burst of events then shares one further request.
 */
export async function refreshQueries(
  queryClient: QueryClient,
  filters: QueryFilters,
): Promise<void> {
  const options = { cancelRefetch: false }
  await queryClient.refetchQueries({ ...filters, fetchStatus: "fetching" }, options)
  await queryClient.invalidateQueries(filters, options)
}
