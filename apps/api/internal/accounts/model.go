// Package accounts manages the life cycle of a user: invite, password, profile, deactivation and deletion.
//
// An administrator's write locks the administrator's centers, then the user, then the user's Employee rows.
package accounts

import (
	"time"

	"github.com/google/uuid"

	"loggia/api/internal/platform/access"
)

// Purpose is the reason why a user may set a password.
type Purpose string

// The purposes.
const (
	PurposeInvite Purpose = "invite"
	PurposeReset  Purpose = "reset"
)

type requestStatus string

const (
	requestPending requestStatus = "pending"
	requestUsed    requestStatus = "used"
	requestRevoked requestStatus = "revoked"
)

// passwordRequest is an invite or a reset: the permission to set a password once.
type passwordRequest struct {
	ID        uuid.UUID `gorm:"default:gen_random_uuid()"`
	UserID    uuid.UUID
	Purpose   Purpose
	Status    requestStatus
	CreatedAt time.Time
}

// accountCode is a secret that redeems a passwordRequest.
type accountCode struct {
	CodeHash  string `gorm:"primaryKey"`
	RequestID uuid.UUID
	ExpiresAt time.Time
}

// Status is the state of an account as administrators see it; AccountStatus in openapi.yaml lists the values.
type Status string

// Account is a user as administrators see it.
type Account struct {
	ID          uuid.UUID
	Email       string
	DisplayName string
	Role        access.Role
	Status      Status
}

// DeletionRequest is a user who asked for the account to be deleted.
type DeletionRequest struct {
	UserID      uuid.UUID
	DisplayName string
	Email       string
	Role        access.Role
	PartnerName *string
	RequestedAt time.Time
}
