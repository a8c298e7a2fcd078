// Package partners manages business partners and the premises that they occupy.
package partners

import (
	"time"

	"github.com/google/uuid"
)

// Partner is a tenant of one center.
type Partner struct {
	ID           uuid.UUID `gorm:"default:gen_random_uuid()"`
	CenterID     uuid.UUID
	CompanyName  string
	TaxID        string
	ContactName  string
	ContactPhone string
	ContactEmail string
	Archived     bool
	Version      int `gorm:"default:1"`
	CreatedAt    time.Time
}

// Premises is one commercial unit; PartnerID is nil while it is vacant.
type Premises struct {
	ID        uuid.UUID `gorm:"default:gen_random_uuid()"`
	CenterID  uuid.UUID
	UnitCode  string
	Floor     string
	AreaM2    float64 `gorm:"column:area_m2"`
	PartnerID *uuid.UUID
	Archived  bool
	Version   int `gorm:"default:1"`
	CreatedAt time.Time
}

// TableName names the table for GORM.
func (Premises) TableName() string { return "premises" }
