// Package notifications stores notifications and delivers them live and by e-mail.
package notifications

import (
	"time"

	"github.com/google/uuid"

	"loggia/api/internal/openapi"
)

// Notification tells one user about a change to one record.
type Notification struct {
	ID         uuid.UUID `gorm:"default:gen_random_uuid()"`
	Sequence   int64     `gorm:"->"`
	CenterID   uuid.UUID
	UserID     uuid.UUID
	RecordType openapi.RecordType
	RecordID   uuid.UUID
	Title      string
	Body       string
	Read       bool
	CreatedAt  time.Time
}

// Input describes a notification for every user in Audience.
type Input struct {
	CenterID uuid.UUID
	// ActorID is the user who caused the change and is not notified; uuid.Nil for a job.
	ActorID    uuid.UUID
	RecordType openapi.RecordType
	RecordID   uuid.UUID
	Title      string
	Body       string
	Audience   Audience
}

// Audience selects the active members of a center who match any of its fields.
type Audience struct {
	Admins      bool
	AllPartners bool
	PartnerIDs  []uuid.UUID
	UserIDs     []uuid.UUID
}
