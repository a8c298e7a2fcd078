import { createBottomTabNavigator } from "@react-navigation/bottom-tabs"
import type { ReactNode } from "react"
import { useCurrentCenter, useCurrentUser } from "@/api/session-context"
import { EventsScreen } from "@/features/events/events-screen"
import { HomeScreen } from "@/features/home/home-screen"
import { TasksScreen } from "@/features/tasks/tasks-screen"
import { TicketsScreen } from "@/features/tickets/tickets-screen"
import type { TabParams } from "@/lib/routes"
import { MoreScreen } from "./more-screen"
import { TabBar } from "./tab-bar"

const Tab = createBottomTabNavigator<TabParams>()

export function RoleTabs(): ReactNode {
  const { role } = useCurrentUser()
  const center = useCurrentCenter()
  return (
    // The key discards the tabs' filters when the center changes.
    <Tab.Navigator
      key={center.id}
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tab.Screen name="HomeTab" component={HomeScreen} />
      <Tab.Screen name="TicketsTab" component={TicketsScreen} />
      {role === "partner" ? (
        <Tab.Screen name="EventsTab" component={EventsScreen} />
      ) : (
        <Tab.Screen name="TasksTab" component={TasksScreen} />
      )}
      <Tab.Screen name="MoreTab" component={MoreScreen} />
    </Tab.Navigator>
  )
}
