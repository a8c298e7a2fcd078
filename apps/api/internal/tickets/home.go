package tickets

import (
	"context"

	"github.com/google/uuid"

	"loggia/api/internal/openapi"
	"loggia/api/internal/platform/access"
)

// AddHomeCounts sets the ticket and task counts that apply to the role of principal.
func (s *Service) AddHomeCounts(ctx context.Context, principal access.Principal, centerID uuid.UUID, counts *openapi.HomeCounts) error {
	ticketCounts, err := s.CountTickets(ctx, principal, centerID, TicketFilter{})
	if err != nil {
		return err
	}
	counts.OpenTickets, counts.NewTickets, counts.ResolvedTickets = ticketCounts.CountOpen(), ticketCounts.New, ticketCounts.Resolved
	if principal.IsPartner() {
		return nil
	}

	ownCounts, err := s.countOpenTaskGroups(ctx, principal.GetCenter(centerID), true)
	if err != nil {
		return err
	}
	counts.TasksToday, counts.OverdueTasks = ownCounts.Today, ownCounts.Overdue
	if !principal.IsAdmin() {
		return nil
	}

	centerCounts, err := s.countOpenTaskGroups(ctx, principal.GetCenter(centerID), false)
	counts.OverdueTasks, counts.UnassignedTasks = centerCounts.Overdue, centerCounts.Unassigned
	return err
}
