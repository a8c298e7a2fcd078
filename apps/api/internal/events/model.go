// Package events manages a center's events and the registrations of its partners.
// docs/events.md describes the rules and the locking protocol.
package events

import (
	"time"

	"github.com/google/uuid"
)

// Status is the state of an event at some instant. It is derived, never stored.
type Status string

// The statuses of an event, in order of precedence.
const (
	StatusCancelled Status = "cancelled"
	StatusDraft     Status = "draft"
	StatusEnded     Status = "ended"
	StatusClosed    Status = "closed"
	StatusFull      Status = "full"
	StatusOpen      Status = "open"
)

// Event is an occasion for which the partners of a center can register.
type Event struct {
	ID          uuid.UUID `gorm:"default:gen_random_uuid()"`
	CenterID    uuid.UUID
	Title       string
	Description string
	Place       string
	StartAt     time.Time
	EndAt       time.Time
	// Capacity counts partners; nil means unlimited.
	Capacity        *int
	RegisteredCount int
	Published       bool
	CancelledAt     *time.Time
	Version         int `gorm:"default:1"`
	CreatedAt       time.Time
}

// GetStatus returns the status of e at now.
func (e Event) GetStatus(now time.Time) Status {
	switch {
	case e.CancelledAt != nil:
		return StatusCancelled
	case !e.Published:
		return StatusDraft
	case e.hasEnded(now):
		return StatusEnded
	case e.hasStarted(now):
		return StatusClosed
	case e.Capacity != nil && e.RegisteredCount >= *e.Capacity:
		return StatusFull
	default:
		return StatusOpen
	}
}

func (e Event) hasStarted(now time.Time) bool { return !now.Before(e.StartAt) }

func (e Event) hasEnded(now time.Time) bool { return !now.Before(e.EndAt) }

// EventView is an event as one principal sees it now.
type EventView struct {
	Event
	Status Status
	// Registration is the active registration of the principal's partner, if any.
	Registration *Registration
}

// RegistrationStatus is the stored state of a registration.
type RegistrationStatus string

// The statuses of a registration. Registering again after a cancellation creates a new row.
const (
	RegistrationActive    RegistrationStatus = "registered"
	RegistrationCancelled RegistrationStatus = "cancelled"
)

// Registration records that a user registered a partner for an event.
type Registration struct {
	ID        uuid.UUID `gorm:"default:gen_random_uuid()"`
	EventID   uuid.UUID
	PartnerID uuid.UUID
	UserID    uuid.UUID
	UserName  string `gorm:"->"`
	Status    RegistrationStatus
	CreatedAt time.Time
}

// TableName names the table for GORM.
func (Registration) TableName() string { return "event_registrations" }

// Attendee is an active registration with the name and current units of its partner.
type Attendee struct {
	Registration
	PartnerName string
	UnitCodes   []string `gorm:"serializer:json"`
}
