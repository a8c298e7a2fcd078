import type { Account, StaffRole } from "@/api/schema"
import { formatCount } from "@/lib/text"
import type { EmployeeDetails } from "./employee-queries"

export const ROLE_DESCRIPTIONS: Record<StaffRole, string> = {
  employee: "Works on tasks, checklists and stock",
  admin: "Manages everything at the center",
}

export function toAccount({ userId, fullName, email, accountStatus }: EmployeeDetails): Account {
  return { id: userId, displayName: fullName, email, status: accountStatus }
}

export function describeDeactivation(openTaskCount: number): string {
  const taskNotice =
    openTaskCount === 0
      ? "They have no open tasks here."
      : `${formatCount(openTaskCount, "open task returns", "open tasks return")} to Unassigned.`
  return `They are signed out and can no longer sign in. ${taskNotice}`
}
