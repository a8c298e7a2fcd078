import type { ScreenDefinition } from "@/lib/routes"

export const taskScreens: ScreenDefinition[] = []
