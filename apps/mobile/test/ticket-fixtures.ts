import type {
  Task,
  TaskInput,
  TaskUpdateInput,
  Ticket,
  TicketInput,
  TicketSummary,
} from "@/api/schema"
import { getCenterToday } from "@/lib/dates"
import type { TestClient } from "./api-server"

/** Creates a ticket: a partner's for its first unit, or an internal one without premises. */
export async function createTicket(
  { api, path, user }: TestClient,
  overrides: Partial<TicketInput> = {},
): Promise<Ticket> {
  const { data: premises } = await api.GET("/centers/{centerId}/premises", { params: { path } })
  const body: TicketInput = {
    category: "maintenance",
    title: "Door handle is loose",
    premisesId: user.partnerId ? premises.items[0].id : null,
    ...overrides,
  }
  return (await api.POST("/centers/{centerId}/tickets", { params: { path }, body })).data
}

export async function getTicket({ api, path }: TestClient, ticketId: string): Promise<Ticket> {
  const params = { path: { ...path, ticketId } }
  return (await api.GET("/centers/{centerId}/tickets/{ticketId}", { params })).data
}

export async function searchTickets(
  { api, path }: TestClient,
  q: string,
): Promise<TicketSummary[]> {
  const { data } = await api.GET("/centers/{centerId}/tickets", { params: { path, query: { q } } })
  return data.items
}

/** Creates a task that is due today. */
export async function createTask(
  { api, path, user }: TestClient,
  assignee: TestClient | null,
  overrides: Partial<TaskInput> = {},
): Promise<Task> {
  const body: TaskInput = {
    type: "operational",
    title: "Tighten the door handle",
    dueDate: getCenterToday(user.centers[0].timezone),
    assigneeEmployeeId: assignee?.user.employeeId,
    ...overrides,
  }
  return (await api.POST("/centers/{centerId}/tasks", { params: { path }, body })).data
}

export async function getTask({ api, path }: TestClient, taskId: string): Promise<Task> {
  const params = { path: { ...path, taskId } }
  return (await api.GET("/centers/{centerId}/tasks/{taskId}", { params })).data
}

export async function createTaskUpdate(
  { api, path }: TestClient,
  taskId: string,
  body: TaskUpdateInput,
): Promise<void> {
  const params = { path: { ...path, taskId } }
  await api.POST("/centers/{centerId}/tasks/{taskId}/updates", { params, body })
}

export async function cancelTask({ api, path }: TestClient, taskId: string): Promise<void> {
  const params = { path: { ...path, taskId } }
  await api.POST("/centers/{centerId}/tasks/{taskId}/cancel", { params })
}
