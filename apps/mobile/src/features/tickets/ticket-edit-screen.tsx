import { useNavigation } from "@react-navigation/native"
import type { ReactNode } from "react"
import { z } from "zod"
import { useApiMutation } from "@/api/queries"
import type { Ticket } from "@/api/schema"
import { ChipField } from "@/components/form/chip-field"
import { FormRecordLoader, FormScreen } from "@/components/form/form-screen"
import { useAppForm } from "@/components/form/use-app-form"
import { PRIORITY_OPTIONS } from "@/components/ui/priority"
import type { ScreenProps } from "@/lib/routes"
import { staffTicketSchema } from "./ticket-form"
import { CATEGORY_OPTIONS } from "./ticket-labels"
import { defineTicketQuery, updateTicket } from "./ticket-queries"
import { TicketSubject } from "./ticket-subject"

const TITLE = "Edit ticket"

const editSchema = staffTicketSchema
  .pick({ category: true, priority: true })
  .extend({ version: z.number() })

export function TicketEditScreen({ route }: ScreenProps<"TicketEdit">): ReactNode {
  return (
    <FormRecordLoader title={TITLE} definition={defineTicketQuery(route.params.ticketId)}>
      {(ticket) => <TicketEditForm ticket={ticket} />}
    </FormRecordLoader>
  )
}

function TicketEditForm({ ticket }: { ticket: Ticket }): ReactNode {
  const navigation = useNavigation()
  const { mutateAsync } = useApiMutation(updateTicket)
  const { category, priority, version } = ticket
  const form = useAppForm({
    schema: editSchema,
    defaultValues: { category, priority, version },
    saveValues: (values) => mutateAsync({ ...values, ticketId: ticket.id }),
    confirmation: "Ticket saved",
    onSaved: () => navigation.goBack(),
  })
  const { control } = form
  return (
    <FormScreen title={TITLE} form={form} submitLabel="Save">
      <TicketSubject ticket={ticket} />
      <ChipField control={control} name="category" label="Category" options={CATEGORY_OPTIONS} />
      <ChipField control={control} name="priority" label="Priority" options={PRIORITY_OPTIONS} />
    </FormScreen>
  )
}
