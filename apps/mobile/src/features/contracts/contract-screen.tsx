import type { ReactNode } from "react"
import { useRecordQuery } from "@/api/queries"
import type { Contract } from "@/api/schema"
import { useCurrentUser } from "@/api/session-context"
import { ActionMenu } from "@/components/ui/action-sheet"
import { Button } from "@/components/ui/button"
import { RecordScreen } from "@/components/ui/record-screen"
import { HeaderTextButton } from "@/components/ui/screen"
import type { ScreenProps } from "@/lib/routes"
import { ContractDetails } from "./contract-details"
import { defineContractQuery, defineContractSummaryQuery } from "./contract-queries"

export function ContractScreen({ route, navigation }: ScreenProps<"Contract">): ReactNode {
  const { contractId } = route.params
  const isAdmin = useCurrentUser().role === "admin"
  const query = useRecordQuery(defineContractQuery(contractId))
  const { data, dataUpdatedAt } = useRecordQuery(defineContractSummaryQuery(contractId), {
    enabled: false,
  })

  function renderActions({ status, partnerName }: Contract): ReactNode {
    if (!isAdmin || status === "terminated") return null
    return (
      <>
        <HeaderTextButton
          label="Edit"
          onPress={() => navigation.navigate("ContractForm", { contractId })}
        />
        <ActionMenu
          title={partnerName}
          actions={[
            status !== "expired" && {
              icon: "close-circle-outline",
              label: "Terminate",
              caption: "End this contract before its end date",
              isDestructive: true,
              onPress: () => navigation.navigate("ContractTermination", { contractId }),
            },
          ]}
        />
      </>
    )
  }

  function renderFooter({ status }: Contract): ReactNode {
    if (!isAdmin || status === "terminated" || status === "draft") return null
    return (
      <Button
        label="Renew"
        variant={status === "active" ? "secondary" : "primary"}
        onPress={() => navigation.navigate("ContractForm", { renewedContractId: contractId })}
      />
    )
  }

  return (
    <RecordScreen
      title="Contract"
      query={query.data ? query : { ...query, data, dataUpdatedAt }}
      renderActions={renderActions}
      renderFooter={renderFooter}
    >
      {(contract) => <ContractDetails contract={contract} query={query} />}
    </RecordScreen>
  )
}
