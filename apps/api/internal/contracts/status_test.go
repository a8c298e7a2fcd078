package contracts_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"loggia/api/internal/contracts"
	"loggia/api/internal/openapi"
	"loggia/api/internal/testutil"
)

func TestContractStatus_AgreesEverywhereAroundCenterMidnight(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	contract := f.createContract(nil)
	testCases := []struct {
		now               string
		expectedDaysLeft  int
		expectedStatus    openapi.ContractStatus
		expectedHomeCount int
	}{
		{"2026-05-31T23:59:59-06:00", 365, "draft", 0},
		{"2026-06-01T00:00:00-06:00", 364, "active", 0},
		{"2027-03-31T23:59:59-06:00", 61, "active", 0},
		{"2027-04-01T00:00:00-06:00", 60, "expiring", 1},
		{"2027-05-31T23:59:59-06:00", 0, "expiring", 1},
		{"2027-06-01T00:00:00-06:00", -1, "expired", 0},
	}

	for _, testCase := range testCases {
		f.server.Clock.Set(testutil.ParseTime(testCase.now))

		detail := testutil.Decode[openapi.Contract](f.admin.Get(f.buildPath(contract)), http.StatusOK)
		assert.Equal(t, testCase.expectedStatus, detail.Status, testCase.now)
		assert.Equal(t, testCase.expectedDaysLeft, detail.DaysLeft, testCase.now)
		assert.Equal(t, testCase.expectedStatus, f.listContracts(f.admin, "").Items[0].Status, testCase.now)
		assert.Len(t, f.listContracts(f.admin, "status="+string(testCase.expectedStatus)).Items, 1, testCase.now)
		assert.Len(t, f.listContracts(f.admin, "status=expiring").Items, testCase.expectedHomeCount, testCase.now)
		assert.Equal(t, testCase.expectedHomeCount, f.countExpiringOnHome(f.admin), testCase.now)
	}
}

func TestContractStatus_PrefersExpiringToDraft(t *testing.T) {
	t.Parallel()
	contract := newFixture(t).createContract(testutil.JSON{"startDate": "2027-03-10", "endDate": "2027-03-31"})

	assert.Equal(t, openapi.ContractStatusExpiring, contract.Status)
}

func TestContractStatus_StaysTerminatedAfterEndDate(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.terminateContract(f.createContract(nil))

	f.server.Clock.Set(testutil.ParseTime("2028-01-01T00:00:00Z"))

	assert.Equal(t, openapi.ContractStatusTerminated, f.listContracts(f.admin, "").Items[0].Status)
}

func TestExpiryJob_NotifiesAdministratorsOnceFromCenterMidnight(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	contract := f.createContract(nil)
	f.server.Clock.Set(testutil.ParseTime("2027-03-31T23:59:59-06:00"))
	f.server.RunJob(contracts.ExpiryJob)
	require.Empty(t, f.admin.ListNotifications())

	f.server.Clock.Set(testutil.ParseTime("2027-04-01T00:00:00-06:00"))
	f.server.RunJob(contracts.ExpiryJob)
	f.server.RunJob(contracts.ExpiryJob)

	actual := f.admin.ListNotifications()
	require.Len(t, actual, 1)
	assert.Equal(t, contract.ID, actual[0].RecordID)
	assert.Equal(t, contract.UnitCode+" · ends 31 May 2027", actual[0].Body)
	assert.Empty(t, f.partner.ListNotifications())
}

func TestExpiryJob_NotifiesAgainWhenExtendedContractBecomesExpiring(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	contract := f.createContract(testutil.JSON{"endDate": "2027-03-31"})
	f.server.RunJob(contracts.ExpiryJob)
	f.patchContract(contract, testutil.JSON{"endDate": "2027-12-31"}).RequireStatus(http.StatusOK)
	f.server.RunJob(contracts.ExpiryJob)

	f.server.Clock.Set(testutil.ParseTime("2027-12-01T12:00:00Z"))
	f.server.RunJob(contracts.ExpiryJob)

	assert.Len(t, f.admin.ListNotifications(), 2)
}
