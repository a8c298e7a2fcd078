import type { ScreenDefinition } from "@/lib/routes"

export const centerScreens: ScreenDefinition[] = []
