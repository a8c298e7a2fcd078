package accounts_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"loggia/api/internal/openapi"
	"loggia/api/internal/testutil"
)

func changePassword(actor testutil.Actor, currentPassword string) testutil.Response {
	return actor.Post("/me/password", testutil.JSON{"currentPassword": currentPassword, "newPassword": newPassword})
}

func TestPasswordReset_ReplacesPassword(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	email := f.admin.User.Email
	f.requestReset(" " + strings.ToUpper(email) + " ").RequireStatus(http.StatusNoContent)

	f.redeemCode(f.readLatestCode(email)).RequireStatus(http.StatusOK)

	f.postLogin(email, testutil.Password).RequireStatus(http.StatusUnauthorized)
	f.postLogin(email, newPassword).RequireStatus(http.StatusOK)
}

func TestPasswordReset_RevokesOtherSessions(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	earlierSession := f.startSession(f.admin)

	newSession := testutil.Decode[openapi.TokenPair](f.redeemCode(f.requestResetCode(f.admin.User.Email)), http.StatusOK)

	f.refreshSession(earlierSession).RequireStatus(http.StatusUnauthorized)
	f.refreshSession(newSession).RequireStatus(http.StatusOK)
}

func TestPasswordReset_ExpiresAfterOneHour(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	code := f.requestResetCode(f.admin.User.Email)

	f.server.Clock.Advance(time.Hour)

	f.redeemCode(code).RequireProblem(http.StatusConflict, "code_expired")
}

func TestPasswordReset_AcceptsOnlyOneOfTwoLinks(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	firstCode, secondCode := f.requestResetCode(f.admin.User.Email), f.requestResetCode(f.admin.User.Email)

	f.redeemCode(firstCode).RequireStatus(http.StatusOK)

	f.redeemCode(secondCode).RequireProblem(http.StatusConflict, "code_expired")
}

func TestPasswordReset_MailsNoUnknownDeactivatedOrUninvitedUser(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	deactivated := f.center.CreateEmployee()
	f.postUserAction(deactivated.User.ID, "deactivate").RequireStatus(http.StatusNoContent)
	uninvited := f.center.CreateEmployee()
	f.server.UpdateColumn(&uninvited.User, "password_hash", nil)

	for _, email := range []string{"unknown@example.test", deactivated.User.Email, uninvited.User.Email} {
		f.requestReset(email).RequireStatus(http.StatusNoContent)
		assert.Empty(t, f.server.ListMail(email))
	}
}

func TestPasswordReset_LimitsKnownAndUnknownEmailsAlike(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	for _, email := range []string{f.admin.User.Email, "unknown@example.test"} {
		for range 5 {
			f.requestReset(email).RequireStatus(http.StatusNoContent)
		}
		f.requestReset(email).RequireProblem(http.StatusTooManyRequests, "rate_limited")
	}
}

func TestChangePassword_KeepsOnlyReturnedSession(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	earlierSession := f.startSession(f.admin)

	newSession := testutil.Decode[openapi.TokenPair](changePassword(f.admin, testutil.Password), http.StatusOK)

	f.refreshSession(earlierSession).RequireStatus(http.StatusUnauthorized)
	f.refreshSession(newSession).RequireStatus(http.StatusOK)
	f.postLogin(f.admin.User.Email, newPassword).RequireStatus(http.StatusOK)
}

func TestChangePassword_RequiresCurrentPassword(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	changePassword(f.admin, "incorrect").RequireFieldError("currentPassword")

	f.postLogin(f.admin.User.Email, testutil.Password).RequireStatus(http.StatusOK)
}

func TestChangePassword_LimitsAttempts(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	for range 10 {
		changePassword(f.admin, "incorrect").RequireFieldError("currentPassword")
	}

	changePassword(f.admin, testutil.Password).RequireProblem(http.StatusTooManyRequests, "rate_limited")
}
