import { useNavigation } from "@react-navigation/native"
import type { ReactNode } from "react"
import type { ChecklistSummary } from "@/api/schema"
import { ActionMenu } from "@/components/ui/action-sheet"
import { ConfirmSheet } from "@/components/ui/confirm-sheet"
import { HeaderTextButton } from "@/components/ui/screen"
import { useApiAction } from "@/components/ui/use-api-action"
import { useDisclosure } from "@/lib/use-disclosure"
import { formatChecklistTitle } from "./checklist-labels"
import { deleteChecklist } from "./checklist-queries"

export function ChecklistAdminMenu({ checklist }: { checklist: ChecklistSummary }): ReactNode {
  const navigation = useNavigation()
  const deletionSheet = useDisclosure()
  const deletion = useApiAction(deleteChecklist, "Checklist deleted")

  // Navigating back first keeps the screen from refetching the deleted checklist.
  function deleteDraft(): void {
    navigation.goBack()
    void deletion.runAction(checklist.id)
  }

  return (
    <>
      <HeaderTextButton
        label="Edit"
        onPress={() => navigation.navigate("ChecklistForm", { checklistId: checklist.id })}
      />
      <ActionMenu
        title={formatChecklistTitle(checklist)}
        actions={[
          checklist.status === "draft" && {
            icon: "trash-outline",
            label: "Delete checklist",
            caption: "This handover is no longer planned",
            isDestructive: true,
            onPress: deletionSheet.open,
          },
        ]}
      />
      <ConfirmSheet
        disclosure={deletionSheet}
        title="Delete this checklist?"
        message="It leaves everyone’s list, along with its points. This cannot be undone."
        confirmLabel="Yes, delete it"
        onConfirm={deleteDraft}
      />
    </>
  )
}
