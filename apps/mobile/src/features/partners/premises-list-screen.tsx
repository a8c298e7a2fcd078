import { type ReactNode, useState } from "react"
import { usePagedQuery } from "@/api/queries"
import { IconButton } from "@/components/ui/button"
import { PagedList } from "@/components/ui/paged-list"
import { Screen } from "@/components/ui/screen"
import { SearchField, useSearch } from "@/components/ui/search-field"
import { type TabOption, Tabs } from "@/components/ui/tabs"
import { useCountedList } from "@/components/ui/use-counted-list"
import type { ScreenProps } from "@/lib/routes"
import { definePremisesCountsQuery, definePremisesListQuery } from "./premises-queries"
import { PremisesRow } from "./premises-row"

const FILTERS = {
  all: {},
  occupied: { occupied: true },
  vacant: { occupied: false },
  archived: { archived: true },
}

type Tab = keyof typeof FILTERS

const TABS: TabOption<Tab>[] = [
  { value: "all", label: "All" },
  { value: "occupied", label: "Occupied" },
  { value: "vacant", label: "Vacant" },
  { value: "archived", label: "Archived" },
]

const EMPTY_TEXTS: Record<Tab, { title: string; message: string }> = {
  all: {
    title: "No premises yet",
    message: "Add the units that you lease, then move partners in.",
  },
  occupied: { title: "No occupied units", message: "Open a vacant unit to move a partner in." },
  vacant: { title: "No vacant units", message: "A unit appears here when its partner moves out." },
  archived: { title: "Nothing archived", message: "Units that you no longer lease are kept here." },
}

export function PremisesListScreen({ navigation }: ScreenProps<"PremisesList">): ReactNode {
  const [tab, setTab] = useState<Tab>("all")
  const search = useSearch()
  const { query, counts } = useCountedList(
    usePagedQuery(definePremisesListQuery({ ...FILTERS[tab], q: search.term })),
    definePremisesCountsQuery({ q: search.term }),
  )
  const openForm = (): void => navigation.navigate("PremisesForm")
  return (
    <Screen
      title="Premises"
      actions={<IconButton icon="add" label="Add premises" onPress={openForm} />}
    >
      <PagedList
        query={query}
        filters={
          <>
            <SearchField search={search} placeholder="Unit or store" />
            <Tabs
              options={TABS}
              counts={counts && { ...counts, all: counts.occupied + counts.vacant }}
              value={tab}
              onChange={setTab}
            />
          </>
        }
        activeFilter={search.activeFilter}
        getKey={(premises) => premises.id}
        renderItem={(premises) => <PremisesRow premises={premises} showsOccupancy />}
        emptyState={{
          icon: "key-outline",
          ...EMPTY_TEXTS[tab],
          action: tab === "archived" ? undefined : { label: "New premises", onPress: openForm },
        }}
      />
    </Screen>
  )
}
