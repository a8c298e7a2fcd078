import { MutationCache, QueryClient } from "@tanstack/react-query"
import { NetworkError } from "@/api/errors"

export function createQueryClient(): QueryClient {
  const queryClient: QueryClient = new QueryClient({
    defaultOptions: {
      // A request is always attempted, because its outcome is what reveals the connection state.
      queries: {
        networkMode: "always",
        refetchOnReconnect: true,
        retry: false,
        gcTime: Number.POSITIVE_INFINITY,
      },
      mutations: { networkMode: "always", gcTime: 0 },
    },
    mutationCache: new MutationCache({
      // A refusal refreshes too: it usually means that the screen showed outdated data.
      onSettled: (_data, error) =>
        error instanceof NetworkError ? undefined : queryClient.invalidateQueries(),
    }),
  })
  return queryClient
}
