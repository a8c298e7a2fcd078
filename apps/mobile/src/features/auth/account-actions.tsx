// What an administrator can do with the account of an employee or of a partner's user.
import type { ReactNode } from "react"
import type { Account } from "@/api/schema"
import { ActionSheet, type SheetAction } from "@/components/ui/action-sheet"
import { Button } from "@/components/ui/button"
import { ConfirmSheet } from "@/components/ui/confirm-sheet"
import { useContactOpener } from "@/components/ui/contact-rows"
import type { SheetDisclosure } from "@/components/ui/sheet"
import { useApiAction } from "@/components/ui/use-api-action"
import { toEmailUrl } from "@/lib/contact-urls"
import { useDisclosure } from "@/lib/use-disclosure"
import { deactivateUser, reactivateUser, resendInvite, revokeInvite } from "./account-queries"

/** Returns the action that lets an account sign in: reactivation, or else a new invite. */
function useAccessAction({ id, status }: Account): SheetAction & { isPending: boolean } {
  const reactivation = useApiAction(reactivateUser, "Account reactivated")
  const invitation = useApiAction(resendInvite, "New invite sent")
  if (status === "deactivated") {
    return {
      icon: "refresh-outline",
      label: "Reactivate",
      caption: "Let them sign in again",
      isPending: reactivation.isPending,
      onPress: () => reactivation.runAction(id),
    }
  }
  return {
    icon: "paper-plane-outline",
    label: "Resend invite",
    caption: "A new link replaces the earlier one",
    isPending: invitation.isPending,
    onPress: () => invitation.runAction(id),
  }
}

/** The main action for an account that cannot sign in. */
export function AccountAccessButton({ account }: { account: Account }): ReactNode {
  const { label, isPending, onPress } = useAccessAction(account)
  return <Button label={label} isBusy={isPending} onPress={onPress} />
}

type AccountActionSheetProps = {
  account: Account
  disclosure: SheetDisclosure
  deactivationMessage: string
}

export function AccountActionSheet({
  account,
  disclosure,
  deactivationMessage,
}: AccountActionSheetProps): ReactNode {
  const openContact = useContactOpener()
  const accessAction = useAccessAction(account)
  const revocation = useApiAction(revokeInvite, "Invite cancelled")
  const deactivation = useApiAction(deactivateUser, "Account deactivated")
  const revocationSheet = useDisclosure()
  const deactivationSheet = useDisclosure()
  const actions: (SheetAction | false)[] = [
    account.status !== "active" && accessAction,
    {
      icon: "mail-outline",
      label: "Write an e-mail",
      caption: account.email,
      onPress: () => openContact(toEmailUrl(account.email)),
    },
    account.status === "invited" && {
      icon: "close-circle-outline",
      label: "Revoke invite",
      caption: "Their link stops working",
      isDestructive: true,
      onPress: revocationSheet.open,
    },
    account.status !== "deactivated" && {
      icon: "person-remove-outline",
      label: "Deactivate",
      caption: "Take away their access",
      isDestructive: true,
      onPress: deactivationSheet.open,
    },
  ]
  return (
    <>
      <ActionSheet
        disclosure={disclosure}
        title={account.displayName}
        actions={actions.filter((action) => action !== false)}
      />
      <ConfirmSheet
        disclosure={revocationSheet}
        title="Revoke this invite?"
        message={`The link sent to ${account.email} stops working. You can send a new one later.`}
        confirmLabel="Yes, revoke it"
        onConfirm={() => revocation.runAction(account.id)}
      />
      <ConfirmSheet
        disclosure={deactivationSheet}
        title={`Deactivate ${account.displayName}?`}
        message={deactivationMessage}
        confirmLabel="Yes, deactivate"
        onConfirm={() => deactivation.runAction(account.id)}
      />
    </>
  )
}
