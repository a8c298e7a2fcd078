import { useNavigation } from "@react-navigation/native"
import type { ReactNode } from "react"
import type { Event, Home, Task } from "@/api/schema"
import { useCurrentUser } from "@/api/session-context"
import { Chevron, Row } from "@/components/ui/row"
import { Section } from "@/components/ui/section"
import { IconTile } from "@/components/ui/tile"
import { EventRow } from "@/features/events/event-row"
import { TaskRow } from "@/features/tasks/task-row"
import { TicketRow } from "@/features/tickets/ticket-row"
import { prependQueuedTickets, type TicketView } from "@/features/tickets/ticket-view"
import { useQueuedTickets } from "@/features/tickets/use-ticket"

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

function TriageSection({ tickets }: { tickets: TicketView[] }): ReactNode {
  const { navigate } = useNavigation()
  return (
    <Section
      title="Needs triage"
      action={{
        label: "See all",
        accessibilityLabel: "See all new tickets",
        onPress: () => navigate("Tabs", { screen: "TicketsTab", params: { status: "new" } }),
      }}
    >
      {tickets.map((ticket) => (
        <TicketRow key={ticket.id} ticket={ticket} isTriage />
      ))}
      {tickets.length === 0 && (
        <Row
          leading={<IconTile icon="checkmark" tint="success" />}
          title="Nothing is waiting"
          caption="New tickets appear here"
        />
      )}
    </Section>
  )
}

function OwnTicketSection({ tickets }: { tickets: TicketView[] }): ReactNode {
  const { navigate } = useNavigation()
  return (
    <Section
      title="Your tickets"
      action={{
        label: "See all",
        accessibilityLabel: "See all tickets",
        onPress: () => navigate("Tabs", { screen: "TicketsTab", params: { status: "open" } }),
      }}
    >
      {tickets.map((ticket) => (
        <TicketRow key={ticket.id} ticket={ticket} />
      ))}
      {tickets.length === 0 && (
        <Row
          leading={<IconTile icon="construct-outline" />}
          title="No open tickets"
          caption="Report a problem or ask for something"
          trailing={<Chevron />}
          onPress={() => navigate("TicketForm")}
        />
      )}
    </Section>
  )
}

function TaskSection({ title, tasks }: { title: string; tasks: Task[] }): ReactNode {
  const { navigate } = useNavigation()
  return (
    <Section
      title={title}
      action={{
        label: "See all",
        accessibilityLabel: "See all your tasks",
        onPress: () =>
          navigate("Tabs", { screen: "TasksTab", params: { status: "open", mine: true } }),
      }}
    >
      {tasks.map((task) => (
        <TaskRow key={task.id} task={task} />
      ))}
      {tasks.length === 0 && (
        <Row
          leading={<IconTile icon="checkmark" tint="success" />}
          title="Nothing due today"
          caption="Tasks appear here on the day they are due"
        />
      )}
    </Section>
  )
}

export function HomeSections({ home }: { home: Home }): ReactNode {
  const { role } = useCurrentUser()
  const tickets = prependQueuedTickets(useQueuedTickets(), home.tickets)
  const eventSection = <EventSection events={home.events} />
  switch (role) {
    case "admin":
      return (
        <>
          <TriageSection tickets={tickets} />
          {home.tasks.length > 0 && <TaskSection title="Your tasks today" tasks={home.tasks} />}
          {eventSection}
        </>
      )
    case "employee":
      return (
        <>
          <TaskSection title="Today" tasks={home.tasks} />
          {tickets.length > 0 && <OwnTicketSection tickets={tickets} />}
          {eventSection}
        </>
      )
    case "partner":
      return (
        <>
          {eventSection}
          <OwnTicketSection tickets={tickets} />
        </>
      )
  }
}
