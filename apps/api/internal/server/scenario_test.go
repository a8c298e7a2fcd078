package server_test

import (
	"encoding/json"
	"net/http"
	"net/url"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"loggia/api/internal/testutil"
)

// scenario is a center whose users and records are created when a request first refers to them.
type scenario struct {
	t      *testing.T
	server *testutil.Server
	center testutil.Center
	actors map[caller]testutil.Actor
	// recordIDs holds the values of placeholders such as {ticketId}.
	recordIDs map[string]string
}

// apiRequest is a request that a test can change before sending it.
type apiRequest struct {
	operation  apiOperation
	client     testutil.Client
	pathValues map[string]string
	query      url.Values
	body       any
}

func newScenario(t *testing.T, server *testutil.Server) *scenario {
	return &scenario{t: t, server: server, center: server.CreateCenter(), actors: map[caller]testutil.Actor{}, recordIDs: map[string]string{}}
}

func (s *scenario) getActor(name caller) testutil.Actor {
	if _, found := s.actors[name]; !found {
		s.actors[name] = s.createActor(name)
	}
	return s.actors[name]
}

func (s *scenario) createActor(name caller) (actor testutil.Actor) {
	switch name {
	case callerAdmin:
		actor = s.center.CreateAdmin()
	case callerAssignee:
		actor = s.center.CreateEmployee()
	case callerInboxEmployee:
		actor = s.center.CreateEmployee()
		s.server.UpdateColumn(&actor.Employee, "can_answer_messages", true)
	case callerPartner, callerOtherPartner:
		actor = s.center.CreatePartner()
	case callerOtherAdmin:
		actor = s.server.CreateCenter().CreateAdmin()
	case callerDeactivated:
		actor = s.center.CreateAdmin()
		s.server.UpdateColumn(&actor.User, "active", false)
	case callerAnonymous:
		actor = s.center.CreateAdmin()
		actor.Client = s.server.NewClient()
	}
	return actor
}

// buildRequest returns the sample request of an operation for the first caller who may send it.
func (s *scenario) buildRequest(operationID string) apiRequest {
	statuses := expectedStatuses[operationID]
	return s.buildRequestAs(callers[slices.IndexFunc(statuses[:], isSuccess)], operationID)
}

func (s *scenario) buildRequestAs(name caller, operationID string) apiRequest {
	s.prepareRecords(operationID)
	actor := s.getActor(name)
	resolve := func(placeholder string) string { return s.resolvePlaceholder(placeholder, actor) }
	request := apiRequest{operation: loadOperationsByID()[operationID], client: actor.Client, pathValues: map[string]string{}, query: url.Values{}}
	for _, placeholder := range pathParameterPattern.FindAllString(request.operation.pathTemplate, -1) {
		request.pathValues[placeholder] = resolve(placeholder)
	}
	for _, parameter := range request.operation.parameters {
		if parameter.Value.In == "query" && parameter.Value.Required {
			request.query.Set(parameter.Value.Name, resolve("{"+parameter.Value.Name+"}"))
		}
	}
	if body, found := sampleBodies[operationID]; found {
		require.NoError(s.t, json.Unmarshal([]byte(pathParameterPattern.ReplaceAllStringFunc(body, resolve)), &request.body), operationID)
	}
	return request
}

// runOperation requires the sample request of an operation to succeed, and returns the id in its response.
func (s *scenario) runOperation(name caller, operationID string) string {
	response := s.buildRequestAs(name, operationID).send()
	require.True(s.t, isSuccess(response.Status), "%s as %s: %s", operationID, name, response.Body)
	return testutil.Decode[struct{ ID string }](response, response.Status).ID
}

// sendAndReset discards what a successful write changed, so that no request depends on an earlier one.
func (s *scenario) sendAndReset(request apiRequest) testutil.Response {
	response := request.send()
	if !isSuccess(response.Status) || request.operation.method == http.MethodGet {
		return response
	}
	switch request.operation.id {
	case "changePassword", "updateCenter", "updatePartner":
		*s = *newScenario(s.t, s.server)
	default:
		clear(s.recordIDs)
	}
	return response
}

func (r apiRequest) withField(path string, value any) apiRequest {
	r.body = replaceField(r.body, path, value)
	return r
}

func (r apiRequest) buildPath() string {
	path := pathParameterPattern.ReplaceAllStringFunc(r.operation.pathTemplate, func(placeholder string) string {
		return url.PathEscape(r.pathValues[placeholder])
	})
	return strings.TrimSuffix(path+"?"+r.query.Encode(), "?")
}

func (r apiRequest) send() testutil.Response {
	switch r.operation.id {
	case "uploadMedia":
		return r.client.UploadFile(r.buildPath(), "plan.pdf", []byte(testutil.SamplePDF))
	case "openWebSocket":
		_, response := r.client.DialSocket(url.QueryEscape(r.query.Get("token")))
		return response
	default:
		return r.client.SendJSON(r.operation.method, r.buildPath(), r.body)
	}
}

func isSuccess(status int) bool {
	return status < http.StatusBadRequest
}
