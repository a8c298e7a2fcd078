import { cx } from "class-variance-authority"
import type { ReactNode } from "react"
import { View } from "react-native"
import { TextButton } from "./button"
import { Icon, type IconName } from "./icon"
import { Text } from "./text"
import { TINT_CLASSES, type Tint } from "./tile"

type BannerProps = {
  icon: IconName
  tint: Tint
  title: string
  message?: string
  action?: { label: string; onPress: () => void }
  className?: string
}

/** A tinted notice inside a page. */
export function Banner({ icon, tint, title, message, action, className }: BannerProps): ReactNode {
  return (
    <View
      className={cx(
        "flex-row items-center gap-2.5 rounded-photo px-3.5",
        TINT_CLASSES[tint],
        className,
      )}
    >
      <Icon name={icon} size={20} tone={tint} />
      <View
        accessible
        role={tint === "danger" ? "alert" : "status"}
        aria-live="polite"
        className="flex-1 py-3"
      >
        <Text variant="captionStrong" tone={tint}>
          {title}
        </Text>
        {message ? <Text variant="caption">{message}</Text> : null}
      </View>
      {action && <TextButton {...action} tone={tint} />}
    </View>
  )
}
