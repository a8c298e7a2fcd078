package messaging

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"loggia/api/internal/openapi"
	"loggia/api/internal/partners"
	"loggia/api/internal/platform/access"
	"loggia/api/internal/platform/convert"
	"loggia/api/internal/platform/pagination"
)

// activityColumn is the zero time.Time for a conversation without messages.
const activityColumn = "COALESCE(last_message_at, '0001-01-01Z')"

type inboxKey struct {
	LastMessageAt time.Time
	PartnerName   string
	ID            uuid.UUID
}

var inboxKeyset = pagination.Keyset[Conversation, inboxKey]{
	OrderBy: activityColumn + " DESC, partners.company_name, conversations.id",
	GetKey: func(conversation Conversation) inboxKey {
		return inboxKey{convert.GetOrDefault(conversation.LastMessageAt, time.Time{}), conversation.PartnerName, conversation.ID}
	},
	BuildCondition: func(key inboxKey) clause.Expr {
		// Swapping the first operands makes that column descending.
		return gorm.Expr("(?, partners.company_name, conversations.id) > ("+activityColumn+", ?, ?)", key.LastMessageAt, key.PartnerName, key.ID)
	},
}

// ListConversations returns a page of conversations, latest message first. Staff see empty ones only in a search.
func (s *Service) ListConversations(ctx context.Context, principal access.Principal, centerID uuid.UUID, search *string, request pagination.Request) (pagination.Page[Conversation], error) {
	if !hasPermission(principal, centerID) {
		return pagination.Page[Conversation]{}, errMissingPermission
	}
	query := filterByScope(selectConversations(s.filterByCenter(ctx, centerID)), principal)
	if search != nil {
		query = partners.FilterBySearch(s.db, query, centerID, *search).
			Where("last_sequence > 0 OR NOT partners.archived")
	} else if !principal.IsPartner() {
		query = query.Where("last_sequence > 0")
	}
	page, err := pagination.FindPage(query, inboxKeyset, request)
	if err != nil {
		return page, err
	}
	return page, s.loadLastMessages(ctx, page.Items)
}

// GetConversation returns a conversation of centerID.
func (s *Service) GetConversation(ctx context.Context, principal access.Principal, centerID, conversationID uuid.UUID) (Conversation, error) {
	conversation, err := findConversation(s.filterByCenter(ctx, centerID), principal, conversationID)
	if err != nil {
		return Conversation{}, err
	}
	return s.loadLastMessage(ctx, conversation)
}

// GetPartnerConversation returns the conversation with a partner of centerID.
func (s *Service) GetPartnerConversation(ctx context.Context, principal access.Principal, centerID, partnerID uuid.UUID) (Conversation, error) {
	conversation, err := takeConversation(s.filterByCenter(ctx, centerID).Where("conversations.partner_id = ?", partnerID), principal)
	if err != nil {
		return Conversation{}, err
	}
	return s.loadLastMessage(ctx, conversation)
}

// ListMessages returns a page of messages: newest first, or oldest first from afterSequence when it is set.
func (s *Service) ListMessages(ctx context.Context, principal access.Principal, conversationID uuid.UUID, afterSequence *int64, request pagination.Request) (pagination.Page[Message], error) {
	db := s.db.WithContext(ctx)
	if _, err := findConversation(db, principal, conversationID); err != nil {
		return pagination.Page[Message]{}, err
	}
	query, direction := selectMessages(db).Where("conversation_id = ?", conversationID), pagination.Descending
	if afterSequence != nil {
		query, direction = query.Where("sequence > ?", *afterSequence), pagination.Ascending
	}
	keyset := pagination.NewKeyset("sequence", "messages.id", direction, func(message Message) (int64, uuid.UUID) {
		return message.Sequence, message.ID
	})
	return pagination.FindPage(query, keyset, request)
}

// AddHomeCounts sets UnreadMessages.
func (s *Service) AddHomeCounts(ctx context.Context, principal access.Principal, centerID uuid.UUID, counts *openapi.HomeCounts) error {
	if !hasPermission(principal, centerID) {
		return nil
	}
	err := filterByScope(s.filterByCenter(ctx, centerID), principal).Table("conversations").
		Select("COALESCE(sum(?), 0)", buildSideColumn(!principal.IsPartner(), "unread_count")).Scan(&counts.UnreadMessages).Error
	if err != nil {
		return fmt.Errorf("count unread messages in center %s: %w", centerID, err)
	}
	return nil
}

func (s *Service) loadLastMessage(ctx context.Context, conversation Conversation) (Conversation, error) {
	conversations := []Conversation{conversation}
	err := s.loadLastMessages(ctx, conversations)
	return conversations[0], err
}

// loadLastMessages sets LastMessage on the elements of conversations.
func (s *Service) loadLastMessages(ctx context.Context, conversations []Conversation) error {
	if len(conversations) == 0 {
		return nil
	}
	keys := convert.MapSlice(conversations, func(conversation Conversation) []any {
		return []any{conversation.ID, conversation.LastSequence}
	})
	var messages []Message
	if err := selectMessages(s.db.WithContext(ctx)).Where("(conversation_id, sequence) IN ?", keys).Find(&messages).Error; err != nil {
		return fmt.Errorf("list last messages: %w", err)
	}
	for _, message := range messages {
		index := slices.IndexFunc(conversations, func(conversation Conversation) bool { return conversation.ID == message.ConversationID })
		conversations[index].LastMessage = &message
	}
	return nil
}

func (s *Service) filterByCenter(ctx context.Context, centerID uuid.UUID) *gorm.DB {
	return s.db.WithContext(ctx).Where("conversations.center_id = ?", centerID)
}

func selectConversations(db *gorm.DB) *gorm.DB {
	return db.Model(&Conversation{}).
		Select("conversations.*, partners.company_name AS partner_name, partners.archived AS partner_archived").
		Joins("JOIN partners ON partners.id = conversations.partner_id")
}

func selectMessages(db *gorm.DB) *gorm.DB {
	return db.Model(&Message{}).Select("messages.*, (SELECT display_name FROM users WHERE id = sender_id) AS sender_name")
}

// filterUnread keeps the messages of conversation that one side has not read.
func filterUnread(query *gorm.DB, conversation Conversation, isStaff bool) *gorm.DB {
	return query.Where("conversation_id = ? AND sequence > ? AND from_staff <> ?", conversation.ID, conversation.GetSide(isStaff).ReadSequence, isStaff)
}

// buildSideColumn returns the conversations column of a Side field.
func buildSideColumn(isStaff bool, name string) clause.Column {
	if isStaff {
		return clause.Column{Name: "staff_" + name}
	}
	return clause.Column{Name: "partner_" + name}
}
