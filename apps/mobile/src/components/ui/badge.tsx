import type { ReactNode } from "react"
import { View } from "react-native"
import { formatLimitedCount } from "@/lib/text"
import { Text } from "./text"

const MAX_BADGE_COUNT = 99

/** An unread count; nothing at 0. */
export function Badge({ count }: { count: number }): ReactNode {
  if (count === 0) return null
  return (
    <View className="min-h-5 min-w-5 items-center justify-center rounded-full bg-primary px-1.5">
      <Text variant="label" tone="onPrimary">
        {formatLimitedCount(count, MAX_BADGE_COUNT)}
      </Text>
    </View>
  )
}
