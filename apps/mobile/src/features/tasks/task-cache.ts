import type { Task } from "@/api/schema"
import { homeQuery } from "@/features/home/home-queries"
import type { CenterCache } from "@/offline/center-cache"
import type { Prefetcher } from "@/offline/use-prefetch"
import {
  defineTaskCountsQuery,
  defineTaskListQuery,
  defineTaskQuery,
  TASK_LIST_KEY,
} from "./task-queries"

const OWN_TASK_PAGE_COUNT = 5

/** Caches the user's open tasks, each for its detail screen too, and the first page of the center's. */
export async function prefetchTasks(prefetcher: Prefetcher): Promise<void> {
  const [ownTasks] = await Promise.all([
    prefetcher.prefetchList(defineTaskListQuery("open", true), OWN_TASK_PAGE_COUNT),
    prefetcher.prefetchList(defineTaskListQuery("open", false)),
    prefetcher.prefetchRecord(defineTaskCountsQuery(true)),
    prefetcher.prefetchRecord(defineTaskCountsQuery(false)),
  ])
  for (const task of ownTasks) prefetcher.setRecord(defineTaskQuery(task.id), task)
}

export function cacheUpdatedTask(cache: CenterCache, updatedTask: Task): void {
  const replaceTask = (tasks: Task[]): Task[] =>
    tasks.map((task) => (task.id === updatedTask.id ? updatedTask : task))

  cache.setRecord(defineTaskQuery(updatedTask.id), updatedTask)
  cache.updateLists(TASK_LIST_KEY, replaceTask)
  cache.updateRecord(homeQuery, (home) => ({ ...home, tasks: replaceTask(home.tasks) }))
}
