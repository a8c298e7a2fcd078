package home

import (
	"context"

	"loggia/api/internal/events"
	"loggia/api/internal/openapi"
	"loggia/api/internal/platform/access"
	"loggia/api/internal/platform/convert"
	"loggia/api/internal/tickets"
)

// Handler implements the operations tagged home.
type Handler struct {
	service *Service
}

// NewHandler returns a Handler.
func NewHandler(service *Service) *Handler {
	return &Handler{service: service}
}

// GetHome handles GET /centers/{centerId}/home.
func (h *Handler) GetHome(ctx context.Context, request openapi.GetHomeRequestObject) (openapi.GetHomeResponseObject, error) {
	home, err := h.service.GetHome(ctx, access.GetPrincipal(ctx), request.CenterID)
	if err != nil {
		return nil, err
	}
	return openapi.GetHome200JSONResponse{
		Counts:  home.Counts,
		Tickets: convert.MapSlice(home.Tickets, tickets.ToAPITicketSummary),
		Tasks:   convert.MapSlice(home.Tasks, tickets.ToAPITask),
		Events:  convert.MapSlice(home.Events, events.ToAPIEvent),
		Setup:   home.Setup,
	}, nil
}
