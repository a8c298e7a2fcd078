package accounts_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"loggia/api/internal/openapi"
	"loggia/api/internal/testutil"
)

func (f fixture) listDeletionRequests() []openapi.DeletionRequest {
	return testutil.Decode[openapi.DeletionRequestPage](f.admin.Get(f.center.BuildPath("/deletion-requests")), http.StatusOK).Items
}

func (f fixture) deleteAccount(actor testutil.Actor) {
	requestDeletion(actor)
	f.approveDeletion(actor.User.ID).RequireStatus(http.StatusNoContent)
}

func TestUpdateProfile_ChangesOnlyGivenToggle(t *testing.T) {
	t.Parallel()

	user := testutil.Decode[openapi.User](newFixture(t).admin.Patch("/me", testutil.JSON{"pushEnabled": false}), http.StatusOK)

	assert.False(t, user.PushEnabled)
	assert.True(t, user.EmailEnabled)
}

func TestUpdateProfile_RenamesEmployeeRecord(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	user := testutil.Decode[openapi.User](f.admin.Patch("/me", testutil.JSON{"displayName": " Marta Ruiz "}), http.StatusOK)

	assert.Equal(t, "Marta Ruiz", user.DisplayName)
	assert.Equal(t, "Marta Ruiz", f.getEmployee(f.admin.Employee.ID).FullName)
}

func TestRequestDeletion_AppearsInOwnCenterOnly(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	partner := f.center.CreatePartner()

	requestDeletion(partner)
	requestDeletion(f.server.CreateCenter().CreatePartner())

	expected := openapi.DeletionRequest{
		UserID: partner.User.ID, DisplayName: partner.User.DisplayName, Email: partner.User.Email,
		Role: "partner", PartnerName: &partner.Partner.CompanyName, RequestedAt: testutil.StartTime,
	}
	assert.Equal(t, []openapi.DeletionRequest{expected}, f.listDeletionRequests())
}

func TestApproveDeletion_RefusesWithdrawnRequest(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	partner := f.center.CreatePartner()
	require.NotNil(t, requestDeletion(partner).DeletionRequestedAt)

	partner.Delete("/me/deletion-request").RequireStatus(http.StatusOK)

	f.approveDeletion(partner.User.ID).RequireProblem(http.StatusConflict, "deletion_not_requested")
}

func TestDeclineDeletion_KeepsAccount(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	partner := f.center.CreatePartner()
	requestDeletion(partner)

	f.admin.Delete(f.center.BuildPath("/deletion-requests/%s", partner.User.ID)).RequireStatus(http.StatusNoContent)

	assert.Nil(t, testutil.Decode[openapi.User](partner.Get("/me"), http.StatusOK).DeletionRequestedAt)
}

func TestApproveDeletion_AnonymizesAndDeactivates(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	employee := f.center.CreateEmployee()
	f.server.UpdateColumn(&employee.Employee, "phone", "+52 55 5550 0101")

	f.deleteAccount(employee)

	employee.Get("/me").RequireProblem(http.StatusForbidden, "account_deactivated")
	assert.Zero(t, f.server.CountRows("users", "email = ? OR display_name = ?", employee.User.Email, employee.User.DisplayName))
	assert.Equal(t, 1, f.server.CountRows("employees", "full_name = 'Deleted user' AND phone = '' AND NOT active"))
}

func TestApproveDeletion_RemovesUserFromLists(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	partner := f.center.CreatePartner()

	f.deleteAccount(f.center.CreateEmployee())
	f.deleteAccount(partner)

	assert.Empty(t, f.listDeletionRequests())
	assert.Len(t, testutil.Decode[openapi.EmployeePage](f.admin.Get(f.center.BuildPath("/employees")), http.StatusOK).Items, 1)
	assert.Empty(t, *testutil.Decode[openapi.Partner](f.admin.Get(f.center.BuildPath("/partners/%s", partner.Partner.ID)), http.StatusOK).Users)
}

func TestReactivateUser_RefusesDeletedAccount(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	employee := f.center.CreateEmployee()
	f.deleteAccount(employee)

	f.postUserAction(employee.User.ID, "reactivate").RequireStatus(http.StatusNotFound)
}

func TestHome_CountsDeletionRequestsForAdministratorsOnly(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	employee := f.center.CreateEmployee()

	requestDeletion(employee)

	assert.Equal(t, 1, testutil.Decode[openapi.Home](f.admin.Get(f.center.BuildPath("/home")), http.StatusOK).Counts.DeletionRequests)
	assert.Zero(t, testutil.Decode[openapi.Home](employee.Get(f.center.BuildPath("/home")), http.StatusOK).Counts.DeletionRequests)
}
