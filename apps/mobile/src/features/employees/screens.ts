import type { ScreenDefinition } from "@/lib/routes"
import { EmployeeFormScreen } from "./employee-form-screen"
import { EmployeeScreen } from "./employee-screen"
import { EmployeesScreen } from "./employees-screen"

export const employeeScreens: ScreenDefinition[] = [
  { name: "Employees", component: EmployeesScreen, roles: ["admin"] },
  { name: "Employee", component: EmployeeScreen, roles: ["admin"] },
  { name: "EmployeeForm", component: EmployeeFormScreen, isForm: true, roles: ["admin"] },
]
