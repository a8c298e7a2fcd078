package events

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"loggia/api/internal/platform/access"
	"loggia/api/internal/platform/apierror"
	"loggia/api/internal/platform/database"
)

const registrationColumns = "event_registrations.*, users.display_name AS user_name"

var (
	errEventFull          = apierror.Conflict("event_full", "Event full")
	errRegistrationClosed = apierror.Conflict("registration_closed", "Closed")
)

// CreateRegistration registers the principal's partner. An existing registration is returned with
// isCreated false, even when the event is closed or full.
func (s *Service) CreateRegistration(ctx context.Context, principal access.Principal, eventID uuid.UUID) (registration Registration, isCreated bool, err error) {
	err = s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		event, err := lockEventForPartner(tx, principal, eventID)
		if err != nil {
			return err
		}
		// The clock is read after the lock, because the wait for it can last past StartAt.
		now := s.clock.Now()
		status := event.GetStatus(now)
		if status == StatusOpen {
			registration = Registration{
				ID:        uuid.New(),
				EventID:   eventID,
				PartnerID: *principal.PartnerID,
				UserID:    principal.UserID,
				UserName:  principal.DisplayName,
				Status:    RegistrationActive,
				CreatedAt: now,
			}
			if isCreated, err = insertRegistration(tx, registration); err != nil || isCreated {
				return err
			}
		}

		existing, err := listPartnerRegistrations(tx, *principal.PartnerID, eventID)
		switch {
		case err != nil:
			return err
		case len(existing) > 0:
			registration = existing[0]
			return nil
		case status == StatusFull:
			return errEventFull
		default:
			return errRegistrationClosed
		}
	})
	return registration, isCreated, err
}

// CancelRegistration cancels the registration of the principal's partner, if there is one.
func (s *Service) CancelRegistration(ctx context.Context, principal access.Principal, eventID uuid.UUID) error {
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		event, err := lockEventForPartner(tx, principal, eventID)
		if err != nil {
			return err
		}
		if event.hasStarted(s.clock.Now()) {
			return errRegistrationClosed
		}
		return cancelRegistrations(tx, *principal.PartnerID, eventID)
	})
}

// CancelFutureRegistrations cancels the registrations of partnerID for events that have not started.
// tx must hold the lock on the partner's row, which excludes a concurrent registration.
func (s *Service) CancelFutureRegistrations(ctx context.Context, tx *gorm.DB, partnerID uuid.UUID) error {
	tx = tx.WithContext(ctx)
	var eventIDs []uuid.UUID
	err := database.LockForUpdate(tx).Model(&Event{}).
		Where("id IN (SELECT event_id FROM event_registrations WHERE partner_id = ? AND status = ?)", partnerID, RegistrationActive).
		Where("start_at > ?", s.clock.Now()).Order("id").Pluck("id", &eventIDs).Error
	if err != nil {
		return fmt.Errorf("lock future events of partner %s: %w", partnerID, err)
	}
	return cancelRegistrations(tx, partnerID, eventIDs...)
}

// lockEventForPartner locks a published event of the principal's center. The subquery runs first
// and keeps the partner from being archived until tx ends.
func lockEventForPartner(tx *gorm.DB, principal access.Principal, eventID uuid.UUID) (Event, error) {
	if err := database.EnablePlanCache(tx); err != nil {
		return Event{}, err
	}
	return lockEvent(tx.Where(
		"published AND center_id = (SELECT center_id FROM partners WHERE id = ? AND NOT archived FOR SHARE)",
		principal.PartnerID), eventID)
}

// insertRegistration stores and counts registration in one statement. It reports false when the
// partner is already registered.
func insertRegistration(tx *gorm.DB, registration Registration) (bool, error) {
	result := tx.Exec(`
		WITH inserted AS (
			INSERT INTO event_registrations (id, event_id, partner_id, user_id, status, created_at)
			VALUES (?, ?, ?, ?, ?, ?)
			ON CONFLICT (partner_id, event_id) WHERE status = 'registered' DO NOTHING
			RETURNING event_id
		)
		UPDATE events SET registered_count = registered_count + 1 WHERE id = (SELECT event_id FROM inserted)`,
		registration.ID, registration.EventID, registration.PartnerID, registration.UserID, registration.Status, registration.CreatedAt)
	if result.Error != nil {
		return false, fmt.Errorf("insert registration for event %s: %w", registration.EventID, result.Error)
	}
	return result.RowsAffected == 1, nil
}

// cancelRegistrations decrements registered_count only for the locked events in which it cancels a row.
func cancelRegistrations(tx *gorm.DB, partnerID uuid.UUID, eventIDs ...uuid.UUID) error {
	err := tx.Exec(`
		WITH cancelled AS (
			UPDATE event_registrations SET status = ? WHERE status = ? AND partner_id = ? AND event_id IN ?
			RETURNING event_id
		)
		UPDATE events SET registered_count = registered_count - 1 WHERE id IN (SELECT event_id FROM cancelled)`,
		RegistrationCancelled, RegistrationActive, partnerID, eventIDs).Error
	if err != nil {
		return fmt.Errorf("cancel registrations of partner %s: %w", partnerID, err)
	}
	return nil
}

func listPartnerRegistrations(db *gorm.DB, partnerID uuid.UUID, eventIDs ...uuid.UUID) ([]Registration, error) {
	var registrations []Registration
	err := selectActiveRegistrations(db).
		Where("event_registrations.partner_id = ? AND event_id IN ?", partnerID, eventIDs).Find(&registrations).Error
	if err != nil {
		return nil, fmt.Errorf("list registrations of partner %s: %w", partnerID, err)
	}
	return registrations, nil
}

func selectActiveRegistrations(db *gorm.DB) *gorm.DB {
	return db.Table("event_registrations").Select(registrationColumns).
		Joins("JOIN users ON users.id = event_registrations.user_id").
		Where("event_registrations.status = ?", RegistrationActive)
}
