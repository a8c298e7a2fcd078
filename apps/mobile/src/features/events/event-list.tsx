import { useNavigation } from "@react-navigation/native"
import type { ReactElement, ReactNode } from "react"
import type { PagedQueryState } from "@/api/queries"
import type { Event } from "@/api/schema"
import { useCurrentUser } from "@/api/session-context"
import { type ActiveFilter, PagedList } from "@/components/ui/paged-list"
import { EventRow } from "./event-row"

type EventListProps = {
  query: PagedQueryState<Event>
  emptyTitle: string
  /** Prefills the form that the empty state opens. */
  date?: string
  filters?: ReactNode
  activeFilter?: ActiveFilter
  header?: ReactElement
}

export function EventList({ emptyTitle, date, ...listProps }: EventListProps): ReactNode {
  const { navigate } = useNavigation()
  const isAdmin = useCurrentUser().role === "admin"
  return (
    <PagedList
      {...listProps}
      getKey={(event) => event.id}
      renderItem={(event) => <EventRow event={event} />}
      emptyState={{
        icon: "calendar-outline",
        title: emptyTitle,
        message: isAdmin
          ? "Publish an event, and stores can register right away."
          : "Events appear here when the center publishes them.",
        action: isAdmin
          ? { label: "New event", onPress: () => navigate("EventForm", { date }) }
          : undefined,
      }}
    />
  )
}
