import { cx } from "class-variance-authority"
import type { ReactNode } from "react"
import { Pressable, View } from "react-native"
import { Icon, type IconName } from "./icon"
import { Text } from "./text"

/** `icon` is shown while the option is selected. */
export type ChipOption<Value> = { value: Value; label: string; icon?: IconName }

type ChipsProps<Value> = {
  label: string
  options: ChipOption<Value>[]
  value: Value | undefined
  maxFontScale?: number
  onChange: (value: Value) => void
}

/** A single choice among a few short options. */
export function Chips<Value>({
  label,
  options,
  value,
  maxFontScale,
  onChange,
}: ChipsProps<Value>): ReactNode {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-x-2">
      {options.map((option) => {
        const isSelected = option.value === value
        return (
          <Pressable
            key={option.label}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            className="max-w-full py-1 active:opacity-60"
          >
            <View
              className={cx(
                "min-h-10 min-w-12 flex-row items-center justify-center gap-1.5 rounded-chip border px-3 py-1",
                isSelected ? "border-primary bg-primary-surface" : "border-border bg-background",
              )}
            >
              {isSelected && option.icon && <Icon name={option.icon} size={17} tone="primary" />}
              <Text
                variant="captionStrong"
                tone={isSelected ? "primary" : "default"}
                maxFontSizeMultiplier={maxFontScale}
                className="shrink"
              >
                {option.label}
              </Text>
            </View>
          </Pressable>
        )
      })}
    </View>
  )
}
