import { useIsFocused } from "@react-navigation/native"
import { focusManager, useQueryClient } from "@tanstack/react-query"
import { useEffect, useSyncExternalStore } from "react"
import { useApiScope } from "@/api/queries"
import { createKeyFilter, refreshQueries } from "@/api/query-refresh"
import type { Conversation } from "@/api/schema"
import { readData } from "@/api/transport"
import { useIsOnline } from "@/offline/connectivity"
import { markConversationRead } from "./conversation-queries"

const RETRY_DELAY_MS = 5_000

/** Marks the conversation read up to `sequence`, if set, while its screen is focused and in the foreground. */
export function useReadReceipt(conversationId: string, sequence: number | undefined): void {
  const scope = useApiScope()
  const queryClient = useQueryClient()
  const isForeground = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused())
  const isFocused = useIsFocused()
  const isEnabled = useIsOnline() && isFocused && isForeground

  useEffect(() => {
    if (!isEnabled || sequence === undefined) return
    let isCancelled = false
    let retryTimer: ReturnType<typeof setTimeout> | undefined

    async function sendReceipt(shownSequence: number): Promise<void> {
      try {
        const conversation = await readData(
          markConversationRead(scope, conversationId, shownSequence),
        )
        // A partner's conversation is cached under two keys, and only one of them is on screen.
        queryClient.setQueriesData<Conversation>(createKeyFilter("conversations"), (cachedData) =>
          cachedData?.id === conversationId ? conversation : undefined,
        )
        void refreshQueries(queryClient, createKeyFilter("conversations"))
        void refreshQueries(queryClient, createKeyFilter("home"))
      } catch {
        if (!isCancelled) retryTimer = setTimeout(() => sendReceipt(shownSequence), RETRY_DELAY_MS)
      }
    }

    void sendReceipt(sequence)
    return () => {
      isCancelled = true
      clearTimeout(retryTimer)
    }
  }, [scope, queryClient, conversationId, sequence, isEnabled])
}
