package contracts_test

import (
	"maps"
	"net/http"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"loggia/api/internal/openapi"
	"loggia/api/internal/platform/convert"
	"loggia/api/internal/testutil"
)

func listIDs(page openapi.ContractPage) []uuid.UUID {
	return convert.MapSlice(page.Items, func(contract openapi.Contract) uuid.UUID { return contract.ID })
}

func TestListContracts_PagesCurrentByEndDateThenEndedLatestFirst(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	oldest := f.createContract(testutil.JSON{"startDate": "2024-06-01", "endDate": "2025-05-31"})
	previous := f.createContract(testutil.JSON{"startDate": "2025-06-01", "endDate": "2026-05-31"})
	next := f.createContract(testutil.JSON{"startDate": "2027-06-01", "endDate": "2028-05-31"})
	current := f.createContract(nil)

	firstPage := f.listContracts(f.admin, "limit=2")
	secondPage := f.listContracts(f.admin, "cursor="+*firstPage.NextCursor)

	assert.Equal(t, []uuid.UUID{current.ID, next.ID}, listIDs(firstPage))
	assert.Equal(t, []uuid.UUID{previous.ID, oldest.ID}, listIDs(secondPage))
}

func TestListContracts_FiltersBySearchTermOrPremises(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.createContract(nil)
	expected := f.createContract(testutil.JSON{"premisesId": f.center.CreatePremises(nil).ID, "brand": "Café Alameda"})

	for _, query := range []string{"q=CAFE", "q=" + expected.UnitCode, "premisesId=" + expected.PremisesID.String()} {
		assert.Equal(t, []uuid.UUID{expected.ID}, listIDs(f.listContracts(f.admin, query)), query)
	}
}

func TestContracts_SendPartnerOnlySummaryFields(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	contract := f.terminateContract(f.createContract(testutil.JSON{"clauses": "No subletting", "documentKeys": []uuid.UUID{f.admin.UploadDocument("Lease.pdf")}}))
	expectedFields := []string{
		"id", "centerId", "partnerId", "partnerName", "premisesId", "unitCode", "areaM2", "status", "daysLeft", "startDate", "endDate",
		"baseRent", "currency", "maintenanceFee", "monthlyTotal", "deposit", "paymentDay", "tradeCategory", "brand", "openingHours",
	}

	detail := testutil.Decode[testutil.JSON](f.partner.Get(f.buildPath(contract)), http.StatusOK)
	page := testutil.Decode[struct{ Items []testutil.JSON }](f.partner.Get(f.center.BuildPath("/contracts")), http.StatusOK)

	assert.ElementsMatch(t, expectedFields, slices.Collect(maps.Keys(detail)))
	assert.Equal(t, []testutil.JSON{detail}, page.Items)
}

func TestContracts_HideFutureAndPreviousTenantContractsFromPartner(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	future := f.createContract(testutil.JSON{"startDate": "2027-03-02", "endDate": "2027-03-31"})
	previous := f.createContract(testutil.JSON{"partnerId": f.center.CreatePartner().Partner.ID, "endDate": "2027-01-31"})

	assert.Empty(t, f.listContracts(f.partner, "q=store").Items)
	f.partner.Get(f.buildPath(future)).RequireStatus(http.StatusNotFound)
	f.partner.Get(f.buildPath(previous)).RequireStatus(http.StatusNotFound)
}

func TestContracts_SendEmployeeNothing(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	contract, employee := f.createContract(testutil.JSON{"endDate": "2027-03-31"}), f.center.CreateEmployee()

	for _, path := range []string{f.center.BuildPath("/contracts"), f.buildPath(contract), f.buildPath(contract) + "/retrofits"} {
		employee.Get(path).RequireStatus(http.StatusForbidden)
	}
	assert.Zero(t, f.countExpiringOnHome(employee))
}

func TestContracts_AreNotFoundThroughAnotherCenter(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	contract := f.createContract(nil)
	retrofit := f.createRetrofit(contract, nil)
	f.center = f.server.CreateCenter()
	f.admin = f.center.CreateAdmin()

	responses := []testutil.Response{
		f.admin.Get(f.buildPath(contract)), f.patchContract(contract, nil), f.postContract(nil),
		f.postContract(testutil.JSON{"partnerId": f.center.CreatePartner().Partner.ID}),
		f.admin.Get(f.buildPath(contract) + "/retrofits"), f.admin.Get(f.buildRetrofitPath(retrofit)), f.postRetrofit(contract, nil),
	}

	assert.Equal(t, map[int]int{http.StatusNotFound: len(responses)}, testutil.CountStatuses(responses))
}

func TestDocuments_AreDownloadableOnlyByAdministratorsOfCenter(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	keys := []uuid.UUID{f.admin.UploadDocument("Lease.pdf"), f.admin.UploadDocument("Plan.pdf")}
	f.createRetrofit(f.createContract(testutil.JSON{"documentKeys": keys[:1]}), testutil.JSON{"fileKeys": keys[1:]})

	for _, key := range keys {
		f.center.CreateAdmin().DownloadFile(key).RequireStatus(http.StatusOK)
		for _, actor := range []testutil.Actor{f.partner, f.center.CreateEmployee(), f.server.CreateCenter().CreateAdmin()} {
			actor.DownloadFile(key).RequireStatus(http.StatusNotFound)
		}
	}
}

func TestUpdateContract_DetachesRemovedDocument(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	key := f.admin.UploadDocument("Lease.pdf")
	contract := f.createContract(testutil.JSON{"documentKeys": []uuid.UUID{key}})

	f.patchContract(contract, testutil.JSON{"documentKeys": []uuid.UUID{}}).RequireStatus(http.StatusOK)

	f.center.CreateAdmin().DownloadFile(key).RequireStatus(http.StatusNotFound)
}

func TestCountContracts_CountsByStatus(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.createContract(testutil.JSON{"startDate": "2025-06-01", "endDate": "2026-05-31"})
	f.terminateContract(f.createContract(nil))
	f.createContract(nil)
	f.createContract(testutil.JSON{"startDate": "2027-06-01", "endDate": "2028-05-31"})
	premisesID := f.center.CreatePremises(nil).ID
	f.createContract(testutil.JSON{"premisesId": premisesID, "endDate": "2027-03-31", "brand": "Café Alameda"})

	for query, expected := range map[string]openapi.ContractCounts{
		"":                                  {Draft: 1, Active: 1, Expiring: 1, Expired: 1, Terminated: 1},
		"q=cafe":                            {Expiring: 1},
		"premisesId=" + premisesID.String(): {Expiring: 1},
	} {
		assert.Equal(t, expected, testutil.Decode[openapi.ContractCounts](f.admin.Get(f.center.BuildPath("/contract-counts?%s", query)), http.StatusOK), query)
	}
}
