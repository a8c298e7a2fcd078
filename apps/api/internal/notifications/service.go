package notifications

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"loggia/api/internal/openapi"
	"loggia/api/internal/platform/clock"
	"loggia/api/internal/platform/mail"
	"loggia/api/internal/platform/realtime"
)

// notifyStatement selects the recipients and writes their notifications and outbox rows in one round trip.
const notifyStatement = `
	WITH recipients AS (
		SELECT gen_random_uuid() AS notification_id, users.id AS user_id, users.push_enabled,
			users.email_enabled AND users.password_hash IS NOT NULL AS receives_mail
		FROM users JOIN center_memberships AS memberships ON memberships.user_id = users.id
		WHERE memberships.center_id = @centerID AND users.active AND users.id <> @actorID
			AND (@admins AND users.role = 'admin' OR @allPartners AND users.role = 'partner'
				OR users.partner_id IN @partnerIDs OR users.id IN @userIDs )
	), stored AS (
		INSERT INTO notifications (id, center_id, user_id, record_type, record_id, title, body, created_at)
		SELECT notification_id, @centerID, user_id, @recordType, @recordID, @title, @body, @createdAt FROM recipients
	), queued AS (
		INSERT INTO mail_outbox (kind, reference_id) SELECT @mailKind, notification_id FROM recipients WHERE receives_mail
	)
	SELECT * FROM recipients`

type recipient struct {
	NotificationID uuid.UUID
	UserID         uuid.UUID
	PushEnabled    bool
	ReceivesMail   bool
}

// Service implements the notification rules.
type Service struct {
	db        *gorm.DB
	clock     clock.Clock
	hub       *realtime.Hub
	outbox    *mail.Outbox
	publicURL string
}

// NewService returns a Service and registers its mail composer with outbox.
func NewService(db *gorm.DB, clock clock.Clock, hub *realtime.Hub, outbox *mail.Outbox, publicURL string) *Service {
	service := &Service{db: db, clock: clock, hub: hub, outbox: outbox, publicURL: publicURL}
	outbox.RegisterComposer(mailKind, service.composeMail)
	return service
}

// Notify stores one notification per recipient in tx, and delivers them once tx commits.
func (s *Service) Notify(ctx context.Context, tx *gorm.DB, input Input) error {
	now := s.clock.Now()
	var recipients []recipient
	err := tx.WithContext(ctx).Raw(notifyStatement, map[string]any{
		"centerID": input.CenterID, "actorID": input.ActorID,
		"admins": input.Audience.Admins, "allPartners": input.Audience.AllPartners,
		"partnerIDs": input.Audience.PartnerIDs, "userIDs": input.Audience.UserIDs,
		"recordType": input.RecordType, "recordID": input.RecordID, "title": input.Title, "body": input.Body,
		"createdAt": now, "mailKind": mailKind,
	}).Find(&recipients).Error
	if err != nil {
		return fmt.Errorf("notify about %s %s: %w", input.RecordType, input.RecordID, err)
	}

	var events []realtime.Event
	for _, recipient := range recipients {
		if recipient.ReceivesMail {
			s.outbox.TriggerDelivery(tx, mailKind)
		}
		if !recipient.PushEnabled {
			continue
		}
		frame := openapi.NotificationNewFrame{Type: openapi.NotificationNewFrameTypeNotificationNew, Data: openapi.Notification{
			ID: recipient.NotificationID, CenterID: input.CenterID, RecordType: input.RecordType, RecordID: input.RecordID,
			Title: input.Title, Body: input.Body, CreatedAt: now,
		}}
		events = append(events, realtime.Event{UserIDs: []uuid.UUID{recipient.UserID}, Frame: frame})
	}
	return s.hub.Publish(tx, events...)
}
