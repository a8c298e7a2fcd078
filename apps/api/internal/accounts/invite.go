package accounts

import (
	"context"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"loggia/api/internal/auth"
	"loggia/api/internal/centers"
	"loggia/api/internal/platform/access"
	"loggia/api/internal/platform/apierror"
)

var (
	errInviteAccepted = apierror.Conflict("invite_accepted", "This person has already accepted their invite")
	errUserInactive   = apierror.Conflict("user_inactive", "Reactivate this person to invite them again")
)

// NewUser describes a user who has no password yet.
type NewUser struct {
	CenterID    uuid.UUID
	Email       string
	DisplayName string
	Role        access.Role
	PartnerID   *uuid.UUID
	Active      bool
}

// CreateUser stores a member of one center without inviting them, and returns the id.
func CreateUser(tx *gorm.DB, input NewUser) (uuid.UUID, error) {
	user := auth.User{
		Email:        strings.ToLower(input.Email),
		DisplayName:  input.DisplayName,
		Role:         input.Role,
		PartnerID:    input.PartnerID,
		Active:       input.Active,
		PushEnabled:  true,
		EmailEnabled: true,
	}
	if err := tx.Create(&user).Error; err != nil {
		return uuid.Nil, translateUserError(err)
	}
	if err := tx.Create(&centers.Membership{UserID: user.ID, CenterID: input.CenterID}).Error; err != nil {
		return uuid.Nil, fmt.Errorf("create membership of user %s: %w", user.ID, err)
	}
	return user.ID, nil
}

// InviteUser creates a user and returns the id. An inactive user gets the invite on activation.
func (s *Service) InviteUser(ctx context.Context, tx *gorm.DB, input NewUser) (uuid.UUID, error) {
	userID, err := CreateUser(tx, input)
	if err != nil || !input.Active {
		return userID, err
	}
	return userID, s.sendRequest(ctx, tx, userID, PurposeInvite)
}

// IssueInviteCode replaces the invite of userID and returns its code instead of mailing it.
func IssueInviteCode(tx *gorm.DB, userID uuid.UUID, now time.Time) (string, error) {
	requestID, err := createRequest(tx, userID, PurposeInvite)
	if err != nil {
		return "", err
	}
	return issueCode(tx, requestID, PurposeInvite, now)
}

// ResendInvite mails a new invite and revokes the earlier one.
func (s *Service) ResendInvite(ctx context.Context, principal access.Principal, centerID, userID uuid.UUID) error {
	return s.changeManagedUser(ctx, principal, centerID, userID, func(ctx context.Context, tx *gorm.DB, user auth.User) error {
		if user.PasswordHash != nil {
			return errInviteAccepted
		}
		if !user.Active {
			return errUserInactive
		}
		return s.sendRequest(ctx, tx, user.ID, PurposeInvite)
	})
}

// RevokeInvite makes the pending invite unusable. Repeating it changes nothing.
func (s *Service) RevokeInvite(ctx context.Context, principal access.Principal, centerID, userID uuid.UUID) error {
	return s.changeManagedUser(ctx, principal, centerID, userID, func(_ context.Context, tx *gorm.DB, user auth.User) error {
		if user.PasswordHash != nil {
			return errInviteAccepted
		}
		return revokeRequests(tx, user.ID)
	})
}

// createRequest stores a pending request. An invite replaces the earlier one; a reset does not,
// because anyone can ask for it and could otherwise revoke the link that the user is about to open.
func createRequest(tx *gorm.DB, userID uuid.UUID, purpose Purpose) (uuid.UUID, error) {
	if purpose == PurposeInvite {
		if err := revokeRequests(tx, userID); err != nil {
			return uuid.Nil, err
		}
	}
	request := passwordRequest{UserID: userID, Purpose: purpose, Status: requestPending}
	if err := tx.Create(&request).Error; err != nil {
		return uuid.Nil, fmt.Errorf("create %s of user %s: %w", purpose, userID, err)
	}
	return request.ID, nil
}

func revokeRequests(tx *gorm.DB, userID uuid.UUID) error {
	err := tx.Model(&passwordRequest{}).Where("user_id = ? AND status = ?", userID, requestPending).Update("status", requestRevoked).Error
	if err != nil {
		return fmt.Errorf("revoke password requests of user %s: %w", userID, err)
	}
	return nil
}
