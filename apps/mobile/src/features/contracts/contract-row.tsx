import { useNavigation } from "@react-navigation/native"
import type { ReactNode } from "react"
import { useRecordCache } from "@/api/queries"
import type { Contract } from "@/api/schema"
import { useCurrentCenter } from "@/api/session-context"
import { Row } from "@/components/ui/row"
import { InitialsTile } from "@/components/ui/tile"
import { getCenterToday } from "@/lib/dates"
import { joinCaption } from "@/lib/text"
import { defineContractSummaryQuery } from "./contract-queries"
import { CONTRACT_STATUSES, describeTerm } from "./contract-status"

export function ContractRow({ contract }: { contract: Contract }): ReactNode {
  const { navigate } = useNavigation()
  const today = getCenterToday(useCurrentCenter().timezone)
  const cacheRecord = useRecordCache()
  const hasEnded = contract.status === "expired" || contract.status === "terminated"
  return (
    <Row
      leading={<InitialsTile name={contract.partnerName} tint={hasEnded ? "muted" : "primary"} />}
      title={contract.partnerName}
      caption={joinCaption(contract.unitCode, describeTerm(contract, today))}
      status={CONTRACT_STATUSES[contract.status]}
      onPress={() => {
        cacheRecord(defineContractSummaryQuery(contract.id), contract)
        navigate("Contract", { contractId: contract.id })
      }}
    />
  )
}
