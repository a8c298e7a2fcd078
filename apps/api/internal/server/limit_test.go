package server_test

import (
	"fmt"
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/assert"

	"loggia/api/internal/testutil"
)

// buildExcessValue returns the smallest value past the upper limit of schema, or nil when it has none.
func buildExcessValue(schema *openapi3.Schema, validValue any) (value any, limit int) {
	switch {
	case schema.MaxLength != nil:
		limit = int(*schema.MaxLength)
		return strings.Repeat("a", limit+1), limit
	case schema.MaxItems != nil:
		limit = int(*schema.MaxItems)
		return slices.Repeat(validValue.([]any), limit+1), limit
	case schema.Max != nil:
		limit = int(*schema.Max)
		return limit + 1, limit
	default:
		return nil, 0
	}
}

func TestEveryOperation_NamesLimitOfExcessField(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)

	for operationID := range sampleBodies {
		request := newScenario(t, server).buildRequest(operationID)
		for _, field := range request.operation.bodyFields {
			if value, limit := buildExcessValue(field.schema, getField(request.body, field.path)); value != nil {
				message := request.withField(field.path, value).send().RequireFieldError(field.path)
				assert.Contains(t, message, fmt.Sprint(limit), "%s of %s", field.path, operationID)
			}
		}
	}
}

func TestEveryList_NamesLimitOfExcessParameter(t *testing.T) {
	t.Parallel()
	scenario := newScenario(t, testutil.NewServer(t))

	for _, operation := range listPagedOperations() {
		for _, parameter := range operation.parameters {
			if value, limit := buildExcessValue(parameter.Value.Schema.Value, nil); value != nil {
				request := scenario.buildRequest(operation.id)
				setParameter(&request, parameter.Value, fmt.Sprint(value))
				assert.Contains(t, request.send().RequireFieldError(parameter.Value.Name), fmt.Sprint(limit), operation.id)
			}
		}
	}
}

func TestEveryOperation_RefusesBodyAbove1MB(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	body := []byte(strings.Repeat(" ", 1<<20-1) + "{}")

	for operationID := range sampleBodies {
		request := newScenario(t, server).buildRequest(operationID)
		response := request.client.SendBytes(request.operation.method, request.buildPath(), "application/json", body)
		assert.Equal(t, http.StatusRequestEntityTooLarge, response.Status, operationID)
	}
}

func TestEveryTextAndArrayField_HasUpperLimit(t *testing.T) {
	t.Parallel()

	for _, operation := range listOperations() {
		for _, field := range operation.bodyFields {
			schema := field.schema
			isFreeText := schema.Type.Is(openapi3.TypeString) && schema.Format == "" && schema.Pattern == "" && schema.Enum == nil
			if isFreeText || schema.Items != nil {
				assert.True(t, schema.MaxLength != nil || schema.MaxItems != nil, "%s of %s", field.path, operation.id)
			}
		}
	}
}
