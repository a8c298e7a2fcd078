import { StackActions, useNavigation } from "@react-navigation/native"
import { useApiMutation } from "@/api/queries"
import type { Notification } from "@/api/schema"
import { useCurrentCenter } from "@/api/session-context"
import type { RouteParams } from "@/lib/routes"
import { markNotificationRead } from "./notification-queries"
import { getRecordRoute } from "./record-types"

/** Returns a function that opens a record; one in another center goes through the RecordLink route. */
export function useOpenRecord(): (link: RouteParams["RecordLink"]) => void {
  const navigation = useNavigation()
  const currentCenter = useCurrentCenter()
  return ({ centerId, recordType, recordId }) => {
    const route = centerId === currentCenter.id && getRecordRoute(recordType, recordId)
    navigation.dispatch(
      route
        ? StackActions.push(route.name, route.params)
        : StackActions.push("RecordLink", { centerId, recordType, recordId }),
    )
  }
}

/** Returns a function that opens a notification's record. Offline, the notification stays unread. */
export function useOpenNotification(): (notification: Notification) => void {
  const openRecord = useOpenRecord()
  const { mutate: markRead } = useApiMutation(markNotificationRead)
  return (notification) => {
    if (!notification.read) markRead(notification)
    openRecord(notification)
  }
}
