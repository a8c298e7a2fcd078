package testutil

import (
	"fmt"
	"sync"
	"sync/atomic"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"

	"loggia/api/internal/auth"
	"loggia/api/internal/centers"
	"loggia/api/internal/employees"
	"loggia/api/internal/messaging"
	"loggia/api/internal/partners"
	"loggia/api/internal/platform/access"
)

const (
	// CenterTimezone is the timezone of every fixture center: UTC-6 all year.
	CenterTimezone = "America/Mexico_City"
	// Password is the password of every fixture user.
	Password = "fixture-password"
)

// fixtureSequence makes the names of fixtures unique and ascending.
var fixtureSequence atomic.Int64

// Center is a stored center that builds the fixtures inside it.
type Center struct {
	centers.Center
	server *Server
}

// Actor is a stored user with a client signed in as that user.
type Actor struct {
	Client
	User auth.User
	// Employee is set for administrators and employees.
	Employee employees.Employee
	// Partner and Premises are set for the users of a partner.
	Partner  partners.Partner
	Premises partners.Premises
}

// InsertRecord stores a pointer to a model or to a slice of models.
func (s *Server) InsertRecord(record any) {
	s.t.Helper()
	require.NoError(s.t, s.DB.Create(record).Error)
}

// UpdateColumn sets one column of a stored model, in the database and in the struct that record points to.
func (s *Server) UpdateColumn(record any, column string, value any) {
	s.t.Helper()
	result := s.DB.Model(record).Update(column, value)
	require.NoError(s.t, result.Error)
	require.EqualValues(s.t, 1, result.RowsAffected)
}

// CountRows returns the number of rows of table that match condition.
func (s *Server) CountRows(table, condition string, arguments ...any) int {
	s.t.Helper()
	var rowCount int64
	require.NoError(s.t, s.DB.Table(table).Where(condition, arguments...).Count(&rowCount).Error)
	return int(rowCount)
}

// CreateCenter stores a center.
func (s *Server) CreateCenter() Center {
	center := centers.Center{Name: fmt.Sprintf("Center %d", fixtureSequence.Add(1)), Timezone: CenterTimezone}
	s.InsertRecord(&center)
	return Center{Center: center, server: s}
}

// BuildPath returns /centers/{id} followed by the formatted suffix.
func (c Center) BuildPath(format string, arguments ...any) string {
	return "/centers/" + c.ID.String() + fmt.Sprintf(format, arguments...)
}

// CreateAdmin stores an administrator of the center.
func (c Center) CreateAdmin() Actor {
	return c.AddStaffMember(c.createUser(access.RoleAdmin, nil))
}

// CreateEmployee stores an employee who may not answer messages.
func (c Center) CreateEmployee() Actor {
	return c.AddStaffMember(c.createUser(access.RoleEmployee, nil))
}

// AddStaffMember makes actor a member of the center and returns actor with the new Employee row.
func (c Center) AddStaffMember(actor Actor) Actor {
	actor.Employee = employees.Employee{CenterID: c.ID, UserID: actor.User.ID, FullName: actor.User.DisplayName, Active: true}
	c.server.InsertRecord(&centers.Membership{UserID: actor.User.ID, CenterID: c.ID})
	c.server.InsertRecord(&actor.Employee)
	return actor
}

// CreatePartner stores a partner with one unit and one user.
func (c Center) CreatePartner() Actor {
	number := fixtureSequence.Add(1)
	partner := partners.Partner{CenterID: c.ID, CompanyName: fmt.Sprintf("Store %d", number), TaxID: fmt.Sprintf("TAX%d", number)}
	c.server.InsertRecord(&partner)
	c.server.InsertRecord(&messaging.Conversation{CenterID: c.ID, PartnerID: partner.ID})
	return c.CreatePartnerUser(Actor{Partner: partner, Premises: c.CreatePremises(&partner.ID)})
}

// CreatePartnerUser stores another user of the partner of existing.
func (c Center) CreatePartnerUser(existing Actor) Actor {
	actor := c.createUser(access.RolePartner, &existing.Partner.ID)
	actor.Partner, actor.Premises = existing.Partner, existing.Premises
	c.server.InsertRecord(&centers.Membership{UserID: actor.User.ID, CenterID: c.ID})
	return actor
}

// CreatePremises stores a unit, which is vacant when partnerID is nil.
func (c Center) CreatePremises(partnerID *uuid.UUID) partners.Premises {
	unitCode := fmt.Sprintf("U-%d", fixtureSequence.Add(1))
	premises := partners.Premises{CenterID: c.ID, UnitCode: unitCode, Floor: "1", AreaM2: 80, PartnerID: partnerID}
	c.server.InsertRecord(&premises)
	return premises
}

func (c Center) createUser(role access.Role, partnerID *uuid.UUID) Actor {
	number := fixtureSequence.Add(1)
	user := auth.User{
		Email:        fmt.Sprintf("%s%d@example.test", role, number),
		DisplayName:  fmt.Sprintf("User %d", number),
		Role:         role,
		PartnerID:    partnerID,
		PasswordHash: new(hashFixturePassword()),
		Active:       true,
		PushEnabled:  true,
		EmailEnabled: true,
	}
	c.server.InsertRecord(&user)
	return Actor{Client: c.server.NewUserClient(user.ID), User: user}
}

// LoadPrincipal returns the principal of a, for tests that call a service directly.
func (a Actor) LoadPrincipal() access.Principal {
	principal, err := access.LoadPrincipal(a.server.t.Context(), a.server.DB, a.User.ID)
	require.NoError(a.server.t, err)
	return principal
}

var hashFixturePassword = sync.OnceValue(func() string {
	hash, err := bcrypt.GenerateFromPassword([]byte(Password), bcrypt.MinCost)
	if err != nil {
		panic(err)
	}
	return string(hash)
})
