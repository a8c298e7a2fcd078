import type { ScreenDefinition } from "@/lib/routes"
import { SignInScreen } from "./sign-in-screen"

export const authScreens: ScreenDefinition[] = [{ name: "SignIn", component: SignInScreen }]
