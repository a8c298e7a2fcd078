package auth_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"loggia/api/internal/auth"
	"loggia/api/internal/openapi"
	"loggia/api/internal/testutil"
)

// sessionFixture is a running server with one user.
type sessionFixture struct {
	server *testutil.Server
	user   auth.User
}

func newSessionFixture(t *testing.T) sessionFixture {
	server := testutil.NewServer(t)
	return sessionFixture{server: server, user: server.CreateCenter().CreateEmployee().User}
}

// startSession signs in and returns the refresh token.
func (f sessionFixture) startSession() string {
	response := postLogin(f.server.NewClient(), f.user.Email, testutil.Password)
	return testutil.Decode[openapi.TokenPair](response, http.StatusOK).RefreshToken
}

func (f sessionFixture) postRefresh(refreshToken string) testutil.Response {
	return f.server.NewClient().Post("/auth/refresh", testutil.JSON{"refreshToken": refreshToken})
}

func (f sessionFixture) postLogout(refreshToken string) testutil.Response {
	return f.server.NewClient().Post("/auth/logout", testutil.JSON{"refreshToken": refreshToken})
}

func (f sessionFixture) rotateToken(refreshToken string) string {
	return testutil.Decode[openapi.TokenPair](f.postRefresh(refreshToken), http.StatusOK).RefreshToken
}

func TestRefreshTokens_ReturnsUsableAccessToken(t *testing.T) {
	t.Parallel()
	f := newSessionFixture(t)
	refreshToken := f.startSession()
	f.server.Clock.Advance(72 * time.Hour)

	tokens := testutil.Decode[openapi.TokenPair](f.postRefresh(refreshToken), http.StatusOK)

	f.server.NewClient().WithToken(tokens.AccessToken).Get("/me").RequireStatus(http.StatusOK)
}

func TestRefreshTokens_AcceptsRetryAfterLostResponse(t *testing.T) {
	t.Parallel()
	f := newSessionFixture(t)
	firstToken := f.startSession()
	f.rotateToken(firstToken)

	successorToken := f.rotateToken(firstToken)

	f.postRefresh(successorToken).RequireStatus(http.StatusOK)
}

func TestRefreshTokens_RevokesParentAndSiblingOnceSuccessorIsUsed(t *testing.T) {
	t.Parallel()
	f := newSessionFixture(t)
	parentToken := f.startSession()
	successorToken, siblingToken := f.rotateToken(parentToken), f.rotateToken(parentToken)

	f.rotateToken(successorToken)

	f.postRefresh(parentToken).RequireProblem(http.StatusUnauthorized, "unauthorized")
	f.postRefresh(siblingToken).RequireProblem(http.StatusUnauthorized, "unauthorized")
}

func TestRefreshTokens_RefusesTokenAfter90Days(t *testing.T) {
	t.Parallel()
	f := newSessionFixture(t)
	refreshToken := f.startSession()

	f.server.Clock.Advance(90 * 24 * time.Hour)

	f.postRefresh(refreshToken).RequireProblem(http.StatusUnauthorized, "unauthorized")
}

func TestRefreshTokens_RefusesInactiveUser(t *testing.T) {
	t.Parallel()
	f := newSessionFixture(t)
	refreshToken := f.startSession()

	f.server.UpdateColumn(&f.user, "active", false)

	f.postRefresh(refreshToken).RequireProblem(http.StatusForbidden, "account_deactivated")
}

func TestRefreshTokens_FailsBehindConcurrentLogout(t *testing.T) {
	t.Parallel()
	f := newSessionFixture(t)
	refreshToken := f.startSession()

	lock := f.server.LockRow("users", f.user.ID)
	lock.EnqueueRequest(func() testutil.Response { return f.postLogout(refreshToken) })
	lock.EnqueueRequest(func() testutil.Response { return f.postRefresh(refreshToken) })

	lock.Release()[1].RequireProblem(http.StatusUnauthorized, "unauthorized")
}

func TestRefreshToken_IsStoredOnlyAsHash(t *testing.T) {
	t.Parallel()
	f := newSessionFixture(t)

	refreshToken := f.startSession()
	f.rotateToken(refreshToken)

	assert.Equal(t, 2, f.server.CountRows("refresh_tokens", "strpos(refresh_tokens::text, ?) = 0", refreshToken))
}

func TestLogout_RevokesEveryTokenOfSession(t *testing.T) {
	t.Parallel()
	f := newSessionFixture(t)
	parentToken := f.startSession()
	successorToken := f.rotateToken(parentToken)

	f.postLogout(successorToken).RequireStatus(http.StatusNoContent)

	f.postRefresh(parentToken).RequireStatus(http.StatusUnauthorized)
	f.postRefresh(successorToken).RequireStatus(http.StatusUnauthorized)
}

func TestSession_SurvivesRotationAndLogoutOfOtherSession(t *testing.T) {
	t.Parallel()
	f := newSessionFixture(t)
	refreshToken, otherToken := f.startSession(), f.startSession()

	f.postLogout(f.rotateToken(otherToken)).RequireStatus(http.StatusNoContent)

	f.postRefresh(refreshToken).RequireStatus(http.StatusOK)
}

func TestLogout_AcceptsUnknownToken(t *testing.T) {
	t.Parallel()

	newSessionFixture(t).postLogout("unknown").RequireStatus(http.StatusNoContent)
}

func TestRevokeSessions_RevokesEverySessionOfUser(t *testing.T) {
	t.Parallel()
	f := newSessionFixture(t)
	firstToken, secondToken := f.startSession(), f.startSession()

	require.NoError(t, auth.RevokeSessions(f.server.DB, f.user.ID))

	f.postRefresh(firstToken).RequireStatus(http.StatusUnauthorized)
	f.postRefresh(secondToken).RequireStatus(http.StatusUnauthorized)
}
