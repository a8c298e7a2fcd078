// Package home assembles the Home screen of each role from the other features.
package home

import (
	"context"
	"database/sql"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"loggia/api/internal/events"
	"loggia/api/internal/openapi"
	"loggia/api/internal/platform/access"
	"loggia/api/internal/tickets"
)

const (
	ticketLimit = 5
	taskLimit   = 20
	eventLimit  = 3
)

// CountSource sets the fields of counts that one feature owns, as far as they apply to principal.
type CountSource func(ctx context.Context, principal access.Principal, centerID uuid.UUID, counts *openapi.HomeCounts) error

// Home holds the counts and lists of one principal in one center.
type Home struct {
	Counts  openapi.HomeCounts
	Tickets []tickets.Ticket
	Tasks   []tickets.TaskView
	Events  []events.EventView
	// Setup is set for an administrator until every step is done.
	Setup *openapi.SetupProgress
}

// Service reads Home.
type Service struct {
	db           *gorm.DB
	tickets      *tickets.Service
	events       *events.Service
	countSources []CountSource
}

// NewService returns a Service.
func NewService(db *gorm.DB, ticketService *tickets.Service, eventService *events.Service, countSources []CountSource) *Service {
	return &Service{db: db, tickets: ticketService, events: eventService, countSources: countSources}
}

// GetHome returns the Home of principal in centerID.
func (s *Service) GetHome(ctx context.Context, principal access.Principal, centerID uuid.UUID) (home Home, err error) {
	for _, addCounts := range s.countSources {
		if err := addCounts(ctx, principal, centerID, &home.Counts); err != nil {
			return Home{}, err
		}
	}
	if home.Tickets, err = s.tickets.ListHomeTickets(ctx, principal, centerID, ticketLimit); err != nil {
		return Home{}, err
	}
	if home.Events, err = s.events.ListUpcomingEvents(ctx, principal, centerID, eventLimit); err != nil {
		return Home{}, err
	}
	if principal.IsPartner() {
		return home, nil
	}
	if home.Tasks, err = s.tickets.ListTodayTasks(ctx, principal, centerID, taskLimit); err != nil {
		return Home{}, err
	}
	if principal.IsAdmin() {
		err = s.addSetupProgress(ctx, centerID, &home)
	}
	return home, err
}

// addSetupProgress uses min, which reads one index entry, where EXISTS would scan the rows of other centers.
func (s *Service) addSetupProgress(ctx context.Context, centerID uuid.UUID, home *Home) error {
	var setup openapi.SetupProgress
	err := s.db.WithContext(ctx).Raw(`SELECT
		(SELECT min(unit_code) FROM premises WHERE center_id = @centerID) IS NOT NULL AS has_premises,
		(SELECT min(company_name) FROM partners WHERE center_id = @centerID) IS NOT NULL AS has_partner,
		EXISTS (SELECT FROM employees WHERE center_id = @centerID OFFSET 1) AS has_team`,
		sql.Named("centerID", centerID)).Find(&setup).Error
	if err != nil {
		return fmt.Errorf("get setup progress of center %s: %w", centerID, err)
	}
	if !setup.HasPremises || !setup.HasPartner || !setup.HasTeam {
		home.Setup = &setup
	}
	return nil
}
