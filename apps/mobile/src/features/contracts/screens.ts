import type { ScreenDefinition } from "@/lib/routes"

export const contractScreens: ScreenDefinition[] = []
