package employees

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"loggia/api/internal/accounts"
	"loggia/api/internal/platform/access"
	"loggia/api/internal/platform/apierror"
	"loggia/api/internal/platform/convert"
	"loggia/api/internal/platform/database"
)

// CountOpenTasksFunc returns the number of open tasks of each of employeeIDs.
type CountOpenTasksFunc func(ctx context.Context, tx *gorm.DB, employeeIDs []uuid.UUID) (map[uuid.UUID]int, error)

// Service implements the employee rules.
type Service struct {
	db             *gorm.DB
	accounts       *accounts.Service
	countOpenTasks CountOpenTasksFunc
}

// NewService returns a Service.
func NewService(db *gorm.DB, accountService *accounts.Service, countOpenTasks CountOpenTasksFunc) *Service {
	return &Service{db: db, accounts: accountService, countOpenTasks: countOpenTasks}
}

// EmployeePatch holds the changes to the employee at Version; a nil field stays unchanged.
type EmployeePatch struct {
	accounts.UserPatch
	Version           int
	Position          *string
	Department        *string
	Phone             *string
	CanAnswerMessages *bool
}

// CreateEmployee stores employee with a new user and invites that user.
func (s *Service) CreateEmployee(ctx context.Context, principal access.Principal, employee Employee, email string, role access.Role) (EmployeeView, error) {
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		employee.UserID, err = s.accounts.InviteUser(ctx, tx, accounts.NewUser{
			CenterID: employee.CenterID, Email: email, DisplayName: employee.FullName, Role: role, Active: employee.Active,
		})
		if err != nil {
			return err
		}
		return insertEmployee(tx, &employee)
	})
	if err != nil {
		return EmployeeView{}, err
	}
	return s.GetEmployee(ctx, principal, employee.CenterID, employee.ID)
}

// UpdateEmployee applies patch to the employee and to the employee's account.
func (s *Service) UpdateEmployee(ctx context.Context, principal access.Principal, centerID, employeeID uuid.UUID, patch EmployeePatch) (EmployeeView, error) {
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		user, employee, err := lockEmployee(tx, principal, centerID, employeeID)
		if err != nil {
			return err
		}
		if err := apierror.CheckVersion(employee.Version, patch.Version); err != nil {
			return err
		}
		if err := s.accounts.UpdateUser(ctx, tx, user, patch.UserPatch); err != nil {
			return err
		}
		return tx.Model(&employee).Updates(map[string]any{
			"full_name":           convert.GetOrDefault(patch.DisplayName, employee.FullName),
			"position":            convert.GetOrDefault(patch.Position, employee.Position),
			"department":          convert.GetOrDefault(patch.Department, employee.Department),
			"phone":               convert.GetOrDefault(patch.Phone, employee.Phone),
			"can_answer_messages": convert.GetOrDefault(patch.CanAnswerMessages, employee.CanAnswerMessages),
			"version":             employee.Version + 1,
		}).Error
	})
	if err != nil {
		return EmployeeView{}, err
	}
	return s.GetEmployee(ctx, principal, centerID, employeeID)
}

// lockEmployee locks the user before the Employee row, so the first read only finds the user's id.
func lockEmployee(tx *gorm.DB, principal access.Principal, centerID, employeeID uuid.UUID) (accounts.LockedUser, Employee, error) {
	employee, err := findEmployee(tx, centerID, employeeID)
	if err != nil {
		return accounts.LockedUser{}, Employee{}, err
	}
	user, err := accounts.LockManagedUser(tx, principal, centerID, employee.UserID)
	if err != nil {
		return accounts.LockedUser{}, Employee{}, err
	}
	employee, err = findEmployee(database.LockForUpdate(tx), centerID, employeeID)
	return user, employee, err
}

func insertEmployee(tx *gorm.DB, employee *Employee) error {
	if err := tx.Create(employee).Error; err != nil {
		return fmt.Errorf("create employee of user %s: %w", employee.UserID, err)
	}
	return nil
}
