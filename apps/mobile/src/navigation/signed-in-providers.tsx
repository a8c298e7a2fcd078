import { focusManager } from "@tanstack/react-query"
import { type PropsWithChildren, type ReactNode, useEffect } from "react"
import { useStore } from "zustand"
import type { User } from "@/api/schema"
import { CurrentCenterContext, CurrentUserContext, useSession } from "@/api/session-context"
import { useChecklistCache } from "@/features/checklists/use-checklist-cache"
import { RealtimeProvider } from "@/features/messages/realtime-provider"
import { useTicketCache } from "@/features/tickets/use-ticket-cache"
import { OfflineProvider } from "@/offline/offline-provider"

/** Reloads the stored user at start and on each return to the foreground. */
function useUserReload(): void {
  const session = useSession()
  useEffect(() => {
    // On failure the stored user stays in effect; the token manager handles a refusal.
    const reloadUser = (): void => void session.reloadUser().catch(() => undefined)
    reloadUser()
    return focusManager.subscribe((isFocused) => isFocused && reloadUser())
  }, [session])
}

/** Runs the features' hooks that keep the offline cache current. */
function FeatureCaches(): ReactNode {
  useTicketCache()
  useChecklistCache()
  return null
}

/** Holds everything that exists for one signed-in user and ends with their sign-out. */
export function SignedInProviders({
  user,
  children,
}: PropsWithChildren<{ user: User }>): ReactNode {
  const selectedCenterId = useStore(useSession().store, (state) => state.selectedCenterId)
  const center = user.centers.find(({ id }) => id === selectedCenterId) ?? user.centers[0] ?? null
  useUserReload()
  return (
    <CurrentUserContext value={user}>
      <CurrentCenterContext value={center}>
        <OfflineProvider>
          <FeatureCaches />
          <RealtimeProvider>{children}</RealtimeProvider>
        </OfflineProvider>
      </CurrentCenterContext>
    </CurrentUserContext>
  )
}
