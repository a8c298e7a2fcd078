// The only module that converts between instants and a center's time zone.
// A "date" is YYYY-MM-DD and a "clock time" is HH:mm; neither is ever converted between zones.
import { addDays, differenceInCalendarDays, differenceInMinutes, format, parseISO } from "date-fns"
import { formatInTimeZone, fromZonedTime } from "date-fns-tz"
import { formatCount } from "./text"

/** An RFC 3339 timestamp or a Date. */
export type Instant = string | Date

const DATE_PATTERN = "yyyy-MM-dd"

const DATE_STYLES = {
  short: "d MMM",
  medium: "d MMM yyyy",
  weekday: "EEE d MMM yyyy",
  long: "EEEE d MMMM",
  full: "EEEE d MMMM yyyy",
  monthYear: "MMMM yyyy",
  monthName: "MMMM",
  month: "MMM",
  day: "d",
}

export function toCenterDate(instant: Instant, timeZone: string): string {
  return formatInTimeZone(instant, timeZone, DATE_PATTERN)
}

export function toCenterClockTime(instant: Instant, timeZone: string): string {
  return formatInTimeZone(instant, timeZone, "HH:mm")
}

export function toInstant(date: string, clockTime: string, timeZone: string): Date {
  return fromZonedTime(`${date}T${clockTime}:00`, timeZone)
}

export function getCenterToday(timeZone: string): string {
  return toCenterDate(new Date(), timeZone)
}

/** Returns the calendar date of a Date that was built in the phone's zone. */
export function toDateString(localDate: Date): string {
  return format(localDate, DATE_PATTERN)
}

export function addCalendarDays(date: string, dayCount: number): string {
  return toDateString(addDays(parseISO(date), dayCount))
}

export function countDaysBetween(startDate: string, endDate: string): number {
  return differenceInCalendarDays(parseISO(endDate), parseISO(startDate))
}

export function formatDate(date: string, style: keyof typeof DATE_STYLES = "medium"): string {
  return format(parseISO(date), DATE_STYLES[style])
}

function isSameYear(firstDate: string, secondDate: string): boolean {
  return firstDate.slice(0, 4) === secondDate.slice(0, 4)
}

/** Formats as "8 Jan" or, in another year, "8 Jan 2026". */
export function formatShortDate(date: string, today: string): string {
  return formatDate(date, isSameYear(date, today) ? "short" : "medium")
}

/** Formats as "Friday 8 January" or, in another year, "Thursday 8 January 2026". */
export function formatLongDate(date: string, today: string): string {
  return formatDate(date, isSameYear(date, today) ? "long" : "full")
}

/** Formats as "Today", "Tomorrow", "Yesterday", "8 Jan" or, in another year, "8 Jan 2026". */
export function formatRelativeDate(date: string, today: string): string {
  const dayOffset = countDaysBetween(today, date)
  if (dayOffset === 0) return "Today"
  if (dayOffset === 1) return "Tomorrow"
  if (dayOffset === -1) return "Yesterday"
  return formatShortDate(date, today)
}

/** Formats "18:00" as "6:00 pm". */
export function formatClockTime(clockTime: string): string {
  return format(parseISO(`2000-01-01T${clockTime}`), "h:mm aaa")
}

export function formatTime(instant: Instant, timeZone: string): string {
  return formatClockTime(toCenterClockTime(instant, timeZone))
}

/** Formats as "Today, 9:24 am". */
export function formatDateTime(instant: Instant, timeZone: string, now: Date = new Date()): string {
  const date = formatRelativeDate(toCenterDate(instant, timeZone), toCenterDate(now, timeZone))
  return `${date}, ${formatTime(instant, timeZone)}`
}

/** Formats as "Just now", "8 min ago", "2 h ago" or, before today, a relative date. */
export function formatAge(instant: Instant, timeZone: string, now: Date = new Date()): string {
  const minuteCount = differenceInMinutes(now, instant)
  if (minuteCount < 1) return "Just now"
  if (minuteCount < 60) return `${minuteCount} min ago`
  const date = toCenterDate(instant, timeZone)
  const today = toCenterDate(now, timeZone)
  return date === today ? `${Math.floor(minuteCount / 60)} h ago` : formatRelativeDate(date, today)
}

/** Formats the time between two instants in its largest whole unit, such as "11 days". */
export function formatDuration(start: Instant, end: Instant): string {
  const minuteCount = differenceInMinutes(end, start)
  if (minuteCount < 1) return "under a minute"
  if (minuteCount < 60) return formatCount(minuteCount, "minute")
  const hourCount = Math.floor(minuteCount / 60)
  return hourCount < 48
    ? formatCount(hourCount, "hour")
    : formatCount(Math.floor(hourCount / 24), "day")
}
