package employees_test

import (
	"maps"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"loggia/api/internal/openapi"
	"loggia/api/internal/testutil"
)

const employeeEmail = "rosa@example.test"

type fixture struct {
	server *testutil.Server
	center testutil.Center
	admin  testutil.Actor
}

func newFixture(t *testing.T) fixture {
	server := testutil.NewServer(t)
	center := server.CreateCenter()
	return fixture{server: server, center: center, admin: center.CreateAdmin()}
}

func (f fixture) postEmployee(overrides testutil.JSON) testutil.Response {
	body := testutil.JSON{"fullName": "Rosa Galván", "email": employeeEmail, "role": "employee", "position": "Electrician"}
	maps.Copy(body, overrides)
	return f.admin.Post(f.center.BuildPath("/employees"), body)
}

func (f fixture) createEmployee(overrides testutil.JSON) openapi.Employee {
	return testutil.Decode[openapi.Employee](f.postEmployee(overrides), http.StatusCreated)
}

func (f fixture) patchEmployee(employee openapi.Employee, patch testutil.JSON) testutil.Response {
	patch["version"] = employee.Version
	return f.admin.Patch(f.center.BuildPath("/employees/%s", employee.ID), patch)
}

func (f fixture) listEmployees(actor testutil.Actor, query string) []openapi.Employee {
	return testutil.Decode[openapi.EmployeePage](actor.Get(f.center.BuildPath("/employees?%s", query)), http.StatusOK).Items
}

func TestCreateEmployee_SendsInvite(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	employee := f.createEmployee(nil)

	assert.Equal(t, openapi.AccountStatusInvited, *employee.AccountStatus)
	assert.Len(t, f.server.ListMail(employeeEmail), 1)
}

func TestCreateEmployee_InvitesInactiveEmployeeOnActivation(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	employee := f.createEmployee(testutil.JSON{"active": false})
	assert.Empty(t, f.server.ListMail(employeeEmail))

	f.patchEmployee(employee, testutil.JSON{"active": true}).RequireStatus(http.StatusOK)

	assert.Len(t, f.server.ListMail(employeeEmail), 1)
}

func TestCreateEmployee_ReportsDuplicateEmailInAnyCase(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.createEmployee(nil)

	assert.Contains(t, f.postEmployee(testutil.JSON{"email": " ROSA@Example.test "}).RequireFieldError("email"), "already exists")
}

func TestUpdateEmployee_ChangesOnlyGivenFields(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	expected := f.createEmployee(testutil.JSON{"canAnswerMessages": true, "phone": "+52 55 5550 0101"})

	response := f.patchEmployee(expected, testutil.JSON{"fullName": "Rosa Leal", "position": "", "canAnswerMessages": false, "role": "admin"})

	expected.FullName, expected.Position, expected.CanAnswerMessages = "Rosa Leal", new(""), new(false)
	expected.Role, expected.Version = new(openapi.StaffRoleAdmin), new(2)
	assert.Equal(t, expected, testutil.Decode[openapi.Employee](response, http.StatusOK))
}

func TestUpdateEmployee_RefusesFormOpenedBeforeDeactivation(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	employee := f.createEmployee(nil)
	f.admin.Post(f.center.BuildPath("/users/%s/deactivate", employee.UserID), nil).RequireStatus(http.StatusNoContent)

	f.patchEmployee(employee, testutil.JSON{"active": true}).RequireProblem(http.StatusConflict, "version_conflict")
}

func TestUpdateEmployee_RefusesNewEmailOfActivatedUser(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	path := f.center.BuildPath("/employees/%s", f.center.CreateEmployee().Employee.ID)

	f.admin.Patch(path, testutil.JSON{"version": 1, "email": employeeEmail}).RequireFieldError("email")
}

func TestListEmployees_ShowsEmployeesNamesOnly(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	created := f.createEmployee(nil)

	expected := openapi.Employee{ID: created.ID, CenterID: f.center.ID, FullName: "Rosa Galván", Active: true}
	assert.Equal(t, []openapi.Employee{expected}, f.listEmployees(f.center.CreateEmployee(), "q=GALVAN"))
}

func TestListEmployees_SearchesDetailsForAdministratorsOnly(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.createEmployee(nil)

	for _, query := range []string{"q=electric", "q=rosa@"} {
		assert.Len(t, f.listEmployees(f.admin, query), 1)
		assert.Empty(t, f.listEmployees(f.center.CreateEmployee(), query))
	}
}

func TestListEmployees_FiltersByActiveFlag(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	inactive := f.createEmployee(testutil.JSON{"active": false})

	assert.Equal(t, []openapi.Employee{inactive}, f.listEmployees(f.admin, "active=false"))
}

func TestEmployees_OfAnotherCenterAreHidden(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	otherCenter := f.server.CreateCenter()
	other := otherCenter.CreateEmployee()

	assert.Len(t, f.listEmployees(f.admin, ""), 1)
	f.admin.Get(f.center.BuildPath("/employees/%s", other.Employee.ID)).RequireStatus(http.StatusNotFound)
	f.admin.Get(otherCenter.BuildPath("/employees")).RequireStatus(http.StatusNotFound)
}

func TestCountEmployees_CountsActiveAndDeactivated(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.center.CreateEmployee()
	f.createEmployee(testutil.JSON{"active": false})

	for query, expected := range map[string]openapi.EmployeeCounts{
		"":               {Active: 2, Deactivated: 1},
		"q=rosa++galvan": {Deactivated: 1},
	} {
		assert.Equal(t, expected, testutil.Decode[openapi.EmployeeCounts](f.admin.Get(f.center.BuildPath("/employee-counts?%s", query)), http.StatusOK), query)
	}
}
