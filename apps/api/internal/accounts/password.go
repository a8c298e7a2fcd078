package accounts

import (
	"context"
	"errors"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"loggia/api/internal/auth"
	"loggia/api/internal/platform/apierror"
	"loggia/api/internal/platform/database"
	"loggia/api/internal/platform/ratelimit"
)

const (
	resetWindow         = time.Hour
	maxResetsPerAccount = 5
	maxResetsPerAddress = 30

	passwordChangeWindow      = 15 * time.Minute
	maxPasswordChangeAttempts = 10
)

var errCurrentPassword = apierror.InvalidField("currentPassword", "This isn't your current password.")

// RequestPasswordReset mails a reset link if email belongs to an active user who has a password.
// The result is the same for every other address.
func (s *Service) RequestPasswordReset(ctx context.Context, email, clientAddress string) error {
	err := s.limiter.RecordAttempt(ctx,
		ratelimit.Limit{Key: "reset:address:" + clientAddress, MaxAttempts: maxResetsPerAddress, Window: resetWindow},
		ratelimit.Limit{Key: "reset:account:" + strings.ToLower(email), MaxAttempts: maxResetsPerAccount, Window: resetWindow})
	if err != nil {
		return err
	}
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		var user auth.User
		err := database.LockForShare(tx).Where("lower(email) = lower(?) AND active AND password_hash IS NOT NULL", email).Take(&user).Error
		if errors.Is(err, gorm.ErrRecordNotFound) {
			return nil
		}
		if err != nil {
			return fmt.Errorf("find user by email: %w", err)
		}
		return s.sendRequest(ctx, tx, user.ID, PurposeReset)
	})
}

// RedeemCode consumes an invite or reset code, sets the password and signs the user in.
func (s *Service) RedeemCode(ctx context.Context, code, password, clientAddress string) (auth.TokenPair, error) {
	details, err := s.InspectCode(ctx, code, clientAddress)
	if err != nil {
		return auth.TokenPair{}, err
	}
	passwordHash, err := hashNewPassword("password", password)
	if err != nil {
		return auth.TokenPair{}, err
	}

	var tokens auth.TokenPair
	err = s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if _, err := auth.LockUser(tx, details.UserID); err != nil {
			return err
		}
		// Another request can have used or revoked the code before the lock was granted.
		if _, err := s.findUsableCode(tx, code); err != nil {
			return err
		}
		if err := tx.Model(&passwordRequest{ID: details.RequestID}).Update("status", requestUsed).Error; err != nil {
			return fmt.Errorf("consume password request %s: %w", details.RequestID, err)
		}
		tokens, err = s.replacePassword(tx, details.UserID, passwordHash)
		return err
	})
	return tokens, err
}

// ChangePassword replaces a password that the user knows and returns the tokens of the only remaining session.
func (s *Service) ChangePassword(ctx context.Context, userID uuid.UUID, currentPassword, newPassword string) (auth.TokenPair, error) {
	limit := ratelimit.Limit{Key: "password:user:" + userID.String(), MaxAttempts: maxPasswordChangeAttempts, Window: passwordChangeWindow}
	if err := s.limiter.RecordAttempt(ctx, limit); err != nil {
		return auth.TokenPair{}, err
	}
	passwordHash, err := hashNewPassword("newPassword", newPassword)
	if err != nil {
		return auth.TokenPair{}, err
	}

	var tokens auth.TokenPair
	err = s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		user, err := auth.LockUser(tx, userID)
		if err != nil {
			return err
		}
		if !auth.VerifyPassword(user.PasswordHash, currentPassword) {
			return errCurrentPassword
		}
		tokens, err = s.replacePassword(tx, userID, passwordHash)
		return err
	})
	return tokens, err
}

// replacePassword revokes every link and session of a locked user and starts a new session.
func (s *Service) replacePassword(tx *gorm.DB, userID uuid.UUID, passwordHash string) (auth.TokenPair, error) {
	if err := updateUserColumns(tx, userID, map[string]any{"password_hash": passwordHash}); err != nil {
		return auth.TokenPair{}, err
	}
	if err := revokeRequests(tx, userID); err != nil {
		return auth.TokenPair{}, err
	}
	if err := auth.RevokeSessions(tx, userID); err != nil {
		return auth.TokenPair{}, err
	}
	return s.auth.StartSession(tx, userID)
}

// hashNewPassword adds the limit in bytes to the limits in characters that openapi.yaml declares.
func hashNewPassword(field, password string) (string, error) {
	if len(password) > auth.MaxPasswordBytes {
		return "", apierror.InvalidField(field, "Use a shorter password: at most 72 bytes. Accented letters and emoji take more than one.")
	}
	return auth.HashPassword(password)
}
