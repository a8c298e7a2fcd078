import { useQueryClient } from "@tanstack/react-query"
import { useEffect, useMemo, useState } from "react"
import { type QueryState, useApiScope, useRecordQuery } from "@/api/queries"
import { useToaster } from "@/components/ui/toast"
import { defineHistoryQuery, evictOlderMessages, loadOlderMessages } from "./message-cache"
import type { MessageHistory } from "./message-history"

export type HistoryState = QueryState<MessageHistory> & {
  hasOlderPage: boolean
  isLoadingOlderPage: boolean
  loadOlderPage: () => void
}

export function useMessageHistory(conversationId: string): HistoryState {
  const apiScope = useApiScope()
  const queryClient = useQueryClient()
  const scope = useMemo(
    () => ({ ...apiScope, queryClient, conversationId }),
    [apiScope, queryClient, conversationId],
  )
  const query = useRecordQuery(defineHistoryQuery(queryClient, conversationId))
  const [isLoadingOlderPage, setIsLoadingOlderPage] = useState(false)
  const { showError } = useToaster()
  const hasOlderPage = query.data !== undefined && query.data.firstSequence > 1

  useEffect(() => () => evictOlderMessages(scope), [scope])

  function loadOlderPage(): void {
    if (!hasOlderPage || isLoadingOlderPage) return
    setIsLoadingOlderPage(true)
    loadOlderMessages(scope)
      .catch(showError)
      .finally(() => setIsLoadingOlderPage(false))
  }

  return { ...query, hasOlderPage, isLoadingOlderPage, loadOlderPage }
}
