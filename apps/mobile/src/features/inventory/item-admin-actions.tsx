import { useNavigation } from "@react-navigation/native"
import type { ReactNode } from "react"
import type { InventoryItem } from "@/api/schema"
import { ActionMenu } from "@/components/ui/action-sheet"
import { Button } from "@/components/ui/button"
import { ConfirmSheet } from "@/components/ui/confirm-sheet"
import { HeaderTextButton } from "@/components/ui/screen"
import { useApiAction } from "@/components/ui/use-api-action"
import { useDisclosure } from "@/lib/use-disclosure"
import { updateItem } from "./inventory-queries"

type ItemProps = { item: InventoryItem }

export function RestoreItemButton({ item: { id, version } }: ItemProps): ReactNode {
  const { runAction, isPending } = useApiAction(updateItem, "Item restored")
  return (
    <Button
      label="Restore item"
      isBusy={isPending}
      onPress={() => runAction({ itemId: id, version, archived: false })}
    />
  )
}

export function ItemAdminMenu({ item: { id, name, archived, version } }: ItemProps): ReactNode {
  const { navigate } = useNavigation()
  const archivingSheet = useDisclosure()
  const { runAction } = useApiAction(updateItem, "Item archived")
  return (
    <>
      <HeaderTextButton
        label="Edit"
        onPress={() => navigate("InventoryItemForm", { itemId: id })}
      />
      <ActionMenu
        title={name}
        actions={[
          !archived && {
            icon: "archive-outline",
            label: "Archive",
            caption: "For items you no longer stock",
            isDestructive: true,
            onPress: archivingSheet.open,
          },
        ]}
      />
      <ConfirmSheet
        disclosure={archivingSheet}
        title="Archive this item?"
        message="It leaves the list and takes no more movements. Its history stays, and you can restore it."
        confirmLabel="Archive item"
        onConfirm={() => runAction({ itemId: id, version, archived: true })}
      />
    </>
  )
}
