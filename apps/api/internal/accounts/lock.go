package accounts

import (
	"context"
	"fmt"
	"net/http"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"loggia/api/internal/auth"
	"loggia/api/internal/centers"
	"loggia/api/internal/platform/access"
	"loggia/api/internal/platform/apierror"
	"loggia/api/internal/platform/database"
)

var errOtherCenter = apierror.New(http.StatusForbidden, "forbidden",
	"This person also belongs to a center that you don't manage. Ask an administrator of all their centers.")

// LockedUser is a user whom an administrator's transaction has locked.
type LockedUser struct {
	auth.User
	// hasOtherCenters is true when the user belongs to a center outside the administrator's scope.
	hasOtherCenters bool
}

// LockManagedUser locks the centers of principal and then a user of centerID. The center locks serialize
// the changes that could otherwise leave a center without an administrator.
func LockManagedUser(tx *gorm.DB, principal access.Principal, centerID, userID uuid.UUID) (LockedUser, error) {
	if err := centers.LockCenters(tx, principal.GetCenterIDs()...); err != nil {
		return LockedUser{}, err
	}
	user, err := auth.LockUser(selectMembers(tx, centerID), userID)
	if err != nil {
		return LockedUser{}, err
	}
	var otherCenterCount int64
	err = tx.Model(&centers.Membership{}).
		Where("user_id = ? AND center_id NOT IN ?", userID, principal.GetCenterIDs()).Count(&otherCenterCount).Error
	if err != nil {
		return LockedUser{}, fmt.Errorf("count other centers of user %s: %w", userID, err)
	}
	return LockedUser{User: user, hasOtherCenters: otherCenterCount > 0}, nil
}

// changeManagedUser runs change in a transaction, provided that principal administers every center of the user.
func (s *Service) changeManagedUser(ctx context.Context, principal access.Principal, centerID, userID uuid.UUID, change func(context.Context, *gorm.DB, auth.User) error) error {
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		user, err := LockManagedUser(tx, principal, centerID, userID)
		if err != nil {
			return err
		}
		if user.hasOtherCenters {
			return errOtherCenter
		}
		return change(ctx, tx, user.User)
	})
}

func updateUserColumns(tx *gorm.DB, userID uuid.UUID, columns map[string]any) error {
	return translateUserError(tx.Model(&auth.User{ID: userID}).Updates(columns).Error)
}

// translateUserError reports a duplicate e-mail at its field.
func translateUserError(err error) error {
	if database.IsConstraintViolation(err, "users_email_key") {
		return apierror.InvalidField("email", "An account with this e-mail already exists.")
	}
	if err != nil {
		return fmt.Errorf("write user: %w", err)
	}
	return nil
}
