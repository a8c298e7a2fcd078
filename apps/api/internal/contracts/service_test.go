package contracts_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"loggia/api/internal/openapi"
	"loggia/api/internal/platform/database"
	"loggia/api/internal/testutil"
)

func TestSaveContract_ReportsInvalidValueAtItsField(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	contract := f.createContract(nil)
	testCases := []struct {
		changes                        testutil.JSON
		expectedField, expectedMessage string
	}{
		{testutil.JSON{"endDate": "2026-06-01"}, "endDate", "The end date must be after the start date."},
		{testutil.JSON{"deposit": "-1"}, "deposit", "Enter a value like 1234.56."},
		{testutil.JSON{"paymentDay": 29}, "paymentDay", "Enter 28 or less."},
		{testutil.JSON{"currency": "ZZZ"}, "currency", "Enter a currency code, like USD, EUR or MXN."},
		{testutil.JSON{"baseRent": "10.005"}, "baseRent", "USD amounts have at most 2 decimal places."},
		{testutil.JSON{"currency": "JPY", "maintenanceFee": "0.5"}, "maintenanceFee", "JPY amounts have no decimal places."},
	}

	for _, testCase := range testCases {
		assert.Equal(t, testCase.expectedMessage, f.postContract(testCase.changes).RequireFieldError(testCase.expectedField))
		assert.Equal(t, testCase.expectedMessage, f.patchContract(contract, testCase.changes).RequireFieldError(testCase.expectedField))
	}
}

func TestCreateContract_UsesDecimalPlacesOfCurrencyInAnyCase(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	for currency, expectedTotal := range map[string]string{" usd ": "4820.00", "Jpy": "4820", "KWD": "4820.000"} {
		contract := f.createContract(testutil.JSON{"premisesId": f.center.CreatePremises(nil).ID, "currency": currency, "maintenanceFee": "520.0000"})

		assert.Equal(t, expectedTotal, contract.MonthlyTotal)
	}
}

func TestCreateContract_AcceptsRenewalStartingDayAfterEnd(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.createContract(nil)

	f.postContract(testutil.JSON{"startDate": "2027-06-01", "endDate": "2028-05-31"}).RequireStatus(http.StatusCreated)
}

func TestCreateContract_RefusesRenewalStartingOnEndDate(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.createContract(nil)

	problem := f.postContract(testutil.JSON{"startDate": "2027-05-31", "endDate": "2028-05-31"}).RequireProblem(http.StatusConflict, "contract_overlap")

	assert.Equal(t, "This unit already has a contract from 1 Jun 2026 to 31 May 2027.", problem.Title)
}

func TestCreateContract_AcceptsOneOfConcurrentOverlappingRequests(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	lock := f.server.LockRow("premises", f.partner.Premises.ID)

	for range 3 {
		lock.EnqueueRequest(func() testutil.Response { return f.postContract(nil) })
	}

	assert.Equal(t, map[int]int{http.StatusCreated: 1, http.StatusConflict: 2}, testutil.CountStatuses(lock.Release()))
}

func TestContractsTable_ExcludesOverlappingTerms(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.createContract(nil)
	renewal := f.createContract(testutil.JSON{"startDate": "2027-06-01", "endDate": "2028-05-31"})

	err := f.server.DB.Exec("UPDATE contracts SET start_date = '2027-05-31' WHERE id = ?", renewal.ID).Error

	assert.True(t, database.IsConstraintViolation(err, "contracts_term_excl"))
}

func TestCreateContract_ReusesDatesOfTerminatedContract(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.terminateContract(f.createContract(nil))

	f.postContract(nil).RequireStatus(http.StatusCreated)
}

func TestCreateContract_RefusesArchivedPartner(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.server.UpdateColumn(&f.partner.Partner, "archived", true)

	f.postContract(nil).RequireFieldError("partnerId")
}

func TestUpdateContract_RefusesExtensionIntoNextContract(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	contract := f.createContract(nil)
	f.createContract(testutil.JSON{"startDate": "2027-06-01", "endDate": "2028-05-31"})

	f.patchContract(contract, testutil.JSON{"endDate": "2027-06-01"}).RequireProblem(http.StatusConflict, "contract_overlap")
}

func TestUpdateContract_ClearsSentFieldsAndKeepsOthers(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	expected := f.createContract(testutil.JSON{"deposit": "100", "brand": "Fern", "clauses": "No subletting"})

	actual := testutil.Decode[openapi.Contract](f.patchContract(expected, testutil.JSON{"deposit": "0", "brand": ""}), http.StatusOK)

	expected.Deposit, expected.Brand, expected.Version = "0.00", "", new(2)
	assert.Equal(t, expected, actual)
}

func TestUpdateContract_RefusesStaleVersion(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	contract := f.createContract(nil)
	f.patchContract(contract, testutil.JSON{"brand": "First"}).RequireStatus(http.StatusOK)

	f.patchContract(contract, testutil.JSON{"brand": "Second"}).RequireProblem(http.StatusConflict, "version_conflict")
}

func TestUpdateContract_RefusesTerminatedContract(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	contract := f.terminateContract(f.createContract(nil))

	f.patchContract(contract, testutil.JSON{"brand": "Fern"}).RequireProblem(http.StatusConflict, "contract_terminated")
}

func TestTerminateContract_RequiresReason(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.admin.Post(f.buildPath(f.createContract(nil))+"/terminate", testutil.JSON{"reason": " "}).RequireFieldError("reason")
}
