package partners

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"loggia/api/internal/accounts"
	"loggia/api/internal/openapi"
	"loggia/api/internal/platform/access"
	"loggia/api/internal/platform/database"
	"loggia/api/internal/platform/pagination"
)

const (
	partnerColumns  = "*, to_json(ARRAY(SELECT unit_code FROM premises WHERE partner_id = partners.id ORDER BY unit_code)) AS unit_codes"
	premisesColumns = "*, (SELECT company_name FROM partners WHERE id = premises.partner_id) AS partner_name"
)

// PartnerView is a partner with the units that it occupies.
type PartnerView struct {
	Partner
	UnitCodes []string `gorm:"serializer:json"`
	// Users is nil in lists and for callers other than administrators.
	Users []accounts.Account `gorm:"-"`
}

// PremisesView is a unit with the name of its occupant.
type PremisesView struct {
	Premises
	PartnerName *string
}

// PartnerFilter narrows a list of partners.
type PartnerFilter struct {
	Search   *string
	Archived bool
}

// PremisesFilter narrows a list of premises; a nil field does not filter.
type PremisesFilter struct {
	Search    *string
	Occupied  *bool
	PartnerID *uuid.UUID
	Archived  bool
}

var (
	partnerKeyset = pagination.NewKeyset("company_name", "id", pagination.Ascending,
		func(view PartnerView) (string, uuid.UUID) { return view.CompanyName, view.ID })
	premisesKeyset = pagination.NewKeyset("unit_code", "id", pagination.Ascending,
		func(view PremisesView) (string, uuid.UUID) { return view.UnitCode, view.ID })
)

// ListPartners returns a page of the partners that principal may see, by name.
func (s *Service) ListPartners(ctx context.Context, principal access.Principal, centerID uuid.UUID, filter PartnerFilter, request pagination.Request) (pagination.Page[PartnerView], error) {
	query := s.filterPartners(ctx, principal, centerID, filter.Search).Select(partnerColumns).Where("archived = ?", filter.Archived)
	return pagination.FindPage(query, partnerKeyset, request)
}

// CountPartners counts the partners that principal may see and that match search.
func (s *Service) CountPartners(ctx context.Context, principal access.Principal, centerID uuid.UUID, search *string) (openapi.PartnerCounts, error) {
	var counts openapi.PartnerCounts
	err := s.filterPartners(ctx, principal, centerID, search).
		Select("count(*) FILTER (WHERE NOT archived) AS current, count(*) FILTER (WHERE archived) AS archived").Find(&counts).Error
	if err != nil {
		return openapi.PartnerCounts{}, fmt.Errorf("count partners of center %s: %w", centerID, err)
	}
	return counts, nil
}

// GetPartner returns a partner that principal may see, with its users for an administrator.
func (s *Service) GetPartner(ctx context.Context, principal access.Principal, centerID, partnerID uuid.UUID) (PartnerView, error) {
	var view PartnerView
	err := s.filterPartners(ctx, principal, centerID, nil).Select(partnerColumns).Where("id = ?", partnerID).Take(&view).Error
	if err != nil {
		return PartnerView{}, fmt.Errorf("get partner %s: %w", partnerID, err)
	}
	if principal.IsAdmin() {
		view.Users, err = s.accounts.ListPartnerAccounts(s.db.WithContext(ctx), partnerID)
	}
	return view, err
}

// ListPremises returns a page of the premises that principal may see, in natural order of the unit code.
func (s *Service) ListPremises(ctx context.Context, principal access.Principal, centerID uuid.UUID, filter PremisesFilter, request pagination.Request) (pagination.Page[PremisesView], error) {
	query := s.filterPremises(ctx, principal, centerID, filter.Search).Select(premisesColumns).Where("archived = ?", filter.Archived)
	if filter.Occupied != nil {
		query = query.Where("(partner_id IS NOT NULL) = ?", *filter.Occupied)
	}
	if filter.PartnerID != nil {
		query = query.Where("partner_id = ?", *filter.PartnerID)
	}
	return pagination.FindPage(query, premisesKeyset, request)
}

// CountPremises counts the premises that principal may see and that match search. Archived premises do not count as vacant.
func (s *Service) CountPremises(ctx context.Context, principal access.Principal, centerID uuid.UUID, search *string) (openapi.PremisesCounts, error) {
	var counts openapi.PremisesCounts
	err := s.filterPremises(ctx, principal, centerID, search).Select(`count(partner_id) AS occupied,
		count(*) FILTER (WHERE partner_id IS NULL AND NOT archived) AS vacant, count(*) FILTER (WHERE archived) AS archived`).Find(&counts).Error
	if err != nil {
		return openapi.PremisesCounts{}, fmt.Errorf("count premises of center %s: %w", centerID, err)
	}
	return counts, nil
}

// GetPremises returns premises that principal may see.
func (s *Service) GetPremises(ctx context.Context, principal access.Principal, centerID, premisesID uuid.UUID) (PremisesView, error) {
	var view PremisesView
	if err := s.filterPremises(ctx, principal, centerID, nil).Select(premisesColumns).Where("id = ?", premisesID).Take(&view).Error; err != nil {
		return PremisesView{}, fmt.Errorf("get premises %s: %w", premisesID, err)
	}
	return view, nil
}

func (s *Service) filterPartners(ctx context.Context, principal access.Principal, centerID uuid.UUID, search *string) *gorm.DB {
	db := s.db.WithContext(ctx)
	query := db.Table("partners").Where("center_id = ?", centerID)
	if principal.IsPartner() {
		query = query.Where("id = ?", principal.PartnerID)
	}
	if search == nil {
		return query
	}
	condition := buildSearchCondition(db, centerID, *search)
	if canReadTaxID(principal) {
		condition = condition.Or(database.MatchCode(*search, "search_code"))
	}
	return query.Where(condition)
}

func (s *Service) filterPremises(ctx context.Context, principal access.Principal, centerID uuid.UUID, search *string) *gorm.DB {
	db := s.db.WithContext(ctx)
	query := db.Table("premises").Where("center_id = ?", centerID)
	if principal.IsPartner() {
		query = query.Where("partner_id = ?", principal.PartnerID)
	}
	if search == nil {
		return query
	}
	return query.Where(db.Where(database.MatchCode(*search, "search_code")).
		Or("partner_id IN (?)", searchPartnerIDs(db, centerID, *search)))
}

func canReadTaxID(principal access.Principal) bool {
	return principal.Role != access.RoleEmployee
}
