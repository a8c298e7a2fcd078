import type { ApiScope, PagedQueryDefinition, RecordQueryDefinition } from "@/api/queries"
import type {
  Employee,
  EmployeeCounts,
  EmployeeInput,
  EmployeePatch,
  operations,
} from "@/api/schema"
import type { ApiCall } from "@/api/transport"

/** An employee as administrators receive it. */
export type EmployeeDetails = Required<Employee>

type EmployeeFilter = operations["listEmployees"]["parameters"]["query"]

export function defineEmployeeListQuery(filter: EmployeeFilter): PagedQueryDefinition<Employee> {
  return {
    key: ["employees", "list", filter],
    fetchPage: ({ api, centerId }, cursor) =>
      api.GET("/centers/{centerId}/employees", {
        params: { path: { centerId }, query: { ...filter, cursor } },
      }),
  }
}

export function defineEmployeeCountsQuery(
  filter: operations["countEmployees"]["parameters"]["query"],
): RecordQueryDefinition<EmployeeCounts> {
  return {
    key: ["employees", "counts", filter],
    fetchRecord: ({ api, centerId }) =>
      api.GET("/centers/{centerId}/employee-counts", {
        params: { path: { centerId }, query: filter },
      }),
  }
}

export function defineEmployeeQuery(employeeId: string): RecordQueryDefinition<EmployeeDetails> {
  return {
    key: ["employees", employeeId],
    fetchRecord: ({ api, centerId }) =>
      api.GET("/centers/{centerId}/employees/{employeeId}", {
        params: { path: { centerId, employeeId } },
      }) as ApiCall<EmployeeDetails>,
  }
}

export function createEmployee(
  { api, centerId }: ApiScope,
  body: EmployeeInput,
): ApiCall<Employee> {
  return api.POST("/centers/{centerId}/employees", { params: { path: { centerId } }, body })
}

export function updateEmployee(
  { api, centerId }: ApiScope,
  { employeeId, ...body }: EmployeePatch & { employeeId: string },
): ApiCall<Employee> {
  return api.PATCH("/centers/{centerId}/employees/{employeeId}", {
    params: { path: { centerId, employeeId } },
    body,
  })
}
