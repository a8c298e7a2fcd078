package accounts

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

const accountColumns = `users.id, users.email, users.display_name, users.role, CASE
	WHEN NOT users.active THEN 'deactivated'
	WHEN users.password_hash IS NOT NULL THEN 'active'
	WHEN invites.id IS NULL THEN 'invite_revoked'
	WHEN (SELECT max(expires_at) FROM account_codes WHERE request_id = invites.id) <= ? THEN 'invite_expired'
	ELSE 'invited' END AS status`

// GetAccounts returns the accounts of userIDs by id.
func (s *Service) GetAccounts(db *gorm.DB, userIDs ...uuid.UUID) (map[uuid.UUID]Account, error) {
	var accounts []Account
	if err := s.selectAccounts(db).Where("users.id IN ?", userIDs).Find(&accounts).Error; err != nil {
		return nil, fmt.Errorf("get accounts: %w", err)
	}
	accountsByID := make(map[uuid.UUID]Account, len(accounts))
	for _, account := range accounts {
		accountsByID[account.ID] = account
	}
	return accountsByID, nil
}

// ListPartnerAccounts returns the accounts of partnerID by name, without the deleted ones.
func (s *Service) ListPartnerAccounts(db *gorm.DB, partnerID uuid.UUID) ([]Account, error) {
	accounts := []Account{}
	err := s.selectAccounts(db).Joins("JOIN center_memberships ON center_memberships.user_id = users.id").
		Where("users.partner_id = ?", partnerID).Order("users.display_name, users.id").Find(&accounts).Error
	if err != nil {
		return nil, fmt.Errorf("list accounts of partner %s: %w", partnerID, err)
	}
	return accounts, nil
}

func (s *Service) selectAccounts(db *gorm.DB) *gorm.DB {
	return db.Table("users").Select(accountColumns, s.clock.Now()).Joins(`LEFT JOIN password_requests AS invites
		ON invites.user_id = users.id AND invites.purpose = 'invite' AND invites.status = 'pending'`)
}

// selectMembers selects the users of centerID.
func selectMembers(db *gorm.DB, centerID uuid.UUID) *gorm.DB {
	return db.Table("users").Where("EXISTS (SELECT FROM center_memberships WHERE user_id = users.id AND center_id = ?)", centerID)
}
