package accounts

import (
	"context"

	"loggia/api/internal/openapi"
	"loggia/api/internal/platform/access"
	"loggia/api/internal/platform/convert"
	"loggia/api/internal/platform/pagination"
)

// Handler implements the operations tagged accounts.
type Handler struct {
	service *Service
}

// NewHandler returns a Handler.
func NewHandler(service *Service) *Handler {
	return &Handler{service: service}
}

// RequestPasswordReset handles POST /auth/password-resets.
func (h *Handler) RequestPasswordReset(ctx context.Context, request openapi.RequestPasswordResetRequestObject) (openapi.RequestPasswordResetResponseObject, error) {
	err := h.service.RequestPasswordReset(ctx, string(request.Body.Email), access.GetClientAddress(ctx))
	if err != nil {
		return nil, err
	}
	return openapi.RequestPasswordReset204Response{}, nil
}

// InspectAccountCode handles POST /auth/codes/inspect.
func (h *Handler) InspectAccountCode(ctx context.Context, request openapi.InspectAccountCodeRequestObject) (openapi.InspectAccountCodeResponseObject, error) {
	details, err := h.service.InspectCode(ctx, request.Body.Code, access.GetClientAddress(ctx))
	if err != nil {
		return nil, err
	}
	return openapi.InspectAccountCode200JSONResponse{
		Purpose:     openapi.AccountCodePurpose(details.Purpose),
		Email:       details.Email,
		DisplayName: details.DisplayName,
		CenterName:  details.CenterName,
	}, nil
}

// RedeemAccountCode handles POST /auth/codes/redeem.
func (h *Handler) RedeemAccountCode(ctx context.Context, request openapi.RedeemAccountCodeRequestObject) (openapi.RedeemAccountCodeResponseObject, error) {
	tokens, err := h.service.RedeemCode(ctx, request.Body.Code, request.Body.Password, access.GetClientAddress(ctx))
	if err != nil {
		return nil, err
	}
	return openapi.RedeemAccountCode200JSONResponse(tokens), nil
}

// ChangePassword handles POST /me/password.
func (h *Handler) ChangePassword(ctx context.Context, request openapi.ChangePasswordRequestObject) (openapi.ChangePasswordResponseObject, error) {
	tokens, err := h.service.ChangePassword(ctx, access.GetPrincipal(ctx).UserID, request.Body.CurrentPassword, request.Body.NewPassword)
	if err != nil {
		return nil, err
	}
	return openapi.ChangePassword200JSONResponse(tokens), nil
}

// UpdateProfile handles PATCH /me.
func (h *Handler) UpdateProfile(ctx context.Context, request openapi.UpdateProfileRequestObject) (openapi.UpdateProfileResponseObject, error) {
	principal := access.GetPrincipal(ctx)
	if err := h.service.UpdateProfile(ctx, principal.UserID, ProfilePatch(*request.Body)); err != nil {
		return nil, err
	}
	user, err := h.service.auth.GetAPIUser(ctx, principal)
	if err != nil {
		return nil, err
	}
	return openapi.UpdateProfile200JSONResponse(user), nil
}

// RequestAccountDeletion handles PUT /me/deletion-request.
func (h *Handler) RequestAccountDeletion(ctx context.Context, _ openapi.RequestAccountDeletionRequestObject) (openapi.RequestAccountDeletionResponseObject, error) {
	principal := access.GetPrincipal(ctx)
	if err := h.service.RequestDeletion(ctx, principal.UserID); err != nil {
		return nil, err
	}
	user, err := h.service.auth.GetAPIUser(ctx, principal)
	if err != nil {
		return nil, err
	}
	return openapi.RequestAccountDeletion200JSONResponse(user), nil
}

// WithdrawAccountDeletion handles DELETE /me/deletion-request.
func (h *Handler) WithdrawAccountDeletion(ctx context.Context, _ openapi.WithdrawAccountDeletionRequestObject) (openapi.WithdrawAccountDeletionResponseObject, error) {
	principal := access.GetPrincipal(ctx)
	if err := h.service.WithdrawDeletion(ctx, principal.UserID); err != nil {
		return nil, err
	}
	user, err := h.service.auth.GetAPIUser(ctx, principal)
	if err != nil {
		return nil, err
	}
	return openapi.WithdrawAccountDeletion200JSONResponse(user), nil
}

