import { StackActions, useNavigation } from "@react-navigation/native"
import type { ReactNode } from "react"
import { useApiMutation } from "@/api/queries"
import type { Premises } from "@/api/schema"
import { FieldPair } from "@/components/form/field-frame"
import { FormRecordLoader, FormScreen } from "@/components/form/form-screen"
import { SelectField } from "@/components/form/select-field"
import { TextField } from "@/components/form/text-field"
import { useAppForm } from "@/components/form/use-app-form"
import type { SelectOption } from "@/lib/field-schemas"
import type { ScreenProps } from "@/lib/routes"
import { partnerOptions } from "./partner-options"
import { premisesSchema, toPremisesFormValues } from "./premises-form"
import { createPremises, definePremisesQuery, updatePremises } from "./premises-queries"

export function PremisesFormScreen({ route }: ScreenProps<"PremisesForm">): ReactNode {
  const { premisesId, partner } = route.params ?? {}
  if (!premisesId) return <PremisesForm partner={partner} />
  return (
    <FormRecordLoader title="Edit premises" definition={definePremisesQuery(premisesId)}>
      {(premises) => <PremisesForm premises={premises} />}
    </FormRecordLoader>
  )
}

/** With `partner`, the new unit is for that partner, and saving returns to the partner's screen. */
function PremisesForm({
  premises,
  partner,
}: {
  premises?: Premises
  partner?: SelectOption
}): ReactNode {
  const navigation = useNavigation()
  const creation = useApiMutation(createPremises)
  const update = useApiMutation(updatePremises)
  const form = useAppForm({
    schema: premisesSchema,
    defaultValues: premises
      ? toPremisesFormValues(premises)
      : { unitCode: "", floor: "", areaM2: "", partnerId: partner ?? null, version: 0 },
    saveValues: ({ version, ...body }) =>
      premises
        ? update.mutateAsync({ ...body, premisesId: premises.id, version })
        : creation.mutateAsync(body),
    errorFields: { partner_archived: "partnerId" },
    confirmation: premises ? "Premises saved" : "Premises added",
    onSaved: ({ id }) =>
      premises || partner
        ? navigation.goBack()
        : navigation.dispatch(StackActions.replace("Premises", { premisesId: id })),
  })
  const { control } = form
  return (
    <FormScreen
      title={premises ? "Edit premises" : "New premises"}
      form={form}
      submitLabel="Save premises"
    >
      <TextField
        control={control}
        name="unitCode"
        label="Unit code"
        kind="code"
        placeholder="As on the floor plan"
      />
      <FieldPair>
        <TextField control={control} name="floor" label="Floor" placeholder="Ground, 1, 2…" />
        <TextField control={control} name="areaM2" label="Area" kind="decimal" suffix="m²" />
      </FieldPair>
      {!premises?.archived && (
        <SelectField
          control={control}
          name="partnerId"
          label="Partner"
          source={partnerOptions}
          placeholder="Vacant"
          isOptional
          hint="The store that occupies it can open tickets for it."
        />
      )}
    </FormScreen>
  )
}
