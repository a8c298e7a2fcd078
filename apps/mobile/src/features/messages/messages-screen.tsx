import type { ReactNode } from "react"
import { useCurrentUser } from "@/api/session-context"
import { ownConversationQuery } from "./conversation-queries"
import { ConversationView } from "./conversation-screen"
import { InboxScreen } from "./inbox-screen"

/** A partner's one conversation, or the staff inbox. */
export function MessagesScreen(): ReactNode {
  const { role } = useCurrentUser()
  return role === "partner" ? (
    <ConversationView definition={ownConversationQuery} />
  ) : (
    <InboxScreen />
  )
}
