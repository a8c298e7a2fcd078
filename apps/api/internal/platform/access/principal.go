// Package access describes the authenticated caller and the centers in the caller's scope.
package access

import (
	"context"
	"time"

	"github.com/google/uuid"

	"loggia/api/internal/platform/database"
)

// Role is the role of a user in all of the user's centers.
type Role string

// The roles, as x-roles in openapi.yaml spells them.
const (
	RoleAdmin    Role = "admin"
	RoleEmployee Role = "employee"
	RolePartner  Role = "partner"
)

// Principal is the active user who makes a request.
type Principal struct {
	UserID      uuid.UUID
	DisplayName string
	Role        Role
	// PartnerID is set exactly when Role is RolePartner.
	PartnerID *uuid.UUID
	// Centers is ordered by the time at which the user joined each center.
	Centers        []Center
	TokenExpiresAt time.Time
}

// Center is the membership of a principal in one center.
type Center struct {
	ID       uuid.UUID
	Location *time.Location
	// EmployeeID is nil for partners.
	EmployeeID *uuid.UUID
	// CanAnswerMessages is true for administrators and for employees with that permission.
	CanAnswerMessages bool
}

// GetToday returns the center's calendar date at now.
func (c Center) GetToday(now time.Time) database.Date {
	return database.NewDate(now.In(c.Location))
}

// IsAdmin reports whether p is an administrator.
func (p Principal) IsAdmin() bool { return p.Role == RoleAdmin }

// IsPartner reports whether p is a user of a partner.
func (p Principal) IsPartner() bool { return p.Role == RolePartner }

// FindCenter returns the membership of p in centerID and whether it exists.
func (p Principal) FindCenter(centerID uuid.UUID) (Center, bool) {
	for _, center := range p.Centers {
		if center.ID == centerID {
			return center, true
		}
	}
	return Center{}, false
}

// GetCenter returns the membership of p in a center that is known to be in scope, such as the
// centerId path parameter. It panics for any other centerID.
func (p Principal) GetCenter(centerID uuid.UUID) Center {
	center, found := p.FindCenter(centerID)
	if !found {
		panic("centerID " + centerID.String() + " is outside the principal's scope")
	}
	return center
}

// GetCenterIDs returns the ids of the centers of p.
func (p Principal) GetCenterIDs() []uuid.UUID {
	centerIDs := make([]uuid.UUID, len(p.Centers))
	for index, center := range p.Centers {
		centerIDs[index] = center.ID
	}
	return centerIDs
}

type contextKey struct{}

// WithPrincipal returns a copy of ctx that carries principal.
func WithPrincipal(ctx context.Context, principal Principal) context.Context {
	return context.WithValue(ctx, contextKey{}, principal)
}

// GetPrincipal returns the caller of an authenticated route. It panics on a public route.
func GetPrincipal(ctx context.Context) Principal {
	return ctx.Value(contextKey{}).(Principal)
}
