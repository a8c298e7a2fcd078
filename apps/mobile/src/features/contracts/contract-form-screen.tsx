import { StackActions, useNavigation } from "@react-navigation/native"
import type { ReactNode } from "react"
import { useApiMutation } from "@/api/queries"
import type { Contract } from "@/api/schema"
import { useCurrentCenter } from "@/api/session-context"
import { DateTimeField } from "@/components/form/date-time-field"
import { FormRecordLoader, FormScreen } from "@/components/form/form-screen"
import { useAppForm } from "@/components/form/use-app-form"
import { getCenterToday } from "@/lib/dates"
import type { ScreenProps } from "@/lib/routes"
import {
  type ContractFormValues,
  contractSchema,
  getNewContractValues,
  toContractFormValues,
  toRenewalValues,
} from "./contract-form"
import {
  CommercialSection,
  FinancialSection,
  LegalSection,
  TenancyFields,
} from "./contract-form-sections"
import { createContract, defineContractQuery, updateContract } from "./contract-queries"
import { ContractSubject } from "./contract-subject"

export function ContractFormScreen({ route }: ScreenProps<"ContractForm">): ReactNode {
  const { contractId, renewedContractId, premises = null } = route.params ?? {}
  const today = getCenterToday(useCurrentCenter().timezone)
  if (contractId) {
    return (
      <FormRecordLoader title="Edit contract" definition={defineContractQuery(contractId)}>
        {(contract) => (
          <ContractForm
            title="Edit contract"
            defaultValues={toContractFormValues(contract)}
            contract={contract}
          />
        )}
      </FormRecordLoader>
    )
  }
  if (renewedContractId) {
    return (
      <FormRecordLoader title="Renew contract" definition={defineContractQuery(renewedContractId)}>
        {(contract) => (
          <ContractForm title="Renew contract" defaultValues={toRenewalValues(contract)} />
        )}
      </FormRecordLoader>
    )
  }
  return (
    <ContractForm
      title="New contract"
      defaultValues={{ ...getNewContractValues(today), premisesId: premises }}
    />
  )
}

/** `contract` is the record being edited; without it the form creates one. */
type ContractFormProps = { title: string; defaultValues: ContractFormValues; contract?: Contract }

function ContractForm({ title, defaultValues, contract }: ContractFormProps): ReactNode {
  const navigation = useNavigation()
  const creation = useApiMutation(createContract)
  const update = useApiMutation(updateContract)
  const form = useAppForm({
    schema: contractSchema,
    defaultValues,
    saveValues: ({ version, partnerId, premisesId, ...body }) =>
      contract
        ? update.mutateAsync({ ...body, contractId: contract.id, version })
        : creation.mutateAsync({ ...body, partnerId, premisesId }),
    errorFields: { contract_overlap: "startDate" },
    confirmation: "Contract saved",
    onSaved: ({ id }) =>
      contract
        ? navigation.goBack()
        : navigation.dispatch(StackActions.replace("Contract", { contractId: id })),
  })
  const clearTermErrors = (): void => form.clearErrors(["startDate", "endDate"])

  return (
    <FormScreen title={title} form={form} submitLabel="Save contract">
      {contract ? <ContractSubject contract={contract} /> : <TenancyFields form={form} />}
      <DateTimeField
        control={form.control}
        name="startDate"
        label="Start date"
        onChange={clearTermErrors}
      />
      <DateTimeField
        control={form.control}
        name="endDate"
        label="End date"
        onChange={clearTermErrors}
      />
      <FinancialSection form={form} />
      <CommercialSection form={form} />
      <LegalSection form={form} />
    </FormScreen>
  )
}
