import { useNavigation } from "@react-navigation/native"
import type { ReactNode } from "react"
import type { Event, Home } from "@/api/schema"
import { useCurrentUser } from "@/api/session-context"
import { Row } from "@/components/ui/row"
import { Section } from "@/components/ui/section"
import { IconTile } from "@/components/ui/tile"
import { EventRow } from "@/features/events/event-row"

function EventSection({ events }: { events: Event[] }): ReactNode {
  const { navigate } = useNavigation()
  const isPartner = useCurrentUser().role === "partner"
  const openCalendar = (): void =>
    isPartner ? navigate("Tabs", { screen: "EventsTab" }) : navigate("Events")
  return (
    <Section title="Next events" action={{ label: "Calendar", onPress: openCalendar }}>
      {events.map((event) => (
        <EventRow key={event.id} event={event} />
      ))}
      {events.length === 0 && (
        <Row
          leading={<IconTile icon="calendar-outline" tint="muted" />}
          title="Nothing coming up"
          caption="New events appear here"
        />
      )}
    </Section>
  )
}

export function HomeSections({ home }: { home: Home }): ReactNode {
  return <EventSection events={home.events} />
}
