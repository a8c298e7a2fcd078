package server

import (
	"cmp"
	"fmt"
	"net/http"

	"github.com/gin-contrib/cors"
	"github.com/gin-gonic/gin"

	"loggia/api/internal/openapi"
	"loggia/api/internal/platform/apierror"
)

const (
	bytesPerMegabyte = 1 << 20
	defaultBodyLimit = 1 * bytesPerMegabyte
)

// rawRoute is a plain Gin handler outside the generated interface, open to every role.
// The handler reads the caller with access.GetPrincipal and reports a failure with c.Error.
type rawRoute struct {
	method string
	path   string
	// tokenSource defaults to the Authorization header.
	tokenSource tokenSource
	// bodyLimit is in bytes; 0 selects defaultBodyLimit.
	bodyLimit int64
	handler   gin.HandlerFunc
}

func init() {
	gin.SetMode(gin.ReleaseMode)
}

func newRouter(deps Dependencies, app application) (*gin.Engine, error) {
	operations, err := loadOperations()
	if err != nil {
		return nil, err
	}

	router := gin.New()
	router.ContextWithFallback = true
	router.HandleMethodNotAllowed = true
	router.RedirectTrailingSlash = false
	if err := router.SetTrustedProxies(deps.Config.TrustedProxies); err != nil {
		return nil, fmt.Errorf("parse TRUSTED_PROXIES: %w", err)
	}

	router.Use(logRequests(deps.Logger), renderErrors, recoverPanics, setDefaultHeaders)
	if deps.IsOriginAllowed != nil {
		router.Use(allowOrigins(deps.IsOriginAllowed))
	}
	router.NoRoute(func(c *gin.Context) { abortWithError(c, apierror.NotFound()) })
	router.NoMethod(func(c *gin.Context) {
		abortWithError(c, apierror.New(http.StatusMethodNotAllowed, "method_not_allowed", "This action is not available"))
	})

	for _, route := range app.rawRoutes {
		router.Handle(route.method, route.path,
			limitBody(cmp.Or(route.bodyLimit, defaultBodyLimit)), guardRawRoute(app.authenticate, route.tokenSource), route.handler)
	}
	mountOperations(router.Group("", limitBody(defaultBodyLimit), guardOperations(app.authenticate, operations)), app.handler)
	return router, nil
}

func mountOperations(router gin.IRouter, handler openapi.StrictServerInterface) {
	// Binding errors quote the request, so they are neither sent nor logged.
	rejectRequest := func(c *gin.Context, _ error) { abortWithError(c, errUnreadableRequest) }
	strictHandler := openapi.NewStrictHandlerWithOptions(handler, []openapi.StrictMiddlewareFunc{copyContext},
		openapi.StrictGinServerOptions{
			RequestErrorHandlerFunc:  rejectRequest,
			HandlerErrorFunc:         abortWithError,
			ResponseErrorHandlerFunc: abortWithError,
		})
	openapi.RegisterHandlersWithOptions(router, strictHandler, openapi.GinServerOptions{
		ErrorHandler: func(c *gin.Context, err error, _ int) { rejectRequest(c, err) },
	})
}

// copyContext gives handlers a context of their own: Gin reuses the original for another request
// while goroutines of database/sql can still read it.
func copyContext(next openapi.StrictHandlerFunc, _ string) openapi.StrictHandlerFunc {
	return func(c *gin.Context, request any) (any, error) {
		return next(c.Copy(), request)
	}
}

func allowOrigins(isOriginAllowed func(origin string) bool) gin.HandlerFunc {
	settings := cors.DefaultConfig()
	settings.AllowOriginFunc = isOriginAllowed
	settings.AddAllowHeaders("Authorization", "Idempotency-Key")
	settings.AddExposeHeaders("Content-Disposition", "Date", "Retry-After")
	return cors.New(settings)
}
