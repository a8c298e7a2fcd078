package validation

import (
	"encoding/json"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"loggia/api/internal/platform/apierror"
)

// decodeField decodes an object whose only property, "field", has fieldSchema and fieldValue.
func decodeField(t *testing.T, fieldSchema, fieldValue string) (any, error) {
	var schema openapi3.Schema
	require.NoError(t, json.Unmarshal([]byte(`{"properties": {"field": `+fieldSchema+`}}`), &schema))
	value, err := DecodeJSON(&schema, []byte(`{"field": `+fieldValue+`}`))
	if err != nil {
		return nil, err
	}
	return value.(map[string]any)["field"], nil
}

func TestDecodeJSON_NormalizesValidValue(t *testing.T) {
	testCases := map[string]struct {
		schema, value string
		expected      any
	}{
		"trims before measuring": {`{"maxLength": 3}`, `" a b\u00a0\n"`, "a b"},
		"counts code points":     {`{"maxLength": 2}`, `"🎉🎉"`, "🎉🎉"},
		"keeps password":         {`{"format": "password"}`, `" a "`, " a "},
		"trims array items":      {`{"items": {"type": "string"}}`, `[" a "]`, []any{"a"}},
		"trims inside allOf":     {`{"allOf": [{"properties": {"name": {}}}]}`, `{"name": " a "}`, map[string]any{"name": "a"}},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			actual, err := decodeField(t, testCase.schema, testCase.value)

			require.NoError(t, err)
			assert.Equal(t, testCase.expected, actual)
		})
	}
}

func TestDecodeJSON_DescribesInvalidValue(t *testing.T) {
	testCases := map[string]struct{ schema, value, expectedField, expectedMessage string }{
		"blank":              {`{"minLength": 1}`, `"  "`, "field", "This field is required."},
		"null":               {`{"type": "string"}`, `null`, "field", "This field is required."},
		"missing":            {`{"required": ["name"]}`, `{}`, "field.name", "This field is required."},
		"missing in allOf":   {`{"allOf": [{"required": ["name"]}]}`, `{}`, "field.name", "This field is required."},
		"too short":          {`{"minLength": 10}`, `"a"`, "field", "Use at least 10 characters."},
		"too long":           {`{"items": {"maxLength": 2}}`, `["a", "abc"]`, "field.1", "Use at most 2 characters."},
		"too small":          {`{"minimum": 0.01}`, `0`, "field", "Enter 0.01 or more."},
		"too large":          {`{"maximum": 1000000}`, `1e9`, "field", "Enter 1000000 or less."},
		"fraction":           {`{"type": "integer"}`, `1.5`, "field", "Enter a whole number."},
		"too few items":      {`{"minItems": 1}`, `[]`, "field", "Add at least 1."},
		"too many items":     {`{"maxItems": 2}`, `[1, 2, 3, 4]`, "field", "Add at most 2."},
		"duplicate items":    {`{"uniqueItems": true}`, `[1, 1]`, "field", "Remove the duplicates."},
		"unknown option":     {`{"enum": ["low"]}`, `"high"`, "field", "Choose one of the available options."},
		"pattern":            {`{"pattern": "^[0-9]+$", "example": "12"}`, `"a"`, "field", "Enter a value like 12."},
		"NUL":                {`{"type": "string"}`, `"a\u0000"`, "field", "This text contains a character that can't be saved."},
		"uuid":               {`{"format": "uuid"}`, `"12"`, "field", "This value is not valid."},
		"e-mail with name":   {`{"format": "email"}`, `"Ana <ana@example.test>"`, "field", "Enter a valid e-mail address."},
		"e-mail without dot": {`{"format": "email"}`, `"ana@example"`, "field", "Enter a valid e-mail address."},
		"nonexistent date":   {`{"format": "date"}`, `"2027-02-30"`, "field", "Enter a valid date."},
		"no offset":          {`{"format": "date-time"}`, `"2027-03-10T18:00:00"`, "field", "Enter a valid date and time."},
		"year 10000 in UTC":  {`{"format": "date-time"}`, `"9999-12-31T23:00:00-06:00"`, "field", "Enter a valid date and time."},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			_, err := decodeField(t, testCase.schema, testCase.value)

			assert.Equal(t, apierror.InvalidField(testCase.expectedField, testCase.expectedMessage), err)
		})
	}
}
