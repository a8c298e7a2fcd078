// Package inventory manages a center's stock items and the movements that change their quantities.
// docs/inventory.md describes the rules.
package inventory

import (
	"time"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"loggia/api/internal/openapi"
)

// Item is a stocked article. Quantity equals the sum of the changes of its movements.
type Item struct {
	ID          uuid.UUID `gorm:"default:gen_random_uuid()"`
	CenterID    uuid.UUID
	Name        string
	SKU         string `gorm:"column:sku"`
	Unit        string
	Location    string
	Quantity    decimal.Decimal
	MinQuantity decimal.Decimal
	// LowStock is a generated column.
	LowStock  bool `gorm:"->"`
	Archived  bool
	Version   int `gorm:"default:1"`
	CreatedAt time.Time
}

// TableName names the table for GORM.
func (Item) TableName() string { return "inventory_items" }

func (i Item) formatQuantity() string { return i.Quantity.String() + " " + i.Unit }

// StockMovement is one immutable change of the quantity of an item.
type StockMovement struct {
	ID       uuid.UUID
	Sequence int64 `gorm:"->"`
	ItemID   uuid.UUID
	Type     openapi.MovementType
	// Quantity is the entered value: the amount received or issued, or the counted quantity.
	Quantity decimal.Decimal
	// Change is signed, and Balance is the quantity of the item after it.
	Change    decimal.Decimal
	Balance   decimal.Decimal
	Reason    string
	UserID    uuid.UUID
	UserName  string `gorm:"->"`
	CreatedAt time.Time
}

// CalculateBalance sets Change and Balance from the quantity of the item before m.
func (m *StockMovement) CalculateBalance(previousBalance decimal.Decimal) {
	switch m.Type {
	case openapi.MovementTypeReceipt:
		m.Balance = previousBalance.Add(m.Quantity)
	case openapi.MovementTypeIssue:
		m.Balance = previousBalance.Sub(m.Quantity)
	case openapi.MovementTypeAdjustment:
		m.Balance = m.Quantity
	}
	m.Change = m.Balance.Sub(previousBalance)
}
