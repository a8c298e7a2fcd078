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

func (s *Service) notifyNewTicket(ctx context.Context, tx *gorm.DB, principal access.Principal, ticket Ticket) error {
	return s.notifications.Notify(ctx, tx, notifications.Input{
		CenterID:   ticket.CenterID,
		ActorID:    principal.UserID,
		RecordType: openapi.RecordTypeTicket,
		RecordID:   ticket.ID,
		Title:      "New ticket from " + convert.GetOrDefault(ticket.PartnerName, principal.DisplayName),
		Body:       ticket.Title,
		Audience:   notifications.Audience{Admins: true},
	})
}

// notifyTransition notifies only when change gives ticket another status.
func (s *Service) notifyTransition(ctx context.Context, tx *gorm.DB, ticket Ticket, change transition) error {
	if change.status == ticket.Status {
		return nil
	}
	title := fmt.Sprintf("Ticket #%d %s", ticket.Number, transitionPhrases[change.action])
	return s.notifyRequester(ctx, tx, ticket, convert.GetOrDefault(change.actorID, uuid.Nil), title, cmp.Or(change.reason, ticket.Title))
}

func (s *Service) notifyComment(ctx context.Context, tx *gorm.DB, ticket Ticket, comment Comment) error {
	return s.notifyRequester(ctx, tx, ticket, comment.AuthorID, fmt.Sprintf("New comment on ticket #%d", ticket.Number), comment.Text)
}

// notifyRequester notifies the partner of an external ticket or the creator of an internal one.
func (s *Service) notifyRequester(ctx context.Context, tx *gorm.DB, ticket Ticket, actorID uuid.UUID, title, body string) error {
	audience := notifications.Audience{UserIDs: []uuid.UUID{ticket.CreatedBy}}
	if ticket.PartnerID != nil {
		audience = notifications.Audience{PartnerIDs: []uuid.UUID{*ticket.PartnerID}}
	}
	return s.notifications.Notify(ctx, tx, notifications.Input{
		CenterID:   ticket.CenterID,
		ActorID:    actorID,
		RecordType: openapi.RecordTypeTicket,
		RecordID:   ticket.ID,
		Title:      title,
		Body:       body,
		Audience:   audience,
	})
}

func (s *Service) notifyAssignee(ctx context.Context, tx *gorm.DB, principal access.Principal, task Task, assignee *employees.Employee) error {
	if assignee == nil {
		return nil
	}
	return s.notifications.Notify(ctx, tx, notifications.Input{
		CenterID:   task.CenterID,
		ActorID:    principal.UserID,
		RecordType: openapi.RecordTypeTask,
		RecordID:   task.ID,
		Title:      "New task for you",
		Body:       task.Title,
		Audience:   notifications.Audience{UserIDs: []uuid.UUID{assignee.UserID}},
	})
}
