import type { RecordQueryDefinition } from "@/api/queries"
import type { Home } from "@/api/schema"

export const homeQuery: RecordQueryDefinition<Home> = {
  key: ["home"],
  fetchRecord: ({ api, centerId }) =>
    api.GET("/centers/{centerId}/home", { params: { path: { centerId } } }),
}
