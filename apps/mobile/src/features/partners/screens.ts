import type { ScreenDefinition } from "@/lib/routes"
import { PartnerFormScreen } from "./partner-form-screen"
import { PartnerScreen } from "./partner-screen"
import { PartnerUserFormScreen } from "./partner-user-form-screen"
import { PartnersScreen } from "./partners-screen"
import { PremisesFormScreen } from "./premises-form-screen"
import { PremisesListScreen } from "./premises-list-screen"
import { PremisesScreen } from "./premises-screen"

export const partnerScreens: ScreenDefinition[] = [
  { name: "Partners", component: PartnersScreen, roles: ["admin"] },
  { name: "Partner", component: PartnerScreen, roles: ["admin", "employee"] },
  { name: "PartnerForm", component: PartnerFormScreen, isForm: true, roles: ["admin"] },
  { name: "PartnerUserForm", component: PartnerUserFormScreen, isForm: true, roles: ["admin"] },
  { name: "PremisesList", component: PremisesListScreen, roles: ["admin"] },
  { name: "Premises", component: PremisesScreen, roles: ["admin", "employee"] },
  { name: "PremisesForm", component: PremisesFormScreen, isForm: true, roles: ["admin"] },
]
