package accounts

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"loggia/api/internal/auth"
	"loggia/api/internal/platform/access"
	"loggia/api/internal/platform/apierror"
)

// ErrPartnerArchived refuses to give an archived partner a user.
var ErrPartnerArchived = apierror.Conflict("partner_archived", "This partner is archived. Restore it first.")

// DeactivateUser refuses the user's next request and releases the user's work. Repeating it changes nothing.
func (s *Service) DeactivateUser(ctx context.Context, principal access.Principal, centerID, userID uuid.UUID) error {
	return s.changeManagedUser(ctx, principal, centerID, userID, s.deactivateLockedUser)
}

// ReactivateUser lets the user sign in again, and invites one who has no password. Repeating it changes nothing.
func (s *Service) ReactivateUser(ctx context.Context, principal access.Principal, centerID, userID uuid.UUID) error {
	return s.changeManagedUser(ctx, principal, centerID, userID, s.reactivateLockedUser)
}

// DeactivatePartnerUsers deactivates every user of partnerID. tx must hold the locks on the center and the partner.
func (s *Service) DeactivatePartnerUsers(ctx context.Context, tx *gorm.DB, partnerID uuid.UUID) error {
	var users []auth.User
	if err := tx.Where("partner_id = ?", partnerID).Order("id").Find(&users).Error; err != nil {
		return fmt.Errorf("list users of partner %s: %w", partnerID, err)
	}
	for _, user := range users {
		if err := s.deactivateLockedUser(ctx, tx, user); err != nil {
			return err
		}
	}
	return nil
}

// deactivateLockedUser makes the user's refresh tokens permanently unusable. Their rows stay until
// reactivation, so that a refresh can answer account_deactivated and the app can explain the sign-out.
func (s *Service) deactivateLockedUser(ctx context.Context, tx *gorm.DB, user auth.User) error {
	if !user.Active {
		return nil
	}
	if err := checkOtherAdminRemains(tx, user); err != nil {
		return err
	}
	if err := s.setActive(tx, user.ID, false); err != nil {
		return err
	}
	if err := s.runDeactivationHooks(ctx, tx, user.ID); err != nil {
		return err
	}
	return revokeRequests(tx, user.ID)
}

func (s *Service) runDeactivationHooks(ctx context.Context, tx *gorm.DB, userID uuid.UUID) error {
	for _, runHook := range s.deactivationHooks {
		if err := runHook(ctx, tx, userID); err != nil {
			return err
		}
	}
	return nil
}

func (s *Service) reactivateLockedUser(ctx context.Context, tx *gorm.DB, user auth.User) error {
	if user.Active {
		return nil
	}
	var archivedCount int64
	if err := tx.Table("partners").Where("id = ? AND archived", user.PartnerID).Count(&archivedCount).Error; err != nil {
		return fmt.Errorf("read partner of user %s: %w", user.ID, err)
	}
	if archivedCount > 0 {
		return ErrPartnerArchived
	}
	if err := auth.RevokeSessions(tx, user.ID); err != nil {
		return err
	}
	if err := s.setActive(tx, user.ID, true); err != nil || user.PasswordHash != nil {
		return err
	}
	return s.sendRequest(ctx, tx, user.ID, PurposeInvite)
}

func (s *Service) setActive(tx *gorm.DB, userID uuid.UUID, isActive bool) error {
	if err := updateUserColumns(tx, userID, map[string]any{"active": isActive}); err != nil {
		return err
	}
	return s.staffRecords.SetActive(tx, userID, isActive)
}

// checkOtherAdminRemains refuses when user is the only administrator who can sign in to one of the user's centers
// that scope selects.
func checkOtherAdminRemains(scope *gorm.DB, user auth.User) error {
	if user.Role != access.RoleAdmin {
		return nil
	}
	var centerNames []string
	err := scope.Table("centers").Joins("JOIN center_memberships ON center_id = centers.id AND user_id = ?", user.ID).
		Where(`NOT EXISTS (SELECT FROM center_memberships JOIN users ON users.id = user_id
			WHERE center_id = centers.id AND users.id <> ? AND role = 'admin' AND active AND password_hash IS NOT NULL)`, user.ID).
		Order("name").Pluck("name", &centerNames).Error
	if err != nil {
		return fmt.Errorf("list centers that only user %s administers: %w", user.ID, err)
	}
	if len(centerNames) > 0 {
		return apierror.Conflict("last_administrator", centerNames[0]+" needs at least one active administrator")
	}
	return nil
}
