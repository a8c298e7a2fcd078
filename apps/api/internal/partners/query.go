package partners

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"loggia/api/internal/accounts"
	"loggia/api/internal/platform/access"
	"loggia/api/internal/platform/database"
	"loggia/api/internal/platform/pagination"
)

const unitCodesColumn = "ARRAY(SELECT unit_code FROM premises WHERE partner_id = partners.id ORDER BY unit_code)"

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
	premisesKeyset = pagination.NewKeyset("unit_code", "premises.id", pagination.Ascending,
		func(view PremisesView) (string, uuid.UUID) { return view.UnitCode, view.ID })
)

// ListPartners returns a page of the partners that principal may see, by name.
func (s *Service) ListPartners(ctx context.Context, principal access.Principal, centerID uuid.UUID, filter PartnerFilter, request pagination.Request) (pagination.Page[PartnerView], error) {
	searchColumns := []string{"company_name", "contact_name", "array_to_string(" + unitCodesColumn + ", ' ')"}
	if canReadTaxID(principal) {
		searchColumns = append(searchColumns, "tax_id")
	}
	query := s.selectVisiblePartners(ctx, principal, centerID).Where("archived = ?", filter.Archived)
	return pagination.FindPage(database.FilterBySearch(query, filter.Search, searchColumns...), partnerKeyset, request)
}

// GetPartner returns a partner that principal may see, with its users for an administrator.
func (s *Service) GetPartner(ctx context.Context, principal access.Principal, centerID, partnerID uuid.UUID) (PartnerView, error) {
	var view PartnerView
	err := s.selectVisiblePartners(ctx, principal, centerID).Where("id = ?", partnerID).Take(&view).Error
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
	query := s.selectVisiblePremises(ctx, principal, centerID).Where("premises.archived = ?", filter.Archived)
	if filter.Occupied != nil {
		query = query.Where("(partner_id IS NOT NULL) = ?", *filter.Occupied)
	}
	if filter.PartnerID != nil {
		query = query.Where("partner_id = ?", *filter.PartnerID)
	}
	return pagination.FindPage(database.FilterBySearch(query, filter.Search, "unit_code", "company_name"), premisesKeyset, request)
}

// GetPremises returns premises that principal may see.
func (s *Service) GetPremises(ctx context.Context, principal access.Principal, centerID, premisesID uuid.UUID) (PremisesView, error) {
	var view PremisesView
	if err := s.selectVisiblePremises(ctx, principal, centerID).Where("premises.id = ?", premisesID).Take(&view).Error; err != nil {
		return PremisesView{}, fmt.Errorf("get premises %s: %w", premisesID, err)
	}
	return view, nil
}

func (s *Service) selectVisiblePartners(ctx context.Context, principal access.Principal, centerID uuid.UUID) *gorm.DB {
	query := s.db.WithContext(ctx).Table("partners").
		Select("partners.*, to_json("+unitCodesColumn+") AS unit_codes").Where("center_id = ?", centerID)
	if principal.IsPartner() {
		return query.Where("id = ?", principal.PartnerID)
	}
	return query
}

func (s *Service) selectVisiblePremises(ctx context.Context, principal access.Principal, centerID uuid.UUID) *gorm.DB {
	query := s.db.WithContext(ctx).Table("premises").Select("premises.*, company_name AS partner_name").
		Joins("LEFT JOIN partners ON partners.id = partner_id").Where("premises.center_id = ?", centerID)
	if principal.IsPartner() {
		return query.Where("partner_id = ?", principal.PartnerID)
	}
	return query
}

func canReadTaxID(principal access.Principal) bool {
	return principal.Role != access.RoleEmployee
}
