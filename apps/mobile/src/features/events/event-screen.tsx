import { useNavigation } from "@react-navigation/native"
import type { ReactNode } from "react"
import { useRecordQuery } from "@/api/queries"
import type { Event } from "@/api/schema"
import { useCurrentCenter, useCurrentUser } from "@/api/session-context"
import { RecordScreen } from "@/components/ui/record-screen"
import { Chevron, Row } from "@/components/ui/row"
import { RecordHeading, Section } from "@/components/ui/section"
import { Text } from "@/components/ui/text"
import { IconTile } from "@/components/ui/tile"
import { formatDateTime, getCenterToday } from "@/lib/dates"
import type { ScreenProps } from "@/lib/routes"
import { formatCount } from "@/lib/text"
import { EventAdminMenu, PublishEventButton } from "./event-admin-actions"
import { EventAvailability } from "./event-availability"
import { formatEventDates, formatEventTimes } from "./event-calendar"
import { defineEventQuery } from "./event-queries"
import { getEventStatus, isBeforeCutoff } from "./event-status"
import { RegistrationControls } from "./registration-controls"

/** Keeps the remaining capacity and the cutoff current while the screen is open. */
const REFETCH_INTERVAL_MS = 5_000

export function EventScreen({ route }: ScreenProps<"Event">): ReactNode {
  const { role } = useCurrentUser()
  const query = useRecordQuery(defineEventQuery(route.params.eventId), {
    refetchInterval: REFETCH_INTERVAL_MS,
  })

  function renderFooter(event: Event): ReactNode {
    if (role === "partner" && isBeforeCutoff(event)) return <RegistrationControls event={event} />
    return role === "admin" && event.status === "draft" && <PublishEventButton event={event} />
  }

  return (
    <RecordScreen
      title="Event"
      query={query}
      renderActions={(event) => role === "admin" && <EventAdminMenu event={event} />}
      renderFooter={renderFooter}
    >
      {(event) => <EventDetails event={event} />}
    </RecordScreen>
  )
}

function EventDetails({ event }: { event: Event }): ReactNode {
  const { navigate } = useNavigation()
  const user = useCurrentUser()
  const { name: centerName, timezone } = useCurrentCenter()
  const { registration } = event
  return (
    <>
      <RecordHeading
        overline={formatEventDates(event, timezone, getCenterToday(timezone))}
        title={event.title}
        statuses={[getEventStatus(event)]}
      />
      <EventAvailability event={event} />
      {registration && (
        <Row
          leading={<IconTile icon="checkmark" tint="success" />}
          title={`Registered by ${registration.userId === user.id ? "you" : registration.userName}`}
          caption={formatDateTime(registration.createdAt, timezone)}
        />
      )}
      <Row
        leading={<IconTile icon="time-outline" />}
        title={formatEventTimes(event, timezone)}
        caption="Center time"
      />
      <Row
        leading={<IconTile icon="location-outline" />}
        title={event.place}
        caption={centerName}
      />
      {user.role === "admin" && event.published && (
        <Row
          leading={<IconTile icon="storefront-outline" />}
          title="Attendees"
          caption={formatCount(event.registeredCount, "store")}
          trailing={<Chevron />}
          onPress={() => navigate("Attendees", { eventId: event.id })}
        />
      )}
      {event.description !== "" && (
        <Section title="About">
          <Text selectable>{event.description}</Text>
        </Section>
      )}
    </>
  )
}
