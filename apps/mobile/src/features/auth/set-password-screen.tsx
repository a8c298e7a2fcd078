import { type ReactNode, useEffect, useState } from "react"
import { View } from "react-native"
import { z } from "zod"
import type { AccountCode } from "@/api/schema"
import { useSession } from "@/api/session-context"
import { readData } from "@/api/transport"
import { TextField } from "@/components/form/text-field"
import { useAppForm } from "@/components/form/use-app-form"
import { Screen } from "@/components/ui/screen"
import { Skeleton } from "@/components/ui/skeleton"
import type { ScreenProps } from "@/lib/routes"
import { getCodeRefusal, inspectCode } from "./account-code"
import { AuthFormScreen } from "./auth-layout"
import { CodeFailureScreen } from "./code-failure-screen"
import { NEW_PASSWORD_HINT, newPasswordSchema } from "./password-schema"

const passwordFormSchema = z.object({ password: newPasswordSchema })

export function SetPasswordScreen({ route, navigation }: ScreenProps<"SetPassword">): ReactNode {
  const code = route.params?.code ?? ""

  // A link that starts the app opens this route alone; going back needs SignIn under it.
  useEffect(() => {
    if (!navigation.canGoBack()) navigation.reset({ routes: [{ name: "SignIn" }, route] })
  }, [navigation, route])

  return <CodeInspection key={code} code={code} />
}

function CodeInspection({ code }: { code: string }): ReactNode {
  const { publicApi } = useSession()
  const [result, setResult] = useState<{ details: AccountCode } | { error: unknown }>()

  useEffect(() => {
    if (result) return
    inspectCode(publicApi, code).then(
      (details) => setResult({ details }),
      (error: unknown) => setResult({ error }),
    )
  }, [publicApi, code, result])

  if (!result) {
    return (
      <Screen title="Set password" isModal>
        <View className="px-page">
          <Skeleton hasHeading />
        </View>
      </Screen>
    )
  }
  if ("error" in result)
    return <CodeFailureScreen error={result.error} onRetry={() => setResult(undefined)} />
  return (
    <SetPasswordForm
      code={code}
      details={result.details}
      onRefused={(error) => setResult({ error })}
    />
  )
}

type SetPasswordFormProps = {
  code: string
  details: AccountCode
  onRefused: (error: unknown) => void
}

function SetPasswordForm({ code, details, onRefused }: SetPasswordFormProps): ReactNode {
  const { publicApi, signInWithTokens } = useSession()
  const form = useAppForm({
    schema: passwordFormSchema,
    defaultValues: { password: "" },
    async saveValues({ password }) {
      try {
        await signInWithTokens(
          await readData(publicApi.POST("/auth/codes/redeem", { body: { code, password } })),
        )
      } catch (error) {
        if (getCodeRefusal(error)) onRefused(error)
        throw error
      }
    },
  })
  const { fieldLabel, ...screenTexts } = {
    invite: {
      title: "Accept invite",
      heading: `Welcome to ${details.centerName}`,
      message: `Hello ${details.displayName}. Choose a password, and from now on sign in with ${details.email}.`,
      fieldLabel: "Choose a password",
      submitLabel: "Join and sign in",
    },
    reset: {
      title: "Reset password",
      heading: "Choose a new password",
      message: `It replaces the one for ${details.email}, and signs you out on other phones.`,
      fieldLabel: "New password",
      submitLabel: "Save and sign in",
    },
  }[details.purpose]

  return (
    <AuthFormScreen {...screenTexts} form={form}>
      <TextField
        control={form.control}
        name="password"
        label={fieldLabel}
        kind="newPassword"
        hint={NEW_PASSWORD_HINT}
        autoFocus
        onSubmit={form.submitForm}
      />
    </AuthFormScreen>
  )
}
