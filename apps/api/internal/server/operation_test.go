package server_test

import (
	"maps"
	"path/filepath"
	"slices"
	"strings"
	"sync"

	"github.com/getkin/kin-openapi/openapi3"

	"loggia/api/dev/devenv"
)

// apiOperation is one operation of openapi.yaml.
type apiOperation struct {
	id, method, pathTemplate string
	parameters               openapi3.Parameters
	// bodyFields is empty for an operation without a JSON body.
	bodyFields []bodyField
}

// bodyField is a value in a JSON body, named by a dotted path such as points.0.label.
type bodyField struct {
	path   string
	schema *openapi3.Schema
}

// loadOperationsByID reads the file because the embedded document omits the unbound operations.
var loadOperationsByID = sync.OnceValue(func() map[string]apiOperation {
	spec, err := openapi3.NewLoader().LoadFromFile(filepath.Join(devenv.GetModuleDirectory(), "openapi.yaml"))
	if err != nil {
		panic(err)
	}
	operations := map[string]apiOperation{}
	for pathTemplate, pathItem := range spec.Paths.Map() {
		for method, definition := range pathItem.Operations() {
			operation := apiOperation{
				id:           definition.OperationID,
				method:       method,
				pathTemplate: pathTemplate,
				parameters:   slices.Concat(pathItem.Parameters, definition.Parameters),
			}
			if body := definition.RequestBody; body != nil && body.Value.Content["application/json"] != nil {
				operation.bodyFields = listBodyFields(body.Value.Content["application/json"].Schema.Value, "")
			}
			operations[operation.id] = operation
		}
	}
	return operations
})

func listOperations() []apiOperation {
	return slices.SortedFunc(maps.Values(loadOperationsByID()), func(first, second apiOperation) int {
		return strings.Compare(first.id, second.id)
	})
}

// listBodyFields returns the descendants of schema; the first item stands for all items of an array.
func listBodyFields(schema *openapi3.Schema, prefix string) []bodyField {
	children := schema.Properties
	if schema.Items != nil {
		children = openapi3.Schemas{"0": schema.Items}
	}
	var fields []bodyField
	for _, name := range slices.Sorted(maps.Keys(children)) {
		fields = append(fields, bodyField{prefix + name, children[name].Value})
		fields = append(fields, listBodyFields(children[name].Value, prefix+name+".")...)
	}
	return fields
}

// getField returns the value at path in decoded JSON, or nil when it is absent.
func getField(parent any, path string) any {
	if path == "" {
		return parent
	}
	name, remainder, _ := strings.Cut(path, ".")
	if items, isArray := parent.([]any); isArray {
		return getField(items[0], remainder)
	}
	object, _ := parent.(map[string]any)
	return getField(object[name], remainder)
}

// replaceField returns a copy of decoded JSON that has value at path.
func replaceField(parent any, path string, value any) any {
	if path == "" {
		return value
	}
	name, remainder, _ := strings.Cut(path, ".")
	if items, isArray := parent.([]any); isArray {
		return []any{replaceField(items[0], remainder, value)}
	}
	object := maps.Clone(parent.(map[string]any))
	object[name] = replaceField(object[name], remainder, value)
	return object
}
