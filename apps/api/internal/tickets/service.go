package tickets

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"loggia/api/internal/notifications"
	"loggia/api/internal/platform/access"
	"loggia/api/internal/platform/apierror"
	"loggia/api/internal/platform/clock"
	"loggia/api/internal/platform/convert"
	"loggia/api/internal/platform/jobs"
)

// Service implements the ticket and task rules.
type Service struct {
	db       *gorm.DB
	clock    clock.Clock
	notifier *notifications.Service
}

// NewService returns a Service and registers its periodic job with runner.
func NewService(db *gorm.DB, clock clock.Clock, runner *jobs.Runner, notifier *notifications.Service) *Service {
	service := &Service{db: db, clock: clock, notifier: notifier}
	runner.RegisterPeriodic(AutoCloseJob, autoCloseInterval, service.closeResolvedTickets)
	return service
}

// TicketPatch holds the changes to the ticket at Version; nil fields stay unchanged.
type TicketPatch struct {
	Version  int
	Category *string
	Priority *string
}

// UpdateTicket applies patch to a ticket that is neither closed nor rejected.
func (s *Service) UpdateTicket(ctx context.Context, principal access.Principal, centerID, ticketID uuid.UUID, patch TicketPatch) (TicketDetail, error) {
	return s.changeTicket(ctx, principal, centerID, ticketID, unfinishedStatuses, func(tx *gorm.DB, ticket Ticket) error {
		if err := apierror.CheckVersion(ticket.Version, patch.Version); err != nil {
			return err
		}
		ticket.Category = convert.GetOrDefault(patch.Category, ticket.Category)
		ticket.Priority = convert.GetOrDefault(patch.Priority, ticket.Priority)
		ticket.Version++
		if err := tx.Select("category", "priority", "version", "updated_at").Updates(&ticket).Error; err != nil {
			return fmt.Errorf("update ticket %s: %w", ticketID, err)
		}
		return nil
	})
}

// RejectTicket rejects an open ticket and cancels its open task.
func (s *Service) RejectTicket(ctx context.Context, principal access.Principal, centerID, ticketID uuid.UUID, reason string) (TicketDetail, error) {
	return s.changeTicket(ctx, principal, centerID, ticketID, openStatuses, func(tx *gorm.DB, ticket Ticket) error {
		if ticket.TaskID != nil {
			if err := writeTask(tx, &Task{ID: *ticket.TaskID, Status: TaskCancelled}, "status"); err != nil {
				return err
			}
		}
		return s.applyTransition(ctx, tx, transition{status: StatusRejected, action: ActionRejected, actorID: &principal.UserID, reason: reason}, ticket)
	})
}

// ReopenTicket returns a resolved ticket to StatusNew.
func (s *Service) ReopenTicket(ctx context.Context, principal access.Principal, centerID, ticketID uuid.UUID, reason string) (TicketDetail, error) {
	return s.changeTicket(ctx, principal, centerID, ticketID, []Status{StatusResolved}, func(tx *gorm.DB, ticket Ticket) error {
		return s.applyTransition(ctx, tx, transition{status: StatusNew, action: ActionReopened, actorID: &principal.UserID, reason: reason}, ticket)
	})
}

// CloseTicket closes a resolved ticket.
func (s *Service) CloseTicket(ctx context.Context, principal access.Principal, centerID, ticketID uuid.UUID) (TicketDetail, error) {
	return s.changeTicket(ctx, principal, centerID, ticketID, []Status{StatusResolved}, func(tx *gorm.DB, ticket Ticket) error {
		return s.applyTransition(ctx, tx, transition{status: StatusClosed, action: ActionClosed, actorID: &principal.UserID}, ticket)
	})
}

// changeTicket calls change with a locked ticket in one of allowedStatuses and returns the result.
func (s *Service) changeTicket(ctx context.Context, principal access.Principal, centerID, ticketID uuid.UUID, allowedStatuses []Status, change func(tx *gorm.DB, ticket Ticket) error) (TicketDetail, error) {
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		ticket, err := lockTicket(filterByScope(tx, principal, centerID), ticketID, allowedStatuses...)
		if err != nil {
			return err
		}
		return change(tx, ticket)
	})
	if err != nil {
		return TicketDetail{}, err
	}
	return s.GetTicket(ctx, principal, centerID, ticketID)
}
