import type { ScreenDefinition } from "@/lib/routes"
import { SyncScreen } from "./sync-screen"

export const syncScreens: ScreenDefinition[] = [{ name: "Sync", component: SyncScreen }]
