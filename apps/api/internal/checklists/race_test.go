package checklists_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"loggia/api/internal/openapi"
	"loggia/api/internal/testutil"
)

func TestRace_FinishCountsEarlierResult(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	checklist := f.createStartedChecklist(passed, passed, passed)
	lock := f.server.LockRow("checklists", checklist.ID)
	lock.EnqueueRequest(func() testutil.Response { return f.putResult(f.admin.Client, checklist.Points[0], notPassed) })
	lock.EnqueueRequest(func() testutil.Response { return f.postFinish(f.employee.Client, checklist.ID) })

	actual := testutil.Decode[openapi.Checklist](lock.Release()[1], http.StatusOK)

	assert.Equal(t, [2]int{2, 1}, getCounts(actual))
	assert.Equal(t, openapi.PointResultNotPassed, actual.Points[0].Result)
}

func TestRace_FinishExcludesLaterResult(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	checklist := f.createStartedChecklist(passed, passed, passed)
	lock := f.server.LockRow("checklists", checklist.ID)
	lock.EnqueueRequest(func() testutil.Response { return f.postFinish(f.employee.Client, checklist.ID) })
	lock.EnqueueRequest(func() testutil.Response { return f.putResult(f.admin.Client, checklist.Points[0], notPassed) })

	lock.Release()[1].RequireProblem(http.StatusConflict, "invalid_transition")

	actual := f.getChecklist(checklist.ID)
	assert.Equal(t, [2]int{3, 0}, getCounts(actual))
	assert.Equal(t, checklist.Points, actual.Points)
}

func TestRace_DraftGetsOneInspector(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	checklist, colleague := f.createChecklist(nil), f.center.CreateEmployee()
	lock := f.server.LockRow("checklists", checklist.ID)
	lock.EnqueueRequest(func() testutil.Response { return f.putResult(f.employee.Client, checklist.Points[0], passed) })
	lock.EnqueueRequest(func() testutil.Response { return f.putResult(colleague.Client, checklist.Points[1], passed) })

	assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusForbidden: 1}, testutil.CountStatuses(lock.Release()))
}

func TestRace_DeactivationReleasesChecklistStartedMeanwhile(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	checklist := f.createChecklist(nil)
	lock := f.server.LockRow("checklists", checklist.ID)
	lock.EnqueueRequest(func() testutil.Response { return f.putResult(f.employee.Client, checklist.Points[0], passed) })
	lock.EnqueueRequest(f.deactivateEmployee)

	assert.Equal(t, map[int]int{http.StatusOK: 2}, testutil.CountStatuses(lock.Release()))
	assert.Nil(t, f.getChecklist(checklist.ID).InspectorID)
}
