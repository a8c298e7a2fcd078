import type { ScreenDefinition } from "@/lib/routes"

export const syncScreens: ScreenDefinition[] = []
