// Hooks for server data. Every query key starts with the center's id, so cached data never crosses
// centers. A query fetches while its screen has focus, and again each time it regains it.
import { useIsFocused } from "@react-navigation/native"
import {
  type DataTag,
  hashKey,
  type InfiniteData,
  infiniteQueryOptions,
  type QueryKey,
  queryOptions,
  type UseInfiniteQueryOptions,
  type UseMutationResult,
  type UseQueryOptions,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
} from "@tanstack/react-query"
import { useMemo } from "react"
import { useCurrentCenter, useSession } from "./session-context"
import { type ApiCall, type ApiClient, readData } from "./transport"

export const MAX_PAGE_SIZE = 100

/** What a request needs to address the current center. */
export type ApiScope = { api: ApiClient; centerId: string }

export type Page<Item> = { items: Item[]; nextCursor: string | null }

export type RecordQueryDefinition<Data> = {
  key: QueryKey
  fetchRecord: (scope: ApiScope) => ApiCall<Data>
}

export type PagedQueryDefinition<Item> = {
  key: QueryKey
  fetchPage: (scope: ApiScope, cursor: string | undefined) => ApiCall<Page<Item>>
}

export type QueryState<Data> = {
  data: Data | undefined
  error: Error | null
  dataUpdatedAt: number
  refetch: () => Promise<unknown>
}

export type PagedQueryState<Item> = QueryState<Item[]> & {
  /** Changes when the query addresses another list. */
  identity: string
  hasNextPage: boolean
  isFetching: boolean
  loadNextPage: () => void
}

type QuerySettings = { enabled?: boolean; refetchInterval?: number }

/** Query options whose key gives `getQueryData` the type of the cached data. */
type KeyedOptions<Options, Data> = Options & { queryKey: DataTag<QueryKey, Data, Error> }

type PagedData<Item> = InfiniteData<Page<Item>>

type PagedQueryOptions<Item> = KeyedOptions<
  UseInfiniteQueryOptions<Page<Item>, Error, PagedData<Item>, QueryKey, string | null>,
  PagedData<Item>
>

export function useApiScope(): ApiScope {
  const { api } = useSession()
  const centerId = useCurrentCenter().id
  return useMemo(() => ({ api, centerId }), [api, centerId])
}

export function toRecordQueryOptions<Data>(
  scope: ApiScope,
  definition: RecordQueryDefinition<Data>,
): KeyedOptions<UseQueryOptions<Data>, Data> {
  return queryOptions({
    queryKey: [scope.centerId, ...definition.key] as QueryKey,
    queryFn: () => readData(definition.fetchRecord(scope)),
  })
}

export function toPagedQueryOptions<Item>(
  scope: ApiScope,
  definition: PagedQueryDefinition<Item>,
): PagedQueryOptions<Item> {
  return infiniteQueryOptions({
    queryKey: [scope.centerId, ...definition.key] as QueryKey,
    queryFn: ({ pageParam }) => readData(definition.fetchPage(scope, pageParam ?? undefined)),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
  })
}

export function useRecordQuery<Data>(
  definition: RecordQueryDefinition<Data>,
  settings?: QuerySettings & Pick<UseQueryOptions<Data>, "placeholderData">,
): QueryState<Data> {
  const { data, error, dataUpdatedAt, refetch } = useQuery({
    ...toRecordQueryOptions(useApiScope(), definition),
    ...settings,
    subscribed: useIsFocused(),
  })
  return { data, error, dataUpdatedAt, refetch }
}

export function usePagedQuery<Item>(
  definition: PagedQueryDefinition<Item>,
  settings?: QuerySettings,
): PagedQueryState<Item> {
  const { data, error, dataUpdatedAt, refetch, hasNextPage, isFetching, fetchNextPage } =
    useInfiniteQuery({
      ...toPagedQueryOptions(useApiScope(), definition),
      ...settings,
      subscribed: useIsFocused(),
    })
  const items = useMemo(() => data?.pages.flatMap((page) => page.items), [data])

  function loadNextPage(): void {
    if (hasNextPage && !isFetching) void fetchNextPage()
  }

  const identity = hashKey(definition.key)
  return {
    identity,
    data: items,
    error,
    dataUpdatedAt,
    refetch,
    hasNextPage,
    isFetching,
    loadNextPage,
  }
}

/** Returns a function that caches a list's record for its detail screen, which then opens at once, offline too. */
export function useRecordCache(): <Data>(
  definition: RecordQueryDefinition<Data>,
  record: Data,
) => void {
  const scope = useApiScope()
  const queryClient = useQueryClient()
  // The record is as old as its list, so `updatedAt` 0 keeps the offline banner from dating it now.
  return (definition, record) =>
    queryClient.setQueryData<unknown>(toRecordQueryOptions(scope, definition).queryKey, record, {
      updatedAt: 0,
    })
}

/** Runs a write that needs a connection. The query client refreshes visible data once it settles. */
export function useApiMutation<Data, Variables = void>(
  sendWrite: (scope: ApiScope, variables: Variables) => ApiCall<Data>,
): UseMutationResult<Data, Error, Variables> {
  const scope = useApiScope()
  return useMutation({
    mutationFn: (variables: Variables) => readData(sendWrite(scope, variables)),
  })
}
