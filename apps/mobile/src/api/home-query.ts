import type { RecordQueryDefinition } from "./queries"
import type { Home } from "./schema"

export const homeQuery: RecordQueryDefinition<Home> = {
  key: ["home"],
  fetchRecord: ({ api, centerId }) =>
    api.GET("/centers/{centerId}/home", { params: { path: { centerId } } }),
}
