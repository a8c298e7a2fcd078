package checklists_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"loggia/api/internal/openapi"
	"loggia/api/internal/testutil"
)

func (f fixture) createTemplate(name string) openapi.ChecklistTemplate {
	response := f.admin.Post(f.center.BuildPath("/checklist-templates"), testutil.JSON{"name": name, "points": []string{"Door"}})
	return testutil.Decode[openapi.ChecklistTemplate](response, http.StatusCreated)
}

func (f fixture) buildTemplatePath(template openapi.ChecklistTemplate) string {
	return f.center.BuildPath("/checklist-templates/%s", template.ID)
}

func TestListTemplates_ReturnsOwnCenterByName(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.createCenter().createTemplate("Other")
	store, kiosk := f.createTemplate("Store"), f.createTemplate("kiosk")

	page := testutil.Decode[openapi.ChecklistTemplatePage](f.admin.Get(f.center.BuildPath("/checklist-templates")), http.StatusOK)

	assert.Equal(t, []openapi.ChecklistTemplate{kiosk, store}, page.Items)
}

func TestUpdateTemplate_KeepsFirstOfTwoEditsOfOneVersion(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	path := f.buildTemplatePath(f.createTemplate("Store"))

	f.admin.Patch(path, testutil.JSON{"version": 1, "points": []string{"Keys"}}).RequireStatus(http.StatusOK)
	f.admin.Patch(path, testutil.JSON{"version": 1, "points": []string{"Meter"}}).RequireProblem(http.StatusConflict, "version_conflict")

	assert.Equal(t, []string{"Keys"}, testutil.Decode[openapi.ChecklistTemplate](f.admin.Get(path), http.StatusOK).Points)
}

func TestDeleteTemplate_RemovesTemplate(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	path := f.buildTemplatePath(f.createTemplate("Store"))

	f.admin.Delete(path).RequireStatus(http.StatusNoContent)

	f.admin.Get(path).RequireStatus(http.StatusNotFound)
}

func TestTemplate_IsNotFoundInAnotherCenter(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	path := f.buildTemplatePath(f.createCenter().createTemplate("Store"))

	f.admin.Get(path).RequireStatus(http.StatusNotFound)
	f.admin.Patch(path, testutil.JSON{"version": 1}).RequireStatus(http.StatusNotFound)
	f.admin.Delete(path).RequireStatus(http.StatusNotFound)
}
