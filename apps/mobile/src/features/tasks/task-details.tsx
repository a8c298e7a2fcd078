import { useNavigation } from "@react-navigation/native"
import type { ReactNode } from "react"
import { View } from "react-native"
import type { TaskTicket } from "@/api/schema"
import { useCurrentCenter } from "@/api/session-context"
import { PhotoStrip } from "@/components/photos/photo-strip"
import { getPriorityStatus } from "@/components/ui/priority"
import { Row } from "@/components/ui/row"
import { RecordHeading, Section } from "@/components/ui/section"
import { Text } from "@/components/ui/text"
import { IconTile, InitialsTile } from "@/components/ui/tile"
import { formatFloor } from "@/features/partners/premises-format"
import { EntryActions } from "@/features/sync/entry-actions"
import { formatDateTime, formatLongDate, toCenterDate } from "@/lib/dates"
import { formatTicketNumber, joinCaption } from "@/lib/text"
import { useNow } from "@/lib/use-now"
import { toStoredPhotos } from "@/offline/photo"
import { formatDueDate, isTaskOpen, isTaskOverdue, TASK_STATUSES, TASK_TYPES } from "./task-status"
import type { TaskUpdateEntry, TaskView } from "./task-view"
import { PROGRESS_LABELS } from "./use-task-update"

type TaskDetailsProps = { task: TaskView; canUpdate: boolean }

export function TaskDetails({ task, canUpdate }: TaskDetailsProps): ReactNode {
  const { ticket, description, blockedEntries } = task
  return (
    <>
      <RecordHeading
        overline={TASK_TYPES[task.type].label}
        title={task.title}
        statuses={[TASK_STATUSES[task.status], task.syncStatus ?? getPriorityStatus(task.priority)]}
      />
      {blockedEntries.map((entry) => (
        <BlockedUpdate key={entry.id} entry={entry} />
      ))}
      {description !== "" && description !== ticket?.description && (
        <Text selectable className="mb-2">
          {description}
        </Text>
      )}
      <TaskAttributeRows task={task} />
      {ticket && <SourceTicket ticket={ticket} />}
      <TaskNotes task={task} canUpdate={canUpdate && task.status !== "cancelled"} />
    </>
  )
}

function BlockedUpdate({ entry }: { entry: TaskUpdateEntry }): ReactNode {
  const { timezone } = useCurrentCenter()
  const { status, notes } = entry.payload
  return (
    <View className="mb-3 border-y border-border pt-3">
      <Text variant="bodyStrong">Your update was not sent</Text>
      <Text variant="caption" tone="muted">
        {joinCaption(status && PROGRESS_LABELS[status], formatDateTime(entry.createdAt, timezone))}
      </Text>
      {notes ? (
        <Text selectable className="mt-2">
          {notes}
        </Text>
      ) : null}
      <PhotoStrip photos={entry.photos} className="mt-3" />
      <EntryActions entry={entry} />
    </View>
  )
}

function TaskAttributeRows({ task }: { task: TaskView }): ReactNode {
  const { timezone, employeeId } = useCurrentCenter()
  const today = toCenterDate(useNow(), timezone)
  const { ticket, dueDate, assigneeName, completedAt } = task
  return (
    <>
      {completedAt && (
        <Row
          leading={<IconTile icon="checkmark" tint="success" />}
          title="Finished"
          caption={formatDateTime(completedAt, timezone)}
        />
      )}
      <Row
        leading={
          isTaskOverdue(task, today) ? (
            <IconTile icon="alarm-outline" tint="danger" />
          ) : (
            <IconTile icon="calendar-outline" />
          )
        }
        title={isTaskOpen(task) ? formatDueDate(task, today) : "Due date"}
        caption={formatLongDate(dueDate, today)}
      />
      {ticket?.unitCode && (
        <Row
          leading={<IconTile icon="location-outline" />}
          title={joinCaption(ticket.unitCode, ticket.floor && formatFloor(ticket.floor))}
          caption={ticket.partnerName}
        />
      )}
      {assigneeName ? (
        <Row
          leading={<InitialsTile name={assigneeName} />}
          title={assigneeName}
          caption={task.assigneeEmployeeId === employeeId ? "Assigned to you" : "Assignee"}
        />
      ) : (
        <Row
          leading={<IconTile icon="person-outline" tint="muted" />}
          title="Unassigned"
          caption="Nobody has this task"
        />
      )}
    </>
  )
}

function SourceTicket({ ticket }: { ticket: TaskTicket }): ReactNode {
  const { navigate } = useNavigation()
  return (
    <Section
      title={`From ticket ${formatTicketNumber(ticket)}`}
      action={{
        label: "View",
        accessibilityLabel: "View ticket",
        onPress: () => navigate("Ticket", { ticketId: ticket.id }),
      }}
    >
      <Text variant="bodyStrong">{ticket.title}</Text>
      {ticket.description !== "" && <Text selectable>{ticket.description}</Text>}
      <PhotoStrip photos={toStoredPhotos(ticket.photoKeys)} className="mt-3" />
    </Section>
  )
}

function TaskNotes({ task, canUpdate }: TaskDetailsProps): ReactNode {
  const { navigate } = useNavigation()
  const isEmpty = task.notes === "" && task.photos.length === 0
  const addAction = {
    label: "Add",
    accessibilityLabel: "Add note or photos",
    onPress: () => navigate("TaskUpdate", { taskId: task.id }),
  }
  if (isEmpty && !canUpdate) return null
  return (
    <Section title="Notes and photos" action={canUpdate ? addAction : undefined}>
      {isEmpty && <Text tone="muted">Record what you found and what you did.</Text>}
      {task.notes !== "" && (
        <Text selectable className="mb-3">
          {task.notes}
        </Text>
      )}
      <PhotoStrip photos={task.photos} />
    </Section>
  )
}
