package accounts_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"loggia/api/internal/testutil"
)

func TestDeactivateUser_ExplainsEveryRefusal(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	partner := f.center.CreatePartner()
	session := f.startSession(partner)

	f.postUserAction(partner.User.ID, "deactivate").RequireStatus(http.StatusNoContent)

	partner.Get("/me").RequireProblem(http.StatusForbidden, "account_deactivated")
	f.refreshSession(session).RequireProblem(http.StatusForbidden, "account_deactivated")
	f.postLogin(partner.User.Email, testutil.Password).RequireProblem(http.StatusForbidden, "account_deactivated")
}

func TestDeactivateUser_RevokesResetLink(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	employee := f.center.CreateEmployee()
	code := f.requestResetCode(employee.User.Email)

	f.postUserAction(employee.User.ID, "deactivate").RequireStatus(http.StatusNoContent)

	f.redeemCode(code).RequireProblem(http.StatusConflict, "code_expired")
}

func TestReactivateUser_RestoresSignInButNoEarlierSession(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	employee := f.center.CreateEmployee()
	session := f.startSession(employee)
	f.postUserAction(employee.User.ID, "deactivate").RequireStatus(http.StatusNoContent)

	f.postUserAction(employee.User.ID, "reactivate").RequireStatus(http.StatusNoContent)

	assert.True(t, f.getEmployee(employee.Employee.ID).Active)
	f.refreshSession(session).RequireStatus(http.StatusUnauthorized)
	f.postLogin(employee.User.Email, testutil.Password).RequireStatus(http.StatusOK)
}

func TestLastAdministrator_CannotBeDeactivatedDemotedOrDeleted(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	requestDeletion(f.admin)

	for _, response := range []testutil.Response{
		f.postUserAction(f.admin.User.ID, "deactivate"),
		f.updateEmployee(f.admin.Employee.ID, testutil.JSON{"active": false}),
		f.updateEmployee(f.admin.Employee.ID, testutil.JSON{"role": "employee"}),
		f.approveDeletion(f.admin.User.ID),
	} {
		response.RequireProblem(http.StatusConflict, "last_administrator")
	}
}

func TestLastAdministrator_IsNotReplacedByUnacceptedInvite(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.inviteStaffMember("admin")

	f.postUserAction(f.admin.User.ID, "deactivate").RequireProblem(http.StatusConflict, "last_administrator")
}

func TestLastAdministrator_IsCheckedInEveryCenter(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.center.CreateAdmin()
	otherCenter := f.server.CreateCenter()
	otherCenter.AddStaffMember(f.admin)

	problem := f.postUserAction(f.admin.User.ID, "deactivate").RequireProblem(http.StatusConflict, "last_administrator")

	assert.Contains(t, problem.Title, otherCenter.Name)
}

func TestDeactivateUser_LeavesOneOfTwoAdministratorsWhoDeactivateEachOther(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	otherAdmin := f.center.CreateAdmin()

	lock := f.server.LockRow("centers", f.center.ID)
	lock.EnqueueRequest(func() testutil.Response { return f.postUserAction(otherAdmin.User.ID, "deactivate") })
	lock.EnqueueRequest(func() testutil.Response {
		return otherAdmin.Post(f.center.BuildPath("/users/%s/deactivate", f.admin.User.ID), nil)
	})

	assert.Equal(t, map[int]int{http.StatusNoContent: 1, http.StatusConflict: 1}, testutil.CountStatuses(lock.Release()))
	assert.Equal(t, 1, f.server.CountRows("users", "role = 'admin' AND active"))
}
