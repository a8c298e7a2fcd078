package tickets

import (
	"fmt"
	"strconv"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"loggia/api/internal/partners"
	"loggia/api/internal/platform/database"
)

// Matching units and employees are read first, because a subquery inside OR keeps the title from using its index.

// buildTicketSearchCondition matches the title, the number and the unit code.
func buildTicketSearchCondition(db *gorm.DB, centerID uuid.UUID, term string) (*gorm.DB, error) {
	condition := db.Where(database.MatchIndexedText(term, "search_title"))
	referenceCondition, isReference, err := buildReferenceCondition(db, centerID, term)
	if err != nil || !isReference {
		return condition, err
	}
	return condition.Or(referenceCondition), nil
}

// buildTaskSearchCondition matches the title, the assignee's name, and the number and unit code of the ticket.
func buildTaskSearchCondition(db *gorm.DB, centerID uuid.UUID, term string) (*gorm.DB, error) {
	var employeeIDs []uuid.UUID
	err := db.Table("employees").Where("center_id = ?", centerID).Where(database.MatchText(term, "full_name")).Pluck("id", &employeeIDs).Error
	if err != nil {
		return nil, fmt.Errorf("search employees of center %s: %w", centerID, err)
	}
	condition := db.Where(database.MatchIndexedText(term, "search_title")).Or("assignee_employee_id IN ?", employeeIDs)
	referenceCondition, isReference, err := buildReferenceCondition(db, centerID, term)
	if err != nil || !isReference {
		return condition, err
	}
	ticket := db.Table("tickets").Select("id").Where("id = tasks.ticket_id AND center_id = ?", centerID).Where(referenceCondition)
	return condition.Or("EXISTS (?)", ticket), nil
}

// buildReferenceCondition matches tickets by unit code and by number, with or without "#".
// isReference is false when term can be neither.
func buildReferenceCondition(db *gorm.DB, centerID uuid.UUID, term string) (condition *gorm.DB, isReference bool, err error) {
	var premisesIDs []uuid.UUID
	if err := partners.SearchPremises(db, centerID, term).Pluck("id", &premisesIDs).Error; err != nil {
		return nil, false, fmt.Errorf("search premises of center %s: %w", centerID, err)
	}
	condition = db.Where("premises_id IN ?", premisesIDs)
	if number, err := strconv.ParseInt(strings.TrimLeft(term, "# "), 10, 32); err == nil {
		return condition.Or("number = ?", number), true, nil
	}
	return condition, len(premisesIDs) > 0, nil
}
