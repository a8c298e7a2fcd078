package tickets

import (
	"context"
	"time"

	"gorm.io/gorm"
)

// AutoCloseJob names the periodic job that closes resolved tickets.
const AutoCloseJob = "tickets:auto_close"

const (
	autoCloseInterval  = time.Minute
	autoCloseDelay     = 7 * 24 * time.Hour
	autoCloseBatchSize = 100
)

// closeResolvedTickets closes the tickets that have been resolved for autoCloseDelay.
// Repeated and concurrent runs close each ticket once.
func (s *Service) closeResolvedTickets(ctx context.Context) error {
	cutoff := s.clock.Now().Add(-autoCloseDelay)
	for {
		var batch []Ticket
		err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
			batch, err = lockTickets(tx.Where("status = ? AND resolved_at <= ?", StatusResolved, cutoff).Limit(autoCloseBatchSize))
			if err != nil {
				return err
			}
			return s.applyTransition(ctx, tx, transition{status: StatusClosed, action: ActionClosed}, batch...)
		})
		if err != nil || len(batch) < autoCloseBatchSize {
			return err
		}
	}
}
