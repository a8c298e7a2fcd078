package auth_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"loggia/api/internal/openapi"
	"loggia/api/internal/server"
	"loggia/api/internal/testutil"
)

const maxLoginFailures = 10

func postLogin(client testutil.Client, email, password string) testutil.Response {
	return client.Post("/auth/login", testutil.JSON{"email": email, "password": password})
}

func failLogins(client testutil.Client, email string, failureCount int) {
	for range failureCount {
		postLogin(client, email, "incorrect").RequireProblem(http.StatusUnauthorized, "invalid_credentials")
	}
}

func trustLoopbackProxy(deps *server.Dependencies) {
	deps.Config.TrustedProxies = []string{"127.0.0.1"}
}

func TestLogin_ReturnsTokenThatAuthenticatesUser(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	user := server.CreateCenter().CreateAdmin().User

	tokens := testutil.Decode[openapi.TokenPair](postLogin(server.NewClient(), user.Email, testutil.Password), http.StatusOK)

	actual := testutil.Decode[openapi.User](server.NewClient().WithToken(tokens.AccessToken).Get("/me"), http.StatusOK)
	assert.Equal(t, user.ID, actual.ID)
}

func TestLogin_IgnoresCaseAndSpacesOfEmail(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	user := server.CreateCenter().CreateAdmin().User

	postLogin(server.NewClient(), " "+strings.ToUpper(user.Email)+"\n", testutil.Password).RequireStatus(http.StatusOK)
}

func TestLogin_DoesNotTrimPassword(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	user := server.CreateCenter().CreateAdmin().User

	postLogin(server.NewClient(), user.Email, testutil.Password+" ").RequireProblem(http.StatusUnauthorized, "invalid_credentials")
}

func TestLogin_DoesNotRevealWhetherAccountExists(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	center := server.CreateCenter()
	invited, deactivated := center.CreateEmployee().User, center.CreateEmployee().User
	server.UpdateColumn(&invited, "password_hash", nil)
	server.UpdateColumn(&deactivated, "active", false)

	expected := postLogin(server.NewClient(), center.CreateAdmin().User.Email, "incorrect")

	expected.RequireProblem(http.StatusUnauthorized, "invalid_credentials")
	for _, email := range []string{"unknown@example.test", invited.Email, deactivated.Email} {
		assert.Equal(t, expected.Body, postLogin(server.NewClient(), email, "incorrect").Body, email)
	}
}

func TestLogin_RefusesDeactivatedUser(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	user := server.CreateCenter().CreateEmployee().User
	server.UpdateColumn(&user, "active", false)

	postLogin(server.NewClient(), user.Email, testutil.Password).RequireProblem(http.StatusForbidden, "account_deactivated")
}

func TestLogin_LimitsFailuresAcrossInstances(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	user := server.CreateCenter().CreateAdmin().User
	failLogins(server.NewClient(), user.Email, maxLoginFailures)

	response := postLogin(server.StartSecondInstance().NewClient(), strings.ToUpper(user.Email), testutil.Password)

	problem := response.RequireProblem(http.StatusTooManyRequests, "rate_limited")
	assert.Equal(t, "Too many attempts. Try again in 15 minutes.", problem.Title)
	assert.Equal(t, "900", response.Header.Get("Retry-After"))
}

func TestLogin_LimitsConcurrentFailuresOfUnknownAccount(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)

	responses := testutil.SendConcurrently(maxLoginFailures+3, func(int) testutil.Response {
		return postLogin(server.NewClient(), "unknown@example.test", "incorrect")
	})

	expected := map[int]int{http.StatusUnauthorized: maxLoginFailures, http.StatusTooManyRequests: 3}
	assert.Equal(t, expected, testutil.CountStatuses(responses))
}

func TestLogin_StartsNewCountAfterWindow(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	user := server.CreateCenter().CreateAdmin().User
	failLogins(server.NewClient(), user.Email, maxLoginFailures)

	server.Clock.Advance(15 * time.Minute)

	failLogins(server.NewClient(), user.Email, 1)
	postLogin(server.NewClient(), user.Email, testutil.Password).RequireStatus(http.StatusOK)
}

func TestLogin_ResetsFailureCountOnSuccess(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	user := server.CreateCenter().CreateAdmin().User
	failLogins(server.NewClient(), user.Email, maxLoginFailures-1)

	postLogin(server.NewClient(), user.Email, testutil.Password).RequireStatus(http.StatusOK)

	failLogins(server.NewClient(), user.Email, maxLoginFailures)
}

func TestLogin_AcceptsOtherAddressBehindTrustedProxy(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t, trustLoopbackProxy)
	user := server.CreateCenter().CreateAdmin().User
	failLogins(server.NewClient().WithHeader("X-Forwarded-For", "192.0.2.1"), user.Email, maxLoginFailures)

	response := postLogin(server.NewClient().WithHeader("X-Forwarded-For", "192.0.2.2"), user.Email, testutil.Password)

	response.RequireStatus(http.StatusOK)
}

func TestLogin_IgnoresForwardedAddressFromUntrustedPeer(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	user := server.CreateCenter().CreateAdmin().User
	failLogins(server.NewClient(), user.Email, maxLoginFailures)

	response := postLogin(server.NewClient().WithHeader("X-Forwarded-For", "192.0.2.2"), user.Email, testutil.Password)

	response.RequireProblem(http.StatusTooManyRequests, "rate_limited")
}
