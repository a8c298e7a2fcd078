package checklists

import (
	"context"
	"database/sql"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"loggia/api/internal/media"
	"loggia/api/internal/openapi"
	"loggia/api/internal/partners"
	"loggia/api/internal/platform/access"
	"loggia/api/internal/platform/database"
	"loggia/api/internal/platform/pagination"
)

// PointRecordType is the record type whose photos this package authorizes.
const PointRecordType media.RecordType = "checklist_point"

const (
	filterOpen = "open"

	unitCodeColumn      = "(SELECT unit_code FROM premises WHERE id = checklists.premises_id)"
	partnerNameColumn   = "(SELECT company_name FROM partners WHERE id = checklists.partner_id)"
	inspectorNameColumn = "(SELECT display_name FROM users WHERE id = checklists.inspector_id)"
)

// Filter narrows a list of checklists.
type Filter struct {
	// Status is "open", "completed", or empty for every status.
	Status     string
	PremisesID *uuid.UUID
	// Search matches the unit code and the names of the partner and the inspector.
	Search *string
}

// ListChecklists returns the latest scheduled date first, or the earliest first for open checklists.
func (s *Service) ListChecklists(ctx context.Context, principal access.Principal, centerID uuid.UUID, filter Filter, request pagination.Request) (pagination.Page[Checklist], error) {
	query := selectChecklists(s.filterChecklists(ctx, principal, centerID, filter))
	direction := pagination.Descending
	switch filter.Status {
	case filterOpen:
		query, direction = query.Where("status <> ?", StatusCompleted), pagination.Ascending
	case string(StatusCompleted):
		query = query.Where("status = ?", StatusCompleted)
	}
	keyset := pagination.NewKeyset("scheduled_date", "id", direction, func(checklist Checklist) (database.Date, uuid.UUID) {
		return checklist.ScheduledDate, checklist.ID
	})
	return pagination.FindPage(query, keyset, request)
}

// CountChecklists counts the checklists that match filter in any status.
func (s *Service) CountChecklists(ctx context.Context, principal access.Principal, centerID uuid.UUID, filter Filter) (openapi.ChecklistCounts, error) {
	var counts openapi.ChecklistCounts
	err := s.filterChecklists(ctx, principal, centerID, filter).Table("checklists").
		Select("count(*) FILTER (WHERE status <> 'completed') AS open, count(*) FILTER (WHERE status = 'completed') AS completed").Find(&counts).Error
	if err != nil {
		return openapi.ChecklistCounts{}, fmt.Errorf("count checklists of center %s: %w", centerID, err)
	}
	return counts, nil
}

// GetChecklist returns a checklist in the scope of principal, with counts and points from one snapshot.
func (s *Service) GetChecklist(ctx context.Context, principal access.Principal, centerID, checklistID uuid.UUID) (Detail, error) {
	var detail Detail
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		if detail.Checklist, err = findChecklist(filterByScope(tx, principal, centerID), checklistID); err != nil {
			return err
		}
		detail.Points, err = listPoints(tx, checklistID)
		return err
	}, &sql.TxOptions{Isolation: sql.LevelRepeatableRead, ReadOnly: true})
	return detail, err
}

// CanReadPoint is the media.ReadCheck of PointRecordType.
func (s *Service) CanReadPoint(ctx context.Context, principal access.Principal, pointID uuid.UUID) (bool, error) {
	var rowCount int64
	err := filterByScope(s.db.WithContext(ctx), principal, principal.GetCenterIDs()...).Table("checklists").
		Where("id = (SELECT checklist_id FROM checklist_points WHERE id = ?)", pointID).Count(&rowCount).Error
	if err != nil {
		return false, fmt.Errorf("check scope of point %s: %w", pointID, err)
	}
	return rowCount > 0, nil
}

// filterChecklists applies every field of filter but Status.
func (s *Service) filterChecklists(ctx context.Context, principal access.Principal, centerID uuid.UUID, filter Filter) *gorm.DB {
	db := s.db.WithContext(ctx)
	query := filterByScope(db, principal, centerID)
	if filter.Search != nil {
		query = query.Where(buildSearchCondition(db, centerID, *filter.Search))
	}
	if filter.PremisesID != nil {
		query = query.Where("premises_id = ?", filter.PremisesID)
	}
	return query
}

func filterByScope(db *gorm.DB, principal access.Principal, centerIDs ...uuid.UUID) *gorm.DB {
	query := db.Where("center_id IN ?", centerIDs)
	if principal.IsPartner() {
		return query.Where("partner_id = ? AND status = ?", principal.PartnerID, StatusCompleted)
	}
	return query
}

// buildSearchCondition matches each unit, partner and staff member of centerID once instead of once per checklist.
func buildSearchCondition(db *gorm.DB, centerID uuid.UUID, term string) *gorm.DB {
	staff := db.Table("employees").Select("user_id").Where("center_id = ?", centerID).
		Where(database.MatchText(term, "(SELECT display_name FROM users WHERE id = user_id)"))
	return partners.MatchPremisesOrPartner(db, centerID, term).Or("inspector_id IN (?)", staff)
}

func selectChecklists(scope *gorm.DB) *gorm.DB {
	return scope.Select("*, " + unitCodeColumn + " AS unit_code, " + partnerNameColumn + " AS partner_name, " + inspectorNameColumn + " AS inspector_name")
}

func findChecklist(scope *gorm.DB, checklistID uuid.UUID) (Checklist, error) {
	var checklist Checklist
	if err := selectChecklists(scope).Where("id = ?", checklistID).Take(&checklist).Error; err != nil {
		return Checklist{}, fmt.Errorf("get checklist %s: %w", checklistID, err)
	}
	return checklist, nil
}

func findPoint(db *gorm.DB, checklistID, pointID uuid.UUID) (Point, error) {
	var point Point
	if err := db.Where("id = ? AND checklist_id = ?", pointID, checklistID).Take(&point).Error; err != nil {
		return Point{}, fmt.Errorf("get point %s: %w", pointID, err)
	}
	return point, nil
}

func listPoints(db *gorm.DB, checklistID uuid.UUID) ([]Point, error) {
	var points []Point
	if err := db.Where("checklist_id = ?", checklistID).Order("position").Find(&points).Error; err != nil {
		return nil, fmt.Errorf("list points of checklist %s: %w", checklistID, err)
	}
	return points, nil
}
