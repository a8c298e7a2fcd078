package contracts

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"loggia/api/internal/media"
	"loggia/api/internal/openapi"
	"loggia/api/internal/partners"
	"loggia/api/internal/platform/access"
	"loggia/api/internal/platform/database"
	"loggia/api/internal/platform/pagination"
)

// viewStatement selects the columns of ContractView. The sort key is negative for current contracts,
// which ascend by end date, and positive for ended ones, which descend. Unlike joins, the
// subqueries run only for the rows of the page.
const viewStatement = `
	SELECT contracts.*,
		(SELECT company_name FROM partners WHERE id = contracts.partner_id) AS partner_name,
		(SELECT unit_code FROM premises WHERE id = contracts.premises_id) AS unit_code,
		(SELECT area_m2 FROM premises WHERE id = contracts.premises_id) AS area_m2,
		status, today, end_date - today AS days_left,
		(DATE '10000-01-01' - end_date) * CASE WHEN status IN ('expired', 'terminated') THEN 1 ELSE -1 END AS sort_key
	FROM contracts
	CROSS JOIN CAST(? AS date) AS today
	CROSS JOIN LATERAL (SELECT get_contract_status(start_date, end_date, terminated_at, today) AS status) AS derived
	WHERE contracts.center_id = ?`

var currentStatuses = []openapi.ContractStatus{openapi.ContractStatusDraft, openapi.ContractStatusActive, openapi.ContractStatusExpiring}

var contractKeyset = pagination.NewKeyset("sort_key", "id", pagination.Ascending,
	func(view ContractView) (int32, uuid.UUID) { return view.SortKey, view.ID })

// ContractFilter narrows a list of contracts; a nil field does not filter.
type ContractFilter struct {
	Status     *openapi.ContractStatus
	PremisesID *uuid.UUID
	Search     *string
}

// ListContracts returns a page of the contracts that principal may see: current ones by end date, then ended ones.
func (s *Service) ListContracts(ctx context.Context, principal access.Principal, centerID uuid.UUID, filter ContractFilter, request pagination.Request) (pagination.Page[ContractView], error) {
	return pagination.FindPage(s.filterContracts(ctx, principal, centerID, filter).Omit("parties", "clauses"), contractKeyset, request)
}

// CountContracts counts by status the contracts that principal may see and that match filter.
func (s *Service) CountContracts(ctx context.Context, principal access.Principal, centerID uuid.UUID, filter ContractFilter) (openapi.ContractCounts, error) {
	var rows []struct {
		Status        openapi.ContractStatus
		ContractCount int
	}
	err := s.filterContracts(ctx, principal, centerID, filter).Select("status, count(*) AS contract_count").Group("status").Find(&rows).Error
	if err != nil {
		return openapi.ContractCounts{}, fmt.Errorf("count contracts of center %s: %w", centerID, err)
	}
	counts := map[openapi.ContractStatus]int{}
	for _, row := range rows {
		counts[row.Status] = row.ContractCount
	}
	return openapi.ContractCounts{
		Draft:      counts[openapi.ContractStatusDraft],
		Active:     counts[openapi.ContractStatusActive],
		Expiring:   counts[openapi.ContractStatusExpiring],
		Expired:    counts[openapi.ContractStatusExpired],
		Terminated: counts[openapi.ContractStatusTerminated],
	}, nil
}

// GetContract returns a contract that principal may see, with its documents for an administrator.
func (s *Service) GetContract(ctx context.Context, principal access.Principal, centerID, contractID uuid.UUID) (view ContractView, err error) {
	if err := s.selectVisibleContracts(ctx, principal, centerID).Where("id = ?", contractID).Take(&view).Error; err != nil {
		return ContractView{}, fmt.Errorf("get contract %s: %w", contractID, err)
	}
	if principal.IsAdmin() {
		view.Documents, err = media.ListFiles(s.db.WithContext(ctx), view.DocumentKeys)
	}
	return view, err
}

// AddHomeCounts sets the number of expiring contracts for an administrator.
func (s *Service) AddHomeCounts(ctx context.Context, principal access.Principal, centerID uuid.UUID, counts *openapi.HomeCounts) error {
	if !principal.IsAdmin() {
		return nil
	}
	contractCounts, err := s.CountContracts(ctx, principal, centerID, ContractFilter{Status: new(openapi.ContractStatusExpiring)})
	counts.ExpiringContracts = contractCounts.Expiring
	return err
}

func (s *Service) filterContracts(ctx context.Context, principal access.Principal, centerID uuid.UUID, filter ContractFilter) *gorm.DB {
	query := s.selectVisibleContracts(ctx, principal, centerID)
	if filter.Status != nil {
		query = query.Where("status = ?", *filter.Status)
	}
	if filter.Status != nil && slices.Contains(currentStatuses, *filter.Status) {
		// The status implies this condition, which unlike the status can use an index.
		query = query.Where("end_date >= today")
	}
	if filter.PremisesID != nil {
		query = query.Where("premises_id = ?", *filter.PremisesID)
	}
	if filter.Search == nil {
		return query
	}
	return query.Where(partners.MatchPremisesOrPartner(s.db, centerID, *filter.Search).
		Or(database.MatchText(*filter.Search, "brand", "trade_category")))
}

func (s *Service) selectVisibleContracts(ctx context.Context, principal access.Principal, centerID uuid.UUID) *gorm.DB {
	today := principal.GetCenter(centerID).GetToday(s.clock.Now())
	query := selectViews(s.db.WithContext(ctx), centerID, today)
	if principal.IsAdmin() {
		return query
	}
	return query.Where("partner_id = ? AND start_date <= ?", principal.PartnerID, today)
}

func selectViews(db *gorm.DB, centerID uuid.UUID, today database.Date) *gorm.DB {
	return db.Table("(?) AS contract_views", gorm.Expr(viewStatement, today, centerID))
}

// findContract reads a contract of centerID; any other contractID gives a 404 error.
func findContract(db *gorm.DB, centerID, contractID uuid.UUID) (Contract, error) {
	var contract Contract
	if err := db.Where("center_id = ? AND id = ?", centerID, contractID).Take(&contract).Error; err != nil {
		return Contract{}, fmt.Errorf("find contract %s: %w", contractID, err)
	}
	return contract, nil
}
