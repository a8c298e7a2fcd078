package tickets

import (
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"loggia/api/internal/employees"
	"loggia/api/internal/platform/apierror"
	"loggia/api/internal/platform/database"
)

// lockAssignee keeps an active employee from being deactivated until tx ends. A nil employeeID gives nil.
func lockAssignee(tx *gorm.DB, centerID uuid.UUID, employeeID *uuid.UUID) (*employees.Employee, error) {
	if employeeID == nil {
		return nil, nil
	}
	var employee employees.Employee
	if err := database.LockForShare(tx).Where("id = ? AND center_id = ?", employeeID, centerID).Take(&employee).Error; err != nil {
		return nil, fmt.Errorf("lock employee %s: %w", employeeID, err)
	}
	if !employee.Active {
		return nil, apierror.InvalidField("assigneeEmployeeId", "This employee has been deactivated. Choose someone else.")
	}
	return &employee, nil
}

// lockTicket locks ticketID among the tickets that scope selects and requires one of allowedStatuses.
func lockTicket(scope *gorm.DB, ticketID uuid.UUID, allowedStatuses ...Status) (Ticket, error) {
	ticket, err := findTicket(database.LockForUpdate(scope), ticketID)
	if err != nil {
		return Ticket{}, err
	}
	if !slices.Contains(allowedStatuses, ticket.Status) {
		return Ticket{}, newTransitionError(ticketRefusalTitles[ticket.Status])
	}
	return ticket, nil
}

// lockTickets locks the tickets that scope selects, in the order of their ids.
func lockTickets(scope *gorm.DB) ([]Ticket, error) {
	var tickets []Ticket
	if err := selectTickets(database.LockForUpdate(scope)).Order("id").Find(&tickets).Error; err != nil {
		return nil, fmt.Errorf("lock tickets: %w", err)
	}
	return tickets, nil
}

// lockTask locks the ticket of a task and then the task. The ticket is nil for a task without one.
func lockTask(tx *gorm.DB, centerID, taskID uuid.UUID) (Task, *Ticket, error) {
	// The subquery needs no lock, because ticket_id never changes.
	tickets, err := lockTickets(tx.Where("id = (SELECT ticket_id FROM tasks WHERE id = ? AND center_id = ?)", taskID, centerID))
	if err != nil {
		return Task{}, nil, err
	}
	task, err := findTask(database.LockForUpdate(tx), centerID, taskID)
	if err != nil || len(tickets) == 0 {
		return task, nil, err
	}
	return task, &tickets[0], nil
}
