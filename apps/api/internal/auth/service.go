package auth

import (
	"context"
	"fmt"

	"gorm.io/gorm"

	"loggia/api/internal/centers"
	"loggia/api/internal/platform/access"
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

// Profile is a user with the names of the user's partner and centers.
type Profile struct {
	User
	PartnerName *string
	Centers     []centers.Center `gorm:"-"`
}

// GetProfile returns the profile of principal.
func (s *Service) GetProfile(ctx context.Context, principal access.Principal) (Profile, error) {
	db := s.db.WithContext(ctx)
	var profile Profile
	err := db.Table("users").Select("users.*, partners.company_name AS partner_name").
		Joins("LEFT JOIN partners ON partners.id = users.partner_id").
		Where("users.id = ?", principal.UserID).Take(&profile).Error
	if err != nil {
		return Profile{}, fmt.Errorf("get user %s: %w", principal.UserID, err)
	}
	err = db.Joins("JOIN center_memberships ON center_id = centers.id AND user_id = ?", principal.UserID).
		Where("centers.id IN ?", principal.GetCenterIDs()).Order("sequence").Find(&profile.Centers).Error
	if err != nil {
		return Profile{}, fmt.Errorf("list centers of user %s: %w", principal.UserID, err)
	}
	return profile, nil
}
