package partners

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"loggia/api/internal/platform/apierror"
)

// FindPartner returns a partner of centerID, archived or not; any other id gives a 404 error.
func FindPartner(db *gorm.DB, centerID, partnerID uuid.UUID) (Partner, error) {
	var partner Partner
	if err := db.Where("center_id = ? AND id = ?", centerID, partnerID).Take(&partner).Error; err != nil {
		return Partner{}, fmt.Errorf("get partner %s: %w", partnerID, err)
	}
	return partner, nil
}

// FindPremises returns premises of centerID, archived or not; any other id gives a 404 error.
func FindPremises(db *gorm.DB, centerID, premisesID uuid.UUID) (Premises, error) {
	var premises Premises
	if err := db.Where("center_id = ? AND id = ?", centerID, premisesID).Take(&premises).Error; err != nil {
		return Premises{}, fmt.Errorf("get premises %s: %w", premisesID, err)
	}
	return premises, nil
}

// FindCurrentPartner is FindPartner for the partnerId field of a request, which must not name an archived partner.
func FindCurrentPartner(db *gorm.DB, centerID, partnerID uuid.UUID) (Partner, error) {
	partner, err := FindPartner(db, centerID, partnerID)
	if err != nil {
		return Partner{}, err
	}
	if partner.Archived {
		return Partner{}, apierror.InvalidField("partnerId", "This partner is archived. Restore it first.")
	}
	return partner, nil
}

// FindCurrentPremises is FindPremises for the premisesId field of a request, which must not name archived premises.
func FindCurrentPremises(db *gorm.DB, centerID, premisesID uuid.UUID) (Premises, error) {
	premises, err := FindPremises(db, centerID, premisesID)
	if err != nil {
		return Premises{}, err
	}
	if premises.Archived {
		return Premises{}, apierror.InvalidField("premisesId", "This unit is archived. Restore it first.")
	}
	return premises, nil
}
