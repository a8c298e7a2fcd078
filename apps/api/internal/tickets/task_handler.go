package tickets

import (
	"context"

	"github.com/google/uuid"

	"loggia/api/internal/openapi"
	"loggia/api/internal/platform/access"
	"loggia/api/internal/platform/convert"
	"loggia/api/internal/platform/database"
	"loggia/api/internal/platform/pagination"
)

// ListTasks handles GET /centers/{centerId}/tasks.
func (h *Handler) ListTasks(ctx context.Context, request openapi.ListTasksRequestObject) (openapi.ListTasksResponseObject, error) {
	params := request.Params
	filter := TaskFilter{Status: string(convert.GetOrDefault(params.Status, "")), IsMine: convert.GetOrDefault(params.Mine, false), Search: params.Q}
	page, err := h.service.ListTasks(ctx, access.GetPrincipal(ctx), request.CenterID, filter,
		pagination.Request{Cursor: params.Cursor, Limit: params.Limit})
	if err != nil {
		return nil, err
	}
	return openapi.ListTasks200JSONResponse{Items: convert.MapSlice(page.Items, ToAPITask), NextCursor: page.NextCursor}, nil
}

// CountTasks handles GET /centers/{centerId}/task-counts.
func (h *Handler) CountTasks(ctx context.Context, request openapi.CountTasksRequestObject) (openapi.CountTasksResponseObject, error) {
	filter := TaskFilter{IsMine: convert.GetOrDefault(request.Params.Mine, false), Search: request.Params.Q}
	counts, err := h.service.CountTasks(ctx, access.GetPrincipal(ctx), request.CenterID, filter)
	if err != nil {
		return nil, err
	}
	return openapi.CountTasks200JSONResponse(counts), nil
}

// CreateTask handles POST /centers/{centerId}/tasks.
func (h *Handler) CreateTask(ctx context.Context, request openapi.CreateTaskRequestObject) (openapi.CreateTaskResponseObject, error) {
	body := request.Body
	view, err := h.service.CreateTask(ctx, access.GetPrincipal(ctx), TaskInput{
		CenterID:           request.CenterID,
		TicketID:           body.TicketID,
		Type:               string(body.Type),
		Title:              body.Title,
		Description:        convert.GetOrDefault(body.Description, ""),
		AssigneeEmployeeID: body.AssigneeEmployeeID,
		DueDate:            database.FromAPIDate(body.DueDate),
		Priority:           string(convert.GetOrDefault(body.Priority, openapi.PriorityNormal)),
	}, request.Params.IdempotencyKey)
	if err != nil {
		return nil, err
	}
	return openapi.CreateTask201JSONResponse(ToAPITask(view)), nil
}

// GetTask handles GET /centers/{centerId}/tasks/{taskId}.
func (h *Handler) GetTask(ctx context.Context, request openapi.GetTaskRequestObject) (openapi.GetTaskResponseObject, error) {
	view, err := h.service.GetTask(ctx, access.GetPrincipal(ctx), request.CenterID, request.TaskID)
	if err != nil {
		return nil, err
	}
	return openapi.GetTask200JSONResponse(ToAPITask(view)), nil
}

// UpdateTask handles PATCH /centers/{centerId}/tasks/{taskId}.
func (h *Handler) UpdateTask(ctx context.Context, request openapi.UpdateTaskRequestObject) (openapi.UpdateTaskResponseObject, error) {
	body := request.Body
	view, err := h.service.UpdateTask(ctx, access.GetPrincipal(ctx), request.CenterID, request.TaskID, TaskPatch{
		Version:            body.Version,
		Type:               (*string)(body.Type),
		Title:              body.Title,
		Description:        body.Description,
		DueDate:            convert.MapPointer(body.DueDate, database.FromAPIDate),
		Priority:           (*string)(body.Priority),
		AssigneeEmployeeID: body.AssigneeEmployeeID,
	})
	if err != nil {
		return nil, err
	}
	return openapi.UpdateTask200JSONResponse(ToAPITask(view)), nil
}

// CreateTaskUpdate handles POST /centers/{centerId}/tasks/{taskId}/updates.
func (h *Handler) CreateTaskUpdate(ctx context.Context, request openapi.CreateTaskUpdateRequestObject) (openapi.CreateTaskUpdateResponseObject, error) {
	body := request.Body
	view, err := h.service.CreateTaskUpdate(ctx, access.GetPrincipal(ctx), TaskUpdateInput{
		CenterID:  request.CenterID,
		TaskID:    request.TaskID,
		Status:    (*TaskStatus)(body.Status),
		Notes:     convert.GetOrDefault(body.Notes, ""),
		PhotoKeys: convert.GetOrDefault(body.PhotoKeys, []uuid.UUID{}),
	}, request.Params.IdempotencyKey)
	if err != nil {
		return nil, err
	}
	return openapi.CreateTaskUpdate200JSONResponse(ToAPITask(view)), nil
}

// CancelTask handles POST /centers/{centerId}/tasks/{taskId}/cancel.
func (h *Handler) CancelTask(ctx context.Context, request openapi.CancelTaskRequestObject) (openapi.CancelTaskResponseObject, error) {
	view, err := h.service.CancelTask(ctx, access.GetPrincipal(ctx), request.CenterID, request.TaskID)
	if err != nil {
		return nil, err
	}
	return openapi.CancelTask200JSONResponse(ToAPITask(view)), nil
}
