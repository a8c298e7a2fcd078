package server_test

import (
	"net/http"
	"regexp"
	"slices"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"loggia/api/internal/openapi"
	"loggia/api/internal/testutil"
)

var pathParameterPattern = regexp.MustCompile(`\{\w+\}`)

// protectedOperation is an operation of openapi.yaml that has x-roles.
type protectedOperation struct {
	method, pathTemplate string
	roles                []any
}

func listProtectedOperations(t *testing.T) []protectedOperation {
	spec, err := openapi.GetSpec()
	require.NoError(t, err)
	var operations []protectedOperation
	for pathTemplate, pathItem := range spec.Paths.Map() {
		for method, operation := range pathItem.Operations() {
			if roles, found := operation.Extensions["x-roles"].([]any); found {
				operations = append(operations, protectedOperation{method, pathTemplate, roles})
			}
		}
	}
	require.NotEmpty(t, operations)
	return operations
}

func (o protectedOperation) allowsActor(actor testutil.Actor) bool {
	return slices.Contains(o.roles, any(string(actor.User.Role)))
}

// sendRequest uses id for every path parameter and returns the status.
func (o protectedOperation) sendRequest(client testutil.Client, id uuid.UUID) int {
	return client.SendJSON(o.method, pathParameterPattern.ReplaceAllString(o.pathTemplate, id.String()), nil).Status
}

func createActorOfEachRole(center testutil.Center) []testutil.Actor {
	return []testutil.Actor{center.CreateAdmin(), center.CreateEmployee(), center.CreatePartner()}
}

func TestEveryOperation_RequiresToken(t *testing.T) {
	t.Parallel()
	client := testutil.NewServer(t).NewClient()

	for _, operation := range listProtectedOperations(t) {
		assert.Equal(t, http.StatusUnauthorized, operation.sendRequest(client, uuid.New()), operation)
	}
}

func TestEveryOperation_RefusesUnlistedRole(t *testing.T) {
	t.Parallel()
	center, operations := testutil.NewServer(t).CreateCenter(), listProtectedOperations(t)

	for _, actor := range createActorOfEachRole(center) {
		for _, operation := range operations {
			if !operation.allowsActor(actor) {
				assert.Equal(t, http.StatusForbidden, operation.sendRequest(actor.Client, center.ID), operation)
			}
		}
	}
}

func TestEveryOperation_HidesOtherCenter(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	otherCenter, operations := server.CreateCenter(), listProtectedOperations(t)

	for _, actor := range createActorOfEachRole(server.CreateCenter()) {
		for _, operation := range operations {
			if operation.allowsActor(actor) && strings.HasPrefix(operation.pathTemplate, "/centers/{") {
				assert.Equal(t, http.StatusNotFound, operation.sendRequest(actor.Client, otherCenter.ID), operation)
			}
		}
	}
}

func TestRoleChange_AppliesToExistingToken(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	center := server.CreateCenter()
	admin := center.CreateAdmin()
	client := server.NewClient().WithToken(admin.SignAccessToken())

	server.UpdateColumn(&admin.User, "role", "employee")

	client.Post(center.BuildPath("/events"), nil).RequireProblem(http.StatusForbidden, "forbidden")
}
