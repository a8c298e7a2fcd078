import type { ReactNode } from "react"
import { View } from "react-native"
import { Button } from "./button"
import { Sheet, type SheetDisclosure } from "./sheet"
import { Text } from "./text"

type ConfirmSheetProps = {
  disclosure: SheetDisclosure
  title: string
  /** The consequence of confirming. */
  message: string
  confirmLabel: string
  cancelLabel?: string
  isDestructive?: boolean
  onConfirm: () => void
}

/** Asks before an action; it closes itself and then calls `onConfirm`, once. */
export function ConfirmSheet({
  disclosure,
  title,
  message,
  confirmLabel,
  cancelLabel = "Not now",
  isDestructive = true,
  onConfirm,
}: ConfirmSheetProps): ReactNode {
  function confirmAction(): void {
    if (!disclosure.isOpen) return
    disclosure.close()
    onConfirm()
  }

  return (
    <Sheet disclosure={disclosure} title={title}>
      <Text tone="muted">{message}</Text>
      <View className="mt-6 gap-3">
        <Button
          label={confirmLabel}
          variant={isDestructive ? "danger" : "primary"}
          onPress={confirmAction}
        />
        <Button label={cancelLabel} variant="secondary" onPress={disclosure.close} />
      </View>
    </Sheet>
  )
}
