package tickets

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"loggia/api/internal/employees"
	"loggia/api/internal/platform/database"
)

// ReleaseUserWork makes the open tasks of the inactive employee rows of userID pending and unassigned,
// and their tickets StatusAssigned.
func (s *Service) ReleaseUserWork(ctx context.Context, tx *gorm.DB, userID uuid.UUID) error {
	tx = tx.WithContext(ctx)
	// This lock excludes lockAssignee, so no task can be assigned to the user from here on.
	var employeeIDs []uuid.UUID
	err := database.LockForUpdate(tx).Model(&employees.Employee{}).Where("user_id = ? AND NOT active", userID).Order("id").Pluck("id", &employeeIDs).Error
	if err != nil {
		return fmt.Errorf("lock employees of user %s: %w", userID, err)
	}
	tickets, err := lockTickets(tx.Where("id IN (?)", filterOpenTasks(tx, employeeIDs).Select("ticket_id")))
	if err != nil {
		return err
	}

	var releasedTaskIDs []uuid.UUID
	err = tx.Raw(`
		UPDATE tasks SET status = ?, assignee_employee_id = NULL, version = version + 1
		WHERE assignee_employee_id IN ? AND status IN ?
		RETURNING id`, TaskPending, employeeIDs, openTaskStatuses).Find(&releasedTaskIDs).Error
	if err != nil {
		return fmt.Errorf("release tasks of user %s: %w", userID, err)
	}
	// A task can have been finished or reassigned during the wait for the lock on its ticket.
	tickets = slices.DeleteFunc(tickets, func(ticket Ticket) bool {
		return ticket.TaskID == nil || !slices.Contains(releasedTaskIDs, *ticket.TaskID)
	})
	return s.applyTransition(ctx, tx, transition{status: StatusAssigned, action: ActionUnassigned}, tickets...)
}

// CountOpenTasks returns the number of open tasks of each of employeeIDs that has any.
func (s *Service) CountOpenTasks(ctx context.Context, tx *gorm.DB, employeeIDs []uuid.UUID) (map[uuid.UUID]int, error) {
	var rows []struct {
		AssigneeEmployeeID uuid.UUID
		TaskCount          int
	}
	err := filterOpenTasks(tx.WithContext(ctx), employeeIDs).
		Select("assignee_employee_id, count(*) AS task_count").Group("assignee_employee_id").Find(&rows).Error
	if err != nil {
		return nil, fmt.Errorf("count open tasks of %d employees: %w", len(employeeIDs), err)
	}
	countsByEmployeeID := make(map[uuid.UUID]int, len(rows))
	for _, row := range rows {
		countsByEmployeeID[row.AssigneeEmployeeID] = row.TaskCount
	}
	return countsByEmployeeID, nil
}

func filterOpenTasks(db *gorm.DB, employeeIDs []uuid.UUID) *gorm.DB {
	return db.Table("tasks").Where("assignee_employee_id IN ? AND status IN ?", employeeIDs, openTaskStatuses)
}
