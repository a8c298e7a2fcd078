import { useNavigation } from "@react-navigation/native"
import type { ReactNode } from "react"
import { useCurrentCenter } from "@/api/session-context"
import { PRIORITIES, PrioritySuffix } from "@/components/ui/priority"
import { Row } from "@/components/ui/row"
import { IconTile } from "@/components/ui/tile"
import { formatAge } from "@/lib/dates"
import { formatTicketNumber, joinCaption } from "@/lib/text"
import { getSyncStatus, hasFailed } from "@/offline/queue-entry"
import { useQueueEntries } from "@/offline/use-queue"
import { CATEGORIES } from "./ticket-labels"
import { getTicketStatus, isTicketOpen, type TicketView } from "./ticket-view"

function TicketTile({ ticket: { entry, category, status } }: { ticket: TicketView }): ReactNode {
  if (entry && hasFailed(entry)) return <IconTile icon="alert" tint="danger" />
  if (entry) return <IconTile icon="time-outline" />
  const isFinal = status === "closed" || status === "rejected"
  return <IconTile icon={CATEGORIES[category].icon} tint={isFinal ? "muted" : "primary"} />
}

type TicketRowProps = {
  ticket: TicketView
  /** Shows the age and the priority instead of the status, for a list of new tickets. */
  isTriage?: boolean
}

export function TicketRow({ ticket, isTriage = false }: TicketRowProps): ReactNode {
  const { navigate } = useNavigation()
  const { timezone } = useCurrentCenter()
  const commentEntries = useQueueEntries("createTicketComment", ticket.id)
  const hasAge = isTriage || (ticket.entry !== undefined && ticket.unitCode === null)
  const storedStatus = isTriage ? PRIORITIES[ticket.priority] : getTicketStatus(ticket)
  return (
    <Row
      leading={<TicketTile ticket={ticket} />}
      title={ticket.title}
      caption={
        <>
          {joinCaption(
            formatTicketNumber(ticket),
            ticket.kind === "internal" && "Internal",
            ticket.unitCode,
            hasAge && formatAge(ticket.createdAt, timezone),
          )}
          {!hasAge && isTicketOpen(ticket) && <PrioritySuffix priority={ticket.priority} />}
        </>
      }
      status={getSyncStatus(ticket.entry ? [ticket.entry] : commentEntries) ?? storedStatus}
      onPress={() => navigate("Ticket", { ticketId: ticket.id })}
    />
  )
}
