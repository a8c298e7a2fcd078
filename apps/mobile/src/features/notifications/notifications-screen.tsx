import type { ReactNode } from "react"
import { View } from "react-native"
import { homeQuery } from "@/api/home-query"
import { usePagedQuery, useRecordQuery } from "@/api/queries"
import { useCurrentCenter } from "@/api/session-context"
import { IconButton } from "@/components/ui/button"
import { PagedList } from "@/components/ui/paged-list"
import { PreviewRow } from "@/components/ui/preview-row"
import { HeaderTextButton, Screen } from "@/components/ui/screen"
import { IconTile } from "@/components/ui/tile"
import { useApiAction } from "@/components/ui/use-api-action"
import { formatAge } from "@/lib/dates"
import { useNow } from "@/lib/use-now"
import { useIsCompact } from "@/theme/use-is-compact"
import { markAllNotificationsRead, notificationListQuery } from "./notification-queries"
import { RECORD_ICONS } from "./record-types"
import { useOpenNotification } from "./use-open-record"

const UNREAD_DOT = {
  label: "Unread",
  marker: <View className="my-[5px] h-2.5 w-2.5 rounded-full bg-primary" />,
}

function MarkAllReadButton(): ReactNode {
  const { runAction } = useApiAction(markAllNotificationsRead, "All marked as read")
  const props = { label: "Mark all read", onPress: () => void runAction() }
  return useIsCompact() ? (
    <IconButton icon="checkmark-done" tone="primary" {...props} />
  ) : (
    <HeaderTextButton {...props} />
  )
}

export function NotificationsScreen(): ReactNode {
  const query = usePagedQuery(notificationListQuery)
  const unreadCount = useRecordQuery(homeQuery).data?.counts.unreadNotifications ?? 0
  const openNotification = useOpenNotification()
  const { timezone } = useCurrentCenter()
  const now = useNow()
  return (
    <Screen title="Notifications" actions={unreadCount > 0 && <MarkAllReadButton />}>
      <PagedList
        query={query}
        getKey={({ id }) => id}
        renderItem={(notification) => (
          <PreviewRow
            leading={
              <IconTile
                icon={RECORD_ICONS[notification.recordType]}
                tint={notification.read ? "muted" : "primary"}
              />
            }
            title={notification.title}
            preview={notification.body}
            time={formatAge(notification.createdAt, timezone, now)}
            unread={notification.read ? undefined : UNREAD_DOT}
            onPress={() => openNotification(notification)}
          />
        )}
        emptyState={{
          icon: "notifications-outline",
          title: "Nothing new",
          message: "Updates that concern you appear here as they happen.",
        }}
      />
    </Screen>
  )
}
