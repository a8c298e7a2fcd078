import { useNavigation } from "@react-navigation/native"
import type { ReactNode } from "react"
import type { Partner } from "@/api/schema"
import { ActionMenu } from "@/components/ui/action-sheet"
import { Button } from "@/components/ui/button"
import { ConfirmSheet } from "@/components/ui/confirm-sheet"
import { HeaderTextButton } from "@/components/ui/screen"
import { useApiAction } from "@/components/ui/use-api-action"
import { useDisclosure } from "@/lib/use-disclosure"
import { updatePartner } from "./partner-queries"

export function RestorePartnerButton({
  partner: { id, version },
}: {
  partner: Partner
}): ReactNode {
  const { runAction, isPending } = useApiAction(updatePartner, "Partner restored")
  return (
    <Button
      label="Restore partner"
      isBusy={isPending}
      onPress={() => runAction({ partnerId: id, version, archived: false })}
    />
  )
}

export function PartnerAdminMenu({ partner }: { partner: Partner }): ReactNode {
  const { id: partnerId, version, companyName } = partner
  const { navigate } = useNavigation()
  const archivingSheet = useDisclosure()
  const archiving = useApiAction(updatePartner, "Partner archived")
  return (
    <>
      <HeaderTextButton label="Edit" onPress={() => navigate("PartnerForm", { partnerId })} />
      <ActionMenu
        title={companyName}
        actions={[
          !partner.archived && {
            icon: "archive-outline",
            label: "Archive partner",
            caption: "The store has left the center",
            isDestructive: true,
            onPress: archivingSheet.open,
          },
        ]}
      />
      <ConfirmSheet
        disclosure={archivingSheet}
        title={`Archive ${companyName}?`}
        message="Its units become vacant, its users are deactivated, and its places at coming events are cancelled. Its tickets and contracts stay."
        confirmLabel="Yes, archive it"
        onConfirm={() => archiving.runAction({ partnerId, version, archived: true })}
      />
    </>
  )
}
