// Package centers manages shopping centers and their members.
package centers

import (
	"time"

	"github.com/google/uuid"
)

// Center is a shopping center.
type Center struct {
	ID        uuid.UUID `gorm:"default:gen_random_uuid()"`
	Name      string
	Timezone  string
	Version   int `gorm:"default:1"`
	CreatedAt time.Time
}

// Membership puts a center in the scope of a user of any role.
type Membership struct {
	UserID   uuid.UUID `gorm:"primaryKey"`
	CenterID uuid.UUID `gorm:"primaryKey"`
}

// TableName names the table for GORM.
func (Membership) TableName() string { return "center_memberships" }
