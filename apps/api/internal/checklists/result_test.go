package checklists_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"loggia/api/internal/openapi"
	"loggia/api/internal/testutil"
)

func TestSetPointResult_StartsDraftAndSetsInspector(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	checklist := f.createStartedChecklist(passed)

	assert.Equal(t, openapi.ChecklistStatusInProgress, checklist.Status)
	assert.Equal(t, &f.employee.User.DisplayName, checklist.InspectorName)
}

func TestSetPointResult_RefusesAnotherEmployee(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	checklist := f.createStartedChecklist(passed)

	f.putResult(f.center.CreateEmployee().Client, checklist.Points[1], passed).RequireProblem(http.StatusForbidden, "forbidden")
}

func TestSetPointResult_KeepsInspectorWhenAdminWrites(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	checklist := f.createStartedChecklist(passed)

	f.putResult(f.admin.Client, checklist.Points[1], passed).RequireStatus(http.StatusOK)

	assert.Equal(t, &f.employee.User.ID, f.getChecklist(checklist.ID).InspectorID)
}

func TestSetPointResult_ReplayKeepsNewerResult(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	point := f.createChecklist(nil).Points[0]
	firstSender := f.employee.WithIdempotencyKey(uuid.New())
	f.putResult(firstSender, point, passed).RequireStatus(http.StatusOK)
	f.putResult(f.employee.WithIdempotencyKey(uuid.New()), point, notPassed).RequireStatus(http.StatusOK)

	replayed := testutil.Decode[openapi.ChecklistPoint](f.putResult(firstSender, point, passed), http.StatusOK)

	assert.Equal(t, openapi.PointResultNotPassed, replayed.Result)
	assert.Equal(t, [2]int{0, 1}, getCounts(f.getChecklist(point.ChecklistID)))
}

func TestSetPointResult_RefusesPhotoOfAnotherUser(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	body := testutil.JSON{"result": "passed", "photoKeys": f.partner.UploadPhotos(1)}

	f.putResult(f.employee.Client, f.createChecklist(nil).Points[0], body).RequireStatus(http.StatusNotFound)
}

func TestSetPointResult_ExplainsRemovedPoint(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	draft := f.createChecklist(nil)
	f.patchChecklist(draft, testutil.JSON{"points": []testutil.JSON{{"label": "Keys"}}}).RequireStatus(http.StatusOK)

	problem := f.putResult(f.employee.Client, draft.Points[0], passed).RequireProblem(http.StatusNotFound, "not_found")

	assert.Equal(t, "This point is no longer on the checklist", problem.Title)
}

func TestDeactivation_LetsAnotherEmployeeFinish(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	checklist, successor := f.createStartedChecklist(passed, passed, passed), f.center.CreateEmployee()

	f.deactivateEmployee().RequireStatus(http.StatusOK)

	actual := testutil.Decode[openapi.Checklist](f.postFinish(successor.Client, checklist.ID), http.StatusOK)
	assert.Equal(t, &successor.User.ID, actual.InspectorID)
}

func TestDeactivation_KeepsInspectorOfCompletedChecklist(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	expected := f.createCompletedChecklist(passed)

	f.deactivateEmployee().RequireStatus(http.StatusOK)

	assert.Equal(t, expected, f.getChecklist(expected.ID))
}
