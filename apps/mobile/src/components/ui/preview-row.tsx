import type { ReactNode } from "react"
import { Pressable, View } from "react-native"
import { joinCaption } from "@/lib/text"
import { useIsCompact } from "@/theme/use-is-compact"
import { type Status, Text } from "./text"

type PreviewRowProps = {
  leading: ReactNode
  title: string
  preview: string
  time?: string
  status?: Status
  /** Marks the row as unread; screen readers get `label` instead of `marker`. */
  unread?: { label: string; marker: ReactNode }
  onPress: () => void
}

/** A row of an inbox: a title with its time, over the start of a longer text. */
export function PreviewRow({
  leading,
  title,
  preview,
  time,
  status,
  unread,
  onPress,
}: PreviewRowProps): ReactNode {
  const isCompact = useIsCompact()
  const timeText = time ? (
    <Text variant="caption" tone={unread ? "primary" : "muted"}>
      {time}
    </Text>
  ) : null
  return (
    <Pressable
      role="button"
      aria-label={joinCaption(title, unread?.label, preview, status?.label, time)}
      onPress={() => onPress()}
      className="flex-row gap-3 active:opacity-60"
    >
      <View className="pt-3">{leading}</View>
      <View className="min-h-[68px] flex-1 justify-center gap-0.5 border-b border-border py-3">
        <View className="flex-row items-baseline gap-3">
          <Text variant="bodyStrong" className="flex-1">
            {title}
          </Text>
          {!isCompact && timeText}
        </View>
        <View className="flex-row items-start gap-3">
          <Text
            variant="caption"
            tone={unread ? "default" : "muted"}
            numberOfLines={2}
            className="flex-1"
          >
            {preview}
          </Text>
          {unread?.marker}
        </View>
        {status && (
          <Text variant="captionStrong" tone={status.tone}>
            {status.label}
          </Text>
        )}
        {isCompact && timeText}
      </View>
    </Pressable>
  )
}
