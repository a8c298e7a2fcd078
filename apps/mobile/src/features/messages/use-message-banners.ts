import { useQueryClient } from "@tanstack/react-query"
import { useEffect, useEffectEvent } from "react"
import { toRecordQueryOptions } from "@/api/queries"
import type { Message } from "@/api/schema"
import { useCurrentUser, useSession } from "@/api/session-context"
import type { SocketClient } from "@/api/socket-client"
import { useToaster } from "@/components/ui/toast"
import { useOpenRecord } from "@/features/notifications/use-open-record"
import { defineConversationQuery } from "./conversation-queries"
import { isConversationVisible } from "./message-cache"
import { formatPreview, MANAGEMENT_TITLE } from "./message-text"

/** While `pushEnabled`, shows a banner for a message from the other side unless its conversation is on screen. */
export function useMessageBanners(socket: SocketClient): void {
  const { id: userId, role, pushEnabled } = useCurrentUser()
  const { api, store } = useSession()
  const queryClient = useQueryClient()
  const { showToast } = useToaster()
  const openRecord = useOpenRecord()
  const isStaff = role !== "partner"

  async function fetchTitle(centerId: string, message: Message): Promise<string> {
    if (!isStaff) return MANAGEMENT_TITLE
    const definition = defineConversationQuery(message.conversationId)
    return queryClient.ensureQueryData(toRecordQueryOptions({ api, centerId }, definition)).then(
      ({ partnerName }) => partnerName,
      () => message.senderName,
    )
  }

  const showBanner = useEffectEvent(async (centerId: string, message: Message): Promise<void> => {
    const title = await fetchTitle(centerId, message)
    const hasSignedOut = store.getState().user?.id !== userId
    if (hasSignedOut || isConversationVisible(queryClient, message.conversationId)) return
    showToast({
      icon: "chatbubble-outline",
      tint: "primary",
      title,
      message: formatPreview(message, message.senderName),
      onPress: () =>
        openRecord({ centerId, recordType: "conversation", recordId: message.conversationId }),
    })
  })

  useEffect(() => {
    if (!pushEnabled) return
    // A message does not name its center; the unread.count frame that follows it does.
    const incomingMessages = new Map<string, Message>()
    return socket.onFrame(({ type, data }) => {
      if (type === "message.new" && data.fromStaff !== isStaff) {
        incomingMessages.set(data.conversationId, data)
      }
      if (type !== "unread.count") return
      const message = incomingMessages.get(data.conversationId)
      incomingMessages.delete(data.conversationId)
      if (message && data.count > 0) void showBanner(data.centerId, message)
    })
  }, [socket, pushEnabled, isStaff])
}
