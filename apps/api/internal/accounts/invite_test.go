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

const inviteLifetime = 7 * 24 * time.Hour

func TestInvite_SurvivesMailScannerAndWorksOnce(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	employee := f.inviteStaffMember("employee")
	code := f.readLatestCode(inviteeEmail)

	for _, method := range []string{http.MethodHead, http.MethodGet, http.MethodGet} {
		f.server.NewClient().SendJSON(method, "/account-link?code="+code, nil).RequireStatus(http.StatusOK)
	}
	f.redeemCode(code).RequireStatus(http.StatusOK)

	assert.Equal(t, openapi.AccountStatusActive, *f.getEmployee(employee.ID).AccountStatus)
	f.postLogin(inviteeEmail, newPassword).RequireStatus(http.StatusOK)
	f.redeemCode(code).RequireProblem(http.StatusConflict, "code_used")
}

func TestRedeemCode_AcceptsOneOfTwoConcurrentRequests(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	employee := f.inviteStaffMember("employee")
	code := f.readLatestCode(inviteeEmail)

	lock := f.server.LockRow("users", *employee.UserID)
	for range 2 {
		lock.EnqueueRequest(func() testutil.Response { return f.redeemCode(code) })
	}

	assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusConflict: 1}, testutil.CountStatuses(lock.Release()))
}

func TestInspectCode_AcceptsTypedAndPastedForms(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.inviteStaffMember("employee")
	message := f.server.ListMail(inviteeEmail)[0]
	expected := openapi.AccountCode{Purpose: "invite", Email: inviteeEmail, DisplayName: "Rosa Galván", CenterName: f.center.Name}

	for _, text := range []string{
		strings.ToLower(message.Code),
		strings.ReplaceAll(message.Code, "-", " "),
		strings.NewReplacer("-", "", "O", "0", "I", "1").Replace(message.Code),
		message.ButtonURL,
	} {
		assert.Equal(t, expected, testutil.Decode[openapi.AccountCode](f.inspectCode(text), http.StatusOK))
	}
}

func TestInspectCode_LimitsUnknownCodes(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	for range 30 {
		f.inspectCode("AAAAA").RequireProblem(http.StatusNotFound, "code_invalid")
	}

	f.redeemCode("AAAAA").RequireProblem(http.StatusTooManyRequests, "rate_limited")
}

func TestInvite_StoresNoCodeInClear(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.inviteStaffMember("employee")
	code := f.readLatestCode(inviteeEmail)

	assert.Regexp(t, `^[A-Z2-7]{5}(-[A-Z2-7]{5}){3}$`, code)
	assert.Equal(t, 1, f.server.CountRows("account_codes", "code_hash = encode(sha256(replace(?, '-', '')::bytea), 'hex')", code))
}

func TestInvite_ExpiresAfterSevenDays(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	employee := f.inviteStaffMember("employee")
	code := f.readLatestCode(inviteeEmail)

	f.server.Clock.Advance(inviteLifetime - time.Second)
	f.inspectCode(code).RequireStatus(http.StatusOK)
	f.server.Clock.Advance(time.Second)

	f.redeemCode(code).RequireProblem(http.StatusConflict, "code_expired")
	assert.Equal(t, openapi.AccountStatusInviteExpired, *f.getEmployee(employee.ID).AccountStatus)
}

func TestResendInvite_ReplacesEarlierCode(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	employee := f.inviteStaffMember("employee")
	earlierCode := f.readLatestCode(inviteeEmail)

	f.postUserAction(*employee.UserID, "invite").RequireStatus(http.StatusNoContent)

	f.redeemCode(earlierCode).RequireProblem(http.StatusConflict, "code_expired")
	f.redeemCode(f.readLatestCode(inviteeEmail)).RequireStatus(http.StatusOK)
}

func TestResendInvite_RefusesActivatedUser(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.postUserAction(f.center.CreateEmployee().User.ID, "invite").RequireProblem(http.StatusConflict, "invite_accepted")
}

func TestRevokeInvite_MakesCodeUnusable(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	employee := f.inviteStaffMember("employee")
	code := f.readLatestCode(inviteeEmail)

	f.admin.Delete(f.center.BuildPath("/users/%s/invite", employee.UserID)).RequireStatus(http.StatusNoContent)

	f.redeemCode(code).RequireProblem(http.StatusConflict, "code_expired")
	assert.Equal(t, openapi.AccountStatusInviteRevoked, *f.getEmployee(employee.ID).AccountStatus)
}

func TestUpdateEmployee_MovesInviteToCorrectedEmail(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	employee := f.inviteStaffMember("employee")
	earlierCode := f.readLatestCode(inviteeEmail)

	f.updateEmployee(employee.ID, testutil.JSON{"email": "corrected@example.test"}).RequireStatus(http.StatusOK)

	f.redeemCode(earlierCode).RequireProblem(http.StatusConflict, "code_expired")
	f.redeemCode(f.readLatestCode("corrected@example.test")).RequireStatus(http.StatusOK)
}

func TestRedeemCode_KeepsCodeAfterInvalidPassword(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.inviteStaffMember("employee")
	code := f.readLatestCode(inviteeEmail)

	for _, password := range []string{"123456789", strings.Repeat("ñ", 37)} {
		f.server.NewClient().Post("/auth/codes/redeem", testutil.JSON{"code": code, "password": password}).RequireFieldError("password")
	}

	f.redeemCode(code).RequireStatus(http.StatusOK)
}
