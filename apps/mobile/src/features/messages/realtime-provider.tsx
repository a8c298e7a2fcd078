import { type PropsWithChildren, type ReactNode, useContext, useEffect, useState } from "react"
import { useAdapters } from "@/adapters/adapters"
import { CurrentCenterContext, useSession } from "@/api/session-context"
import { createSessionSocket, maintainConnection } from "@/api/socket-session"
import { useLiveNotifications } from "@/features/notifications/use-live-notifications"
import { useLiveMessages } from "./use-live-messages"
import { useMessageBanners } from "./use-message-banners"
import { useMessagePrefetch } from "./use-message-prefetch"

function RealtimeEffects(): ReactNode {
  const session = useSession()
  const { createPushGateway } = useAdapters()
  const [socket] = useState(() => createSessionSocket(session))
  const [pushGateway] = useState(() => createPushGateway(socket))

  useLiveMessages(socket)
  useMessageBanners(socket)
  useLiveNotifications(pushGateway)
  useMessagePrefetch()
  useEffect(() => maintainConnection(socket), [socket])
  return null
}

/** Holds the socket of a signed-in user with a center, and applies its messages and notifications. */
export function RealtimeProvider({ children }: PropsWithChildren): ReactNode {
  const center = useContext(CurrentCenterContext)
  return (
    <>
      {center && <RealtimeEffects />}
      {children}
    </>
  )
}
