// Package apierror defines the errors that the server renders as problem documents.
// The app shows titles and field messages unchanged, so they are written for users.
package apierror

import (
	"fmt"
	"net/http"
	"time"
)

// Error is a refusal with an HTTP status and a stable code.
type Error struct {
	Status int
	Code   string
	Title  string
	Fields []FieldError
	// RetryAfter is sent as the Retry-After header when it is positive.
	RetryAfter time.Duration
}

// FieldError is a message about one request field, named by its dotted JSON path.
type FieldError struct {
	Field   string
	Message string
}

// Error omits the title, which can quote user input, so that the result is safe to log.
func (e *Error) Error() string {
	return fmt.Sprintf("%s (status %d)", e.Code, e.Status)
}

// New returns an error with any status.
func New(status int, code, title string) error {
	return &Error{Status: status, Code: code, Title: title}
}

// BadRequest returns a 400 error for a request that no single field makes invalid.
func BadRequest(title string) error {
	return New(http.StatusBadRequest, "bad_request", title)
}

// InvalidField returns a 400 error for one field.
func InvalidField(field, message string) error {
	return InvalidFields(FieldError{Field: field, Message: message})
}

// InvalidFields returns a 400 error that lists fields.
func InvalidFields(fields ...FieldError) error {
	return &Error{Status: http.StatusBadRequest, Code: "validation_failed", Title: "Some details need correcting", Fields: fields}
}

// Unauthorized returns the 401 error for a missing, invalid or expired token.
func Unauthorized() error {
	return New(http.StatusUnauthorized, "unauthorized", "Sign in to continue")
}

// Forbidden returns the 403 error for an action that the caller may not take.
func Forbidden() error {
	return New(http.StatusForbidden, "forbidden", "You don't have permission to do this")
}

// AccountDeactivated returns the 403 error that signs the app out.
func AccountDeactivated() error {
	return New(http.StatusForbidden, "account_deactivated", "This account has been deactivated")
}

// NotFound returns the 404 error for a record that is missing or outside the caller's scope.
func NotFound() error {
	return New(http.StatusNotFound, "not_found", "Not found")
}

// Conflict returns a 409 error for a broken business rule.
func Conflict(code, title string) error {
	return New(http.StatusConflict, code, title)
}

// CheckVersion returns version_conflict unless requestVersion equals storedVersion.
func CheckVersion(storedVersion, requestVersion int) error {
	if storedVersion != requestVersion {
		return Conflict("version_conflict", "Someone else changed this while you were editing")
	}
	return nil
}
