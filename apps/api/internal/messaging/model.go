// Package messaging manages the conversation between each partner and its center's staff.
package messaging

import (
	"time"

	"github.com/google/uuid"

	"loggia/api/internal/media"
)

// MediaRecordType attaches the images of messages to their conversation.
const MediaRecordType media.RecordType = "conversation"

// Conversation is the message thread of one partner.
type Conversation struct {
	ID              uuid.UUID `gorm:"default:gen_random_uuid()"`
	CenterID        uuid.UUID
	PartnerID       uuid.UUID
	PartnerName     string `gorm:"->"`
	PartnerArchived bool   `gorm:"->"`
	LastSequence    int64
	LastMessageAt   *time.Time
	LastMessage     *Message `gorm:"-"`
	Staff           Side     `gorm:"embedded;embeddedPrefix:staff_"`
	Partner         Side     `gorm:"embedded;embeddedPrefix:partner_"`
}

// Side is the read state that all staff, or all users of the partner, share.
type Side struct {
	UnreadCount  int
	ReadSequence int64
	// RemindedSequence is the latest message that a reminder to this side has covered.
	RemindedSequence int64
}

// GetSide returns the staff's or the partner's read state.
func (c *Conversation) GetSide(isStaff bool) *Side {
	if isStaff {
		return &c.Staff
	}
	return &c.Partner
}

// Message has text, an image or both. The sequences of a conversation start at 1 and have no gaps.
type Message struct {
	ID             uuid.UUID `gorm:"default:gen_random_uuid()"`
	ConversationID uuid.UUID
	Sequence       int64
	// ClientID is the sender's idempotency key.
	ClientID   *uuid.UUID
	SenderID   uuid.UUID
	SenderName string `gorm:"->"`
	FromStaff  bool
	Text       string
	ImageKey   *uuid.UUID
	SentAt     time.Time
}
