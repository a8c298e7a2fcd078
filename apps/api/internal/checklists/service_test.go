package checklists_test

import (
	"net/http"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"loggia/api/internal/openapi"
	"loggia/api/internal/platform/convert"
	"loggia/api/internal/testutil"
)

func getLabels(checklist openapi.Checklist) []string {
	return convert.MapSlice(checklist.Points, func(point openapi.ChecklistPoint) string { return point.Label })
}

func TestCreateChecklist_StoresDraftForOccupant(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	checklist := f.createChecklist(testutil.JSON{"points": []string{" Walls ", "Door"}})

	assert.Equal(t, openapi.ChecklistStatusDraft, checklist.Status)
	assert.Equal(t, &f.partner.Partner.CompanyName, checklist.PartnerName)
	assert.Equal(t, []string{"Walls", "Door"}, getLabels(checklist))
}

func TestCreateChecklist_PrefersIncomingPartner(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	incomingID := f.center.CreatePartner().Partner.ID

	assert.Equal(t, &incomingID, f.createChecklist(testutil.JSON{"partnerId": incomingID}).PartnerID)
}

func TestCreateChecklist_RefusesPointCountOutsideLimits(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	for _, pointCount := range []int{0, 201} {
		f.postChecklist(testutil.JSON{"points": slices.Repeat([]string{"Door"}, pointCount)}).RequireFieldError("points")
	}
}

func TestCreateChecklist_RefusesArchivedRecords(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	archived := f.center.CreatePartner()
	f.server.UpdateColumn(&archived.Partner, "archived", true)
	f.server.UpdateColumn(&archived.Premises, "archived", true)

	f.postChecklist(testutil.JSON{"partnerId": archived.Partner.ID}).RequireFieldError("partnerId")
	f.postChecklist(testutil.JSON{"premisesId": archived.Premises.ID}).RequireFieldError("premisesId")
}

func TestUpdateChecklist_KeepsPointIDsWhenReordering(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	draft := f.createChecklist(nil)
	doorID, lightsID := draft.Points[0].ID, draft.Points[2].ID

	actual := testutil.Decode[openapi.Checklist](f.patchChecklist(draft, testutil.JSON{"points": []testutil.JSON{
		{"id": lightsID, "label": "Lamps"}, {"id": doorID, "label": "Door"}, {"label": "Keys"}, {"label": "Meter"},
	}}), http.StatusOK)

	assert.Equal(t, []string{"Lamps", "Door", "Keys", "Meter"}, getLabels(actual))
	assert.Equal(t, []uuid.UUID{lightsID, doorID}, []uuid.UUID{actual.Points[0].ID, actual.Points[1].ID})
	assert.Equal(t, 4, actual.PointCount)
}

func TestUpdateChecklist_RefusesPointOfAnotherChecklist(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	draft, other := f.createChecklist(nil), f.createChecklist(nil)

	f.patchChecklist(draft, testutil.JSON{"points": []testutil.JSON{{"id": other.Points[0].ID, "label": "Door"}}}).RequireStatus(http.StatusNotFound)

	assert.Equal(t, draft, f.getChecklist(draft.ID))
}

func TestUpdateChecklist_RefusesPointsAfterFirstResult(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	response := f.patchChecklist(f.createStartedChecklist(passed), testutil.JSON{"points": []testutil.JSON{{"label": "Keys"}}})

	response.RequireProblem(http.StatusConflict, "invalid_transition")
}

func TestUpdateChecklist_RefusesStaleVersion(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	draft := f.createChecklist(nil)
	f.patchChecklist(draft, testutil.JSON{"partnerId": nil}).RequireStatus(http.StatusOK)

	f.patchChecklist(draft, testutil.JSON{"scheduledDate": "2027-04-01"}).RequireProblem(http.StatusConflict, "version_conflict")
}

func TestListChecklists_FiltersAndOrders(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	other := f.center.CreatePartner()
	f.server.UpdateColumn(&other.Partner, "company_name", "Óptica Prisma")
	completedID := f.createCompletedChecklist(passed).ID
	laterID := f.createChecklist(testutil.JSON{"scheduledDate": "2027-05-01", "premisesId": other.Premises.ID}).ID
	earlierID := f.createChecklist(testutil.JSON{"scheduledDate": "2027-04-01"}).ID

	for query, expected := range map[string][]uuid.UUID{
		"":                 {laterID, earlierID, completedID},
		"status=open":      {earlierID, laterID},
		"status=completed": {completedID},
		"q=optica":         {laterID},
		"premisesId=" + other.Premises.ID.String(): {laterID},
	} {
		assert.Equal(t, expected, f.listChecklistIDs(f.employee, query), query)
	}
}

func TestCountChecklists_CountsOpenAndCompleted(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	other := f.center.CreatePartner()
	f.createCompletedChecklist(passed)
	f.createStartedChecklist(passed)
	f.createChecklist(testutil.JSON{"premisesId": other.Premises.ID})

	for query, expected := range map[string]openapi.ChecklistCounts{
		"":                             {Open: 2, Completed: 1},
		"q=" + other.Premises.UnitCode: {Open: 1},
		"premisesId=" + f.partner.Premises.ID.String(): {Open: 1, Completed: 1},
	} {
		assert.Equal(t, expected, testutil.Decode[openapi.ChecklistCounts](f.employee.Get(f.center.BuildPath("/checklist-counts?%s", query)), http.StatusOK), query)
	}
}

func TestDeleteChecklist_RemovesDraft(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	checklist := f.createChecklist(nil)

	f.admin.Delete(f.buildChecklistPath(checklist.ID)).RequireStatus(http.StatusNoContent)

	assert.Empty(t, f.listChecklistIDs(f.admin, ""))
}

func TestDeleteChecklist_KeepsChecklistWithResult(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	for _, checklist := range []openapi.Checklist{f.createStartedChecklist(passed), f.createCompletedChecklist(passed)} {
		f.admin.Delete(f.buildChecklistPath(checklist.ID)).RequireProblem(http.StatusConflict, "invalid_transition")

		assert.Equal(t, checklist, f.getChecklist(checklist.ID))
	}
}

func TestSetPointResult_NamesDeletionOfDraft(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	checklist := f.createChecklist(nil)
	f.admin.Delete(f.buildChecklistPath(checklist.ID)).RequireStatus(http.StatusNoContent)

	problem := f.putResult(f.employee.Client, checklist.Points[0], passed).RequireProblem(http.StatusNotFound, "not_found")

	assert.Equal(t, "This checklist no longer exists", problem.Title)
}
