package accounts

import (
	"context"
	"errors"

	"github.com/gin-gonic/gin"

	"loggia/api/internal/platform/apierror"
	"loggia/api/internal/platform/mail"
)

const deepLinkPrefix = "loggia://set-password?code="

var expiredHints = map[Purpose]string{
	PurposeInvite: "Look for a newer invite in your inbox, or ask the center's administration to send one.",
	PurposeReset:  "Open Loggia and tap “Forgot password?” to get a new one.",
}

// ShowLinkPage handles GET and HEAD /account-link. It never consumes the code, because mail scanners follow links.
func (h *Handler) ShowLinkPage(c *gin.Context) {
	page, err := h.buildLinkPage(c.Request.Context(), c.Query("code"), c.ClientIP())
	if err != nil {
		_ = c.Error(err)
		return
	}
	if err := page.WritePage(c.Writer); err != nil {
		_ = c.Error(err)
	}
}

func (h *Handler) buildLinkPage(ctx context.Context, code, clientAddress string) (mail.Message, error) {
	details, err := h.service.InspectCode(ctx, code, clientAddress)
	if refusal, isRefusal := errors.AsType[*apierror.Error](err); isRefusal {
		return buildRefusalPage(refusal, details.Purpose), nil
	}
	if err != nil {
		return mail.Message{}, err
	}
	page := buildMessage(details, formatCode(code))
	page.ButtonText, page.ButtonURL = "Open Loggia", deepLinkPrefix+page.Code
	return page, nil
}

func buildRefusalPage(refusal *apierror.Error, purpose Purpose) mail.Message {
	switch {
	case errors.Is(refusal, errCodeUsed):
		return mail.Message{
			Heading:    refusal.Title,
			Paragraphs: []string{"Your password is set. Sign in with your e-mail and that password."},
			ButtonText: "Open Loggia",
			ButtonURL:  "loggia://",
		}
	case errors.Is(refusal, errCodeExpired):
		return mail.Message{Heading: refusal.Title, Paragraphs: []string{expiredHints[purpose]}}
	case errors.Is(refusal, errCodeInvalid):
		return mail.Message{Heading: "This link isn't valid", Paragraphs: []string{"Part of it may be missing. Open it again from your e-mail."}}
	default:
		return mail.Message{Heading: "This link can't be opened right now", Paragraphs: []string{refusal.Title}}
	}
}
