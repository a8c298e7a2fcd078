package server

import (
	"context"
	"errors"
	"fmt"
	"math"
	"net/http"

	"github.com/gin-gonic/gin"
	"gorm.io/gorm"

	"loggia/api/internal/openapi"
	"loggia/api/internal/platform/apierror"
	"loggia/api/internal/platform/convert"
	"loggia/api/internal/platform/database"
)

// statusClientClosedRequest keeps abandoned requests out of the 5xx log entries.
const statusClientClosedRequest = 499

var (
	errUnreadableRequest = apierror.BadRequest("The request could not be read")
	errUnavailable       = apierror.New(http.StatusServiceUnavailable, "unavailable", "The service is not available right now")
)

func abortWithError(c *gin.Context, err error) {
	_ = c.Error(err)
	c.Abort()
}

// renderErrors sends the last error of a request as an RFC 9457 problem document.
func renderErrors(c *gin.Context) {
	c.Next()
	lastError := c.Errors.Last()
	if lastError == nil || c.Writer.Written() {
		return
	}
	if errors.Is(c.Request.Context().Err(), context.Canceled) {
		c.Status(statusClientClosedRequest)
		return
	}

	problem := buildProblem(lastError.Err)
	if apiError, found := errors.AsType[*apierror.Error](lastError.Err); found && apiError.RetryAfter > 0 {
		c.Header("Retry-After", fmt.Sprintf("%.0f", math.Ceil(apiError.RetryAfter.Seconds())))
	}
	if problem.Status == http.StatusUnauthorized {
		c.Header("WWW-Authenticate", "Bearer")
	}
	c.Header("Content-Type", "application/problem+json")
	c.JSON(problem.Status, problem)
}

// buildProblem describes err for the client and hides the details of an unexpected error.
func buildProblem(err error) openapi.Problem {
	apiError, found := errors.AsType[*apierror.Error](translateError(err))
	if !found {
		apiError = &apierror.Error{Status: http.StatusInternalServerError, Code: "internal_error", Title: "Something went wrong on our side"}
	}
	problem := openapi.Problem{Status: apiError.Status, Code: apiError.Code, Title: apiError.Title}
	if len(apiError.Fields) > 0 {
		problem.Errors = new(convert.MapSlice(apiError.Fields, func(field apierror.FieldError) openapi.FieldError {
			return openapi.FieldError(field)
		}))
	}
	return problem
}

// translateError converts the library errors that a client or an outage causes, and returns any other unchanged.
func translateError(err error) error {
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return apierror.NotFound()
	}
	if database.IsDataException(err) {
		return apierror.BadRequest("A value is outside the supported range")
	}
	if limitError, found := errors.AsType[*http.MaxBytesError](err); found {
		title := fmt.Sprintf("The request is larger than %d MB", limitError.Limit/bytesPerMegabyte)
		return apierror.New(http.StatusRequestEntityTooLarge, "payload_too_large", title)
	}
	// A refusal can wrap the failure of the client's own connection.
	if _, isRefusal := errors.AsType[*apierror.Error](err); !isRefusal && database.IsConnectionFailure(err) {
		return errUnavailable
	}
	return err
}
