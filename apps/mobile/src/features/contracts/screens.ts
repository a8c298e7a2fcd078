import type { ScreenDefinition } from "@/lib/routes"
import { ContractFormScreen } from "./contract-form-screen"
import { ContractScreen } from "./contract-screen"
import { ContractTerminationScreen } from "./contract-termination-screen"
import { ContractsScreen } from "./contracts-screen"
import { OwnContractsScreen } from "./own-contracts-screen"
import { RetrofitFormScreen } from "./retrofit-form-screen"

export const contractScreens: ScreenDefinition[] = [
  { name: "Contracts", component: ContractsScreen, roles: ["admin"] },
  { name: "Contracts", component: OwnContractsScreen, roles: ["partner"] },
  { name: "Contract", component: ContractScreen, roles: ["admin", "partner"] },
  { name: "ContractForm", component: ContractFormScreen, isForm: true, roles: ["admin"] },
  {
    name: "ContractTermination",
    component: ContractTerminationScreen,
    isForm: true,
    roles: ["admin"],
  },
  { name: "RetrofitForm", component: RetrofitFormScreen, isForm: true, roles: ["admin"] },
]
