package events

import (
	"context"
	"database/sql"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"loggia/api/internal/openapi"
	"loggia/api/internal/partners"
	"loggia/api/internal/platform/access"
	"loggia/api/internal/platform/apierror"
	"loggia/api/internal/platform/convert"
	"loggia/api/internal/platform/database"
	"loggia/api/internal/platform/pagination"
)

// EventFilter narrows a list of events; a nil field does not filter.
type EventFilter struct {
	// From and To keep the events that overlap this inclusive range of the center's dates.
	From, To *database.Date
	// Ended keeps the ended events, latest first, or the others.
	Ended *bool
	// Search matches the title and the place.
	Search *string
}

// ListEvents returns a page of the events of centerID that principal may see, by start time.
func (s *Service) ListEvents(ctx context.Context, principal access.Principal, centerID uuid.UUID, filter EventFilter, request pagination.Request) (pagination.Page[EventView], error) {
	if filter.From != nil && filter.To != nil && filter.To.Before(*filter.From) {
		return pagination.Page[EventView]{}, apierror.InvalidField("to", "The last date can't be before the first.")
	}
	query := s.filterEvents(ctx, principal, centerID, filter.Search)
	location := principal.GetCenter(centerID).Location
	if filter.From != nil {
		query = query.Where("end_at > ?", filter.From.GetStartTime(location))
	}
	if filter.To != nil {
		query = query.Where("start_at < ?", filter.To.AddDays(1).GetStartTime(location))
	}
	direction := pagination.Ascending
	if filter.Ended != nil && *filter.Ended {
		query, direction = query.Where("end_at <= ?", s.clock.Now()), pagination.Descending
	} else if filter.Ended != nil {
		query = query.Where("end_at > ?", s.clock.Now())
	}

	keyset := pagination.NewKeyset("start_at", "id", direction, func(event Event) (time.Time, uuid.UUID) {
		return event.StartAt, event.ID
	})
	page, err := pagination.FindPage(query, keyset, request)
	if err != nil {
		return pagination.Page[EventView]{}, err
	}
	views, err := s.loadViews(ctx, principal, page.Items)
	return pagination.Page[EventView]{Items: views, NextCursor: page.NextCursor}, err
}

// CountEvents counts the events that principal may see and that match search.
func (s *Service) CountEvents(ctx context.Context, principal access.Principal, centerID uuid.UUID, search *string) (openapi.EventCounts, error) {
	var counts openapi.EventCounts
	err := s.filterEvents(ctx, principal, centerID, search).Table("events").
		Select("count(*) FILTER (WHERE end_at <= @now) AS ended, count(*) FILTER (WHERE end_at > @now) AS upcoming", sql.Named("now", s.clock.Now())).Find(&counts).Error
	if err != nil {
		return openapi.EventCounts{}, fmt.Errorf("count events of center %s: %w", centerID, err)
	}
	return counts, nil
}

// ListUpcomingEvents returns the first limit published events that are neither started nor cancelled.
func (s *Service) ListUpcomingEvents(ctx context.Context, principal access.Principal, centerID uuid.UUID, limit int) ([]EventView, error) {
	var events []Event
	err := s.db.WithContext(ctx).
		Where("center_id = ? AND published AND cancelled_at IS NULL AND start_at > ?", centerID, s.clock.Now()).
		Order("start_at, id").Limit(limit).Find(&events).Error
	if err != nil {
		return nil, fmt.Errorf("list upcoming events of center %s: %w", centerID, err)
	}
	return s.loadViews(ctx, principal, events)
}

// GetEvent returns an event that principal may see.
func (s *Service) GetEvent(ctx context.Context, principal access.Principal, centerID, eventID uuid.UUID) (EventView, error) {
	var event Event
	if err := s.filterEvents(ctx, principal, centerID, nil).Where("id = ?", eventID).Take(&event).Error; err != nil {
		return EventView{}, fmt.Errorf("get event %s: %w", eventID, err)
	}
	views, err := s.loadViews(ctx, principal, []Event{event})
	if err != nil {
		return EventView{}, err
	}
	return views[0], nil
}

var attendeeKeyset = pagination.NewKeyset("event_registrations.created_at", "event_registrations.id", pagination.Ascending,
	func(attendee Attendee) (time.Time, uuid.UUID) { return attendee.CreatedAt, attendee.ID })

// ListAttendees returns a page of the active registrations of an event, oldest first.
func (s *Service) ListAttendees(ctx context.Context, principal access.Principal, eventID uuid.UUID, search *string, request pagination.Request) (pagination.Page[Attendee], error) {
	db := s.db.WithContext(ctx)
	var event Event
	if err := db.Where("id = ? AND center_id IN ?", eventID, principal.GetCenterIDs()).Take(&event).Error; err != nil {
		return pagination.Page[Attendee]{}, fmt.Errorf("get event %s: %w", eventID, err)
	}
	query := selectActiveRegistrations(db).
		Select(registrationColumns+`, partners.company_name AS partner_name,
			to_json(ARRAY(SELECT unit_code FROM premises WHERE partner_id = partners.id ORDER BY unit_code)) AS unit_codes`).
		Joins("JOIN partners ON partners.id = event_registrations.partner_id").
		Where("event_id = ?", eventID)
	if search != nil {
		query = partners.FilterBySearch(db, query, event.CenterID, *search)
	}
	return pagination.FindPage(query, attendeeKeyset, request)
}

func (s *Service) filterEvents(ctx context.Context, principal access.Principal, centerID uuid.UUID, search *string) *gorm.DB {
	query := database.FilterBySearch(s.db.WithContext(ctx).Where("center_id = ?", centerID), search, "title", "place")
	if principal.IsAdmin() {
		return query
	}
	return query.Where("published = true")
}

func (s *Service) buildView(event Event) EventView {
	return EventView{Event: event, Status: event.GetStatus(s.clock.Now())}
}

// loadViews adds the registrations of the principal's partner to events with one query.
func (s *Service) loadViews(ctx context.Context, principal access.Principal, events []Event) ([]EventView, error) {
	views := convert.MapSlice(events, s.buildView)
	if !principal.IsPartner() {
		return views, nil
	}

	eventIDs := convert.MapSlice(events, func(event Event) uuid.UUID { return event.ID })
	registrations, err := listPartnerRegistrations(s.db.WithContext(ctx), *principal.PartnerID, eventIDs...)
	if err != nil {
		return nil, err
	}
	registrationsByEventID := map[uuid.UUID]*Registration{}
	for _, registration := range registrations {
		registrationsByEventID[registration.EventID] = &registration
	}
	for index, view := range views {
		views[index].Registration = registrationsByEventID[view.ID]
	}
	return views, nil
}
