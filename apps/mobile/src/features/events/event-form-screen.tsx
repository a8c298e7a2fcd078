import { StackActions, useNavigation } from "@react-navigation/native"
import type { ReactNode } from "react"
import { useApiMutation } from "@/api/queries"
import type { Event } from "@/api/schema"
import { useCurrentCenter } from "@/api/session-context"
import { DateTimeField } from "@/components/form/date-time-field"
import { FieldPair } from "@/components/form/field-frame"
import { FormRecordLoader, FormScreen } from "@/components/form/form-screen"
import { SwitchField } from "@/components/form/switch-field"
import { TextField } from "@/components/form/text-field"
import { useAppForm } from "@/components/form/use-app-form"
import { addCalendarDays, getCenterToday } from "@/lib/dates"
import type { ScreenProps } from "@/lib/routes"
import { formatCount } from "@/lib/text"
import {
  createEventSchema,
  type EventFormValues,
  getNewEventValues,
  shiftEventEnd,
  toEventFormValues,
} from "./event-form"
import { createEvent, defineEventQuery, updateEvent } from "./event-queries"

export function EventFormScreen({ route }: ScreenProps<"EventForm">): ReactNode {
  const { eventId, date } = route.params ?? {}
  if (!eventId) return <EventForm date={date} />
  return (
    <FormRecordLoader title="Edit event" definition={defineEventQuery(eventId)}>
      {(event) => <EventForm event={event} />}
    </FormRecordLoader>
  )
}

function EventForm({ event, date }: { event?: Event; date?: string }): ReactNode {
  const navigation = useNavigation()
  const { timezone } = useCurrentCenter()
  const creation = useApiMutation(createEvent)
  const update = useApiMutation(updateEvent)
  const form = useAppForm({
    schema: createEventSchema(timezone, event),
    defaultValues: event
      ? toEventFormValues(event, timezone)
      : getNewEventValues(date ?? addCalendarDays(getCenterToday(timezone), 1)),
    saveValues: ({ version, ...body }) =>
      event
        ? update.mutateAsync({ ...body, eventId: event.id, version })
        : creation.mutateAsync(body),
    errorFields: { startAt: "startDate", endAt: "endDate", capacity_below_count: "capacity" },
    confirmation: ({ published }) =>
      published && !event?.published ? "Event published" : "Event saved",
    onSaved: ({ id }) =>
      event
        ? navigation.goBack()
        : navigation.dispatch(StackActions.replace("Event", { eventId: id })),
  })
  const { control } = form
  const registeredCount = event?.registeredCount ?? 0
  const creationLabel = form.watch("published") ? "Publish event" : "Save draft"

  function moveEndWithStart(previousStart: Partial<EventFormValues>): void {
    const { endDate, endTime } = shiftEventEnd(form.getValues(), previousStart, timezone)
    form.setValue("endDate", endDate, { shouldDirty: true })
    form.setValue("endTime", endTime, { shouldDirty: true })
  }

  return (
    <FormScreen
      title={event ? "Edit event" : "New event"}
      form={form}
      submitLabel={event ? "Save" : creationLabel}
    >
      <TextField control={control} name="title" label="Title" placeholder="What is happening?" />
      <TextField control={control} name="place" label="Place" placeholder="Where in the center?" />
      <FieldPair>
        <DateTimeField
          control={control}
          name="startDate"
          label="Start date"
          onChange={(_, startDate) => moveEndWithStart({ startDate })}
        />
        <DateTimeField
          control={control}
          name="startTime"
          label="Start time"
          mode="time"
          onChange={(_, startTime) => moveEndWithStart({ startTime })}
        />
      </FieldPair>
      <FieldPair>
        <DateTimeField
          control={control}
          name="endDate"
          label="End date"
          hint="In the center’s time zone"
        />
        <DateTimeField
          control={control}
          name="endTime"
          label="End time"
          mode="time"
          onChange={() => form.clearErrors("endDate")}
        />
      </FieldPair>
      <TextField
        control={control}
        name="capacity"
        label="Capacity"
        kind="integer"
        placeholder="No limit"
        suffix="stores"
        hint={
          registeredCount > 0
            ? `${formatCount(registeredCount, "store is", "stores are")} registered.`
            : "Each store takes one place, however many people come."
        }
      />
      <TextField
        control={control}
        name="description"
        label="Description"
        kind="multiline"
        placeholder="What should stores know?"
      />
      {registeredCount === 0 && (
        <SwitchField
          control={control}
          name="published"
          label="Published"
          hint="Stores can see it and register"
        />
      )}
    </FormScreen>
  )
}
