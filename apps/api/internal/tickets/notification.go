package tickets

import (
	"cmp"
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"loggia/api/internal/employees"
	"loggia/api/internal/notifications"
	"loggia/api/internal/openapi"
	"loggia/api/internal/platform/access"
	"loggia/api/internal/platform/convert"
)

var transitionPhrases = map[Action]string{
	ActionAssigned:      "was assigned",
	ActionUnassigned:    "is waiting to be reassigned",
	ActionStarted:       "is in progress",
	ActionResolved:      "was resolved",
	ActionTaskCancelled: "is being reviewed again",
	ActionRejected:      "was rejected",
	ActionReopened:      "was reopened",
	ActionClosed:        "was closed",
}

// notifyNewTicket names no person, because a stored title would outlast the deletion of that account.
func (s *Service) notifyNewTicket(ctx context.Context, tx *gorm.DB, ticket Ticket) error {
	title := "New internal ticket"
	if ticket.PartnerName != nil {
		title = "New ticket from " + *ticket.PartnerName
	}
	return s.notifier.Notify(ctx, tx, notifications.Input{
		CenterID:   ticket.CenterID,
		ActorID:    ticket.CreatedBy,
		RecordType: openapi.RecordTypeTicket,
		RecordID:   ticket.ID,
		Title:      title,
		Body:       ticket.Title,
		Audience:   notifications.Audience{Admins: true},
	})
}

// notifyTransition tells the requester about another status, and the administrators too when the ticket is reopened.
func (s *Service) notifyTransition(ctx context.Context, tx *gorm.DB, ticket Ticket, change transition) error {
	if change.status == ticket.Status {
		return nil
	}
	audience := buildRequesterAudience(ticket)
	audience.Admins = change.action == ActionReopened
	return s.notifier.Notify(ctx, tx, notifications.Input{
		CenterID:   ticket.CenterID,
		ActorID:    convert.GetOrDefault(change.actorID, uuid.Nil),
		RecordType: openapi.RecordTypeTicket,
		RecordID:   ticket.ID,
		Title:      fmt.Sprintf("Ticket #%d %s", ticket.Number, transitionPhrases[change.action]),
		Body:       cmp.Or(change.reason, ticket.Title),
		Audience:   audience,
	})
}

// notifyComment tells the requester about comment. One from the requester also goes to the
// assignee of the open task, or to the administrators when there is no such assignee.
func (s *Service) notifyComment(ctx context.Context, tx *gorm.DB, principal access.Principal, ticket Ticket, comment Comment) error {
	audience := buildRequesterAudience(ticket)
	if principal.IsPartner() || principal.UserID == ticket.CreatedBy {
		var assigneeUserIDs []uuid.UUID
		err := tx.Table("tasks").Joins("JOIN employees ON employees.id = assignee_employee_id").
			Where("tasks.id = ? AND status IN ?", ticket.TaskID, openTaskStatuses).Pluck("user_id", &assigneeUserIDs).Error
		if err != nil {
			return fmt.Errorf("get assignee of ticket %s: %w", ticket.ID, err)
		}
		audience.UserIDs = append(audience.UserIDs, assigneeUserIDs...)
		audience.Admins = len(assigneeUserIDs) == 0
	}
	return s.notifier.Notify(ctx, tx, notifications.Input{
		CenterID:   ticket.CenterID,
		ActorID:    principal.UserID,
		RecordType: openapi.RecordTypeTicket,
		RecordID:   ticket.ID,
		Title:      fmt.Sprintf("New comment on ticket #%d", ticket.Number),
		Body:       comment.Text,
		Audience:   audience,
	})
}

// buildRequesterAudience selects the partner of an external ticket or the creator of an internal one.
func buildRequesterAudience(ticket Ticket) notifications.Audience {
	if ticket.PartnerID != nil {
		return notifications.Audience{PartnerIDs: []uuid.UUID{*ticket.PartnerID}}
	}
	return notifications.Audience{UserIDs: []uuid.UUID{ticket.CreatedBy}}
}

func (s *Service) notifyAssignee(ctx context.Context, tx *gorm.DB, principal access.Principal, task Task, assignee *employees.Employee) error {
	if assignee == nil {
		return nil
	}
	return s.notifier.Notify(ctx, tx, notifications.Input{
		CenterID:   task.CenterID,
		ActorID:    principal.UserID,
		RecordType: openapi.RecordTypeTask,
		RecordID:   task.ID,
		Title:      "New task for you",
		Body:       task.Title,
		Audience:   notifications.Audience{UserIDs: []uuid.UUID{assignee.UserID}},
	})
}
