package testutil

import (
	"encoding/json"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"loggia/api/internal/openapi"
)

// Response is a fully read HTTP response.
type Response struct {
	Status int
	Header http.Header
	Body   []byte

	t testing.TB
}

// Decode requires expectedStatus and returns the JSON body of response.
func Decode[Body any](response Response, expectedStatus int) Body {
	response.t.Helper()
	response.RequireStatus(expectedStatus)
	var body Body
	require.NoError(response.t, json.Unmarshal(response.Body, &body))
	return body
}

// RequireStatus fails the test unless the response has expectedStatus.
func (r Response) RequireStatus(expectedStatus int) {
	r.t.Helper()
	require.Equal(r.t, expectedStatus, r.Status, "response body: %s", r.Body)
}

// RequireProblem requires a problem document with expectedStatus and expectedCode, and returns it.
func (r Response) RequireProblem(expectedStatus int, expectedCode string) openapi.Problem {
	r.t.Helper()
	problem := Decode[openapi.Problem](r, expectedStatus)
	require.Equal(r.t, expectedCode, problem.Code, "response body: %s", r.Body)
	return problem
}

// RequireFieldError requires a validation failure on expectedField and returns its message.
func (r Response) RequireFieldError(expectedField string) string {
	r.t.Helper()
	problem := r.RequireProblem(http.StatusBadRequest, "validation_failed")
	require.NotNil(r.t, problem.Errors)
	for _, fieldError := range *problem.Errors {
		if fieldError.Field == expectedField {
			return fieldError.Message
		}
	}
	r.t.Fatalf("no error on field %q in %s", expectedField, r.Body)
	return ""
}
