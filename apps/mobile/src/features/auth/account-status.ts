import type { AccountStatus } from "@/api/schema"
import type { Status } from "@/components/ui/text"

export const ACCOUNT_STATUSES: Record<AccountStatus, Status> = {
  invited: { label: "Invited", tone: "primary" },
  invite_expired: { label: "Invite expired", tone: "warning" },
  invite_revoked: { label: "Invite revoked", tone: "muted" },
  active: { label: "Active", tone: "success" },
  deactivated: { label: "Deactivated", tone: "muted" },
}

export const INVITE_HINT = "The invite goes here, and works for 7 days."

export function hasUnacceptedInvite(status: AccountStatus): boolean {
  return status !== "active" && status !== "deactivated"
}
