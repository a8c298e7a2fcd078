package messaging

import (
	"context"

	"loggia/api/internal/openapi"
	"loggia/api/internal/platform/access"
	"loggia/api/internal/platform/convert"
	"loggia/api/internal/platform/pagination"
)

// Handler implements the operations tagged messaging.
type Handler struct {
	service *Service
}

// NewHandler returns a Handler.
func NewHandler(service *Service) *Handler {
	return &Handler{service: service}
}

// ListConversations handles GET /centers/{centerId}/conversations.
func (h *Handler) ListConversations(ctx context.Context, request openapi.ListConversationsRequestObject) (openapi.ListConversationsResponseObject, error) {
	page, err := h.service.ListConversations(ctx, access.GetPrincipal(ctx), request.CenterID, request.Params.Q,
		pagination.Request{Cursor: request.Params.Cursor, Limit: request.Params.Limit})
	if err != nil {
		return nil, err
	}
	return openapi.ListConversations200JSONResponse{Items: convert.MapSlice(page.Items, toAPIConversation), NextCursor: page.NextCursor}, nil
}

// OpenConversation handles POST /centers/{centerId}/conversations.
func (h *Handler) OpenConversation(ctx context.Context, request openapi.OpenConversationRequestObject) (openapi.OpenConversationResponseObject, error) {
	conversation, err := h.service.GetPartnerConversation(ctx, access.GetPrincipal(ctx), request.CenterID, request.Body.PartnerID)
	if err != nil {
		return nil, err
	}
	return openapi.OpenConversation201JSONResponse(toAPIConversation(conversation)), nil
}

// GetConversation handles GET /centers/{centerId}/conversations/{conversationId}.
func (h *Handler) GetConversation(ctx context.Context, request openapi.GetConversationRequestObject) (openapi.GetConversationResponseObject, error) {
	conversation, err := h.service.GetConversation(ctx, access.GetPrincipal(ctx), request.CenterID, request.ConversationID)
	if err != nil {
		return nil, err
	}
	return openapi.GetConversation200JSONResponse(toAPIConversation(conversation)), nil
}

// ListMessages handles GET /conversations/{conversationId}/messages.
func (h *Handler) ListMessages(ctx context.Context, request openapi.ListMessagesRequestObject) (openapi.ListMessagesResponseObject, error) {
	page, err := h.service.ListMessages(ctx, access.GetPrincipal(ctx), request.ConversationID, request.Params.After,
		pagination.Request{Cursor: request.Params.Cursor, Limit: request.Params.Limit})
	if err != nil {
		return nil, err
	}
	return openapi.ListMessages200JSONResponse{Items: convert.MapSlice(page.Items, toAPIMessage), NextCursor: page.NextCursor}, nil
}

// CreateMessage handles POST /conversations/{conversationId}/messages.
func (h *Handler) CreateMessage(ctx context.Context, request openapi.CreateMessageRequestObject) (openapi.CreateMessageResponseObject, error) {
	message, err := h.service.CreateMessage(ctx, access.GetPrincipal(ctx), MessageInput{
		ConversationID: request.ConversationID,
		ClientID:       request.Params.IdempotencyKey,
		Text:           convert.GetOrDefault(request.Body.Text, ""),
		ImageKey:       request.Body.ImageKey,
	})
	if err != nil {
		return nil, err
	}
	return openapi.CreateMessage201JSONResponse(toAPIMessage(message)), nil
}

// MarkConversationRead handles POST /conversations/{conversationId}/read.
func (h *Handler) MarkConversationRead(ctx context.Context, request openapi.MarkConversationReadRequestObject) (openapi.MarkConversationReadResponseObject, error) {
	conversation, err := h.service.MarkRead(ctx, access.GetPrincipal(ctx), request.ConversationID, request.Body.Sequence)
	if err != nil {
		return nil, err
	}
	return openapi.MarkConversationRead200JSONResponse(toAPIConversation(conversation)), nil
}

func toAPIConversation(conversation Conversation) openapi.Conversation {
	return openapi.Conversation{
		ID:                  conversation.ID,
		CenterID:            conversation.CenterID,
		PartnerID:           conversation.PartnerID,
		PartnerName:         conversation.PartnerName,
		LastMessageAt:       conversation.LastMessageAt,
		LastMessage:         convert.MapPointer(conversation.LastMessage, toAPIMessage),
		UnreadForStaff:      conversation.Staff.UnreadCount,
		UnreadForPartner:    conversation.Partner.UnreadCount,
		StaffReadSequence:   conversation.Staff.ReadSequence,
		PartnerReadSequence: conversation.Partner.ReadSequence,
	}
}

func toAPIMessage(message Message) openapi.Message {
	return openapi.Message{
		ID:             message.ID,
		ConversationID: message.ConversationID,
		Sequence:       message.Sequence,
		ClientID:       message.ClientID,
		SenderID:       message.SenderID,
		SenderName:     message.SenderName,
		FromStaff:      message.FromStaff,
		Text:           message.Text,
		ImageKey:       message.ImageKey,
		SentAt:         message.SentAt,
	}
}
