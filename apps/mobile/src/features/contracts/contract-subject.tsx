import type { ReactNode } from "react"
import type { Contract } from "@/api/schema"
import { FormSubject } from "@/components/form/form-subject"
import { formatDate } from "@/lib/dates"
import { joinCaption } from "@/lib/text"

export function ContractSubject({ contract }: { contract: Contract }): ReactNode {
  const term = `${formatDate(contract.startDate)} to ${formatDate(contract.endDate)}`
  return (
    <FormSubject
      icon="document-text-outline"
      title={contract.partnerName}
      caption={joinCaption(contract.unitCode, term)}
    />
  )
}
