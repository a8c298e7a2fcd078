package pagination

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// Keyset is a total order of rows. Key is the position of a row and must survive a JSON round trip.
type Keyset[Row, Key any] struct {
	OrderBy string
	GetKey  func(Row) Key
	// BuildCondition returns the condition that selects the rows after a key.
	BuildCondition func(Key) clause.Expr
}

// Direction is an SQL sort direction.
type Direction string

// The sort directions.
const (
	Ascending  Direction = "ASC"
	Descending Direction = "DESC"
)

// ColumnKey is the position of a row in a Keyset from NewKeyset.
type ColumnKey[Value any] struct {
	Value Value
	ID    uuid.UUID
}

// NewKeyset orders rows by one NOT NULL column and breaks ties by idColumn.
func NewKeyset[Row, Value any](column, idColumn string, direction Direction, getKey func(Row) (Value, uuid.UUID)) Keyset[Row, ColumnKey[Value]] {
	operator := ">"
	if direction == Descending {
		operator = "<"
	}
	condition := fmt.Sprintf("(%s, %s) %s (?, ?)", column, idColumn, operator)
	return Keyset[Row, ColumnKey[Value]]{
		OrderBy: fmt.Sprintf("%s %s, %s %s", column, direction, idColumn, direction),
		GetKey: func(row Row) ColumnKey[Value] {
			value, id := getKey(row)
			return ColumnKey[Value]{Value: value, ID: id}
		},
		BuildCondition: func(key ColumnKey[Value]) clause.Expr {
			return gorm.Expr(condition, key.Value, key.ID)
		},
	}
}
