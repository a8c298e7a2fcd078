package validation

import (
	"fmt"
	"net/mail"
	"strings"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"

	"loggia/api/internal/platform/apierror"
)

// The bounds keep a timestamp encodable as RFC 3339 in every timezone.
const (
	minTimestampYear = 1900
	maxTimestampYear = 2999
)

func init() {
	openapi3.DefineStringFormatValidator("uuid", openapi3.NewCallbackValidator(uuid.Validate))
	openapi3.DefineStringFormatValidator("date-time", openapi3.NewCallbackValidator(validateTimestamp))
	openapi3.DefineStringFormatValidator("email", openapi3.NewCallbackValidator(func(address string) error {
		return ValidateEmail("email", address)
	}))
}

// ValidateEmail returns an error on field unless address is a bare e-mail address with a dotted domain.
func ValidateEmail(field, address string) error {
	parsed, err := mail.ParseAddress(address)
	_, domain, _ := strings.Cut(address, "@")
	if err != nil || parsed.Address != address || !strings.Contains(domain, ".") {
		return apierror.InvalidField(field, formatMessages["email"])
	}
	return nil
}

func validateTimestamp(text string) error {
	timestamp, err := time.Parse(time.RFC3339, text)
	if err != nil {
		return err
	}
	if year := timestamp.UTC().Year(); year < minTimestampYear || year > maxTimestampYear {
		return fmt.Errorf("year %d is outside %d to %d", year, minTimestampYear, maxTimestampYear)
	}
	return nil
}
