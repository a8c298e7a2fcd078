import { type ReactNode, useState } from "react"
import { usePagedQuery, useRecordCache } from "@/api/queries"
import type { Partner } from "@/api/schema"
import { IconButton } from "@/components/ui/button"
import { PagedList } from "@/components/ui/paged-list"
import { Row } from "@/components/ui/row"
import { Screen } from "@/components/ui/screen"
import { SearchField, useSearch } from "@/components/ui/search-field"
import { type TabOption, Tabs } from "@/components/ui/tabs"
import { InitialsTile } from "@/components/ui/tile"
import { useCountedList } from "@/components/ui/use-counted-list"
import type { ScreenProps } from "@/lib/routes"
import {
  definePartnerCountsQuery,
  definePartnerListQuery,
  definePartnerQuery,
} from "./partner-queries"
import { getPartnerRowStatus } from "./partner-status"

type Tab = "current" | "archived"

const TABS: TabOption<Tab>[] = [
  { value: "current", label: "Current" },
  { value: "archived", label: "Archived" },
]

export function PartnersScreen({ navigation }: ScreenProps<"Partners">): ReactNode {
  const [tab, setTab] = useState<Tab>("current")
  const search = useSearch()
  const cacheRecord = useRecordCache()
  const { query, counts } = useCountedList(
    usePagedQuery(definePartnerListQuery({ archived: tab === "archived", q: search.term })),
    definePartnerCountsQuery({ q: search.term }),
  )
  const openForm = (): void => navigation.navigate("PartnerForm")

  function openPartner(partner: Partner): void {
    cacheRecord(definePartnerQuery(partner.id), partner)
    navigation.navigate("Partner", { partnerId: partner.id })
  }

  return (
    <Screen
      title="Partners"
      actions={<IconButton icon="add" label="Add partner" onPress={openForm} />}
    >
      <PagedList
        query={query}
        filters={
          <>
            <SearchField search={search} placeholder="Name, unit or tax ID" />
            <Tabs options={TABS} counts={counts} value={tab} onChange={setTab} />
          </>
        }
        activeFilter={search.activeFilter}
        getKey={(partner) => partner.id}
        renderItem={(partner) => (
          <Row
            leading={
              <InitialsTile
                name={partner.companyName}
                tint={partner.archived ? "muted" : "primary"}
              />
            }
            title={partner.companyName}
            caption={partner.contactName}
            status={getPartnerRowStatus(partner)}
            onPress={() => openPartner(partner)}
          />
        )}
        emptyState={
          tab === "archived"
            ? {
                icon: "archive-outline",
                title: "Nothing archived",
                message: "Stores that have left are kept here.",
              }
            : {
                icon: "storefront-outline",
                title: "No partners yet",
                message: "Add a store, move it in and invite its people.",
                action: { label: "New partner", onPress: openForm },
              }
        }
      />
    </Screen>
  )
}
