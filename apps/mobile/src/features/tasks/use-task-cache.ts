import { homeQuery } from "@/api/home-query"
import type { Task } from "@/api/schema"
import { useCurrentUser } from "@/api/session-context"
import type { CenterCache } from "@/offline/center-cache"
import { type Prefetcher, usePrefetch } from "@/offline/use-prefetch"
import { useQueueResponse } from "@/offline/use-queue"
import {
  defineTaskCountsQuery,
  defineTaskListQuery,
  defineTaskQuery,
  TASK_LIST_KEY,
} from "./task-queries"

const PREFETCHED_PAGE_COUNT = 3

/** Caches the user's or the center's open tasks, each for its detail screen too. */
async function prefetchTasks(prefetcher: Prefetcher, isMine: boolean): Promise<void> {
  const tasks = await prefetcher.prefetchList(
    defineTaskListQuery("open", isMine),
    PREFETCHED_PAGE_COUNT,
  )
  // An await before this line would let the list overwrite the response of a queued update.
  for (const task of tasks) prefetcher.setRecord(defineTaskQuery(task.id), task)
  await prefetcher.prefetchRecord(defineTaskCountsQuery(isMine))
}

function cacheUpdatedTask(cache: CenterCache, updatedTask: Task): void {
  const replaceTask = (tasks: Task[]): Task[] =>
    tasks.map((task) => (task.id === updatedTask.id ? updatedTask : task))

  cache.setRecord(defineTaskQuery(updatedTask.id), updatedTask)
  cache.updateLists(TASK_LIST_KEY, replaceTask)
  cache.updateRecord(homeQuery, (home) => ({ ...home, tasks: replaceTask(home.tasks) }))
}

/** Prefetches open tasks for offline use, and caches the responses of their queued updates. */
export function useTaskCache(): void {
  const isStaff = useCurrentUser().role !== "partner"
  usePrefetch(async (prefetcher) => {
    if (isStaff)
      await Promise.all([prefetchTasks(prefetcher, true), prefetchTasks(prefetcher, false)])
  })
  useQueueResponse("createTaskUpdate", cacheUpdatedTask)
}
