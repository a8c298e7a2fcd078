import { cx } from "class-variance-authority"
import type { ReactNode } from "react"
import { Pressable, View } from "react-native"
import type { Tone } from "@/theme/use-palette"
import { Badge } from "./badge"
import { Icon, type IconName } from "./icon"
import { Spinner } from "./spinner"
import { Text } from "./text"

const BUTTON_VARIANTS = {
  primary: { background: "bg-primary", tone: "onPrimary" },
  secondary: { background: "bg-primary-surface", tone: "primary" },
  danger: { background: "bg-danger/10", tone: "danger" },
} as const

type ButtonProps = {
  label: string
  onPress: () => void
  variant?: keyof typeof BUTTON_VARIANTS
  icon?: IconName
  isBusy?: boolean
  isDisabled?: boolean
  className?: string
}

export function Button({
  label,
  onPress,
  variant = "primary",
  icon,
  isBusy = false,
  isDisabled = false,
  className,
}: ButtonProps): ReactNode {
  const { background, tone } = BUTTON_VARIANTS[variant]
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      className={cx(
        "min-h-[54px] flex-row items-center justify-center gap-2 rounded-button px-5 py-3 active:opacity-80",
        background,
        isDisabled && "opacity-50",
        className,
      )}
    >
      {isBusy ? <Spinner tone={tone} /> : icon && <Icon name={icon} size={20} tone={tone} />}
      <Text variant="bodyStrong" tone={tone} className="shrink text-center">
        {label}
      </Text>
    </Pressable>
  )
}

type TextButtonProps = {
  label: string
  onPress: () => void
  accessibilityLabel?: string
  maxFontScale?: number
  tone?: Tone
}

export function TextButton({
  label,
  onPress,
  accessibilityLabel = label,
  maxFontScale,
  tone = "primary",
}: TextButtonProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      hitSlop={{ left: 12, right: 12 }}
      className="min-h-12 justify-center active:opacity-60"
    >
      <Text variant="captionStrong" tone={tone} maxFontSizeMultiplier={maxFontScale}>
        {label}
      </Text>
    </Pressable>
  )
}

type IconButtonProps = {
  icon: IconName
  label: string
  onPress: () => void
  tone?: Tone
  badgeCount?: number
}

export function IconButton({
  icon,
  label,
  onPress,
  tone,
  badgeCount = 0,
}: IconButtonProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={badgeCount > 0 ? `${label}, ${badgeCount}` : label}
      onPress={() => onPress()}
      className="h-12 w-12 items-center justify-center rounded-full active:opacity-50"
    >
      <Icon name={icon} tone={tone} />
      <View className="absolute right-0.5 top-1">
        <Badge count={badgeCount} />
      </View>
    </Pressable>
  )
}
