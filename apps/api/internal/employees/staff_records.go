package employees

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"loggia/api/internal/centers"
)

// StaffRecords implements accounts.StaffRecords.
type StaffRecords struct{}

// SetName renames every Employee row of userID.
func (StaffRecords) SetName(tx *gorm.DB, userID uuid.UUID, name string) error {
	return updateUserRecords(tx, userID, map[string]any{"full_name": name})
}

// SetActive sets the active flag of every Employee row of userID. A row without a membership becomes inactive.
func (StaffRecords) SetActive(tx *gorm.DB, userID uuid.UUID, isActive bool) error {
	active := gorm.Expr("? AND center_id IN (SELECT center_id FROM center_memberships WHERE user_id = ?)", isActive, userID)
	return updateUserRecords(tx, userID, map[string]any{"active": active})
}

// AnonymizeRecords removes the personal data from every Employee row of userID.
func (StaffRecords) AnonymizeRecords(tx *gorm.DB, userID uuid.UUID, anonymousName string) error {
	return updateUserRecords(tx, userID, map[string]any{"full_name": anonymousName, "position": "", "department": "", "phone": ""})
}

// CopyEmployee implements centers.CopyEmployeeFunc. It reactivates the row of an earlier membership.
func CopyEmployee(tx *gorm.DB, membership centers.Membership, sourceCenterIDs []uuid.UUID) (uuid.UUID, error) {
	var source Employee
	err := tx.Where("user_id = ? AND center_id IN ? AND active", membership.UserID, sourceCenterIDs).Order("created_at").Take(&source).Error
	if err != nil {
		return uuid.Nil, fmt.Errorf("get employee of user %s: %w", membership.UserID, err)
	}
	employee := Employee{
		CenterID:   membership.CenterID,
		UserID:     membership.UserID,
		FullName:   source.FullName,
		Position:   source.Position,
		Department: source.Department,
		Phone:      source.Phone,
		Active:     source.Active,
	}
	reactivation := clause.OnConflict{OnConstraint: "employees_user_id_key", DoUpdates: clause.AssignmentColumns([]string{"active"})}
	err = insertEmployee(tx.Clauses(reactivation), &employee)
	return employee.ID, err
}

// updateUserRecords increments version, so that an open edit form cannot undo the change.
func updateUserRecords(tx *gorm.DB, userID uuid.UUID, columns map[string]any) error {
	columns["version"] = gorm.Expr("version + 1")
	if err := tx.Model(&Employee{}).Where("user_id = ?", userID).Updates(columns).Error; err != nil {
		return fmt.Errorf("update employees of user %s: %w", userID, err)
	}
	return nil
}
