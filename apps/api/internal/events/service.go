package events

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/nullable"
	"gorm.io/gorm"

	"loggia/api/internal/notifications"
	"loggia/api/internal/platform/access"
	"loggia/api/internal/platform/apierror"
	"loggia/api/internal/platform/clock"
	"loggia/api/internal/platform/convert"
	"loggia/api/internal/platform/database"
)

var (
	errEventCancelled        = apierror.Conflict("event_cancelled", "A cancelled event can't be edited")
	errEventEnded            = apierror.Conflict("event_ended", "This event has already ended")
	errEventHasRegistrations = apierror.Conflict("event_has_registrations", "Stores are already registered. Cancel the event instead.")
)

// Service implements the event and registration rules.
type Service struct {
	db       *gorm.DB
	clock    clock.Clock
	notifier *notifications.Service
}

// NewService returns a Service.
func NewService(db *gorm.DB, clock clock.Clock, notifier *notifications.Service) *Service {
	return &Service{db: db, clock: clock, notifier: notifier}
}

// EventPatch holds the changes to the event at Version; nil and unspecified fields stay unchanged.
type EventPatch struct {
	Version     int
	Title       *string
	Description *string
	Place       *string
	StartAt     *time.Time
	EndAt       *time.Time
	Published   *bool
	Capacity    nullable.Nullable[int]
}

// CreateEvent stores a new event.
func (s *Service) CreateEvent(ctx context.Context, principal access.Principal, event Event) (EventView, error) {
	event.StartAt, event.EndAt = database.NormalizeTime(event.StartAt), database.NormalizeTime(event.EndAt)
	if err := validateEvent(event); err != nil {
		return EventView{}, err
	}
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := tx.Create(&event).Error; err != nil {
			return fmt.Errorf("create event: %w", err)
		}
		return s.notifyPartners(ctx, tx, principal, Event{}, event)
	})
	return s.buildView(event), err
}

// UpdateEvent applies patch, checking it against the registrations that exist under the lock.
func (s *Service) UpdateEvent(ctx context.Context, principal access.Principal, centerID, eventID uuid.UUID, patch EventPatch) (EventView, error) {
	var updated Event
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		stored, err := lockEvent(tx.Where("center_id = ?", centerID), eventID)
		if err != nil {
			return err
		}
		if stored.CancelledAt != nil {
			return errEventCancelled
		}
		if err := apierror.CheckVersion(stored.Version, patch.Version); err != nil {
			return err
		}
		updated = applyPatch(stored, patch)
		if err := validateEvent(updated); err != nil {
			return err
		}
		if err := writeEvent(tx, &updated); err != nil {
			return err
		}
		return s.notifyPartners(ctx, tx, principal, stored, updated)
	})
	return s.buildView(updated), err
}

// CancelEvent closes registration permanently and keeps the attendee list. Repeating it changes nothing.
func (s *Service) CancelEvent(ctx context.Context, principal access.Principal, centerID, eventID uuid.UUID) (EventView, error) {
	var event Event
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		event, err = lockEvent(tx.Where("center_id = ?", centerID), eventID)
		if err != nil || event.CancelledAt != nil {
			return err
		}
		now := s.clock.Now()
		if event.GetStatus(now) == StatusEnded {
			return errEventEnded
		}
		previous := event
		event.CancelledAt = &now
		if err := writeEvent(tx, &event); err != nil {
			return err
		}
		return s.notifyPartners(ctx, tx, principal, previous, event)
	})
	return s.buildView(event), err
}

func applyPatch(event Event, patch EventPatch) Event {
	event.Title = convert.GetOrDefault(patch.Title, event.Title)
	event.Description = convert.GetOrDefault(patch.Description, event.Description)
	event.Place = convert.GetOrDefault(patch.Place, event.Place)
	event.StartAt = database.NormalizeTime(convert.GetOrDefault(patch.StartAt, event.StartAt))
	event.EndAt = database.NormalizeTime(convert.GetOrDefault(patch.EndAt, event.EndAt))
	event.Published = convert.GetOrDefault(patch.Published, event.Published)
	event.Capacity = convert.GetNullableOrDefault(patch.Capacity, event.Capacity)
	return event
}

// validateEvent checks the rules that span several fields; openapi.yaml declares the others.
func validateEvent(event Event) error {
	if !event.EndAt.After(event.StartAt) {
		return apierror.InvalidField("endAt", "The end must be after the start.")
	}
	if !event.Published && event.RegisteredCount > 0 {
		return errEventHasRegistrations
	}
	if event.Capacity != nil && *event.Capacity < event.RegisteredCount {
		return apierror.Conflict("capacity_below_count", fmt.Sprintf("%d stores are already registered.", event.RegisteredCount))
	}
	return nil
}

// lockEvent locks and reads eventID among the events that scope selects. Every write starts with it.
func lockEvent(scope *gorm.DB, eventID uuid.UUID) (Event, error) {
	var event Event
	if err := database.LockForUpdate(scope).Where("id = ?", eventID).Take(&event).Error; err != nil {
		return Event{}, fmt.Errorf("lock event %s: %w", eventID, err)
	}
	return event, nil
}

// writeEvent stores the next version of a locked event. Only registrations write registered_count.
func writeEvent(tx *gorm.DB, event *Event) error {
	event.Version++
	err := tx.Select("title", "description", "place", "start_at", "end_at", "capacity", "published", "cancelled_at", "version").
		Updates(event).Error
	if err != nil {
		return fmt.Errorf("update event %s: %w", event.ID, err)
	}
	return nil
}
