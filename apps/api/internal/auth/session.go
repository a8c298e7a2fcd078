package auth

import (
	"context"
	"crypto/rand"
	"crypto/sha256"
	"encoding/hex"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"loggia/api/internal/platform/apierror"
	"loggia/api/internal/platform/database"
)

const refreshTokenLifetime = 90 * 24 * time.Hour

// StartSession issues the first tokens of a new session. tx must hold the lock on the user's row.
func (s *Service) StartSession(tx *gorm.DB, userID uuid.UUID) (TokenPair, error) {
	if err := tx.Where("user_id = ? AND expires_at <= ?", userID, s.clock.Now()).Delete(&refreshToken{}).Error; err != nil {
		return TokenPair{}, fmt.Errorf("delete expired refresh tokens of user %s: %w", userID, err)
	}
	return s.issueTokens(tx, refreshToken{UserID: userID, SessionID: uuid.New()})
}

// RefreshTokens exchanges a refresh token for a new pair. The token stays valid until one of its
// successors is used, so a client that lost the response can repeat the request.
func (s *Service) RefreshTokens(ctx context.Context, secret string) (TokenPair, error) {
	var tokens TokenPair
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		user, token, err := s.lockSession(tx, secret)
		if err != nil {
			return err
		}
		if !user.Active {
			return apierror.AccountDeactivated()
		}
		err = filterBySession(tx, token).
			Where("token_hash <> ? AND parent_hash IS DISTINCT FROM ?", token.TokenHash, token.TokenHash).
			Delete(&refreshToken{}).Error
		if err != nil {
			return fmt.Errorf("delete superseded tokens of session %s: %w", token.SessionID, err)
		}
		tokens, err = s.issueTokens(tx, refreshToken{UserID: user.ID, SessionID: token.SessionID, ParentHash: &token.TokenHash})
		return err
	})
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return TokenPair{}, apierror.Unauthorized()
	}
	return tokens, err
}

// Logout revokes the session of a refresh token. An unknown token is not an error.
func (s *Service) Logout(ctx context.Context, secret string) error {
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		_, token, err := s.lockSession(tx, secret)
		if err != nil {
			return err
		}
		return filterBySession(tx, token).Delete(&refreshToken{}).Error
	})
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return nil
	}
	return err
}

// RevokeSessions deletes every refresh token of userID. tx must hold the lock on the user's row.
func RevokeSessions(tx *gorm.DB, userID uuid.UUID) error {
	return tx.Where("user_id = ?", userID).Delete(&refreshToken{}).Error
}

// lockSession locks the user of a refresh token and then reads the token, so that a rotation
// cannot outlive a concurrent revocation.
func (s *Service) lockSession(tx *gorm.DB, secret string) (user User, token refreshToken, err error) {
	tokenHash := HashSecret(secret)
	err = database.LockForUpdate(tx).
		Where("id = (SELECT user_id FROM refresh_tokens WHERE token_hash = ?)", tokenHash).Take(&user).Error
	if err != nil {
		return user, token, err
	}
	err = tx.Where("token_hash = ? AND expires_at > ?", tokenHash, s.clock.Now()).Take(&token).Error
	return user, token, err
}

func (s *Service) issueTokens(tx *gorm.DB, token refreshToken) (TokenPair, error) {
	now, secret := s.clock.Now(), rand.Text()
	token.TokenHash = HashSecret(secret)
	token.ExpiresAt = now.Add(refreshTokenLifetime)
	if err := tx.Create(&token).Error; err != nil {
		return TokenPair{}, fmt.Errorf("create refresh token: %w", err)
	}
	accessToken, err := SignAccessToken(s.jwtSecret, token.UserID, now)
	return TokenPair{AccessToken: accessToken, RefreshToken: secret}, err
}

// LockUser locks and reads userID among the users that scope selects.
func LockUser(scope *gorm.DB, userID uuid.UUID) (User, error) {
	var user User
	if err := database.LockForUpdate(scope).Where("id = ?", userID).Take(&user).Error; err != nil {
		return User{}, fmt.Errorf("lock user %s: %w", userID, err)
	}
	return user, nil
}

func filterBySession(tx *gorm.DB, token refreshToken) *gorm.DB {
	return tx.Where("user_id = ? AND session_id = ?", token.UserID, token.SessionID)
}

// HashSecret hashes a random secret, whose entropy makes a salt and a slow hash unnecessary.
func HashSecret(secret string) string {
	hash := sha256.Sum256([]byte(secret))
	return hex.EncodeToString(hash[:])
}
