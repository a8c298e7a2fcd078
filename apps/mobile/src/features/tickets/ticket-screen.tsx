import { useIsFocused, useNavigation } from "@react-navigation/native"
import { type ReactNode, useEffect, useState } from "react"
import { NetworkError } from "@/api/errors"
import { useRecordQuery } from "@/api/queries"
import { useCurrentUser } from "@/api/session-context"
import { PhotoStrip } from "@/components/photos/photo-strip"
import { Button } from "@/components/ui/button"
import { getPriorityStatus } from "@/components/ui/priority"
import { RecordScreen } from "@/components/ui/record-screen"
import { Chevron, Row } from "@/components/ui/row"
import { RecordHeading, Section } from "@/components/ui/section"
import { Skeleton } from "@/components/ui/skeleton"
import { Text } from "@/components/ui/text"
import { IconTile, InitialsTile } from "@/components/ui/tile"
import { EntryActions } from "@/features/sync/entry-actions"
import { defineTaskQuery } from "@/features/tasks/task-queries"
import { TaskRow } from "@/features/tasks/task-row"
import type { ScreenProps } from "@/lib/routes"
import { formatTicketNumber, joinCaption } from "@/lib/text"
import { toStoredPhotos } from "@/offline/photo"
import { hasFailed } from "@/offline/queue-entry"
import { ResolvedTicketButtons, TicketHeaderActions } from "./ticket-actions"
import { TicketComments } from "./ticket-comments"
import { CATEGORIES } from "./ticket-labels"
import { TicketTimeline } from "./ticket-timeline"
import { getTicketStatus, type TicketView } from "./ticket-view"
import { useTicket } from "./use-ticket"

export function TicketScreen({ route, navigation }: ScreenProps<"Ticket">): ReactNode {
  const { role } = useCurrentUser()
  const { ticketId } = route.params
  const query = useTicket(ticketId)
  const isFocused = useIsFocused()
  const [queuedTicketId] = useState(query.data?.entry?.recordId)
  const isDiscarded = ticketId === queuedTicketId && !query.data

  useEffect(() => {
    if (isDiscarded && isFocused) navigation.goBack()
  }, [isDiscarded, isFocused, navigation])

  function renderFooter({ status, entry }: TicketView): ReactNode {
    if (entry || role === "employee") return null
    if (status === "resolved") return <ResolvedTicketButtons ticketId={ticketId} />
    if (status !== "new" || role !== "admin") return null
    return (
      <Button
        label="Convert to task"
        onPress={() => navigation.navigate("TicketConversion", { ticketId })}
      />
    )
  }

  return (
    <RecordScreen
      title={`Ticket ${formatTicketNumber(query.data ?? {})}`.trim()}
      query={query}
      inlineRecordId={ticketId}
      renderActions={(ticket) => <TicketHeaderActions ticket={ticket} />}
      renderFooter={renderFooter}
    >
      {(ticket) => (
        <>
          <TicketReport ticket={ticket} />
          {role !== "partner" && ticket.taskId && (
            // The key refetches the task when the ticket follows a change of it.
            <LinkedTask key={ticket.updatedAt} taskId={ticket.taskId} />
          )}
          <Section title="Timeline">
            {ticket.timeline ? (
              <TicketTimeline ticket={ticket} />
            ) : (
              <TimelineFallback error={query.error} />
            )}
          </Section>
          {role !== "partner" && <LinkedPartner ticket={ticket} />}
          <TicketComments ticket={ticket} />
        </>
      )}
    </RecordScreen>
  )
}

function TicketReport({ ticket }: { ticket: TicketView }): ReactNode {
  const { entry } = ticket
  return (
    <>
      {entry && hasFailed(entry) && <EntryActions entry={entry} />}
      <RecordHeading
        overline={joinCaption(
          CATEGORIES[ticket.category].label,
          ticket.unitCode,
          ticket.partnerName ?? "Internal",
        )}
        title={ticket.title}
        statuses={[getTicketStatus(ticket), getPriorityStatus(ticket.priority)]}
      />
      {ticket.description !== "" && (
        <Text selectable className="mb-3">
          {ticket.description}
        </Text>
      )}
      <PhotoStrip photos={entry?.photos ?? toStoredPhotos(ticket.photoKeys)} />
    </>
  )
}

function LinkedTask({ taskId }: { taskId: string }): ReactNode {
  const { navigate } = useNavigation()
  const { data: task } = useRecordQuery(defineTaskQuery(taskId))
  return (
    <Section title="Task">
      {task ? (
        <TaskRow task={task} />
      ) : (
        <Row
          leading={<IconTile icon="checkbox-outline" />}
          title="Open the task"
          trailing={<Chevron />}
          onPress={() => navigate("Task", { taskId })}
        />
      )}
    </Section>
  )
}

function LinkedPartner({ ticket: { partnerId, partnerName } }: { ticket: TicketView }): ReactNode {
  const { navigate } = useNavigation()
  if (!partnerId || !partnerName) return null
  return (
    <Section title="Store">
      <Row
        leading={<InitialsTile name={partnerName} />}
        title={partnerName}
        caption="Contact and units"
        trailing={<Chevron />}
        onPress={() => navigate("Partner", { partnerId })}
      />
    </Section>
  )
}

function TimelineFallback({ error }: { error: Error | null }): ReactNode {
  if (!error) return <Skeleton />
  return (
    <Text tone="muted">
      {error instanceof NetworkError
        ? "The timeline and earlier comments load as soon as you are back online."
        : "The timeline and earlier comments did not load."}
    </Text>
  )
}
