package partners

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"loggia/api/internal/platform/database"
)

// SearchPremises selects the premises of centerID whose unit code contains term.
func SearchPremises(db *gorm.DB, centerID uuid.UUID, term string) *gorm.DB {
	return db.Table("premises").Where("center_id = ?", centerID).Where(database.MatchCode(term, "search_code"))
}

// MatchPremisesOrPartner holds when the unit code of premises_id or the company name of partner_id contains term.
func MatchPremisesOrPartner(db *gorm.DB, centerID uuid.UUID, term string) *gorm.DB {
	return db.Where("premises_id IN (?)", SearchPremises(db, centerID, term).Select("id")).
		Or("partner_id IN (?)", searchPartnerIDs(db, centerID, term))
}

// searchPartnerIDs selects the IDs of the partners of centerID whose company name contains term.
func searchPartnerIDs(db *gorm.DB, centerID uuid.UUID, term string) *gorm.DB {
	return db.Table("partners").Select("id").Where("center_id = ?", centerID).Where(database.MatchText(term, "company_name"))
}

// FilterBySearch keeps the rows of query, which joins partners, whose partner matches term.
// Naming the center keeps the planner from matching the partners of every center.
func FilterBySearch(db, query *gorm.DB, centerID uuid.UUID, term string) *gorm.DB {
	return query.Where("partners.center_id = ?", centerID).Where(buildSearchCondition(db, centerID, term))
}

// buildSearchCondition matches the company name, the contact and the unit codes.
func buildSearchCondition(db *gorm.DB, centerID uuid.UUID, term string) *gorm.DB {
	return db.Where("partners.id IN (?)", SearchPremises(db, centerID, term).Select("partner_id")).
		Or(database.MatchText(term, "partners.company_name", "partners.contact_name"))
}
