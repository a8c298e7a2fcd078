import type { ApiScope, PagedQueryDefinition, RecordQueryDefinition } from "@/api/queries"
import type {
  Checklist,
  ChecklistCounts,
  ChecklistInput,
  ChecklistPatch,
  ChecklistSummary,
  operations,
} from "@/api/schema"
import type { ApiCall } from "@/api/transport"

type ChecklistFilter = operations["listChecklists"]["parameters"]["query"]

export const CHECKLIST_LIST_KEY = ["checklists", "list"]

export function defineChecklistListQuery(
  filter: ChecklistFilter,
): PagedQueryDefinition<ChecklistSummary> {
  return {
    key: [...CHECKLIST_LIST_KEY, filter],
    fetchPage: ({ api, centerId }, cursor) =>
      api.GET("/centers/{centerId}/checklists", {
        params: { path: { centerId }, query: { ...filter, cursor } },
      }),
  }
}

export function defineChecklistCountsQuery(
  filter: operations["countChecklists"]["parameters"]["query"],
): RecordQueryDefinition<ChecklistCounts> {
  return {
    key: ["checklists", "counts", filter],
    fetchRecord: ({ api, centerId }) =>
      api.GET("/centers/{centerId}/checklist-counts", {
        params: { path: { centerId }, query: filter },
      }),
  }
}

export function defineChecklistQuery(checklistId: string): RecordQueryDefinition<Checklist> {
  return {
    key: ["checklists", checklistId],
    fetchRecord: ({ api, centerId }) =>
      api.GET("/centers/{centerId}/checklists/{checklistId}", {
        params: { path: { centerId, checklistId } },
      }),
  }
}

export function createChecklist(
  { api, centerId }: ApiScope,
  body: ChecklistInput,
): ApiCall<Checklist> {
  return api.POST("/centers/{centerId}/checklists", { params: { path: { centerId } }, body })
}

export function updateChecklist(
  { api, centerId }: ApiScope,
  { checklistId, ...body }: ChecklistPatch & { checklistId: string },
): ApiCall<Checklist> {
  return api.PATCH("/centers/{centerId}/checklists/{checklistId}", {
    params: { path: { centerId, checklistId } },
    body,
  })
}

export function deleteChecklist({ api, centerId }: ApiScope, checklistId: string): ApiCall<never> {
  return api.DELETE("/centers/{centerId}/checklists/{checklistId}", {
    params: { path: { centerId, checklistId } },
  })
}
