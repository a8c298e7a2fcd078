import type { ScreenDefinition } from "@/lib/routes"
import { AccountLinkScreen } from "./account-link-screen"
import { DeletionRequestsScreen } from "./deletion-requests-screen"
import { PasswordFormScreen } from "./password-form-screen"
import { ProfileFormScreen } from "./profile-form-screen"
import { ProfileScreen } from "./profile-screen"

export const profileScreens: ScreenDefinition[] = [
  { name: "Profile", component: ProfileScreen },
  { name: "ProfileForm", component: ProfileFormScreen, isForm: true },
  { name: "PasswordForm", component: PasswordFormScreen, isForm: true },
  { name: "AccountLink", component: AccountLinkScreen, isForm: true },
  { name: "DeletionRequests", component: DeletionRequestsScreen, roles: ["admin"] },
]
