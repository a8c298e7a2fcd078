// The leading elements of a row.
import { cx } from "class-variance-authority"
import type { ReactNode } from "react"
import { View } from "react-native"
import { formatDate } from "@/lib/dates"
import { getInitials } from "@/lib/text"
import { Icon, type IconName } from "./icon"
import { Text } from "./text"

export const TINT_CLASSES = {
  primary: "bg-primary-surface",
  muted: "bg-surface",
  success: "bg-success/10",
  warning: "bg-warning/10",
  danger: "bg-danger/10",
}

export type Tint = keyof typeof TINT_CLASSES

const CIRCLE_CLASSES = "h-11 w-11 items-center justify-center rounded-full"

export function IconTile({ icon, tint = "primary" }: { icon: IconName; tint?: Tint }): ReactNode {
  return (
    <View className={cx(CIRCLE_CLASSES, TINT_CLASSES[tint])}>
      <Icon name={icon} size={21} tone={tint} />
    </View>
  )
}

export function InitialsTile({ name, tint = "primary" }: { name: string; tint?: Tint }): ReactNode {
  return (
    <View aria-hidden className={cx(CIRCLE_CLASSES, TINT_CLASSES[tint])}>
      <Text variant="bodyStrong" tone={tint} allowFontScaling={false}>
        {getInitials(name)}
      </Text>
    </View>
  )
}

export function DateTile({ date, tint = "primary" }: { date: string; tint?: Tint }): ReactNode {
  return (
    <View
      className={cx(
        "h-[52px] w-[50px] items-center justify-center rounded-photo pt-0.5",
        TINT_CLASSES[tint],
      )}
    >
      <Text variant="label" tone={tint} allowFontScaling={false}>
        {formatDate(date, "month").toUpperCase()}
      </Text>
      <Text variant="heading" tone={tint} allowFontScaling={false} className="-mt-0.5">
        {formatDate(date, "day")}
      </Text>
    </View>
  )
}
