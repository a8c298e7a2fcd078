import { type ReactNode, useState } from "react"
import { usePagedQuery } from "@/api/queries"
import type { ContractStatus } from "@/api/schema"
import { IconButton } from "@/components/ui/button"
import { PagedList } from "@/components/ui/paged-list"
import { Screen } from "@/components/ui/screen"
import { SearchField, useSearch } from "@/components/ui/search-field"
import { type TabOption, Tabs } from "@/components/ui/tabs"
import { useCountedList } from "@/components/ui/use-counted-list"
import { toChoiceOptions } from "@/lib/options"
import type { ScreenProps } from "@/lib/routes"
import { joinCaption } from "@/lib/text"
import { defineContractCountsQuery, defineContractListQuery } from "./contract-queries"
import { ContractRow } from "./contract-row"
import { CONTRACT_STATUSES } from "./contract-status"

type StatusTab = ContractStatus | "all"

const STATUS_TABS: TabOption<StatusTab>[] = [
  { value: "all", label: "All" },
  ...toChoiceOptions(CONTRACT_STATUSES),
]

export function ContractsScreen({ route, navigation }: ScreenProps<"Contracts">): ReactNode {
  const premises = route.params?.premises
  const [tab, setTab] = useState<StatusTab>(route.params?.status ?? "all")
  const search = useSearch()
  const status = tab === "all" ? undefined : tab
  const { query, counts } = useCountedList(
    usePagedQuery(defineContractListQuery({ status, premisesId: premises?.id, q: search.term })),
    defineContractCountsQuery({ premisesId: premises?.id, q: search.term }),
  )
  const statusFilter = status && {
    description: `the status “${status}”`,
    clearFilter: () => setTab("all"),
  }
  const openForm = (): void => navigation.navigate("ContractForm", { premises })

  return (
    <Screen
      title={joinCaption("Contracts", premises?.label)}
      actions={<IconButton icon="add" label="Add contract" onPress={openForm} />}
    >
      <PagedList
        query={query}
        filters={
          <>
            <SearchField search={search} placeholder="Store, unit or brand" />
            <Tabs
              options={STATUS_TABS}
              counts={
                counts && {
                  ...counts,
                  all: Object.values(counts).reduce((total, count) => total + count),
                }
              }
              value={tab}
              onChange={setTab}
            />
          </>
        }
        getKey={(contract) => contract.id}
        renderItem={(contract) => <ContractRow contract={contract} />}
        activeFilter={search.activeFilter ?? statusFilter}
        emptyState={{
          icon: "document-text-outline",
          title: "No contracts yet",
          message: "Add a lease, and you are told 60 days before it ends.",
          action: { label: "New contract", onPress: openForm },
        }}
      />
    </Screen>
  )
}
