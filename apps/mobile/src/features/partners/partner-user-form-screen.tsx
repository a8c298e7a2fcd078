import { useNavigation } from "@react-navigation/native"
import type { ReactNode } from "react"
import { z } from "zod"
import { INPUT_LIMITS } from "@/api/input-limits.gen"
import { useApiMutation } from "@/api/queries"
import type { Partner } from "@/api/schema"
import { FormRecordLoader, FormScreen } from "@/components/form/form-screen"
import { TextField } from "@/components/form/text-field"
import { useAppForm } from "@/components/form/use-app-form"
import { Banner } from "@/components/ui/banner"
import { INVITE_HINT } from "@/features/auth/account-status"
import { createTextSchema, emailSchema } from "@/lib/field-schemas"
import type { ScreenProps } from "@/lib/routes"
import { definePartnerQuery, invitePartnerUser } from "./partner-queries"

const inviteSchema = z.object({
  displayName: createTextSchema(INPUT_LIMITS.AccountInput.displayName, "Enter their name."),
  email: emailSchema,
})

export function PartnerUserFormScreen({ route }: ScreenProps<"PartnerUserForm">): ReactNode {
  return (
    <FormRecordLoader title="Invite a user" definition={definePartnerQuery(route.params.partnerId)}>
      {(partner) => <PartnerUserForm partner={partner} />}
    </FormRecordLoader>
  )
}

/** The first invite is prefilled with the partner's main contact. */
function PartnerUserForm({ partner }: { partner: Partner }): ReactNode {
  const navigation = useNavigation()
  const invitation = useApiMutation(invitePartnerUser)
  const form = useAppForm({
    schema: inviteSchema,
    defaultValues: partner.users?.length
      ? { displayName: "", email: "" }
      : { displayName: partner.contactName, email: partner.contactEmail },
    saveValues: (body) => invitation.mutateAsync({ ...body, partnerId: partner.id }),
    confirmation: "Invite sent",
    onSaved: () => navigation.goBack(),
  })
  return (
    <FormScreen title="Invite a user" form={form} submitLabel="Send invite">
      <Banner
        icon="storefront-outline"
        tint="primary"
        title={partner.companyName}
        message="They will see this store’s tickets, messages and contract."
        className="my-2"
      />
      <TextField control={form.control} name="displayName" label="Full name" kind="name" />
      <TextField
        control={form.control}
        name="email"
        label="E-mail"
        kind="email"
        placeholder="name@example.com"
        hint={INVITE_HINT}
        onSubmit={form.submitForm}
      />
    </FormScreen>
  )
}
