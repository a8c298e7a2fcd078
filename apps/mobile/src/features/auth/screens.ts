import type { ScreenDefinition } from "@/lib/routes"
import { EnterCodeScreen } from "./enter-code-screen"
import { ForgotPasswordScreen } from "./forgot-password-screen"
import { SetPasswordScreen } from "./set-password-screen"
import { SignInScreen } from "./sign-in-screen"

export const authScreens: ScreenDefinition[] = [
  { name: "SignIn", component: SignInScreen },
  { name: "ForgotPassword", component: ForgotPasswordScreen, isForm: true },
  { name: "EnterCode", component: EnterCodeScreen, isForm: true },
  { name: "SetPassword", component: SetPasswordScreen, isForm: true },
]
