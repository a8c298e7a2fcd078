import type { ScreenDefinition } from "@/lib/routes"

export const premisesScreens: ScreenDefinition[] = []
