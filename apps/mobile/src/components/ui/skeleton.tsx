import type { ReactNode } from "react"
import { View } from "react-native"

const TITLE_WIDTHS = ["62%", "48%", "70%", "55%", "66%"] as const

/** Placeholder shapes for rows that are loading, optionally under a record's heading. */
export function Skeleton({ hasHeading = false }: { hasHeading?: boolean }): ReactNode {
  return (
    <View accessible role="progressbar" aria-label="Loading">
      {hasHeading && (
        <View className="gap-3 pb-6 pt-3">
          <View className="h-3 w-2/5 rounded-full bg-surface" />
          <View className="h-7 w-4/5 rounded-chip bg-surface" />
          <View className="h-4 w-1/3 rounded-full bg-surface" />
        </View>
      )}
      {TITLE_WIDTHS.map((width) => (
        <View key={width} className="flex-row items-center gap-3">
          <View className="h-11 w-11 rounded-full bg-surface" />
          <View className="h-[68px] flex-1 justify-center gap-2 border-b border-border">
            <View className="h-3.5 rounded-full bg-surface" style={{ width }} />
            <View className="h-3 w-1/3 rounded-full bg-surface" />
          </View>
        </View>
      ))}
    </View>
  )
}
