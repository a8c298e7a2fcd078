package database

import (
	"database/sql"
	"strings"

	"gorm.io/gorm"
)

// FilterBySearch keeps the rows in which one of columns contains term, ignoring case and accents.
// A nil or blank term keeps every row. The columns are SQL and must not come from a request.
//
// A large table indexes a column with: USING gin (normalize_search_text(column) gin_trgm_ops).
func FilterBySearch(query *gorm.DB, term *string, columns ...string) *gorm.DB {
	if term == nil || strings.TrimSpace(*term) == "" {
		return query
	}
	conditions := make([]string, len(columns))
	for index, column := range columns {
		conditions[index] = "normalize_search_text(" + column + ") LIKE build_search_pattern(@term)"
	}
	return query.Where("("+strings.Join(conditions, " OR ")+")", sql.Named("term", strings.TrimSpace(*term)))
}
