import type { ScreenDefinition } from "@/lib/routes"

export const employeeScreens: ScreenDefinition[] = []
