package main

import (
	"context"
	"time"

	"gorm.io/gorm"

	"loggia/api/internal/auth"
	"loggia/api/internal/messaging"
	"loggia/api/internal/partners"
)

// messageSample is sent by a member of staff, or by the store's user when staff is nil.
type messageSample struct {
	staff  *auth.User
	sentAt time.Time
	text   string
}

// conversationSample ends with unreadCount unread messages from one side.
type conversationSample struct {
	store       store
	unreadCount int
	messages    []messageSample
}

// seedMessages gives every partner its conversation, and the first four a history.
func seedMessages(ctx context.Context, tx *gorm.DB, data *sampleData) error {
	var allPartners []partners.Partner
	if err := tx.Find(&allPartners).Error; err != nil {
		return err
	}
	for _, partner := range allPartners {
		if err := messaging.CreateConversation(ctx, tx, partner.CenterID, partner.ID); err != nil {
			return err
		}
	}
	for _, sample := range buildConversationSamples(data) {
		if err := createSampleMessages(tx, sample); err != nil {
			return err
		}
	}
	return nil
}

func createSampleMessages(tx *gorm.DB, sample conversationSample) error {
	var conversation messaging.Conversation
	if err := tx.Where("partner_id = ?", sample.store.partner.ID).Take(&conversation).Error; err != nil {
		return err
	}
	messages := make([]messaging.Message, len(sample.messages))
	for index, entry := range sample.messages {
		messages[index] = messaging.Message{
			ConversationID: conversation.ID, Sequence: int64(index + 1), SenderID: sample.store.user.ID, Text: entry.text, SentAt: entry.sentAt,
		}
		if entry.staff != nil {
			messages[index].SenderID, messages[index].FromStaff = entry.staff.ID, true
		}
	}
	if err := tx.Create(&messages).Error; err != nil {
		return err
	}

	last := messages[len(messages)-1]
	conversation.LastSequence, conversation.LastMessageAt = last.Sequence, &last.SentAt
	conversation.GetSide(last.FromStaff).ReadSequence = last.Sequence
	*conversation.GetSide(!last.FromStaff) = messaging.Side{
		UnreadCount: sample.unreadCount, ReadSequence: last.Sequence - int64(sample.unreadCount), RemindedSequence: last.Sequence,
	}
	return tx.Updates(&conversation).Error
}

func buildConversationSamples(data *sampleData) []conversationSample {
	manager, leasingManager, technician := &data.admins[0].user, &data.admins[1].user, &data.employees[0].user
	return []conversationSample{
		{store: data.stores[0], unreadCount: 2, messages: []messageSample{
			{nil, data.getLocalTime(-6, 11, 14), "Good morning! We have an author signing next month. Could we put a small table outside the store?"},
			{manager, data.getLocalTime(-6, 11, 40), "Of course. Keep 2 m of the walkway clear, and tell us the date so that we can lend you queue posts."},
			{nil, data.getLocalTime(-6, 11, 43), "Wonderful, I'll confirm it this week."},
			{leasingManager, data.getLocalTime(-2, 16, 20), "Hi Ana, your lease is up for renewal soon. Do you have half an hour next week?"},
			{nil, data.getLocalTime(-2, 17, 5), "Any morning before we open works for me."},
			{nil, data.now.Add(-34 * time.Minute), "Can we take a delivery at 6 am on Thursday?"},
			{manager, data.now.Add(-31 * time.Minute), "Yes. Use loading bay 2; security will open it from 5:45."},
			{nil, data.now.Add(-30 * time.Minute), "Thank you. It is one van, about 20 boxes."},
			{technician, data.now.Add(-7 * time.Minute), "I'll leave a trolley by the service lift for you."},
			{technician, data.now.Add(-6 * time.Minute), "Could you send the van's plate number for the gate?"},
		}},
		{store: data.stores[1], unreadCount: 2, messages: []messageSample{
			{technician, data.getLocalTime(-3, 9, 10), "Bruno, we clean the grease trap tonight after closing. Please leave the back door clear."},
			{nil, data.getLocalTime(-3, 9, 32), "Will do, thanks for the notice."},
			{nil, data.now.Add(-19 * time.Minute), "We'd like to add four tables on the terrace for the spring."},
			{nil, data.now.Add(-18 * time.Minute), "Do we need a permit, or just your approval?"},
		}},
		{store: data.stores[2], unreadCount: 1, messages: []messageSample{
			{nil, data.getLocalTime(-5, 13, 2), "Two new people start with us next week. How do they get parking cards?"},
			{manager, data.getLocalTime(-5, 13, 25), "They can pick them up at the management office with a photo ID, from 9 to 5."},
			{nil, data.now.Add(-2 * time.Hour), "Could you send a copy of last month's maintenance invoice? Our accountant needs it."},
		}},
		{store: data.stores[3], messages: []messageSample{
			{nil, data.getLocalTime(-1, 10, 48), "Our new sign is ready. When can the installers come?"},
			{manager, data.getLocalTime(-1, 11, 6), "Any night after 9 pm. They should sign in with security at the north entrance."},
			{nil, data.getLocalTime(-1, 11, 9), "Perfect, thank you."},
		}},
	}
}
