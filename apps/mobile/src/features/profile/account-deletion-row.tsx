import type { ReactNode } from "react"
import { useCurrentCenter, useCurrentUser } from "@/api/session-context"
import { useWriteWithUserReload } from "@/api/user-reload"
import { ConfirmSheet } from "@/components/ui/confirm-sheet"
import { Chevron, Row } from "@/components/ui/row"
import { IconTile } from "@/components/ui/tile"
import { useApiAction } from "@/components/ui/use-api-action"
import { formatDateTime } from "@/lib/dates"
import { useDisclosure } from "@/lib/use-disclosure"
import { requestDeletion, withdrawDeletion } from "./profile-queries"

/** Requests the deletion of the own account, or shows the pending request. */
export function AccountDeletionRow(): ReactNode {
  const { deletionRequestedAt } = useCurrentUser()
  const { timezone } = useCurrentCenter()
  const requestSheet = useDisclosure()
  const request = useApiAction(useWriteWithUserReload(requestDeletion), "Request sent")
  const withdrawal = useApiAction(useWriteWithUserReload(withdrawDeletion), "Request withdrawn")

  if (deletionRequestedAt) {
    return (
      <Row
        leading={<IconTile icon="hourglass-outline" tint="warning" />}
        title="Deletion requested"
        caption={formatDateTime(deletionRequestedAt, timezone)}
        status={{ label: "Withdraw", tone: "primary" }}
        onPress={withdrawal.runAction}
      />
    )
  }
  return (
    <>
      <Row
        leading={<IconTile icon="trash-outline" tint="danger" />}
        title="Delete my account"
        caption="An administrator confirms it"
        trailing={<Chevron />}
        onPress={requestSheet.open}
      />
      <ConfirmSheet
        disclosure={requestSheet}
        title="Ask to delete your account?"
        message="Once an administrator approves, your name and e-mail are erased and you can no longer sign in. Tickets and messages stay with the center. You can withdraw until then."
        confirmLabel="Request deletion"
        onConfirm={request.runAction}
      />
    </>
  )
}
