import { useNavigation } from "@react-navigation/native"
import type { ReactNode } from "react"
import { useRecordCache } from "@/api/queries"
import type { Task } from "@/api/schema"
import { useCurrentCenter } from "@/api/session-context"
import { PrioritySuffix } from "@/components/ui/priority"
import { Row } from "@/components/ui/row"
import { Text } from "@/components/ui/text"
import { IconTile } from "@/components/ui/tile"
import { formatRelativeDate, getCenterToday, toCenterDate } from "@/lib/dates"
import { useQueueEntries } from "@/offline/use-queue"
import { defineTaskQuery } from "./task-queries"
import { formatDueDate, isTaskOpen, isTaskOverdue, TASK_STATUSES, TASK_TYPES } from "./task-status"
import { applyQueuedUpdates, type TaskView } from "./task-view"

function TaskTile({ task, isOverdue }: { task: Task; isOverdue: boolean }): ReactNode {
  if (task.status === "done") return <IconTile icon="checkmark" tint="success" />
  if (task.status === "cancelled") return <IconTile icon="close" tint="muted" />
  if (isOverdue) return <IconTile icon="alarm-outline" tint="danger" />
  return <IconTile icon={TASK_TYPES[task.type].icon} />
}

function formatProgress(task: TaskView, timeZone: string, today: string): string {
  // The sync status replaces the task's status at the right of the row.
  if (task.syncStatus) return TASK_STATUSES[task.status].label
  if (task.completedAt) return formatRelativeDate(toCenterDate(task.completedAt, timeZone), today)
  return formatDueDate(task, today)
}

/** A task with its queued updates. The user's own task names its unit, any other its assignee's first name. */
export function TaskRow({ task: storedTask }: { task: Task }): ReactNode {
  const { navigate } = useNavigation()
  const { timezone, employeeId } = useCurrentCenter()
  const cacheRecord = useRecordCache()
  const task = applyQueuedUpdates(storedTask, useQueueEntries("createTaskUpdate", storedTask.id))
  const today = getCenterToday(timezone)
  const isOverdue = isTaskOverdue(task, today)
  const detail =
    task.assigneeEmployeeId === employeeId
      ? task.ticket?.unitCode
      : (task.assigneeName?.split(" ")[0] ?? "Unassigned")
  return (
    <Row
      leading={<TaskTile task={task} isOverdue={isOverdue} />}
      title={task.title}
      caption={
        <>
          <Text variant="caption" tone={isOverdue ? "danger" : "muted"}>
            {formatProgress(task, timezone, today)}
          </Text>
          {detail ? ` · ${detail}` : null}
          {isTaskOpen(task) && <PrioritySuffix priority={task.priority} />}
        </>
      }
      status={task.syncStatus ?? TASK_STATUSES[task.status]}
      onPress={() => {
        cacheRecord(defineTaskQuery(task.id), storedTask)
        navigate("Task", { taskId: task.id })
      }}
    />
  )
}
