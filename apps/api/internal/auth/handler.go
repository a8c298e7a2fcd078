package auth

import (
	"context"

	"loggia/api/internal/openapi"
	"loggia/api/internal/platform/access"
)

// Handler implements the operations tagged auth.
type Handler struct {
	service *Service
}

// NewHandler returns a Handler.
func NewHandler(service *Service) *Handler {
	return &Handler{service: service}
}

// Login handles POST /auth/login.
func (h *Handler) Login(ctx context.Context, request openapi.LoginRequestObject) (openapi.LoginResponseObject, error) {
	tokens, err := h.service.Login(ctx, string(request.Body.Email), request.Body.Password, access.GetClientAddress(ctx))
	if err != nil {
		return nil, err
	}
	return openapi.Login200JSONResponse(tokens), nil
}

// RefreshTokens handles POST /auth/refresh.
func (h *Handler) RefreshTokens(ctx context.Context, request openapi.RefreshTokensRequestObject) (openapi.RefreshTokensResponseObject, error) {
	tokens, err := h.service.RefreshTokens(ctx, request.Body.RefreshToken)
	if err != nil {
		return nil, err
	}
	return openapi.RefreshTokens200JSONResponse(tokens), nil
}

// Logout handles POST /auth/logout.
func (h *Handler) Logout(ctx context.Context, request openapi.LogoutRequestObject) (openapi.LogoutResponseObject, error) {
	if err := h.service.Logout(ctx, request.Body.RefreshToken); err != nil {
		return nil, err
	}
	return openapi.Logout204Response{}, nil
}

// GetCurrentUser handles GET /me.
func (h *Handler) GetCurrentUser(ctx context.Context, _ openapi.GetCurrentUserRequestObject) (openapi.GetCurrentUserResponseObject, error) {
	user, err := h.service.GetAPIUser(ctx, access.GetPrincipal(ctx))
	if err != nil {
		return nil, err
	}
	return openapi.GetCurrentUser200JSONResponse(user), nil
}
