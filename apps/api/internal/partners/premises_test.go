package partners_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"loggia/api/internal/openapi"
	"loggia/api/internal/testutil"
)

func TestListPremises_PagesInNaturalOrder(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	for _, unitCode := range []string{"A-10", "a-3", "A-2"} {
		f.postPremises(unitCode, nil).RequireStatus(http.StatusCreated)
	}

	cursor := f.getPremisesPage(f.admin, "occupied=false&limit=2").NextCursor

	assert.Equal(t, []string{"A-2", "a-3"}, f.listUnitCodes(f.admin, "occupied=false&limit=2"))
	assert.Equal(t, []string{"A-10"}, f.listUnitCodes(f.admin, "occupied=false&cursor="+*cursor))
}

func TestListPremises_SearchesUnitAndOccupant(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.postPremises("A-12", nil).RequireStatus(http.StatusCreated)

	assert.Equal(t, []string{"A-12"}, f.listUnitCodes(f.admin, "q=a-1"))
	assert.Equal(t, []string{f.store.Premises.UnitCode}, f.listUnitCodes(f.admin, "q=store"))
}

func TestPremises_ShowPartnerOnlyItsUnits(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	other := f.center.CreatePartner()

	assert.Equal(t, []string{f.store.Premises.UnitCode}, f.listUnitCodes(f.store, ""))
	assert.Empty(t, f.listUnitCodes(f.store, "partnerId="+other.Partner.ID.String()))
	f.store.Get(f.center.BuildPath("/premises/%s", other.Premises.ID)).RequireStatus(http.StatusNotFound)
}

func TestPremises_OfAnotherCenterAreNotFound(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	other := f.server.CreateCenter().CreatePremises(nil)

	f.admin.Get(f.center.BuildPath("/premises/%s", other.ID)).RequireStatus(http.StatusNotFound)
	f.patchPremises(other.ID, testutil.JSON{"floor": "2"}).RequireStatus(http.StatusNotFound)
}

func TestPremises_ReportDuplicateUnitCodeInAnyCase(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.postPremises("A-12", nil).RequireStatus(http.StatusCreated)

	f.postPremises(" a-12 ", nil).RequireFieldError("unitCode")
	f.patchPremises(f.store.Premises.ID, testutil.JSON{"unitCode": "a-12"}).RequireFieldError("unitCode")
}

func TestUpdatePremises_MovesPartnerIn(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	vacant := f.center.CreatePremises(nil)

	f.patchPremises(vacant.ID, testutil.JSON{"partnerId": f.store.Partner.ID}).RequireStatus(http.StatusOK)

	assert.Equal(t, []string{f.store.Premises.UnitCode, vacant.UnitCode}, f.getPartner(f.admin).UnitCodes)
}

func TestUpdatePremises_MovesPartnerOutOnNull(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.patchPremises(f.store.Premises.ID, testutil.JSON{"partnerId": nil}).RequireStatus(http.StatusOK)

	assert.Empty(t, f.listUnitCodes(f.store, ""))
}

func TestUpdatePremises_KeepsOccupantWhenPartnerIDIsAbsent(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	premises := testutil.Decode[openapi.Premises](f.patchPremises(f.store.Premises.ID, testutil.JSON{"areaM2": 86.35}), http.StatusOK)

	assert.Equal(t, 86.35, premises.AreaM2)
	assert.Equal(t, &f.store.Partner.CompanyName, premises.PartnerName)
}

func TestUpdatePremises_RefusesStaleVersion(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.patchPremises(f.store.Premises.ID, testutil.JSON{"floor": "2"}).RequireStatus(http.StatusOK)

	f.patchPremises(f.store.Premises.ID, testutil.JSON{"floor": "3"}).RequireProblem(http.StatusConflict, "version_conflict")
}

func TestUpdatePremises_ArchivesVacantUnitOnly(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	vacant := f.center.CreatePremises(nil)

	f.patchPremises(vacant.ID, testutil.JSON{"archived": true}).RequireStatus(http.StatusOK)
	f.patchPremises(f.store.Premises.ID, testutil.JSON{"archived": true}).RequireProblem(http.StatusConflict, "premises_occupied")

	assert.Equal(t, []string{vacant.UnitCode}, f.listUnitCodes(f.admin, "archived=true"))
}

func TestUpdatePremises_RefusesMoveIntoArchivedUnit(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	archived := f.center.CreatePremises(nil)
	f.server.UpdateColumn(&archived, "archived", true)

	f.patchPremises(archived.ID, testutil.JSON{"partnerId": f.store.Partner.ID}).RequireProblem(http.StatusConflict, "premises_archived")
}

func TestCreatePremises_RefusesPartnerArchivedConcurrently(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	lock := f.server.LockRow("partners", f.store.Partner.ID)
	lock.EnqueueRequest(func() testutil.Response { return f.patchPartner(testutil.JSON{"archived": true}) })
	lock.EnqueueRequest(func() testutil.Response { return f.postPremises("A-1", &f.store.Partner.ID) })

	lock.Release()[1].RequireProblem(http.StatusConflict, "partner_archived")
}

func TestListPremises_MatchesUnitCodeWithAnySeparator(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.postPremises("A-12", nil).RequireStatus(http.StatusCreated)

	for _, term := range []string{"a12", "A+12", "a.12", "A+-+12"} {
		assert.Equal(t, []string{"A-12"}, f.listUnitCodes(f.admin, "q="+term), term)
	}
}

func TestListPremises_MatchesNothingForSeparatorAlone(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	assert.Empty(t, f.listUnitCodes(f.admin, "q=-"))
}

func TestCountPremises_CountsByOccupancy(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.postPremises("A-12", nil).RequireStatus(http.StatusCreated)
	f.postPremises("B-1", nil).RequireStatus(http.StatusCreated)
	f.patchPremises(f.center.CreatePremises(nil).ID, testutil.JSON{"archived": true}).RequireStatus(http.StatusOK)

	for query, expected := range map[string]openapi.PremisesCounts{
		"":      {Occupied: 1, Vacant: 2, Archived: 1},
		"q=a12": {Vacant: 1},
	} {
		assert.Equal(t, expected, testutil.Decode[openapi.PremisesCounts](f.admin.Get(f.center.BuildPath("/premises-counts?%s", query)), http.StatusOK), query)
	}
}
