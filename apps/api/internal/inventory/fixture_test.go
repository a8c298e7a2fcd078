package inventory_test

import (
	"maps"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"loggia/api/internal/openapi"
	"loggia/api/internal/platform/convert"
	"loggia/api/internal/testutil"
)

// fixture is a running server with one center, its administrator and one employee.
type fixture struct {
	server   *testutil.Server
	center   testutil.Center
	admin    testutil.Actor
	employee testutil.Actor
}

func newFixture(t *testing.T) fixture {
	server := testutil.NewServer(t)
	center := server.CreateCenter()
	return fixture{server: server, center: center, admin: center.CreateAdmin(), employee: center.CreateEmployee()}
}

// postItem sends an item with quantity 3 and minimum 1, changed by overrides.
func (f fixture) postItem(overrides testutil.JSON) testutil.Response {
	body := testutil.JSON{"name": "Air filter", "sku": uuid.NewString(), "unit": "pcs", "quantity": "3", "minQuantity": "1"}
	maps.Copy(body, overrides)
	return f.admin.Post(f.center.BuildPath("/inventory-items"), body)
}

func (f fixture) createItem(overrides testutil.JSON) openapi.InventoryItem {
	return testutil.Decode[openapi.InventoryItem](f.postItem(overrides), http.StatusCreated)
}

func (f fixture) buildPath(item openapi.InventoryItem) string {
	return f.center.BuildPath("/inventory-items/%s", item.ID)
}

func (f fixture) getItem(item openapi.InventoryItem) openapi.InventoryItem {
	return testutil.Decode[openapi.InventoryItem](f.employee.Get(f.buildPath(item)), http.StatusOK)
}

func (f fixture) patchItem(item openapi.InventoryItem, changes testutil.JSON) testutil.Response {
	body := testutil.JSON{"version": item.Version}
	maps.Copy(body, changes)
	return f.admin.Patch(f.buildPath(item), body)
}

func (f fixture) listNames(query string) []string {
	page := testutil.Decode[openapi.InventoryItemPage](f.employee.Get(f.center.BuildPath("/inventory-items?%s", query)), http.StatusOK)
	return convert.MapSlice(page.Items, func(item openapi.InventoryItem) string { return item.Name })
}

func (f fixture) postMovement(item openapi.InventoryItem, movementType, quantity string) testutil.Response {
	return f.employee.Post(f.buildPath(item)+"/movements", testutil.JSON{"type": movementType, "quantity": quantity, "reason": "Wing A"})
}

func (f fixture) listMovements(item openapi.InventoryItem) []openapi.StockMovement {
	return testutil.Decode[openapi.StockMovementPage](f.employee.Get(f.buildPath(item)+"/movements"), http.StatusOK).Items
}

func (f fixture) sumMovements(item openapi.InventoryItem) string {
	sum := decimal.Zero
	for _, movement := range f.listMovements(item) {
		sum = sum.Add(decimal.RequireFromString(movement.Change))
	}
	return sum.String()
}

func listNotificationBodies(actor testutil.Actor) []string {
	return convert.MapSlice(actor.ListNotifications(), func(notification openapi.Notification) string { return notification.Body })
}

func (f fixture) countLowOnHome(actor testutil.Actor) int {
	return testutil.Decode[openapi.Home](actor.Get(f.center.BuildPath("/home")), http.StatusOK).Counts.LowStockItems
}
