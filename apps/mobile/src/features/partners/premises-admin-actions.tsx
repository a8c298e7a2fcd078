import { useNavigation } from "@react-navigation/native"
import type { ReactNode } from "react"
import type { Premises } from "@/api/schema"
import { ActionMenu } from "@/components/ui/action-sheet"
import { Button } from "@/components/ui/button"
import { ConfirmSheet } from "@/components/ui/confirm-sheet"
import { HeaderTextButton } from "@/components/ui/screen"
import { SelectSheet } from "@/components/ui/select-sheet"
import { useApiAction } from "@/components/ui/use-api-action"
import { useDisclosure } from "@/lib/use-disclosure"
import { partnerOptions } from "./partner-options"
import { updatePremises } from "./premises-queries"

export function RestorePremisesButton({
  premises: { id, version },
}: {
  premises: Premises
}): ReactNode {
  const { runAction, isPending } = useApiAction(updatePremises, "Unit restored")
  return (
    <Button
      label="Restore unit"
      isBusy={isPending}
      onPress={() => runAction({ premisesId: id, version, archived: false })}
    />
  )
}

export function MovePartnerInButton({
  premises: { id, version, unitCode },
}: {
  premises: Premises
}): ReactNode {
  const { navigate } = useNavigation()
  const partnerSheet = useDisclosure()
  const { runAction, isPending } = useApiAction(updatePremises, "Partner moved in")

  function openPartnerForm(): void {
    partnerSheet.close()
    navigate("PartnerForm")
  }

  return (
    <>
      <Button label="Move a partner in" isBusy={isPending} onPress={partnerSheet.open} />
      <SelectSheet
        disclosure={partnerSheet}
        title={`Who moves into ${unitCode}?`}
        source={{
          ...partnerOptions,
          emptyState: {
            ...partnerOptions.emptyState,
            message: "Add the store first, then move it in.",
            action: { label: "New partner", onPress: openPartnerForm },
          },
        }}
        selectedId={undefined}
        onSelect={(option) => runAction({ premisesId: id, version, partnerId: option?.id })}
      />
    </>
  )
}

export function PremisesAdminMenu({ premises }: { premises: Premises }): ReactNode {
  const { id: premisesId, version, unitCode, partnerName } = premises
  const { navigate } = useNavigation()
  const moveOutSheet = useDisclosure()
  const archivingSheet = useDisclosure()
  const moveOut = useApiAction(updatePremises, "Partner moved out")
  const archiving = useApiAction(updatePremises, "Unit archived")
  const isOccupied = premises.partnerId !== null
  return (
    <>
      <HeaderTextButton label="Edit" onPress={() => navigate("PremisesForm", { premisesId })} />
      <ActionMenu
        title={`Unit ${unitCode}`}
        actions={[
          isOccupied && {
            icon: "log-out-outline",
            label: "Move out",
            caption: `${partnerName} leaves this unit`,
            isDestructive: true,
            onPress: moveOutSheet.open,
          },
          !isOccupied &&
            !premises.archived && {
              icon: "archive-outline",
              label: "Archive unit",
              caption: "You no longer lease it",
              isDestructive: true,
              onPress: archivingSheet.open,
            },
        ]}
      />
      <ConfirmSheet
        disclosure={moveOutSheet}
        title={`Move the partner out of ${unitCode}?`}
        message="The unit becomes vacant, and the store can no longer open tickets for it. Its contracts and past tickets stay as they are."
        confirmLabel="Yes, move out"
        onConfirm={() => moveOut.runAction({ premisesId, version, partnerId: null })}
      />
      <ConfirmSheet
        disclosure={archivingSheet}
        title={`Archive ${unitCode}?`}
        message="It is no longer offered for new tickets, checklists or contracts. Its history stays, and you can restore it."
        confirmLabel="Yes, archive it"
        onConfirm={() => archiving.runAction({ premisesId, version, archived: true })}
      />
    </>
  )
}
