import { cx } from "class-variance-authority"
import type { ReactNode } from "react"
import { View } from "react-native"
import { Button } from "./button"
import { Icon, type IconName } from "./icon"
import { Text } from "./text"
import { TINT_CLASSES, type Tint } from "./tile"

export type EmptyStateProps = {
  icon: IconName
  title: string
  message: string
  tint?: Tint
  action?: { label: string; onPress: () => void }
}

/** Stands in for content that is empty, filtered out, missing or failed. */
export function EmptyState({
  icon,
  title,
  message,
  tint = "primary",
  action,
}: EmptyStateProps): ReactNode {
  return (
    <View className="items-center px-2 py-12">
      <View
        className={cx(
          "mb-4 h-[72px] w-[72px] items-center justify-center rounded-full",
          TINT_CLASSES[tint],
        )}
      >
        <Icon name={icon} size={32} tone={tint} />
      </View>
      <Text role="heading" variant="heading" className="text-center">
        {title}
      </Text>
      <Text tone="muted" className="mt-1 max-w-[300px] text-center">
        {message}
      </Text>
      {action && <Button {...action} variant="secondary" className="mt-6 min-w-40" />}
    </View>
  )
}
