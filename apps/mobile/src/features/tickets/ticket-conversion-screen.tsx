import type { ReactNode } from "react"
import { useCurrentCenter } from "@/api/session-context"
import { FormRecordLoader } from "@/components/form/form-screen"
import { getNewTaskValues } from "@/features/tasks/task-form"
import { TaskForm } from "@/features/tasks/task-form-screen"
import { getCenterToday } from "@/lib/dates"
import type { ScreenProps } from "@/lib/routes"
import { defineTicketQuery } from "./ticket-queries"
import { TicketSubject } from "./ticket-subject"

export function TicketConversionScreen({ route }: ScreenProps<"TicketConversion">): ReactNode {
  const today = getCenterToday(useCurrentCenter().timezone)
  return (
    <FormRecordLoader title="New task" definition={defineTicketQuery(route.params.ticketId)}>
      {(ticket) => (
        <TaskForm
          ticketId={ticket.id}
          subject={<TicketSubject ticket={ticket} />}
          defaultValues={getNewTaskValues(ticket, today)}
        />
      )}
    </FormRecordLoader>
  )
}
