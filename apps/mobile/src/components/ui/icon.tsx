import Ionicons from "@expo/vector-icons/Ionicons"
import type { ComponentProps, ReactNode } from "react"
import { type Tone, useToneColor } from "@/theme/use-palette"

export type IconName = ComponentProps<typeof Ionicons>["name"]

type IconProps = { name: IconName; size?: number; tone?: Tone }

/** A decorative icon; the control around it carries the label. */
export function Icon({ name, size = 24, tone = "default" }: IconProps): ReactNode {
  return <Ionicons name={name} size={size} color={useToneColor(tone)} aria-hidden />
}
