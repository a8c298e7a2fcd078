import type { ScreenDefinition } from "@/lib/routes"

export const notificationScreens: ScreenDefinition[] = []
