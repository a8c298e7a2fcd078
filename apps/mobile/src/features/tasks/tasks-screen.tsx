import { useNavigation } from "@react-navigation/native"
import { type ReactNode, useState } from "react"
import { View } from "react-native"
import type { TaskCounts, TaskStatusFilter } from "@/api/schema"
import { useCurrentCenter, useCurrentUser } from "@/api/session-context"
import { type ChipOption, Chips } from "@/components/ui/chips"
import { PagedList } from "@/components/ui/paged-list"
import { Screen } from "@/components/ui/screen"
import { SearchField, SearchToggle, useSearch } from "@/components/ui/search-field"
import { type TabOption, Tabs } from "@/components/ui/tabs"
import { useCountedList } from "@/components/ui/use-counted-list"
import { useFilteredList } from "@/components/ui/use-filtered-list"
import { getCenterToday } from "@/lib/dates"
import { toChoiceOptions } from "@/lib/options"
import type { TaskListParams } from "@/lib/routes"
import { formatLimitedCount } from "@/lib/text"
import { useListParams } from "@/lib/use-list-params"
import { defineTaskCountsQuery, defineTaskListQuery } from "./task-queries"
import { TaskRow } from "./task-row"
import { matchesTaskFilter, matchesTaskSearch, TASK_STATUSES } from "./task-status"

const SCOPE_OPTIONS: ChipOption<boolean>[] = [
  { value: true, label: "Mine" },
  { value: false, label: "All" },
]

/** The chips share the header with the title and the search button. */
const MAX_SCOPE_FONT_SCALE = 1.15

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

const TASK_TABS: TabOption<TaskStatusFilter>[] = [
  { value: "open", label: "Open" },
  { value: "today", label: "Today" },
  { value: "overdue", label: "Overdue" },
  { value: "unassigned", label: "Unassigned" },
  ...toChoiceOptions(TASK_STATUSES),
]

/** The server stops counting done and cancelled tasks above this number. */
const MAX_FINISHED_COUNT = 999

function toTabCounts(counts: TaskCounts): Record<TaskStatusFilter, number | string> {
  return {
    ...counts,
    in_progress: counts.inProgress,
    done: formatLimitedCount(counts.done, MAX_FINISHED_COUNT),
    cancelled: formatLimitedCount(counts.cancelled, MAX_FINISHED_COUNT),
  }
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
  const [isSearching, setIsSearching] = useState(false)
  const search = useSearch()
  const { query, counts } = useCountedList(
    useFilteredList(
      defineTaskListQuery(status, isMine, search.term),
      defineTaskListQuery("open", isMine),
      (task) => matchesTaskFilter(task, status, today) && matchesTaskSearch(task, search.term),
    ),
    defineTaskCountsQuery(isMine, search.term),
  )
  const tabs = TASK_TABS.filter(({ value }) => !isMine || value !== "unassigned")

  function toggleSearch(): void {
    search.setTerm(undefined)
    setIsSearching(!isSearching)
  }

  function changeScope(nextIsMine: boolean): void {
    setIsMine(nextIsMine)
    if (nextIsMine && status === "unassigned") setStatus("open")
  }

  return (
    <Screen
      title="Tasks"
      actions={
        <>
          <View className="mr-1">
            <Chips
              label="Whose tasks"
              options={SCOPE_OPTIONS}
              value={isMine}
              maxFontScale={MAX_SCOPE_FONT_SCALE}
              onChange={changeScope}
            />
          </View>
          <SearchToggle isSearching={isSearching} onPress={toggleSearch} />
        </>
      }
    >
      <PagedList
        query={query}
        getKey={(task) => task.id}
        renderItem={(task) => <TaskRow task={task} />}
        filters={
          <>
            {isSearching && (
              <SearchField search={search} placeholder="Title, person, unit or ticket" autoFocus />
            )}
            <Tabs
              options={tabs}
              counts={counts && toTabCounts(counts)}
              value={status}
              onChange={setStatus}
            />
          </>
        }
        activeFilter={search.activeFilter}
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
