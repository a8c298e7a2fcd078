import type { InventoryItem, InventoryItemInput } from "@/api/schema"
import type { TestClient } from "./api-server"

/** 120 characters, the limit of an item's name. */
export const LONG_ITEM_NAME =
  "Válvula de retención 逆止弁 for the north wing sprinkler riser, brass body with stainless steel spring and two flanged ends"

export async function createItem(
  { api, path }: TestClient,
  overrides: Partial<InventoryItemInput> = {},
): Promise<InventoryItem> {
  const body = { name: "Door closer", sku: "DOR-001", unit: "pcs", quantity: "3", ...overrides }
  return (await api.POST("/centers/{centerId}/inventory-items", { params: { path }, body })).data
}

export async function getItemQuantity({ api, path }: TestClient, itemId: string): Promise<string> {
  const { data } = await api.GET("/centers/{centerId}/inventory-items/{itemId}", {
    params: { path: { ...path, itemId } },
  })
  return data.quantity
}
