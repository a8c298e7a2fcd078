import type { ScreenDefinition } from "@/lib/routes"
import { NotificationsScreen } from "./notifications-screen"
import { RecordLinkScreen } from "./record-link-screen"

export const notificationScreens: ScreenDefinition[] = [
  { name: "Notifications", component: NotificationsScreen },
  { name: "RecordLink", component: RecordLinkScreen },
]
