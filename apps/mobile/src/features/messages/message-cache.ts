// Pages, live frames and acknowledgements all merge into one cached MessageHistory per conversation.
import type { QueryClient, QueryKey } from "@tanstack/react-query"
import { type ApiScope, MAX_PAGE_SIZE, type Page, type RecordQueryDefinition } from "@/api/queries"
import { createKeyFilter, refreshQueries } from "@/api/query-refresh"
import type { Message } from "@/api/schema"
import { readData } from "@/api/transport"
import {
  getContiguousSequence,
  hasGap,
  type MessageHistory,
  mergeMessages,
  truncateHistory,
} from "./message-history"

const PAGE_SIZE = 50

/** Addresses one conversation on the server and in the cache. */
type HistoryScope = ApiScope & { queryClient: QueryClient; conversationId: string }

function getHistoryKey({ centerId, queryClient, conversationId }: HistoryScope): QueryKey {
  return [centerId, ...defineHistoryQuery(queryClient, conversationId).key]
}

function getCachedHistory(scope: HistoryScope): MessageHistory | undefined {
  return scope.queryClient.getQueryData(getHistoryKey(scope))
}

function fetchMessages(
  { api, conversationId }: HistoryScope,
  query: { after?: number; limit: number },
): Promise<Page<Message>> {
  return readData(
    api.GET("/conversations/{conversationId}/messages", {
      params: { path: { conversationId }, query },
    }),
  )
}

async function fetchLatestMessages(scope: HistoryScope): Promise<MessageHistory> {
  const { items } = await fetchMessages(scope, { limit: PAGE_SIZE })
  const firstSequence = items.at(-1)?.sequence ?? 1
  return mergeMessages({ firstSequence, messages: getCachedHistory(scope)?.messages ?? [] }, items)
}

/** Catches up with `after`; a history that is absent or over a page behind restarts at the latest page. */
async function fetchHistory(scope: HistoryScope): Promise<MessageHistory> {
  const history = getCachedHistory(scope)
  if (!history) return fetchLatestMessages(scope)
  const { items, nextCursor } = await fetchMessages(scope, {
    after: getContiguousSequence(history),
    limit: MAX_PAGE_SIZE,
  })
  if (nextCursor) return fetchLatestMessages(scope)
  // Frames may have changed the cache during the request.
  return mergeMessages(getCachedHistory(scope) ?? history, items)
}

export function defineHistoryQuery(
  queryClient: QueryClient,
  conversationId: string,
): RecordQueryDefinition<MessageHistory> {
  return {
    key: ["messages", conversationId],
    fetchRecord: async (scope) => ({
      data: await fetchHistory({ ...scope, queryClient, conversationId }),
    }),
  }
}

/** Prepends the page before the cached history. */
export async function loadOlderMessages(scope: HistoryScope): Promise<void> {
  const endSequence = getCachedHistory(scope)?.firstSequence ?? 1
  if (endSequence === 1) return
  const firstSequence = Math.max(endSequence - PAGE_SIZE, 1)
  const { items } = await fetchMessages(scope, {
    after: firstSequence - 1,
    limit: endSequence - firstSequence,
  })
  const history = getCachedHistory(scope)
  if (history?.firstSequence !== endSequence) return
  replaceHistory(scope, mergeMessages({ ...history, firstSequence }, items))
}

/** Bounds what a closed conversation keeps in the persisted cache. */
export function evictOlderMessages(scope: HistoryScope): void {
  const history = getCachedHistory(scope)
  if (history && history.messages.length > MAX_PAGE_SIZE) {
    replaceHistory(scope, truncateHistory(history, MAX_PAGE_SIZE))
  }
}

/** Keeps `dataUpdatedAt`, which the offline banner shows as the age of the latest messages. */
function replaceHistory(scope: HistoryScope, history: MessageHistory): void {
  const queryKey = getHistoryKey(scope)
  const updatedAt = scope.queryClient.getQueryState(queryKey)?.dataUpdatedAt
  scope.queryClient.setQueryData(queryKey, history, { updatedAt })
}

/** Merges a message from a frame or an acknowledgement, and catches up if earlier ones are missing. */
export function cacheMessage(queryClient: QueryClient, message: Message): void {
  const filter = createKeyFilter("messages", message.conversationId)
  for (const [queryKey, history] of queryClient.getQueriesData<MessageHistory>(filter)) {
    const mergedHistory = history && mergeMessages(history, [message])
    queryClient.setQueryData(queryKey, mergedHistory)
    if (!mergedHistory || hasGap(mergedHistory)) void refreshQueries(queryClient, { queryKey })
  }
}

/** A history query is active exactly while its screen has focus. */
export function isConversationVisible(queryClient: QueryClient, conversationId: string): boolean {
  const filter = createKeyFilter("messages", conversationId)
  return queryClient.getQueriesData({ ...filter, type: "active" }).length > 0
}
