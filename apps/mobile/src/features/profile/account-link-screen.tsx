import type { ReactNode } from "react"
import { useCurrentUser, useSession } from "@/api/session-context"
import { Button } from "@/components/ui/button"
import { AuthNoticeScreen } from "@/features/auth/auth-layout"
import { useDeferredRouteRef } from "@/lib/deferred-route"
import type { ScreenProps } from "@/lib/routes"

/** What an invite or reset link opens while a user is signed in. */
export function AccountLinkScreen({ route, navigation }: ScreenProps<"AccountLink">): ReactNode {
  const session = useSession()
  const { email } = useCurrentUser()
  const deferredRouteRef = useDeferredRouteRef()

  async function continueSignedOut(): Promise<void> {
    deferredRouteRef.current = { name: "SetPassword", params: route.params }
    await session.signOut()
  }

  return (
    <AuthNoticeScreen
      title="Set password"
      notice={{
        icon: "person-outline",
        title: "You’re already signed in",
        message: `To use this link, first sign out of ${email}. Anything waiting to sync is sent when you next sign in to that account.`,
      }}
    >
      <Button label="Sign out and continue" onPress={continueSignedOut} />
      <Button label="Stay signed in" variant="secondary" onPress={navigation.goBack} />
    </AuthNoticeScreen>
  )
}
