package tickets

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"loggia/api/internal/platform/access"
	"loggia/api/internal/platform/convert"
	"loggia/api/internal/platform/database"
	"loggia/api/internal/platform/idempotency"
)

// CommentInput holds the fields of a new comment.
type CommentInput struct {
	// ID is the optional client-generated id.
	ID       *uuid.UUID
	CenterID uuid.UUID
	TicketID uuid.UUID
	Text     string
}

// CreateComment adds a comment to a ticket, in any status, that principal may read.
func (s *Service) CreateComment(ctx context.Context, principal access.Principal, input CommentInput, idempotencyKey *uuid.UUID) (Comment, error) {
	var comment Comment
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		commentID, isReplay, err := idempotency.ClaimKey(tx, idempotency.Request{
			UserID: principal.UserID, Key: idempotencyKey, Operation: "createTicketComment", Fields: input,
			RecordID: convert.GetOrDefault(input.ID, uuid.New()),
		})
		if err != nil {
			return err
		}
		ticket, err := findTicket(filterByScope(tx, principal, input.CenterID), input.TicketID)
		if err != nil {
			return err
		}
		if isReplay {
			return selectComments(tx, ticket.ID).Where("id = ?", commentID).Take(&comment).Error
		}

		comment = Comment{ID: commentID, TicketID: ticket.ID, AuthorID: principal.UserID, AuthorName: principal.DisplayName, Text: input.Text}
		err = tx.Create(&comment).Error
		if database.IsConstraintViolation(err, "ticket_comments_pkey") {
			return errDuplicateID
		}
		if err != nil {
			return fmt.Errorf("insert comment on ticket %s: %w", ticket.ID, err)
		}
		return s.notifyComment(ctx, tx, principal, ticket, comment)
	})
	return comment, err
}

func selectComments(db *gorm.DB, ticketID uuid.UUID) *gorm.DB {
	return db.Select("*, (SELECT display_name FROM users WHERE id = author_id) AS author_name").Where("ticket_id = ?", ticketID)
}
