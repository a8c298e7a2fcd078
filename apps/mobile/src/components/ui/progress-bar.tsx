import type { ReactNode } from "react"
import { View } from "react-native"
import { type Tone, useToneColor } from "@/theme/use-palette"

type ProgressBarProps = { label: string; fraction: number; tone?: Tone }

export function ProgressBar({ label, fraction, tone = "primary" }: ProgressBarProps): ReactNode {
  const percent = Math.round(Math.min(Math.max(fraction, 0), 1) * 100)
  const backgroundColor = useToneColor(tone)
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-2 overflow-hidden rounded-full bg-primary-surface"
    >
      <View className="h-2 rounded-full" style={{ width: `${percent}%`, backgroundColor }} />
    </View>
  )
}
