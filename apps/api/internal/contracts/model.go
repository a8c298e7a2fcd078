// Package contracts manages the contracts of partners and the retrofits recorded under them.
// docs/contracts.md describes the rules.
package contracts

import (
	"time"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"loggia/api/internal/openapi"
	"loggia/api/internal/platform/database"
)

// Contract leases one unit to one partner from StartDate to EndDate, inclusive.
type Contract struct {
	ID                uuid.UUID
	CenterID          uuid.UUID
	PartnerID         uuid.UUID
	PremisesID        uuid.UUID
	StartDate         database.Date
	EndDate           database.Date
	Parties           string
	Clauses           string
	DocumentKeys      []uuid.UUID `gorm:"serializer:json"`
	BaseRent          decimal.Decimal
	Currency          string
	MaintenanceFee    decimal.Decimal
	Deposit           decimal.Decimal
	PaymentDay        int
	TradeCategory     string
	Brand             string
	OpeningHours      string
	TerminatedAt      *time.Time
	TerminationReason *string
	// ExpiryNotified is true from the expiry notification until the contract stops being expiring.
	ExpiryNotified bool
	Version        int `gorm:"default:1"`
	CreatedAt      time.Time
}

// ContractView is a contract with the names that it refers to and its state on the center's current date.
type ContractView struct {
	Contract
	PartnerName string
	UnitCode    string
	AreaM2      float64 `gorm:"column:area_m2"`
	Status      openapi.ContractStatus
	DaysLeft    int
	SortKey     int32
	// Documents is loaded only for a single contract that an administrator reads.
	Documents []openapi.MediaFile `gorm:"-"`
}

// Retrofit is architectural work on the premises of a contract.
type Retrofit struct {
	ID          uuid.UUID
	ContractID  uuid.UUID
	PremisesID  uuid.UUID
	Description string
	Contractor  string
	StartDate   database.Date
	EndDate     *database.Date
	Status      openapi.RetrofitStatus
	FileKeys    []uuid.UUID         `gorm:"serializer:json"`
	Files       []openapi.MediaFile `gorm:"-"`
	Version     int                 `gorm:"default:1"`
	CreatedAt   time.Time
}
