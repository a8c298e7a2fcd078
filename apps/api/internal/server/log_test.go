package server_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"loggia/api/internal/testutil"
)

// Every access token and every password hash starts with one of these.
const (
	accessTokenPrefix  = "eyJ"
	passwordHashPrefix = "$2a$"
)

// buildCredentialRequests returns a request of each operation that takes a credential, and the values that they send.
func buildCredentialRequests(t *testing.T, server *testutil.Server) (requests []apiRequest, secrets []string) {
	secrets = []string{accessTokenPrefix, passwordHashPrefix, server.Config.JWTSecret}
	for _, operationID := range []string{
		"login", "refreshTokens", "logout", "changePassword", "inspectAccountCode", "redeemAccountCode", "getAccountLinkPage", "openWebSocket",
	} {
		request := newScenario(t, server).buildRequest(operationID)
		requests = append(requests, request)
		for _, field := range request.operation.bodyFields {
			secrets = append(secrets, getField(request.body, field.path).(string))
		}
		for _, values := range request.query {
			secrets = append(secrets, values...)
		}
	}
	return requests, secrets
}

func TestLogs_HoldNoCredential(t *testing.T) {
	t.Parallel()
	testCases := []struct{ name, statement, expectedEntry string }{
		{"successful requests", "SELECT 1", `"route":"/auth/login","status":200`},
		{"failing user queries", "ALTER TABLE users RENAME TO renamed_users", `"route":"/ws","status":500`},
		{"failing user updates", "ALTER TABLE users ADD CHECK (false) NOT VALID", `"route":"/me/password","status":500`},
		{"failing token inserts", "ALTER TABLE refresh_tokens ADD CHECK (false) NOT VALID", `"route":"/auth/refresh","status":500`},
	}

	for _, testCase := range testCases {
		t.Run(testCase.name, func(t *testing.T) {
			t.Parallel()
			server := testutil.NewServer(t)
			requests, secrets := buildCredentialRequests(t, server)
			server.DeliverMail()
			require.NoError(t, server.DB.Exec(testCase.statement).Error)

			for _, request := range requests {
				request.send()
			}
			server.Stop()

			assert.Contains(t, server.Logs.String(), testCase.expectedEntry)
			for _, secret := range secrets {
				assert.NotContains(t, server.Logs.String(), secret)
			}
		})
	}
}

func TestLogs_HoldNoMailedCode(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	email := server.CreateCenter().CreateAdmin().User.Email

	server.NewClient().Post("/auth/password-resets", testutil.JSON{"email": email}).RequireStatus(http.StatusNoContent)
	code := server.ListMail(email)[0].Code
	server.Stop()

	assert.NotContains(t, strings.ReplaceAll(server.Logs.String(), "-", ""), strings.ReplaceAll(code, "-", ""))
}
