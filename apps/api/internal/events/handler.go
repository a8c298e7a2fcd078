package events

import (
	"context"

	"loggia/api/internal/openapi"
	"loggia/api/internal/platform/access"
	"loggia/api/internal/platform/convert"
	"loggia/api/internal/platform/database"
	"loggia/api/internal/platform/pagination"
)

// Handler implements the operations tagged events.
type Handler struct {
	service *Service
}

// NewHandler returns a Handler.
func NewHandler(service *Service) *Handler {
	return &Handler{service: service}
}

// ListEvents handles GET /centers/{centerId}/events.
func (h *Handler) ListEvents(ctx context.Context, request openapi.ListEventsRequestObject) (openapi.ListEventsResponseObject, error) {
	params := request.Params
	filter := EventFilter{
		From:   convert.MapPointer(params.From, database.FromAPIDate),
		To:     convert.MapPointer(params.To, database.FromAPIDate),
		Ended:  params.Ended,
		Search: params.Q,
	}
	page, err := h.service.ListEvents(ctx, access.GetPrincipal(ctx), request.CenterID, filter,
		pagination.Request{Cursor: params.Cursor, Limit: params.Limit})
	if err != nil {
		return nil, err
	}
	return openapi.ListEvents200JSONResponse{Items: convert.MapSlice(page.Items, ToAPIEvent), NextCursor: page.NextCursor}, nil
}

// CountEvents handles GET /centers/{centerId}/event-counts.
func (h *Handler) CountEvents(ctx context.Context, request openapi.CountEventsRequestObject) (openapi.CountEventsResponseObject, error) {
	counts, err := h.service.CountEvents(ctx, access.GetPrincipal(ctx), request.CenterID, request.Params.Q)
	if err != nil {
		return nil, err
	}
	return openapi.CountEvents200JSONResponse(counts), nil
}

// CreateEvent handles POST /centers/{centerId}/events.
func (h *Handler) CreateEvent(ctx context.Context, request openapi.CreateEventRequestObject) (openapi.CreateEventResponseObject, error) {
	body := request.Body
	view, err := h.service.CreateEvent(ctx, access.GetPrincipal(ctx), Event{
		CenterID:    request.CenterID,
		Title:       body.Title,
		Description: convert.GetOrDefault(body.Description, ""),
		Place:       body.Place,
		StartAt:     body.StartAt,
		EndAt:       body.EndAt,
		Capacity:    body.Capacity,
		Published:   convert.GetOrDefault(body.Published, false),
	})
	if err != nil {
		return nil, err
	}
	return openapi.CreateEvent201JSONResponse(ToAPIEvent(view)), nil
}

// GetEvent handles GET /centers/{centerId}/events/{eventId}.
func (h *Handler) GetEvent(ctx context.Context, request openapi.GetEventRequestObject) (openapi.GetEventResponseObject, error) {
	view, err := h.service.GetEvent(ctx, access.GetPrincipal(ctx), request.CenterID, request.EventID)
	if err != nil {
		return nil, err
	}
	return openapi.GetEvent200JSONResponse(ToAPIEvent(view)), nil
}

// UpdateEvent handles PATCH /centers/{centerId}/events/{eventId}.
func (h *Handler) UpdateEvent(ctx context.Context, request openapi.UpdateEventRequestObject) (openapi.UpdateEventResponseObject, error) {
	body := request.Body
	view, err := h.service.UpdateEvent(ctx, access.GetPrincipal(ctx), request.CenterID, request.EventID, EventPatch{
		Version:     body.Version,
		Title:       body.Title,
		Description: body.Description,
		Place:       body.Place,
		StartAt:     body.StartAt,
		EndAt:       body.EndAt,
		Published:   body.Published,
		Capacity:    body.Capacity,
	})
	if err != nil {
		return nil, err
	}
	return openapi.UpdateEvent200JSONResponse(ToAPIEvent(view)), nil
}

// CancelEvent handles POST /centers/{centerId}/events/{eventId}/cancel.
func (h *Handler) CancelEvent(ctx context.Context, request openapi.CancelEventRequestObject) (openapi.CancelEventResponseObject, error) {
	view, err := h.service.CancelEvent(ctx, access.GetPrincipal(ctx), request.CenterID, request.EventID)
	if err != nil {
		return nil, err
	}
	return openapi.CancelEvent200JSONResponse(ToAPIEvent(view)), nil
}

// ListAttendees handles GET /events/{eventId}/registrations.
func (h *Handler) ListAttendees(ctx context.Context, request openapi.ListAttendeesRequestObject) (openapi.ListAttendeesResponseObject, error) {
	page, err := h.service.ListAttendees(ctx, access.GetPrincipal(ctx), request.EventID, request.Params.Q,
		pagination.Request{Cursor: request.Params.Cursor, Limit: request.Params.Limit})
	if err != nil {
		return nil, err
	}
	return openapi.ListAttendees200JSONResponse{Items: convert.MapSlice(page.Items, toAPIAttendee), NextCursor: page.NextCursor}, nil
}

// CreateRegistration handles POST /events/{eventId}/registrations.
func (h *Handler) CreateRegistration(ctx context.Context, request openapi.CreateRegistrationRequestObject) (openapi.CreateRegistrationResponseObject, error) {
	registration, isCreated, err := h.service.CreateRegistration(ctx, access.GetPrincipal(ctx), request.EventID)
	if err != nil {
		return nil, err
	}
	if !isCreated {
		return openapi.CreateRegistration200JSONResponse(toAPIRegistration(registration)), nil
	}
	return openapi.CreateRegistration201JSONResponse(toAPIRegistration(registration)), nil
}

// CancelRegistration handles DELETE /events/{eventId}/registrations/current.
func (h *Handler) CancelRegistration(ctx context.Context, request openapi.CancelRegistrationRequestObject) (openapi.CancelRegistrationResponseObject, error) {
	if err := h.service.CancelRegistration(ctx, access.GetPrincipal(ctx), request.EventID); err != nil {
		return nil, err
	}
	return openapi.CancelRegistration204Response{}, nil
}

// ToAPIEvent converts view to its generated type.
func ToAPIEvent(view EventView) openapi.Event {
	return openapi.Event{
		ID:              view.ID,
		CenterID:        view.CenterID,
		Title:           view.Title,
		Description:     view.Description,
		Place:           view.Place,
		StartAt:         view.StartAt,
		EndAt:           view.EndAt,
		Capacity:        view.Capacity,
		RegisteredCount: view.RegisteredCount,
		Published:       view.Published,
		Status:          openapi.EventStatus(view.Status),
		Registration:    convert.MapPointer(view.Registration, toAPIRegistration),
		Version:         view.Version,
	}
}

func toAPIRegistration(registration Registration) openapi.EventRegistration {
	return openapi.EventRegistration{
		ID:        registration.ID,
		EventID:   registration.EventID,
		PartnerID: registration.PartnerID,
		UserID:    registration.UserID,
		UserName:  registration.UserName,
		Status:    openapi.RegistrationStatus(registration.Status),
		CreatedAt: registration.CreatedAt,
	}
}

func toAPIAttendee(attendee Attendee) openapi.Attendee {
	return openapi.Attendee{
		ID:          attendee.ID,
		EventID:     attendee.EventID,
		PartnerID:   attendee.PartnerID,
		PartnerName: attendee.PartnerName,
		UnitCodes:   attendee.UnitCodes,
		UserID:      attendee.UserID,
		UserName:    attendee.UserName,
		Status:      openapi.RegistrationStatus(attendee.Status),
		CreatedAt:   attendee.CreatedAt,
	}
}
