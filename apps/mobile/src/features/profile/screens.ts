import type { ScreenDefinition } from "@/lib/routes"

export const profileScreens: ScreenDefinition[] = []
