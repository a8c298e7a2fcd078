import type { ReactNode } from "react"
import { z } from "zod"
import { INPUT_LIMITS } from "@/api/input-limits.gen"
import { useApiMutation, useRecordQuery } from "@/api/queries"
import { FormScreen } from "@/components/form/form-screen"
import { TextField } from "@/components/form/text-field"
import { useAppForm } from "@/components/form/use-app-form"
import { Banner } from "@/components/ui/banner"
import { createTextSchema } from "@/lib/field-schemas"
import type { ScreenProps } from "@/lib/routes"
import { defineContractQuery, terminateContract } from "./contract-queries"
import { ContractSubject } from "./contract-subject"

const terminationSchema = z.object({
  reason: createTextSchema(INPUT_LIMITS.ReasonInput.reason, "Say why the contract ends."),
})

export function ContractTerminationScreen({
  route,
  navigation,
}: ScreenProps<"ContractTermination">): ReactNode {
  const { contractId } = route.params
  const contract = useRecordQuery(defineContractQuery(contractId)).data
  const termination = useApiMutation(terminateContract)
  const form = useAppForm({
    schema: terminationSchema,
    defaultValues: { reason: "" },
    saveValues: ({ reason }) => termination.mutateAsync({ contractId, reason }),
    confirmation: "Contract terminated",
    onSaved: () => navigation.goBack(),
  })
  return (
    <FormScreen
      title="Terminate contract"
      form={form}
      submitLabel="Terminate contract"
      isDestructive
    >
      {contract && <ContractSubject contract={contract} />}
      <TextField
        control={form.control}
        name="reason"
        label="Reason"
        kind="multiline"
        placeholder="Why does it end early?"
        hint="Only administrators see this."
      />
      <Banner
        icon="alert-circle-outline"
        tint="warning"
        title="This cannot be undone"
        message="The contract ends now and can no longer be edited. The store keeps its unit until you move it out under Premises."
        className="mt-3"
      />
    </FormScreen>
  )
}
