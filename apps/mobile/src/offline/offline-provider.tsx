import { QueryClientProvider } from "@tanstack/react-query"
import { type PropsWithChildren, type ReactNode, useEffect, useState } from "react"
import { View } from "react-native"
import { useAdapters } from "@/adapters/adapters"
import { useCurrentUser, useSession } from "@/api/session-context"
import { createOfflineServices, OfflineServicesContext } from "./offline-services"
import { QueueFailureToast } from "./queue-failure-toast"

/** Provides the signed-in user's query cache and mutation queue, both restored before `children` render. */
export function OfflineProvider({ children }: PropsWithChildren): ReactNode {
  const session = useSession()
  const adapters = useAdapters()
  const userId = useCurrentUser().id
  const [services] = useState(() => createOfflineServices(session, adapters, userId))
  const [isRestored, setIsRestored] = useState(false)
  const [restoreError, setRestoreError] = useState<unknown>()

  useEffect(() => {
    services.restoreState().then(() => setIsRestored(true), setRestoreError)
  }, [services])
  // The effects of `children` run first, so their queue listeners see the first response.
  useEffect(() => (isRestored ? services.startServices() : undefined), [isRestored, services])

  if (restoreError) throw restoreError
  if (!isRestored) return <View className="flex-1 bg-background" />
  return (
    <OfflineServicesContext value={services}>
      <QueryClientProvider client={services.queryClient}>
        {children}
        <QueueFailureToast />
      </QueryClientProvider>
    </OfflineServicesContext>
  )
}
