package auth

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"strings"
	"time"

	"gorm.io/gorm"

	"loggia/api/internal/platform/apierror"
	"loggia/api/internal/platform/ratelimit"
)

const (
	loginWindow                     = 15 * time.Minute
	maxFailuresPerAccountAndAddress = 10
	// The wider limits are high because the stores of a center can share one address,
	// and so that a single address cannot lock an account for every other one.
	maxFailuresPerAddress = 100
	maxFailuresPerAccount = 100
)

var errInvalidCredentials = apierror.New(http.StatusUnauthorized, "invalid_credentials", "The e-mail or password is incorrect")

// Login starts a session. Its result and duration are the same for an unknown account and a wrong password.
func (s *Service) Login(ctx context.Context, email, password, clientAddress string) (TokenPair, error) {
	limits := buildLoginLimits(strings.ToLower(email), clientAddress)
	if err := s.limiter.CheckLimits(ctx, limits...); err != nil {
		return TokenPair{}, err
	}

	var user User
	err := s.db.WithContext(ctx).Where("lower(email) = lower(?)", email).Take(&user).Error
	if err != nil && !errors.Is(err, gorm.ErrRecordNotFound) {
		return TokenPair{}, fmt.Errorf("find user by email: %w", err)
	}
	if !VerifyPassword(user.PasswordHash, password) {
		if err := s.limiter.RecordAttempt(ctx, limits...); err != nil {
			return TokenPair{}, err
		}
		return TokenPair{}, errInvalidCredentials
	}
	// Concurrent guesses all pass the first check, so a correct one is checked again.
	if err := s.limiter.CheckLimits(ctx, limits...); err != nil {
		return TokenPair{}, err
	}
	if err := s.limiter.ResetLimit(ctx, limits[0]); err != nil {
		return TokenPair{}, err
	}
	return s.startVerifiedSession(ctx, user)
}

// buildLoginLimits returns the limits on failed sign-ins, narrowest first.
func buildLoginLimits(email, clientAddress string) []ratelimit.Limit {
	return []ratelimit.Limit{
		{Key: "login:pair:" + clientAddress + " " + email, MaxAttempts: maxFailuresPerAccountAndAddress, Window: loginWindow},
		{Key: "login:address:" + clientAddress, MaxAttempts: maxFailuresPerAddress, Window: loginWindow},
		{Key: "login:account:" + email, MaxAttempts: maxFailuresPerAccount, Window: loginWindow},
	}
}

// startVerifiedSession starts a session unless the user is inactive or the password changed since its verification.
func (s *Service) startVerifiedSession(ctx context.Context, verifiedUser User) (TokenPair, error) {
	var tokens TokenPair
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		user, err := LockUser(tx, verifiedUser.ID)
		if err != nil {
			return err
		}
		if user.PasswordHash == nil || *user.PasswordHash != *verifiedUser.PasswordHash {
			return errInvalidCredentials
		}
		if !user.Active {
			return apierror.AccountDeactivated()
		}
		tokens, err = s.StartSession(tx, user.ID)
		return err
	})
	return tokens, err
}
