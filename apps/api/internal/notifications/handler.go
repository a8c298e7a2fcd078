package notifications

import (
	"context"

	"loggia/api/internal/openapi"
	"loggia/api/internal/platform/access"
	"loggia/api/internal/platform/convert"
	"loggia/api/internal/platform/pagination"
)

// Handler implements the operations tagged notifications.
type Handler struct {
	service *Service
}

// NewHandler returns a Handler.
func NewHandler(service *Service) *Handler {
	return &Handler{service: service}
}

// ListNotifications handles GET /centers/{centerId}/notifications.
func (h *Handler) ListNotifications(ctx context.Context, request openapi.ListNotificationsRequestObject) (openapi.ListNotificationsResponseObject, error) {
	page, err := h.service.ListNotifications(ctx, access.GetPrincipal(ctx), request.CenterID,
		pagination.Request{Cursor: request.Params.Cursor, Limit: request.Params.Limit})
	if err != nil {
		return nil, err
	}
	return openapi.ListNotifications200JSONResponse{Items: convert.MapSlice(page.Items, toAPINotification), NextCursor: page.NextCursor}, nil
}

// MarkNotificationsRead handles POST /centers/{centerId}/notifications/read.
func (h *Handler) MarkNotificationsRead(ctx context.Context, request openapi.MarkNotificationsReadRequestObject) (openapi.MarkNotificationsReadResponseObject, error) {
	if err := h.service.MarkRead(ctx, access.GetPrincipal(ctx), request.CenterID, request.Body.Ids); err != nil {
		return nil, err
	}
	return openapi.MarkNotificationsRead204Response{}, nil
}

func toAPINotification(notification Notification) openapi.Notification {
	return openapi.Notification{
		ID:         notification.ID,
		CenterID:   notification.CenterID,
		RecordType: notification.RecordType,
		RecordID:   notification.RecordID,
		Title:      notification.Title,
		Body:       notification.Body,
		Read:       notification.Read,
		CreatedAt:  notification.CreatedAt,
	}
}
