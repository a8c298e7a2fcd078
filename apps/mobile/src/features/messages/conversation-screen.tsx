import type { ReactNode } from "react"
import { ScrollView } from "react-native"
import { KeyboardAvoidingView } from "react-native-keyboard-controller"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { type RecordQueryDefinition, useRecordQuery } from "@/api/queries"
import type { Conversation } from "@/api/schema"
import { useCurrentUser } from "@/api/session-context"
import { getVisibleData, QueryBanner, QueryFallback } from "@/components/ui/query-states"
import { Screen } from "@/components/ui/screen"
import type { ScreenProps } from "@/lib/routes"
import { defineConversationQuery } from "./conversation-queries"
import { MessageComposer } from "./message-composer"
import { MessageList } from "./message-list"
import { MessageSkeleton } from "./message-skeleton"
import { MANAGEMENT_TITLE } from "./message-text"
import { useMessageHistory } from "./use-message-history"

type ConversationContentProps = { conversation: Conversation; title: string }

function ConversationContent({ conversation, title }: ConversationContentProps): ReactNode {
  const history = useMessageHistory(conversation.id)
  return (
    <>
      <QueryBanner query={history} inlineRecordId={conversation.id} />
      <MessageList conversation={conversation} history={history} />
      <MessageComposer conversationId={conversation.id} title={title} />
    </>
  )
}

type ConversationViewProps = { definition: RecordQueryDefinition<Conversation> }

export function ConversationView({ definition }: ConversationViewProps): ReactNode {
  const query = useRecordQuery(definition)
  const conversation = getVisibleData(query)
  const isPartner = useCurrentUser().role === "partner"
  const title = isPartner ? MANAGEMENT_TITLE : (conversation?.partnerName ?? "Conversation")
  const { bottom } = useSafeAreaInsets()
  const fallback = query.error ? (
    <ScrollView contentContainerClassName="px-page">
      <QueryFallback query={query} />
    </ScrollView>
  ) : (
    <MessageSkeleton />
  )
  return (
    // The keyboard covers the home indicator, whose inset the composer already includes.
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} style={{ flex: 1 }}>
      <Screen title={title}>
        {conversation ? (
          <ConversationContent key={conversation.id} conversation={conversation} title={title} />
        ) : (
          fallback
        )}
      </Screen>
    </KeyboardAvoidingView>
  )
}

export function ConversationScreen({ route }: ScreenProps<"Conversation">): ReactNode {
  return <ConversationView definition={defineConversationQuery(route.params.conversationId)} />
}
