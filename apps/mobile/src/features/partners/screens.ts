import type { ScreenDefinition } from "@/lib/routes"

export const partnerScreens: ScreenDefinition[] = []
