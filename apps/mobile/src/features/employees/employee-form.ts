import { z } from "zod"
import { INPUT_LIMITS } from "@/api/input-limits.gen"
import { createTextSchema, emailSchema } from "@/lib/field-schemas"
import type { EmployeeDetails } from "./employee-queries"

const LIMITS = INPUT_LIMITS.EmployeeInput

export const employeeSchema = z.object({
  fullName: createTextSchema(LIMITS.fullName, "Enter their name."),
  email: emailSchema,
  position: createTextSchema(LIMITS.position),
  department: createTextSchema(LIMITS.department),
  phone: createTextSchema(LIMITS.phone),
  role: z.enum(["employee", "admin"]),
  canAnswerMessages: z.boolean(),
  active: z.boolean(),
  version: z.number(),
})

export function toEmployeeFormValues(
  employee: Partial<EmployeeDetails> = {},
): z.input<typeof employeeSchema> {
  return {
    fullName: employee.fullName ?? "",
    email: employee.email ?? "",
    position: employee.position ?? "",
    department: employee.department ?? "",
    phone: employee.phone ?? "",
    role: employee.role ?? "employee",
    canAnswerMessages: employee.canAnswerMessages ?? false,
    active: employee.active ?? true,
    version: employee.version ?? 0,
  }
}
