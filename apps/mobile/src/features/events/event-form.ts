import { z } from "zod"
import { INPUT_LIMITS } from "@/api/input-limits.gen"
import type { Event, EventInput } from "@/api/schema"
import { formatClockTime, toCenterClockTime, toCenterDate, toInstant } from "@/lib/dates"
import { createIntegerSchema, createTextSchema } from "@/lib/field-schemas"

const LIMITS = INPUT_LIMITS.EventInput

const fieldsSchema = z.object({
  title: createTextSchema(LIMITS.title, "Give the event a title."),
  place: createTextSchema(LIMITS.place, "Say where it takes place."),
  description: createTextSchema(LIMITS.description),
  startDate: z.string(),
  startTime: z.string(),
  endDate: z.string(),
  endTime: z.string(),
  capacity: z
    .string()
    .transform((text) => text.trim() || null)
    .pipe(createIntegerSchema(LIMITS.capacity).nullable()),
  published: z.boolean(),
  version: z.number(),
})

export type EventFormValues = z.input<typeof fieldsSchema>

export function getNewEventValues(date: string): EventFormValues {
  return {
    title: "",
    place: "",
    description: "",
    startDate: date,
    startTime: "10:00",
    endDate: date,
    endTime: "12:00",
    capacity: "",
    published: true,
    version: 0,
  }
}

export function toEventFormValues(event: Event, timeZone: string): EventFormValues {
  const { title, place, description, published, version } = event
  return {
    title,
    place,
    description,
    published,
    version,
    startDate: toCenterDate(event.startAt, timeZone),
    startTime: toCenterClockTime(event.startAt, timeZone),
    endDate: toCenterDate(event.endAt, timeZone),
    endTime: toCenterClockTime(event.endAt, timeZone),
    capacity: String(event.capacity ?? ""),
  }
}

/** Converts the form's center dates and times to instants. `event` is the record being edited. */
export function createEventSchema(
  timeZone: string,
  event?: Event,
): z.ZodType<EventInput & { version: number }, EventFormValues> {
  const matchesFields = (instant: string, date: string, time: string): boolean =>
    toCenterDate(instant, timeZone) === date && toCenterClockTime(instant, timeZone) === time

  return fieldsSchema.transform(
    ({ startDate, startTime, endDate, endTime, ...fields }, context) => {
      function resolveInstant(
        date: string,
        time: string,
        field: string,
        storedInstant?: string,
      ): string {
        // An hour repeats when the clocks go back, so an unchanged time keeps its stored instant.
        if (storedInstant && matchesFields(storedInstant, date, time)) return storedInstant
        const instant = toInstant(date, time, timeZone).toISOString()
        if (!matchesFields(instant, date, time)) {
          context.addIssue({
            code: "custom",
            path: [field],
            message: `The clocks skip ${formatClockTime(time)} that day.`,
          })
        }
        return instant
      }

      const startAt = resolveInstant(startDate, startTime, "startTime", event?.startAt)
      const endAt = resolveInstant(endDate, endTime, "endTime", event?.endAt)
      if (new Date(endAt) <= new Date(startAt)) {
        context.addIssue({
          code: "custom",
          path: ["endDate"],
          message: "The end must be after the start.",
        })
      }
      return { ...fields, startAt, endAt }
    },
  )
}

/** Returns the end that keeps the event's duration after its start changed from `previousStart`. */
export function shiftEventEnd(
  values: EventFormValues,
  previousStart: Partial<EventFormValues>,
  timeZone: string,
): Pick<EventFormValues, "endDate" | "endTime"> {
  const getStartMs = ({ startDate, startTime }: EventFormValues): number =>
    toInstant(startDate, startTime, timeZone).getTime()
  const shiftMs = getStartMs(values) - getStartMs({ ...values, ...previousStart })
  const endAt = new Date(toInstant(values.endDate, values.endTime, timeZone).getTime() + shiftMs)
  return { endDate: toCenterDate(endAt, timeZone), endTime: toCenterClockTime(endAt, timeZone) }
}
