import type { ApiScope, PagedQueryDefinition, RecordQueryDefinition } from "@/api/queries"
import type { Task, TaskCounts, TaskInput, TaskPatch, TaskStatusFilter } from "@/api/schema"
import type { ApiCall } from "@/api/transport"

export const TASK_LIST_KEY = ["tasks", "list"]

export function defineTaskListQuery(
  status: TaskStatusFilter,
  mine: boolean,
  q?: string,
): PagedQueryDefinition<Task> {
  return {
    key: [...TASK_LIST_KEY, { status, mine, q }],
    fetchPage: ({ api, centerId }, cursor) =>
      api.GET("/centers/{centerId}/tasks", {
        params: { path: { centerId }, query: { status, mine, q, cursor } },
      }),
  }
}

export function defineTaskCountsQuery(
  mine: boolean,
  q?: string,
): RecordQueryDefinition<TaskCounts> {
  return {
    key: ["tasks", "counts", { mine, q }],
    fetchRecord: ({ api, centerId }) =>
      api.GET("/centers/{centerId}/task-counts", {
        params: { path: { centerId }, query: { mine, q } },
      }),
  }
}

export function defineTaskQuery(taskId: string): RecordQueryDefinition<Task> {
  return {
    key: ["tasks", taskId],
    fetchRecord: ({ api, centerId }) =>
      api.GET("/centers/{centerId}/tasks/{taskId}", { params: { path: { centerId, taskId } } }),
  }
}

export function createTask(
  { api, centerId }: ApiScope,
  { idempotencyKey, ...body }: TaskInput & { idempotencyKey: string },
): ApiCall<Task> {
  return api.POST("/centers/{centerId}/tasks", {
    params: { path: { centerId }, header: { "Idempotency-Key": idempotencyKey } },
    body,
  })
}

export function updateTask(
  { api, centerId }: ApiScope,
  { taskId, ...body }: TaskPatch & { taskId: string },
): ApiCall<Task> {
  return api.PATCH("/centers/{centerId}/tasks/{taskId}", {
    params: { path: { centerId, taskId } },
    body,
  })
}

export function cancelTask({ api, centerId }: ApiScope, taskId: string): ApiCall<Task> {
  return api.POST("/centers/{centerId}/tasks/{taskId}/cancel", {
    params: { path: { centerId, taskId } },
  })
}
