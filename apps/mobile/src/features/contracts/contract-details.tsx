import { type ReactNode, useState } from "react"
import { View } from "react-native"
import { type QueryState, usePagedQuery } from "@/api/queries"
import type { Contract } from "@/api/schema"
import { useCurrentCenter, useCurrentUser } from "@/api/session-context"
import { Banner } from "@/components/ui/banner"
import { ProgressBar } from "@/components/ui/progress-bar"
import { QueryFallback } from "@/components/ui/query-states"
import { RecordHeading } from "@/components/ui/section"
import { type TabOption, Tabs } from "@/components/ui/tabs"
import { Text } from "@/components/ui/text"
import { formatArea } from "@/features/partners/premises-format"
import { formatDate, getCenterToday, toCenterDate } from "@/lib/dates"
import { joinCaption } from "@/lib/text"
import { defineRetrofitListQuery } from "./contract-queries"
import { CONTRACT_STATUSES, describeTerm, getTermFraction } from "./contract-status"
import { CommercialTab, FinancialTab, LegalTab } from "./contract-tabs"
import { RetrofitsTab } from "./retrofits-tab"

type ContractTab = "legal" | "financial" | "commercial" | "retrofits"

const SUMMARY_TABS: TabOption<ContractTab>[] = [
  { value: "financial", label: "Financial" },
  { value: "commercial", label: "Commercial" },
]

const ALL_TABS: TabOption<ContractTab>[] = [
  { value: "legal", label: "Legal" },
  ...SUMMARY_TABS,
  { value: "retrofits", label: "Retrofits" },
]

function ContractHeading({ contract }: { contract: Contract }): ReactNode {
  const { timezone } = useCurrentCenter()
  const { label, tone } = CONTRACT_STATUSES[contract.status]
  const terminationDate = contract.terminatedAt && toCenterDate(contract.terminatedAt, timezone)
  return (
    <View className="pb-3">
      <RecordHeading
        overline={joinCaption(contract.unitCode, formatArea(contract.areaM2))}
        title={contract.partnerName}
        statuses={[
          { label: joinCaption(label, describeTerm(contract, getCenterToday(timezone))), tone },
        ]}
      />
      <ProgressBar
        label="Term elapsed"
        fraction={getTermFraction(contract, terminationDate)}
        tone={tone}
      />
      <View className="mt-2 flex-row flex-wrap justify-between gap-x-4">
        <Text variant="caption" tone="muted">
          {formatDate(contract.startDate)}
        </Text>
        <Text variant="caption" tone="muted">
          {formatDate(contract.endDate)}
        </Text>
      </View>
      {terminationDate ? (
        <Banner
          icon="close-circle-outline"
          tint="muted"
          title={`Terminated on ${formatDate(terminationDate)}`}
          message={contract.terminationReason}
          className="mt-4"
        />
      ) : null}
    </View>
  )
}

/** `contract` can be a list's summary while `query` loads its legal fields. */
type ContractDetailsProps = { contract: Contract; query: QueryState<unknown> }

export function ContractDetails({ contract, query }: ContractDetailsProps): ReactNode {
  const isAdmin = useCurrentUser().role === "admin"
  const [tab, setTab] = useState<ContractTab>("financial")
  // Fetched with the contract, so that every tab of an opened contract is available offline.
  const retrofitQuery = usePagedQuery(defineRetrofitListQuery(contract.id), { enabled: isAdmin })
  return (
    <>
      <ContractHeading contract={contract} />
      <View className="-mx-page mb-2">
        <Tabs options={isAdmin ? ALL_TABS : SUMMARY_TABS} value={tab} onChange={setTab} />
      </View>
      {tab === "legal" &&
        (contract.documents ? <LegalTab contract={contract} /> : <QueryFallback query={query} />)}
      {tab === "financial" && <FinancialTab contract={contract} />}
      {tab === "commercial" && <CommercialTab contract={contract} />}
      {tab === "retrofits" && <RetrofitsTab contractId={contract.id} query={retrofitQuery} />}
    </>
  )
}
