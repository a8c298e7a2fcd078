package messaging

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"loggia/api/internal/media"
	"loggia/api/internal/notifications"
	"loggia/api/internal/platform/access"
	"loggia/api/internal/platform/apierror"
	"loggia/api/internal/platform/clock"
	"loggia/api/internal/platform/database"
	"loggia/api/internal/platform/idempotency"
	"loggia/api/internal/platform/jobs"
	"loggia/api/internal/platform/realtime"
)

var errPartnerArchived = apierror.Conflict("partner_archived", "This store is archived and can't receive messages")

// Service implements the conversation rules.
type Service struct {
	db       *gorm.DB
	clock    clock.Clock
	hub      *realtime.Hub
	notifier *notifications.Service
}

// NewService returns a Service and registers its reminder job with runner.
func NewService(db *gorm.DB, clock clock.Clock, hub *realtime.Hub, runner *jobs.Runner, notifier *notifications.Service) *Service {
	service := &Service{db: db, clock: clock, hub: hub, notifier: notifier}
	runner.RegisterPeriodic(ReminderJob, reminderJobInterval, service.sendReminders)
	return service
}

// CreateConversation stores the empty conversation of a new partner.
func CreateConversation(ctx context.Context, tx *gorm.DB, centerID, partnerID uuid.UUID) error {
	if err := tx.WithContext(ctx).Create(&Conversation{CenterID: centerID, PartnerID: partnerID}).Error; err != nil {
		return fmt.Errorf("create conversation of partner %s: %w", partnerID, err)
	}
	return nil
}

// MessageInput is a message as a client sends it, over HTTP or the WebSocket.
type MessageInput struct {
	ConversationID uuid.UUID
	ClientID       *uuid.UUID
	Text           string
	ImageKey       *uuid.UUID
}

// CreateMessage appends a message, or returns the one that principal already sent with the same ClientID.
func (s *Service) CreateMessage(ctx context.Context, principal access.Principal, input MessageInput) (Message, error) {
	if input.Text == "" && input.ImageKey == nil {
		return Message{}, apierror.InvalidField("text", "Write a message or add a photo.")
	}
	var message Message
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		messageID, isReplay, err := idempotency.ClaimKey(tx, idempotency.Request{
			UserID: principal.UserID, Key: input.ClientID, Operation: "createMessage", Fields: input, RecordID: uuid.New(),
		})
		if err != nil {
			return err
		}
		conversation, err := findConversation(database.LockForUpdate(tx), principal, input.ConversationID)
		if err != nil {
			return err
		}
		if isReplay {
			return selectMessages(tx).Where("messages.id = ?", messageID).Take(&message).Error
		}
		message = Message{
			ID: messageID, ConversationID: conversation.ID, Sequence: conversation.LastSequence + 1, ClientID: input.ClientID,
			SenderID: principal.UserID, SenderName: principal.DisplayName, FromStaff: !principal.IsPartner(),
			Text: input.Text, ImageKey: input.ImageKey, SentAt: s.clock.Now(),
		}
		return s.appendMessage(tx, conversation, message)
	})
	return message, err
}

// appendMessage leaves the sender's read state alone, because a queued message can arrive long after it was written.
func (s *Service) appendMessage(tx *gorm.DB, conversation Conversation, message Message) error {
	if conversation.PartnerArchived {
		return errPartnerArchived
	}
	if message.ImageKey != nil {
		files := media.RecordFiles{RecordType: MediaRecordType, RecordID: conversation.ID, Keys: []uuid.UUID{*message.ImageKey}}
		if err := media.SetRecordFiles(tx, message.SenderID, files); err != nil {
			return err
		}
	}
	if err := tx.Create(&message).Error; err != nil {
		return fmt.Errorf("create message in conversation %s: %w", conversation.ID, err)
	}
	conversation.LastSequence, conversation.LastMessageAt = message.Sequence, &message.SentAt
	conversation.GetSide(!message.FromStaff).UnreadCount++
	if err := writeConversation(tx, conversation); err != nil {
		return err
	}
	participants, err := listParticipants(tx, conversation)
	if err != nil {
		return err
	}
	return s.hub.Publish(tx, buildMessageEvent(participants, message), buildUnreadEvent(participants, conversation, !message.FromStaff))
}

// MarkRead moves the read position of principal's side forward to sequence and recounts its unread messages.
func (s *Service) MarkRead(ctx context.Context, principal access.Principal, conversationID uuid.UUID, sequence int64) (Conversation, error) {
	var conversation Conversation
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		if conversation, err = findConversation(database.LockForUpdate(tx), principal, conversationID); err != nil {
			return err
		}
		isStaff := !principal.IsPartner()
		side := conversation.GetSide(isStaff)
		sequence = min(sequence, conversation.LastSequence)
		if sequence <= side.ReadSequence {
			return nil
		}
		side.ReadSequence = sequence
		var unreadCount int64
		if err := filterUnread(tx.Model(&Message{}), conversation, isStaff).Count(&unreadCount).Error; err != nil {
			return fmt.Errorf("count unread messages of conversation %s: %w", conversationID, err)
		}
		side.UnreadCount = int(unreadCount)
		if err := writeConversation(tx, conversation); err != nil {
			return err
		}
		return s.publishRead(ctx, tx, conversation, isStaff)
	})
	if err != nil {
		return Conversation{}, err
	}
	return s.loadLastMessage(ctx, conversation)
}

// publishRead sends the new read state and dismisses the reminders of a side that has read everything.
func (s *Service) publishRead(ctx context.Context, tx *gorm.DB, conversation Conversation, isStaff bool) error {
	participants, err := listParticipants(tx, conversation)
	if err != nil {
		return err
	}
	if side := conversation.GetSide(isStaff); side.UnreadCount == 0 && side.RemindedSequence > 0 {
		if err := s.notifier.MarkConversationRead(ctx, tx, conversation.ID, participants.getSideUserIDs(isStaff)); err != nil {
			return err
		}
	}
	return s.hub.Publish(tx, buildReadEvent(participants, conversation, isStaff), buildUnreadEvent(participants, conversation, isStaff))
}

// writeConversation stores the counters of a locked conversation.
func writeConversation(tx *gorm.DB, conversation Conversation) error {
	if err := tx.Select("*").Omit("id", "center_id", "partner_id").Updates(&conversation).Error; err != nil {
		return fmt.Errorf("update conversation %s: %w", conversation.ID, err)
	}
	return nil
}
