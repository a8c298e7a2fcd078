import type { Checklist, ChecklistStatus, ChecklistTemplate } from "@/api/schema"
import { getCenterToday } from "@/lib/dates"
import type { TestClient } from "./api-server"

/** Creates a draft for the seeded vacant unit A-9. */
export async function createChecklist(
  { api, path, user }: TestClient,
  points = ["Door", "Floor", "Lights"],
): Promise<Checklist> {
  const { data } = await api.GET("/centers/{centerId}/premises", {
    params: { path, query: { q: "A-9" } },
  })
  const body = {
    premisesId: data.items[0].id,
    scheduledDate: getCenterToday(user.centers[0].timezone),
    points,
  }
  return (await api.POST("/centers/{centerId}/checklists", { params: { path }, body })).data
}

export async function getChecklist(
  { api, path }: TestClient,
  checklistId: string,
): Promise<Checklist> {
  const params = { path: { ...path, checklistId } }
  return (await api.GET("/centers/{centerId}/checklists/{checklistId}", { params })).data
}

export async function findUnitChecklist(client: TestClient, unitCode: string): Promise<Checklist> {
  const { data } = await client.api.GET("/centers/{centerId}/checklists", {
    params: { path: client.path, query: { q: unitCode } },
  })
  return getChecklist(client, data.items[0].id)
}

export async function getChecklistStatus(
  client: TestClient,
  checklistId: string,
): Promise<ChecklistStatus> {
  return (await getChecklist(client, checklistId)).status
}

export async function listTemplates({ api, path }: TestClient): Promise<ChecklistTemplate[]> {
  return (await api.GET("/centers/{centerId}/checklist-templates", { params: { path } })).data.items
}
