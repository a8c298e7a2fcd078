package accounts_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"loggia/api/internal/openapi"
	"loggia/api/internal/testutil"
)

const (
	inviteeEmail = "rosa@example.test"
	newPassword  = "a new password"
)

// fixture is a center with one administrator.
type fixture struct {
	t      *testing.T
	server *testutil.Server
	center testutil.Center
	admin  testutil.Actor
}

func newFixture(t *testing.T, options ...testutil.Option) fixture {
	server := testutil.NewServer(t, options...)
	center := server.CreateCenter()
	return fixture{t: t, server: server, center: center, admin: center.CreateAdmin()}
}

func (f fixture) inviteStaffMember(role string) openapi.Employee {
	response := f.admin.Post(f.center.BuildPath("/employees"), testutil.JSON{"fullName": "Rosa Galván", "email": inviteeEmail, "role": role})
	return testutil.Decode[openapi.Employee](response, http.StatusCreated)
}

func (f fixture) getEmployee(employeeID uuid.UUID) openapi.Employee {
	return testutil.Decode[openapi.Employee](f.admin.Get(f.center.BuildPath("/employees/%s", employeeID)), http.StatusOK)
}

func (f fixture) updateEmployee(employeeID uuid.UUID, patch testutil.JSON) testutil.Response {
	patch["version"] = f.getEmployee(employeeID).Version
	return f.admin.Patch(f.center.BuildPath("/employees/%s", employeeID), patch)
}

// postUserAction sends invite, deactivate or reactivate as the administrator.
func (f fixture) postUserAction(userID uuid.UUID, action string) testutil.Response {
	return f.admin.Post(f.center.BuildPath("/users/%s/%s", userID, action), nil)
}

func (f fixture) approveDeletion(userID uuid.UUID) testutil.Response {
	return f.admin.Post(f.center.BuildPath("/deletion-requests/%s/approve", userID), nil)
}

func (f fixture) readLatestCode(email string) string {
	messages := f.server.ListMail(email)
	require.NotEmpty(f.t, messages, "mail to %s", email)
	return messages[len(messages)-1].Code
}

func (f fixture) requestReset(email string) testutil.Response {
	return f.server.NewClient().Post("/auth/password-resets", testutil.JSON{"email": email})
}

func (f fixture) requestResetCode(email string) string {
	f.requestReset(email).RequireStatus(http.StatusNoContent)
	return f.readLatestCode(email)
}

func (f fixture) inspectCode(code string) testutil.Response {
	return f.server.NewClient().Post("/auth/codes/inspect", testutil.JSON{"code": code})
}

func (f fixture) redeemCode(code string) testutil.Response {
	return f.server.NewClient().Post("/auth/codes/redeem", testutil.JSON{"code": code, "password": newPassword})
}

func (f fixture) getLinkPage(code string) testutil.Response {
	return f.server.NewClient().Get("/account-link?code=" + code)
}

func (f fixture) postLogin(email, password string) testutil.Response {
	return f.server.NewClient().Post("/auth/login", testutil.JSON{"email": email, "password": password})
}

func (f fixture) startSession(actor testutil.Actor) openapi.TokenPair {
	return testutil.Decode[openapi.TokenPair](f.postLogin(actor.User.Email, testutil.Password), http.StatusOK)
}

func (f fixture) refreshSession(tokens openapi.TokenPair) testutil.Response {
	return f.server.NewClient().Post("/auth/refresh", testutil.JSON{"refreshToken": tokens.RefreshToken})
}

func requestDeletion(actor testutil.Actor) openapi.User {
	return testutil.Decode[openapi.User](actor.Put("/me/deletion-request", nil), http.StatusOK)
}
