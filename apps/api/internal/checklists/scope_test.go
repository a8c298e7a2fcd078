package checklists_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"loggia/api/internal/openapi"
	"loggia/api/internal/testutil"
)

func (f fixture) buildResultWithPhoto() testutil.JSON {
	return testutil.JSON{"result": "passed", "photoKeys": f.employee.UploadPhotos(1)}
}

// requireReadStatus requests checklist and the photo of its first point as actor.
func (f fixture) requireReadStatus(actor testutil.Actor, checklist openapi.Checklist, expectedStatus int) {
	actor.Get(f.buildChecklistPath(checklist.ID)).RequireStatus(expectedStatus)
	actor.DownloadFile(checklist.Points[0].PhotoKeys[0]).RequireStatus(expectedStatus)
}

func TestScope_HidesUnfinishedChecklistFromPartner(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	checklist := f.createStartedChecklist(f.buildResultWithPhoto())

	f.requireReadStatus(f.partner, checklist, http.StatusNotFound)
	assert.Empty(t, f.listChecklistIDs(f.partner, "status=open"))
}

func TestScope_HidesPreviousTenantChecklistFromNewTenant(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	checklist, newTenant := f.createCompletedChecklist(f.buildResultWithPhoto()), f.center.CreatePartner()

	f.server.UpdateColumn(&f.partner.Premises, "partner_id", newTenant.Partner.ID)

	f.requireReadStatus(newTenant, checklist, http.StatusNotFound)
	assert.Empty(t, f.listChecklistIDs(newTenant, "premisesId="+checklist.PremisesID.String()))
}

func TestScope_KeepsResultForPartnerWhoLeftUnit(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	checklist := f.createCompletedChecklist(f.buildResultWithPhoto())

	f.server.UpdateColumn(&f.partner.Premises, "partner_id", nil)

	f.requireReadStatus(f.partner, checklist, http.StatusOK)
	assert.Equal(t, []uuid.UUID{checklist.ID}, f.listChecklistIDs(f.partner, ""))
}

func TestScope_HidesRecordsOfAnotherCenter(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	other := f.createCenter()
	checklist := other.createStartedChecklist(other.buildResultWithPhoto())

	f.requireReadStatus(f.admin, checklist, http.StatusNotFound)
	f.patchChecklist(checklist, testutil.JSON{}).RequireStatus(http.StatusNotFound)
	f.putResult(f.admin.Client, checklist.Points[0], passed).RequireStatus(http.StatusNotFound)
	f.postFinish(f.admin.Client, checklist.ID).RequireStatus(http.StatusNotFound)
	f.postChecklist(testutil.JSON{"premisesId": other.partner.Premises.ID}).RequireStatus(http.StatusNotFound)
	f.postChecklist(testutil.JSON{"partnerId": other.partner.Partner.ID}).RequireStatus(http.StatusNotFound)
	f.patchChecklist(f.createChecklist(nil), testutil.JSON{"partnerId": other.partner.Partner.ID}).RequireStatus(http.StatusNotFound)
}
