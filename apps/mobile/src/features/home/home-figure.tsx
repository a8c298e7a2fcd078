import { type NavigatorScreenParams, useNavigation } from "@react-navigation/native"
import type { ReactNode } from "react"
import { Pressable, View } from "react-native"
import type { HomeCounts, Role } from "@/api/schema"
import { useCurrentUser } from "@/api/session-context"
import { Icon } from "@/components/ui/icon"
import { Text } from "@/components/ui/text"
import type { TabParams } from "@/lib/routes"
import { useIsCompact } from "@/theme/use-is-compact"

/** Above this scale the second link runs into the buildings of the artwork. */
const MAX_LINK_FONT_SCALE = 1.4

type CountLink = {
  countName: keyof HomeCounts
  label: string
  compactLabel?: string
  target: NavigatorScreenParams<TabParams>
}

const FIGURES: Record<Role, { primary: CountLink; secondary: CountLink }> = {
  admin: {
    primary: {
      countName: "openTickets",
      label: "Open tickets",
      target: { screen: "TicketsTab", params: { status: "open" } },
    },
    secondary: {
      countName: "newTickets",
      label: "waiting for triage",
      target: { screen: "TicketsTab", params: { status: "new" } },
    },
  },
  employee: {
    primary: {
      countName: "tasksToday",
      label: "Your tasks today",
      target: { screen: "TasksTab", params: { status: "today", mine: true } },
    },
    secondary: {
      countName: "overdueTasks",
      label: "overdue",
      target: { screen: "TasksTab", params: { status: "overdue", mine: true } },
    },
  },
  partner: {
    primary: {
      countName: "openTickets",
      label: "Your open tickets",
      target: { screen: "TicketsTab", params: { status: "open" } },
    },
    secondary: {
      countName: "resolvedTickets",
      label: "resolved, ready to close",
      compactLabel: "ready to close",
      target: { screen: "TicketsTab", params: { status: "resolved" } },
    },
  },
}

/** The role's main count over the artwork. Each count opens the list that it counts. */
export function HomeFigure({ counts }: { counts: HomeCounts }): ReactNode {
  const { navigate } = useNavigation()
  const isCompact = useIsCompact()
  const { primary, secondary } = FIGURES[useCurrentUser().role]
  // A nested navigator ignores a params object that it has already handled, so each press passes a copy.
  const openList = ({ target }: CountLink): void => navigate("Tabs", { ...target })
  return (
    <View className="max-w-[64%] items-start pl-page">
      <Pressable role="button" onPress={() => openList(primary)} className="pt-2 active:opacity-60">
        <Text>{primary.label}</Text>
        <Text variant="display">{counts[primary.countName]}</Text>
      </Pressable>
      {counts[secondary.countName] > 0 && (
        <Pressable
          role="button"
          onPress={() => openList(secondary)}
          className="-mb-4 -mt-3 min-h-12 max-w-full flex-row items-center gap-1 active:opacity-60"
        >
          <Text
            variant="captionStrong"
            maxFontSizeMultiplier={MAX_LINK_FONT_SCALE}
            className="shrink"
          >
            {counts[secondary.countName]} {(isCompact && secondary.compactLabel) || secondary.label}
          </Text>
          <Icon name="arrow-forward" size={16} />
        </Pressable>
      )}
    </View>
  )
}
