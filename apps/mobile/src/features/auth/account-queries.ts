import type { ApiScope } from "@/api/queries"
import type { ApiCall } from "@/api/transport"

export function resendInvite({ api, centerId }: ApiScope, userId: string): ApiCall<never> {
  return api.POST("/centers/{centerId}/users/{userId}/invite", {
    params: { path: { centerId, userId } },
  })
}

export function revokeInvite({ api, centerId }: ApiScope, userId: string): ApiCall<never> {
  return api.DELETE("/centers/{centerId}/users/{userId}/invite", {
    params: { path: { centerId, userId } },
  })
}

export function deactivateUser({ api, centerId }: ApiScope, userId: string): ApiCall<never> {
  return api.POST("/centers/{centerId}/users/{userId}/deactivate", {
    params: { path: { centerId, userId } },
  })
}

export function reactivateUser({ api, centerId }: ApiScope, userId: string): ApiCall<never> {
  return api.POST("/centers/{centerId}/users/{userId}/reactivate", {
    params: { path: { centerId, userId } },
  })
}
