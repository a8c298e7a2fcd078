import type { ReactNode } from "react"
import type { Account } from "@/api/schema"
import { Row } from "@/components/ui/row"
import { Section } from "@/components/ui/section"
import { Text } from "@/components/ui/text"
import { InitialsTile } from "@/components/ui/tile"
import { AccountActionSheet } from "@/features/auth/account-actions"
import { ACCOUNT_STATUSES } from "@/features/auth/account-status"
import { useDisclosure } from "@/lib/use-disclosure"

function PartnerUserRow({
  account,
  isEditable,
}: {
  account: Account
  isEditable: boolean
}): ReactNode {
  const actionSheet = useDisclosure()
  return (
    <>
      <Row
        leading={
          <InitialsTile
            name={account.displayName}
            tint={account.status === "deactivated" ? "muted" : "primary"}
          />
        }
        title={account.displayName}
        caption={account.email}
        captionLineCount={1}
        status={ACCOUNT_STATUSES[account.status]}
        onPress={isEditable ? actionSheet.open : undefined}
      />
      <AccountActionSheet
        account={account}
        disclosure={actionSheet}
        deactivationMessage="They are signed out and can no longer sign in. The store keeps its tickets and messages."
      />
    </>
  )
}

/** A partner's accounts; they are read-only without `onInvite`. */
export function PartnerUsers({
  users,
  onInvite,
}: {
  users: Account[]
  onInvite?: () => void
}): ReactNode {
  return (
    <Section title="Users" action={onInvite && { label: "Invite", onPress: onInvite }}>
      {users.length === 0 && <Text tone="muted">Nobody from this store is on Loggia.</Text>}
      {users.map((account) => (
        <PartnerUserRow key={account.id} account={account} isEditable={onInvite !== undefined} />
      ))}
    </Section>
  )
}
