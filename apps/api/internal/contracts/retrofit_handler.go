package contracts

import (
	"context"

	"github.com/google/uuid"

	"loggia/api/internal/openapi"
	"loggia/api/internal/platform/access"
	"loggia/api/internal/platform/convert"
	"loggia/api/internal/platform/database"
	"loggia/api/internal/platform/pagination"
)

// ListRetrofits handles GET /centers/{centerId}/contracts/{contractId}/retrofits.
func (h *Handler) ListRetrofits(ctx context.Context, request openapi.ListRetrofitsRequestObject) (openapi.ListRetrofitsResponseObject, error) {
	page, err := h.service.ListRetrofits(ctx, request.CenterID, request.ContractID,
		pagination.Request{Cursor: request.Params.Cursor, Limit: request.Params.Limit})
	if err != nil {
		return nil, err
	}
	return openapi.ListRetrofits200JSONResponse{Items: convert.MapSlice(page.Items, toAPIRetrofit), NextCursor: page.NextCursor}, nil
}

// CreateRetrofit handles POST /centers/{centerId}/contracts/{contractId}/retrofits.
func (h *Handler) CreateRetrofit(ctx context.Context, request openapi.CreateRetrofitRequestObject) (openapi.CreateRetrofitResponseObject, error) {
	body := request.Body
	retrofit, err := h.service.CreateRetrofit(ctx, access.GetPrincipal(ctx), request.CenterID, Retrofit{
		ContractID:  request.ContractID,
		Description: body.Description,
		Contractor:  convert.GetOrDefault(body.Contractor, ""),
		StartDate:   database.FromAPIDate(body.StartDate),
		EndDate:     convert.MapPointer(body.EndDate, database.FromAPIDate),
		Status:      body.Status,
		FileKeys:    convert.GetOrDefault(body.FileKeys, []uuid.UUID{}),
	})
	if err != nil {
		return nil, err
	}
	return openapi.CreateRetrofit201JSONResponse(toAPIRetrofit(retrofit)), nil
}

// GetRetrofit handles GET /centers/{centerId}/contracts/{contractId}/retrofits/{retrofitId}.
func (h *Handler) GetRetrofit(ctx context.Context, request openapi.GetRetrofitRequestObject) (openapi.GetRetrofitResponseObject, error) {
	retrofit, err := h.service.GetRetrofit(ctx, RetrofitPath(request))
	if err != nil {
		return nil, err
	}
	return openapi.GetRetrofit200JSONResponse(toAPIRetrofit(retrofit)), nil
}

// UpdateRetrofit handles PATCH /centers/{centerId}/contracts/{contractId}/retrofits/{retrofitId}.
func (h *Handler) UpdateRetrofit(ctx context.Context, request openapi.UpdateRetrofitRequestObject) (openapi.UpdateRetrofitResponseObject, error) {
	path := RetrofitPath{CenterID: request.CenterID, ContractID: request.ContractID, RetrofitID: request.RetrofitID}
	retrofit, err := h.service.UpdateRetrofit(ctx, access.GetPrincipal(ctx), path, *request.Body)
	if err != nil {
		return nil, err
	}
	return openapi.UpdateRetrofit200JSONResponse(toAPIRetrofit(retrofit)), nil
}

func toAPIRetrofit(retrofit Retrofit) openapi.Retrofit {
	return openapi.Retrofit{
		ID:          retrofit.ID,
		ContractID:  retrofit.ContractID,
		PremisesID:  retrofit.PremisesID,
		Description: retrofit.Description,
		Contractor:  retrofit.Contractor,
		StartDate:   retrofit.StartDate.ToAPIDate(),
		EndDate:     convert.MapPointer(retrofit.EndDate, database.Date.ToAPIDate),
		Status:      retrofit.Status,
		FileKeys:    retrofit.FileKeys,
		Files:       retrofit.Files,
		Version:     retrofit.Version,
	}
}
