// Package events manages a center's events and the registrations of its partners.
package events

import (
	"gorm.io/gorm"

	"loggia/api/internal/platform/clock"
)

// Service implements the event and registration rules.
type Service struct {
	db    *gorm.DB
	clock clock.Clock
}

// NewService returns a Service.
func NewService(db *gorm.DB, clock clock.Clock) *Service {
	return &Service{db: db, clock: clock}
}
