import type { ApiScope, PagedQueryDefinition, RecordQueryDefinition } from "@/api/queries"
import type {
  operations,
  Premises,
  PremisesCounts,
  PremisesInput,
  PremisesPatch,
} from "@/api/schema"
import type { ApiCall } from "@/api/transport"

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

export function definePremisesCountsQuery(
  filter: operations["countPremises"]["parameters"]["query"],
): RecordQueryDefinition<PremisesCounts> {
  return {
    key: ["premises", "counts", filter],
    fetchRecord: ({ api, centerId }) =>
      api.GET("/centers/{centerId}/premises-counts", {
        params: { path: { centerId }, query: filter },
      }),
  }
}

export function definePremisesQuery(premisesId: string): RecordQueryDefinition<Premises> {
  return {
    key: ["premises", premisesId],
    fetchRecord: ({ api, centerId }) =>
      api.GET("/centers/{centerId}/premises/{premisesId}", {
        params: { path: { centerId, premisesId } },
      }),
  }
}

export function createPremises(
  { api, centerId }: ApiScope,
  body: PremisesInput,
): ApiCall<Premises> {
  return api.POST("/centers/{centerId}/premises", { params: { path: { centerId } }, body })
}

export function updatePremises(
  { api, centerId }: ApiScope,
  { premisesId, ...body }: PremisesPatch & { premisesId: string },
): ApiCall<Premises> {
  return api.PATCH("/centers/{centerId}/premises/{premisesId}", {
    params: { path: { centerId, premisesId } },
    body,
  })
}
