package inventory_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"loggia/api/internal/openapi"
	"loggia/api/internal/testutil"
)

func TestCreateItem_RecordsOpeningStockAsReceipt(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	movements := f.listMovements(f.createItem(nil))

	require.Len(t, movements, 1)
	assert.Equal(t, openapi.MovementTypeReceipt, movements[0].Type)
	assert.Equal(t, "3", movements[0].Balance)
}

func TestCreateItem_RefusesDuplicateSKUInAnyCase(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.createItem(testutil.JSON{"sku": "HVA-060"})

	f.postItem(testutil.JSON{"sku": " hva-060 "}).RequireFieldError("sku")
}

func TestUpdateItem_RefusesQuantity(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.patchItem(f.createItem(nil), testutil.JSON{"quantity": "9"}).RequireStatus(http.StatusBadRequest)
}

func TestUpdateItem_KeepsMovementMadeWhileEditing(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	item := f.createItem(nil)
	f.postMovement(item, "issue", "1").RequireStatus(http.StatusCreated)

	f.patchItem(item, testutil.JSON{"location": "Roof"}).RequireStatus(http.StatusOK)

	assert.Equal(t, "2", f.getItem(item).Quantity)
}

func TestUpdateItem_RefusesStaleVersion(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	item := f.createItem(nil)
	f.patchItem(item, testutil.JSON{"location": "Roof"}).RequireStatus(http.StatusOK)

	f.patchItem(item, testutil.JSON{"location": "Workshop"}).RequireProblem(http.StatusConflict, "version_conflict")
}

func TestUpdateItem_NotifiesOtherAdministratorsWhenMinimumMakesItemLow(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	otherAdmin := f.center.CreateAdmin()

	f.patchItem(f.createItem(nil), testutil.JSON{"minQuantity": "3"}).RequireStatus(http.StatusOK)

	assert.Equal(t, []string{"3 pcs left · minimum 3"}, listNotificationBodies(otherAdmin))
	assert.Empty(t, listNotificationBodies(f.admin))
}

func createListedItems(f fixture) {
	f.createItem(testutil.JSON{"name": "Fuse 10", "location": "Almacén"})
	f.createItem(testutil.JSON{"name": "Fuse 2", "minQuantity": "3"})
	f.patchItem(f.createItem(testutil.JSON{"name": "Bulb", "quantity": "0"}), testutil.JSON{"archived": true}).RequireStatus(http.StatusOK)
}

func TestListItems_FiltersAndSortsNaturally(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	createListedItems(f)
	expectedNamesByQuery := map[string][]string{
		"": {"Fuse 2", "Fuse 10"}, "lowStock=true": {"Fuse 2"}, "archived=true": {"Bulb"}, "q=ALMACEN": {"Fuse 10"},
	}

	for query, expectedNames := range expectedNamesByQuery {
		assert.Equal(t, expectedNames, f.listNames(query), query)
	}
}

func TestHome_CountsCurrentLowItemsForStaffOnly(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	createListedItems(f)

	assert.Equal(t, 1, f.countLowOnHome(f.admin))
	assert.Equal(t, 1, f.countLowOnHome(f.employee))
	assert.Zero(t, f.countLowOnHome(f.center.CreatePartner()))
}

func TestItems_AreNotFoundThroughAnotherCenter(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	item := f.createItem(nil)
	f.center = f.server.CreateCenter()
	f.admin, f.employee = f.center.CreateAdmin(), f.center.CreateEmployee()

	responses := []testutil.Response{
		f.admin.Get(f.buildPath(item)), f.patchItem(item, nil), f.admin.Get(f.buildPath(item) + "/movements"), f.postMovement(item, "issue", "1"),
	}

	assert.Equal(t, map[int]int{http.StatusNotFound: len(responses)}, testutil.CountStatuses(responses))
}

func TestCountItems_CountsCurrentLowAndArchived(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	createListedItems(f)
	f.createItem(testutil.JSON{"sku": "HVX-204"})

	for query, expected := range map[string]openapi.InventoryItemCounts{
		"":         {Current: 3, LowStock: 1, Archived: 1},
		"q=fuse":   {Current: 2, LowStock: 1},
		"q=hvx204": {Current: 1},
	} {
		assert.Equal(t, expected, testutil.Decode[openapi.InventoryItemCounts](f.employee.Get(f.center.BuildPath("/inventory-item-counts?%s", query)), http.StatusOK), query)
	}
}
