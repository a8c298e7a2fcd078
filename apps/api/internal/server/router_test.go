package server

import (
	"context"
	"io"
	"log/slog"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/gin-gonic/gin"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"loggia/api/internal/platform/access"
	"loggia/api/internal/platform/apierror"
	"loggia/api/internal/platform/convert"
	"loggia/api/internal/platform/jobs"
)

// serveRawRoute mounts route at POST /raw, where the token "valid" authenticates a user called Ana.
func serveRawRoute(t *testing.T, route rawRoute, request *http.Request) *httptest.ResponseRecorder {
	route.method, route.path = http.MethodPost, "/raw"
	router, err := newRouter(Dependencies{Logger: slog.New(slog.DiscardHandler)}, application{
		rawRoutes: []rawRoute{route},
		authenticate: func(_ context.Context, accessToken string) (access.Principal, error) {
			if accessToken != "valid" {
				return access.Principal{}, apierror.Unauthorized()
			}
			return access.Principal{DisplayName: "Ana"}, nil
		},
	})
	require.NoError(t, err)
	recorder := httptest.NewRecorder()
	router.ServeHTTP(recorder, request)
	return recorder
}

func writeDisplayName(c *gin.Context) {
	c.String(http.StatusOK, access.GetPrincipal(c).DisplayName)
}

func TestRawRoute_ReadsTokenFromHeaderByDefault(t *testing.T) {
	request := httptest.NewRequest(http.MethodPost, "/raw", nil)
	request.Header.Set("Authorization", "Bearer valid")

	assert.Equal(t, "Ana", serveRawRoute(t, rawRoute{handler: writeDisplayName}, request).Body.String())
}

func TestRawRoute_ReadsTokenFromQueryOnlyWhenConfigured(t *testing.T) {
	request := httptest.NewRequest(http.MethodPost, "/raw?token=valid", nil)

	assert.Equal(t, "Ana", serveRawRoute(t, rawRoute{tokenSource: queryToken, handler: writeDisplayName}, request).Body.String())
	assert.Equal(t, http.StatusUnauthorized, serveRawRoute(t, rawRoute{handler: writeDisplayName}, request).Code)
}

func TestRawRoute_UsesItsOwnBodyLimit(t *testing.T) {
	const bodyLimit = 2 * bytesPerMegabyte
	route := rawRoute{tokenSource: noToken, bodyLimit: bodyLimit, handler: func(c *gin.Context) {
		if _, err := io.Copy(io.Discard, c.Request.Body); err != nil {
			abortWithError(c, err)
		}
	}}
	postBytes := func(byteCount int) int {
		return serveRawRoute(t, route, httptest.NewRequest(http.MethodPost, "/raw", strings.NewReader(strings.Repeat("a", byteCount)))).Code
	}

	assert.Equal(t, http.StatusOK, postBytes(bodyLimit))
	assert.Equal(t, http.StatusRequestEntityTooLarge, postBytes(bodyLimit+1))
}

func TestPanic_BecomesProblemDocument(t *testing.T) {
	route := rawRoute{tokenSource: noToken, handler: func(*gin.Context) { panic("internal detail") }}

	recorder := serveRawRoute(t, route, httptest.NewRequest(http.MethodPost, "/raw", nil))

	assert.JSONEq(t, `{"status": 500, "code": "internal_error", "title": "Something went wrong on our side"}`, recorder.Body.String())
}

func TestRawRoutes_AreDocumented(t *testing.T) {
	spec, err := openapi3.NewLoader().LoadFromFile("../../openapi.yaml")
	require.NoError(t, err)
	documentedPaths := convert.MapSlice(spec.Paths.InMatchingOrder(), toGinPath)

	for _, route := range wireApplication(Dependencies{Jobs: jobs.NewRunner(nil, "", nil)}).rawRoutes {
		assert.Contains(t, documentedPaths, route.path)
	}
}
