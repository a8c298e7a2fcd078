package database

import (
	"regexp"
	"strings"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// The conditions in this file ignore case and accents. Their columns are SQL and must not come from a request.

var trigramPattern = regexp.MustCompile(`[\pL\pN]{3}`)

// FilterBySearch keeps the rows in which one of columns contains term. A nil term keeps every row.
func FilterBySearch(query *gorm.DB, term *string, columns ...string) *gorm.DB {
	if term == nil {
		return query
	}
	return query.Where(MatchText(*term, columns...))
}

// MatchText holds when one of columns contains term.
func MatchText(term string, columns ...string) clause.Expr {
	conditions, arguments := make([]string, len(columns)), make([]any, len(columns))
	for index, column := range columns {
		conditions[index] = "normalize_search_text(" + column + ") LIKE build_search_pattern(?)"
		arguments[index] = collapseSpaces(term)
	}
	return gorm.Expr("("+strings.Join(conditions, " OR ")+")", arguments...)
}

// MatchIndexedText is MatchText for a column that stores normalize_search_text and has a trigram index.
func MatchIndexedText(term, column string) clause.Expr {
	if trigramPattern.MatchString(term) {
		return gorm.Expr(column+" LIKE build_search_pattern(?)", collapseSpaces(term))
	}
	// With LIKE and no trigram, the planner can choose to scan the whole index.
	return gorm.Expr("strpos("+column+", normalize_search_text(?)) > 0", collapseSpaces(term))
}

// MatchCode holds when a column that stores normalize_search_code contains term, whatever its separators.
func MatchCode(term, column string) clause.Expr {
	return gorm.Expr("strpos("+column+", nullif(normalize_search_code(?), '')) > 0", term)
}

func collapseSpaces(term string) string {
	return strings.Join(strings.Fields(term), " ")
}
