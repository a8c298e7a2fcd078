package accounts

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"loggia/api/internal/auth"
	"loggia/api/internal/platform/clock"
	"loggia/api/internal/platform/mail"
	"loggia/api/internal/platform/ratelimit"
)

// StaffRecords keeps a user's Employee rows consistent with the user, in the caller's transaction.
type StaffRecords interface {
	SetName(tx *gorm.DB, userID uuid.UUID, name string) error
	SetActive(tx *gorm.DB, userID uuid.UUID, isActive bool) error
	AnonymizeRecords(tx *gorm.DB, userID uuid.UUID, anonymousName string) error
}

// DeactivationHook is another feature's part of deactivating some or all Employee rows of userID, run in the same transaction.
type DeactivationHook func(ctx context.Context, tx *gorm.DB, userID uuid.UUID) error

// Dependencies holds the collaborators of a Service.
type Dependencies struct {
	Auth         *auth.Service
	Outbox       *mail.Outbox
	PublicURL    string
	StaffRecords StaffRecords
	// DeactivationHooks run in this order, which must follow the lock order: tasks before checklists.
	DeactivationHooks []DeactivationHook
}

// Service implements the account rules.
type Service struct {
	db                *gorm.DB
	clock             clock.Clock
	limiter           *ratelimit.Limiter
	auth              *auth.Service
	outbox            *mail.Outbox
	publicURL         string
	staffRecords      StaffRecords
	deactivationHooks []DeactivationHook
}

// NewService returns a Service and registers its mail with deps.Outbox.
func NewService(db *gorm.DB, clock clock.Clock, deps Dependencies) *Service {
	service := &Service{
		db:                db,
		clock:             clock,
		limiter:           ratelimit.NewLimiter(db, clock),
		auth:              deps.Auth,
		outbox:            deps.Outbox,
		publicURL:         deps.PublicURL,
		staffRecords:      deps.StaffRecords,
		deactivationHooks: deps.DeactivationHooks,
	}
	deps.Outbox.RegisterComposer(mailKind, service.composeMail)
	return service
}
