import type { ApiScope, PagedQueryDefinition } from "@/api/queries"
import type { Notification } from "@/api/schema"
import type { ApiCall } from "@/api/transport"

export const notificationListQuery: PagedQueryDefinition<Notification> = {
  key: ["notifications", "list"],
  fetchPage: ({ api, centerId }, cursor) =>
    api.GET("/centers/{centerId}/notifications", {
      params: { path: { centerId }, query: { cursor } },
    }),
}

export function markNotificationRead(
  { api }: ApiScope,
  { id, centerId }: Notification,
): ApiCall<never> {
  return api.POST("/centers/{centerId}/notifications/read", {
    params: { path: { centerId } },
    body: { ids: [id] },
  })
}

export function markAllNotificationsRead({ api, centerId }: ApiScope): ApiCall<never> {
  return api.POST("/centers/{centerId}/notifications/read", {
    params: { path: { centerId } },
    body: {},
  })
}
