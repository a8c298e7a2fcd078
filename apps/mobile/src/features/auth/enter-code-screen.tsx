import type { ReactNode } from "react"
import { z } from "zod"
import { hasStatus } from "@/api/errors"
import { INPUT_LIMITS } from "@/api/input-limits.gen"
import { useSession } from "@/api/session-context"
import { TextField } from "@/components/form/text-field"
import { useAppForm } from "@/components/form/use-app-form"
import { createTextSchema } from "@/lib/field-schemas"
import type { ScreenProps } from "@/lib/routes"
import { inspectCode } from "./account-code"
import { AuthFormScreen } from "./auth-layout"

const codeSchema = z.object({
  code: createTextSchema(INPUT_LIMITS.AccountCodeInput.code, "Enter the code from your e-mail."),
})

export function EnterCodeScreen({ navigation }: ScreenProps<"EnterCode">): ReactNode {
  const { publicApi } = useSession()
  const form = useAppForm({
    schema: codeSchema,
    defaultValues: { code: "" },
    async saveValues({ code }) {
      await inspectCode(publicApi, code).catch((error: unknown) => {
        // Status 409 is an expired or used code, which the next screen explains.
        if (!hasStatus(error, 409)) throw error
      })
      return code
    },
    errorFields: { code_invalid: "code" },
    onSaved: (code) => navigation.replace("SetPassword", { code }),
  })
  return (
    <AuthFormScreen
      title="Enter code"
      heading="Got our e-mail?"
      message="Paste the code from your invite or password reset. The whole link works too."
      form={form}
      submitLabel="Continue"
    >
      <TextField
        control={form.control}
        name="code"
        label="Code"
        kind="code"
        placeholder="XXXXX-XXXXX-XXXXX-XXXXX"
        hint="No invite yet? Ask your center’s administration."
        autoFocus
        onSubmit={form.submitForm}
      />
    </AuthFormScreen>
  )
}
