import { useNavigation } from "@react-navigation/native"
import type { ReactNode } from "react"
import { useRecordCache } from "@/api/queries"
import type { Event } from "@/api/schema"
import { useCurrentCenter } from "@/api/session-context"
import { Row } from "@/components/ui/row"
import { DateTile } from "@/components/ui/tile"
import { formatTime, toCenterDate } from "@/lib/dates"
import { joinCaption } from "@/lib/text"
import { defineEventQuery } from "./event-queries"
import { getEventRowStatus, isEventOver } from "./event-status"

export function EventRow({ event }: { event: Event }): ReactNode {
  const { navigate } = useNavigation()
  const { timezone } = useCurrentCenter()
  const cacheRecord = useRecordCache()
  return (
    <Row
      leading={
        <DateTile
          date={toCenterDate(event.startAt, timezone)}
          tint={isEventOver(event) ? "muted" : "primary"}
        />
      }
      title={event.title}
      caption={joinCaption(formatTime(event.startAt, timezone), event.place)}
      status={getEventRowStatus(event)}
      onPress={() => {
        cacheRecord(defineEventQuery(event.id), event)
        navigate("Event", { eventId: event.id })
      }}
    />
  )
}
