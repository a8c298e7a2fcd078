package employees

import (
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"loggia/api/internal/accounts"
	"loggia/api/internal/auth"
	"loggia/api/internal/centers"
	"loggia/api/internal/platform/access"
	"loggia/api/internal/platform/database"
)

// FirstAdmin describes a new center and its first administrator.
type FirstAdmin struct {
	Email      string
	Name       string
	CenterName string
	Timezone   string
}

// InviteFirstAdmin creates the center and the administrator, and returns the invite code.
// For an administrator who never accepted an invite it only replaces the code, and isCreated is false.
func InviteFirstAdmin(db *gorm.DB, input FirstAdmin, now time.Time) (code string, isCreated bool, err error) {
	err = db.Transaction(func(tx *gorm.DB) error {
		var user auth.User
		err := database.LockForUpdate(tx).Where("lower(email) = lower(?)", input.Email).Take(&user).Error
		isCreated = errors.Is(err, gorm.ErrRecordNotFound)
		if isCreated {
			user.ID, err = createCenterWithAdmin(tx, input)
		}
		if err != nil {
			return err
		}
		isInvitedAdmin := user.Role == access.RoleAdmin && user.Active && user.PasswordHash == nil
		if !isCreated && !isInvitedAdmin {
			return fmt.Errorf("an account with email %q already exists", input.Email)
		}
		code, err = accounts.IssueInviteCode(tx, user.ID, now)
		return err
	})
	return code, isCreated, err
}

func createCenterWithAdmin(tx *gorm.DB, input FirstAdmin) (uuid.UUID, error) {
	center := centers.Center{Name: input.CenterName, Timezone: input.Timezone}
	if err := tx.Create(&center).Error; err != nil {
		return uuid.Nil, fmt.Errorf("create center: %w", err)
	}
	userID, err := accounts.CreateUser(tx, accounts.NewUser{
		CenterID: center.ID, Email: input.Email, DisplayName: input.Name, Role: access.RoleAdmin, Active: true,
	})
	if err != nil {
		return uuid.Nil, err
	}
	return userID, insertEmployee(tx, &Employee{CenterID: center.ID, UserID: userID, FullName: input.Name, Active: true})
}
