import { useNavigation } from "@react-navigation/native"
import { type ReactNode, useState } from "react"
import { useCurrentUser } from "@/api/session-context"
import { IconButton } from "@/components/ui/button"
import { Screen } from "@/components/ui/screen"
import { EventListView } from "./event-list-view"
import { EventMonthView } from "./event-month-view"

export function EventsScreen(): ReactNode {
  const { navigate } = useNavigation()
  const isAdmin = useCurrentUser().role === "admin"
  const [isMonthView, setIsMonthView] = useState(true)
  return (
    <Screen
      title="Events"
      actions={
        <>
          <IconButton
            icon={isMonthView ? "list-outline" : "calendar-outline"}
            label={isMonthView ? "Show as list" : "Show as month"}
            onPress={() => setIsMonthView(!isMonthView)}
          />
          {isAdmin && (
            <IconButton icon="add" label="Add event" onPress={() => navigate("EventForm")} />
          )}
        </>
      }
    >
      {isMonthView ? <EventMonthView /> : <EventListView />}
    </Screen>
  )
}
