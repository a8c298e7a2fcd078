import type { ApiScope, PagedQueryDefinition, RecordQueryDefinition } from "@/api/queries"
import type {
  InventoryItem,
  InventoryItemCounts,
  InventoryItemInput,
  InventoryItemPatch,
  operations,
  StockMovement,
  StockMovementInput,
} from "@/api/schema"
import type { ApiCall } from "@/api/transport"

export type ItemFilter = NonNullable<operations["listInventoryItems"]["parameters"]["query"]>

export function defineItemListQuery(filter: ItemFilter): PagedQueryDefinition<InventoryItem> {
  return {
    key: ["inventory", "list", filter],
    fetchPage: ({ api, centerId }, cursor) =>
      api.GET("/centers/{centerId}/inventory-items", {
        params: { path: { centerId }, query: { ...filter, cursor } },
      }),
  }
}

export function defineItemCountsQuery(
  filter: operations["countInventoryItems"]["parameters"]["query"],
): RecordQueryDefinition<InventoryItemCounts> {
  return {
    key: ["inventory", "counts", filter],
    fetchRecord: ({ api, centerId }) =>
      api.GET("/centers/{centerId}/inventory-item-counts", {
        params: { path: { centerId }, query: filter },
      }),
  }
}

export function defineItemQuery(itemId: string): RecordQueryDefinition<InventoryItem> {
  return {
    key: ["inventory", itemId],
    fetchRecord: ({ api, centerId }) =>
      api.GET("/centers/{centerId}/inventory-items/{itemId}", {
        params: { path: { centerId, itemId } },
      }),
  }
}

export function defineMovementListQuery(itemId: string): PagedQueryDefinition<StockMovement> {
  return {
    key: ["inventory", itemId, "movements"],
    fetchPage: ({ api, centerId }, cursor) =>
      api.GET("/centers/{centerId}/inventory-items/{itemId}/movements", {
        params: { path: { centerId, itemId }, query: { cursor } },
      }),
  }
}

export function createItem(
  { api, centerId }: ApiScope,
  body: InventoryItemInput,
): ApiCall<InventoryItem> {
  return api.POST("/centers/{centerId}/inventory-items", { params: { path: { centerId } }, body })
}

export function updateItem(
  { api, centerId }: ApiScope,
  { itemId, ...body }: InventoryItemPatch & { itemId: string },
): ApiCall<InventoryItem> {
  return api.PATCH("/centers/{centerId}/inventory-items/{itemId}", {
    params: { path: { centerId, itemId } },
    body,
  })
}

type MovementRequest = StockMovementInput & { itemId: string; idempotencyKey: string }

export function createMovement(
  { api, centerId }: ApiScope,
  { itemId, idempotencyKey, ...body }: MovementRequest,
): ApiCall<StockMovement> {
  return api.POST("/centers/{centerId}/inventory-items/{itemId}/movements", {
    params: { path: { centerId, itemId }, header: { "Idempotency-Key": idempotencyKey } },
    body,
  })
}
