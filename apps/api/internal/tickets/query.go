package tickets

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"loggia/api/internal/platform/access"
	"loggia/api/internal/platform/pagination"
)

// filterOpen is the status filter that selects the open tickets or tasks.
const filterOpen = "open"

// TicketFilter narrows a list of tickets or its counts; a nil field does not filter.
type TicketFilter struct {
	// Search matches the number, with or without "#", the title and the unit code.
	Search     *string
	Category   *string
	PremisesID *uuid.UUID
}

// TicketCounts holds the number of tickets in each status.
type TicketCounts struct {
	New, Assigned, InProgress, Resolved, Closed, Rejected int
}

// CountOpen returns the number of open tickets.
func (c TicketCounts) CountOpen() int { return c.New + c.Assigned + c.InProgress }

var ticketKeyset = pagination.Keyset[Ticket, int32]{
	OrderBy:        "number DESC",
	GetKey:         func(ticket Ticket) int32 { return int32(ticket.Number) },
	BuildCondition: func(number int32) clause.Expr { return gorm.Expr("number < ?", number) },
}

// ListTickets returns a page of the tickets that principal may read, newest first.
// statusFilter is a Status, "open", or empty for every status.
func (s *Service) ListTickets(ctx context.Context, principal access.Principal, centerID uuid.UUID, statusFilter string, filter TicketFilter, request pagination.Request) (pagination.Page[Ticket], error) {
	query, err := filterTickets(s.db.WithContext(ctx), principal, centerID, filter)
	if err != nil {
		return pagination.Page[Ticket]{}, err
	}
	if statusFilter == filterOpen {
		query = query.Where("status IN ?", openStatuses)
	} else if statusFilter != "" {
		query = query.Where("status = ?", statusFilter)
	}
	return pagination.FindPage(selectTickets(query), ticketKeyset, request)
}

// CountTickets counts by status the tickets that principal may read. Only a search reads the tickets table.
func (s *Service) CountTickets(ctx context.Context, principal access.Principal, centerID uuid.UUID, filter TicketFilter) (TicketCounts, error) {
	query, err := filterTickets(s.db.WithContext(ctx), principal, centerID, filter)
	if err != nil {
		return TicketCounts{}, err
	}
	if filter.Search == nil {
		isTotal := !principal.IsPartner() && filter.PremisesID == nil
		query = query.Table("ticket_counts").Where("is_total = ?", isTotal).Select(`sum(new) AS new, sum(assigned) AS assigned,
			sum(in_progress) AS in_progress, sum(resolved) AS resolved, sum(closed) AS closed, sum(rejected) AS rejected`)
	} else {
		query = query.Table("tickets").Select(`
			count(*) FILTER (WHERE status = 'new') AS new,
			count(*) FILTER (WHERE status = 'assigned') AS assigned,
			count(*) FILTER (WHERE status = 'in_progress') AS in_progress,
			count(*) FILTER (WHERE status = 'resolved') AS resolved,
			count(*) FILTER (WHERE status = 'closed') AS closed,
			count(*) FILTER (WHERE status = 'rejected') AS rejected`)
	}
	var counts TicketCounts
	if err := query.Find(&counts).Error; err != nil {
		return TicketCounts{}, fmt.Errorf("count tickets of center %s: %w", centerID, err)
	}
	return counts, nil
}

// ListHomeTickets returns the newest limit tickets that concern principal: the new ones for an
// administrator, and their own unfinished ones for a partner or an employee.
func (s *Service) ListHomeTickets(ctx context.Context, principal access.Principal, centerID uuid.UUID, limit int) ([]Ticket, error) {
	query := selectTickets(filterByScope(s.db.WithContext(ctx), principal, centerID))
	switch principal.Role {
	case access.RoleAdmin:
		query = query.Where("status = ?", StatusNew)
	case access.RoleEmployee:
		query = query.Where("status IN ? AND partner_id IS NULL AND created_by = ?", unfinishedStatuses, principal.UserID)
	case access.RolePartner:
		query = query.Where("status IN ?", unfinishedStatuses)
	}
	var tickets []Ticket
	if err := query.Order(ticketKeyset.OrderBy).Limit(limit).Find(&tickets).Error; err != nil {
		return nil, fmt.Errorf("list home tickets of center %s: %w", centerID, err)
	}
	return tickets, nil
}

// GetTicket returns a ticket that principal may read.
func (s *Service) GetTicket(ctx context.Context, principal access.Principal, centerID, ticketID uuid.UUID) (TicketDetail, error) {
	return loadTicketDetail(s.db.WithContext(ctx), principal, centerID, ticketID)
}

func loadTicketDetail(db *gorm.DB, principal access.Principal, centerID, ticketID uuid.UUID) (TicketDetail, error) {
	ticket, err := findTicket(filterByScope(db, principal, centerID), ticketID)
	if err != nil {
		return TicketDetail{}, err
	}
	detail := TicketDetail{Ticket: ticket}
	err = db.Select(`*, (SELECT display_name FROM users WHERE id = actor_id) AS actor_name,
			(SELECT full_name FROM employees WHERE id = assignee_employee_id) AS assignee_name`).
		Where("ticket_id = ?", ticketID).Order("sequence").Find(&detail.Timeline).Error
	if err != nil {
		return TicketDetail{}, fmt.Errorf("list timeline of ticket %s: %w", ticketID, err)
	}
	if err := selectComments(db, ticketID).Order("sequence").Find(&detail.Comments).Error; err != nil {
		return TicketDetail{}, fmt.Errorf("list comments of ticket %s: %w", ticketID, err)
	}
	return detail, nil
}

func findTicket(scope *gorm.DB, ticketID uuid.UUID) (Ticket, error) {
	var ticket Ticket
	if err := selectTickets(scope).Where("id = ?", ticketID).Take(&ticket).Error; err != nil {
		return Ticket{}, fmt.Errorf("get ticket %s: %w", ticketID, err)
	}
	return ticket, nil
}

func selectTickets(scope *gorm.DB) *gorm.DB {
	return scope.Select(`*,
		(SELECT unit_code FROM premises WHERE id = tickets.premises_id) AS unit_code,
		(SELECT floor FROM premises WHERE id = tickets.premises_id) AS floor,
		(SELECT company_name FROM partners WHERE id = tickets.partner_id) AS partner_name`)
}

// filterByScope keeps the rows of tickets or ticket_counts that principal may read in centerIDs.
func filterByScope(db *gorm.DB, principal access.Principal, centerIDs ...uuid.UUID) *gorm.DB {
	query := db.Where("center_id IN ?", centerIDs)
	if principal.IsPartner() {
		return query.Where("partner_id = ?", principal.PartnerID)
	}
	return query
}

func filterTickets(db *gorm.DB, principal access.Principal, centerID uuid.UUID, filter TicketFilter) (*gorm.DB, error) {
	query := filterByScope(db, principal, centerID)
	if filter.Category != nil {
		query = query.Where("category = ?", filter.Category)
	}
	if filter.PremisesID != nil {
		query = query.Where("premises_id = ?", filter.PremisesID)
	}
	if filter.Search == nil {
		return query, nil
	}
	condition, err := buildTicketSearchCondition(db, centerID, *filter.Search)
	if err != nil {
		return nil, err
	}
	return query.Where(condition), nil
}
