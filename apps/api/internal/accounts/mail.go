package accounts

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"loggia/api/internal/platform/mail"
)

const (
	mailKind  = "password_request"
	codeLabel = "Or paste this code in the app:"
)

// sendRequest stores a pending request whose mail is sent once tx commits.
func (s *Service) sendRequest(ctx context.Context, tx *gorm.DB, userID uuid.UUID, purpose Purpose) error {
	requestID, err := createRequest(tx, userID, purpose)
	if err != nil {
		return err
	}
	return s.outbox.Enqueue(ctx, tx, mailKind, requestID)
}

// composeMail issues the code at send time, so it is never stored in clear and a delayed mail keeps its full lifetime.
// The outbox discards the mail of a request that is no longer pending.
func (s *Service) composeMail(_ context.Context, db *gorm.DB, requestID uuid.UUID) (mail.Message, error) {
	var details CodeDetails
	if err := selectRequests(db).Where("password_requests.id = ? AND status = ?", requestID, requestPending).Take(&details).Error; err != nil {
		return mail.Message{}, fmt.Errorf("get pending password request %s: %w", requestID, err)
	}
	code, err := issueCode(db, requestID, details.Purpose, s.clock.Now())
	if err != nil {
		return mail.Message{}, err
	}
	message := buildMessage(details, code)
	message.ButtonURL = BuildLink(s.publicURL, code)
	return message, nil
}

// buildMessage returns the content that the mail and the page behind its link share.
func buildMessage(details CodeDetails, code string) mail.Message {
	message := mail.Message{To: details.Email, CodeLabel: codeLabel, Code: code}
	greeting := "Hello " + details.DisplayName + ","
	if details.Purpose == PurposeReset {
		message.Subject = "Reset your Loggia password"
		message.Heading = "Reset your password"
		message.Paragraphs = []string{greeting, "Continue on your phone to choose a new password."}
		message.ButtonText = "Choose a new password"
		message.Footer = "The link works once, for 1 hour. If you didn't ask for it, ignore it and your password stays the same."
		return message
	}
	message.Subject = "Join " + details.CenterName + " on Loggia"
	message.Heading = "Welcome to " + details.CenterName
	message.Paragraphs = []string{
		greeting,
		details.CenterName + " uses the Loggia app for requests, messages and events. Install it on your phone, then continue there to choose your password.",
	}
	message.ButtonText = "Accept invite"
	message.Footer = "The link works once, for 7 days. If you weren't expecting this invite, you can ignore it."
	return message
}
