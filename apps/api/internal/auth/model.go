// Package auth manages users, their credentials and their sessions.
package auth

import (
	"time"

	"github.com/google/uuid"

	"loggia/api/internal/platform/access"
)

// User is an account that can sign in.
type User struct {
	ID          uuid.UUID `gorm:"default:gen_random_uuid()"`
	Email       string
	DisplayName string
	Role        access.Role
	PartnerID   *uuid.UUID
	// PasswordHash is nil until the user accepts an invite.
	PasswordHash        *string
	Active              bool
	PushEnabled         bool
	EmailEnabled        bool
	DeletionRequestedAt *time.Time
	CreatedAt           time.Time
}

// refreshToken is one token of a session, which starts at sign-in and continues through rotations.
type refreshToken struct {
	TokenHash string `gorm:"primaryKey"`
	// ParentHash identifies the token that was exchanged for this one.
	ParentHash *string
	SessionID  uuid.UUID
	UserID     uuid.UUID
	ExpiresAt  time.Time
}

// TokenPair holds the tokens that a client receives.
type TokenPair struct {
	AccessToken  string
	RefreshToken string
}
