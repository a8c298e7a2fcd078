package inventory

import (
	"context"

	"github.com/shopspring/decimal"

	"loggia/api/internal/openapi"
	"loggia/api/internal/platform/access"
	"loggia/api/internal/platform/convert"
	"loggia/api/internal/platform/pagination"
)

// Handler implements the operations tagged inventory. Request validation guarantees that every quantity parses.
type Handler struct {
	service *Service
}

// NewHandler returns a Handler.
func NewHandler(service *Service) *Handler {
	return &Handler{service: service}
}

// ListInventoryItems handles GET /centers/{centerId}/inventory-items.
func (h *Handler) ListInventoryItems(ctx context.Context, request openapi.ListInventoryItemsRequestObject) (openapi.ListInventoryItemsResponseObject, error) {
	params := request.Params
	page, err := h.service.ListItems(ctx, request.CenterID,
		ItemFilter{Search: params.Q, LowStock: params.LowStock, Archived: convert.GetOrDefault(params.Archived, false)},
		pagination.Request{Cursor: params.Cursor, Limit: params.Limit})
	if err != nil {
		return nil, err
	}
	return openapi.ListInventoryItems200JSONResponse{Items: convert.MapSlice(page.Items, toAPIItem), NextCursor: page.NextCursor}, nil
}

// CountInventoryItems handles GET /centers/{centerId}/inventory-item-counts.
func (h *Handler) CountInventoryItems(ctx context.Context, request openapi.CountInventoryItemsRequestObject) (openapi.CountInventoryItemsResponseObject, error) {
	counts, err := h.service.CountItems(ctx, request.CenterID, request.Params.Q)
	if err != nil {
		return nil, err
	}
	return openapi.CountInventoryItems200JSONResponse(counts), nil
}

// CreateInventoryItem handles POST /centers/{centerId}/inventory-items.
func (h *Handler) CreateInventoryItem(ctx context.Context, request openapi.CreateInventoryItemRequestObject) (openapi.CreateInventoryItemResponseObject, error) {
	body := request.Body
	item, err := h.service.CreateItem(ctx, access.GetPrincipal(ctx), Item{
		CenterID:    request.CenterID,
		Name:        body.Name,
		SKU:         body.SKU,
		Unit:        body.Unit,
		Location:    convert.GetOrDefault(body.Location, ""),
		Quantity:    decimal.RequireFromString(convert.GetOrDefault(body.Quantity, "0")),
		MinQuantity: decimal.RequireFromString(convert.GetOrDefault(body.MinQuantity, "0")),
	})
	if err != nil {
		return nil, err
	}
	return openapi.CreateInventoryItem201JSONResponse(toAPIItem(item)), nil
}

// GetInventoryItem handles GET /centers/{centerId}/inventory-items/{itemId}.
func (h *Handler) GetInventoryItem(ctx context.Context, request openapi.GetInventoryItemRequestObject) (openapi.GetInventoryItemResponseObject, error) {
	item, err := h.service.GetItem(ctx, request.CenterID, request.ItemID)
	if err != nil {
		return nil, err
	}
	return openapi.GetInventoryItem200JSONResponse(toAPIItem(item)), nil
}

// UpdateInventoryItem handles PATCH /centers/{centerId}/inventory-items/{itemId}.
func (h *Handler) UpdateInventoryItem(ctx context.Context, request openapi.UpdateInventoryItemRequestObject) (openapi.UpdateInventoryItemResponseObject, error) {
	body := request.Body
	item, err := h.service.UpdateItem(ctx, access.GetPrincipal(ctx), request.CenterID, request.ItemID, ItemPatch{
		Version:     body.Version,
		Name:        body.Name,
		SKU:         body.SKU,
		Unit:        body.Unit,
		Location:    body.Location,
		MinQuantity: convert.MapPointer(body.MinQuantity, decimal.RequireFromString),
		Archived:    body.Archived,
	})
	if err != nil {
		return nil, err
	}
	return openapi.UpdateInventoryItem200JSONResponse(toAPIItem(item)), nil
}

// ListStockMovements handles GET /centers/{centerId}/inventory-items/{itemId}/movements.
func (h *Handler) ListStockMovements(ctx context.Context, request openapi.ListStockMovementsRequestObject) (openapi.ListStockMovementsResponseObject, error) {
	page, err := h.service.ListMovements(ctx, request.CenterID, request.ItemID,
		pagination.Request{Cursor: request.Params.Cursor, Limit: request.Params.Limit})
	if err != nil {
		return nil, err
	}
	return openapi.ListStockMovements200JSONResponse{Items: convert.MapSlice(page.Items, toAPIMovement), NextCursor: page.NextCursor}, nil
}

// CreateStockMovement handles POST /centers/{centerId}/inventory-items/{itemId}/movements.
func (h *Handler) CreateStockMovement(ctx context.Context, request openapi.CreateStockMovementRequestObject) (openapi.CreateStockMovementResponseObject, error) {
	movement, err := h.service.CreateMovement(ctx, access.GetPrincipal(ctx), MovementInput{
		CenterID: request.CenterID,
		ItemID:   request.ItemID,
		Type:     request.Body.Type,
		Quantity: decimal.RequireFromString(request.Body.Quantity),
		Reason:   request.Body.Reason,
	}, request.Params.IdempotencyKey)
	if err != nil {
		return nil, err
	}
	return openapi.CreateStockMovement201JSONResponse(toAPIMovement(movement)), nil
}

func toAPIItem(item Item) openapi.InventoryItem {
	return openapi.InventoryItem{
		ID:          item.ID,
		CenterID:    item.CenterID,
		Name:        item.Name,
		SKU:         item.SKU,
		Unit:        item.Unit,
		Location:    item.Location,
		Quantity:    item.Quantity.String(),
		MinQuantity: item.MinQuantity.String(),
		LowStock:    item.LowStock,
		Archived:    item.Archived,
		Version:     item.Version,
	}
}

func toAPIMovement(movement StockMovement) openapi.StockMovement {
	return openapi.StockMovement{
		ID:        movement.ID,
		ItemID:    movement.ItemID,
		Type:      movement.Type,
		Quantity:  movement.Quantity.String(),
		Change:    movement.Change.String(),
		Balance:   movement.Balance.String(),
		Reason:    movement.Reason,
		UserID:    movement.UserID,
		UserName:  movement.UserName,
		CreatedAt: movement.CreatedAt,
	}
}
