import type { ApiScope, PagedQueryDefinition, RecordQueryDefinition } from "@/api/queries"
import type {
  Account,
  AccountInput,
  operations,
  Partner,
  PartnerCounts,
  PartnerInput,
  PartnerPatch,
} from "@/api/schema"
import type { ApiCall } from "@/api/transport"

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

export function definePartnerCountsQuery(
  filter: operations["countPartners"]["parameters"]["query"],
): RecordQueryDefinition<PartnerCounts> {
  return {
    key: ["partners", "counts", filter],
    fetchRecord: ({ api, centerId }) =>
      api.GET("/centers/{centerId}/partner-counts", {
        params: { path: { centerId }, query: filter },
      }),
  }
}

export function definePartnerQuery(partnerId: string): RecordQueryDefinition<Partner> {
  return {
    key: ["partners", partnerId],
    fetchRecord: ({ api, centerId }) =>
      api.GET("/centers/{centerId}/partners/{partnerId}", {
        params: { path: { centerId, partnerId } },
      }),
  }
}

export function createPartner({ api, centerId }: ApiScope, body: PartnerInput): ApiCall<Partner> {
  return api.POST("/centers/{centerId}/partners", { params: { path: { centerId } }, body })
}

export function updatePartner(
  { api, centerId }: ApiScope,
  { partnerId, ...body }: PartnerPatch & { partnerId: string },
): ApiCall<Partner> {
  return api.PATCH("/centers/{centerId}/partners/{partnerId}", {
    params: { path: { centerId, partnerId } },
    body,
  })
}

export function invitePartnerUser(
  { api, centerId }: ApiScope,
  { partnerId, ...body }: AccountInput & { partnerId: string },
): ApiCall<Account> {
  return api.POST("/centers/{centerId}/partners/{partnerId}/users", {
    params: { path: { centerId, partnerId } },
    body,
  })
}
