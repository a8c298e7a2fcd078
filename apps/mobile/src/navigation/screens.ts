import type { Role } from "@/api/schema"
import { authScreens } from "@/features/auth/screens"
import { centerScreens } from "@/features/centers/screens"
import { checklistScreens } from "@/features/checklists/screens"
import { contractScreens } from "@/features/contracts/screens"
import { employeeScreens } from "@/features/employees/screens"
import { eventScreens } from "@/features/events/screens"
import { inventoryScreens } from "@/features/inventory/screens"
import { messageScreens } from "@/features/messages/screens"
import { notificationScreens } from "@/features/notifications/screens"
import { partnerScreens } from "@/features/partners/screens"
import { profileScreens } from "@/features/profile/screens"
import { syncScreens } from "@/features/sync/screens"
import { taskScreens } from "@/features/tasks/screens"
import { ticketScreens } from "@/features/tickets/screens"
import type { ScreenDefinition } from "@/lib/routes"
import { RoleTabs } from "./role-tabs"

export const SIGNED_OUT_SCREENS = authScreens

const SIGNED_IN_SCREENS: ScreenDefinition[] = [
  { name: "Tabs", component: RoleTabs },
  ...centerScreens,
  ...checklistScreens,
  ...contractScreens,
  ...employeeScreens,
  ...eventScreens,
  ...inventoryScreens,
  ...messageScreens,
  ...notificationScreens,
  ...partnerScreens,
  ...profileScreens,
  ...syncScreens,
  ...taskScreens,
  ...ticketScreens,
]

export function getSignedInScreens(role: Role): ScreenDefinition[] {
  return SIGNED_IN_SCREENS.filter(({ roles }) => roles?.includes(role) ?? true)
}
