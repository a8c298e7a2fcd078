import type { ReactNode } from "react"
import type { Contract } from "@/api/schema"
import { ValueRow } from "@/components/ui/row"
import { Figure, Section } from "@/components/ui/section"
import { Text } from "@/components/ui/text"
import { formatDate } from "@/lib/dates"
import { formatMoney, formatPaymentDay } from "./contract-format"
import { DocumentRow } from "./document-row"

const EMPTY_VALUE = "Not recorded"

type TabProps = { contract: Contract }

function TextSection({ title, text }: { title: string; text: string | undefined }): ReactNode {
  return (
    <Section title={title}>
      <Text selectable tone={text ? "default" : "muted"}>
        {text || EMPTY_VALUE}
      </Text>
    </Section>
  )
}

export function LegalTab({ contract }: TabProps): ReactNode {
  const { documents = [] } = contract
  return (
    <>
      <ValueRow label="Start date" value={formatDate(contract.startDate)} />
      <ValueRow label="End date" value={formatDate(contract.endDate)} />
      <TextSection title="Parties" text={contract.parties} />
      <Section title="Documents">
        {documents.length === 0 && <Text tone="muted">None attached</Text>}
        {documents.map((file) => (
          <DocumentRow key={file.key} file={file} />
        ))}
      </Section>
      <TextSection title="Clauses" text={contract.clauses} />
    </>
  )
}

export function FinancialTab({ contract }: TabProps): ReactNode {
  const { currency } = contract
  return (
    <>
      <Figure label="Monthly total" value={formatMoney(contract.monthlyTotal, currency)} />
      <ValueRow label="Base rent" value={formatMoney(contract.baseRent, currency)} />
      <ValueRow label="Maintenance fee" value={formatMoney(contract.maintenanceFee, currency)} />
      <ValueRow label="Deposit" value={formatMoney(contract.deposit, currency)} />
      <ValueRow label="Payment day" value={formatPaymentDay(contract.paymentDay)} />
      <ValueRow label="Currency" value={currency} />
    </>
  )
}

export function CommercialTab({ contract }: TabProps): ReactNode {
  return (
    <>
      <ValueRow label="Trade category" value={contract.tradeCategory || EMPTY_VALUE} />
      <ValueRow label="Brand" value={contract.brand || EMPTY_VALUE} />
      <TextSection title="Opening hours" text={contract.openingHours} />
    </>
  )
}
