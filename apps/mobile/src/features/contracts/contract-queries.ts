import type { ApiScope, PagedQueryDefinition, RecordQueryDefinition } from "@/api/queries"
import type {
  Contract,
  ContractCounts,
  ContractInput,
  ContractPatch,
  operations,
  ReasonInput,
  Retrofit,
  RetrofitInput,
  RetrofitPatch,
} from "@/api/schema"
import type { ApiCall } from "@/api/transport"

type ContractFilter = operations["listContracts"]["parameters"]["query"]

export function defineContractListQuery(filter: ContractFilter): PagedQueryDefinition<Contract> {
  return {
    key: ["contracts", "list", filter],
    fetchPage: ({ api, centerId }, cursor) =>
      api.GET("/centers/{centerId}/contracts", {
        params: { path: { centerId }, query: { ...filter, cursor } },
      }),
  }
}

export function defineContractCountsQuery(
  filter: operations["countContracts"]["parameters"]["query"],
): RecordQueryDefinition<ContractCounts> {
  return {
    key: ["contracts", "counts", filter],
    fetchRecord: ({ api, centerId }) =>
      api.GET("/centers/{centerId}/contract-counts", {
        params: { path: { centerId }, query: filter },
      }),
  }
}

export function defineContractQuery(contractId: string): RecordQueryDefinition<Contract> {
  return {
    key: ["contracts", contractId],
    fetchRecord: ({ api, centerId }) =>
      api.GET("/centers/{centerId}/contracts/{contractId}", {
        params: { path: { centerId, contractId } },
      }),
  }
}

/** A list's record lacks the legal fields, so it has its own key and never prefills a form. */
export function defineContractSummaryQuery(contractId: string): RecordQueryDefinition<Contract> {
  return { ...defineContractQuery(contractId), key: ["contracts", contractId, "summary"] }
}

export function defineRetrofitListQuery(contractId: string): PagedQueryDefinition<Retrofit> {
  return {
    key: ["contracts", contractId, "retrofits", "list"],
    fetchPage: ({ api, centerId }, cursor) =>
      api.GET("/centers/{centerId}/contracts/{contractId}/retrofits", {
        params: { path: { centerId, contractId }, query: { cursor } },
      }),
  }
}

export function defineRetrofitQuery(
  contractId: string,
  retrofitId: string,
): RecordQueryDefinition<Retrofit> {
  return {
    key: ["contracts", contractId, "retrofits", retrofitId],
    fetchRecord: ({ api, centerId }) =>
      api.GET("/centers/{centerId}/contracts/{contractId}/retrofits/{retrofitId}", {
        params: { path: { centerId, contractId, retrofitId } },
      }),
  }
}

export function createContract(
  { api, centerId }: ApiScope,
  body: ContractInput,
): ApiCall<Contract> {
  return api.POST("/centers/{centerId}/contracts", { params: { path: { centerId } }, body })
}

export function updateContract(
  { api, centerId }: ApiScope,
  { contractId, ...body }: ContractPatch & { contractId: string },
): ApiCall<Contract> {
  return api.PATCH("/centers/{centerId}/contracts/{contractId}", {
    params: { path: { centerId, contractId } },
    body,
  })
}

export function terminateContract(
  { api, centerId }: ApiScope,
  { contractId, ...body }: ReasonInput & { contractId: string },
): ApiCall<Contract> {
  return api.POST("/centers/{centerId}/contracts/{contractId}/terminate", {
    params: { path: { centerId, contractId } },
    body,
  })
}

export function createRetrofit(
  { api, centerId }: ApiScope,
  { contractId, ...body }: RetrofitInput & { contractId: string },
): ApiCall<Retrofit> {
  return api.POST("/centers/{centerId}/contracts/{contractId}/retrofits", {
    params: { path: { centerId, contractId } },
    body,
  })
}

export function updateRetrofit(
  { api, centerId }: ApiScope,
  { contractId, retrofitId, ...body }: RetrofitPatch & { contractId: string; retrofitId: string },
): ApiCall<Retrofit> {
  return api.PATCH("/centers/{centerId}/contracts/{contractId}/retrofits/{retrofitId}", {
    params: { path: { centerId, contractId, retrofitId } },
    body,
  })
}
