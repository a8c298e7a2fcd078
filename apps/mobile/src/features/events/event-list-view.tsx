import { type ReactNode, useState } from "react"
import { usePagedQuery } from "@/api/queries"
import type { EventCounts } from "@/api/schema"
import { SearchField, useSearch } from "@/components/ui/search-field"
import { type TabOption, Tabs } from "@/components/ui/tabs"
import { useCountedList } from "@/components/ui/use-counted-list"
import { EventList } from "./event-list"
import { defineEventCountsQuery, defineEventListQuery } from "./event-queries"

type Period = keyof EventCounts

const PERIOD_TABS: TabOption<Period>[] = [
  { value: "upcoming", label: "Coming up" },
  { value: "ended", label: "Past" },
]

export function EventListView(): ReactNode {
  const [period, setPeriod] = useState<Period>("upcoming")
  const search = useSearch()
  const { query, counts } = useCountedList(
    usePagedQuery(defineEventListQuery({ ended: period === "ended", q: search.term })),
    defineEventCountsQuery({ q: search.term }),
  )
  return (
    <EventList
      query={query}
      emptyTitle={period === "ended" ? "No past events" : "Nothing coming up"}
      activeFilter={search.activeFilter}
      filters={
        <>
          <SearchField search={search} placeholder="Title or place" />
          <Tabs options={PERIOD_TABS} counts={counts} value={period} onChange={setPeriod} />
        </>
      }
    />
  )
}
