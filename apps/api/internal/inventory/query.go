package inventory

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"loggia/api/internal/openapi"
	"loggia/api/internal/platform/access"
	"loggia/api/internal/platform/database"
	"loggia/api/internal/platform/pagination"
)

var (
	itemKeyset = pagination.NewKeyset("name", "id", pagination.Ascending,
		func(item Item) (string, uuid.UUID) { return item.Name, item.ID })
	movementKeyset = pagination.NewKeyset("sequence", "id", pagination.Descending,
		func(movement StockMovement) (int64, uuid.UUID) { return movement.Sequence, movement.ID })
)

// ItemFilter narrows a list of items; a nil field does not filter.
type ItemFilter struct {
	Search   *string
	LowStock *bool
	// Archived selects the archived items instead of the current ones.
	Archived bool
}

// ListItems returns a page of the items of centerID, by name.
func (s *Service) ListItems(ctx context.Context, centerID uuid.UUID, filter ItemFilter, request pagination.Request) (pagination.Page[Item], error) {
	return pagination.FindPage(s.selectItems(ctx, centerID, filter), itemKeyset, request)
}

// CountItems counts the items of centerID that match search. LowStock is a part of Current.
func (s *Service) CountItems(ctx context.Context, centerID uuid.UUID, search *string) (openapi.InventoryItemCounts, error) {
	var counts openapi.InventoryItemCounts
	err := s.searchItems(ctx, centerID, search).Select(`count(*) FILTER (WHERE NOT archived) AS current,
		count(*) FILTER (WHERE low_stock AND NOT archived) AS low_stock, count(*) FILTER (WHERE archived) AS archived`).Find(&counts).Error
	if err != nil {
		return openapi.InventoryItemCounts{}, fmt.Errorf("count items of center %s: %w", centerID, err)
	}
	return counts, nil
}

// GetItem returns an item of centerID, archived or not.
func (s *Service) GetItem(ctx context.Context, centerID, itemID uuid.UUID) (Item, error) {
	return findItem(s.db.WithContext(ctx), centerID, itemID)
}

// ListMovements returns a page of the movements of an item, newest first.
func (s *Service) ListMovements(ctx context.Context, centerID, itemID uuid.UUID, request pagination.Request) (pagination.Page[StockMovement], error) {
	if _, err := s.GetItem(ctx, centerID, itemID); err != nil {
		return pagination.Page[StockMovement]{}, err
	}
	return pagination.FindPage(selectMovements(s.db.WithContext(ctx), itemID), movementKeyset, request)
}

// AddHomeCounts sets the number of low items for staff.
func (s *Service) AddHomeCounts(ctx context.Context, principal access.Principal, centerID uuid.UUID, counts *openapi.HomeCounts) error {
	if principal.IsPartner() {
		return nil
	}
	var itemCount int64
	if err := s.selectItems(ctx, centerID, ItemFilter{LowStock: new(true)}).Count(&itemCount).Error; err != nil {
		return fmt.Errorf("count low items of center %s: %w", centerID, err)
	}
	counts.LowStockItems = int(itemCount)
	return nil
}

func (s *Service) selectItems(ctx context.Context, centerID uuid.UUID, filter ItemFilter) *gorm.DB {
	query := s.searchItems(ctx, centerID, filter.Search).Where("archived = ?", filter.Archived)
	if filter.LowStock != nil {
		query = query.Where("low_stock = ?", *filter.LowStock)
	}
	return query
}

func (s *Service) searchItems(ctx context.Context, centerID uuid.UUID, search *string) *gorm.DB {
	query := s.db.WithContext(ctx).Table("inventory_items").Where("center_id = ?", centerID)
	if search == nil {
		return query
	}
	return query.Where(s.db.Where(database.MatchCode(*search, "search_code")).Or(database.MatchText(*search, "name", "location")))
}

func selectMovements(db *gorm.DB, itemID uuid.UUID) *gorm.DB {
	return db.Select("*, (SELECT display_name FROM users WHERE users.id = user_id) AS user_name").Where("item_id = ?", itemID)
}

// findItem reads an item of centerID; any other itemID gives a 404 error.
func findItem(db *gorm.DB, centerID, itemID uuid.UUID) (Item, error) {
	var item Item
	if err := db.Where("center_id = ? AND id = ?", centerID, itemID).Take(&item).Error; err != nil {
		return Item{}, fmt.Errorf("find inventory item %s: %w", itemID, err)
	}
	return item, nil
}
