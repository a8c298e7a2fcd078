// Package ratelimit counts attempts in fixed windows, in PostgreSQL so that instances share them.
package ratelimit

import (
	"context"
	"crypto/sha256"
	"encoding/hex"
	"fmt"
	"math"
	"net/http"
	"time"

	"gorm.io/gorm"

	"loggia/api/internal/platform/apierror"
	"loggia/api/internal/platform/clock"
)

// Limit allows MaxAttempts attempts per Window for one Key, such as "login:address:192.0.2.1".
type Limit struct {
	Key         string
	MaxAttempts int
	Window      time.Duration
}

// hashKey keeps e-mail and IP addresses out of the table.
func (l Limit) hashKey() string {
	hash := sha256.Sum256([]byte(l.Key))
	return hex.EncodeToString(hash[:])
}

type counter struct {
	AttemptCount int
	ExpiresAt    time.Time
}

// Limiter enforces limits.
type Limiter struct {
	db    *gorm.DB
	clock clock.Clock
}

// NewLimiter returns a Limiter.
func NewLimiter(db *gorm.DB, clock clock.Clock) *Limiter {
	return &Limiter{db: db, clock: clock}
}

// CheckLimits returns a 429 error when one of limits has no attempt left, and counts nothing.
func (l *Limiter) CheckLimits(ctx context.Context, limits ...Limit) error {
	now := l.clock.Now()
	for _, limit := range limits {
		var current counter
		err := l.db.WithContext(ctx).Table("rate_limits").
			Where("key_hash = ? AND expires_at > ?", limit.hashKey(), now).Find(&current).Error
		if err != nil {
			return fmt.Errorf("read rate limit: %w", err)
		}
		if current.AttemptCount >= limit.MaxAttempts {
			return newLimitError(current.ExpiresAt.Sub(now))
		}
	}
	return nil
}

// RecordAttempt counts one attempt against limits and returns a 429 error when it exceeds one.
func (l *Limiter) RecordAttempt(ctx context.Context, limits ...Limit) error {
	db, now := l.db.WithContext(ctx), l.clock.Now()
	// Locking in key order keeps concurrent deletions from deadlocking.
	err := db.Exec(`DELETE FROM rate_limits WHERE key_hash IN
		(SELECT key_hash FROM rate_limits WHERE expires_at <= ? ORDER BY key_hash FOR UPDATE)`, now).Error
	if err != nil {
		return fmt.Errorf("delete expired rate limits: %w", err)
	}
	for _, limit := range limits {
		var current counter
		err := db.Raw(`INSERT INTO rate_limits (key_hash, attempt_count, expires_at) VALUES (?, 1, ?)
			ON CONFLICT (key_hash) DO UPDATE SET attempt_count = rate_limits.attempt_count + 1
			RETURNING attempt_count, expires_at`, limit.hashKey(), now.Add(limit.Window)).Find(&current).Error
		if err != nil {
			return fmt.Errorf("increment rate limit: %w", err)
		}
		if current.AttemptCount > limit.MaxAttempts {
			return newLimitError(current.ExpiresAt.Sub(now))
		}
	}
	return nil
}

// ResetLimit discards the attempts counted against limit.
func (l *Limiter) ResetLimit(ctx context.Context, limit Limit) error {
	return l.db.WithContext(ctx).Exec("DELETE FROM rate_limits WHERE key_hash = ?", limit.hashKey()).Error
}

func newLimitError(retryAfter time.Duration) error {
	title := "Too many attempts. Try again in a minute."
	if retryAfter > time.Minute {
		title = fmt.Sprintf("Too many attempts. Try again in %.0f minutes.", math.Ceil(retryAfter.Minutes()))
	}
	return &apierror.Error{Status: http.StatusTooManyRequests, Code: "rate_limited", Title: title, RetryAfter: retryAfter}
}
