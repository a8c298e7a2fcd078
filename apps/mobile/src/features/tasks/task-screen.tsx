import { type ReactNode, useMemo } from "react"
import { useRecordQuery } from "@/api/queries"
import { useCurrentCenter, useCurrentUser } from "@/api/session-context"
import { RecordScreen } from "@/components/ui/record-screen"
import type { ScreenProps } from "@/lib/routes"
import { useQueueEntries } from "@/offline/use-queue"
import { AssignTaskButton, TaskAdminMenu } from "./task-admin-actions"
import { TaskDetails } from "./task-details"
import { TaskProgressButtons } from "./task-progress-buttons"
import { defineTaskQuery } from "./task-queries"
import { isTaskOpen } from "./task-status"
import { applyQueuedUpdates, type TaskView } from "./task-view"

export function TaskScreen({ route }: ScreenProps<"Task">): ReactNode {
  const { taskId } = route.params
  const isAdmin = useCurrentUser().role === "admin"
  const { employeeId } = useCurrentCenter()
  const query = useRecordQuery(defineTaskQuery(taskId))
  const entries = useQueueEntries("createTaskUpdate", taskId)
  const data = useMemo(
    () => query.data && applyQueuedUpdates(query.data, entries),
    [query.data, entries],
  )

  /** A failed update would block a new one, so it is retried or discarded first. */
  function canUpdate(task: TaskView): boolean {
    return (isAdmin || task.assigneeEmployeeId === employeeId) && task.blockedEntries.length === 0
  }

  function renderFooter(task: TaskView): ReactNode {
    if (!isTaskOpen(task) || !canUpdate(task)) return null
    if (task.assigneeEmployeeId === null) return <AssignTaskButton task={task} />
    return <TaskProgressButtons task={task} />
  }

  return (
    <RecordScreen
      title="Task"
      query={{ ...query, data }}
      inlineRecordId={taskId}
      renderActions={(task) => isAdmin && isTaskOpen(task) && <TaskAdminMenu task={task} />}
      renderFooter={renderFooter}
    >
      {(task) => <TaskDetails task={task} canUpdate={canUpdate(task)} />}
    </RecordScreen>
  )
}
