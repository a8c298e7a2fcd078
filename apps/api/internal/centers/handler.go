package centers

import (
	"context"

	"loggia/api/internal/openapi"
	"loggia/api/internal/platform/access"
	"loggia/api/internal/platform/convert"
	"loggia/api/internal/platform/pagination"
)

// Handler implements the operations tagged centers.
type Handler struct {
	service *Service
}

// NewHandler returns a Handler.
func NewHandler(service *Service) *Handler {
	return &Handler{service: service}
}

// CreateCenter handles POST /centers.
func (h *Handler) CreateCenter(ctx context.Context, request openapi.CreateCenterRequestObject) (openapi.CreateCenterResponseObject, error) {
	view, err := h.service.CreateCenter(ctx, access.GetPrincipal(ctx), Center{Name: request.Body.Name, Timezone: request.Body.Timezone})
	if err != nil {
		return nil, err
	}
	return openapi.CreateCenter201JSONResponse(toAPICenter(view)), nil
}

// UpdateCenter handles PATCH /centers/{centerId}.
func (h *Handler) UpdateCenter(ctx context.Context, request openapi.UpdateCenterRequestObject) (openapi.UpdateCenterResponseObject, error) {
	view, err := h.service.UpdateCenter(ctx, access.GetPrincipal(ctx), request.CenterID, CenterPatch(*request.Body))
	if err != nil {
		return nil, err
	}
	return openapi.UpdateCenter200JSONResponse(toAPICenter(view)), nil
}

// ListAdministrators handles GET /centers/{centerId}/administrators.
func (h *Handler) ListAdministrators(ctx context.Context, request openapi.ListAdministratorsRequestObject) (openapi.ListAdministratorsResponseObject, error) {
	page, err := h.service.ListAdministrators(ctx, access.GetPrincipal(ctx), request.CenterID,
		pagination.Request{Cursor: request.Params.Cursor, Limit: request.Params.Limit})
	if err != nil {
		return nil, err
	}
	items := convert.MapSlice(page.Items, func(item Administrator) openapi.Administrator { return openapi.Administrator(item) })
	return openapi.ListAdministrators200JSONResponse{Items: items, NextCursor: page.NextCursor}, nil
}

// AddAdministrator handles POST /centers/{centerId}/administrators.
func (h *Handler) AddAdministrator(ctx context.Context, request openapi.AddAdministratorRequestObject) (openapi.AddAdministratorResponseObject, error) {
	err := h.service.AddAdministrator(ctx, access.GetPrincipal(ctx), request.CenterID, request.Body.UserID)
	if err != nil {
		return nil, err
	}
	return openapi.AddAdministrator204Response{}, nil
}

func toAPICenter(view CenterView) openapi.Center {
	return openapi.Center{
		ID:                view.ID,
		Name:              view.Name,
		Timezone:          view.Timezone,
		EmployeeID:        view.EmployeeID,
		CanAnswerMessages: true,
		CreatedAt:         view.CreatedAt,
		Version:           view.Version,
	}
}
