import type { Center, Role, User } from "@/api/schema"

export const ROLE_LABELS: Record<Role, string> = {
  admin: "Administrator",
  employee: "Employee",
  partner: "Partner",
}

export function canUseMessages(user: User, center: Center): boolean {
  return user.role === "partner" || center.canAnswerMessages
}
