import type { ApiScope, PagedQueryDefinition } from "@/api/queries"
import type { DeletionRequest, ProfilePatch, User } from "@/api/schema"
import type { ApiCall } from "@/api/transport"

export const deletionRequestListQuery: PagedQueryDefinition<DeletionRequest> = {
  key: ["deletion-requests"],
  fetchPage: ({ api, centerId }, cursor) =>
    api.GET("/centers/{centerId}/deletion-requests", {
      params: { path: { centerId }, query: { cursor } },
    }),
}

export function updateProfile({ api }: ApiScope, body: ProfilePatch): ApiCall<User> {
  return api.PATCH("/me", { body })
}

export function requestDeletion({ api }: ApiScope): ApiCall<User> {
  return api.PUT("/me/deletion-request")
}

export function withdrawDeletion({ api }: ApiScope): ApiCall<User> {
  return api.DELETE("/me/deletion-request")
}

export function approveDeletion({ api, centerId }: ApiScope, userId: string): ApiCall<never> {
  return api.POST("/centers/{centerId}/deletion-requests/{userId}/approve", {
    params: { path: { centerId, userId } },
  })
}

export function declineDeletion({ api, centerId }: ApiScope, userId: string): ApiCall<never> {
  return api.DELETE("/centers/{centerId}/deletion-requests/{userId}", {
    params: { path: { centerId, userId } },
  })
}
