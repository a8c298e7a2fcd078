import { addMonths, eachWeekOfInterval, endOfMonth, parseISO, subMilliseconds } from "date-fns"
import type { Event } from "@/api/schema"
import {
  addCalendarDays,
  formatDate,
  formatLongDate,
  formatTime,
  toCenterDate,
  toDateString,
} from "@/lib/dates"

type Schedule = Pick<Event, "startAt" | "endAt">

export type DateRange = { from: string; to: string }

const DAYS_PER_WEEK = 7

/** Returns the center dates that an event covers. An event that ends at midnight omits the new day. */
export function getEventDates({ startAt, endAt }: Schedule, timeZone: string): DateRange {
  return {
    from: toCenterDate(startAt, timeZone),
    to: toCenterDate(subMilliseconds(endAt, 1), timeZone),
  }
}

export function containsDate({ from, to }: DateRange, date: string): boolean {
  return from <= date && date <= to
}

/** Returns the month that is `monthOffset` months from the month of `date`. */
export function getMonthRange(date: string, monthOffset: number): DateRange {
  const firstDay = addMonths(parseISO(`${date.slice(0, 7)}-01`), monthOffset)
  return { from: toDateString(firstDay), to: toDateString(endOfMonth(firstDay)) }
}

/** Returns the Monday-to-Sunday weeks that overlap `month`. */
export function listWeeks(month: DateRange): string[][] {
  return eachWeekOfInterval(
    { start: parseISO(month.from), end: parseISO(month.to) },
    { weekStartsOn: 1 },
  ).map((monday) =>
    Array.from({ length: DAYS_PER_WEEK }, (_, index) =>
      addCalendarDays(toDateString(monday), index),
    ),
  )
}

export function formatEventDates(event: Schedule, timeZone: string, today: string): string {
  const { from, to } = getEventDates(event, timeZone)
  const lastDate = formatLongDate(to, today)
  return from === to ? lastDate : `${formatDate(from, "long")} to ${lastDate}`
}

/** Formats start and end, with their dates when the event covers more than one. */
export function formatEventTimes(event: Schedule, timeZone: string): string {
  const { from, to } = getEventDates(event, timeZone)
  const formatBoundary = (instant: string): string => {
    const time = formatTime(instant, timeZone)
    return from === to ? time : `${formatDate(toCenterDate(instant, timeZone), "short")}, ${time}`
  }
  return `${formatBoundary(event.startAt)} to ${formatBoundary(event.endAt)}`
}
