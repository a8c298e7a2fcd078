import type { ReactNode } from "react"
import type { Premises } from "@/api/schema"
import { SelectField } from "@/components/form/select-field"
import { TextField } from "@/components/form/text-field"
import type { AppForm } from "@/components/form/use-app-form"
import { Section } from "@/components/ui/section"
import { partnerOptions } from "@/features/partners/partner-options"
import { premisesOptions } from "@/features/partners/premises-options"
import { toSelectOption } from "@/lib/options"
import type { ContractFormOutput, ContractFormValues } from "./contract-form"
import { DocumentsField } from "./documents-field"

type SectionProps = { form: AppForm<ContractFormValues, ContractFormOutput> }

export function TenancyFields({ form: { control, getValues, setValue } }: SectionProps): ReactNode {
  function suggestOccupant(premises: Premises | null): void {
    const occupant = premises && toSelectOption(premises.partnerId, premises.partnerName)
    if (!occupant || getValues("partnerId")) return
    setValue("partnerId", occupant, { shouldDirty: true, shouldValidate: true })
  }

  return (
    <>
      <SelectField
        control={control}
        name="premisesId"
        label="Unit"
        placeholder="Choose a unit"
        source={premisesOptions}
        onSelect={suggestOccupant}
      />
      <SelectField
        control={control}
        name="partnerId"
        label="Partner"
        placeholder="Choose a partner"
        source={partnerOptions}
      />
    </>
  )
}

export function FinancialSection({ form: { control, watch } }: SectionProps): ReactNode {
  const amountProps = {
    control,
    kind: "decimal",
    suffix: watch("currency").trim().slice(0, 3).toUpperCase(),
  } as const
  return (
    <Section title="Financial">
      <TextField
        control={control}
        name="currency"
        label="Currency"
        kind="code"
        placeholder="USD, EUR, MXN…"
      />
      <TextField {...amountProps} name="baseRent" label="Base rent" placeholder="Per month" />
      <TextField
        {...amountProps}
        name="maintenanceFee"
        label="Maintenance fee"
        placeholder="None"
      />
      <TextField {...amountProps} name="deposit" label="Deposit" placeholder="None" />
      <TextField
        control={control}
        name="paymentDay"
        label="Payment day"
        kind="integer"
        suffix="of the month"
      />
    </Section>
  )
}

export function CommercialSection({ form: { control } }: SectionProps): ReactNode {
  return (
    <Section title="Commercial">
      <TextField
        control={control}
        name="tradeCategory"
        label="Trade category"
        placeholder="What does the store sell?"
      />
      <TextField
        control={control}
        name="brand"
        label="Brand"
        kind="name"
        placeholder="The name on the storefront"
      />
      <TextField
        control={control}
        name="openingHours"
        label="Opening hours"
        kind="multiline"
        placeholder="Days and times"
      />
    </Section>
  )
}

export function LegalSection({ form: { control } }: SectionProps): ReactNode {
  return (
    <Section title="Legal">
      <TextField
        control={control}
        name="parties"
        label="Parties"
        kind="multiline"
        placeholder="Who signs, and for whom?"
      />
      <TextField
        control={control}
        name="clauses"
        label="Clauses"
        kind="multiline"
        placeholder="Terms worth having at hand"
      />
      <DocumentsField control={control} name="documentKeys" label="Documents" />
    </Section>
  )
}
