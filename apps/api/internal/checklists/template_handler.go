package checklists

import (
	"context"

	"loggia/api/internal/openapi"
	"loggia/api/internal/platform/convert"
	"loggia/api/internal/platform/pagination"
)

// ListChecklistTemplates handles GET /centers/{centerId}/checklist-templates.
func (h *Handler) ListChecklistTemplates(ctx context.Context, request openapi.ListChecklistTemplatesRequestObject) (openapi.ListChecklistTemplatesResponseObject, error) {
	page, err := h.service.ListTemplates(ctx, request.CenterID, pagination.Request{Cursor: request.Params.Cursor, Limit: request.Params.Limit})
	if err != nil {
		return nil, err
	}
	return openapi.ListChecklistTemplates200JSONResponse{Items: convert.MapSlice(page.Items, toAPITemplate), NextCursor: page.NextCursor}, nil
}

// CreateChecklistTemplate handles POST /centers/{centerId}/checklist-templates.
func (h *Handler) CreateChecklistTemplate(ctx context.Context, request openapi.CreateChecklistTemplateRequestObject) (openapi.CreateChecklistTemplateResponseObject, error) {
	template, err := h.service.CreateTemplate(ctx, Template{CenterID: request.CenterID, Name: request.Body.Name, Points: request.Body.Points})
	if err != nil {
		return nil, err
	}
	return openapi.CreateChecklistTemplate201JSONResponse(toAPITemplate(template)), nil
}

// GetChecklistTemplate handles GET /centers/{centerId}/checklist-templates/{templateId}.
func (h *Handler) GetChecklistTemplate(ctx context.Context, request openapi.GetChecklistTemplateRequestObject) (openapi.GetChecklistTemplateResponseObject, error) {
	template, err := h.service.GetTemplate(ctx, request.CenterID, request.TemplateID)
	if err != nil {
		return nil, err
	}
	return openapi.GetChecklistTemplate200JSONResponse(toAPITemplate(template)), nil
}

// UpdateChecklistTemplate handles PATCH /centers/{centerId}/checklist-templates/{templateId}.
func (h *Handler) UpdateChecklistTemplate(ctx context.Context, request openapi.UpdateChecklistTemplateRequestObject) (openapi.UpdateChecklistTemplateResponseObject, error) {
	body := request.Body
	template, err := h.service.UpdateTemplate(ctx, request.CenterID, request.TemplateID, TemplatePatch{Version: body.Version, Name: body.Name, Points: body.Points})
	if err != nil {
		return nil, err
	}
	return openapi.UpdateChecklistTemplate200JSONResponse(toAPITemplate(template)), nil
}

// DeleteChecklistTemplate handles DELETE /centers/{centerId}/checklist-templates/{templateId}.
func (h *Handler) DeleteChecklistTemplate(ctx context.Context, request openapi.DeleteChecklistTemplateRequestObject) (openapi.DeleteChecklistTemplateResponseObject, error) {
	if err := h.service.DeleteTemplate(ctx, request.CenterID, request.TemplateID); err != nil {
		return nil, err
	}
	return openapi.DeleteChecklistTemplate204Response{}, nil
}
