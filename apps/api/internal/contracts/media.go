package contracts

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"loggia/api/internal/media"
	"loggia/api/internal/platform/access"
)

// The record types whose documents this package authorizes.
const (
	ContractRecordType media.RecordType = "contract"
	RetrofitRecordType media.RecordType = "retrofit"
)

// CanReadContractDocuments is the media.ReadCheck of ContractRecordType.
func (s *Service) CanReadContractDocuments(ctx context.Context, principal access.Principal, contractID uuid.UUID) (bool, error) {
	return s.canManageContract(ctx, principal, "id = ?", contractID)
}

// CanReadRetrofitFiles is the media.ReadCheck of RetrofitRecordType.
func (s *Service) CanReadRetrofitFiles(ctx context.Context, principal access.Principal, retrofitID uuid.UUID) (bool, error) {
	return s.canManageContract(ctx, principal, "id = (SELECT contract_id FROM retrofits WHERE retrofits.id = ?)", retrofitID)
}

// canManageContract reports whether principal administers the contract that condition selects by recordID.
func (s *Service) canManageContract(ctx context.Context, principal access.Principal, condition string, recordID uuid.UUID) (bool, error) {
	if !principal.IsAdmin() {
		return false, nil
	}
	var rowCount int64
	err := s.db.WithContext(ctx).Model(&Contract{}).Where("center_id IN ?", principal.GetCenterIDs()).
		Where(condition, recordID).Count(&rowCount).Error
	if err != nil {
		return false, fmt.Errorf("check contract scope of record %s: %w", recordID, err)
	}
	return rowCount > 0, nil
}
