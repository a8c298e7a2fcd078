package accounts

import (
	"context"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"loggia/api/internal/auth"
	"loggia/api/internal/platform/access"
	"loggia/api/internal/platform/apierror"
	"loggia/api/internal/platform/convert"
)

// ProfilePatch holds a user's changes to the own account; a nil field stays unchanged.
type ProfilePatch struct {
	DisplayName  *string
	EmailEnabled *bool
	PushEnabled  *bool
}

// UserPatch holds an administrator's changes to a staff account; a nil field stays unchanged.
type UserPatch struct {
	DisplayName *string
	Email       *string
	Role        *access.Role
	Active      *bool
}

// UpdateProfile applies patch.
func (s *Service) UpdateProfile(ctx context.Context, userID uuid.UUID, patch ProfilePatch) error {
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		user, err := auth.LockUser(tx.Where("active = true"), userID)
		if err != nil {
			return err
		}
		if err := s.renameUser(tx, user, patch.DisplayName); err != nil {
			return err
		}
		return updateUserColumns(tx, userID, map[string]any{
			"email_enabled": convert.GetOrDefault(patch.EmailEnabled, user.EmailEnabled),
			"push_enabled":  convert.GetOrDefault(patch.PushEnabled, user.PushEnabled),
		})
	})
}

// UpdateUser applies the fields of patch that differ from user. For a user of other centers it
// refuses a new e-mail, role or active flag, and keeps the display name that those centers see.
func (s *Service) UpdateUser(ctx context.Context, tx *gorm.DB, user LockedUser, patch UserPatch) error {
	changesEmail := patch.Email != nil && !strings.EqualFold(*patch.Email, user.Email)
	changesRole := patch.Role != nil && *patch.Role != user.Role
	isActive := convert.GetOrDefault(patch.Active, user.Active)
	if user.hasOtherCenters {
		if changesEmail || changesRole || isActive != user.Active {
			return errOtherCenter
		}
		return nil
	}

	if err := s.renameUser(tx, user.User, patch.DisplayName); err != nil {
		return err
	}
	if changesEmail {
		if err := s.changeEmail(ctx, tx, user.User, *patch.Email); err != nil {
			return err
		}
	}
	if changesRole {
		if err := changeRole(tx, user.User, *patch.Role); err != nil {
			return err
		}
	}
	if isActive {
		return s.reactivateLockedUser(ctx, tx, user.User)
	}
	return s.deactivateLockedUser(ctx, tx, user.User)
}

func (s *Service) renameUser(tx *gorm.DB, user auth.User, displayName *string) error {
	if displayName == nil || *displayName == user.DisplayName {
		return nil
	}
	if err := updateUserColumns(tx, user.ID, map[string]any{"display_name": *displayName}); err != nil {
		return err
	}
	return s.staffRecords.SetName(tx, user.ID, *displayName)
}

// changeEmail corrects the address of an unaccepted invite, which revokes the link sent to the previous one.
func (s *Service) changeEmail(ctx context.Context, tx *gorm.DB, user auth.User, email string) error {
	if user.PasswordHash != nil {
		return apierror.InvalidField("email", "The e-mail can't be changed once the invite is accepted.")
	}
	if err := updateUserColumns(tx, user.ID, map[string]any{"email": strings.ToLower(email)}); err != nil || !user.Active {
		return err
	}
	return s.sendRequest(ctx, tx, user.ID, PurposeInvite)
}

func changeRole(tx *gorm.DB, user auth.User, role access.Role) error {
	if err := checkOtherAdminRemains(tx, user); err != nil {
		return err
	}
	return updateUserColumns(tx, user.ID, map[string]any{"role": role})
}
