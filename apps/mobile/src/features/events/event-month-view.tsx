import { type ReactNode, useEffect, useState } from "react"
import { type PagedQueryState, usePagedQuery } from "@/api/queries"
import type { Event } from "@/api/schema"
import { useCurrentCenter } from "@/api/session-context"
import { Section } from "@/components/ui/section"
import { formatDate, getCenterToday } from "@/lib/dates"
import { containsDate, type DateRange, getEventDates, getMonthRange } from "./event-calendar"
import { EventList } from "./event-list"
import { defineEventListQuery } from "./event-queries"
import { MonthCalendar } from "./month-calendar"

/** Loads every page of a month, because the calendar marks all of its events. */
function useMonthEvents(month: DateRange): PagedQueryState<Event> {
  const query = usePagedQuery(defineEventListQuery(month))
  useEffect(() => {
    if (!query.error) query.loadNextPage()
  }, [query])
  return query
}

export function EventMonthView(): ReactNode {
  const { timezone } = useCurrentCenter()
  const today = getCenterToday(timezone)
  const [month, setMonth] = useState(() => getMonthRange(today, 0))
  const [selectedDate, setSelectedDate] = useState<string>()
  const monthQuery = useMonthEvents(month)
  const upcomingQuery = usePagedQuery(defineEventListQuery({ ended: false }))

  function getListSection(): { title: string; emptyTitle: string; query: PagedQueryState<Event> } {
    if (selectedDate) {
      const data = monthQuery.data?.filter((event) =>
        containsDate(getEventDates(event, timezone), selectedDate),
      )
      return {
        title: formatDate(selectedDate, "long"),
        emptyTitle: "No events that day",
        query: { ...monthQuery, data },
      }
    }
    if (containsDate(month, today))
      return { title: "Coming up", emptyTitle: "Nothing coming up", query: upcomingQuery }
    return {
      title: `In ${formatDate(month.from, "monthName")}`,
      emptyTitle: "No events that month",
      query: monthQuery,
    }
  }

  const { title, ...listProps } = getListSection()
  return (
    <EventList
      {...listProps}
      date={selectedDate}
      header={
        <>
          <MonthCalendar
            month={month}
            today={today}
            selectedDate={selectedDate}
            eventDates={monthQuery.data?.map((event) => getEventDates(event, timezone)) ?? []}
            onSelectDate={(date) => setSelectedDate(date === selectedDate ? undefined : date)}
            onChangeMonth={(monthOffset) => {
              setMonth(getMonthRange(month.from, monthOffset))
              setSelectedDate(undefined)
            }}
          />
          <Section
            title={title}
            action={
              selectedDate
                ? { label: "Show all", onPress: () => setSelectedDate(undefined) }
                : undefined
            }
          />
        </>
      }
    />
  )
}
