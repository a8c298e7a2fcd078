package inventory_test

import (
	"errors"
	"flag"
	"net/http"
	"slices"
	"testing"

	"github.com/shopspring/decimal"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"loggia/api/internal/testutil"
)

// TestMain makes the property test repeatable; -rapid.seed and -rapid.checks override these defaults.
func TestMain(m *testing.M) {
	if err := errors.Join(flag.Set("rapid.seed", "20270301"), flag.Set("rapid.checks", "20")); err != nil {
		panic(err)
	}
	m.Run()
}

type movementRequest struct{ movementType, quantity string }

var movementGenerator = rapid.Custom(func(t *rapid.T) movementRequest {
	return movementRequest{
		movementType: rapid.SampledFrom([]string{"issue", "receipt", "adjustment"}).Draw(t, "type"),
		quantity:     decimal.New(rapid.Int64Range(1, 50).Draw(t, "tenths"), -1).String(),
	}
})

func TestQuantity_StaysNonNegativeAndEqualsSumOfConcurrentMovements(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	rapid.Check(t, func(t *rapid.T) {
		item := f.createItem(nil)
		requests := rapid.SliceOfN(movementGenerator, 6, 20).Draw(t, "requests")

		statusCounts := testutil.CountStatuses(testutil.SendConcurrently(len(requests), func(index int) testutil.Response {
			return f.postMovement(item, requests[index].movementType, requests[index].quantity)
		}))

		movements := f.listMovements(item)
		require.Equal(t, len(requests), statusCounts[http.StatusCreated]+statusCounts[http.StatusConflict])
		require.Len(t, movements, statusCounts[http.StatusCreated]+1)
		expectedBalance := decimal.Zero
		for _, movement := range slices.Backward(movements) {
			expectedBalance = expectedBalance.Add(decimal.RequireFromString(movement.Change))
			require.False(t, expectedBalance.IsNegative())
			require.Equal(t, expectedBalance.String(), movement.Balance)
		}
		require.Equal(t, expectedBalance.String(), f.getItem(item).Quantity)
	})
}
