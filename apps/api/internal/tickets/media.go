package tickets

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"loggia/api/internal/media"
	"loggia/api/internal/platform/access"
)

// The record types whose photos this package authorizes.
const (
	TicketRecordType media.RecordType = "ticket"
	TaskRecordType   media.RecordType = "task"
)

// CanReadTicket is the media.ReadCheck of TicketRecordType.
func (s *Service) CanReadTicket(ctx context.Context, principal access.Principal, ticketID uuid.UUID) (bool, error) {
	var rowCount int64
	err := filterByScope(s.db.WithContext(ctx), principal, principal.GetCenterIDs()...).Table("tickets").
		Where("id = ?", ticketID).Count(&rowCount).Error
	if err != nil {
		return false, fmt.Errorf("check scope of ticket %s: %w", ticketID, err)
	}
	return rowCount > 0, nil
}

// CanReadTask is the media.ReadCheck of TaskRecordType.
func (s *Service) CanReadTask(ctx context.Context, principal access.Principal, taskID uuid.UUID) (bool, error) {
	if principal.IsPartner() {
		return false, nil
	}
	var rowCount int64
	err := s.db.WithContext(ctx).Table("tasks").Where("id = ? AND center_id IN ?", taskID, principal.GetCenterIDs()).Count(&rowCount).Error
	if err != nil {
		return false, fmt.Errorf("check scope of task %s: %w", taskID, err)
	}
	return rowCount > 0, nil
}
