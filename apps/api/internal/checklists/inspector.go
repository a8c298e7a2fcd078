package checklists

import (
	"context"
	"fmt"
	"net/http"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"loggia/api/internal/employees"
	"loggia/api/internal/platform/access"
	"loggia/api/internal/platform/apierror"
	"loggia/api/internal/platform/database"
)

var errOtherInspector = apierror.New(http.StatusForbidden, "forbidden", "Someone else is running this checklist")

// ReleaseUserWork clears the inspector of the unfinished checklists of userID where the user's employee row is
// inactive, and keeps their results. tx must have deactivated those rows, which excludes lockForInspector.
func (s *Service) ReleaseUserWork(ctx context.Context, tx *gorm.DB, userID uuid.UUID) error {
	err := tx.WithContext(ctx).Model(&Checklist{}).Where("inspector_id = ? AND status <> ?", userID, StatusCompleted).
		Where("center_id IN (SELECT center_id FROM employees WHERE user_id = ? AND NOT active)", userID).
		Update("inspector_id", nil).Error
	if err != nil {
		return fmt.Errorf("release checklists of user %s: %w", userID, err)
	}
	return nil
}

// lockForInspector locks an unfinished checklist that principal may run. If it has no inspector,
// the returned InspectorID is that of principal, who cannot be deactivated until tx ends.
func lockForInspector(tx *gorm.DB, principal access.Principal, centerID, checklistID uuid.UUID) (Checklist, error) {
	var employee employees.Employee
	if err := database.LockForShare(tx).Where("user_id = ? AND center_id = ?", principal.UserID, centerID).Take(&employee).Error; err != nil {
		return Checklist{}, fmt.Errorf("lock employee of user %s: %w", principal.UserID, err)
	}
	if !employee.Active {
		return Checklist{}, apierror.AccountDeactivated()
	}
	checklist, err := lockUnfinishedChecklist(tx, centerID, checklistID)
	if err != nil {
		return Checklist{}, err
	}
	if checklist.InspectorID == nil {
		checklist.InspectorID = &principal.UserID
	}
	if *checklist.InspectorID != principal.UserID && !principal.IsAdmin() {
		return Checklist{}, errOtherInspector
	}
	return checklist, nil
}
