import { useQueryClient } from "@tanstack/react-query"
import { useEffect, useEffectEvent } from "react"
import type { PushGateway } from "@/adapters/push-gateway"
import { refreshQueries } from "@/api/query-refresh"
import type { Notification } from "@/api/schema"
import { useCurrentUser } from "@/api/session-context"
import { useToaster } from "@/components/ui/toast"
import { RECORD_ICONS } from "./record-types"
import { useOpenNotification } from "./use-open-record"

/** While `pushEnabled`, shows a banner for each notification and refreshes its center's visible data. */
export function useLiveNotifications(gateway: PushGateway): void {
  const { id: userId, pushEnabled } = useCurrentUser()
  const queryClient = useQueryClient()
  const { showToast } = useToaster()
  const openNotification = useOpenNotification()

  const handleNotification = useEffectEvent((notification: Notification): void => {
    void refreshQueries(queryClient, { queryKey: [notification.centerId] })
    showToast({
      icon: RECORD_ICONS[notification.recordType],
      tint: "primary",
      title: notification.title,
      message: notification.body,
      onPress: () => openNotification(notification),
    })
  })

  useEffect(() => {
    if (!pushEnabled) return
    const unsubscribe = gateway.onNotification(handleNotification)
    gateway.register(userId)
    return () => {
      unsubscribe()
      gateway.unregister()
    }
  }, [gateway, userId, pushEnabled])
}
