import { useNavigation } from "@react-navigation/native"
import type { PropsWithChildren, ReactNode } from "react"
import { View } from "react-native"
import { useCurrentCenter, useCurrentUser } from "@/api/session-context"
import { Section } from "@/components/ui/section"
import { type Status, Text } from "@/components/ui/text"
import { InitialsTile } from "@/components/ui/tile"
import { EntryActions } from "@/features/sync/entry-actions"
import { formatDateTime } from "@/lib/dates"
import { getSyncStatus, hasFailed } from "@/offline/queue-entry"
import { useQueueEntries } from "@/offline/use-queue"
import type { TicketView } from "./ticket-view"

type CommentRowProps = PropsWithChildren<{
  authorName: string
  text: string
  status: Status | undefined
}>

function CommentRow({ authorName, text, status, children }: CommentRowProps): ReactNode {
  return (
    <View className="flex-row gap-3 pt-3">
      <InitialsTile name={authorName} />
      <View className="flex-1 border-b border-border pb-3">
        <View accessible className="flex-row flex-wrap items-baseline justify-between gap-x-3">
          <Text variant="bodyStrong" className="shrink">
            {authorName}
          </Text>
          <Text variant="caption" tone={status?.tone}>
            {status?.label}
          </Text>
        </View>
        <Text selectable>{text}</Text>
        {children}
      </View>
    </View>
  )
}

/** The comments of a ticket, followed by those in the mutation queue. */
export function TicketComments({ ticket }: { ticket: TicketView }): ReactNode {
  const { navigate } = useNavigation()
  const { displayName } = useCurrentUser()
  const { timezone } = useCurrentCenter()
  const { comments } = ticket
  const entries = useQueueEntries("createTicketComment", ticket.id).filter(
    (entry) => !comments?.some(({ id }) => id === entry.id),
  )
  return (
    <Section
      title="Comments"
      action={{
        label: "Add",
        accessibilityLabel: "Add comment",
        onPress: () => navigate("TicketComment", { ticketId: ticket.id }),
      }}
    >
      {comments?.map(({ id, authorName, text, createdAt }) => (
        <CommentRow
          key={id}
          authorName={authorName}
          text={text}
          status={{ label: formatDateTime(createdAt, timezone), tone: "muted" }}
        />
      ))}
      {entries.map((entry) => (
        <CommentRow
          key={entry.id}
          authorName={displayName}
          text={entry.payload.text}
          status={getSyncStatus([entry])}
        >
          {hasFailed(entry) && <EntryActions entry={entry} />}
        </CommentRow>
      ))}
      {comments?.length === 0 && entries.length === 0 && (
        <Text tone="muted">Ask a question or add a detail.</Text>
      )}
    </Section>
  )
}
