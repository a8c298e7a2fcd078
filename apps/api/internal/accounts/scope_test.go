package accounts_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"loggia/api/internal/openapi"
	"loggia/api/internal/testutil"
)

// sendAccountChanges attempts every change to the account of target as the fixture's administrator.
func (f fixture) sendAccountChanges(target testutil.Actor) []testutil.Response {
	employeePath := f.center.BuildPath("/employees/%s", target.Employee.ID)
	return []testutil.Response{
		f.postUserAction(target.User.ID, "invite"),
		f.postUserAction(target.User.ID, "deactivate"),
		f.postUserAction(target.User.ID, "reactivate"),
		f.approveDeletion(target.User.ID),
		f.admin.Delete(f.center.BuildPath("/users/%s/invite", target.User.ID)),
		f.admin.Delete(f.center.BuildPath("/deletion-requests/%s", target.User.ID)),
		f.admin.Patch(employeePath, testutil.JSON{"version": 1, "email": "other@example.test"}),
		f.admin.Patch(employeePath, testutil.JSON{"version": 1, "role": "employee"}),
		f.admin.Patch(employeePath, testutil.JSON{"version": 1, "active": false}),
	}
}

func TestAccountChanges_DoNotFindUserOfAnotherCenter(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	responses := f.sendAccountChanges(f.server.CreateCenter().CreateAdmin())

	assert.Equal(t, map[int]int{http.StatusNotFound: len(responses)}, testutil.CountStatuses(responses))
}

func TestAccountChanges_RequireEveryCenterOfUser(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	sharedAdmin := f.center.AddStaffMember(f.server.CreateCenter().CreateAdmin())
	f.server.UpdateColumn(&sharedAdmin.User, "password_hash", nil)

	responses := f.sendAccountChanges(sharedAdmin)

	assert.Equal(t, map[int]int{http.StatusForbidden: len(responses)}, testutil.CountStatuses(responses))
}

func TestUpdateEmployee_ChangesOnlyLocalRecordOfSharedUser(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	sharedAdmin := f.center.AddStaffMember(f.server.CreateCenter().CreateAdmin())

	f.updateEmployee(sharedAdmin.Employee.ID, testutil.JSON{
		"fullName": "Renamed", "email": sharedAdmin.User.Email, "role": "admin", "active": true,
	}).RequireStatus(http.StatusOK)

	assert.Equal(t, 1, f.server.CountRows("employees", "full_name = 'Renamed'"))
	assert.Equal(t, sharedAdmin.User.DisplayName, testutil.Decode[openapi.User](sharedAdmin.Get("/me"), http.StatusOK).DisplayName)
}

func TestInvite_RefusesEmailOfAnotherCentersUser(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	email := f.server.CreateCenter().CreateAdmin().User.Email

	f.admin.Post(f.center.BuildPath("/employees"), testutil.JSON{"fullName": "Rosa", "email": email, "role": "admin"}).RequireFieldError("email")

	assert.Empty(t, f.server.ListMail(email))
}
