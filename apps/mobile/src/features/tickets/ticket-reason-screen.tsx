import type { ReactNode } from "react"
import { z } from "zod"
import { INPUT_LIMITS } from "@/api/input-limits.gen"
import { useApiMutation } from "@/api/queries"
import { FormScreen } from "@/components/form/form-screen"
import { TextField } from "@/components/form/text-field"
import { useAppForm } from "@/components/form/use-app-form"
import { createTextSchema } from "@/lib/field-schemas"
import type { ScreenProps } from "@/lib/routes"
import { rejectTicket, reopenTicket } from "./ticket-queries"
import { TicketSubject } from "./ticket-subject"
import type { TicketView } from "./ticket-view"
import { useTicket } from "./use-ticket"

const reasonSchema = z.object({
  reason: createTextSchema(INPUT_LIMITS.ReasonInput.reason, "Give a reason."),
})

const ACTIONS = {
  reject: {
    label: "Reject ticket",
    placeholder: "Why is this turned down?",
    confirmation: "Ticket rejected",
    sendWrite: rejectTicket,
    describeConsequence: ({ partnerName, taskId }: TicketView): string =>
      [
        partnerName && `${partnerName} can read this.`,
        taskId && "Its task is cancelled too.",
        "A rejection cannot be undone.",
      ]
        .filter(Boolean)
        .join(" "),
  },
  reopen: {
    label: "Reopen ticket",
    placeholder: "What is still wrong?",
    confirmation: "Ticket reopened",
    sendWrite: reopenTicket,
    describeConsequence: (): string => "The ticket goes back to center management for review.",
  },
}

export function TicketReasonScreen({ route, navigation }: ScreenProps<"TicketReason">): ReactNode {
  const { ticketId, action } = route.params
  const { label, placeholder, confirmation, sendWrite, describeConsequence } = ACTIONS[action]
  const { data: ticket } = useTicket(ticketId)
  const { mutateAsync } = useApiMutation(sendWrite)
  const form = useAppForm({
    schema: reasonSchema,
    defaultValues: { reason: "" },
    saveValues: ({ reason }) => mutateAsync({ ticketId, reason }),
    confirmation,
    onSaved: () => navigation.goBack(),
  })
  return (
    <FormScreen title={label} form={form} submitLabel={label} isDestructive={action === "reject"}>
      {ticket && <TicketSubject ticket={ticket} />}
      <TextField
        control={form.control}
        name="reason"
        label="Reason"
        kind="multiline"
        placeholder={placeholder}
        hint={ticket && describeConsequence(ticket)}
        autoFocus
      />
    </FormScreen>
  )
}
