import { z } from "zod"
import { INPUT_LIMITS } from "@/api/input-limits.gen"
import type { Priority, Task, TaskType, Ticket } from "@/api/schema"
import { addCalendarDays } from "@/lib/dates"
import { createTextSchema, optionalSelectionSchema } from "@/lib/field-schemas"
import { toSelectOption } from "@/lib/options"

const LIMITS = INPUT_LIMITS.TaskInput

const DAYS_UNTIL_DUE: Record<Priority, number> = { urgent: 0, high: 0, normal: 1, low: 7 }

export const taskSchema = z.object({
  title: createTextSchema(LIMITS.title, "Say what needs to be done."),
  type: z.custom<TaskType>(),
  assigneeEmployeeId: optionalSelectionSchema,
  dueDate: z.string(),
  priority: z.custom<Priority>(),
  description: createTextSchema(LIMITS.description),
  version: z.number(),
})

export type TaskFormValues = z.input<typeof taskSchema>

type TaskSource = Partial<Pick<Ticket, "title" | "description" | "category" | "priority">>

/** Prefills a new task from a ticket or from route params; the priority sets the due date. */
export function getNewTaskValues(
  { title = "", description = "", category, priority = "normal" }: TaskSource,
  today: string,
): TaskFormValues {
  return {
    title,
    description,
    priority,
    type: category === "administrative" ? "administrative" : "operational",
    assigneeEmployeeId: null,
    dueDate: addCalendarDays(today, DAYS_UNTIL_DUE[priority]),
    version: 0,
  }
}

export function toTaskFormValues(task: Task): TaskFormValues {
  const { title, description, priority, type, dueDate, version } = task
  const assignee = toSelectOption(task.assigneeEmployeeId, task.assigneeName)
  return { title, description, priority, type, dueDate, version, assigneeEmployeeId: assignee }
}
