import type { ReactNode } from "react"
import { z } from "zod"
import { INPUT_LIMITS } from "@/api/input-limits.gen"
import { useApiMutation } from "@/api/queries"
import { useCurrentUser } from "@/api/session-context"
import { useWriteWithUserReload } from "@/api/user-reload"
import { FormScreen } from "@/components/form/form-screen"
import { TextField } from "@/components/form/text-field"
import { useAppForm } from "@/components/form/use-app-form"
import { createTextSchema } from "@/lib/field-schemas"
import type { ScreenProps } from "@/lib/routes"
import { updateProfile } from "./profile-queries"

const profileSchema = z.object({
  displayName: createTextSchema(INPUT_LIMITS.AccountInput.displayName, "Enter your name."),
})

export function ProfileFormScreen({ navigation }: ScreenProps<"ProfileForm">): ReactNode {
  const { displayName } = useCurrentUser()
  const update = useApiMutation(useWriteWithUserReload(updateProfile))
  const form = useAppForm({
    schema: profileSchema,
    defaultValues: { displayName },
    saveValues: update.mutateAsync,
    confirmation: "Name saved",
    onSaved: () => navigation.goBack(),
  })
  return (
    <FormScreen title="Edit profile" form={form} submitLabel="Save">
      <TextField
        control={form.control}
        name="displayName"
        label="Name"
        kind="name"
        hint="Others see it on your tickets and messages."
        autoFocus
        onSubmit={form.submitForm}
      />
    </FormScreen>
  )
}
