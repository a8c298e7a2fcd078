package partners

import (
	"context"

	"loggia/api/internal/accounts"
	"loggia/api/internal/openapi"
	"loggia/api/internal/platform/access"
	"loggia/api/internal/platform/convert"
	"loggia/api/internal/platform/pagination"
)

// Handler implements the operations tagged partners.
type Handler struct {
	service *Service
}

// NewHandler returns a Handler.
func NewHandler(service *Service) *Handler {
	return &Handler{service: service}
}

// ListPartners handles GET /centers/{centerId}/partners.
func (h *Handler) ListPartners(ctx context.Context, request openapi.ListPartnersRequestObject) (openapi.ListPartnersResponseObject, error) {
	principal, params := access.GetPrincipal(ctx), request.Params
	filter := PartnerFilter{Search: params.Q, Archived: convert.GetOrDefault(params.Archived, false)}
	page, err := h.service.ListPartners(ctx, principal, request.CenterID, filter, pagination.Request{Cursor: params.Cursor, Limit: params.Limit})
	if err != nil {
		return nil, err
	}
	items := convert.MapSlice(page.Items, func(view PartnerView) openapi.Partner { return toAPIPartner(principal, view) })
	return openapi.ListPartners200JSONResponse{Items: items, NextCursor: page.NextCursor}, nil
}

// CountPartners handles GET /centers/{centerId}/partner-counts.
func (h *Handler) CountPartners(ctx context.Context, request openapi.CountPartnersRequestObject) (openapi.CountPartnersResponseObject, error) {
	counts, err := h.service.CountPartners(ctx, access.GetPrincipal(ctx), request.CenterID, request.Params.Q)
	if err != nil {
		return nil, err
	}
	return openapi.CountPartners200JSONResponse(counts), nil
}

// CreatePartner handles POST /centers/{centerId}/partners.
func (h *Handler) CreatePartner(ctx context.Context, request openapi.CreatePartnerRequestObject) (openapi.CreatePartnerResponseObject, error) {
	principal, body := access.GetPrincipal(ctx), request.Body
	view, err := h.service.CreatePartner(ctx, principal, Partner{
		CenterID:     request.CenterID,
		CompanyName:  body.CompanyName,
		TaxID:        body.TaxID,
		ContactName:  convert.GetOrDefault(body.ContactName, ""),
		ContactPhone: convert.GetOrDefault(body.ContactPhone, ""),
		ContactEmail: convert.GetOrDefault(body.ContactEmail, ""),
	})
	if err != nil {
		return nil, err
	}
	return openapi.CreatePartner201JSONResponse(toAPIPartner(principal, view)), nil
}

// GetPartner handles GET /centers/{centerId}/partners/{partnerId}.
func (h *Handler) GetPartner(ctx context.Context, request openapi.GetPartnerRequestObject) (openapi.GetPartnerResponseObject, error) {
	principal := access.GetPrincipal(ctx)
	view, err := h.service.GetPartner(ctx, principal, request.CenterID, request.PartnerID)
	if err != nil {
		return nil, err
	}
	return openapi.GetPartner200JSONResponse(toAPIPartner(principal, view)), nil
}

// UpdatePartner handles PATCH /centers/{centerId}/partners/{partnerId}.
func (h *Handler) UpdatePartner(ctx context.Context, request openapi.UpdatePartnerRequestObject) (openapi.UpdatePartnerResponseObject, error) {
	principal := access.GetPrincipal(ctx)
	view, err := h.service.UpdatePartner(ctx, principal, request.CenterID, request.PartnerID, PartnerPatch(*request.Body))
	if err != nil {
		return nil, err
	}
	return openapi.UpdatePartner200JSONResponse(toAPIPartner(principal, view)), nil
}

// InvitePartnerUser handles POST /centers/{centerId}/partners/{partnerId}/users.
func (h *Handler) InvitePartnerUser(ctx context.Context, request openapi.InvitePartnerUserRequestObject) (openapi.InvitePartnerUserResponseObject, error) {
	account, err := h.service.InviteUser(ctx, request.CenterID, request.PartnerID, string(request.Body.Email), request.Body.DisplayName)
	if err != nil {
		return nil, err
	}
	return openapi.InvitePartnerUser201JSONResponse(accounts.ToAPIAccount(account)), nil
}

