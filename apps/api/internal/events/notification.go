package events

import (
	"context"
	"fmt"
	"time"

	"gorm.io/gorm"

	"loggia/api/internal/notifications"
	"loggia/api/internal/openapi"
	"loggia/api/internal/platform/access"
	"loggia/api/internal/platform/database"
)

const (
	timeLayout     = "3:04 pm"
	dateTimeLayout = "Mon 2 Jan, " + timeLayout
)

// notifyPartners reports the change from previous to current; previous is the zero Event for a new one.
func (s *Service) notifyPartners(ctx context.Context, tx *gorm.DB, principal access.Principal, previous, current Event) error {
	now := s.clock.Now()
	change := describeChange(previous, current)
	if change == "" || (previous.hasEnded(now) && current.hasEnded(now)) {
		return nil
	}

	audience := notifications.Audience{AllPartners: !previous.Published}
	err := tx.Model(&Registration{}).Where("event_id = ? AND status = ?", current.ID, RegistrationActive).
		Pluck("partner_id", &audience.PartnerIDs).Error
	if err != nil {
		return fmt.Errorf("list registered partners of event %s: %w", current.ID, err)
	}
	return s.notifier.Notify(ctx, tx, notifications.Input{
		CenterID:   current.CenterID,
		ActorID:    principal.UserID,
		RecordType: openapi.RecordTypeEvent,
		RecordID:   current.ID,
		Title:      change + ": " + current.Title,
		Body:       formatPeriod(current, principal.GetCenter(current.CenterID).Location) + " · " + current.Place,
		Audience:   audience,
	})
}

// describeChange returns the start of a notification's title, or "" for a change that needs none.
func describeChange(previous, current Event) string {
	isRescheduled := !previous.StartAt.Equal(current.StartAt) || !previous.EndAt.Equal(current.EndAt)
	isRelocated := previous.Place != current.Place
	switch {
	case !current.Published:
		return ""
	case current.CancelledAt != nil:
		return "Event cancelled"
	case !previous.Published:
		return "New event"
	case isRescheduled && isRelocated:
		return "New time and place"
	case isRescheduled:
		return "New time"
	case isRelocated:
		return "New place"
	default:
		return ""
	}
}

func formatPeriod(event Event, location *time.Location) string {
	startAt, endAt := event.StartAt.In(location), event.EndAt.In(location)
	if database.NewDate(startAt) == database.NewDate(endAt) {
		return startAt.Format(dateTimeLayout) + " – " + endAt.Format(timeLayout)
	}
	return startAt.Format(dateTimeLayout) + " – " + endAt.Format(dateTimeLayout)
}
