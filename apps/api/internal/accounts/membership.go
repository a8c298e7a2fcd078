package accounts

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"loggia/api/internal/auth"
	"loggia/api/internal/centers"
	"loggia/api/internal/platform/access"
	"loggia/api/internal/platform/apierror"
)

var errOnlyCenter = apierror.Conflict("only_center", "This is their only center. Deactivate them under Employees instead.")

// RemoveAdministrator ends the membership of an administrator who has another center, and releases their work in centerID.
func (s *Service) RemoveAdministrator(ctx context.Context, principal access.Principal, centerID, userID uuid.UUID) error {
	return s.changeManagedUser(ctx, principal, centerID, userID, func(ctx context.Context, tx *gorm.DB, user auth.User) error {
		if user.Role != access.RoleAdmin {
			return apierror.NotFound()
		}
		var membershipCount int64
		if err := tx.Model(&centers.Membership{}).Where("user_id = ?", userID).Count(&membershipCount).Error; err != nil {
			return fmt.Errorf("count centers of user %s: %w", userID, err)
		}
		if membershipCount == 1 {
			return errOnlyCenter
		}
		if err := checkOtherAdminRemains(tx.Where("centers.id = ?", centerID), user); err != nil {
			return err
		}
		if err := tx.Delete(&centers.Membership{UserID: userID, CenterID: centerID}).Error; err != nil {
			return fmt.Errorf("delete membership of user %s in center %s: %w", userID, centerID, err)
		}
		if err := s.staffRecords.SetActive(tx, userID, user.Active); err != nil {
			return err
		}
		return s.runDeactivationHooks(ctx, tx, userID)
	})
}
