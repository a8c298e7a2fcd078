package centers_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"loggia/api/internal/openapi"
	"loggia/api/internal/testutil"
)

func getUser(actor testutil.Actor) openapi.User {
	return testutil.Decode[openapi.User](actor.Get("/me"), http.StatusOK)
}

func TestCreateCenter_JoinsCallerAsStaff(t *testing.T) {
	t.Parallel()
	admin := testutil.NewServer(t).CreateCenter().CreateAdmin()

	created := testutil.Decode[openapi.Center](admin.Post("/centers", testutil.JSON{"name": "Plaza", "timezone": "America/Port-au-Prince"}), http.StatusCreated)

	require.NotNil(t, created.EmployeeID)
	assert.Equal(t, created, getUser(admin).Centers[1])
}

func TestCreateCenter_RefusesUnknownTimezone(t *testing.T) {
	t.Parallel()
	admin := testutil.NewServer(t).CreateCenter().CreateAdmin()

	for _, timezone := range []string{"Mexico City", "America/Atlantis", "Local", "localtime", "posix/Europe/Madrid"} {
		admin.Post("/centers", testutil.JSON{"name": "Plaza", "timezone": timezone}).RequireFieldError("timezone")
	}
}

func TestUpdateCenter_ChangesOnlyGivenField(t *testing.T) {
	t.Parallel()
	center := testutil.NewServer(t).CreateCenter()
	admin := center.CreateAdmin()

	admin.Patch(center.BuildPath(""), testutil.JSON{"version": 1, "timezone": "Europe/Madrid"}).RequireStatus(http.StatusOK)

	stored := getUser(admin).Centers[0]
	assert.Equal(t, "Europe/Madrid", stored.Timezone)
	assert.Equal(t, center.Name, stored.Name)
}

func TestUpdateCenter_RefusesStaleVersion(t *testing.T) {
	t.Parallel()
	center := testutil.NewServer(t).CreateCenter()
	admin := center.CreateAdmin()
	admin.Patch(center.BuildPath(""), testutil.JSON{"version": 1, "name": "First"}).RequireStatus(http.StatusOK)

	admin.Patch(center.BuildPath(""), testutil.JSON{"version": 1, "name": "Second"}).RequireProblem(http.StatusConflict, "version_conflict")
}

func TestListAdministrators_CoversCallersCentersOnly(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	firstCenter, secondCenter := server.CreateCenter(), server.CreateCenter()
	admin, otherAdmin := secondCenter.AddStaffMember(firstCenter.CreateAdmin()), firstCenter.CreateAdmin()
	firstCenter.CreateEmployee()
	server.CreateCenter().CreateAdmin()

	page := testutil.Decode[openapi.AdministratorPage](admin.Get(secondCenter.BuildPath("/administrators")), http.StatusOK)

	assert.Equal(t, []openapi.Administrator{
		{UserID: admin.User.ID, DisplayName: admin.User.DisplayName, Email: admin.User.Email, HasAccess: true, Removable: true},
		{UserID: otherAdmin.User.ID, DisplayName: otherAdmin.User.DisplayName, Email: otherAdmin.User.Email},
	}, page.Items)
}

func TestAddAdministrator_GivesAccessOnce(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	firstCenter, secondCenter := server.CreateCenter(), server.CreateCenter()
	admin, otherAdmin := secondCenter.AddStaffMember(firstCenter.CreateAdmin()), firstCenter.CreateAdmin()

	for range 2 {
		admin.Post(secondCenter.BuildPath("/administrators"), testutil.JSON{"userId": otherAdmin.User.ID}).RequireStatus(http.StatusNoContent)
	}

	user := getUser(otherAdmin)
	require.Equal(t, []uuid.UUID{firstCenter.ID, secondCenter.ID}, user.CenterIds)
	assert.NotNil(t, user.Centers[1].EmployeeID)
}

func TestAddAdministrator_RefusesEmployeeAndUnrelatedAdministrator(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	firstCenter, secondCenter := server.CreateCenter(), server.CreateCenter()
	admin := secondCenter.AddStaffMember(firstCenter.CreateAdmin())

	for _, target := range []testutil.Actor{firstCenter.CreateEmployee(), server.CreateCenter().CreateAdmin()} {
		admin.Post(secondCenter.BuildPath("/administrators"), testutil.JSON{"userId": target.User.ID}).RequireStatus(http.StatusNotFound)
	}
}
