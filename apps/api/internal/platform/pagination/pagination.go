// Package pagination pages through GORM queries with opaque keyset cursors.
package pagination

import (
	"encoding/base64"
	"encoding/json"
	"fmt"

	"gorm.io/gorm"

	"loggia/api/internal/platform/apierror"
)

const (
	defaultLimit = 30
	maxLimit     = 100
)

// Request holds the cursor and limit query parameters.
type Request struct {
	Cursor *string
	Limit  *int
}

// GetLimit returns the page size.
func (r Request) GetLimit() int {
	if r.Limit == nil {
		return defaultLimit
	}
	return min(max(*r.Limit, 1), maxLimit)
}

// Page is one page of rows; NextCursor is nil on the last page.
type Page[Row any] struct {
	Items      []Row
	NextCursor *string
}

// FindPage runs query in the order of keyset and returns the page that request selects.
func FindPage[Row, Key any](query *gorm.DB, keyset Keyset[Row, Key], request Request) (Page[Row], error) {
	if request.Cursor != nil {
		key, err := decodeCursor[Key](*request.Cursor)
		if err != nil {
			return Page[Row]{}, apierror.InvalidField("cursor", "Refresh the list and try again.")
		}
		query = query.Where(keyset.BuildCondition(key))
	}

	limit := request.GetLimit()
	var rows []Row
	if err := query.Order(keyset.OrderBy).Limit(limit + 1).Find(&rows).Error; err != nil {
		return Page[Row]{}, fmt.Errorf("find page: %w", err)
	}
	if len(rows) <= limit {
		return Page[Row]{Items: rows}, nil
	}
	nextCursor, err := encodeCursor(keyset.GetKey(rows[limit-1]))
	return Page[Row]{Items: rows[:limit], NextCursor: &nextCursor}, err
}

func encodeCursor(key any) (string, error) {
	data, err := json.Marshal(key)
	return base64.RawURLEncoding.EncodeToString(data), err
}

func decodeCursor[Key any](cursor string) (Key, error) {
	var key Key
	data, err := base64.RawURLEncoding.DecodeString(cursor)
	if err != nil {
		return key, err
	}
	err = json.Unmarshal(data, &key)
	return key, err
}
