import { useNavigation } from "@react-navigation/native"
import type { ReactNode } from "react"
import { useApiMutation } from "@/api/queries"
import type { Retrofit } from "@/api/schema"
import { useCurrentCenter } from "@/api/session-context"
import { ChipField } from "@/components/form/chip-field"
import { DateTimeField } from "@/components/form/date-time-field"
import { FormRecordLoader, FormScreen } from "@/components/form/form-screen"
import { TextField } from "@/components/form/text-field"
import { useAppForm } from "@/components/form/use-app-form"
import { getCenterToday } from "@/lib/dates"
import { toChoiceOptions } from "@/lib/options"
import type { ScreenProps } from "@/lib/routes"
import { createRetrofit, defineRetrofitQuery, updateRetrofit } from "./contract-queries"
import { RETROFIT_STATUSES } from "./contract-status"
import { DocumentsField } from "./documents-field"
import { getNewRetrofitValues, retrofitSchema, toRetrofitFormValues } from "./retrofit-form"

export function RetrofitFormScreen({ route }: ScreenProps<"RetrofitForm">): ReactNode {
  const { contractId, retrofitId } = route.params
  if (!retrofitId) return <RetrofitForm contractId={contractId} />
  return (
    <FormRecordLoader
      title="Edit retrofit"
      definition={defineRetrofitQuery(contractId, retrofitId)}
    >
      {(retrofit) => <RetrofitForm contractId={contractId} retrofit={retrofit} />}
    </FormRecordLoader>
  )
}

type RetrofitFormProps = { contractId: string; retrofit?: Retrofit }

function RetrofitForm({ contractId, retrofit }: RetrofitFormProps): ReactNode {
  const navigation = useNavigation()
  const today = getCenterToday(useCurrentCenter().timezone)
  const creation = useApiMutation(createRetrofit)
  const update = useApiMutation(updateRetrofit)
  const form = useAppForm({
    schema: retrofitSchema,
    defaultValues: retrofit ? toRetrofitFormValues(retrofit) : getNewRetrofitValues(today),
    saveValues: ({ version, ...body }) =>
      retrofit
        ? update.mutateAsync({ ...body, contractId, retrofitId: retrofit.id, version })
        : creation.mutateAsync({ ...body, contractId }),
    confirmation: "Retrofit saved",
    onSaved: () => navigation.goBack(),
  })
  const { control } = form
  return (
    <FormScreen
      title={retrofit ? "Edit retrofit" : "New retrofit"}
      form={form}
      submitLabel="Save retrofit"
    >
      <TextField
        control={control}
        name="description"
        label="Description"
        kind="multiline"
        placeholder="What is being built or changed?"
      />
      <TextField
        control={control}
        name="contractor"
        label="Contractor"
        kind="name"
        placeholder="Who does the work?"
      />
      <ChipField
        control={control}
        name="status"
        label="Status"
        options={toChoiceOptions(RETROFIT_STATUSES)}
      />
      <DateTimeField
        control={control}
        name="startDate"
        label="Start date"
        onChange={() => form.clearErrors("endDate")}
      />
      <DateTimeField control={control} name="endDate" label="End date" isOptional />
      <DocumentsField control={control} name="fileKeys" label="Plans and permits" />
    </FormScreen>
  )
}
