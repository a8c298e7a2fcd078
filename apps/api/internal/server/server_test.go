package server_test

import (
	"net"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"loggia/api/internal/openapi"
	"loggia/api/internal/platform/database"
	"loggia/api/internal/server"
	"loggia/api/internal/testutil"
)

func TestHealthChecks_SucceedWithoutToken(t *testing.T) {
	t.Parallel()
	client := testutil.NewServer(t).NewClient()

	client.Get("/healthz").RequireStatus(http.StatusOK)
	client.Get("/readyz").RequireStatus(http.StatusOK)
}

func TestHealthChecks_ReportLiveButNotReadyWithoutDatabase(t *testing.T) {
	t.Parallel()
	instance := testutil.NewServer(t)

	database.Close(instance.DB)

	instance.NewClient().Get("/healthz").RequireStatus(http.StatusOK)
	instance.NewClient().Get("/readyz").RequireProblem(http.StatusServiceUnavailable, "unavailable")
}

func TestUnknownRoute_ReturnsProblemDocument(t *testing.T) {
	t.Parallel()
	client := testutil.NewServer(t).NewClient()

	client.Get("/unknown").RequireProblem(http.StatusNotFound, "not_found")
	client.Get("/auth/login").RequireProblem(http.StatusMethodNotAllowed, "method_not_allowed")
}

func TestInternalError_IsLoggedButNotSent(t *testing.T) {
	t.Parallel()
	instance := testutil.NewServer(t)
	admin := instance.CreateCenter().CreateAdmin()
	require.NoError(t, instance.DB.Exec("ALTER TABLE center_memberships RENAME TO renamed").Error)

	response := admin.Get("/me")

	response.RequireProblem(http.StatusInternalServerError, "internal_error")
	assert.NotContains(t, string(response.Body), "center_memberships")
	assert.Contains(t, instance.Logs.String(), "center_memberships")
}

func TestRequestLog_HasRoutePatternAndNoSecrets(t *testing.T) {
	t.Parallel()
	instance := testutil.NewServer(t)
	center := instance.CreateCenter()
	email := center.CreateAdmin().User.Email

	response := instance.NewClient().Post("/auth/login", testutil.JSON{"email": email, "password": testutil.Password})
	tokens := testutil.Decode[openapi.TokenPair](response, http.StatusOK)
	instance.NewClient().Post("/auth/login", testutil.JSON{"password": testutil.Password})
	instance.NewClient().WithToken(tokens.AccessToken).Get(center.BuildPath("/events?token=%s", tokens.AccessToken))
	instance.NewClient().Get("/" + tokens.RefreshToken)

	assert.Contains(t, instance.Logs.String(), `"route":"/centers/:centerId/events","status":200`)
	for _, secret := range []string{email, testutil.Password, tokens.AccessToken, tokens.RefreshToken} {
		assert.NotContains(t, instance.Logs.String(), secret)
	}
}

func TestCrossOriginRequest_IsAllowedOnlyWhenConfigured(t *testing.T) {
	t.Parallel()
	const previewOrigin = "http://localhost:8081"
	production := testutil.NewServer(t)
	development := production.StartSecondInstance(func(deps *server.Dependencies) {
		deps.IsOriginAllowed = func(origin string) bool { return origin == previewOrigin }
	})
	getAllowedOrigin := func(instance *testutil.Server, origin string) string {
		response := instance.NewClient().WithHeader("Origin", origin).SendJSON(http.MethodOptions, "/me", nil)
		return response.Header.Get("Access-Control-Allow-Origin")
	}

	assert.Equal(t, previewOrigin, getAllowedOrigin(development, previewOrigin))
	assert.Empty(t, getAllowedOrigin(development, "https://example.test"))
	assert.Empty(t, getAllowedOrigin(production, previewOrigin))
}

func TestShutdown_CompletesActiveRequest(t *testing.T) {
	t.Parallel()
	instance := testutil.NewServer(t)
	user := instance.CreateCenter().CreateAdmin().User
	lock := instance.LockRow("users", user.ID)
	lock.EnqueueRequest(func() testutil.Response {
		return instance.NewClient().Post("/auth/login", testutil.JSON{"email": user.Email, "password": testutil.Password})
	})

	stopped := make(chan struct{}, 1)
	go func() {
		instance.Stop()
		stopped <- struct{}{}
	}()
	require.Eventually(t, func() bool { return !isListening(instance) }, 10*time.Second, time.Millisecond)

	assert.Empty(t, stopped, "Stop returned while a request was active")
	lock.Release()[0].RequireStatus(http.StatusOK)
}

func isListening(instance *testutil.Server) bool {
	connection, err := net.Dial("tcp", strings.TrimPrefix(instance.URL, "http://"))
	if err != nil {
		return false
	}
	_ = connection.Close()
	return true
}
