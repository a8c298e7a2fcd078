import type { ReactNode } from "react"
import { z } from "zod"
import { useSession } from "@/api/session-context"
import { readData } from "@/api/transport"
import { FormScreen } from "@/components/form/form-screen"
import { TextField } from "@/components/form/text-field"
import { useAppForm } from "@/components/form/use-app-form"
import { Banner } from "@/components/ui/banner"
import { NEW_PASSWORD_HINT, newPasswordSchema } from "@/features/auth/password-schema"
import type { ScreenProps } from "@/lib/routes"

const passwordChangeSchema = z.object({
  currentPassword: z.string().min(1, "Enter your current password."),
  newPassword: newPasswordSchema,
})

export function PasswordFormScreen({ navigation }: ScreenProps<"PasswordForm">): ReactNode {
  const { api, replaceTokens } = useSession()
  const form = useAppForm({
    schema: passwordChangeSchema,
    defaultValues: { currentPassword: "", newPassword: "" },
    saveValues: async (body) => replaceTokens(await readData(api.POST("/me/password", { body }))),
    confirmation: "Password changed",
    onSaved: () => navigation.goBack(),
  })
  return (
    <FormScreen title="Change password" form={form} submitLabel="Save password">
      <TextField
        control={form.control}
        name="currentPassword"
        label="Current password"
        kind="password"
        autoFocus
      />
      <TextField
        control={form.control}
        name="newPassword"
        label="New password"
        kind="newPassword"
        hint={NEW_PASSWORD_HINT}
        onSubmit={form.submitForm}
      />
      <Banner
        icon="phone-portrait-outline"
        tint="primary"
        title="You stay signed in here"
        message="Other phones will ask for the new password."
        className="mt-3"
      />
    </FormScreen>
  )
}
