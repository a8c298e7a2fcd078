package inventory

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"loggia/api/internal/notifications"
	"loggia/api/internal/openapi"
	"loggia/api/internal/platform/access"
	"loggia/api/internal/platform/apierror"
	"loggia/api/internal/platform/convert"
	"loggia/api/internal/platform/database"
)

// OpeningStockReason is the reason of the receipt that records the initial quantity of an item.
const OpeningStockReason = "Opening stock"

var errDuplicateSKU = apierror.InvalidField("sku", "Another item, current or archived, has this SKU.")

// Service implements the inventory rules.
type Service struct {
	db       *gorm.DB
	notifier *notifications.Service
}

// NewService returns a Service.
func NewService(db *gorm.DB, notifier *notifications.Service) *Service {
	return &Service{db: db, notifier: notifier}
}

// ItemPatch holds the changes to the item at Version; nil fields stay unchanged.
type ItemPatch struct {
	Version     int
	Name        *string
	SKU         *string
	Unit        *string
	Location    *string
	MinQuantity *decimal.Decimal
	Archived    *bool
}

// CreateItem stores a new item and records a positive item.Quantity as a receipt.
func (s *Service) CreateItem(ctx context.Context, principal access.Principal, item Item) (Item, error) {
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := tx.Create(&item).Error; err != nil {
			return translateWriteError(err)
		}
		if item.Quantity.IsZero() {
			return nil
		}
		receipt := StockMovement{
			ID: uuid.New(), ItemID: item.ID, Type: openapi.MovementTypeReceipt, Quantity: item.Quantity,
			Reason: OpeningStockReason, UserID: principal.UserID,
		}
		receipt.CalculateBalance(decimal.Zero)
		return insertMovement(tx, &receipt)
	})
	if err != nil {
		return Item{}, err
	}
	return s.GetItem(ctx, item.CenterID, item.ID)
}

// UpdateItem applies patch, which cannot change the quantity.
func (s *Service) UpdateItem(ctx context.Context, principal access.Principal, centerID, itemID uuid.UUID, patch ItemPatch) (Item, error) {
	var updated Item
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		stored, err := findItem(database.LockForUpdate(tx), centerID, itemID)
		if err != nil {
			return err
		}
		if err := apierror.CheckVersion(stored.Version, patch.Version); err != nil {
			return err
		}
		updated = applyPatch(stored, patch)
		if err := writeItem(tx, &updated, "name", "sku", "unit", "location", "min_quantity", "archived", "version"); err != nil {
			return err
		}
		return s.notifyLowStock(ctx, tx, principal, stored, updated)
	})
	return updated, err
}

func applyPatch(item Item, patch ItemPatch) Item {
	item.Name = convert.GetOrDefault(patch.Name, item.Name)
	item.SKU = convert.GetOrDefault(patch.SKU, item.SKU)
	item.Unit = convert.GetOrDefault(patch.Unit, item.Unit)
	item.Location = convert.GetOrDefault(patch.Location, item.Location)
	item.MinQuantity = convert.GetOrDefault(patch.MinQuantity, item.MinQuantity)
	item.Archived = convert.GetOrDefault(patch.Archived, item.Archived)
	item.Version++
	return item
}

// writeItem stores columns of a locked item and reads item.LowStock back.
func writeItem(tx *gorm.DB, item *Item, columns ...string) error {
	returning := clause.Returning{Columns: []clause.Column{{Name: "low_stock"}}}
	if err := tx.Clauses(returning).Select(columns).Updates(item).Error; err != nil {
		return translateWriteError(err)
	}
	return nil
}

func translateWriteError(err error) error {
	if database.IsConstraintViolation(err, "inventory_items_sku_key") {
		return errDuplicateSKU
	}
	return fmt.Errorf("write inventory item: %w", err)
}

// notifyLowStock tells the administrators when the change from previous to current makes an item low.
func (s *Service) notifyLowStock(ctx context.Context, tx *gorm.DB, principal access.Principal, previous, current Item) error {
	if previous.LowStock || !current.LowStock || current.Archived {
		return nil
	}
	return s.notifier.Notify(ctx, tx, notifications.Input{
		CenterID:   current.CenterID,
		ActorID:    principal.UserID,
		RecordType: openapi.RecordTypeInventoryItem,
		RecordID:   current.ID,
		Title:      "Low stock: " + current.Name,
		Body:       current.formatQuantity() + " left · minimum " + current.MinQuantity.String(),
		Audience:   notifications.Audience{Admins: true},
	})
}
