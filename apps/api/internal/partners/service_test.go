package partners_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"loggia/api/internal/openapi"
	"loggia/api/internal/testutil"
)

func TestCreatePartner_IsFoundWithoutCaseOrAccents(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.admin.Post(f.center.BuildPath("/partners"), testutil.JSON{"companyName": "Óptica Prisma", "taxId": "OPR1"}).RequireStatus(http.StatusCreated)

	assert.Len(t, f.listPartners(f.admin, "q=optica"), 1)
}

func TestCreatePartner_ReportsDuplicateTaxIDInAnyCase(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.admin.Post(f.center.BuildPath("/partners"), testutil.JSON{"companyName": "Fern", "taxId": strings.ToLower(f.store.Partner.TaxID)}).RequireFieldError("taxId")
}

func TestUpdatePartner_ReportsDuplicateTaxID(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.patchPartner(testutil.JSON{"taxId": f.center.CreatePartner().Partner.TaxID}).RequireFieldError("taxId")
}

func TestUpdatePartner_RefusesMalformedContactEmail(t *testing.T) {
	t.Parallel()
	newFixture(t).patchPartner(testutil.JSON{"contactEmail": "ana@"}).RequireFieldError("contactEmail")
}

func TestUpdatePartner_ChangesOnlyGivenField(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	expected := f.getPartner(f.admin)

	f.patchPartner(testutil.JSON{"contactName": "Ana Torres"}).RequireStatus(http.StatusOK)

	expected.ContactName, expected.Version = "Ana Torres", 2
	assert.Equal(t, expected, f.getPartner(f.admin))
}

func TestUpdatePartner_RefusesStaleVersion(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.patchPartner(testutil.JSON{"contactName": "First"}).RequireStatus(http.StatusOK)

	f.patchPartner(testutil.JSON{"contactName": "Second"}).RequireProblem(http.StatusConflict, "version_conflict")
}

func TestInvitePartnerUser_ListsInvitedUser(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	account := testutil.Decode[openapi.Account](f.inviteUser("ana@example.test"), http.StatusCreated)

	assert.Equal(t, openapi.AccountStatusInvited, account.Status)
	assert.Contains(t, *f.getPartner(f.admin).Users, account)
}

func TestInvitePartnerUser_ReportsDuplicateEmail(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.inviteUser(f.store.User.Email).RequireFieldError("email")
}

func TestArchivePartner_MovesItToArchivedList(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.archivePartner()

	assert.Empty(t, f.listPartners(f.admin, ""))
	assert.Len(t, f.listPartners(f.admin, "archived=true"), 1)
}

func TestArchivePartner_VacatesUnits(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.archivePartner()

	assert.Equal(t, []string{f.store.Premises.UnitCode}, f.listUnitCodes(f.admin, "occupied=false"))
}

func TestArchivePartner_DeactivatesUsers(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	secondUser := f.center.CreatePartnerUser(f.store)

	f.archivePartner()

	f.store.Get("/me").RequireProblem(http.StatusForbidden, "account_deactivated")
	secondUser.Get("/me").RequireProblem(http.StatusForbidden, "account_deactivated")
}

func TestArchivePartner_CancelsFutureRegistrations(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	event := testutil.Decode[openapi.Event](f.admin.Post(f.center.BuildPath("/events"), testutil.JSON{
		"title": "Sale", "place": "Atrium", "published": true,
		"startAt": testutil.StartTime.Add(time.Hour), "endAt": testutil.StartTime.Add(2 * time.Hour),
	}), http.StatusCreated)
	f.store.Post("/events/"+event.ID.String()+"/registrations", nil).RequireStatus(http.StatusCreated)

	f.archivePartner()

	assert.Zero(t, testutil.Decode[openapi.Event](f.admin.Get(f.center.BuildPath("/events/%s", event.ID)), http.StatusOK).RegisteredCount)
}

func TestArchivedPartner_GetsNoUserOrUnit(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.archivePartner()

	for _, response := range []testutil.Response{
		f.inviteUser("ana@example.test"),
		f.admin.Post(f.center.BuildPath("/users/%s/reactivate", f.store.User.ID), nil),
		f.postPremises("A-1", &f.store.Partner.ID),
		f.patchPremises(f.center.CreatePremises(nil).ID, testutil.JSON{"partnerId": f.store.Partner.ID}),
	} {
		response.RequireProblem(http.StatusConflict, "partner_archived")
	}
}

func TestPartners_HideTaxIDAndUsersFromEmployees(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	employee := f.center.CreateEmployee()

	assert.Nil(t, f.getPartner(employee).TaxID)
	assert.Nil(t, f.getPartner(employee).Users)
	assert.Empty(t, f.listPartners(employee, "q="+f.store.Partner.TaxID))
}

func TestPartners_ShowPartnerOnlyItself(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	other := f.center.CreatePartner()

	assert.Equal(t, []openapi.Partner{f.getPartner(f.store)}, f.listPartners(f.store, "q=U-"))
	f.store.Get(f.center.BuildPath("/partners/%s", other.Partner.ID)).RequireStatus(http.StatusNotFound)
}

func TestPartners_OfAnotherCenterAreNotFound(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	other := f.server.CreateCenter().CreatePartner()
	path := f.center.BuildPath("/partners/%s", other.Partner.ID)

	f.admin.Get(path).RequireStatus(http.StatusNotFound)
	f.admin.Patch(path, testutil.JSON{"version": 1, "archived": true}).RequireStatus(http.StatusNotFound)
	f.admin.Post(path+"/users", testutil.JSON{"email": "ana@example.test", "displayName": "Ana"}).RequireStatus(http.StatusNotFound)
	f.postPremises("A-1", &other.Partner.ID).RequireStatus(http.StatusNotFound)
}

func TestCreatePartner_CreatesConversation(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	response := f.admin.Post(f.center.BuildPath("/partners"), testutil.JSON{"companyName": "Fern Books", "taxId": "FBO1"})

	partner := testutil.Decode[openapi.Partner](response, http.StatusCreated)
	assert.Equal(t, 1, f.server.CountRows("conversations", "partner_id = ?", partner.ID))
}

func TestCountPartners_CountsCurrentAndArchived(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	other := f.center.CreatePartner()
	f.center.CreatePartner()
	f.archivePartner()
	f.server.UpdateColumn(&other.Partner, "tax_id", "OPR-990101-X4")

	for query, expected := range map[string]openapi.PartnerCounts{
		"":                             {Current: 2, Archived: 1},
		"q=opr990101x4":                {Current: 1},
		"q=" + other.Premises.UnitCode: {Current: 1},
	} {
		assert.Equal(t, expected, testutil.Decode[openapi.PartnerCounts](f.admin.Get(f.center.BuildPath("/partner-counts?%s", query)), http.StatusOK), query)
	}
}
