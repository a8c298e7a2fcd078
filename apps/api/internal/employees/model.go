// Package employees manages the staff of a center.
package employees

import (
	"time"

	"github.com/google/uuid"
)

// Employee is the staff record of an administrator or employee in one center.
type Employee struct {
	ID                uuid.UUID `gorm:"default:gen_random_uuid()"`
	CenterID          uuid.UUID
	UserID            uuid.UUID
	FullName          string
	Position          string
	Department        string
	Phone             string
	CanAnswerMessages bool
	Active            bool
	Version           int `gorm:"default:1"`
	CreatedAt         time.Time
}
