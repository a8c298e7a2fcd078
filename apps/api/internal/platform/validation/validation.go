// Package validation normalizes request input and checks it against the schemas of openapi.yaml.
package validation

import (
	"encoding/json"
	"errors"
	"net/http"
	"net/url"
	"strconv"
	"strings"
	"unicode/utf8"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"

	"loggia/api/internal/platform/apierror"
)

// DecodeJSON parses data, trims every string except passwords, and validates the result against schema.
func DecodeJSON(schema *openapi3.Schema, data []byte) (any, error) {
	var value any
	if err := json.Unmarshal(data, &value); err != nil {
		return nil, apierror.BadRequest("The request is not valid JSON")
	}
	value, err := normalizeValue(schema, value, "")
	if err != nil {
		return nil, err
	}
	if err := schema.VisitJSON(value, openapi3.MultiErrors(), openapi3.VisitAsRequest()); err != nil {
		return nil, apierror.InvalidFields(appendFieldErrors(nil, err)...)
	}
	return value, nil
}

// normalizeValue trims the strings that schema describes and refuses those that PostgreSQL cannot store.
func normalizeValue(schema *openapi3.Schema, value any, path string) (_ any, err error) {
	for _, part := range schema.AllOf {
		if value, err = normalizeValue(part.Value, value, path); err != nil {
			return nil, err
		}
	}
	switch typed := value.(type) {
	case string:
		if !isStorable(typed) {
			return nil, apierror.InvalidField(strings.TrimPrefix(path, "."), unstorableMessage)
		}
		if schema.Format != "password" {
			return strings.TrimSpace(typed), nil
		}
	case []any:
		if schema.MaxItems != nil && uint64(len(typed)) > *schema.MaxItems {
			// One excess item suffices to fail validation, which bounds its cost.
			return typed[:*schema.MaxItems+1], nil
		}
		for index := 0; schema.Items != nil && index < len(typed); index++ {
			if typed[index], err = normalizeValue(schema.Items.Value, typed[index], path+"."+strconv.Itoa(index)); err != nil {
				return nil, err
			}
		}
	case map[string]any:
		for name, property := range schema.Properties {
			if member, found := typed[name]; found {
				if typed[name], err = normalizeValue(property.Value, member, path+"."+name); err != nil {
					return nil, err
				}
			}
		}
	}
	return value, nil
}

// NormalizeQuery trims the query values of request, drops blank ones and refuses unstorable ones.
func NormalizeQuery(request *http.Request) error {
	if request.URL.RawQuery == "" {
		return nil
	}
	query, err := url.ParseQuery(request.URL.RawQuery)
	if err != nil {
		return apierror.BadRequest("The request address is not valid")
	}
	normalized := url.Values{}
	for name, values := range query {
		for _, value := range values {
			if !isStorable(value) {
				return apierror.InvalidField(name, unstorableMessage)
			}
			if trimmed := strings.TrimSpace(value); trimmed != "" {
				normalized.Add(name, trimmed)
			}
		}
	}
	request.URL.RawQuery = normalized.Encode()
	return nil
}

// ValidateParameter checks one query or header parameter of request.
func ValidateParameter(request *http.Request, parameter *openapi3.Parameter) error {
	input := &openapi3filter.RequestValidationInput{Request: request}
	err := openapi3filter.ValidateParameter(request.Context(), input, parameter)
	if err == nil {
		return nil
	}
	if schemaError, found := errors.AsType[*openapi3.SchemaError](err); found {
		return apierror.InvalidField(parameter.Name, describeSchemaError(schemaError))
	}
	if errors.Is(err, openapi3filter.ErrInvalidRequired) {
		return apierror.InvalidField(parameter.Name, requiredMessage)
	}
	return apierror.InvalidField(parameter.Name, invalidMessage)
}

func isStorable(text string) bool {
	return utf8.ValidString(text) && !strings.ContainsRune(text, 0)
}
