import { randomUUID } from "expo-crypto"
import { type ReactNode, useEffect, useState } from "react"
import { usePagedQuery } from "@/api/queries"
import { useCurrentUser } from "@/api/session-context"
import { ChipField } from "@/components/form/chip-field"
import { FormScreen } from "@/components/form/form-screen"
import { SelectField } from "@/components/form/select-field"
import { TextField } from "@/components/form/text-field"
import { useAppForm } from "@/components/form/use-app-form"
import { useQueueConfirmation } from "@/components/form/use-queue-confirmation"
import { PhotoField } from "@/components/photos/photo-field"
import { PRIORITY_OPTIONS } from "@/components/ui/priority"
import { premisesOptions } from "@/features/partners/premises-options"
import type { ScreenProps } from "@/lib/routes"
import { useEnqueue, useMutationQueue, useQueueEntries } from "@/offline/use-queue"
import {
  NEW_TICKET_VALUES,
  partnerTicketSchema,
  staffTicketSchema,
  toTicketFormValues,
  toTicketWrite,
} from "./ticket-form"
import { CATEGORY_OPTIONS } from "./ticket-labels"

/** Queues a new ticket, or with `queueEntryId` corrects one that the server refused. */
export function TicketFormScreen({ route, navigation }: ScreenProps<"TicketForm">): ReactNode {
  const isPartner = useCurrentUser().role === "partner"
  const enqueueWrite = useEnqueue()
  const queue = useMutationQueue()
  const entries = useQueueEntries("createTicket")
  const [failedEntry] = useState(entries.find(({ id }) => id === route.params?.queueEntryId))
  const { data: units } = usePagedQuery(premisesOptions.defineQuery(undefined), {
    enabled: isPartner,
  })
  const onlyUnit = isPartner && units?.length === 1 ? units[0] : undefined
  const form = useAppForm({
    schema: isPartner ? partnerTicketSchema : staffTicketSchema,
    defaultValues: failedEntry ? toTicketFormValues(failedEntry) : NEW_TICKET_VALUES,
    saveValues: (values) =>
      failedEntry
        ? queue.replaceEntry(failedEntry.id, toTicketWrite(failedEntry.recordId, values))
        : enqueueWrite(toTicketWrite(randomUUID(), values)),
    confirmation: useQueueConfirmation("Your ticket is on its way"),
    onSaved: ({ recordId }) =>
      failedEntry ? navigation.goBack() : navigation.replace("Ticket", { ticketId: recordId }),
  })
  const { control, resetField } = form

  useEffect(() => {
    if (onlyUnit) resetField("premises", { defaultValue: premisesOptions.toOption(onlyUnit) })
  }, [onlyUnit, resetField])

  return (
    <FormScreen
      title={failedEntry ? "Edit ticket" : "New ticket"}
      form={form}
      submitLabel="Send ticket"
    >
      <ChipField control={control} name="category" label="Category" options={CATEGORY_OPTIONS} />
      <SelectField
        control={control}
        name="premises"
        label="Premises"
        source={premisesOptions}
        placeholder={isPartner ? "Choose your unit" : "No particular unit"}
        hint={isPartner ? undefined : "This ticket is internal. Stores do not see it."}
        isOptional={!isPartner}
      />
      <TextField control={control} name="title" label="Title" placeholder="What needs attention?" />
      <TextField
        control={control}
        name="description"
        label="Description"
        kind="multiline"
        placeholder="Where exactly, and since when?"
      />
      <ChipField control={control} name="priority" label="Priority" options={PRIORITY_OPTIONS} />
      <PhotoField control={control} name="photos" label="Photos" />
    </FormScreen>
  )
}
