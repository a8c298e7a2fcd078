import { Image } from "expo-image"
import type { ReactNode } from "react"
import { View } from "react-native"
import { z } from "zod"
import { useStore } from "zustand"
import { useSession } from "@/api/session-context"
import type { SignOutReason } from "@/api/token-manager"
import { FormErrorBanner, FormScrollView } from "@/components/form/form-scroll-view"
import { TextField } from "@/components/form/text-field"
import { useAppForm } from "@/components/form/use-app-form"
import { Banner } from "@/components/ui/banner"
import { Button, TextButton } from "@/components/ui/button"
import { Hero, HeroScreen } from "@/components/ui/hero"
import { useContentEndPadding } from "@/components/ui/screen"
import { Text } from "@/components/ui/text"
import { emailSchema } from "@/lib/field-schemas"
import type { ScreenProps } from "@/lib/routes"
import logo from "../../../assets/logo.png"

const signInSchema = z.object({
  email: emailSchema,
  password: z.string().min(1, "Enter your password."),
})

const SIGN_OUT_NOTICES: Record<SignOutReason, { title: string; message: string }> = {
  expired: {
    title: "You were signed out",
    message: "Sign in again to carry on. Nothing unsent is lost.",
  },
  deactivated: {
    title: "Your account was deactivated",
    message: "Ask your center’s administration if you need access again.",
  },
}

export function SignInScreen({ navigation }: ScreenProps<"SignIn">): ReactNode {
  const session = useSession()
  const signOutReason = useStore(session.store, (state) => state.signOutReason)
  const paddingBottom = useContentEndPadding()
  const form = useAppForm({
    schema: signInSchema,
    defaultValues: { email: "", password: "" },
    saveValues: session.signInWithPassword,
  })

  return (
    <HeroScreen>
      {(onScroll) => (
        <FormScrollView form={form} onScroll={onScroll}>
          <Hero>
            <View className="flex-1 flex-row items-center gap-3 px-page pb-10">
              <Image source={logo} accessibilityLabel="" style={{ width: 44, height: 44 }} />
              <Text variant="title">Loggia</Text>
            </View>
          </Hero>
          <View className="px-page pt-5" style={{ paddingBottom }}>
            <Text role="heading" variant="title">
              Welcome back
            </Text>
            <Text tone="muted" className="mb-4">
              Your center, its people and its work.
            </Text>
            {signOutReason && (
              <Banner
                icon="log-out-outline"
                tint="warning"
                className="mb-2"
                {...SIGN_OUT_NOTICES[signOutReason]}
              />
            )}
            <TextField
              control={form.control}
              name="email"
              label="E-mail"
              kind="email"
              placeholder="name@example.com"
            />
            <TextField
              control={form.control}
              name="password"
              label="Password"
              kind="password"
              onSubmit={form.submitForm}
            />
            <View className="-mt-1 items-start">
              <TextButton
                label="Forgot password?"
                onPress={() =>
                  navigation.navigate("ForgotPassword", { email: form.getValues("email") })
                }
              />
            </View>
            <View className="mt-2 gap-3">
              <FormErrorBanner form={form} />
              <Button label="Sign in" isBusy={form.isSubmitting} onPress={form.submitForm} />
              <Button
                label="I have an invite code"
                variant="secondary"
                onPress={() => navigation.navigate("EnterCode")}
              />
            </View>
          </View>
        </FormScrollView>
      )}
    </HeroScreen>
  )
}
