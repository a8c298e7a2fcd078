import type { ScreenDefinition } from "@/lib/routes"
import { CenterFormScreen } from "./center-form-screen"
import { CenterScreen } from "./center-screen"
import { CentersScreen } from "./centers-screen"

export const centerScreens: ScreenDefinition[] = [
  { name: "Centers", component: CentersScreen, roles: ["admin"] },
  { name: "Center", component: CenterScreen, roles: ["admin"] },
  { name: "CenterForm", component: CenterFormScreen, isForm: true, roles: ["admin"] },
]
