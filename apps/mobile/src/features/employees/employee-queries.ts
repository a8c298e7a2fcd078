import type { PagedQueryDefinition } from "@/api/queries"
import type { Employee, operations } from "@/api/schema"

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
