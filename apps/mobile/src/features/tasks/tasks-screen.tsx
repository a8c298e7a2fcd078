import { useNavigation } from "@react-navigation/native"
import { type ReactNode, useState } from "react"
import { View } from "react-native"
import { useRecordQuery } from "@/api/queries"
import type { TaskCounts, TaskStatusFilter } from "@/api/schema"
import { useCurrentCenter, useCurrentUser } from "@/api/session-context"
import { type ChipOption, Chips } from "@/components/ui/chips"
import { PagedList } from "@/components/ui/paged-list"
import { Screen } from "@/components/ui/screen"
import { type TabOption, Tabs } from "@/components/ui/tabs"
import { useFilteredList } from "@/components/ui/use-filtered-list"
import { getCenterToday } from "@/lib/dates"
import type { TaskListParams } from "@/lib/routes"
import { useListParams } from "@/lib/use-list-params"
import { defineTaskCountsQuery, defineTaskListQuery } from "./task-queries"
import { TaskRow } from "./task-row"
import { matchesTaskFilter, TASK_STATUSES } from "./task-status"

const SCOPE_OPTIONS: ChipOption<boolean>[] = [
  { value: true, label: "Mine" },
  { value: false, label: "All" },
]

const EMPTY_TITLES: Record<TaskStatusFilter, string> = {
  open: "No open tasks",
  today: "Nothing due today",
  overdue: "Nothing is overdue",
  unassigned: "No unassigned tasks",
  pending: "No pending tasks",
  in_progress: "No tasks in progress",
  done: "No finished tasks yet",
  cancelled: "No cancelled tasks",
}

function getTaskTabs(counts: TaskCounts | undefined): TabOption<TaskStatusFilter>[] {
  return [
    { value: "open", label: "Open", count: counts?.open },
    { value: "today", label: "Today", count: counts?.today },
    { value: "overdue", label: "Overdue", count: counts?.overdue },
    { value: "unassigned", label: "Unassigned", count: counts?.unassigned },
    { value: "pending", label: TASK_STATUSES.pending.label, count: counts?.pending },
    { value: "in_progress", label: TASK_STATUSES.in_progress.label, count: counts?.inProgress },
    { value: "done", label: TASK_STATUSES.done.label },
    { value: "cancelled", label: TASK_STATUSES.cancelled.label },
  ]
}

export function TasksScreen(): ReactNode {
  const { params, revision } = useListParams<TaskListParams>()
  // The key discards the user's own filters when new params arrive.
  return <TaskList key={revision} params={params} />
}

function TaskList({ params }: { params: TaskListParams }): ReactNode {
  const { navigate } = useNavigation()
  const isAdmin = useCurrentUser().role === "admin"
  const today = getCenterToday(useCurrentCenter().timezone)
  const [status, setStatus] = useState(params?.status ?? "open")
  const [isMine, setIsMine] = useState(params?.mine ?? !isAdmin)
  const countsQuery = useRecordQuery(defineTaskCountsQuery(isMine))
  const listQuery = useFilteredList(
    defineTaskListQuery(status, isMine),
    defineTaskListQuery("open", isMine),
    (task) => matchesTaskFilter(task, status, today),
  )
  const refetch = (): Promise<unknown> => Promise.all([listQuery.refetch(), countsQuery.refetch()])
  const tabs = getTaskTabs(countsQuery.data).filter(
    ({ value }) => !isMine || value !== "unassigned",
  )

  function changeScope(nextIsMine: boolean): void {
    setIsMine(nextIsMine)
    if (nextIsMine && status === "unassigned") setStatus("open")
  }

  return (
    <Screen
      title="Tasks"
      actions={
        <View className="pr-3">
          <Chips
            label="Whose tasks"
            options={SCOPE_OPTIONS}
            value={isMine}
            onChange={changeScope}
          />
        </View>
      }
    >
      <PagedList
        query={{ ...listQuery, refetch }}
        getKey={(task) => task.id}
        renderItem={(task) => <TaskRow task={task} />}
        filters={<Tabs options={tabs} value={status} onChange={setStatus} />}
        emptyState={{
          icon: "checkbox-outline",
          title: EMPTY_TITLES[status],
          message: isMine
            ? "Work that is assigned to you appears here."
            : "Work that is planned for the team appears here.",
          action: isAdmin ? { label: "New task", onPress: () => navigate("TaskForm") } : undefined,
        }}
      />
    </Screen>
  )
}
