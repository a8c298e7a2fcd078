import type { ScreenDefinition } from "@/lib/routes"

export const inventoryScreens: ScreenDefinition[] = []
