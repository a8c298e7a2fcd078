package messaging

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"loggia/api/internal/platform/access"
	"loggia/api/internal/platform/apierror"
	"loggia/api/internal/platform/convert"
)

var errMissingPermission = apierror.Forbidden()

const participantsQuery = `
	SELECT id AS user_id, false AS is_staff FROM users WHERE partner_id = @PartnerID AND active
	UNION ALL
	SELECT user_id, true FROM center_memberships JOIN users ON users.id = user_id
	WHERE center_id = @CenterID AND active AND user_id = ANY (ARRAY(
		SELECT id FROM users WHERE role = 'admin'
		UNION ALL
		SELECT user_id FROM employees WHERE center_id = @CenterID AND can_answer_messages))`

type participant struct {
	UserID  uuid.UUID
	IsStaff bool
}

type participantList []participant

// listParticipants returns the users who may read conversation now.
func listParticipants(tx *gorm.DB, conversation Conversation) (participantList, error) {
	var participants participantList
	if err := tx.Raw(participantsQuery, conversation).Find(&participants).Error; err != nil {
		return nil, fmt.Errorf("list participants of conversation %s: %w", conversation.ID, err)
	}
	return participants, nil
}

func (l participantList) getUserIDs() []uuid.UUID {
	return convert.MapSlice(l, func(member participant) uuid.UUID { return member.UserID })
}

func (l participantList) getSideUserIDs(isStaff bool) []uuid.UUID {
	var userIDs []uuid.UUID
	for _, member := range l {
		if member.IsStaff == isStaff {
			userIDs = append(userIDs, member.UserID)
		}
	}
	return userIDs
}

// CanReadConversation is the media.ReadCheck of MediaRecordType.
func (s *Service) CanReadConversation(ctx context.Context, principal access.Principal, conversationID uuid.UUID) (bool, error) {
	_, err := findConversation(s.db.WithContext(ctx), principal, conversationID)
	if errors.Is(err, gorm.ErrRecordNotFound) || errors.Is(err, errMissingPermission) {
		return false, nil
	}
	return err == nil, err
}

func findConversation(db *gorm.DB, principal access.Principal, conversationID uuid.UUID) (Conversation, error) {
	return takeConversation(db.Where("conversations.id = ?", conversationID), principal)
}

// takeConversation returns the conversation that query selects, provided that principal may use it.
func takeConversation(query *gorm.DB, principal access.Principal) (Conversation, error) {
	var conversation Conversation
	if err := filterByScope(selectConversations(query), principal).Take(&conversation).Error; err != nil {
		return Conversation{}, fmt.Errorf("get conversation: %w", err)
	}
	if !hasPermission(principal, conversation.CenterID) {
		return Conversation{}, errMissingPermission
	}
	return conversation, nil
}

func filterByScope(query *gorm.DB, principal access.Principal) *gorm.DB {
	if principal.IsPartner() {
		return query.Where("conversations.partner_id = ?", principal.PartnerID)
	}
	return query.Where("conversations.center_id IN ?", principal.GetCenterIDs())
}

func hasPermission(principal access.Principal, centerID uuid.UUID) bool {
	return principal.IsPartner() || principal.GetCenter(centerID).CanAnswerMessages
}
