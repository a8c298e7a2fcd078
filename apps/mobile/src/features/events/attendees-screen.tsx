import type { ReactNode } from "react"
import { View } from "react-native"
import { usePagedQuery, useRecordQuery } from "@/api/queries"
import { useCurrentCenter } from "@/api/session-context"
import { PagedList } from "@/components/ui/paged-list"
import { Row } from "@/components/ui/row"
import { Screen } from "@/components/ui/screen"
import { SearchField, useSearch } from "@/components/ui/search-field"
import { RecordHeading } from "@/components/ui/section"
import { InitialsTile } from "@/components/ui/tile"
import { formatDateTime } from "@/lib/dates"
import type { ScreenProps } from "@/lib/routes"
import { formatCount, joinCaption } from "@/lib/text"
import { defineAttendeeListQuery, defineEventQuery } from "./event-queries"

export function AttendeesScreen({ route }: ScreenProps<"Attendees">): ReactNode {
  const { eventId } = route.params
  const { timezone } = useCurrentCenter()
  const event = useRecordQuery(defineEventQuery(eventId)).data
  const search = useSearch()
  const query = usePagedQuery(defineAttendeeListQuery(eventId, search.term))
  return (
    <Screen title="Attendees">
      <PagedList
        query={query}
        header={
          event && (
            <>
              <RecordHeading
                overline={event.title}
                title={formatCount(event.registeredCount, "store")}
              />
              {event.registeredCount > 0 && (
                <View className="-mx-page">
                  <SearchField search={search} placeholder="Store or unit" />
                </View>
              )}
            </>
          )
        }
        activeFilter={search.activeFilter}
        getKey={(attendee) => attendee.id}
        renderItem={(attendee) => (
          <Row
            leading={<InitialsTile name={attendee.partnerName} />}
            title={attendee.partnerName}
            caption={joinCaption(attendee.userName, formatDateTime(attendee.createdAt, timezone))}
            status={{ label: attendee.unitCodes.join(", ") || "No unit", tone: "muted" }}
          />
        )}
        emptyState={{
          icon: "storefront-outline",
          title: "No registrations",
          message: "Stores appear here as they register.",
        }}
      />
    </Screen>
  )
}
