package tickets

import (
	"context"

	"github.com/google/uuid"

	"loggia/api/internal/openapi"
	"loggia/api/internal/platform/access"
	"loggia/api/internal/platform/convert"
	"loggia/api/internal/platform/pagination"
)

// Handler implements the operations tagged tickets and tasks.
type Handler struct {
	service *Service
}

// NewHandler returns a Handler.
func NewHandler(service *Service) *Handler {
	return &Handler{service: service}
}

// ListTickets handles GET /centers/{centerId}/tickets.
func (h *Handler) ListTickets(ctx context.Context, request openapi.ListTicketsRequestObject) (openapi.ListTicketsResponseObject, error) {
	params := request.Params
	filter := TicketFilter{Search: params.Q, Category: (*string)(params.Category), PremisesID: params.PremisesID}
	page, err := h.service.ListTickets(ctx, access.GetPrincipal(ctx), request.CenterID,
		string(convert.GetOrDefault(params.Status, "")), filter, pagination.Request{Cursor: params.Cursor, Limit: params.Limit})
	if err != nil {
		return nil, err
	}
	return openapi.ListTickets200JSONResponse{Items: convert.MapSlice(page.Items, ToAPITicketSummary), NextCursor: page.NextCursor}, nil
}

// CountTickets handles GET /centers/{centerId}/ticket-counts.
func (h *Handler) CountTickets(ctx context.Context, request openapi.CountTicketsRequestObject) (openapi.CountTicketsResponseObject, error) {
	params := request.Params
	filter := TicketFilter{Search: params.Q, Category: (*string)(params.Category), PremisesID: params.PremisesID}
	counts, err := h.service.CountTickets(ctx, access.GetPrincipal(ctx), request.CenterID, filter)
	if err != nil {
		return nil, err
	}
	return openapi.CountTickets200JSONResponse{
		Open:       counts.CountOpen(),
		New:        counts.New,
		Assigned:   counts.Assigned,
		InProgress: counts.InProgress,
		Resolved:   counts.Resolved,
		Closed:     counts.Closed,
		Rejected:   counts.Rejected,
	}, nil
}

// CreateTicket handles POST /centers/{centerId}/tickets.
func (h *Handler) CreateTicket(ctx context.Context, request openapi.CreateTicketRequestObject) (openapi.CreateTicketResponseObject, error) {
	body := request.Body
	detail, err := h.service.CreateTicket(ctx, access.GetPrincipal(ctx), TicketInput{
		ID:          body.ID,
		CenterID:    request.CenterID,
		PremisesID:  body.PremisesID,
		Category:    string(body.Category),
		Title:       body.Title,
		Description: convert.GetOrDefault(body.Description, ""),
		Priority:    string(convert.GetOrDefault(body.Priority, openapi.PriorityNormal)),
		PhotoKeys:   convert.GetOrDefault(body.PhotoKeys, []uuid.UUID{}),
	}, request.Params.IdempotencyKey)
	if err != nil {
		return nil, err
	}
	return openapi.CreateTicket201JSONResponse(toAPITicket(detail)), nil
}

// GetTicket handles GET /centers/{centerId}/tickets/{ticketId}.
func (h *Handler) GetTicket(ctx context.Context, request openapi.GetTicketRequestObject) (openapi.GetTicketResponseObject, error) {
	detail, err := h.service.GetTicket(ctx, access.GetPrincipal(ctx), request.CenterID, request.TicketID)
	if err != nil {
		return nil, err
	}
	return openapi.GetTicket200JSONResponse(toAPITicket(detail)), nil
}

// UpdateTicket handles PATCH /centers/{centerId}/tickets/{ticketId}.
func (h *Handler) UpdateTicket(ctx context.Context, request openapi.UpdateTicketRequestObject) (openapi.UpdateTicketResponseObject, error) {
	body := request.Body
	patch := TicketPatch{Version: body.Version, Category: (*string)(body.Category), Priority: (*string)(body.Priority)}
	detail, err := h.service.UpdateTicket(ctx, access.GetPrincipal(ctx), request.CenterID, request.TicketID, patch)
	if err != nil {
		return nil, err
	}
	return openapi.UpdateTicket200JSONResponse(toAPITicket(detail)), nil
}

// CreateTicketComment handles POST /centers/{centerId}/tickets/{ticketId}/comments.
func (h *Handler) CreateTicketComment(ctx context.Context, request openapi.CreateTicketCommentRequestObject) (openapi.CreateTicketCommentResponseObject, error) {
	input := CommentInput{ID: request.Body.ID, CenterID: request.CenterID, TicketID: request.TicketID, Text: request.Body.Text}
	comment, err := h.service.CreateComment(ctx, access.GetPrincipal(ctx), input, request.Params.IdempotencyKey)
	if err != nil {
		return nil, err
	}
	return openapi.CreateTicketComment201JSONResponse(toAPIComment(comment)), nil
}

// RejectTicket handles POST /centers/{centerId}/tickets/{ticketId}/reject.
func (h *Handler) RejectTicket(ctx context.Context, request openapi.RejectTicketRequestObject) (openapi.RejectTicketResponseObject, error) {
	detail, err := h.service.RejectTicket(ctx, access.GetPrincipal(ctx), request.CenterID, request.TicketID, request.Body.Reason)
	if err != nil {
		return nil, err
	}
	return openapi.RejectTicket200JSONResponse(toAPITicket(detail)), nil
}

// CloseTicket handles POST /centers/{centerId}/tickets/{ticketId}/close.
func (h *Handler) CloseTicket(ctx context.Context, request openapi.CloseTicketRequestObject) (openapi.CloseTicketResponseObject, error) {
	detail, err := h.service.CloseTicket(ctx, access.GetPrincipal(ctx), request.CenterID, request.TicketID)
	if err != nil {
		return nil, err
	}
	return openapi.CloseTicket200JSONResponse(toAPITicket(detail)), nil
}

// ReopenTicket handles POST /centers/{centerId}/tickets/{ticketId}/reopen.
func (h *Handler) ReopenTicket(ctx context.Context, request openapi.ReopenTicketRequestObject) (openapi.ReopenTicketResponseObject, error) {
	detail, err := h.service.ReopenTicket(ctx, access.GetPrincipal(ctx), request.CenterID, request.TicketID, request.Body.Reason)
	if err != nil {
		return nil, err
	}
	return openapi.ReopenTicket200JSONResponse(toAPITicket(detail)), nil
}
