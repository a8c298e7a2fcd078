package checklists

import (
	"context"

	"github.com/google/uuid"

	"loggia/api/internal/openapi"
	"loggia/api/internal/platform/access"
	"loggia/api/internal/platform/convert"
	"loggia/api/internal/platform/database"
	"loggia/api/internal/platform/pagination"
)

// Handler implements the operations tagged checklists.
type Handler struct {
	service *Service
}

// NewHandler returns a Handler.
func NewHandler(service *Service) *Handler {
	return &Handler{service: service}
}

// ListChecklists handles GET /centers/{centerId}/checklists.
func (h *Handler) ListChecklists(ctx context.Context, request openapi.ListChecklistsRequestObject) (openapi.ListChecklistsResponseObject, error) {
	params := request.Params
	filter := Filter{Status: string(convert.GetOrDefault(params.Status, "")), PremisesID: params.PremisesID, Search: params.Q}
	page, err := h.service.ListChecklists(ctx, access.GetPrincipal(ctx), request.CenterID, filter,
		pagination.Request{Cursor: params.Cursor, Limit: params.Limit})
	if err != nil {
		return nil, err
	}
	return openapi.ListChecklists200JSONResponse{Items: convert.MapSlice(page.Items, toAPISummary), NextCursor: page.NextCursor}, nil
}

// CountChecklists handles GET /centers/{centerId}/checklist-counts.
func (h *Handler) CountChecklists(ctx context.Context, request openapi.CountChecklistsRequestObject) (openapi.CountChecklistsResponseObject, error) {
	counts, err := h.service.CountChecklists(ctx, access.GetPrincipal(ctx), request.CenterID, Filter{PremisesID: request.Params.PremisesID, Search: request.Params.Q})
	if err != nil {
		return nil, err
	}
	return openapi.CountChecklists200JSONResponse(counts), nil
}

// CreateChecklist handles POST /centers/{centerId}/checklists.
func (h *Handler) CreateChecklist(ctx context.Context, request openapi.CreateChecklistRequestObject) (openapi.CreateChecklistResponseObject, error) {
	body := request.Body
	detail, err := h.service.CreateChecklist(ctx, access.GetPrincipal(ctx), request.CenterID, Input{
		PremisesID:    body.PremisesID,
		PartnerID:     body.PartnerID,
		ScheduledDate: database.FromAPIDate(body.ScheduledDate),
		Labels:        body.Points,
	})
	if err != nil {
		return nil, err
	}
	return openapi.CreateChecklist201JSONResponse(toAPIChecklist(detail)), nil
}

// GetChecklist handles GET /centers/{centerId}/checklists/{checklistId}.
func (h *Handler) GetChecklist(ctx context.Context, request openapi.GetChecklistRequestObject) (openapi.GetChecklistResponseObject, error) {
	detail, err := h.service.GetChecklist(ctx, access.GetPrincipal(ctx), request.CenterID, request.ChecklistID)
	if err != nil {
		return nil, err
	}
	return openapi.GetChecklist200JSONResponse(toAPIChecklist(detail)), nil
}

// UpdateChecklist handles PATCH /centers/{centerId}/checklists/{checklistId}.
func (h *Handler) UpdateChecklist(ctx context.Context, request openapi.UpdateChecklistRequestObject) (openapi.UpdateChecklistResponseObject, error) {
	body := request.Body
	detail, err := h.service.UpdateChecklist(ctx, access.GetPrincipal(ctx), request.CenterID, request.ChecklistID, Patch{
		Version:       body.Version,
		PartnerID:     body.PartnerID,
		ScheduledDate: convert.MapPointer(body.ScheduledDate, database.FromAPIDate),
		Points:        convert.MapPointer(body.Points, fromAPIPoints),
	})
	if err != nil {
		return nil, err
	}
	return openapi.UpdateChecklist200JSONResponse(toAPIChecklist(detail)), nil
}

// DeleteChecklist handles DELETE /centers/{centerId}/checklists/{checklistId}.
func (h *Handler) DeleteChecklist(ctx context.Context, request openapi.DeleteChecklistRequestObject) (openapi.DeleteChecklistResponseObject, error) {
	if err := h.service.DeleteChecklist(ctx, request.CenterID, request.ChecklistID); err != nil {
		return nil, err
	}
	return openapi.DeleteChecklist204Response{}, nil
}

// SetPointResult handles PUT /centers/{centerId}/checklists/{checklistId}/points/{pointId}.
func (h *Handler) SetPointResult(ctx context.Context, request openapi.SetPointResultRequestObject) (openapi.SetPointResultResponseObject, error) {
	body := request.Body
	point, err := h.service.SetPointResult(ctx, access.GetPrincipal(ctx), ResultInput{
		CenterID:    request.CenterID,
		ChecklistID: request.ChecklistID,
		PointID:     request.PointID,
		Result:      Result(body.Result),
		Observation: convert.GetOrDefault(body.Observation, ""),
		PhotoKeys:   convert.GetOrDefault(body.PhotoKeys, []uuid.UUID{}),
	}, request.Params.IdempotencyKey)
	if err != nil {
		return nil, err
	}
	return openapi.SetPointResult200JSONResponse(toAPIPoint(point)), nil
}

// FinishChecklist handles POST /centers/{centerId}/checklists/{checklistId}/finish.
func (h *Handler) FinishChecklist(ctx context.Context, request openapi.FinishChecklistRequestObject) (openapi.FinishChecklistResponseObject, error) {
	detail, err := h.service.FinishChecklist(ctx, access.GetPrincipal(ctx), request.CenterID, request.ChecklistID, request.Params.IdempotencyKey)
	if err != nil {
		return nil, err
	}
	return openapi.FinishChecklist200JSONResponse(toAPIChecklist(detail)), nil
}

func fromAPIPoints(points []openapi.ChecklistPointInput) []PointInput {
	return convert.MapSlice(points, func(point openapi.ChecklistPointInput) PointInput { return PointInput(point) })
}
