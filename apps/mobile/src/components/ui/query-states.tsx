// The states that every list and detail screen shares.
import { useNavigation } from "@react-navigation/native"
import { type ReactElement, type ReactNode, useState } from "react"
import { RefreshControl, type RefreshControlProps } from "react-native"
import { getErrorMessage, hasStatus, NetworkError } from "@/api/errors"
import type { QueryState } from "@/api/queries"
import { usePalette } from "@/theme/use-palette"
import { Banner } from "./banner"
import { EmptyState } from "./empty-state"
import { OfflineBanner } from "./offline-banner"
import { Skeleton } from "./skeleton"

function isInaccessible(error: unknown): boolean {
  return hasStatus(error, 404) || hasStatus(error, 403)
}

/** Returns the query's data, unless the server has since denied access to it. */
export function getVisibleData<Data>(query: QueryState<Data>): Data | undefined {
  return isInaccessible(query.error) ? undefined : query.data
}

type QueryFallbackProps = { query: QueryState<unknown>; hasHeading?: boolean }

/** The loading, not-found, offline or error state of a query that has no data to show. */
export function QueryFallback({ query, hasHeading }: QueryFallbackProps): ReactNode {
  const navigation = useNavigation()
  const retry = { label: "Retry", onPress: query.refetch }

  if (!query.error) return <Skeleton hasHeading={hasHeading} />
  if (isInaccessible(query.error)) {
    return (
      <EmptyState
        icon="help-circle-outline"
        tint="muted"
        title="Not found"
        message="This was removed, or you no longer have access to it."
        action={navigation.canGoBack() ? { label: "Go back", onPress: navigation.goBack } : retry}
      />
    )
  }
  if (query.error instanceof NetworkError) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        tint="warning"
        title="Not on this phone yet"
        message="This loads as soon as you are back online."
        action={retry}
      />
    )
  }
  return (
    <EmptyState
      icon="alert-circle-outline"
      tint="danger"
      title="This did not load"
      message={getErrorMessage(query.error)}
      action={retry}
    />
  )
}

type QueryBannerProps = { query: QueryState<unknown>; inlineRecordId?: string }

/** Says that the data on screen may be outdated: the phone is offline, or a refresh failed. */
export function QueryBanner({ query, inlineRecordId }: QueryBannerProps): ReactNode {
  const hasRefreshFailed =
    query.error && !(query.error instanceof NetworkError) && getVisibleData(query) !== undefined
  if (!hasRefreshFailed)
    return <OfflineBanner dataUpdatedAt={query.dataUpdatedAt} inlineRecordId={inlineRecordId} />
  return (
    <Banner
      icon="alert-circle-outline"
      tint="warning"
      title="This could not be refreshed"
      action={{ label: "Retry", onPress: query.refetch }}
      className="mx-page mb-1"
    />
  )
}

/** Returns a pull-to-refresh control that spins only for the user's own pull. */
export function useRefreshControl(
  refetch: () => Promise<unknown>,
  topInset = 0,
): ReactElement<RefreshControlProps> {
  const [isRefreshing, setIsRefreshing] = useState(false)
  const palette = usePalette()

  async function refreshData(): Promise<void> {
    setIsRefreshing(true)
    await refetch()
    setIsRefreshing(false)
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refreshData}
      progressViewOffset={topInset}
      tintColor={palette.primary}
      colors={[palette.primary]}
      progressBackgroundColor={palette.surface}
    />
  )
}
