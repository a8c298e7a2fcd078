import { type ReactNode, useState } from "react"
import { usePagedQuery } from "@/api/queries"
import { type TabOption, Tabs } from "@/components/ui/tabs"
import { EventList } from "./event-list"
import { defineEventListQuery } from "./event-queries"

type Period = "upcoming" | "past"

const PERIOD_TABS: TabOption<Period>[] = [
  { value: "upcoming", label: "Coming up" },
  { value: "past", label: "Past" },
]

export function EventListView(): ReactNode {
  const [period, setPeriod] = useState<Period>("upcoming")
  const query = usePagedQuery(defineEventListQuery({ ended: period === "past" }))
  return (
    <EventList
      query={query}
      emptyTitle={period === "past" ? "No past events" : "Nothing coming up"}
      filters={<Tabs options={PERIOD_TABS} value={period} onChange={setPeriod} />}
    />
  )
}
