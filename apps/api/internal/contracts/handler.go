package contracts

import (
	"context"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"loggia/api/internal/openapi"
	"loggia/api/internal/platform/access"
	"loggia/api/internal/platform/convert"
	"loggia/api/internal/platform/database"
	"loggia/api/internal/platform/pagination"
)

// Handler implements the operations tagged contracts. Request validation guarantees that every amount parses.
type Handler struct {
	service *Service
}

// NewHandler returns a Handler.
func NewHandler(service *Service) *Handler {
	return &Handler{service: service}
}

// ListContracts handles GET /centers/{centerId}/contracts.
func (h *Handler) ListContracts(ctx context.Context, request openapi.ListContractsRequestObject) (openapi.ListContractsResponseObject, error) {
	params := request.Params
	page, err := h.service.ListContracts(ctx, access.GetPrincipal(ctx), request.CenterID,
		ContractFilter{Status: params.Status, PremisesID: params.PremisesID, Search: params.Q},
		pagination.Request{Cursor: params.Cursor, Limit: params.Limit})
	if err != nil {
		return nil, err
	}
	return openapi.ListContracts200JSONResponse{Items: convert.MapSlice(page.Items, toAPISummary), NextCursor: page.NextCursor}, nil
}

// CountContracts handles GET /centers/{centerId}/contract-counts.
func (h *Handler) CountContracts(ctx context.Context, request openapi.CountContractsRequestObject) (openapi.CountContractsResponseObject, error) {
	counts, err := h.service.CountContracts(ctx, access.GetPrincipal(ctx), request.CenterID, ContractFilter{PremisesID: request.Params.PremisesID, Search: request.Params.Q})
	if err != nil {
		return nil, err
	}
	return openapi.CountContracts200JSONResponse(counts), nil
}

// CreateContract handles POST /centers/{centerId}/contracts.
func (h *Handler) CreateContract(ctx context.Context, request openapi.CreateContractRequestObject) (openapi.CreateContractResponseObject, error) {
	body := request.Body
	view, err := h.service.CreateContract(ctx, access.GetPrincipal(ctx), Contract{
		CenterID:       request.CenterID,
		PartnerID:      body.PartnerID,
		PremisesID:     body.PremisesID,
		StartDate:      database.FromAPIDate(body.StartDate),
		EndDate:        database.FromAPIDate(body.EndDate),
		Parties:        convert.GetOrDefault(body.Parties, ""),
		Clauses:        convert.GetOrDefault(body.Clauses, ""),
		DocumentKeys:   convert.GetOrDefault(body.DocumentKeys, []uuid.UUID{}),
		BaseRent:       decimal.RequireFromString(body.BaseRent),
		Currency:       body.Currency,
		MaintenanceFee: decimal.RequireFromString(convert.GetOrDefault(body.MaintenanceFee, "0")),
		Deposit:        decimal.RequireFromString(convert.GetOrDefault(body.Deposit, "0")),
		PaymentDay:     body.PaymentDay,
		TradeCategory:  convert.GetOrDefault(body.TradeCategory, ""),
		Brand:          convert.GetOrDefault(body.Brand, ""),
		OpeningHours:   convert.GetOrDefault(body.OpeningHours, ""),
	})
	if err != nil {
		return nil, err
	}
	return openapi.CreateContract201JSONResponse(toAPIContract(view)), nil
}

// GetContract handles GET /centers/{centerId}/contracts/{contractId}.
func (h *Handler) GetContract(ctx context.Context, request openapi.GetContractRequestObject) (openapi.GetContractResponseObject, error) {
	principal := access.GetPrincipal(ctx)
	view, err := h.service.GetContract(ctx, principal, request.CenterID, request.ContractID)
	if err != nil {
		return nil, err
	}
	if !principal.IsAdmin() {
		return openapi.GetContract200JSONResponse(toAPISummary(view)), nil
	}
	return openapi.GetContract200JSONResponse(toAPIContract(view)), nil
}

// UpdateContract handles PATCH /centers/{centerId}/contracts/{contractId}.
func (h *Handler) UpdateContract(ctx context.Context, request openapi.UpdateContractRequestObject) (openapi.UpdateContractResponseObject, error) {
	body := request.Body
	view, err := h.service.UpdateContract(ctx, access.GetPrincipal(ctx), request.CenterID, request.ContractID, ContractPatch{
		Version:        body.Version,
		StartDate:      convert.MapPointer(body.StartDate, database.FromAPIDate),
		EndDate:        convert.MapPointer(body.EndDate, database.FromAPIDate),
		Parties:        body.Parties,
		Clauses:        body.Clauses,
		DocumentKeys:   body.DocumentKeys,
		BaseRent:       convert.MapPointer(body.BaseRent, decimal.RequireFromString),
		Currency:       body.Currency,
		MaintenanceFee: convert.MapPointer(body.MaintenanceFee, decimal.RequireFromString),
		Deposit:        convert.MapPointer(body.Deposit, decimal.RequireFromString),
		PaymentDay:     body.PaymentDay,
		TradeCategory:  body.TradeCategory,
		Brand:          body.Brand,
		OpeningHours:   body.OpeningHours,
	})
	if err != nil {
		return nil, err
	}
	return openapi.UpdateContract200JSONResponse(toAPIContract(view)), nil
}

// TerminateContract handles POST /centers/{centerId}/contracts/{contractId}/terminate.
func (h *Handler) TerminateContract(ctx context.Context, request openapi.TerminateContractRequestObject) (openapi.TerminateContractResponseObject, error) {
	view, err := h.service.TerminateContract(ctx, access.GetPrincipal(ctx), request.CenterID, request.ContractID, request.Body.Reason)
	if err != nil {
		return nil, err
	}
	return openapi.TerminateContract200JSONResponse(toAPIContract(view)), nil
}

// toAPISummary converts the fields that the contract's partner may read.
func toAPISummary(view ContractView) openapi.Contract {
	return openapi.Contract{
		ID:             view.ID,
		CenterID:       view.CenterID,
		PartnerID:      view.PartnerID,
		PartnerName:    view.PartnerName,
		PremisesID:     view.PremisesID,
		UnitCode:       view.UnitCode,
		AreaM2:         view.AreaM2,
		Status:         view.Status,
		DaysLeft:       view.DaysLeft,
		StartDate:      view.StartDate.ToAPIDate(),
		EndDate:        view.EndDate.ToAPIDate(),
		BaseRent:       formatAmount(view.BaseRent, view.Currency),
		Currency:       view.Currency,
		MaintenanceFee: formatAmount(view.MaintenanceFee, view.Currency),
		MonthlyTotal:   formatAmount(view.BaseRent.Add(view.MaintenanceFee), view.Currency),
		Deposit:        formatAmount(view.Deposit, view.Currency),
		PaymentDay:     view.PaymentDay,
		TradeCategory:  view.TradeCategory,
		Brand:          view.Brand,
		OpeningHours:   view.OpeningHours,
	}
}

// toAPIContract adds the fields that only administrators may read.
func toAPIContract(view ContractView) openapi.Contract {
	contract := toAPISummary(view)
	contract.Parties = &view.Parties
	contract.Clauses = &view.Clauses
	contract.DocumentKeys = &view.DocumentKeys
	contract.Documents = &view.Documents
	contract.TerminatedAt = view.TerminatedAt
	contract.TerminationReason = view.TerminationReason
	contract.Version = &view.Version
	return contract
}
