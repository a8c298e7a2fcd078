package auth_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"loggia/api/internal/openapi"
	"loggia/api/internal/testutil"
)

func TestGetCurrentUser_DescribesPartnerUser(t *testing.T) {
	t.Parallel()
	center := testutil.NewServer(t).CreateCenter()
	partner := center.CreatePartner()

	actual := testutil.Decode[openapi.User](partner.Get("/me"), http.StatusOK)

	assert.Equal(t, openapi.User{
		ID:           partner.User.ID,
		Email:        partner.User.Email,
		DisplayName:  partner.User.DisplayName,
		Role:         openapi.RolePartner,
		CenterIds:    []uuid.UUID{center.ID},
		Centers:      []openapi.Center{{ID: center.ID, Name: center.Name, Timezone: center.Timezone, CreatedAt: testutil.StartTime, Version: 1}},
		PartnerID:    &partner.Partner.ID,
		PartnerName:  &partner.Partner.CompanyName,
		Active:       true,
		PushEnabled:  true,
		EmailEnabled: true,
	}, actual)
}

func TestGetCurrentUser_ListsEmployeeRowOfEachCenterInJoinOrder(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	inFirstCenter := server.CreateCenter().CreateAdmin()
	inSecondCenter := server.CreateCenter().AddStaffMember(inFirstCenter)

	actual := testutil.Decode[openapi.User](inFirstCenter.Get("/me"), http.StatusOK)

	require.Len(t, actual.Centers, 2)
	assert.Equal(t, &inFirstCenter.Employee.ID, actual.EmployeeID)
	assert.Equal(t, &inFirstCenter.Employee.ID, actual.Centers[0].EmployeeID)
	assert.Equal(t, &inSecondCenter.Employee.ID, actual.Centers[1].EmployeeID)
}

func TestGetCurrentUser_GrantsInboxToAdministratorsAndPermittedEmployees(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	center := server.CreateCenter()
	permittedEmployee := center.CreateEmployee()
	server.UpdateColumn(&permittedEmployee.Employee, "can_answer_messages", true)
	canAnswerMessages := func(actor testutil.Actor) bool {
		return testutil.Decode[openapi.User](actor.Get("/me"), http.StatusOK).Centers[0].CanAnswerMessages
	}

	assert.True(t, canAnswerMessages(center.CreateAdmin()))
	assert.True(t, canAnswerMessages(permittedEmployee))
	assert.False(t, canAnswerMessages(center.CreateEmployee()))
}
