package main

import (
	"context"
	"errors"

	"gorm.io/gorm"

	"loggia/api/internal/accounts"
	"loggia/api/internal/auth"
	"loggia/api/internal/platform/access"
)

// unusablePasswordHash marks an invite as accepted and matches no password.
const unusablePasswordHash = "!"

// seedAccounts adds an account in every status, none of which is a test login.
func seedAccounts(_ context.Context, tx *gorm.DB, data *sampleData) error {
	if err := seedFormerMembers(tx, data); err != nil {
		return err
	}
	if err := tx.Model(&auth.User{}).Where("password_hash IS NULL").Update("password_hash", unusablePasswordHash).Error; err != nil {
		return err
	}
	leavingUser := data.stores[len(data.stores)-1].user
	if err := tx.Model(&leavingUser).Update("deletion_requested_at", data.getLocalTime(-2, 17, 20)).Error; err != nil {
		return err
	}
	return seedInvites(tx, data)
}

// seedFormerMembers adds a deactivated employee and an archived partner with its archived unit.
func seedFormerMembers(tx *gorm.DB, data *sampleData) error {
	member, err := createStaffMember(tx, data.center.ID, 6,
		staffSample{"rosa.galvan", "Rosa Galván", "Cleaning supervisor", "Operations", access.RoleEmployee, false})
	if err != nil {
		return err
	}
	closedStore, err := createStore(tx, data.center.ID, 40, storeSample{"Vinilo Records", "Esteban Quiroz", "C-9", 36})
	if err != nil {
		return err
	}
	return errors.Join(
		tx.Model(&member.user).Update("active", false).Error,
		tx.Model(&member.employee).Update("active", false).Error,
		tx.Model(&closedStore.user).Update("active", false).Error,
		tx.Model(&closedStore.partner).Update("archived", true).Error,
		tx.Model(&closedStore.premises).Updates(map[string]any{"partner_id": nil, "archived": true}).Error,
	)
}

// seedInvites adds an employee's pending invite and a partner user's expired one.
func seedInvites(tx *gorm.DB, data *sampleData) error {
	member, err := createStaffMember(tx, data.center.ID, 7,
		staffSample{"tomas.leal", "Tomás Leal", "Electrician", "Maintenance", access.RoleEmployee, false})
	if err != nil {
		return err
	}
	if _, err := accounts.IssueInviteCode(tx, member.user.ID, data.getLocalTime(-1, 10, 0)); err != nil {
		return err
	}
	userID, err := accounts.CreateUser(tx, accounts.NewUser{
		CenterID:    data.center.ID,
		Email:       "lucia.montes@loggia.test",
		DisplayName: "Lucía Montes",
		Role:        access.RolePartner,
		PartnerID:   &data.stores[0].partner.ID,
		Active:      true,
	})
	if err != nil {
		return err
	}
	_, err = accounts.IssueInviteCode(tx, userID, data.getLocalTime(-12, 10, 0))
	return err
}
