package contracts_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"loggia/api/internal/openapi"
	"loggia/api/internal/testutil"
)

func TestListRetrofits_ReturnsLatestFirstWithFiles(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	contract := f.createContract(nil)
	earlier := f.createRetrofit(contract, testutil.JSON{"fileKeys": []uuid.UUID{f.admin.UploadDocument("Plan.pdf")}})
	later := f.createRetrofit(contract, testutil.JSON{"startDate": "2027-04-01"})

	actual := testutil.Decode[openapi.RetrofitPage](f.admin.Get(f.buildPath(contract)+"/retrofits"), http.StatusOK).Items

	assert.Equal(t, []openapi.Retrofit{later, earlier}, actual)
	assert.Equal(t, "Plan.pdf", earlier.Files[0].Name)
}

func TestCreateRetrofit_RefusesEndBeforeStart(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.postRetrofit(f.createContract(nil), testutil.JSON{"endDate": "2027-03-09"}).RequireFieldError("endDate")
}

func TestUpdateRetrofit_ClearsEndDateOnlyWhenNull(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	retrofit := f.createRetrofit(f.createContract(nil), testutil.JSON{"endDate": "2027-03-10"})
	path := f.buildRetrofitPath(retrofit)

	kept := testutil.Decode[openapi.Retrofit](f.admin.Patch(path, testutil.JSON{"version": 1, "status": "completed"}), http.StatusOK)
	cleared := testutil.Decode[openapi.Retrofit](f.admin.Patch(path, testutil.JSON{"version": 2, "endDate": nil}), http.StatusOK)

	assert.Equal(t, "2027-03-10", kept.EndDate.String())
	assert.Nil(t, cleared.EndDate)
}

func TestUpdateRetrofit_RefusesStaleVersion(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	path := f.buildRetrofitPath(f.createRetrofit(f.createContract(nil), nil))
	f.admin.Patch(path, testutil.JSON{"version": 1}).RequireStatus(http.StatusOK)

	f.admin.Patch(path, testutil.JSON{"version": 1}).RequireProblem(http.StatusConflict, "version_conflict")
}
