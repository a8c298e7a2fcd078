import {
  type ApiScope,
  MAX_PAGE_SIZE,
  type PagedQueryDefinition,
  type RecordQueryDefinition,
} from "@/api/queries"
import type {
  ChecklistTemplate,
  ChecklistTemplateInput,
  ChecklistTemplatePatch,
} from "@/api/schema"
import type { ApiCall } from "@/api/transport"

const TEMPLATE_PATH = "/centers/{centerId}/checklist-templates/{templateId}"

export const templateListQuery: PagedQueryDefinition<ChecklistTemplate> = {
  key: ["checklist-templates", "list"],
  fetchPage: ({ api, centerId }, cursor) =>
    api.GET("/centers/{centerId}/checklist-templates", {
      params: { path: { centerId }, query: { cursor, limit: MAX_PAGE_SIZE } },
    }),
}

export function defineTemplateQuery(templateId: string): RecordQueryDefinition<ChecklistTemplate> {
  return {
    key: ["checklist-templates", templateId],
    fetchRecord: ({ api, centerId }) =>
      api.GET(TEMPLATE_PATH, { params: { path: { centerId, templateId } } }),
  }
}

export function createTemplate(
  { api, centerId }: ApiScope,
  body: ChecklistTemplateInput,
): ApiCall<ChecklistTemplate> {
  return api.POST("/centers/{centerId}/checklist-templates", {
    params: { path: { centerId } },
    body,
  })
}

export function updateTemplate(
  { api, centerId }: ApiScope,
  { templateId, ...body }: ChecklistTemplatePatch & { templateId: string },
): ApiCall<ChecklistTemplate> {
  return api.PATCH(TEMPLATE_PATH, { params: { path: { centerId, templateId } }, body })
}

export function deleteTemplate({ api, centerId }: ApiScope, templateId: string): ApiCall<never> {
  return api.DELETE(TEMPLATE_PATH, { params: { path: { centerId, templateId } } })
}
