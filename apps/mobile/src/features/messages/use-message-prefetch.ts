import { useQueryClient } from "@tanstack/react-query"
import { useCurrentUser } from "@/api/session-context"
import { usePrefetch } from "@/offline/use-prefetch"
import {
  defineConversationQuery,
  defineInboxQuery,
  ownConversationQuery,
} from "./conversation-queries"
import { defineHistoryQuery } from "./message-cache"

/** Keeps a partner's conversation, or the staff inbox, available offline. */
export function useMessagePrefetch(): void {
  const { role } = useCurrentUser()
  const queryClient = useQueryClient()
  usePrefetch(async ({ prefetchList, prefetchRecord, setRecord }, center) => {
    if (role === "partner") {
      const conversation = await prefetchRecord(ownConversationQuery)
      setRecord(defineConversationQuery(conversation.id), conversation)
      await prefetchRecord(defineHistoryQuery(queryClient, conversation.id))
    } else if (center.canAnswerMessages) {
      await prefetchList(defineInboxQuery())
    }
  })
}
