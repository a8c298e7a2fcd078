import type { ReactNode } from "react"
import { Switch, View } from "react-native"
import { PALETTES } from "@/theme/tokens"
import { usePalette } from "@/theme/use-palette"
import { Row } from "./row"

type SwitchRowProps = {
  label: string
  caption?: string
  value: boolean
  onChange: (value: boolean) => void
}

export function SwitchRow({ label, caption, value, onChange }: SwitchRowProps): ReactNode {
  const palette = usePalette()
  return (
    <Row
      title={label}
      caption={caption}
      trailing={
        <View className="min-h-11 justify-center">
          <Switch
            // A native Switch ignores aria-label.
            accessibilityLabel={label}
            accessible
            accessibilityState={{ checked: value }}
            value={value}
            onValueChange={onChange}
            hitSlop={12}
            trackColor={{ false: palette.borderInput, true: palette.primary }}
            ios_backgroundColor={palette.borderInput}
            thumbColor={PALETTES.light.background}
          />
        </View>
      }
    />
  )
}
