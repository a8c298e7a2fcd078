package contracts_test

import (
	"maps"
	"net/http"
	"testing"

	"loggia/api/internal/openapi"
	"loggia/api/internal/testutil"
)

// fixture is a running server with one center, its administrator and one partner.
type fixture struct {
	server  *testutil.Server
	center  testutil.Center
	admin   testutil.Actor
	partner testutil.Actor
}

func newFixture(t *testing.T) fixture {
	server := testutil.NewServer(t)
	center := server.CreateCenter()
	return fixture{server: server, center: center, admin: center.CreateAdmin(), partner: center.CreatePartner()}
}

// postContract sends an active contract of the fixture's partner, changed by overrides.
func (f fixture) postContract(overrides testutil.JSON) testutil.Response {
	body := testutil.JSON{
		"partnerId": f.partner.Partner.ID, "premisesId": f.partner.Premises.ID, "startDate": "2026-06-01", "endDate": "2027-05-31",
		"baseRent": "4300", "currency": "USD", "paymentDay": 5,
	}
	maps.Copy(body, overrides)
	return f.admin.Post(f.center.BuildPath("/contracts"), body)
}

func (f fixture) createContract(overrides testutil.JSON) openapi.Contract {
	return testutil.Decode[openapi.Contract](f.postContract(overrides), http.StatusCreated)
}

func (f fixture) buildPath(contract openapi.Contract) string {
	return f.center.BuildPath("/contracts/%s", contract.ID)
}

func (f fixture) patchContract(contract openapi.Contract, changes testutil.JSON) testutil.Response {
	body := testutil.JSON{"version": contract.Version}
	maps.Copy(body, changes)
	return f.admin.Patch(f.buildPath(contract), body)
}

func (f fixture) terminateContract(contract openapi.Contract) openapi.Contract {
	return testutil.Decode[openapi.Contract](f.admin.Post(f.buildPath(contract)+"/terminate", testutil.JSON{"reason": "Moved out"}), http.StatusOK)
}

func (f fixture) listContracts(actor testutil.Actor, query string) openapi.ContractPage {
	return testutil.Decode[openapi.ContractPage](actor.Get(f.center.BuildPath("/contracts?%s", query)), http.StatusOK)
}

func (f fixture) countExpiringOnHome(actor testutil.Actor) int {
	return testutil.Decode[openapi.Home](actor.Get(f.center.BuildPath("/home")), http.StatusOK).Counts.ExpiringContracts
}

func (f fixture) postRetrofit(contract openapi.Contract, overrides testutil.JSON) testutil.Response {
	body := testutil.JSON{"description": "Mezzanine", "startDate": "2027-03-10", "status": "planned"}
	maps.Copy(body, overrides)
	return f.admin.Post(f.buildPath(contract)+"/retrofits", body)
}

func (f fixture) createRetrofit(contract openapi.Contract, overrides testutil.JSON) openapi.Retrofit {
	return testutil.Decode[openapi.Retrofit](f.postRetrofit(contract, overrides), http.StatusCreated)
}

func (f fixture) buildRetrofitPath(retrofit openapi.Retrofit) string {
	return f.center.BuildPath("/contracts/%s/retrofits/%s", retrofit.ContractID, retrofit.ID)
}
