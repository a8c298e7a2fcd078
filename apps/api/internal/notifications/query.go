package notifications

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"loggia/api/internal/openapi"
	"loggia/api/internal/platform/access"
	"loggia/api/internal/platform/apierror"
	"loggia/api/internal/platform/pagination"
)

var notificationKeyset = pagination.NewKeyset("sequence", "id", pagination.Descending,
	func(notification Notification) (int64, uuid.UUID) { return notification.Sequence, notification.ID })

// ListNotifications returns a page of the notifications of principal in centerID, newest first.
func (s *Service) ListNotifications(ctx context.Context, principal access.Principal, centerID uuid.UUID, request pagination.Request) (pagination.Page[Notification], error) {
	return pagination.FindPage(s.selectOwnNotifications(ctx, principal, centerID), notificationKeyset, request)
}

// MarkRead marks the given notifications of principal as read, or all in centerID when ids is nil.
func (s *Service) MarkRead(ctx context.Context, principal access.Principal, centerID uuid.UUID, ids *[]uuid.UUID) error {
	query := s.selectOwnNotifications(ctx, principal, centerID)
	if ids == nil {
		return markRead(query)
	}
	distinctIDs := map[uuid.UUID]bool{}
	for _, id := range *ids {
		distinctIDs[id] = true
	}
	var ownCount int64
	if err := query.Where("id IN ?", *ids).Count(&ownCount).Error; err != nil {
		return fmt.Errorf("count notifications of user %s: %w", principal.UserID, err)
	}
	if int(ownCount) != len(distinctIDs) {
		return apierror.NotFound()
	}
	return markRead(s.selectOwnNotifications(ctx, principal, centerID).Where("id IN ?", *ids))
}

// MarkConversationRead marks the notifications of userIDs about conversationID as read.
func (s *Service) MarkConversationRead(ctx context.Context, tx *gorm.DB, conversationID uuid.UUID, userIDs []uuid.UUID) error {
	return markRead(tx.WithContext(ctx).Model(&Notification{}).
		Where("record_type = 'conversation' AND record_id = ? AND user_id IN ?", conversationID, userIDs))
}

// AddHomeCounts sets UnreadNotifications.
func (s *Service) AddHomeCounts(ctx context.Context, principal access.Principal, centerID uuid.UUID, counts *openapi.HomeCounts) error {
	var unreadCount int64
	if err := s.selectOwnNotifications(ctx, principal, centerID).Where("NOT read").Count(&unreadCount).Error; err != nil {
		return fmt.Errorf("count unread notifications of user %s: %w", principal.UserID, err)
	}
	counts.UnreadNotifications = int(unreadCount)
	return nil
}

func (s *Service) selectOwnNotifications(ctx context.Context, principal access.Principal, centerID uuid.UUID) *gorm.DB {
	return s.db.WithContext(ctx).Model(&Notification{}).Where("user_id = ? AND center_id = ?", principal.UserID, centerID)
}

func markRead(scope *gorm.DB) error {
	if err := scope.Where("NOT read").Update("read", true).Error; err != nil {
		return fmt.Errorf("mark notifications as read: %w", err)
	}
	return nil
}
