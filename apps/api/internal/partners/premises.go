package partners

import (
	"context"

	"github.com/google/uuid"
	"github.com/oapi-codegen/nullable"
	"gorm.io/gorm"

	"loggia/api/internal/platform/access"
	"loggia/api/internal/platform/apierror"
	"loggia/api/internal/platform/convert"
	"loggia/api/internal/platform/database"
)

var (
	errPremisesOccupied = apierror.Conflict("premises_occupied", "Move the partner out before archiving this unit")
	errPremisesArchived = apierror.Conflict("premises_archived", "This unit is archived. Restore it first.")
)

// PremisesPatch holds the changes to the premises at Version; nil and unspecified fields stay unchanged.
type PremisesPatch struct {
	Archived *bool
	AreaM2   *float64
	Floor    *string
	// PartnerID moves a partner in, or out when it is null.
	PartnerID nullable.Nullable[uuid.UUID]
	UnitCode  *string
	Version   int
}

// CreatePremises stores a vacant or occupied unit.
func (s *Service) CreatePremises(ctx context.Context, principal access.Principal, premises Premises) (PremisesView, error) {
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := lockCurrentPartner(tx, premises.CenterID, premises.PartnerID); err != nil {
			return err
		}
		return translateWriteError(tx.Create(&premises).Error)
	})
	if err != nil {
		return PremisesView{}, err
	}
	return s.GetPremises(ctx, principal, premises.CenterID, premises.ID)
}

// UpdatePremises applies patch.
func (s *Service) UpdatePremises(ctx context.Context, principal access.Principal, centerID, premisesID uuid.UUID, patch PremisesPatch) (PremisesView, error) {
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := lockCurrentPartner(tx, centerID, convert.GetNullableOrDefault(patch.PartnerID, nil)); err != nil {
			return err
		}
		stored, err := FindPremises(database.LockForUpdate(tx), centerID, premisesID)
		if err != nil {
			return err
		}
		if err := apierror.CheckVersion(stored.Version, patch.Version); err != nil {
			return err
		}
		updated := applyPremisesPatch(stored, patch)
		if err := checkOccupancy(stored, updated); err != nil {
			return err
		}
		return translateWriteError(tx.Select("unit_code", "floor", "area_m2", "partner_id", "archived", "version").Updates(&updated).Error)
	})
	if err != nil {
		return PremisesView{}, err
	}
	return s.GetPremises(ctx, principal, centerID, premisesID)
}

func applyPremisesPatch(premises Premises, patch PremisesPatch) Premises {
	premises.UnitCode = convert.GetOrDefault(patch.UnitCode, premises.UnitCode)
	premises.Floor = convert.GetOrDefault(patch.Floor, premises.Floor)
	premises.AreaM2 = convert.GetOrDefault(patch.AreaM2, premises.AreaM2)
	premises.PartnerID = convert.GetNullableOrDefault(patch.PartnerID, premises.PartnerID)
	premises.Archived = convert.GetOrDefault(patch.Archived, premises.Archived)
	premises.Version++
	return premises
}

// checkOccupancy refuses a change that would leave a unit both archived and occupied.
func checkOccupancy(stored, updated Premises) error {
	if !updated.Archived || updated.PartnerID == nil {
		return nil
	}
	if stored.Archived {
		return errPremisesArchived
	}
	return errPremisesOccupied
}
