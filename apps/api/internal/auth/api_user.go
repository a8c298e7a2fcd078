package auth

import (
	"context"

	"loggia/api/internal/openapi"
	"loggia/api/internal/platform/access"
)

// GetAPIUser returns the profile of principal as GET /me does, for the operations that change it.
func (s *Service) GetAPIUser(ctx context.Context, principal access.Principal) (openapi.User, error) {
	profile, err := s.GetProfile(ctx, principal)
	return toAPIUser(principal, profile), err
}
