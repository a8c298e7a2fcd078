import { StackActions, useNavigation } from "@react-navigation/native"
import type { ReactNode } from "react"
import { z } from "zod"
import { INPUT_LIMITS } from "@/api/input-limits.gen"
import { useApiMutation } from "@/api/queries"
import type { Partner } from "@/api/schema"
import { FormRecordLoader, FormScreen } from "@/components/form/form-screen"
import { TextField } from "@/components/form/text-field"
import { useAppForm } from "@/components/form/use-app-form"
import { Section } from "@/components/ui/section"
import { createTextSchema, emailSchema } from "@/lib/field-schemas"
import type { ScreenProps } from "@/lib/routes"
import { createPartner, definePartnerQuery, updatePartner } from "./partner-queries"

const LIMITS = INPUT_LIMITS.PartnerInput

const partnerSchema = z.object({
  companyName: createTextSchema(LIMITS.companyName, "Enter the company’s name."),
  taxId: createTextSchema(LIMITS.taxId, "Enter the tax ID."),
  contactName: createTextSchema(LIMITS.contactName),
  contactPhone: createTextSchema(LIMITS.contactPhone),
  contactEmail: createTextSchema(LIMITS.contactEmail)
    .transform((text) => text || undefined)
    .pipe(emailSchema.default("")),
  version: z.number(),
})

export function PartnerFormScreen({ route }: ScreenProps<"PartnerForm">): ReactNode {
  const partnerId = route.params?.partnerId
  if (!partnerId) return <PartnerForm />
  return (
    <FormRecordLoader title="Edit partner" definition={definePartnerQuery(partnerId)}>
      {(partner) => <PartnerForm partner={partner} />}
    </FormRecordLoader>
  )
}

function PartnerForm({ partner }: { partner?: Partner }): ReactNode {
  const navigation = useNavigation()
  const creation = useApiMutation(createPartner)
  const update = useApiMutation(updatePartner)
  const form = useAppForm({
    schema: partnerSchema,
    defaultValues: {
      companyName: partner?.companyName ?? "",
      taxId: partner?.taxId ?? "",
      contactName: partner?.contactName ?? "",
      contactPhone: partner?.contactPhone ?? "",
      contactEmail: partner?.contactEmail ?? "",
      version: partner?.version ?? 0,
    },
    saveValues: ({ version, ...body }) =>
      partner
        ? update.mutateAsync({ ...body, partnerId: partner.id, version })
        : creation.mutateAsync(body),
    confirmation: partner ? "Partner saved" : "Partner added",
    onSaved: ({ id }) =>
      partner
        ? navigation.goBack()
        : navigation.dispatch(StackActions.replace("Partner", { partnerId: id })),
  })
  const { control } = form
  return (
    <FormScreen
      title={partner ? "Edit partner" : "New partner"}
      form={form}
      submitLabel="Save partner"
    >
      <TextField
        control={control}
        name="companyName"
        label="Company name"
        kind="name"
        placeholder="The store’s name"
      />
      <TextField
        control={control}
        name="taxId"
        label="Tax ID"
        kind="code"
        placeholder="As on its invoices"
      />
      <Section title="Main contact">
        <TextField
          control={control}
          name="contactName"
          label="Contact name"
          kind="name"
          placeholder="Optional"
        />
        <TextField
          control={control}
          name="contactPhone"
          label="Phone"
          kind="phone"
          placeholder="Optional"
        />
        <TextField
          control={control}
          name="contactEmail"
          label="E-mail"
          kind="email"
          placeholder="Optional"
          hint="Invites are sent from the partner’s screen."
          onSubmit={form.submitForm}
        />
      </Section>
    </FormScreen>
  )
}
