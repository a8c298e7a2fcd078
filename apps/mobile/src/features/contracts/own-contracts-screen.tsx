import type { ReactNode } from "react"
import { usePagedQuery } from "@/api/queries"
import { PagedList } from "@/components/ui/paged-list"
import { RecordScreen } from "@/components/ui/record-screen"
import { Screen } from "@/components/ui/screen"
import { ContractDetails } from "./contract-details"
import { defineContractListQuery } from "./contract-queries"
import { ContractRow } from "./contract-row"

/** A partner's only contract, or the list of them. */
export function OwnContractsScreen(): ReactNode {
  const query = usePagedQuery(defineContractListQuery({}))
  const contracts = query.data ?? []
  if (contracts.length === 1) {
    return (
      <RecordScreen title="Contract" query={{ ...query, data: contracts[0] }}>
        {(contract) => <ContractDetails contract={contract} query={query} />}
      </RecordScreen>
    )
  }
  return (
    <Screen title={contracts.length > 1 ? "Contracts" : "Contract"}>
      <PagedList
        query={query}
        getKey={(contract) => contract.id}
        renderItem={(contract) => <ContractRow contract={contract} />}
        emptyState={{
          icon: "document-text-outline",
          title: "No contract yet",
          message: "Your contract appears here on the day it starts.",
        }}
      />
    </Screen>
  )
}
