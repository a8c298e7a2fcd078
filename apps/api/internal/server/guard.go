package server

import (
	"context"
	"errors"
	"io"
	"net/http"
	"slices"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"loggia/api/internal/platform/access"
	"loggia/api/internal/platform/apierror"
	"loggia/api/internal/platform/validation"
)

type authenticateFunc func(ctx context.Context, accessToken string) (access.Principal, error)

// tokenSource is the part of a request that carries the access token.
type tokenSource int

const (
	headerToken tokenSource = iota
	// queryToken is the token query parameter, for WebSocket clients.
	queryToken
	// noToken marks a public route.
	noToken
)

func guardRawRoute(authenticate authenticateFunc, source tokenSource) gin.HandlerFunc {
	return func(c *gin.Context) {
		if source == noToken {
			return
		}
		if _, err := authenticateRequest(c, authenticate, source); err != nil {
			abortWithError(c, err)
		}
	}
}

// guardOperations enforces the token, x-roles and centerId, and only then reads and validates the input.
func guardOperations(authenticate authenticateFunc, operations map[routeKey]operation) gin.HandlerFunc {
	return func(c *gin.Context) {
		rules := operations[routeKey{c.Request.Method, c.FullPath()}]
		if err := authorizeRequest(c, authenticate, rules); err != nil {
			abortWithError(c, err)
			return
		}
		if err := validateRequest(c, rules); err != nil {
			abortWithError(c, err)
		}
	}
}

func authenticateRequest(c *gin.Context, authenticate authenticateFunc, source tokenSource) (access.Principal, error) {
	ctx := c.Request.Context()
	principal, err := authenticate(ctx, readToken(c, source))
	if err != nil {
		return access.Principal{}, err
	}
	c.Request = c.Request.WithContext(access.WithPrincipal(ctx, principal))
	return principal, nil
}

func readToken(c *gin.Context, source tokenSource) string {
	if source == queryToken {
		return c.Query("token")
	}
	scheme, token, _ := strings.Cut(c.GetHeader("Authorization"), " ")
	if !strings.EqualFold(scheme, "Bearer") {
		return ""
	}
	return token
}

func authorizeRequest(c *gin.Context, authenticate authenticateFunc, rules operation) error {
	if rules.isPublic {
		return nil
	}
	principal, err := authenticateRequest(c, authenticate, headerToken)
	if err != nil {
		return err
	}
	if !slices.Contains(rules.roles, principal.Role) {
		return apierror.Forbidden()
	}
	if parameter, found := c.Params.Get("centerId"); found {
		centerID, err := uuid.Parse(parameter)
		if _, isMember := principal.FindCenter(centerID); err != nil || !isMember {
			return apierror.NotFound()
		}
	}
	return nil
}

func validateRequest(c *gin.Context, rules operation) error {
	if err := validation.NormalizeQuery(c.Request); err != nil {
		return err
	}
	for _, parameter := range rules.parameters {
		if err := validateParameter(c, parameter.Value); err != nil {
			return err
		}
	}
	if rules.bodySchema == nil {
		return nil
	}

	data, err := io.ReadAll(c.Request.Body)
	if err != nil {
		return errors.Join(errUnreadableRequest, err)
	}
	value, err := validation.DecodeJSON(rules.bodySchema, data)
	if err != nil {
		return err
	}
	c.Request.Body = validatedBody{ReadCloser: http.NoBody, value: value}
	return nil
}

func validateParameter(c *gin.Context, parameter *openapi3.Parameter) error {
	if parameter.In != openapi3.ParameterInPath {
		return validation.ValidateParameter(c.Request, parameter)
	}
	if parameter.Schema.Value.VisitJSON(c.Param(parameter.Name)) != nil {
		return apierror.NotFound()
	}
	return nil
}

// validatedBody makes the generated code bind the normalized value instead of decoding the body again.
type validatedBody struct {
	io.ReadCloser
	value any
}

func (b validatedBody) ValidatedValue() any { return b.value }
