import type { PagedQueryDefinition } from "@/api/queries"
import type { operations, Premises } from "@/api/schema"

type PremisesFilter = operations["listPremises"]["parameters"]["query"]

export function definePremisesListQuery(filter: PremisesFilter): PagedQueryDefinition<Premises> {
  return {
    key: ["premises", "list", filter],
    fetchPage: ({ api, centerId }, cursor) =>
      api.GET("/centers/{centerId}/premises", {
        params: { path: { centerId }, query: { ...filter, cursor } },
      }),
  }
}
