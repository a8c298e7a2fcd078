package tickets

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"loggia/api/internal/platform/access"
	"loggia/api/internal/platform/apierror"
	"loggia/api/internal/platform/convert"
)

var ticketStatusByTaskStatus = map[TaskStatus]Status{
	TaskPending:    StatusAssigned,
	TaskInProgress: StatusInProgress,
	TaskDone:       StatusResolved,
	TaskCancelled:  StatusNew,
}

var ticketRefusalTitles = map[Status]string{
	StatusNew:        "This ticket is still waiting for a task",
	StatusAssigned:   "This ticket already has an open task",
	StatusInProgress: "Work on this ticket is in progress",
	StatusResolved:   "This ticket is already resolved",
	StatusClosed:     "This ticket is already closed",
	StatusRejected:   "This ticket was rejected",
}

var taskRefusalTitles = map[TaskStatus]string{
	TaskInProgress: "This task is already in progress",
	TaskDone:       "This task is already done",
	TaskCancelled:  "This task was cancelled",
}

func newTransitionError(title string) error {
	return apierror.Conflict("invalid_transition", title)
}

// transition is the next status of a ticket and the timeline entry that explains it.
type transition struct {
	status Status
	action Action
	// actorID is nil for an automatic transition.
	actorID            *uuid.UUID
	reason             string
	taskID             *uuid.UUID
	assigneeEmployeeID *uuid.UUID
}

const transitionStatement = `
	WITH updated AS (
		UPDATE tickets SET
			status = @status,
			updated_at = @now,
			task_id = CASE WHEN @status NOT IN ('new', 'rejected') THEN coalesce(@taskID, task_id) END,
			resolved_at = CASE @status WHEN 'closed' THEN resolved_at WHEN 'resolved' THEN @now END
		WHERE id IN @ticketIDs
		RETURNING id
	)
	INSERT INTO ticket_timeline_entries (ticket_id, action, actor_id, assignee_employee_id, reason, created_at)
	SELECT id, @action, @actorID, @assigneeEmployeeID, @reason, @now FROM updated`

// applyTransition writes change to locked tickets. It locks rows of ticket_counts, which other
// tickets share, so it is the last step of tx.
func (s *Service) applyTransition(ctx context.Context, tx *gorm.DB, change transition, tickets ...Ticket) error {
	if len(tickets) == 0 {
		return nil
	}
	for _, ticket := range tickets {
		if err := s.notifyTransition(ctx, tx, ticket, change); err != nil {
			return err
		}
	}
	err := tx.Exec(transitionStatement, map[string]any{
		"ticketIDs":          convert.MapSlice(tickets, func(ticket Ticket) uuid.UUID { return ticket.ID }),
		"status":             change.status,
		"action":             change.action,
		"actorID":            change.actorID,
		"reason":             change.reason,
		"taskID":             change.taskID,
		"assigneeEmployeeID": change.assigneeEmployeeID,
		"now":                s.clock.Now(),
	}).Error
	if err != nil {
		return fmt.Errorf("set status %s on %d tickets: %w", change.status, len(tickets), err)
	}
	return nil
}

// syncTicket gives the locked ticket of task, if any, the status that the task's status implies.
func (s *Service) syncTicket(ctx context.Context, tx *gorm.DB, principal access.Principal, task Task, ticket *Ticket, action Action) error {
	if ticket == nil {
		return nil
	}
	change := transition{status: ticketStatusByTaskStatus[task.Status], action: action, actorID: &principal.UserID, taskID: &task.ID}
	if action == ActionAssigned || action == ActionReassigned {
		change.assigneeEmployeeID = task.AssigneeEmployeeID
	}
	return s.applyTransition(ctx, tx, change, *ticket)
}
