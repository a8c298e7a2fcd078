import { cx } from "class-variance-authority"
import { type ReactNode, useEffect, useRef, useState } from "react"
import { Pressable, ScrollView, useWindowDimensions, View } from "react-native"
import { useReducedMotion } from "react-native-reanimated"
import { Text } from "./text"

export type TabOption<Value> = { value: Value; label: string }

type TabsProps<Value extends string> = {
  options: TabOption<Value>[]
  /** Follows the label of the option with that value. */
  counts?: Record<NoInfer<Value>, number | string>
  value: Value
  onChange: (value: Value) => void
}

/** Underlined text tabs that span the screen's width and keep the selected one in view. */
export function Tabs<Value extends string>({
  options,
  counts,
  value,
  onChange,
}: TabsProps<Value>): ReactNode {
  const scrollRef = useRef<ScrollView>(null)
  const [tabCenters, setTabCenters] = useState<Record<string, number>>({})
  const { width } = useWindowDimensions()
  const isMotionReduced = useReducedMotion()
  const selectedCenter = tabCenters[value] ?? 0

  useEffect(() => {
    scrollRef.current?.scrollTo({
      x: Math.max(selectedCenter - width / 2, 0),
      animated: !isMotionReduced,
    })
  }, [selectedCenter, width, isMotionReduced])

  return (
    <View>
      <View className="absolute inset-x-page bottom-0 h-px bg-border" />
      <ScrollView
        ref={scrollRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
      >
        <View role="tablist" className="flex-row px-3">
          {options.map((option) => {
            const isSelected = option.value === value
            return (
              <Pressable
                key={option.value}
                role="tab"
                aria-selected={isSelected}
                onPress={() => onChange(option.value)}
                onLayout={({ nativeEvent: { layout } }) =>
                  setTabCenters((centers) => ({
                    ...centers,
                    [option.value]: layout.x + layout.width / 2,
                  }))
                }
                className="px-2.5 active:opacity-60"
              >
                <View
                  className={cx(
                    "min-h-12 justify-center border-b-2",
                    isSelected ? "border-primary" : "border-transparent",
                  )}
                >
                  <Text variant="captionStrong" tone={isSelected ? "primary" : "muted"}>
                    {counts ? `${option.label} ${counts[option.value]}` : option.label}
                  </Text>
                </View>
              </Pressable>
            )
          })}
        </View>
      </ScrollView>
    </View>
  )
}
