import type { ReactNode } from "react"
import { useDisclosure } from "@/lib/use-disclosure"
import { IconButton } from "./button"
import type { IconName } from "./icon"
import { Row } from "./row"
import { Sheet, type SheetDisclosure } from "./sheet"
import { IconTile } from "./tile"

export type SheetAction = {
  icon: IconName
  label: string
  caption?: string
  isDestructive?: boolean
  onPress: () => void
}

type ActionSheetProps = { disclosure: SheetDisclosure; title: string; actions: SheetAction[] }

export function ActionSheet({ disclosure, title, actions }: ActionSheetProps): ReactNode {
  return (
    <Sheet disclosure={disclosure} title={title}>
      {actions.map((action) => (
        <Row
          key={action.label}
          leading={
            <IconTile icon={action.icon} tint={action.isDestructive ? "danger" : "primary"} />
          }
          title={action.label}
          caption={action.caption}
          onPress={() => {
            disclosure.close()
            action.onPress()
          }}
        />
      ))}
    </Sheet>
  )
}

type ActionMenuProps = { title: string; actions: (SheetAction | false)[] }

/** A header's "More actions" button with its sheet; nothing when no action applies. */
export function ActionMenu({ title, actions }: ActionMenuProps): ReactNode {
  const disclosure = useDisclosure()
  const availableActions = actions.filter((action) => action !== false)
  if (availableActions.length === 0) return null
  return (
    <>
      <IconButton icon="ellipsis-horizontal" label="More actions" onPress={disclosure.open} />
      <ActionSheet disclosure={disclosure} title={title} actions={availableActions} />
    </>
  )
}
