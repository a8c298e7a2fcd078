package messaging

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"loggia/api/internal/notifications"
	"loggia/api/internal/openapi"
	"loggia/api/internal/platform/database"
)

// ReminderJob names the job that notifies a side about messages that stay unread.
const ReminderJob = "messaging:send_reminders"

const (
	reminderDelay       = 10 * time.Minute
	reminderJobInterval = time.Minute
)

// reminderCondition holds for a side that has an old unread message and has read what its last reminder covered.
const reminderCondition = `@unreadCount > 0 AND @remindedSequence <= @readSequence AND EXISTS (
	SELECT FROM messages
	WHERE conversation_id = conversations.id AND sequence > @readSequence AND from_staff <> @isStaff AND sent_at <= @cutoff )`

func (s *Service) sendReminders(ctx context.Context) error {
	db := s.db.WithContext(ctx)
	for _, isStaff := range []bool{true, false} {
		var conversationIDs []uuid.UUID
		if err := s.filterDueReminders(db.Model(&Conversation{}), isStaff).Pluck("id", &conversationIDs).Error; err != nil {
			return fmt.Errorf("list conversations with due reminders: %w", err)
		}
		for _, conversationID := range conversationIDs {
			err := db.Transaction(func(tx *gorm.DB) error { return s.sendReminder(ctx, tx, conversationID, isStaff) })
			// The reminder is no longer due when a reader or another instance took the lock first.
			if err != nil && !errors.Is(err, gorm.ErrRecordNotFound) {
				return fmt.Errorf("send reminder for conversation %s: %w", conversationID, err)
			}
		}
	}
	return nil
}

func (s *Service) sendReminder(ctx context.Context, tx *gorm.DB, conversationID uuid.UUID, isStaff bool) error {
	var conversation Conversation
	query := s.filterDueReminders(selectConversations(database.LockForUpdate(tx)), isStaff)
	if err := query.Where("conversations.id = ?", conversationID).Take(&conversation).Error; err != nil {
		return err
	}
	var latest Message
	if err := filterUnread(tx, conversation, isStaff).Order("sequence DESC").Take(&latest).Error; err != nil {
		return err
	}
	conversation.GetSide(isStaff).RemindedSequence = latest.Sequence
	if err := writeConversation(tx, conversation); err != nil {
		return err
	}
	participants, err := listParticipants(tx, conversation)
	if err != nil {
		return err
	}
	return s.notifier.Notify(ctx, tx, notifications.Input{
		CenterID:   conversation.CenterID,
		RecordType: openapi.RecordTypeConversation,
		RecordID:   conversation.ID,
		Title:      formatReminderTitle(conversation, isStaff),
		Body:       cmp.Or(latest.Text, "Sent a photo"),
		Audience:   notifications.Audience{UserIDs: participants.getSideUserIDs(isStaff)},
	})
}

func (s *Service) filterDueReminders(query *gorm.DB, isStaff bool) *gorm.DB {
	return query.Where(reminderCondition, map[string]any{
		"unreadCount":      buildSideColumn(isStaff, "unread_count"),
		"readSequence":     buildSideColumn(isStaff, "read_sequence"),
		"remindedSequence": buildSideColumn(isStaff, "reminded_sequence"),
		"isStaff":          isStaff,
		"cutoff":           s.clock.Now().Add(-reminderDelay),
	})
}

func formatReminderTitle(conversation Conversation, isStaff bool) string {
	senderName := "center management"
	if isStaff {
		senderName = conversation.PartnerName
	}
	if unreadCount := conversation.GetSide(isStaff).UnreadCount; unreadCount > 1 {
		return fmt.Sprintf("%d new messages from %s", unreadCount, senderName)
	}
	return "New message from " + senderName
}
