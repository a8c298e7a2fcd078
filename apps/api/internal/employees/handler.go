package employees

import (
	"context"

	"loggia/api/internal/accounts"
	"loggia/api/internal/openapi"
	"loggia/api/internal/platform/access"
	"loggia/api/internal/platform/convert"
	"loggia/api/internal/platform/pagination"
)

// Handler implements the operations tagged employees.
type Handler struct {
	service *Service
}

// NewHandler returns a Handler.
func NewHandler(service *Service) *Handler {
	return &Handler{service: service}
}

// ListEmployees handles GET /centers/{centerId}/employees.
func (h *Handler) ListEmployees(ctx context.Context, request openapi.ListEmployeesRequestObject) (openapi.ListEmployeesResponseObject, error) {
	params := request.Params
	page, err := h.service.ListEmployees(ctx, access.GetPrincipal(ctx), request.CenterID,
		EmployeeFilter{Search: params.Q, Active: params.Active}, pagination.Request{Cursor: params.Cursor, Limit: params.Limit})
	if err != nil {
		return nil, err
	}
	return openapi.ListEmployees200JSONResponse{Items: convert.MapSlice(page.Items, toAPIEmployee), NextCursor: page.NextCursor}, nil
}

// CountEmployees handles GET /centers/{centerId}/employee-counts.
func (h *Handler) CountEmployees(ctx context.Context, request openapi.CountEmployeesRequestObject) (openapi.CountEmployeesResponseObject, error) {
	counts, err := h.service.CountEmployees(ctx, access.GetPrincipal(ctx), request.CenterID, request.Params.Q)
	if err != nil {
		return nil, err
	}
	return openapi.CountEmployees200JSONResponse(counts), nil
}

// CreateEmployee handles POST /centers/{centerId}/employees.
func (h *Handler) CreateEmployee(ctx context.Context, request openapi.CreateEmployeeRequestObject) (openapi.CreateEmployeeResponseObject, error) {
	body := request.Body
	employee := Employee{
		CenterID:          request.CenterID,
		FullName:          body.FullName,
		Position:          convert.GetOrDefault(body.Position, ""),
		Department:        convert.GetOrDefault(body.Department, ""),
		Phone:             convert.GetOrDefault(body.Phone, ""),
		CanAnswerMessages: convert.GetOrDefault(body.CanAnswerMessages, false),
		Active:            convert.GetOrDefault(body.Active, true),
	}
	view, err := h.service.CreateEmployee(ctx, access.GetPrincipal(ctx), employee, string(body.Email), access.Role(body.Role))
	if err != nil {
		return nil, err
	}
	return openapi.CreateEmployee201JSONResponse(toAPIEmployee(view)), nil
}

// GetEmployee handles GET /centers/{centerId}/employees/{employeeId}.
func (h *Handler) GetEmployee(ctx context.Context, request openapi.GetEmployeeRequestObject) (openapi.GetEmployeeResponseObject, error) {
	view, err := h.service.GetEmployee(ctx, access.GetPrincipal(ctx), request.CenterID, request.EmployeeID)
	if err != nil {
		return nil, err
	}
	return openapi.GetEmployee200JSONResponse(toAPIEmployee(view)), nil
}

// UpdateEmployee handles PATCH /centers/{centerId}/employees/{employeeId}.
func (h *Handler) UpdateEmployee(ctx context.Context, request openapi.UpdateEmployeeRequestObject) (openapi.UpdateEmployeeResponseObject, error) {
	body := request.Body
	view, err := h.service.UpdateEmployee(ctx, access.GetPrincipal(ctx), request.CenterID, request.EmployeeID, EmployeePatch{
		UserPatch: accounts.UserPatch{
			DisplayName: body.FullName,
			Email:       (*string)(body.Email),
			Role:        (*access.Role)(body.Role),
			Active:      body.Active,
		},
		Version:           body.Version,
		Position:          body.Position,
		Department:        body.Department,
		Phone:             body.Phone,
		CanAnswerMessages: body.CanAnswerMessages,
	})
	if err != nil {
		return nil, err
	}
	return openapi.UpdateEmployee200JSONResponse(toAPIEmployee(view)), nil
}

func toAPIEmployee(view EmployeeView) openapi.Employee {
	employee := openapi.Employee{ID: view.ID, CenterID: view.CenterID, FullName: view.FullName, Active: view.Active}
	if view.Account == nil {
		return employee
	}
	employee.Position = &view.Position
	employee.Department = &view.Department
	employee.Phone = &view.Phone
	employee.CanAnswerMessages = &view.CanAnswerMessages
	employee.UserID = &view.UserID
	employee.Email = &view.Account.Email
	employee.Role = new(openapi.StaffRole(view.Account.Role))
	employee.AccountStatus = new(openapi.AccountStatus(view.Account.Status))
	employee.OpenTaskCount = &view.OpenTaskCount
	employee.Version = &view.Version
	return employee
}
