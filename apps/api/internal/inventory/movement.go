package inventory

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"
	"gorm.io/gorm"

	"loggia/api/internal/openapi"
	"loggia/api/internal/platform/access"
	"loggia/api/internal/platform/apierror"
	"loggia/api/internal/platform/database"
	"loggia/api/internal/platform/idempotency"
)

// balanceLimit is the smallest value that the Decimal schema in openapi.yaml cannot represent.
var balanceLimit = decimal.New(1, 12)

var (
	errItemArchived = apierror.Conflict("item_archived", "This item is archived. An administrator can restore it.")
	errZeroQuantity = apierror.InvalidField("quantity", "Enter more than 0.")
	errBalanceLimit = apierror.InvalidField("quantity", "The resulting quantity can have at most 12 digits.")
)

// MovementInput holds the fields of a new stock movement.
type MovementInput struct {
	CenterID uuid.UUID
	ItemID   uuid.UUID
	Type     openapi.MovementType
	Quantity decimal.Decimal
	Reason   string
}

// CreateMovement changes the quantity of an item under its row lock. It does not change the item's version.
func (s *Service) CreateMovement(ctx context.Context, principal access.Principal, input MovementInput, idempotencyKey *uuid.UUID) (StockMovement, error) {
	if input.Quantity.IsZero() && input.Type != openapi.MovementTypeAdjustment {
		return StockMovement{}, errZeroQuantity
	}
	var movement StockMovement
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		movementID, isReplay, err := idempotency.ClaimKey(tx, idempotency.Request{
			UserID: principal.UserID, Key: idempotencyKey, Operation: "createStockMovement", Fields: input, RecordID: uuid.New(),
		})
		if err != nil {
			return err
		}
		if isReplay {
			return selectMovements(tx, input.ItemID).Where("id = ?", movementID).Take(&movement).Error
		}
		item, err := findItem(database.LockForUpdate(tx), input.CenterID, input.ItemID)
		if err != nil {
			return err
		}
		movement = StockMovement{
			ID: movementID, ItemID: item.ID, Type: input.Type, Quantity: input.Quantity, Reason: input.Reason,
			UserID: principal.UserID, UserName: principal.DisplayName,
		}
		return s.applyMovement(ctx, tx, principal, item, &movement)
	})
	return movement, err
}

// applyMovement stores movement and the resulting quantity of the locked item.
func (s *Service) applyMovement(ctx context.Context, tx *gorm.DB, principal access.Principal, item Item, movement *StockMovement) error {
	movement.CalculateBalance(item.Quantity)
	if err := checkBalance(item, movement.Balance); err != nil {
		return err
	}
	if err := insertMovement(tx, movement); err != nil {
		return err
	}
	updated := item
	updated.Quantity = movement.Balance
	if err := writeItem(tx, &updated, "quantity"); err != nil {
		return err
	}
	return s.notifyLowStock(ctx, tx, principal, item, updated)
}

// checkBalance reports why the quantity of item cannot become balance.
func checkBalance(item Item, balance decimal.Decimal) error {
	switch {
	case item.Archived:
		return errItemArchived
	case balance.IsNegative():
		return apierror.Conflict("insufficient_stock", "Not enough stock: "+item.formatQuantity()+" available.")
	case balance.GreaterThanOrEqual(balanceLimit):
		return errBalanceLimit
	default:
		return nil
	}
}

func insertMovement(tx *gorm.DB, movement *StockMovement) error {
	if err := tx.Create(movement).Error; err != nil {
		return fmt.Errorf("insert movement of item %s: %w", movement.ItemID, err)
	}
	return nil
}
