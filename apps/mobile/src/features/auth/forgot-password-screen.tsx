import { type ReactNode, useState } from "react"
import { z } from "zod"
import { useSession } from "@/api/session-context"
import { TextField } from "@/components/form/text-field"
import { useAppForm } from "@/components/form/use-app-form"
import { Button } from "@/components/ui/button"
import { emailSchema } from "@/lib/field-schemas"
import type { ScreenProps } from "@/lib/routes"
import { AuthFormScreen, AuthNoticeScreen } from "./auth-layout"

const resetSchema = z.object({ email: emailSchema })

export function ForgotPasswordScreen({
  route,
  navigation,
}: ScreenProps<"ForgotPassword">): ReactNode {
  const { publicApi } = useSession()
  const [recipient, setRecipient] = useState<string>()
  const form = useAppForm({
    schema: resetSchema,
    defaultValues: { email: route.params?.email ?? "" },
    async saveValues(body) {
      await publicApi.POST("/auth/password-resets", { body })
      return body.email
    },
    onSaved: setRecipient,
  })

  if (recipient) {
    return (
      <AuthNoticeScreen
        title="Reset password"
        notice={{
          icon: "mail-unread-outline",
          title: "Check your e-mail",
          message: `If ${recipient} has an account, a link and a code are on their way. They work for 1 hour.`,
        }}
      >
        <Button label="Enter the code" onPress={() => navigation.replace("EnterCode")} />
        <Button
          label="Try another address"
          variant="secondary"
          onPress={() => navigation.replace("ForgotPassword", { email: recipient })}
        />
      </AuthNoticeScreen>
    )
  }
  return (
    <AuthFormScreen
      title="Reset password"
      heading="Let’s get you back in"
      message="Enter the e-mail you sign in with, and we’ll send you a link to choose a new password."
      form={form}
      submitLabel="Send reset link"
    >
      <TextField
        control={form.control}
        name="email"
        label="E-mail"
        kind="email"
        placeholder="name@example.com"
        autoFocus
        onSubmit={form.submitForm}
      />
    </AuthFormScreen>
  )
}
