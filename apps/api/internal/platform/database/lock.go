package database

import (
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// LockForUpdate selects FOR NO KEY UPDATE, which excludes other writers but not foreign key checks.
// It locks rows of the query's own table only, not of joined tables.
func LockForUpdate(tx *gorm.DB) *gorm.DB {
	return lockRows(tx, "NO KEY UPDATE")
}

// LockForShare selects FOR SHARE, which keeps the rows unchanged until tx ends.
func LockForShare(tx *gorm.DB) *gorm.DB {
	return lockRows(tx, clause.LockingStrengthShare)
}

func lockRows(tx *gorm.DB, strength string) *gorm.DB {
	return tx.Clauses(clause.Locking{Strength: strength, Table: clause.Table{Name: clause.CurrentTable}})
}
