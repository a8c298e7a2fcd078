package server_test

import (
	"encoding/base64"
	"maps"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"loggia/api/internal/openapi"
	"loggia/api/internal/testutil"
)

func postEvent(t *testing.T, overrides testutil.JSON) testutil.Response {
	center := testutil.NewServer(t).CreateCenter()
	body := testutil.JSON{"title": "Sale", "place": "Atrium", "startAt": "2027-03-10T18:00:00Z", "endAt": "2027-03-10T19:00:00Z"}
	maps.Copy(body, overrides)
	return center.CreateAdmin().Post(center.BuildPath("/events"), body)
}

func TestBody_ReachesHandlerTrimmed(t *testing.T) {
	t.Parallel()

	response := postEvent(t, testutil.JSON{"title": "  Spring sale\n"})

	assert.Equal(t, "Spring sale", testutil.Decode[openapi.Event](response, http.StatusCreated).Title)
}

func TestBody_IgnoresPropertyInOtherLetterCase(t *testing.T) {
	t.Parallel()

	response := postEvent(t, testutil.JSON{"CAPACITY": 999_999})

	assert.Nil(t, testutil.Decode[openapi.Event](response, http.StatusCreated).Capacity)
}

func TestBody_ReportsEveryInvalidFieldInProblemDocument(t *testing.T) {
	t.Parallel()

	response := postEvent(t, testutil.JSON{"title": strings.Repeat("a", 121), "capacity": 0})

	assert.Equal(t, "application/problem+json", response.Header.Get("Content-Type"))
	assert.JSONEq(t, `{
		"status": 400, "code": "validation_failed", "title": "Some details need correcting",
		"errors": [{"field": "capacity", "message": "Enter 1 or more."}, {"field": "title", "message": "Use at most 120 characters."}]
	}`, string(response.Body))
}

func TestBody_IsRefusedAbove1MB(t *testing.T) {
	t.Parallel()

	response := postEvent(t, testutil.JSON{"description": strings.Repeat("a", 1<<20)})

	problem := response.RequireProblem(http.StatusRequestEntityTooLarge, "payload_too_large")
	assert.Equal(t, "The request is larger than 1 MB", problem.Title)
}

func TestBody_IsRefusedUnlessItIsOneJSONObject(t *testing.T) {
	t.Parallel()
	client := testutil.NewServer(t).NewClient()

	for _, body := range []string{"", "{", "null", "[]", `{"refreshToken": "a"} {}`} {
		assert.Equal(t, http.StatusBadRequest, client.SendBytes(http.MethodPost, "/auth/logout", "application/json", []byte(body)).Status, body)
	}
}

func TestQuery_ReportsInvalidParameter(t *testing.T) {
	t.Parallel()
	center := testutil.NewServer(t).CreateCenter()
	admin := center.CreateAdmin()
	mistypedCursor := base64.RawURLEncoding.EncodeToString([]byte(`{"Value": 1}`))
	testCases := []struct{ name, value, expectedMessage string }{
		{"limit", "101", "Enter 100 or less."},
		{"limit", "many", "This value is not valid."},
		{"from", "2027-02-30", "Enter a valid date."},
		{"cursor", "a%00", "This text contains a character that can't be saved."},
		{"cursor", "a%FF", "This text contains a character that can't be saved."},
		{"cursor", "!", "Refresh the list and try again."},
		{"cursor", mistypedCursor, "Refresh the list and try again."},
	}

	for _, testCase := range testCases {
		response := admin.Get(center.BuildPath("/events?%s=%s", testCase.name, testCase.value))
		assert.Equal(t, testCase.expectedMessage, response.RequireFieldError(testCase.name))
	}
}

func TestQuery_TreatsBlankParameterAsAbsent(t *testing.T) {
	t.Parallel()
	center := testutil.NewServer(t).CreateCenter()

	center.CreateAdmin().Get(center.BuildPath("/events?cursor=&limit=+")).RequireStatus(http.StatusOK)
}

func TestPath_TreatsMalformedIDAsNotFound(t *testing.T) {
	t.Parallel()
	center := testutil.NewServer(t).CreateCenter()

	center.CreateAdmin().Get(center.BuildPath("/events/12")).RequireProblem(http.StatusNotFound, "not_found")
}
