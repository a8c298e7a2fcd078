import type { ScreenDefinition } from "@/lib/routes"

export const checklistScreens: ScreenDefinition[] = []
