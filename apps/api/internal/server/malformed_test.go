package server_test

import (
	"encoding/base64"
	"encoding/json"
	"flag"
	"fmt"
	"maps"
	"math/rand/v2"
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"loggia/api/internal/testutil"
)

const randomValueCount = 3

var malformedSeed = flag.Uint64("malformed-seed", 1, "seed of the random malformed input")

var (
	extremeNumbers = []any{0, -1, 1e-300, 2147483648, json.Number("9223372036854775807"), json.Number("1e400")}
	unusualTexts   = []any{"a\x00b", "", `%_\'"?@term $1 <b>`, "e\u0301\u202e😀\r\nBcc: a@example.test", "99999999999"}

	// extremeValuesByFormat mostly pass the schema, so that they reach the handler and the database.
	extremeValuesByFormat = map[string][]any{
		"uuid":      {"00000000-0000-0000-0000-000000000000", "urn:uuid:ffffffff-ffff-ffff-ffff-ffffffffffff"},
		"date":      {"0000-01-01", "0001-01-01", "9999-12-31", "2027-02-30"},
		"date-time": {"0000-01-01T00:00:00+23:59", "1900-01-01T00:00:00Z", "2999-12-31T23:59:59.999999999Z", "2030-03-10T18:30:00+24:00"},
		"email":     {"a\x00@example.test", "ñ'%@ñ.test", `"a b"@example.test`},
	}

	malformedValues = slices.Concat(extremeNumbers, unusualTexts, []any{
		nil, true, "NaN", "\xff", "../..", strings.Repeat("9", 400),
		[]any{}, []any{nil}, []any{[]any{1}}, testutil.JSON{}, testutil.JSON{"\x00": nil},
	})
)

func newRandomSource() *rand.Rand {
	return rand.New(rand.NewPCG(*malformedSeed, 0))
}

func listExtremeValues(schema *openapi3.Schema) []any {
	switch {
	case extremeValuesByFormat[schema.Format] != nil:
		return extremeValuesByFormat[schema.Format]
	case schema.Type.Is(openapi3.TypeInteger), schema.Type.Is(openapi3.TypeNumber):
		return extremeNumbers
	case schema.Pattern != "":
		return []any{"0", "-1", "0.000001", "999999999999", "999999999999.999999", "1e999999999", "XXX"}
	case schema.Type.Is(openapi3.TypeString) && schema.Enum == nil:
		return unusualTexts
	default:
		return []any{[]any{}}
	}
}

// pickMalformedValues returns null, the extremes of the schema's type, and random values of any type.
func pickMalformedValues(random *rand.Rand, schema *openapi3.Schema) []any {
	values := append([]any{nil}, listExtremeValues(schema)...)
	for range randomValueCount {
		values = append(values, malformedValues[random.IntN(len(malformedValues))])
	}
	return values
}

func TestEveryOperation_HandlesMalformedField(t *testing.T) {
	t.Parallel()
	server, random := testutil.NewServer(t), newRandomSource()

	for _, operation := range listOperations() {
		scenario := newScenario(t, server)
		for _, field := range operation.bodyFields {
			for _, value := range pickMalformedValues(random, field.schema) {
				response := scenario.sendAndReset(scenario.buildRequest(operation.id).withField(field.path, value))
				assert.Less(t, response.Status, http.StatusInternalServerError, "%s with %s = %#v", operation.id, field.path, value)
			}
		}
	}
}

func TestEveryOperation_HandlesMalformedParameter(t *testing.T) {
	t.Parallel()
	server, random := testutil.NewServer(t), newRandomSource()

	for _, operation := range listOperations() {
		scenario := newScenario(t, server)
		for _, parameter := range operation.parameters {
			for _, value := range pickMalformedValues(random, parameter.Value.Schema.Value) {
				request := scenario.buildRequest(operation.id)
				setParameter(&request, parameter.Value, fmt.Sprint(value))
				response := scenario.sendAndReset(request)
				assert.Less(t, response.Status, http.StatusInternalServerError, "%s with %s = %#v", operation.id, parameter.Value.Name, value)
			}
		}
	}
}

func setParameter(request *apiRequest, parameter *openapi3.Parameter, value string) {
	switch parameter.In {
	case openapi3.ParameterInPath:
		request.pathValues["{"+parameter.Name+"}"] = value
	case openapi3.ParameterInQuery:
		request.query.Set(parameter.Name, value)
	default:
		// The HTTP client refuses to send control characters in a header.
		request.client = request.client.WithHeader(parameter.Name, strings.NewReplacer("\x00", "", "\r\n", "").Replace(value))
	}
}

func TestEveryOperation_HandlesAbsentField(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)

	for _, operation := range listOperations() {
		scenario := newScenario(t, server)
		for _, field := range operation.bodyFields {
			request := scenario.buildRequest(operation.id)
			delete(request.body.(map[string]any), field.path)
			assert.Less(t, scenario.sendAndReset(request).Status, http.StatusInternalServerError, "%s without %s", operation.id, field.path)
		}
	}
}

func TestEveryOperation_RefusesBodyThatIsNotJSONObject(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)

	for operationID, sample := range sampleBodies {
		request := newScenario(t, server).buildRequest(operationID)
		for _, body := range []string{"", "null", "[]", "7", "\x00", sample[:len(sample)/2], strings.Repeat("[", 20_000)} {
			response := request.client.SendBytes(request.operation.method, request.buildPath(), "application/json", []byte(body))
			assert.Equal(t, http.StatusBadRequest, response.Status, "%s with body %.40q", operationID, body)
		}
	}
}

func TestEveryList_HandlesMalformedCursor(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	values := slices.Concat(malformedValues, extremeValuesByFormat["date"], extremeValuesByFormat["date-time"])

	for _, operation := range listPagedOperations() {
		scenario := newListScenario(t, server, operation.id)
		key := decodeCursor(t, scenario.fetchPage(callerAdmin, operation.id, 1).NextCursor)
		paths := []string{""}
		if object, isObject := key.(map[string]any); isObject {
			paths = slices.Sorted(maps.Keys(object))
		}
		request := scenario.buildRequest(operation.id)
		for _, path := range paths {
			for _, value := range values {
				malformedKey, err := json.Marshal(replaceField(key, path, value))
				require.NoError(t, err)
				request.query.Set("cursor", base64.RawURLEncoding.EncodeToString(malformedKey))
				assert.Less(t, request.send().Status, http.StatusInternalServerError, "%s with cursor %s", operation.id, malformedKey)
			}
		}
	}
}

func decodeCursor(t *testing.T, cursor string) any {
	data, err := base64.RawURLEncoding.DecodeString(cursor)
	require.NoError(t, err)
	var key any
	require.NoError(t, json.Unmarshal(data, &key))
	return key
}
