package centers

import (
	"context"
	"fmt"
	"regexp"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"loggia/api/internal/platform/access"
	"loggia/api/internal/platform/apierror"
	"loggia/api/internal/platform/clock"
	"loggia/api/internal/platform/convert"
	"loggia/api/internal/platform/database"
)

// CopyEmployeeFunc creates the Employee row of a new membership from the user's row in one of
// sourceCenterIDs, and returns its id.
type CopyEmployeeFunc func(tx *gorm.DB, membership Membership, sourceCenterIDs []uuid.UUID) (uuid.UUID, error)

// Service implements the rules of centers and their administrators.
type Service struct {
	db           *gorm.DB
	copyEmployee CopyEmployeeFunc
}

// NewService returns a Service.
func NewService(db *gorm.DB, copyEmployee CopyEmployeeFunc) *Service {
	return &Service{db: db, copyEmployee: copyEmployee}
}

// CenterView is a center with the calling administrator's Employee row in it.
type CenterView struct {
	Center
	EmployeeID *uuid.UUID
}

// CenterPatch holds the changes to the center at Version; a nil field stays unchanged.
type CenterPatch struct {
	Name     *string
	Timezone *string
	Version  int
}

// CreateCenter stores center with principal as its administrator.
func (s *Service) CreateCenter(ctx context.Context, principal access.Principal, center Center) (CenterView, error) {
	if err := validateTimezone(center.Timezone); err != nil {
		return CenterView{}, err
	}
	view := CenterView{Center: center}
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		if err := tx.Create(&view.Center).Error; err != nil {
			return fmt.Errorf("create center: %w", err)
		}
		view.EmployeeID, err = s.createAdminMembership(tx, principal, Membership{UserID: principal.UserID, CenterID: view.ID})
		return err
	})
	return view, err
}

// UpdateCenter applies patch.
func (s *Service) UpdateCenter(ctx context.Context, principal access.Principal, centerID uuid.UUID, patch CenterPatch) (CenterView, error) {
	var center Center
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := database.LockForUpdate(tx).Where("id = ?", centerID).Take(&center).Error; err != nil {
			return fmt.Errorf("lock center %s: %w", centerID, err)
		}
		if err := apierror.CheckVersion(center.Version, patch.Version); err != nil {
			return err
		}
		center.Name = convert.GetOrDefault(patch.Name, center.Name)
		center.Timezone = convert.GetOrDefault(patch.Timezone, center.Timezone)
		center.Version++
		if err := validateTimezone(center.Timezone); err != nil {
			return err
		}
		return tx.Select("name", "timezone", "version").Updates(&center).Error
	})
	return CenterView{Center: center, EmployeeID: principal.GetCenter(centerID).EmployeeID}, err
}

// LockCenters locks centerIDs in id order. Centers come first in the lock order of every feature.
func LockCenters(tx *gorm.DB, centerIDs ...uuid.UUID) error {
	if err := database.LockForUpdate(tx).Where("id IN ?", centerIDs).Order("id").Find(&[]Center{}).Error; err != nil {
		return fmt.Errorf("lock centers: %w", err)
	}
	return nil
}

func validateTimezone(name string) error {
	if !IsValidTimezone(name) {
		return apierror.InvalidField("timezone", "Choose a time zone such as America/Mexico_City.")
	}
	return nil
}

// timezonePattern excludes the other paths of a host's timezone directory, which a phone cannot resolve.
var timezonePattern = regexp.MustCompile(`^[A-Z][\w+-]*(/[A-Z][\w+-]*)*$`)

// IsValidTimezone reports whether name is an IANA timezone name.
func IsValidTimezone(name string) bool {
	if !timezonePattern.MatchString(name) {
		return false
	}
	_, err := clock.LoadLocation(name)
	return err == nil
}
