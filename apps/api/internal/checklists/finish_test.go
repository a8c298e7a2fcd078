package checklists_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"loggia/api/internal/openapi"
	"loggia/api/internal/platform/database"
	"loggia/api/internal/testutil"
)

func TestFinishChecklist_StoresCountsAndTime(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	checklist := f.createCompletedChecklist(testutil.JSON{"result": "not_passed", "observation": "Stuck"})

	assert.Equal(t, openapi.ChecklistStatusCompleted, checklist.Status)
	assert.Equal(t, [2]int{2, 1}, getCounts(checklist))
	assert.WithinDuration(t, testutil.StartTime, *checklist.CompletedAt, 0)
}

func TestFinishChecklist_RefusesShortObservationBeforePendingPoint(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	for _, observation := range []string{"", "  bent  ", "ひび割れ"} {
		checklist := f.createStartedChecklist(testutil.JSON{"result": "pending"}, testutil.JSON{"result": "not_passed", "observation": observation})
		f.postFinish(f.employee.Client, checklist.ID).RequireProblem(http.StatusConflict, "observation_required")
	}
}

func TestFinishChecklist_RefusesPendingPoint(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.postFinish(f.employee.Client, f.createStartedChecklist(passed, passed).ID).RequireProblem(http.StatusConflict, "points_pending")
}

func TestFinishChecklist_NotifiesPartnerOnceWhenReplayed(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	checklist := f.createStartedChecklist(passed, passed, notPassed)
	sender := f.employee.WithIdempotencyKey(uuid.New())

	f.postFinish(sender, checklist.ID).RequireStatus(http.StatusOK)
	f.postFinish(sender, checklist.ID).RequireStatus(http.StatusOK)

	assert.Equal(t, 1, f.server.CountRows("notifications", "user_id = ? AND body = '2 passed, 1 not passed'", f.partner.User.ID))
}

func TestCompletedChecklist_RefusesEveryRequest(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	expected := f.createCompletedChecklist(notPassed)

	f.putResult(f.admin.Client, expected.Points[0], passed).RequireProblem(http.StatusConflict, "invalid_transition")
	f.patchChecklist(expected, testutil.JSON{"partnerId": nil}).RequireProblem(http.StatusConflict, "invalid_transition")
	f.postFinish(f.admin.Client, expected.ID).RequireProblem(http.StatusConflict, "invalid_transition")

	assert.Equal(t, expected, f.getChecklist(expected.ID))
}

func TestCompletedChecklist_IsReadOnlyInDatabase(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	checklist := f.createCompletedChecklist(notPassed)

	for _, statement := range []string{
		"UPDATE checklists SET status = 'in_progress' WHERE id = ?",
		"DELETE FROM checklists WHERE id = ?",
		"UPDATE checklist_points SET observation = '' WHERE checklist_id = ?",
		"DELETE FROM checklist_points WHERE checklist_id = ?",
		"INSERT INTO checklist_points VALUES (gen_random_uuid(), ?, 4, 'Keys', 'passed')",
	} {
		assert.True(t, database.IsConstraintViolation(f.server.DB.Exec(statement, checklist.ID).Error, "checklists_read_only"), statement)
	}
}