// ListDeletionRequests handles GET /centers/{centerId}/deletion-requests.
func (h *Handler) ListDeletionRequests(ctx context.Context, request openapi.ListDeletionRequestsRequestObject) (openapi.ListDeletionRequestsResponseObject, error) {
	page, err := h.service.ListDeletionRequests(ctx, request.CenterID, pagination.Request{Cursor: request.Params.Cursor, Limit: request.Params.Limit})
	if err != nil {
		return nil, err
	}
	return openapi.ListDeletionRequests200JSONResponse{Items: convert.MapSlice(page.Items, toAPIDeletionRequest), NextCursor: page.NextCursor}, nil
}

// ApproveDeletionRequest handles POST /centers/{centerId}/deletion-requests/{userId}/approve.
func (h *Handler) ApproveDeletionRequest(ctx context.Context, request openapi.ApproveDeletionRequestRequestObject) (openapi.ApproveDeletionRequestResponseObject, error) {
	err := h.service.ApproveDeletion(ctx, access.GetPrincipal(ctx), request.CenterID, request.UserID)
	if err != nil {
		return nil, err
	}
	return openapi.ApproveDeletionRequest204Response{}, nil
}

// DeclineDeletionRequest handles DELETE /centers/{centerId}/deletion-requests/{userId}.
func (h *Handler) DeclineDeletionRequest(ctx context.Context, request openapi.DeclineDeletionRequestRequestObject) (openapi.DeclineDeletionRequestResponseObject, error) {
	err := h.service.DeclineDeletion(ctx, access.GetPrincipal(ctx), request.CenterID, request.UserID)
	if err != nil {
		return nil, err
	}
	return openapi.DeclineDeletionRequest204Response{}, nil
}

// ResendInvite handles POST /centers/{centerId}/users/{userId}/invite.
func (h *Handler) ResendInvite(ctx context.Context, request openapi.ResendInviteRequestObject) (openapi.ResendInviteResponseObject, error) {
	err := h.service.ResendInvite(ctx, access.GetPrincipal(ctx), request.CenterID, request.UserID)
	if err != nil {
		return nil, err
	}
	return openapi.ResendInvite204Response{}, nil
}

// RevokeInvite handles DELETE /centers/{centerId}/users/{userId}/invite.
func (h *Handler) RevokeInvite(ctx context.Context, request openapi.RevokeInviteRequestObject) (openapi.RevokeInviteResponseObject, error) {
	err := h.service.RevokeInvite(ctx, access.GetPrincipal(ctx), request.CenterID, request.UserID)
	if err != nil {
		return nil, err
	}
	return openapi.RevokeInvite204Response{}, nil
}

// DeactivateUser handles POST /centers/{centerId}/users/{userId}/deactivate.
func (h *Handler) DeactivateUser(ctx context.Context, request openapi.DeactivateUserRequestObject) (openapi.DeactivateUserResponseObject, error) {
	err := h.service.DeactivateUser(ctx, access.GetPrincipal(ctx), request.CenterID, request.UserID)
	if err != nil {
		return nil, err
	}
	return openapi.DeactivateUser204Response{}, nil
}

// ReactivateUser handles POST /centers/{centerId}/users/{userId}/reactivate.
func (h *Handler) ReactivateUser(ctx context.Context, request openapi.ReactivateUserRequestObject) (openapi.ReactivateUserResponseObject, error) {
	err := h.service.ReactivateUser(ctx, access.GetPrincipal(ctx), request.CenterID, request.UserID)
	if err != nil {
		return nil, err
	}
	return openapi.ReactivateUser204Response{}, nil
}

// RemoveAdministrator handles DELETE /centers/{centerId}/administrators/{userId}.
func (h *Handler) RemoveAdministrator(ctx context.Context, request openapi.RemoveAdministratorRequestObject) (openapi.RemoveAdministratorResponseObject, error) {
	err := h.service.RemoveAdministrator(ctx, access.GetPrincipal(ctx), request.CenterID, request.UserID)
	if err != nil {
		return nil, err
	}
	return openapi.RemoveAdministrator204Response{}, nil
}

// ToAPIAccount converts account to its generated type.
func ToAPIAccount(account Account) openapi.Account {
	return openapi.Account{ID: account.ID, Email: account.Email, DisplayName: account.DisplayName, Status: openapi.AccountStatus(account.Status)}
}

func toAPIDeletionRequest(request DeletionRequest) openapi.DeletionRequest {
	return openapi.DeletionRequest{
		UserID:      request.UserID,
		DisplayName: request.DisplayName,
		Email:       request.Email,
		Role:        openapi.Role(request.Role),
		PartnerName: request.PartnerName,
		RequestedAt: request.RequestedAt,
	}
}
