import { useScrollToTop } from "@react-navigation/native"
import { FlashList, type FlashListRef } from "@shopify/flash-list"
import { type ReactElement, type ReactNode, useEffect, useRef, useState } from "react"
import { View } from "react-native"
import type { PagedQueryState } from "@/api/queries"
import { PAGE_MARGIN } from "@/theme/tokens"
import { TextButton } from "./button"
import { EmptyState, type EmptyStateProps } from "./empty-state"
import { getVisibleData, QueryBanner, QueryFallback, useRefreshControl } from "./query-states"
import { useContentEndPadding } from "./screen"
import { Spinner } from "./spinner"

/** A search or filter that narrows a list; `description` names it in the no-match state. */
export type ActiveFilter = { description: string; clearFilter: () => void }

type ListFallbackProps = {
  query: PagedQueryState<unknown>
  emptyState: EmptyStateProps
  activeFilter?: ActiveFilter
}

export function ListFallback({ query, emptyState, activeFilter }: ListFallbackProps): ReactNode {
  if (!getVisibleData(query)) return <QueryFallback query={query} />
  if (!activeFilter) return <EmptyState {...emptyState} />
  return (
    <EmptyState
      icon="search-outline"
      tint="muted"
      title="No match"
      message={`Nothing matches ${activeFilter.description}.`}
      action={{ label: "Clear", onPress: activeFilter.clearFilter }}
    />
  )
}

function NextPageIndicator({ query }: { query: PagedQueryState<unknown> }): ReactNode {
  if (!query.hasNextPage) return null
  return (
    <View className="h-16 items-center justify-center">
      {query.isFetching ? (
        <Spinner />
      ) : (
        <TextButton label="Load more" onPress={query.loadNextPage} />
      )}
    </View>
  )
}

/** Returns an end-reached handler that waits for a running refresh instead of being dropped by it. */
export function useNextPageRequest({
  isFetching,
  loadNextPage,
}: PagedQueryState<unknown>): () => void {
  const [isRequested, setIsRequested] = useState(false)
  useEffect(() => {
    if (!isRequested || isFetching) return
    setIsRequested(false)
    loadNextPage()
  }, [isRequested, isFetching, loadNextPage])
  return () => setIsRequested(true)
}

type PagedListProps<Item> = Omit<ListFallbackProps, "query"> & {
  query: PagedQueryState<Item>
  renderItem: (item: Item) => ReactElement
  getKey: (item: Item) => string
  /** Search and tabs, which stay in view. */
  filters?: ReactNode
  /** Content that scrolls with the rows. */
  header?: ReactElement
}

/** A list that loads more as it scrolls, with its loading, empty, no-match, offline and error states. */
export function PagedList<Item>({
  query,
  renderItem,
  getKey,
  filters,
  header,
  ...fallbackProps
}: PagedListProps<Item>): ReactNode {
  const refreshControl = useRefreshControl(query.refetch)
  const paddingBottom = useContentEndPadding()
  const requestNextPage = useNextPageRequest(query)
  const listRef = useRef<FlashListRef<Item>>(null)
  useScrollToTop(listRef)
  return (
    <>
      <QueryBanner query={query} />
      {filters}
      <FlashList
        // Another filter starts at the top. A header holds its own controls, so it stays mounted.
        key={header ? undefined : query.identity}
        ref={listRef}
        data={getVisibleData(query) ?? []}
        renderItem={({ item }) => renderItem(item)}
        keyExtractor={getKey}
        ListHeaderComponent={header}
        ListEmptyComponent={<ListFallback query={query} {...fallbackProps} />}
        ListFooterComponent={<NextPageIndicator query={query} />}
        onEndReached={query.hasNextPage ? requestNextPage : undefined}
        refreshControl={refreshControl}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        tabIndex={0}
        contentContainerStyle={{ paddingHorizontal: PAGE_MARGIN, paddingBottom }}
      />
    </>
  )
}
