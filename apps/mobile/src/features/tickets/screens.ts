import type { ScreenDefinition } from "@/lib/routes"

export const ticketScreens: ScreenDefinition[] = []
