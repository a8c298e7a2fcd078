package tickets

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"loggia/api/internal/platform/access"
	"loggia/api/internal/platform/convert"
	"loggia/api/internal/platform/database"
	"loggia/api/internal/platform/pagination"
)

// The status filters that select a part of the open tasks.
const (
	filterToday      = "today"
	filterOverdue    = "overdue"
	filterUnassigned = "unassigned"
)

// TaskFilter narrows a list of tasks.
type TaskFilter struct {
	// Status is a TaskStatus, "open", "today", "overdue", "unassigned", or empty for every status.
	Status string
	// IsMine keeps the tasks that are assigned to the principal.
	IsMine bool
	Search *string
}

// todayCondition takes the center's date and applies to open tasks.
const todayCondition = "(due_date <= ? OR status = 'in_progress')"

// ListTasks returns a page of the tasks of centerID by due date, latest first for finished tasks.
func (s *Service) ListTasks(ctx context.Context, principal access.Principal, centerID uuid.UUID, filter TaskFilter, request pagination.Request) (pagination.Page[TaskView], error) {
	center := principal.GetCenter(centerID)
	query, err := filterTasks(s.db.WithContext(ctx), center, filter)
	if err != nil {
		return pagination.Page[TaskView]{}, err
	}
	today, direction := center.GetToday(s.clock.Now()), pagination.Ascending
	switch filter.Status {
	case filterOpen:
		query = query.Where("status IN ?", openTaskStatuses)
	case filterToday:
		query = query.Where("status IN ?", openTaskStatuses).Where(todayCondition, today)
	case filterOverdue:
		query = query.Where("status IN ? AND due_date < ?", openTaskStatuses, today)
	case filterUnassigned:
		query = query.Where("status IN ? AND assignee_employee_id IS NULL", openTaskStatuses)
	case string(TaskPending), string(TaskInProgress):
		query = query.Where("status = ?", filter.Status)
	case string(TaskDone), string(TaskCancelled):
		query, direction = query.Where("status = ?", filter.Status), pagination.Descending
	}

	keyset := pagination.NewKeyset("due_date", "id", direction, func(task Task) (database.Date, uuid.UUID) {
		return task.DueDate, task.ID
	})
	page, err := pagination.FindPage(selectTasks(query), keyset, request)
	if err != nil {
		return pagination.Page[TaskView]{}, err
	}
	views, err := s.loadTaskViews(s.db.WithContext(ctx), principal, page.Items)
	return pagination.Page[TaskView]{Items: views, NextCursor: page.NextCursor}, err
}

// ListTodayTasks returns the first limit tasks of principal that are due today, overdue or in progress.
func (s *Service) ListTodayTasks(ctx context.Context, principal access.Principal, centerID uuid.UUID, limit int) ([]TaskView, error) {
	page, err := s.ListTasks(ctx, principal, centerID, TaskFilter{Status: filterToday, IsMine: true}, pagination.Request{Limit: &limit})
	return page.Items, err
}

// GetTask returns a task of centerID.
func (s *Service) GetTask(ctx context.Context, principal access.Principal, centerID, taskID uuid.UUID) (TaskView, error) {
	return s.loadTaskView(s.db.WithContext(ctx), principal, centerID, taskID)
}

func (s *Service) loadTaskView(db *gorm.DB, principal access.Principal, centerID, taskID uuid.UUID) (TaskView, error) {
	task, err := findTask(db, centerID, taskID)
	if err != nil {
		return TaskView{}, err
	}
	views, err := s.loadTaskViews(db, principal, []Task{task})
	if err != nil {
		return TaskView{}, err
	}
	return views[0], nil
}

// loadTaskViews adds the tickets of tasks with one query.
func (s *Service) loadTaskViews(db *gorm.DB, principal access.Principal, tasks []Task) ([]TaskView, error) {
	if len(tasks) == 0 {
		return nil, nil
	}
	var tickets []Ticket
	ticketIDs := convert.MapSlice(tasks, func(task Task) *uuid.UUID { return task.TicketID })
	if err := selectTickets(db).Where("id IN ?", ticketIDs).Find(&tickets).Error; err != nil {
		return nil, fmt.Errorf("list tickets of %d tasks: %w", len(tasks), err)
	}
	ticketsByID := map[uuid.UUID]*Ticket{}
	for _, ticket := range tickets {
		ticketsByID[ticket.ID] = &ticket
	}
	return convert.MapSlice(tasks, func(task Task) TaskView {
		if task.TicketID == nil {
			return s.buildTaskView(principal, task, nil)
		}
		return s.buildTaskView(principal, task, ticketsByID[*task.TicketID])
	}), nil
}

func (s *Service) buildTaskView(principal access.Principal, task Task, ticket *Ticket) TaskView {
	today := principal.GetCenter(task.CenterID).GetToday(s.clock.Now())
	return TaskView{Task: task, Ticket: ticket, IsOverdue: task.isOpen() && task.DueDate.Before(today)}
}

// buildTaskScope selects the tasks of center, or with isMine only those assigned to the caller.
func buildTaskScope(db *gorm.DB, center access.Center, isMine bool) *gorm.DB {
	query := db.Table("tasks").Where("center_id = ?", center.ID)
	if isMine {
		return query.Where("assignee_employee_id = ?", center.EmployeeID)
	}
	return query
}

// filterTasks applies every field of filter but Status.
func filterTasks(db *gorm.DB, center access.Center, filter TaskFilter) (*gorm.DB, error) {
	query := buildTaskScope(db, center, filter.IsMine)
	if filter.Search == nil {
		return query, nil
	}
	condition, err := buildTaskSearchCondition(db, center.ID, *filter.Search)
	if err != nil {
		return nil, err
	}
	return query.Where(condition), nil
}

func findTask(db *gorm.DB, centerID, taskID uuid.UUID) (Task, error) {
	var task Task
	if err := selectTasks(db).Where("id = ? AND center_id = ?", taskID, centerID).Take(&task).Error; err != nil {
		return Task{}, fmt.Errorf("get task %s: %w", taskID, err)
	}
	return task, nil
}

func selectTasks(scope *gorm.DB) *gorm.DB {
	return scope.Select("*, (SELECT full_name FROM employees WHERE id = assignee_employee_id) AS assignee_name")
}
