package server

import (
	"fmt"
	"slices"
	"strings"
	"sync"

	"github.com/getkin/kin-openapi/openapi3"

	"loggia/api/internal/openapi"
	"loggia/api/internal/platform/access"
)

// routeKey identifies an operation by its method and Gin path pattern.
type routeKey struct {
	method string
	path   string
}

// operation holds the access and input rules that openapi.yaml declares for one route.
type operation struct {
	isPublic   bool
	roles      []access.Role
	parameters openapi3.Parameters
	// bodySchema is nil for an operation without a request body.
	bodySchema *openapi3.Schema
}

var loadOperations = sync.OnceValues(func() (map[routeKey]operation, error) {
	spec, err := openapi.GetSpec()
	if err != nil {
		return nil, fmt.Errorf("load embedded OpenAPI document: %w", err)
	}
	operations := map[routeKey]operation{}
	for path, pathItem := range spec.Paths.Map() {
		for method, definition := range pathItem.Operations() {
			parsed := parseOperation(pathItem, definition)
			if !parsed.isPublic && len(parsed.roles) == 0 {
				return nil, fmt.Errorf("operation %s %s has neither x-roles nor empty security", method, path)
			}
			operations[routeKey{method, toGinPath(path)}] = parsed
		}
	}
	return operations, nil
})

// toGinPath converts an OpenAPI path template such as /media/{mediaKey} to /media/:mediaKey.
func toGinPath(pathTemplate string) string {
	return strings.NewReplacer("{", ":", "}", "").Replace(pathTemplate)
}

func parseOperation(pathItem *openapi3.PathItem, definition *openapi3.Operation) operation {
	parsed := operation{
		isPublic:   definition.Security != nil && len(*definition.Security) == 0,
		parameters: slices.Concat(pathItem.Parameters, definition.Parameters),
	}
	roles, _ := definition.Extensions["x-roles"].([]any)
	for _, role := range roles {
		parsed.roles = append(parsed.roles, access.Role(fmt.Sprint(role)))
	}
	if definition.RequestBody != nil {
		parsed.bodySchema = definition.RequestBody.Value.Content.Get("application/json").Schema.Value
	}
	return parsed
}
