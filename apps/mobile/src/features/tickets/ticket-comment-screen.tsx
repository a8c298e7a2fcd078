import type { ReactNode } from "react"
import { z } from "zod"
import { INPUT_LIMITS } from "@/api/input-limits.gen"
import { useCurrentUser } from "@/api/session-context"
import { FormScreen } from "@/components/form/form-screen"
import { TextField } from "@/components/form/text-field"
import { useAppForm } from "@/components/form/use-app-form"
import { useQueueConfirmation } from "@/components/form/use-queue-confirmation"
import { createTextSchema } from "@/lib/field-schemas"
import type { ScreenProps } from "@/lib/routes"
import { useEnqueue } from "@/offline/use-queue"
import { TicketSubject } from "./ticket-subject"
import { useTicket } from "./use-ticket"

const commentSchema = z.object({
  text: createTextSchema(INPUT_LIMITS.TicketCommentInput.text, "Write your comment first."),
})

export function TicketCommentScreen({
  route,
  navigation,
}: ScreenProps<"TicketComment">): ReactNode {
  const { ticketId } = route.params
  const isStaff = useCurrentUser().role !== "partner"
  const { data: ticket } = useTicket(ticketId)
  const enqueueWrite = useEnqueue()
  const form = useAppForm({
    schema: commentSchema,
    defaultValues: { text: "" },
    saveValues: ({ text }) =>
      enqueueWrite({
        kind: "createTicketComment",
        recordId: ticketId,
        title: ticket?.title ?? "Ticket",
        text,
        payload: { text },
      }),
    confirmation: useQueueConfirmation("Comment added"),
    onSaved: () => navigation.goBack(),
  })
  return (
    <FormScreen title="New comment" form={form} submitLabel="Send comment">
      {ticket && <TicketSubject ticket={ticket} />}
      <TextField
        control={form.control}
        name="text"
        label="Comment"
        kind="multiline"
        placeholder="Ask a question or add a detail"
        hint={isStaff && ticket?.partnerName ? `${ticket.partnerName} can read this.` : undefined}
        autoFocus
      />
    </FormScreen>
  )
}
