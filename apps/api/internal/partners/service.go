package partners

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"loggia/api/internal/accounts"
	"loggia/api/internal/centers"
	"loggia/api/internal/platform/access"
	"loggia/api/internal/platform/apierror"
	"loggia/api/internal/platform/convert"
	"loggia/api/internal/platform/database"
	"loggia/api/internal/platform/validation"
)

// Hooks holds the calls into the features that import this package. Each runs in the caller's transaction.
type Hooks struct {
	CreateConversation        func(ctx context.Context, tx *gorm.DB, centerID, partnerID uuid.UUID) error
	CancelFutureRegistrations func(ctx context.Context, tx *gorm.DB, partnerID uuid.UUID) error
}

// Service implements the rules of partners and premises. The lock order is center, partner, premises.
type Service struct {
	db       *gorm.DB
	accounts *accounts.Service
	hooks    Hooks
}

// NewService returns a Service.
func NewService(db *gorm.DB, accountService *accounts.Service, hooks Hooks) *Service {
	return &Service{db: db, accounts: accountService, hooks: hooks}
}

// PartnerPatch holds the changes to the partner at Version; a nil field stays unchanged.
type PartnerPatch struct {
	Archived     *bool
	CompanyName  *string
	ContactEmail *string
	ContactName  *string
	ContactPhone *string
	TaxID        *string
	Version      int
}

// CreatePartner stores partner with its conversation.
func (s *Service) CreatePartner(ctx context.Context, principal access.Principal, partner Partner) (PartnerView, error) {
	if err := validatePartner(partner); err != nil {
		return PartnerView{}, err
	}
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := tx.Create(&partner).Error; err != nil {
			return translateWriteError(err)
		}
		return s.hooks.CreateConversation(ctx, tx, partner.CenterID, partner.ID)
	})
	if err != nil {
		return PartnerView{}, err
	}
	return s.GetPartner(ctx, principal, partner.CenterID, partner.ID)
}

// UpdatePartner applies patch. Restoring an archived partner does not restore its units or users.
func (s *Service) UpdatePartner(ctx context.Context, principal access.Principal, centerID, partnerID uuid.UUID, patch PartnerPatch) (PartnerView, error) {
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := centers.LockCenters(tx, centerID); err != nil {
			return err
		}
		stored, err := FindPartner(database.LockForUpdate(tx), centerID, partnerID)
		if err != nil {
			return err
		}
		if err := apierror.CheckVersion(stored.Version, patch.Version); err != nil {
			return err
		}
		updated := applyPartnerPatch(stored, patch)
		if err := validatePartner(updated); err != nil {
			return err
		}
		err = tx.Select("company_name", "tax_id", "contact_name", "contact_phone", "contact_email", "archived", "version").Updates(&updated).Error
		if err != nil {
			return translateWriteError(err)
		}
		if updated.Archived && !stored.Archived {
			return s.releasePartnerRecords(ctx, tx, partnerID)
		}
		return nil
	})
	if err != nil {
		return PartnerView{}, err
	}
	return s.GetPartner(ctx, principal, centerID, partnerID)
}

// InviteUser creates a user of a current partner and mails the invite.
func (s *Service) InviteUser(ctx context.Context, centerID, partnerID uuid.UUID, email, displayName string) (accounts.Account, error) {
	db := s.db.WithContext(ctx)
	var userID uuid.UUID
	err := db.Transaction(func(tx *gorm.DB) (err error) {
		if err := lockCurrentPartner(tx, centerID, &partnerID); err != nil {
			return err
		}
		userID, err = s.accounts.InviteUser(ctx, tx, accounts.NewUser{
			CenterID: centerID, Email: email, DisplayName: displayName, Role: access.RolePartner, PartnerID: &partnerID, Active: true,
		})
		return err
	})
	if err != nil {
		return accounts.Account{}, err
	}
	accountsByID, err := s.accounts.GetAccounts(db, userID)
	return accountsByID[userID], err
}

// releasePartnerRecords vacates the units of an archived partner, deactivates its users and cancels its future registrations.
func (s *Service) releasePartnerRecords(ctx context.Context, tx *gorm.DB, partnerID uuid.UUID) error {
	err := tx.Model(&Premises{}).Where("partner_id = ?", partnerID).
		Updates(map[string]any{"partner_id": nil, "version": gorm.Expr("version + 1")}).Error
	if err != nil {
		return fmt.Errorf("vacate premises of partner %s: %w", partnerID, err)
	}
	if err := s.accounts.DeactivatePartnerUsers(ctx, tx, partnerID); err != nil {
		return err
	}
	return s.hooks.CancelFutureRegistrations(ctx, tx, partnerID)
}

// lockCurrentPartner refuses an archived partner and keeps a current one from being archived until tx ends.
// It does nothing for a nil partnerID.
func lockCurrentPartner(tx *gorm.DB, centerID uuid.UUID, partnerID *uuid.UUID) error {
	if partnerID == nil {
		return nil
	}
	partner, err := FindPartner(database.LockForShare(tx), centerID, *partnerID)
	if partner.Archived {
		return accounts.ErrPartnerArchived
	}
	return err
}

func applyPartnerPatch(partner Partner, patch PartnerPatch) Partner {
	partner.CompanyName = convert.GetOrDefault(patch.CompanyName, partner.CompanyName)
	partner.TaxID = convert.GetOrDefault(patch.TaxID, partner.TaxID)
	partner.ContactName = convert.GetOrDefault(patch.ContactName, partner.ContactName)
	partner.ContactPhone = convert.GetOrDefault(patch.ContactPhone, partner.ContactPhone)
	partner.ContactEmail = convert.GetOrDefault(patch.ContactEmail, partner.ContactEmail)
	partner.Archived = convert.GetOrDefault(patch.Archived, partner.Archived)
	partner.Version++
	return partner
}

// validatePartner checks the optional e-mail, for which openapi.yaml cannot declare a format.
func validatePartner(partner Partner) error {
	if partner.ContactEmail == "" {
		return nil
	}
	return validation.ValidateEmail("contactEmail", partner.ContactEmail)
}

// translateWriteError reports a duplicate at its field and returns any other err unchanged.
func translateWriteError(err error) error {
	if database.IsConstraintViolation(err, "partners_tax_id_key") {
		return apierror.InvalidField("taxId", "Another partner, current or archived, has this tax ID.")
	}
	if database.IsConstraintViolation(err, "premises_unit_code_key") {
		return apierror.InvalidField("unitCode", "Another unit, current or archived, has this code.")
	}
	return err
}
