package mail

import (
	"context"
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

const sweepInterval = 10 * time.Second

// Composer builds the mail about referenceID before each attempt.
// Returning gorm.ErrRecordNotFound discards the mail, and any other error retries it.
type Composer func(ctx context.Context, db *gorm.DB, referenceID uuid.UUID) (Message, error)

// Outbox stores mail requests in PostgreSQL and delivers each at least once.
type Outbox struct {
	db     *gorm.DB
	clock  clock.Clock
	runner *jobs.Runner
	sender Sender
	logger *slog.Logger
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
