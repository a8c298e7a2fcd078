package tickets

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/oapi-codegen/nullable"
	"gorm.io/gorm"

	"loggia/api/internal/employees"
	"loggia/api/internal/platform/access"
	"loggia/api/internal/platform/apierror"
	"loggia/api/internal/platform/convert"
	"loggia/api/internal/platform/database"
	"loggia/api/internal/platform/idempotency"
)

// TaskInput holds the fields of a new task.
type TaskInput struct {
	CenterID uuid.UUID
	// TicketID is the new ticket to convert, if any.
	TicketID           *uuid.UUID
	Type               string
	Title              string
	Description        string
	AssigneeEmployeeID *uuid.UUID
	DueDate            database.Date
	Priority           string
}

// TaskPatch holds the changes to the task at Version; nil and unspecified fields stay unchanged.
type TaskPatch struct {
	Version            int
	Type               *string
	Title              *string
	Description        *string
	DueDate            *database.Date
	Priority           *string
	AssigneeEmployeeID nullable.Nullable[uuid.UUID]
}

// CreateTask stores a pending task and links it to input.TicketID, which becomes StatusAssigned.
func (s *Service) CreateTask(ctx context.Context, principal access.Principal, input TaskInput, idempotencyKey *uuid.UUID) (TaskView, error) {
	var view TaskView
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := database.EnablePlanCache(tx); err != nil {
			return err
		}
		taskID, isReplay, err := idempotency.ClaimKey(tx, idempotency.Request{
			UserID: principal.UserID, Key: idempotencyKey, Operation: "createTask", Fields: input, RecordID: uuid.New(),
		})
		if err != nil {
			return err
		}
		if isReplay {
			view, err = s.loadTaskView(tx, principal, input.CenterID, taskID)
			return err
		}
		view, err = s.insertTask(ctx, tx, principal, taskID, input)
		return err
	})
	return view, err
}

func (s *Service) insertTask(ctx context.Context, tx *gorm.DB, principal access.Principal, taskID uuid.UUID, input TaskInput) (TaskView, error) {
	assignee, err := lockAssignee(tx, input.CenterID, input.AssigneeEmployeeID)
	if err != nil {
		return TaskView{}, err
	}
	var ticket *Ticket
	if input.TicketID != nil {
		locked, err := lockTicket(filterByScope(tx, principal, input.CenterID), *input.TicketID, StatusNew)
		if err != nil {
			return TaskView{}, err
		}
		ticket = &locked
	}

	task := Task{
		ID:          taskID,
		CenterID:    input.CenterID,
		TicketID:    input.TicketID,
		Type:        input.Type,
		Title:       input.Title,
		Description: input.Description,
		DueDate:     input.DueDate,
		Priority:    input.Priority,
		Status:      TaskPending,
		PhotoKeys:   []uuid.UUID{},
		CreatedBy:   principal.UserID,
	}
	setAssignee(&task, assignee)
	if err := tx.Create(&task).Error; err != nil {
		return TaskView{}, fmt.Errorf("insert task %s: %w", taskID, err)
	}
	if err := s.notifyAssignee(ctx, tx, principal, task, assignee); err != nil {
		return TaskView{}, err
	}
	return s.buildTaskView(principal, task, ticket), s.syncTicket(ctx, tx, principal, task, ticket, ActionAssigned)
}

// UpdateTask applies patch to an open task. Removing the assignee makes the task pending again.
func (s *Service) UpdateTask(ctx context.Context, principal access.Principal, centerID, taskID uuid.UUID, patch TaskPatch) (TaskView, error) {
	var view TaskView
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		assignee, err := lockAssignee(tx, centerID, convert.GetNullableOrDefault(patch.AssigneeEmployeeID, nil))
		if err != nil {
			return err
		}
		stored, ticket, err := lockTask(tx, centerID, taskID)
		if err != nil {
			return err
		}
		if !stored.isOpen() {
			return newTransitionError(taskRefusalTitles[stored.Status])
		}
		if err := apierror.CheckVersion(stored.Version, patch.Version); err != nil {
			return err
		}

		task := applyTaskPatch(stored, patch, assignee)
		view = s.buildTaskView(principal, task, ticket)
		if err := writeTask(tx, &task, "type", "title", "description", "due_date", "priority", "assignee_employee_id", "status", "version"); err != nil {
			return err
		}
		action, isChanged := compareAssignees(stored.AssigneeEmployeeID, task.AssigneeEmployeeID)
		if !isChanged {
			return nil
		}
		if err := s.notifyAssignee(ctx, tx, principal, task, assignee); err != nil {
			return err
		}
		return s.syncTicket(ctx, tx, principal, task, ticket, action)
	})
	return view, err
}

// CancelTask cancels an open task and returns its ticket to StatusNew.
func (s *Service) CancelTask(ctx context.Context, principal access.Principal, centerID, taskID uuid.UUID) (TaskView, error) {
	var view TaskView
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		task, ticket, err := lockTask(tx, centerID, taskID)
		if err != nil {
			return err
		}
		if !task.isOpen() {
			return newTransitionError(taskRefusalTitles[task.Status])
		}
		task.Status = TaskCancelled
		view = s.buildTaskView(principal, task, ticket)
		if err := writeTask(tx, &task, "status"); err != nil {
			return err
		}
		return s.syncTicket(ctx, tx, principal, task, ticket, ActionTaskCancelled)
	})
	return view, err
}

func applyTaskPatch(task Task, patch TaskPatch, assignee *employees.Employee) Task {
	task.Type = convert.GetOrDefault(patch.Type, task.Type)
	task.Title = convert.GetOrDefault(patch.Title, task.Title)
	task.Description = convert.GetOrDefault(patch.Description, task.Description)
	task.DueDate = convert.GetOrDefault(patch.DueDate, task.DueDate)
	task.Priority = convert.GetOrDefault(patch.Priority, task.Priority)
	if patch.AssigneeEmployeeID.IsSpecified() {
		setAssignee(&task, assignee)
	}
	task.Version++
	return task
}

func setAssignee(task *Task, assignee *employees.Employee) {
	if assignee != nil {
		task.AssigneeEmployeeID, task.AssigneeName = &assignee.ID, &assignee.FullName
	} else if task.AssigneeEmployeeID != nil {
		task.AssigneeEmployeeID, task.AssigneeName, task.Status = nil, nil, TaskPending
	}
}

// compareAssignees returns the timeline action for a change from previousID to nextID.
func compareAssignees(previousID, nextID *uuid.UUID) (action Action, isChanged bool) {
	switch {
	case previousID == nil:
		return ActionAssigned, nextID != nil
	case nextID == nil:
		return ActionUnassigned, true
	default:
		return ActionReassigned, *previousID != *nextID
	}
}

func writeTask(tx *gorm.DB, task *Task, columns ...string) error {
	if err := tx.Select(columns).Updates(task).Error; err != nil {
		return fmt.Errorf("update task %s: %w", task.ID, err)
	}
	return nil
}
