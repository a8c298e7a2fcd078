import type { BottomTabBarProps } from "@react-navigation/bottom-tabs"
import type { ReactNode } from "react"
import { Pressable, View } from "react-native"
import { Icon } from "@/components/ui/icon"
import { Text } from "@/components/ui/text"
import type { TabParams } from "@/lib/routes"
import { CreateButton } from "./create-button"

const TABS = {
  HomeTab: { label: "Home", icon: "home" },
  TicketsTab: { label: "Tickets", icon: "construct" },
  TasksTab: { label: "Tasks", icon: "checkbox" },
  EventsTab: { label: "Events", icon: "calendar" },
  MoreTab: { label: "More", icon: "grid" },
} as const

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const tabs = state.routes.map((route, index) => {
    const { label, icon } = TABS[route.name as keyof TabParams]
    const isSelected = index === state.index
    const tone = isSelected ? "primary" : "muted"

    function selectTab(): void {
      navigation.emit({ type: "tabPress", target: route.key, canPreventDefault: true })
      navigation.navigate(route.name, route.params)
    }

    return (
      <Pressable
        key={route.key}
        role="tab"
        aria-label={label}
        aria-selected={isSelected}
        onPress={selectTab}
        className="h-16 flex-1 items-center justify-center gap-0.5 active:opacity-60"
      >
        <Icon name={isSelected ? icon : `${icon}-outline`} tone={tone} />
        <Text variant="label" tone={tone} numberOfLines={1}>
          {label}
        </Text>
      </Pressable>
    )
  })

  return (
    <View className="border-t border-border bg-background" style={{ paddingBottom: insets.bottom }}>
      <View role="tablist" className="flex-row px-1">
        {tabs.slice(0, 2)}
        <View className="flex-1" />
        {tabs.slice(2)}
      </View>
      <View className="absolute top-1.5 self-center">
        <CreateButton />
      </View>
    </View>
  )
}
