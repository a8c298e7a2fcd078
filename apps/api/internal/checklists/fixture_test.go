package checklists_test

import (
	"maps"
	"net/http"
	"testing"

	"github.com/google/uuid"

	"loggia/api/internal/openapi"
	"loggia/api/internal/platform/convert"
	"loggia/api/internal/testutil"
)

var (
	passed    = testutil.JSON{"result": "passed"}
	notPassed = testutil.JSON{"result": "not_passed", "observation": "Cracked"}
)

// fixture is a running server with one center and one user of each role.
type fixture struct {
	server                   *testutil.Server
	center                   testutil.Center
	admin, employee, partner testutil.Actor
}

func newFixture(t *testing.T) fixture {
	return fixture{server: testutil.NewServer(t)}.createCenter()
}

// createCenter returns a fixture for another center on the same server.
func (f fixture) createCenter() fixture {
	f.center = f.server.CreateCenter()
	f.admin, f.employee, f.partner = f.center.CreateAdmin(), f.center.CreateEmployee(), f.center.CreatePartner()
	return f
}

// postChecklist sends three points for the partner's premises, changed by overrides.
func (f fixture) postChecklist(overrides testutil.JSON) testutil.Response {
	body := testutil.JSON{"premisesId": f.partner.Premises.ID, "scheduledDate": "2027-03-01", "points": []string{"Door", "Floor", "Lights"}}
	maps.Copy(body, overrides)
	return f.admin.Post(f.center.BuildPath("/checklists"), body)
}

func (f fixture) createChecklist(overrides testutil.JSON) openapi.Checklist {
	return testutil.Decode[openapi.Checklist](f.postChecklist(overrides), http.StatusCreated)
}

// createStartedChecklist returns a checklist whose first points have results from the employee.
func (f fixture) createStartedChecklist(results ...testutil.JSON) openapi.Checklist {
	checklist := f.createChecklist(nil)
	for index, result := range results {
		f.putResult(f.employee.Client, checklist.Points[index], result).RequireStatus(http.StatusOK)
	}
	return f.getChecklist(checklist.ID)
}

func (f fixture) createCompletedChecklist(firstResult testutil.JSON) openapi.Checklist {
	checklist := f.createStartedChecklist(firstResult, passed, passed)
	return testutil.Decode[openapi.Checklist](f.postFinish(f.employee.Client, checklist.ID), http.StatusOK)
}

func (f fixture) buildChecklistPath(checklistID uuid.UUID) string {
	return f.center.BuildPath("/checklists/%s", checklistID)
}

func (f fixture) getChecklist(checklistID uuid.UUID) openapi.Checklist {
	return testutil.Decode[openapi.Checklist](f.admin.Get(f.buildChecklistPath(checklistID)), http.StatusOK)
}

func (f fixture) patchChecklist(checklist openapi.Checklist, body testutil.JSON) testutil.Response {
	body["version"] = checklist.Version
	return f.admin.Patch(f.buildChecklistPath(checklist.ID), body)
}

func (f fixture) putResult(client testutil.Client, point openapi.ChecklistPoint, body testutil.JSON) testutil.Response {
	return client.Put(f.buildChecklistPath(point.ChecklistID)+"/points/"+point.ID.String(), body)
}

func (f fixture) postFinish(client testutil.Client, checklistID uuid.UUID) testutil.Response {
	return client.Post(f.buildChecklistPath(checklistID)+"/finish", nil)
}

func (f fixture) listChecklistIDs(actor testutil.Actor, query string) []uuid.UUID {
	page := testutil.Decode[openapi.ChecklistPage](actor.Get(f.center.BuildPath("/checklists?%s", query)), http.StatusOK)
	return convert.MapSlice(page.Items, func(item openapi.ChecklistSummary) uuid.UUID { return item.ID })
}

func (f fixture) deactivateEmployee() testutil.Response {
	return f.admin.Patch(f.center.BuildPath("/employees/%s", f.employee.Employee.ID), testutil.JSON{"version": 1, "active": false})
}

func getCounts(checklist openapi.Checklist) [2]int {
	return [2]int{checklist.PassedCount, checklist.FailedCount}
}
