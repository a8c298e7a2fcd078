package mail

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"loggia/api/internal/platform/clock"
	"loggia/api/internal/platform/jobs"
)

// JobPrefix starts the name of each kind's delivery job. With a job per kind, a backlog of one delays no other.
const JobPrefix = "mail:deliver_"

const (
	sweepInterval   = 10 * time.Second
	attemptTimeout  = time.Minute
	firstRetryDelay = 5 * time.Second
	maxRetryDelay   = 5 * time.Minute
	// maxAttemptCount ends the retries after about a week.
	maxAttemptCount = 2000
)

const leaseStatement = `
	UPDATE mail_outbox SET leased_until = now() + interval '2 minutes', attempt_count = attempt_count + 1
	WHERE id = (
		SELECT id FROM mail_outbox
		WHERE kind = ? AND next_attempt_at <= ? AND (leased_until IS NULL OR leased_until < now())
		ORDER BY next_attempt_at, id LIMIT 1 FOR UPDATE SKIP LOCKED)
	RETURNING id, kind, reference_id, attempt_count`

// Composer builds the mail about referenceID before each attempt; tx commits before the mail is sent.
// Returning gorm.ErrRecordNotFound discards the mail, and any other error retries it.
type Composer func(ctx context.Context, tx *gorm.DB, referenceID uuid.UUID) (Message, error)

// Outbox stores mail requests in PostgreSQL and delivers each at least once.
type Outbox struct {
	db     *gorm.DB
	clock  clock.Clock
	runner *jobs.Runner
	sender Sender
	logger *slog.Logger
}

type outboxEntry struct {
	ID           int64
	Kind         string
	ReferenceID  uuid.UUID
	AttemptCount int
}

// NewOutbox returns an Outbox.
func NewOutbox(db *gorm.DB, clock clock.Clock, runner *jobs.Runner, sender Sender, logger *slog.Logger) *Outbox {
	return &Outbox{db: db, clock: clock, runner: runner, sender: sender, logger: logger}
}

// RegisterComposer sets the Composer of kind. It must be called before the server starts.
func (o *Outbox) RegisterComposer(kind string, compose Composer) {
	o.runner.RegisterPeriodic(JobPrefix+kind, sweepInterval, func(ctx context.Context) error {
		return o.deliverDueEntries(ctx, kind, compose)
	})
}

// Enqueue requests a mail of kind about referenceID, which is sent once tx commits.
func (o *Outbox) Enqueue(ctx context.Context, tx *gorm.DB, kind string, referenceID uuid.UUID) error {
	if err := tx.WithContext(ctx).Exec("INSERT INTO mail_outbox (kind, reference_id) VALUES (?, ?)", kind, referenceID).Error; err != nil {
		return fmt.Errorf("enqueue %s mail for %s: %w", kind, referenceID, err)
	}
	o.TriggerDelivery(tx, kind)
	return nil
}

// TriggerDelivery starts delivery once tx commits, for a caller that inserts mail_outbox rows in its own statement.
func (o *Outbox) TriggerDelivery(tx *gorm.DB, kind string) {
	o.runner.Trigger(tx, JobPrefix+kind)
}

func (o *Outbox) deliverDueEntries(ctx context.Context, kind string, compose Composer) error {
	// A shutdown lets the current attempt finish, so that its result is recorded.
	attemptCtx := context.WithoutCancel(ctx)
	for ctx.Err() == nil {
		var entry outboxEntry
		result := o.db.WithContext(attemptCtx).Raw(leaseStatement, kind, o.clock.Now()).Find(&entry)
		if result.Error != nil || result.RowsAffected == 0 {
			return result.Error
		}
		if err := o.recordAttempt(attemptCtx, entry, o.sendEntry(attemptCtx, entry, compose)); err != nil {
			return fmt.Errorf("record attempt of outbox entry %d: %w", entry.ID, err)
		}
	}
	return ctx.Err()
}

func (o *Outbox) sendEntry(ctx context.Context, entry outboxEntry, compose Composer) error {
	ctx, cancel := context.WithTimeout(ctx, attemptTimeout)
	defer cancel()
	var message Message
	err := o.db.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		message, err = compose(ctx, tx, entry.ReferenceID)
		return err
	})
	if err != nil {
		return err
	}
	return o.sender.Send(ctx, message)
}

// recordAttempt schedules a retry of entry or deletes it, depending on sendErr.
func (o *Outbox) recordAttempt(ctx context.Context, entry outboxEntry, sendErr error) error {
	db := o.db.WithContext(ctx)
	attributes := []any{"kind", entry.Kind, "referenceId", entry.ReferenceID, "attemptCount", entry.AttemptCount, "error", sendErr}
	switch {
	case sendErr == nil, errors.Is(sendErr, gorm.ErrRecordNotFound):
	case errors.Is(sendErr, ErrRecipientRejected), entry.AttemptCount >= maxAttemptCount:
		o.logger.Error("mail is undeliverable", attributes...)
	default:
		o.logger.Warn("mail delivery failed", attributes...)
		nextAttemptAt := o.clock.Now().Add(computeRetryDelay(entry.AttemptCount))
		return db.Exec("UPDATE mail_outbox SET leased_until = NULL, next_attempt_at = ? WHERE id = ?", nextAttemptAt, entry.ID).Error
	}
	return db.Exec("DELETE FROM mail_outbox WHERE id = ?", entry.ID).Error
}

// computeRetryDelay grows quadratically with attemptCount up to maxRetryDelay.
func computeRetryDelay(attemptCount int) time.Duration {
	return min(firstRetryDelay*time.Duration(attemptCount*attemptCount), maxRetryDelay)
}
