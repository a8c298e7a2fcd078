// These address the center that is being managed, which need not be the current one.
import { type ApiScope, MAX_PAGE_SIZE, type PagedQueryDefinition } from "@/api/queries"
import type { Administrator, Center, CenterInput, CenterPatch } from "@/api/schema"
import type { ApiCall } from "@/api/transport"

export function defineAdministratorListQuery(
  centerId: string,
): PagedQueryDefinition<Administrator> {
  return {
    key: ["centers", centerId, "administrators"],
    fetchPage: ({ api }, cursor) =>
      api.GET("/centers/{centerId}/administrators", {
        params: { path: { centerId }, query: { cursor, limit: MAX_PAGE_SIZE } },
      }),
  }
}

export function createCenter({ api }: ApiScope, body: CenterInput): ApiCall<Center> {
  return api.POST("/centers", { body })
}

export function updateCenter(
  { api }: ApiScope,
  { centerId, ...body }: CenterPatch & { centerId: string },
): ApiCall<Center> {
  return api.PATCH("/centers/{centerId}", { params: { path: { centerId } }, body })
}

export function addAdministrator(
  { api }: ApiScope,
  { centerId, userId }: { centerId: string; userId: string },
): ApiCall<never> {
  return api.POST("/centers/{centerId}/administrators", {
    params: { path: { centerId } },
    body: { userId },
  })
}

export function removeAdministrator(
  { api }: ApiScope,
  path: { centerId: string; userId: string },
): ApiCall<never> {
  return api.DELETE("/centers/{centerId}/administrators/{userId}", { params: { path } })
}
