package partners

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// GetCenterPartner returns a partner of centerID, archived or not; any other id gives a 404 error.
func GetCenterPartner(db *gorm.DB, centerID, partnerID uuid.UUID) (Partner, error) {
	var partner Partner
	if err := db.Where("center_id = ? AND id = ?", centerID, partnerID).Take(&partner).Error; err != nil {
		return Partner{}, fmt.Errorf("get partner %s: %w", partnerID, err)
	}
	return partner, nil
}

// GetCenterPremises returns premises of centerID, archived or not; any other id gives a 404 error.
func GetCenterPremises(db *gorm.DB, centerID, premisesID uuid.UUID) (Premises, error) {
	var premises Premises
	if err := db.Where("center_id = ? AND id = ?", centerID, premisesID).Take(&premises).Error; err != nil {
		return Premises{}, fmt.Errorf("get premises %s: %w", premisesID, err)
	}
	return premises, nil
}
