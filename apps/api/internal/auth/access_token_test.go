package auth_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"loggia/api/internal/testutil"
)

func TestAccessToken_ExpiresAfter15Minutes(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	client := server.NewClient().WithToken(server.CreateCenter().CreateAdmin().SignAccessToken())

	server.Clock.Advance(15*time.Minute - time.Second)
	client.Get("/me").RequireStatus(http.StatusOK)

	server.Clock.Advance(time.Second)
	client.Get("/me").RequireProblem(http.StatusUnauthorized, "unauthorized")
}

func TestAccessToken_IsRefusedWhenInvalid(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	userID, expiry := server.CreateCenter().CreateAdmin().User.ID, testutil.StartTime.Add(time.Minute).Unix()
	secret := []byte(server.Config.JWTSecret)
	testCases := map[string]struct {
		method jwt.SigningMethod
		key    any
		claims jwt.MapClaims
	}{
		"other secret":    {jwt.SigningMethodHS256, []byte("other secret"), jwt.MapClaims{"sub": userID, "exp": expiry}},
		"other algorithm": {jwt.SigningMethodHS512, secret, jwt.MapClaims{"sub": userID, "exp": expiry}},
		"no signature":    {jwt.SigningMethodNone, jwt.UnsafeAllowNoneSignatureType, jwt.MapClaims{"sub": userID, "exp": expiry}},
		"no expiry":       {jwt.SigningMethodHS256, secret, jwt.MapClaims{"sub": userID}},
		"unknown user":    {jwt.SigningMethodHS256, secret, jwt.MapClaims{"sub": uuid.New(), "exp": expiry}},
	}

	for name, testCase := range testCases {
		token, err := jwt.NewWithClaims(testCase.method, testCase.claims).SignedString(testCase.key)
		require.NoError(t, err)
		assert.Equal(t, http.StatusUnauthorized, server.NewClient().WithToken(token).Get("/me").Status, name)
	}
}

func TestAccessToken_IsRefusedOnceUserIsInactive(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	employee := server.CreateCenter().CreateEmployee()
	client := server.NewClient().WithToken(employee.SignAccessToken())

	server.UpdateColumn(&employee.User, "active", false)

	client.Get("/me").RequireProblem(http.StatusForbidden, "account_deactivated")
}