// ListPremises handles GET /centers/{centerId}/premises.
func (h *Handler) ListPremises(ctx context.Context, request openapi.ListPremisesRequestObject) (openapi.ListPremisesResponseObject, error) {
	params := request.Params
	filter := PremisesFilter{
		Search:    params.Q,
		Occupied:  params.Occupied,
		PartnerID: params.PartnerID,
		Archived:  convert.GetOrDefault(params.Archived, false),
	}
	page, err := h.service.ListPremises(ctx, access.GetPrincipal(ctx), request.CenterID, filter,
		pagination.Request{Cursor: params.Cursor, Limit: params.Limit})
	if err != nil {
		return nil, err
	}
	return openapi.ListPremises200JSONResponse{Items: convert.MapSlice(page.Items, toAPIPremises), NextCursor: page.NextCursor}, nil
}

// CountPremises handles GET /centers/{centerId}/premises-counts.
func (h *Handler) CountPremises(ctx context.Context, request openapi.CountPremisesRequestObject) (openapi.CountPremisesResponseObject, error) {
	counts, err := h.service.CountPremises(ctx, access.GetPrincipal(ctx), request.CenterID, request.Params.Q)
	if err != nil {
		return nil, err
	}
	return openapi.CountPremises200JSONResponse(counts), nil
}

// CreatePremises handles POST /centers/{centerId}/premises.
func (h *Handler) CreatePremises(ctx context.Context, request openapi.CreatePremisesRequestObject) (openapi.CreatePremisesResponseObject, error) {
	body := request.Body
	view, err := h.service.CreatePremises(ctx, access.GetPrincipal(ctx), Premises{
		CenterID: request.CenterID, UnitCode: body.UnitCode, Floor: body.Floor, AreaM2: body.AreaM2, PartnerID: body.PartnerID,
	})
	if err != nil {
		return nil, err
	}
	return openapi.CreatePremises201JSONResponse(toAPIPremises(view)), nil
}

// GetPremises handles GET /centers/{centerId}/premises/{premisesId}.
func (h *Handler) GetPremises(ctx context.Context, request openapi.GetPremisesRequestObject) (openapi.GetPremisesResponseObject, error) {
	view, err := h.service.GetPremises(ctx, access.GetPrincipal(ctx), request.CenterID, request.PremisesID)
	if err != nil {
		return nil, err
	}
	return openapi.GetPremises200JSONResponse(toAPIPremises(view)), nil
}

// UpdatePremises handles PATCH /centers/{centerId}/premises/{premisesId}.
func (h *Handler) UpdatePremises(ctx context.Context, request openapi.UpdatePremisesRequestObject) (openapi.UpdatePremisesResponseObject, error) {
	view, err := h.service.UpdatePremises(ctx, access.GetPrincipal(ctx), request.CenterID, request.PremisesID, PremisesPatch(*request.Body))
	if err != nil {
		return nil, err
	}
	return openapi.UpdatePremises200JSONResponse(toAPIPremises(view)), nil
}

func toAPIPartner(principal access.Principal, view PartnerView) openapi.Partner {
	partner := openapi.Partner{
		ID:           view.ID,
		CenterID:     view.CenterID,
		CompanyName:  view.CompanyName,
		ContactName:  view.ContactName,
		ContactPhone: view.ContactPhone,
		ContactEmail: view.ContactEmail,
		UnitCodes:    view.UnitCodes,
		Archived:     view.Archived,
		Version:      view.Version,
	}
	if canReadTaxID(principal) {
		partner.TaxID = &view.TaxID
	}
	if view.Users != nil {
		partner.Users = new(convert.MapSlice(view.Users, accounts.ToAPIAccount))
	}
	return partner
}

func toAPIPremises(view PremisesView) openapi.Premises {
	return openapi.Premises{
		ID:          view.ID,
		CenterID:    view.CenterID,
		UnitCode:    view.UnitCode,
		Floor:       view.Floor,
		AreaM2:      view.AreaM2,
		PartnerID:   view.PartnerID,
		PartnerName: view.PartnerName,
		Archived:    view.Archived,
		Version:     view.Version,
	}
}
