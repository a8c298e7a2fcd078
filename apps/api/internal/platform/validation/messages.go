package validation

import (
	"cmp"
	"errors"
	"fmt"
	"slices"
	"strconv"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"

	"loggia/api/internal/platform/apierror"
)

const (
	maxFieldErrors = 20

	requiredMessage   = "This field is required."
	invalidMessage    = "This value is not valid."
	unstorableMessage = "This text contains a character that can't be saved."
)

var formatMessages = map[string]string{
	"email":     "Enter a valid e-mail address.",
	"date":      "Enter a valid date.",
	"date-time": "Enter a valid date and time.",
}

// appendFieldErrors flattens a validation error tree into at most one message per field.
func appendFieldErrors(fields []apierror.FieldError, err error) []apierror.FieldError {
	switch typed := err.(type) { //nolint:errorlint // The tree is walked one level at a time.
	case openapi3.MultiError:
		for _, child := range typed {
			fields = appendFieldErrors(fields, child)
		}
	case *openapi3.SchemaError:
		if cause, found := errors.AsType[*openapi3.SchemaError](typed.Origin); found && typed.SchemaField == "allOf" {
			return appendFieldErrors(fields, cause)
		}
		name := strings.Join(typed.JSONPointer(), ".")
		isListed := slices.ContainsFunc(fields, func(field apierror.FieldError) bool { return field.Field == name })
		if !isListed && len(fields) < maxFieldErrors {
			fields = append(fields, apierror.FieldError{Field: name, Message: describeSchemaError(typed)})
		}
	}
	return fields
}

func describeSchemaError(err *openapi3.SchemaError) string {
	schema := err.Schema
	switch err.SchemaField {
	case "required", "nullable":
		return requiredMessage
	case "minLength":
		if schema.MinLength == 1 {
			return requiredMessage
		}
		return fmt.Sprintf("Use at least %d characters.", schema.MinLength)
	case "maxLength":
		return fmt.Sprintf("Use at most %d characters.", *schema.MaxLength)
	case "minimum":
		return fmt.Sprintf("Enter %s or more.", strconv.FormatFloat(*schema.Min, 'f', -1, 64))
	case "maximum":
		return fmt.Sprintf("Enter %s or less.", strconv.FormatFloat(*schema.Max, 'f', -1, 64))
	case "minItems":
		return fmt.Sprintf("Add at least %d.", schema.MinItems)
	case "maxItems":
		return fmt.Sprintf("Add at most %d.", *schema.MaxItems)
	case "uniqueItems":
		return "Remove the duplicates."
	case "enum":
		return "Choose one of the available options."
	case "format":
		return cmp.Or(formatMessages[schema.Format], invalidMessage)
	case "pattern":
		if schema.Example != nil {
			return fmt.Sprintf("Enter a value like %v.", schema.Example)
		}
	case "type":
		if schema.Type.Is(openapi3.TypeInteger) {
			return "Enter a whole number."
		}
	}
	return invalidMessage
}
