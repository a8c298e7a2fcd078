import { cx } from "class-variance-authority"
import type { PropsWithChildren, ReactNode } from "react"
import { Pressable, View } from "react-native"
import { useIsCompact } from "@/theme/use-is-compact"
import type { Tone } from "@/theme/use-palette"
import { Badge } from "./badge"
import { Icon, type IconName } from "./icon"
import { type Status, Text } from "./text"

type RowContainerProps = PropsWithChildren<{ onPress?: () => void; className: string }>

function RowContainer({ onPress, className, children }: RowContainerProps): ReactNode {
  if (!onPress) return <View className={className}>{children}</View>
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className={cx(className, "active:opacity-60")}
    >
      {children}
    </Pressable>
  )
}

type RowProps = {
  title: string
  caption?: ReactNode
  /** Truncates the caption, for previews of long text. */
  captionLineCount?: number
  leading?: ReactNode
  /** Shown at the right, or under the caption where the row is too narrow. */
  status?: Status
  trailing?: ReactNode
  onPress?: () => void
}

/** A record in a list. */
export function Row({
  title,
  caption,
  captionLineCount,
  leading,
  status,
  trailing,
  onPress,
}: RowProps): ReactNode {
  const isCompact = useIsCompact()
  const statusText = status && (
    <Text
      variant="captionStrong"
      tone={status.tone}
      className={isCompact ? "" : "max-w-[45%] text-right"}
    >
      {status.label}
    </Text>
  )
  return (
    <RowContainer onPress={onPress} className="flex-row items-center gap-3">
      {leading}
      <View className="min-h-[68px] flex-1 flex-row items-center gap-3 border-b border-border py-3">
        <View className="flex-1">
          <Text variant="bodyStrong">{title}</Text>
          {caption ? (
            <Text variant="caption" tone="muted" numberOfLines={captionLineCount}>
              {caption}
            </Text>
          ) : null}
          {isCompact && statusText}
        </View>
        {!isCompact && statusText}
        {trailing}
      </View>
    </RowContainer>
  )
}

export function Chevron(): ReactNode {
  return <Icon name="chevron-forward" size={20} tone="muted" />
}

type LinkRowProps = {
  icon: IconName
  label: string
  onPress: () => void
  iconTone?: Tone
  badgeCount?: number
}

/** A one-line entry that opens another screen. */
export function LinkRow({
  icon,
  label,
  onPress,
  iconTone = "primary",
  badgeCount = 0,
}: LinkRowProps): ReactNode {
  return (
    <RowContainer onPress={onPress} className="flex-row items-center gap-3">
      <Icon name={icon} size={22} tone={iconTone} />
      <View className="min-h-[52px] flex-1 flex-row items-center gap-2 border-b border-border py-2">
        <Text variant="bodyStrong" className="flex-1">
          {label}
        </Text>
        <Badge count={badgeCount} />
        <Chevron />
      </View>
    </RowContainer>
  )
}

type ValueRowProps = { label: string; value: string; onPress?: () => void }

/** A labelled value of a record; with `onPress` the value is a link. */
export function ValueRow({ label, value, onPress }: ValueRowProps): ReactNode {
  const isCompact = useIsCompact()
  return (
    <RowContainer
      onPress={onPress}
      className={cx(
        "min-h-[52px] border-b border-border py-3",
        !isCompact && "flex-row items-center gap-4",
      )}
    >
      <Text tone={isCompact ? "muted" : "default"}>{label}</Text>
      <Text
        variant="bodyStrong"
        tone={onPress ? "primary" : "default"}
        className={isCompact ? "" : "flex-1 text-right"}
      >
        {value}
      </Text>
    </RowContainer>
  )
}
