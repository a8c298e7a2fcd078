import { useNavigation } from "@react-navigation/native"
import type { ReactNode } from "react"
import { View } from "react-native"
import { useApiMutation, usePagedQuery, useRecordCache } from "@/api/queries"
import type { Conversation, Message } from "@/api/schema"
import { useCurrentCenter, useCurrentUser } from "@/api/session-context"
import { Badge } from "@/components/ui/badge"
import { IconButton } from "@/components/ui/button"
import { PagedList } from "@/components/ui/paged-list"
import { PreviewRow } from "@/components/ui/preview-row"
import { Screen } from "@/components/ui/screen"
import { SearchField, useSearch } from "@/components/ui/search-field"
import { SelectSheet } from "@/components/ui/select-sheet"
import { Spinner } from "@/components/ui/spinner"
import { InitialsTile } from "@/components/ui/tile"
import { useToaster } from "@/components/ui/toast"
import { partnerOptions } from "@/features/partners/partner-options"
import { formatAge } from "@/lib/dates"
import { canUseMessages } from "@/lib/roles"
import { useDisclosure } from "@/lib/use-disclosure"
import { useNow } from "@/lib/use-now"
import { getSyncStatus } from "@/offline/queue-entry"
import { useQueueEntries } from "@/offline/use-queue"
import { defineConversationQuery, defineInboxQuery, openConversation } from "./conversation-queries"
import { formatPreview } from "./message-text"

function formatLastMessage(message: Message | undefined, userId: string): string {
  if (!message) return "No messages yet"
  if (!message.fromStaff) return formatPreview(message)
  return formatPreview(message, message.senderId === userId ? "You" : message.senderName)
}

type InboxRowProps = { conversation: Conversation; now: Date; onPress: () => void }

function InboxRow({ conversation, now, onPress }: InboxRowProps): ReactNode {
  const { partnerName, lastMessage, unreadForStaff } = conversation
  const user = useCurrentUser()
  const { timezone } = useCurrentCenter()
  const entries = useQueueEntries("createMessage", conversation.id)
  const unread = { label: `${unreadForStaff} unread`, marker: <Badge count={unreadForStaff} /> }
  return (
    <PreviewRow
      leading={<InitialsTile name={partnerName} />}
      title={partnerName}
      preview={formatLastMessage(lastMessage, user.id)}
      time={lastMessage && formatAge(lastMessage.sentAt, timezone, now)}
      status={getSyncStatus(entries)}
      unread={unreadForStaff > 0 ? unread : undefined}
      onPress={onPress}
    />
  )
}

export function InboxScreen(): ReactNode {
  const { navigate } = useNavigation()
  const search = useSearch()
  const query = usePagedQuery(defineInboxQuery(search.term))
  const opening = useApiMutation(openConversation)
  const cacheRecord = useRecordCache()
  const partnerSheet = useDisclosure()
  const isPermitted = canUseMessages(useCurrentUser(), useCurrentCenter())
  const { showError } = useToaster()
  const now = useNow()

  function showConversation(conversation: Conversation): void {
    cacheRecord(defineConversationQuery(conversation.id), conversation)
    navigate("Conversation", { conversationId: conversation.id })
  }

  const composeAction = opening.isPending ? (
    <View className="w-12">
      <Spinner />
    </View>
  ) : (
    <IconButton icon="create-outline" label="New message" onPress={partnerSheet.open} />
  )
  return (
    <Screen title="Messages" actions={isPermitted && composeAction}>
      <PagedList
        query={query}
        filters={isPermitted && <SearchField search={search} placeholder="Store or unit" />}
        activeFilter={search.activeFilter}
        getKey={({ id }) => id}
        renderItem={(conversation) => (
          <InboxRow
            conversation={conversation}
            now={now}
            onPress={() => showConversation(conversation)}
          />
        )}
        emptyState={{
          icon: "chatbubbles-outline",
          title: "No messages yet",
          message: "When a store writes to you, the conversation appears here.",
          action: { label: "Write to a store", onPress: partnerSheet.open },
        }}
      />
      <SelectSheet
        disclosure={partnerSheet}
        title="Write to a store"
        source={partnerOptions}
        selectedId={undefined}
        onSelect={(option) =>
          option && opening.mutate(option.id, { onSuccess: showConversation, onError: showError })
        }
      />
    </Screen>
  )
}
