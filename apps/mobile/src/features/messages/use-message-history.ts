import { useIsFocused } from "@react-navigation/native"
import { useQuery, useQueryClient } from "@tanstack/react-query"
import { useEffect, useMemo, useState } from "react"
import { type QueryState, useApiScope } from "@/api/queries"
import { evictOlderMessages, loadOlderMessages, toHistoryQueryOptions } from "./message-cache"
import type { MessageHistory } from "./message-history"

export type HistoryState = QueryState<MessageHistory> & {
  hasOlderPage: boolean
  olderPageStatus: "idle" | "loading" | "failed"
  loadOlderPage: () => void
}

export function useMessageHistory(conversationId: string): HistoryState {
  const apiScope = useApiScope()
  const queryClient = useQueryClient()
  const scope = useMemo(
    () => ({ ...apiScope, queryClient, conversationId }),
    [apiScope, queryClient, conversationId],
  )
  const { data, error, dataUpdatedAt, refetch } = useQuery({
    ...toHistoryQueryOptions(scope),
    subscribed: useIsFocused(),
  })
  const [olderPageStatus, setOlderPageStatus] = useState<HistoryState["olderPageStatus"]>("idle")
  const hasOlderPage = data !== undefined && data.firstSequence > 1

  useEffect(() => () => evictOlderMessages(scope), [scope])

  function loadOlderPage(): void {
    if (!hasOlderPage || olderPageStatus === "loading") return
    setOlderPageStatus("loading")
    loadOlderMessages(scope).then(
      () => setOlderPageStatus("idle"),
      () => setOlderPageStatus("failed"),
    )
  }

  return { data, error, dataUpdatedAt, refetch, hasOlderPage, olderPageStatus, loadOlderPage }
}
