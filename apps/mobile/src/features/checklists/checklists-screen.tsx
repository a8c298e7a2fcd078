import { type ReactNode, useState } from "react"
import { usePagedQuery } from "@/api/queries"
import type { ChecklistStatusFilter } from "@/api/schema"
import { useCurrentUser } from "@/api/session-context"
import { Button } from "@/components/ui/button"
import { PagedList } from "@/components/ui/paged-list"
import { HeaderTextButton, Screen } from "@/components/ui/screen"
import { SearchField, useSearch } from "@/components/ui/search-field"
import { type TabOption, Tabs } from "@/components/ui/tabs"
import { Text } from "@/components/ui/text"
import { useCountedList } from "@/components/ui/use-counted-list"
import type { ScreenProps } from "@/lib/routes"
import { defineChecklistCountsQuery, defineChecklistListQuery } from "./checklist-queries"
import { ChecklistRow } from "./checklist-row"

type StatusTab = ChecklistStatusFilter | "all"

const STATUS_TABS: TabOption<StatusTab>[] = [
  { value: "open", label: "Open" },
  { value: "completed", label: "Completed" },
  { value: "all", label: "All" },
]

const EMPTY_TITLES: Record<StatusTab, string> = {
  open: "No open checklists",
  completed: "No completed checklists",
  all: "No checklists yet",
}

function PartnerResults(): ReactNode {
  return (
    <Screen title="Handover results">
      <PagedList
        query={usePagedQuery(defineChecklistListQuery({ status: "completed" }))}
        getKey={(checklist) => checklist.id}
        renderItem={(checklist) => <ChecklistRow checklist={checklist} />}
        emptyState={{
          icon: "clipboard-outline",
          title: "No results yet",
          message: "When the center has inspected your unit, the results and photos appear here.",
        }}
      />
    </Screen>
  )
}

function StaffChecklists({ route, navigation }: ScreenProps<"Checklists">): ReactNode {
  const premises = route.params?.premises
  const isAdmin = useCurrentUser().role === "admin"
  const [tab, setTab] = useState<StatusTab>(premises ? "all" : "open")
  const search = useSearch()
  const { query, counts } = useCountedList(
    usePagedQuery(
      defineChecklistListQuery({
        status: tab === "all" ? undefined : tab,
        premisesId: premises?.id,
        q: search.term,
      }),
    ),
    defineChecklistCountsQuery({ premisesId: premises?.id, q: search.term }),
  )
  return (
    <Screen
      title="Checklists"
      actions={
        isAdmin && (
          <HeaderTextButton
            label="Templates"
            onPress={() => navigation.navigate("ChecklistTemplates")}
          />
        )
      }
      footer={
        isAdmin && (
          <Button
            label="New checklist"
            onPress={() => navigation.navigate("ChecklistForm", { premises })}
          />
        )
      }
    >
      <PagedList
        query={query}
        getKey={(checklist) => checklist.id}
        renderItem={(checklist) => <ChecklistRow checklist={checklist} />}
        filters={
          <>
            {premises ? (
              <Text variant="title" className="px-page py-2">
                {premises.label}
              </Text>
            ) : (
              <SearchField search={search} placeholder="Unit, store or inspector" />
            )}
            <Tabs
              options={STATUS_TABS}
              counts={counts && { ...counts, all: counts.open + counts.completed }}
              value={tab}
              onChange={setTab}
            />
          </>
        }
        activeFilter={search.activeFilter}
        emptyState={{
          icon: "clipboard-outline",
          title: EMPTY_TITLES[tab],
          message: isAdmin
            ? "Create a checklist to record the state of a unit before it changes hands."
            : "Checklists appear here when an administrator plans a handover.",
        }}
      />
    </Screen>
  )
}

export function ChecklistsScreen(props: ScreenProps<"Checklists">): ReactNode {
  return useCurrentUser().role === "partner" ? <PartnerResults /> : <StaffChecklists {...props} />
}
