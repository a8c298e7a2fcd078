package employees

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"loggia/api/internal/accounts"
	"loggia/api/internal/openapi"
	"loggia/api/internal/platform/access"
	"loggia/api/internal/platform/convert"
	"loggia/api/internal/platform/database"
	"loggia/api/internal/platform/pagination"
)

// EmployeeView is an employee with the details that the caller may see.
type EmployeeView struct {
	Employee
	// Account is nil, and OpenTaskCount 0, unless the caller is an administrator.
	Account       *accounts.Account
	OpenTaskCount int
}

// EmployeeFilter narrows a list of employees; a nil field does not filter.
type EmployeeFilter struct {
	Search *string
	Active *bool
}

var employeeKeyset = pagination.NewKeyset("full_name", "id", pagination.Ascending,
	func(employee Employee) (string, uuid.UUID) { return employee.FullName, employee.ID })

// ListEmployees returns a page of the staff of centerID by name.
func (s *Service) ListEmployees(ctx context.Context, principal access.Principal, centerID uuid.UUID, filter EmployeeFilter, request pagination.Request) (pagination.Page[EmployeeView], error) {
	query := s.filterEmployees(ctx, principal, centerID, filter.Search)
	if filter.Active != nil {
		query = query.Where("active = ?", *filter.Active)
	}
	page, err := pagination.FindPage(query, employeeKeyset, request)
	if err != nil {
		return pagination.Page[EmployeeView]{}, err
	}
	views, err := s.loadViews(ctx, principal, page.Items)
	return pagination.Page[EmployeeView]{Items: views, NextCursor: page.NextCursor}, err
}

// CountEmployees counts the staff of centerID that match search.
func (s *Service) CountEmployees(ctx context.Context, principal access.Principal, centerID uuid.UUID, search *string) (openapi.EmployeeCounts, error) {
	var counts openapi.EmployeeCounts
	err := s.filterEmployees(ctx, principal, centerID, search).Table("employees").
		Select("count(*) FILTER (WHERE active) AS active, count(*) FILTER (WHERE NOT active) AS deactivated").Find(&counts).Error
	if err != nil {
		return openapi.EmployeeCounts{}, fmt.Errorf("count employees of center %s: %w", centerID, err)
	}
	return counts, nil
}

// GetEmployee returns one member of the staff of centerID.
func (s *Service) GetEmployee(ctx context.Context, principal access.Principal, centerID, employeeID uuid.UUID) (EmployeeView, error) {
	employee, err := findEmployee(s.db.WithContext(ctx), centerID, employeeID)
	if err != nil {
		return EmployeeView{}, err
	}
	views, err := s.loadViews(ctx, principal, []Employee{employee})
	if err != nil {
		return EmployeeView{}, err
	}
	return views[0], nil
}

func findEmployee(db *gorm.DB, centerID, employeeID uuid.UUID) (Employee, error) {
	var employee Employee
	if err := selectEmployees(db, centerID).Where("id = ?", employeeID).Take(&employee).Error; err != nil {
		return Employee{}, fmt.Errorf("get employee %s: %w", employeeID, err)
	}
	return employee, nil
}

// filterEmployees searches only the fields that principal may see.
func (s *Service) filterEmployees(ctx context.Context, principal access.Principal, centerID uuid.UUID, search *string) *gorm.DB {
	searchColumns := []string{"full_name"}
	if principal.IsAdmin() {
		searchColumns = append(searchColumns, "position", "department", "(SELECT email FROM users WHERE users.id = employees.user_id)")
	}
	return database.FilterBySearch(selectEmployees(s.db.WithContext(ctx), centerID), search, searchColumns...)
}

// selectEmployees omits deleted accounts and removed administrators, whose rows remain without a membership.
func selectEmployees(db *gorm.DB, centerID uuid.UUID) *gorm.DB {
	return db.Joins("JOIN center_memberships USING (user_id, center_id)").Where("center_id = ?", centerID)
}

func (s *Service) loadViews(ctx context.Context, principal access.Principal, employees []Employee) ([]EmployeeView, error) {
	if !principal.IsAdmin() || len(employees) == 0 {
		return convert.MapSlice(employees, func(employee Employee) EmployeeView { return EmployeeView{Employee: employee} }), nil
	}
	db := s.db.WithContext(ctx)
	userIDs := convert.MapSlice(employees, func(employee Employee) uuid.UUID { return employee.UserID })
	accountsByID, err := s.accounts.GetAccounts(db, userIDs...)
	if err != nil {
		return nil, err
	}
	openTaskCounts, err := s.countOpenTasks(ctx, db, convert.MapSlice(employees, func(employee Employee) uuid.UUID { return employee.ID }))
	if err != nil {
		return nil, err
	}
	return convert.MapSlice(employees, func(employee Employee) EmployeeView {
		return EmployeeView{Employee: employee, Account: new(accountsByID[employee.UserID]), OpenTaskCount: openTaskCounts[employee.ID]}
	}), nil
}
