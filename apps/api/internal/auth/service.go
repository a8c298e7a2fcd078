package auth

import (
	"gorm.io/gorm"

	"loggia/api/internal/platform/clock"
	"loggia/api/internal/platform/ratelimit"
)

// Service implements the account and session rules.
type Service struct {
	db        *gorm.DB
	clock     clock.Clock
	limiter   *ratelimit.Limiter
	jwtSecret []byte
}

// NewService returns a Service that signs access tokens with jwtSecret.
func NewService(db *gorm.DB, clock clock.Clock, jwtSecret string) *Service {
	return &Service{db: db, clock: clock, limiter: ratelimit.NewLimiter(db, clock), jwtSecret: []byte(jwtSecret)}
}
