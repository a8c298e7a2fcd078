package auth

import (
	"context"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"

	"loggia/api/internal/platform/access"
	"loggia/api/internal/platform/apierror"
)

const accessTokenLifetime = 15 * time.Minute

// SignAccessToken returns an access token for userID, issued at now.
func SignAccessToken(jwtSecret []byte, userID uuid.UUID, now time.Time) (string, error) {
	return jwt.NewWithClaims(jwt.SigningMethodHS256, jwt.RegisteredClaims{
		Subject:   userID.String(),
		IssuedAt:  jwt.NewNumericDate(now),
		ExpiresAt: jwt.NewNumericDate(now.Add(accessTokenLifetime)),
	}).SignedString(jwtSecret)
}

// AuthenticateToken verifies accessToken and loads the current role and scope of its user.
func (s *Service) AuthenticateToken(ctx context.Context, accessToken string) (access.Principal, error) {
	var claims jwt.RegisteredClaims
	_, err := jwt.ParseWithClaims(accessToken, &claims,
		func(*jwt.Token) (any, error) { return s.jwtSecret, nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Name}),
		jwt.WithExpirationRequired(),
		jwt.WithTimeFunc(s.clock.Now))
	if err != nil {
		return access.Principal{}, apierror.Unauthorized()
	}
	userID, err := uuid.Parse(claims.Subject)
	if err != nil {
		return access.Principal{}, apierror.Unauthorized()
	}

	principal, err := access.LoadPrincipal(ctx, s.db, userID)
	if err != nil {
		return access.Principal{}, err
	}
	principal.TokenExpiresAt = claims.ExpiresAt.Time
	return principal, nil
}
