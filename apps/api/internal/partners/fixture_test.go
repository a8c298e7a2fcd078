package partners_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"

	"loggia/api/internal/openapi"
	"loggia/api/internal/platform/convert"
	"loggia/api/internal/testutil"
)

// fixture is a center with an administrator and one partner that occupies a unit.
type fixture struct {
	server       *testutil.Server
	center       testutil.Center
	admin, store testutil.Actor
}

func newFixture(t *testing.T) fixture {
	server := testutil.NewServer(t)
	center := server.CreateCenter()
	return fixture{server: server, center: center, admin: center.CreateAdmin(), store: center.CreatePartner()}
}

func (f fixture) getPartner(actor testutil.Actor) openapi.Partner {
	return testutil.Decode[openapi.Partner](actor.Get(f.center.BuildPath("/partners/%s", f.store.Partner.ID)), http.StatusOK)
}

func (f fixture) patchPartner(patch testutil.JSON) testutil.Response {
	patch["version"] = 1
	return f.admin.Patch(f.center.BuildPath("/partners/%s", f.store.Partner.ID), patch)
}

func (f fixture) archivePartner() {
	f.patchPartner(testutil.JSON{"archived": true}).RequireStatus(http.StatusOK)
}

func (f fixture) inviteUser(email string) testutil.Response {
	return f.admin.Post(f.center.BuildPath("/partners/%s/users", f.store.Partner.ID), testutil.JSON{"email": email, "displayName": "Ana Torres"})
}

func (f fixture) listPartners(actor testutil.Actor, query string) []openapi.Partner {
	return testutil.Decode[openapi.PartnerPage](actor.Get(f.center.BuildPath("/partners?%s", query)), http.StatusOK).Items
}

func (f fixture) postPremises(unitCode string, partnerID *uuid.UUID) testutil.Response {
	return f.admin.Post(f.center.BuildPath("/premises"), testutil.JSON{"unitCode": unitCode, "floor": "Ground", "areaM2": 64.5, "partnerId": partnerID})
}

func (f fixture) patchPremises(premisesID uuid.UUID, patch testutil.JSON) testutil.Response {
	patch["version"] = 1
	return f.admin.Patch(f.center.BuildPath("/premises/%s", premisesID), patch)
}

func (f fixture) getPremisesPage(actor testutil.Actor, query string) openapi.PremisesPage {
	return testutil.Decode[openapi.PremisesPage](actor.Get(f.center.BuildPath("/premises?%s", query)), http.StatusOK)
}

func (f fixture) listUnitCodes(actor testutil.Actor, query string) []string {
	return convert.MapSlice(f.getPremisesPage(actor, query).Items, func(premises openapi.Premises) string { return premises.UnitCode })
}
