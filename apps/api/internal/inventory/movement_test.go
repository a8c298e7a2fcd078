package inventory_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"loggia/api/internal/openapi"
	"loggia/api/internal/testutil"
)

func TestCreateMovement_StoresAuthorSignedChangeAndBalance(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	testCases := []struct{ movementType, quantity, expectedChange, expectedBalance string }{
		{"receipt", "0.1", "0.1", "3.1"}, {"issue", "3", "-3", "0"}, {"adjustment", "7.5", "4.5", "7.5"}, {"adjustment", "0", "-3", "0"},
	}

	for _, testCase := range testCases {
		item := f.createItem(nil)
		f.postMovement(item, testCase.movementType, testCase.quantity).RequireStatus(http.StatusCreated)

		actual := f.listMovements(item)[0]
		assert.Equal(t, testCase.expectedChange, actual.Change)
		assert.Equal(t, testCase.expectedBalance, actual.Balance)
		assert.Equal(t, f.employee.User.DisplayName, actual.UserName)
	}
}

func TestCreateMovement_RefusesIssueAboveQuantity(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	item := f.createItem(nil)

	f.postMovement(item, "issue", "5").RequireProblem(http.StatusConflict, "insufficient_stock")

	assert.Equal(t, "3", f.getItem(item).Quantity)
}

func TestCreateMovement_RefusesZeroNegativeAndOverflowingQuantity(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	item := f.createItem(nil)

	for _, quantity := range []string{"0", "-1", "999999999999"} {
		f.postMovement(item, "receipt", quantity).RequireFieldError("quantity")
	}
}

func TestCreateMovement_AcceptsOneOfTwoParallelIssues(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	item := f.createItem(nil)
	lock := f.server.LockRow("inventory_items", item.ID)

	for range 2 {
		lock.EnqueueRequest(func() testutil.Response { return f.postMovement(item, "issue", "2") })
	}

	assert.Equal(t, map[int]int{http.StatusCreated: 1, http.StatusConflict: 1}, testutil.CountStatuses(lock.Release()))
	assert.Equal(t, "1", f.getItem(item).Quantity)
	assert.Equal(t, "1", f.sumMovements(item))
}

func TestCreateMovement_AppliesReplayOnce(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	item := f.createItem(nil)
	f.employee.Client = f.employee.WithIdempotencyKey(uuid.New())
	expected := testutil.Decode[openapi.StockMovement](f.postMovement(item, "issue", "2"), http.StatusCreated)

	actual := testutil.Decode[openapi.StockMovement](f.postMovement(item, "issue", "2"), http.StatusCreated)

	assert.Equal(t, expected, actual)
	assert.Equal(t, "1", f.getItem(item).Quantity)
}

func TestCreateMovement_RefusesArchivedItem(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	item := f.createItem(nil)
	f.patchItem(item, testutil.JSON{"archived": true}).RequireStatus(http.StatusOK)

	f.postMovement(item, "receipt", "1").RequireProblem(http.StatusConflict, "item_archived")
}

func TestCreateMovement_NotifiesOnceEachTimeItemBecomesLow(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	item := f.createItem(nil)

	for _, countedQuantity := range []string{"2", "1", "0.5", "4", "0"} {
		f.postMovement(item, "adjustment", countedQuantity).RequireStatus(http.StatusCreated)
	}

	assert.Equal(t, []string{"0 pcs left · minimum 1", "1 pcs left · minimum 1"}, listNotificationBodies(f.admin))
}
