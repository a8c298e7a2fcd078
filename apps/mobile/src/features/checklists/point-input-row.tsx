import { type ReactNode, useState } from "react"
import { type AccessibilityActionEvent, AccessibilityInfo, View } from "react-native"
import Sortable from "react-native-sortables"
import { IconButton } from "@/components/ui/button"
import { Icon } from "@/components/ui/icon"
import { WrappingInput } from "./wrapping-input"

const MOVE_UP = { name: "moveUp", label: "Move up" }
const MOVE_DOWN = { name: "moveDown", label: "Move down" }

type PointInputRowProps = {
  initialLabel: string
  /** Starts at 1. */
  position: number
  isLast: boolean
  onChangeLabel: (label: string) => void
  onMove: (offset: number) => void
  onRemove: () => void
}

/** An editable point. Screen readers reorder it with the actions of its drag handle. */
export function PointInputRow({
  initialLabel,
  position,
  isLast,
  onChangeLabel,
  onMove,
  onRemove,
}: PointInputRowProps): ReactNode {
  // The grid passes new props one render late, which would move the caret.
  const [label, setLabel] = useState(initialLabel)

  function movePoint({ nativeEvent }: AccessibilityActionEvent): void {
    const offset = nativeEvent.actionName === MOVE_UP.name ? -1 : 1
    onMove(offset)
    AccessibilityInfo.announceForAccessibility(`Moved to position ${position + offset}`)
  }

  return (
    <View className="flex-row items-center rounded-chip bg-background pr-3">
      <Sortable.Handle>
        <View
          accessible
          role="button"
          aria-label={`Reorder point ${position}`}
          accessibilityActions={[
            ...(position > 1 ? [MOVE_UP] : []),
            ...(isLast ? [] : [MOVE_DOWN]),
          ]}
          onAccessibilityAction={movePoint}
          className="h-12 w-12 items-center justify-center"
        >
          <Icon name="reorder-two-outline" tone="muted" />
        </View>
      </Sortable.Handle>
      <View className="flex-1">
        <WrappingInput
          aria-label={`Point ${position}`}
          value={label}
          onChangeText={(text) => {
            setLabel(text)
            onChangeLabel(text)
          }}
          submitBehavior="blurAndSubmit"
          enterKeyHint="done"
          trailing={
            <View className="-mx-3">
              <IconButton
                icon="close-outline"
                tone="muted"
                label={`Remove point ${position}`}
                onPress={onRemove}
              />
            </View>
          }
        />
      </View>
    </View>
  )
}
