import type { ReactNode } from "react"
import { ScrollView } from "react-native"
import type { QueryState } from "@/api/queries"
import { PAGE_MARGIN } from "@/theme/tokens"
import { getVisibleData, QueryBanner, QueryFallback, useRefreshControl } from "./query-states"
import { Screen, useContentEndPadding } from "./screen"

type RecordScreenProps<Data> = {
  title: string
  query: QueryState<Data>
  /** Set when `children` show the refused changes of this record. */
  inlineRecordId?: string
  renderActions?: (record: Data) => ReactNode
  renderFooter?: (record: Data) => ReactNode
  children: (record: Data) => ReactNode
}

/** A scrolling detail screen with its loading, offline, error and not-found states. */
export function RecordScreen<Data>({
  title,
  query,
  inlineRecordId,
  renderActions,
  renderFooter,
  children,
}: RecordScreenProps<Data>): ReactNode {
  const record = getVisibleData(query)
  const refreshControl = useRefreshControl(query.refetch)
  const paddingBottom = useContentEndPadding()
  const isLoaded = record !== undefined
  return (
    <Screen
      title={title}
      actions={isLoaded && renderActions?.(record)}
      footer={isLoaded && renderFooter?.(record)}
    >
      <QueryBanner query={query} inlineRecordId={isLoaded ? inlineRecordId : undefined} />
      <ScrollView
        tabIndex={0}
        refreshControl={refreshControl}
        contentContainerStyle={{ paddingHorizontal: PAGE_MARGIN, paddingBottom }}
      >
        {isLoaded ? children(record) : <QueryFallback query={query} hasHeading />}
      </ScrollView>
    </Screen>
  )
}
