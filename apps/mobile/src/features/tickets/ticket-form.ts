import { z } from "zod"
import { INPUT_LIMITS } from "@/api/input-limits.gen"
import type { Priority, TicketCategory } from "@/api/schema"
import { createTextSchema, type SelectOption } from "@/lib/field-schemas"
import { photoListSchema } from "@/offline/photo"
import type { QueueEntry, QueueWrite } from "@/offline/queue-entry"

const LIMITS = INPUT_LIMITS.TicketInput

export const staffTicketSchema = z.object({
  category: z.custom<TicketCategory>(),
  premises: z.custom<SelectOption | null>(),
  title: createTextSchema(LIMITS.title, "Say in a few words what this is about."),
  description: createTextSchema(LIMITS.description),
  priority: z.custom<Priority>(),
  photos: photoListSchema,
})

export const partnerTicketSchema = staffTicketSchema.refine(({ premises }) => premises !== null, {
  path: ["premises"],
  message: "Choose the unit that this is about.",
})

type TicketFormValues = z.infer<typeof staffTicketSchema>

export const NEW_TICKET_VALUES: TicketFormValues = {
  category: "maintenance",
  premises: null,
  title: "",
  description: "",
  priority: "normal",
  photos: [],
}

export function toTicketFormValues({
  payload: { premisesId, premisesLabel = "", ...fields },
  photos,
}: QueueEntry<"createTicket">): TicketFormValues {
  const premises = premisesId ? { id: premisesId, label: premisesLabel } : null
  return { ...NEW_TICKET_VALUES, ...fields, premises, photos }
}

export function toTicketWrite(
  ticketId: string,
  { premises, photos, ...fields }: TicketFormValues,
): QueueWrite<"createTicket"> {
  return {
    kind: "createTicket",
    recordId: ticketId,
    title: fields.title,
    text: fields.description,
    payload: { ...fields, premisesId: premises?.id, premisesLabel: premises?.label },
    photos,
  }
}
