import type { ReactNode } from "react"
import { Pressable, View } from "react-native"
import { Icon } from "./icon"
import { Text } from "./text"

type OptionRowProps = { label: string; caption?: string; isSelected: boolean; onPress: () => void }

export function OptionRow({ label, caption, isSelected, onPress }: OptionRowProps): ReactNode {
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      className="min-h-14 flex-row items-center gap-3 border-b border-border py-2.5 active:opacity-60"
    >
      <View className="flex-1">
        <Text variant="bodyStrong" tone={isSelected ? "primary" : "default"}>
          {label}
        </Text>
        {caption ? (
          <Text variant="caption" tone="muted">
            {caption}
          </Text>
        ) : null}
      </View>
      {isSelected && <Icon name="checkmark-circle" tone="primary" />}
    </Pressable>
  )
}
