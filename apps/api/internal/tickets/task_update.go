package tickets

import (
	"context"
	"fmt"
	"net/http"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"loggia/api/internal/media"
	"loggia/api/internal/platform/access"
	"loggia/api/internal/platform/apierror"
	"loggia/api/internal/platform/idempotency"
)

const maxPhotoCount = 5

var actionsByProgress = map[TaskStatus]Action{TaskInProgress: ActionStarted, TaskDone: ActionResolved}

// TaskUpdateInput reports progress on a task.
type TaskUpdateInput struct {
	CenterID uuid.UUID
	TaskID   uuid.UUID
	// Status is TaskInProgress, TaskDone, or nil to keep the status.
	Status *TaskStatus
	// Notes and PhotoKeys are appended to those of the task.
	Notes     string
	PhotoKeys []uuid.UUID
}

// CreateTaskUpdate applies input for the assignee or an administrator. A done task still accepts notes and photos.
func (s *Service) CreateTaskUpdate(ctx context.Context, principal access.Principal, input TaskUpdateInput, idempotencyKey *uuid.UUID) (TaskView, error) {
	if input.Status == nil && input.Notes == "" && len(input.PhotoKeys) == 0 {
		return TaskView{}, apierror.InvalidField("notes", "Add a note or a photo.")
	}
	var view TaskView
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		_, isReplay, err := idempotency.ClaimKey(tx, idempotency.Request{
			UserID: principal.UserID, Key: idempotencyKey, Operation: "createTaskUpdate", Fields: input, RecordID: input.TaskID,
		})
		if err != nil {
			return err
		}
		if isReplay {
			view, err = s.loadTaskView(tx, principal, input.CenterID, input.TaskID)
			return err
		}
		view, err = s.writeTaskUpdate(ctx, tx, principal, input)
		return err
	})
	return view, err
}

func (s *Service) writeTaskUpdate(ctx context.Context, tx *gorm.DB, principal access.Principal, input TaskUpdateInput) (TaskView, error) {
	stored, ticket, err := lockTask(tx, input.CenterID, input.TaskID)
	if err != nil {
		return TaskView{}, err
	}
	if err := authorizeTaskUpdate(principal, stored); err != nil {
		return TaskView{}, err
	}
	task, err := applyTaskUpdate(stored, input, s.clock.Now())
	if err != nil {
		return TaskView{}, err
	}
	photos := media.RecordFiles{RecordType: TaskRecordType, RecordID: task.ID, Keys: task.PhotoKeys, PreviousKeys: stored.PhotoKeys}
	if err := media.SetRecordFiles(tx, principal.UserID, photos); err != nil {
		return TaskView{}, err
	}
	if err := writeTask(tx, &task, "status", "notes", "photo_keys", "completed_at"); err != nil {
		return TaskView{}, err
	}
	view := s.buildTaskView(principal, task, ticket)
	if input.Status == nil {
		return view, nil
	}
	return view, s.syncTicket(ctx, tx, principal, task, ticket, actionsByProgress[task.Status])
}

// authorizeTaskUpdate names the cause of a refusal, because a queued update can arrive after a reassignment.
func authorizeTaskUpdate(principal access.Principal, task Task) error {
	employeeID := principal.GetCenter(task.CenterID).EmployeeID
	switch {
	case principal.IsAdmin():
		return nil
	case task.AssigneeEmployeeID == nil:
		return apierror.New(http.StatusForbidden, "forbidden", "This task is no longer assigned to you")
	case employeeID == nil || *employeeID != *task.AssigneeEmployeeID:
		return apierror.New(http.StatusForbidden, "forbidden", "This task is now assigned to someone else")
	default:
		return nil
	}
}

func applyTaskUpdate(task Task, input TaskUpdateInput, now time.Time) (Task, error) {
	isInvalidProgress := input.Status != nil && (task.Status == TaskDone || task.Status == *input.Status)
	if task.Status == TaskCancelled || isInvalidProgress {
		return Task{}, newTransitionError(taskRefusalTitles[task.Status])
	}
	if input.Status != nil {
		task.Status = *input.Status
		if task.Status == TaskDone {
			task.CompletedAt = &now
		}
	}
	task.Notes = strings.TrimSpace(task.Notes + "\n\n" + input.Notes)
	for _, key := range input.PhotoKeys {
		if !slices.Contains(task.PhotoKeys, key) {
			task.PhotoKeys = append(task.PhotoKeys, key)
		}
	}
	if len(task.PhotoKeys) > maxPhotoCount {
		return Task{}, apierror.InvalidField("photoKeys", fmt.Sprintf("A task can have up to %d photos.", maxPhotoCount))
	}
	return task, nil
}
