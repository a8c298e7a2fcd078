package centers

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"loggia/api/internal/platform/access"
	"loggia/api/internal/platform/database"
	"loggia/api/internal/platform/pagination"
)

// Administrator is an active administrator of one of the caller's centers.
type Administrator struct {
	DisplayName string
	Email       string
	// HasAccess is true for a member of the center that the request names.
	HasAccess bool
	// Removable is true for a member who has another center, and none outside the caller's.
	Removable bool
	UserID    uuid.UUID
}

var administratorKeyset = pagination.NewKeyset("display_name", "id", pagination.Ascending,
	func(administrator Administrator) (string, uuid.UUID) {
		return administrator.DisplayName, administrator.UserID
	})

// ListAdministrators returns a page of the administrators who share a center with principal, by name.
func (s *Service) ListAdministrators(ctx context.Context, principal access.Principal, centerID uuid.UUID, request pagination.Request) (pagination.Page[Administrator], error) {
	query := selectAdministrators(s.db.WithContext(ctx), principal).Select("id AS user_id, display_name, email, has_access, has_access AND is_shared AS removable").
		Joins(`CROSS JOIN LATERAL (SELECT bool_or(center_id = ?) AS has_access, count(*) > 1 AND bool_and(center_id IN ?) AS is_shared
			FROM center_memberships WHERE user_id = users.id) AS memberships`, centerID, principal.GetCenterIDs())
	return pagination.FindPage(query, administratorKeyset, request)
}

// AddAdministrator gives an administrator who shares a center with principal access to centerID. Repeating it changes nothing.
func (s *Service) AddAdministrator(ctx context.Context, principal access.Principal, centerID, userID uuid.UUID) error {
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		_, err := s.createAdminMembership(tx, principal, Membership{UserID: userID, CenterID: centerID})
		return err
	})
}

// createAdminMembership returns the id of the new Employee row, or nil when the membership existed.
// Locking the user orders it against a concurrent deactivation or change of role.
func (s *Service) createAdminMembership(tx *gorm.DB, principal access.Principal, membership Membership) (*uuid.UUID, error) {
	err := database.LockForUpdate(selectAdministrators(tx, principal)).Where("id = ?", membership.UserID).Take(&Administrator{}).Error
	if err != nil {
		return nil, fmt.Errorf("lock administrator %s: %w", membership.UserID, err)
	}
	result := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&membership)
	if result.Error != nil || result.RowsAffected == 0 {
		return nil, result.Error
	}
	employeeID, err := s.copyEmployee(tx, membership, principal.GetCenterIDs())
	return &employeeID, err
}

func selectAdministrators(db *gorm.DB, principal access.Principal) *gorm.DB {
	return db.Table("users").Where("role = ? AND active AND id IN (SELECT user_id FROM center_memberships WHERE center_id IN ?)",
		access.RoleAdmin, principal.GetCenterIDs())
}
