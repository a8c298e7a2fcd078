import type { ScreenDefinition } from "@/lib/routes"
import { ChecklistFormScreen } from "./checklist-form-screen"
import { ChecklistRunScreen } from "./checklist-run-screen"
import { ChecklistScreen } from "./checklist-screen"
import { ChecklistsScreen } from "./checklists-screen"
import { TemplateFormScreen } from "./template-form-screen"
import { TemplatesScreen } from "./templates-screen"

export const checklistScreens: ScreenDefinition[] = [
  { name: "Checklists", component: ChecklistsScreen },
  { name: "Checklist", component: ChecklistScreen },
  { name: "ChecklistForm", component: ChecklistFormScreen, isForm: true, roles: ["admin"] },
  {
    name: "ChecklistRun",
    component: ChecklistRunScreen,
    isForm: true,
    roles: ["admin", "employee"],
  },
  { name: "ChecklistTemplates", component: TemplatesScreen, roles: ["admin"] },
  { name: "ChecklistTemplateForm", component: TemplateFormScreen, isForm: true, roles: ["admin"] },
]
