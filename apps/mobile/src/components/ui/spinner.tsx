import type { ReactNode } from "react"
import { ActivityIndicator } from "react-native"
import { type Tone, useToneColor } from "@/theme/use-palette"

export function Spinner({ tone = "primary" }: { tone?: Tone }): ReactNode {
  return <ActivityIndicator color={useToneColor(tone)} aria-label="Loading" />
}
