package testutil

import (
	"net/http"
	"path/filepath"
	"strings"
	"sync"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"

	"loggia/api/dev/devenv"
)

// contract matches requests to operations; OpenAPI path templates are valid ServeMux patterns.
type contract struct {
	mux             *http.ServeMux
	routesByPattern map[string]*routers.Route
}

// loadContract reads the file because the embedded document omits the raw routes.
var loadContract = sync.OnceValues(func() (contract, error) {
	spec, err := openapi3.NewLoader().LoadFromFile(filepath.Join(devenv.GetModuleDirectory(), "openapi.yaml"))
	if err != nil {
		return contract{}, err
	}
	loaded := contract{mux: http.NewServeMux(), routesByPattern: map[string]*routers.Route{}}
	for path, pathItem := range spec.Paths.Map() {
		for method, operation := range pathItem.Operations() {
			pattern := method + " " + path
			loaded.mux.Handle(pattern, http.NotFoundHandler())
			loaded.routesByPattern[pattern] = &routers.Route{Spec: spec, Path: path, PathItem: pathItem, Method: method, Operation: operation}
		}
	}
	return loaded, nil
})

// validateResponse checks the status and JSON body of a response to a documented operation.
func validateResponse(request *http.Request, response Response) error {
	loaded, err := loadContract()
	if err != nil {
		return err
	}
	_, pattern := loaded.mux.Handler(request)
	route, isDocumented := loaded.routesByPattern[pattern]
	if !isDocumented {
		return nil
	}
	input := &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, Route: route},
		Status:                 response.Status,
		Header:                 response.Header,
		Options: &openapi3filter.Options{
			IncludeResponseStatus: true,
			ExcludeResponseBody:   !strings.Contains(response.Header.Get("Content-Type"), "json"),
		},
	}
	return openapi3filter.ValidateResponse(request.Context(), input.SetBodyBytes(response.Body))
}
