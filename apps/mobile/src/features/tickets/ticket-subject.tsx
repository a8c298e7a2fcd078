import type { ReactNode } from "react"
import { FormSubject } from "@/components/form/form-subject"
import { formatTicketNumber, joinCaption } from "@/lib/text"
import { CATEGORIES } from "./ticket-labels"
import type { TicketView } from "./ticket-view"

export function TicketSubject({ ticket }: { ticket: TicketView }): ReactNode {
  return (
    <FormSubject
      icon={CATEGORIES[ticket.category].icon}
      title={ticket.title}
      caption={joinCaption(
        formatTicketNumber(ticket),
        ticket.unitCode,
        ticket.partnerName ?? "Internal",
      )}
    />
  )
}
