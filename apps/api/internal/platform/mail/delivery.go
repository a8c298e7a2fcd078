package mail

import (
	"context"
	"errors"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"golang.org/x/sync/errgroup"
	"gorm.io/gorm"
)

const (
	attemptTimeout  = time.Minute
	firstRetryDelay = 5 * time.Second
	maxRetryDelay   = 5 * time.Minute
	// maxAttemptCount ends the retries after about a week.
	maxAttemptCount = 2000
	// batchSize is the number of mails per SMTP connection.
	batchSize             = 20
	maxParallelBatchCount = 4
)

const leaseStatement = `
	WITH leased AS (
		UPDATE mail_outbox SET leased_until = now() + interval '2 minutes', attempt_count = attempt_count + 1
		WHERE id = ANY (ARRAY(
			SELECT id FROM mail_outbox
			WHERE kind = ? AND next_attempt_at <= ? AND (leased_until IS NULL OR leased_until < now())
			ORDER BY next_attempt_at, id LIMIT ? FOR UPDATE SKIP LOCKED))
		RETURNING id, kind, reference_id, attempt_count
	)
	SELECT * FROM leased ORDER BY id`

type outboxEntry struct {
	ID           int64
	Kind         string
	ReferenceID  uuid.UUID
	AttemptCount int
}

func (o *Outbox) deliverDueEntries(ctx context.Context, kind string, compose Composer) error {
	// A shutdown lets the current attempts finish, so that their results are recorded.
	attemptCtx := context.WithoutCancel(ctx)
	for ctx.Err() == nil {
		var entries []outboxEntry
		err := o.db.WithContext(attemptCtx).Raw(leaseStatement, kind, o.clock.Now(), batchSize*maxParallelBatchCount).Find(&entries).Error
		if err != nil || len(entries) == 0 {
			return err
		}
		var group errgroup.Group
		for batch := range slices.Chunk(entries, batchSize) {
			group.Go(func() error { return o.recordAttempts(attemptCtx, batch, o.sendEntries(attemptCtx, batch, compose)) })
		}
		if err := group.Wait(); err != nil {
			return fmt.Errorf("record attempts of %s mail: %w", kind, err)
		}
	}
	return ctx.Err()
}

// sendEntries returns the result of each entry, at its index.
func (o *Outbox) sendEntries(ctx context.Context, entries []outboxEntry, compose Composer) []error {
	ctx, cancel := context.WithTimeout(ctx, attemptTimeout)
	defer cancel()
	results := make([]error, len(entries))
	var messages []Message
	var entryIndexes []int
	for index, entry := range entries {
		var message Message
		if message, results[index] = compose(ctx, o.db.WithContext(ctx), entry.ReferenceID); results[index] == nil {
			messages, entryIndexes = append(messages, message), append(entryIndexes, index)
		}
	}
	if len(messages) == 0 {
		return results
	}
	for messageIndex, err := range o.sender.Send(ctx, messages...) {
		results[entryIndexes[messageIndex]] = err
	}
	return results
}

// recordAttempts schedules a retry of each entry or deletes it, depending on its result.
func (o *Outbox) recordAttempts(ctx context.Context, entries []outboxEntry, results []error) error {
	db := o.db.WithContext(ctx)
	var finishedIDs []int64
	var failures error
	for index, entry := range entries {
		sendErr := results[index]
		attributes := []any{"kind", entry.Kind, "referenceId", entry.ReferenceID, "attemptCount", entry.AttemptCount, "error", sendErr}
		switch {
		case sendErr == nil, errors.Is(sendErr, gorm.ErrRecordNotFound):
			finishedIDs = append(finishedIDs, entry.ID)
		case errors.Is(sendErr, ErrRecipientRejected), entry.AttemptCount >= maxAttemptCount:
			o.logger.Error("mail is undeliverable", attributes...)
			finishedIDs = append(finishedIDs, entry.ID)
		default:
			o.logger.Warn("mail delivery failed", attributes...)
			nextAttemptAt := o.clock.Now().Add(computeRetryDelay(entry.AttemptCount))
			failures = errors.Join(failures,
				db.Exec("UPDATE mail_outbox SET leased_until = NULL, next_attempt_at = ? WHERE id = ?", nextAttemptAt, entry.ID).Error)
		}
	}
	return errors.Join(failures, db.Exec("DELETE FROM mail_outbox WHERE id IN ?", finishedIDs).Error)
}

// computeRetryDelay grows quadratically with attemptCount up to maxRetryDelay.
func computeRetryDelay(attemptCount int) time.Duration {
	return min(firstRetryDelay*time.Duration(attemptCount*attemptCount), maxRetryDelay)
}
