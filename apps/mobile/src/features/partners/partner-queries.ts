import type { PagedQueryDefinition } from "@/api/queries"
import type { operations, Partner } from "@/api/schema"

type PartnerFilter = operations["listPartners"]["parameters"]["query"]

export function definePartnerListQuery(filter: PartnerFilter): PagedQueryDefinition<Partner> {
  return {
    key: ["partners", "list", filter],
    fetchPage: ({ api, centerId }, cursor) =>
      api.GET("/centers/{centerId}/partners", {
        params: { path: { centerId }, query: { ...filter, cursor } },
      }),
  }
}
