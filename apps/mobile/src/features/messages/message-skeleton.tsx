import type { ReactNode } from "react"
import { View } from "react-native"

/** Placeholder bubbles for a conversation that is loading. */
export function MessageSkeleton(): ReactNode {
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Loading"
      className="flex-1 justify-end gap-4 overflow-hidden px-page pb-6"
    >
      <View className="h-16 w-3/4 rounded-button bg-surface" />
      <View className="h-11 w-1/2 self-end rounded-button bg-primary-surface" />
      <View className="h-11 w-3/5 rounded-button bg-surface" />
      <View className="h-16 w-2/3 self-end rounded-button bg-primary-surface" />
    </View>
  )
}
