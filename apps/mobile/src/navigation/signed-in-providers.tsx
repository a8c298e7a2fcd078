import type { PropsWithChildren, ReactNode } from "react"
import { useStore } from "zustand"
import type { User } from "@/api/schema"
import { CurrentCenterContext, CurrentUserContext, useSession } from "@/api/session-context"
import { useChecklistCache } from "@/features/checklists/use-checklist-cache"
import { RealtimeProvider } from "@/features/messages/realtime-provider"
import { useTaskCache } from "@/features/tasks/use-task-cache"
import { useTicketCache } from "@/features/tickets/use-ticket-cache"
import { OfflineProvider } from "@/offline/offline-provider"

/** Runs the features' hooks that keep the offline cache current. */
function FeatureCaches(): ReactNode {
  useTicketCache()
  useTaskCache()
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
