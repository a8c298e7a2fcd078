import type { ScreenDefinition } from "@/lib/routes"
import { PremisesFormScreen } from "./premises-form-screen"
import { PremisesListScreen } from "./premises-list-screen"
import { PremisesScreen } from "./premises-screen"

export const premisesScreens: ScreenDefinition[] = [
  { name: "PremisesList", component: PremisesListScreen, roles: ["admin"] },
  { name: "Premises", component: PremisesScreen, roles: ["admin", "employee"] },
  { name: "PremisesForm", component: PremisesFormScreen, isForm: true, roles: ["admin"] },
]
