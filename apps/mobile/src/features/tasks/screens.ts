import type { ScreenDefinition } from "@/lib/routes"
import { TaskFormScreen } from "./task-form-screen"
import { TaskScreen } from "./task-screen"
import { TaskUpdateScreen } from "./task-update-screen"

export const taskScreens: ScreenDefinition[] = [
  { name: "Task", component: TaskScreen, roles: ["admin", "employee"] },
  { name: "TaskForm", component: TaskFormScreen, isForm: true, roles: ["admin"] },
  { name: "TaskUpdate", component: TaskUpdateScreen, isForm: true, roles: ["admin", "employee"] },
]
