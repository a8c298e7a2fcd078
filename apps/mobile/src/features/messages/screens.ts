import type { ScreenDefinition } from "@/lib/routes"

export const messageScreens: ScreenDefinition[] = []
