package main

import (
	"net/http"
	"regexp"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"loggia/api/internal/openapi"
	"loggia/api/internal/testutil"
)

var (
	adminArguments = []string{"--email", "Marta@example.test", "--name", "Marta Ruiz", "--center", "Riverside Galleria", "--timezone", "America/Mexico_City"}
	linkPattern    = regexp.MustCompile(`https://loggia\.test/account-link\?code=([A-Z2-7-]+)`)
)

// startServer sets the server's clock to the system clock, which the command uses.
func startServer(t *testing.T, options ...testutil.Option) *testutil.Server {
	server := testutil.NewServer(t, options...)
	server.Clock.Set(time.Now())
	return server
}

func runCreateAdmin(t *testing.T, server *testutil.Server) (string, error) {
	var output strings.Builder
	environment := map[string]string{"DATABASE_URL": server.Config.DatabaseURL, "PUBLIC_URL": server.Config.PublicURL + "/"}
	err := createAdmin(t.Context(), adminArguments, environment, &output, server.Logger)
	return output.String(), err
}

func redeemLink(t *testing.T, server *testutil.Server, text string) testutil.Response {
	match := linkPattern.FindStringSubmatch(text)
	require.NotNil(t, match, "no link in %q", text)
	return server.NewClient().Post("/auth/codes/redeem", testutil.JSON{"code": match[1], "password": testutil.Password})
}

func acceptInvite(t *testing.T, server *testutil.Server, text string) testutil.Client {
	return server.NewClient().WithToken(testutil.Decode[openapi.TokenPair](redeemLink(t, server, text), http.StatusOK).AccessToken)
}

func TestCreateAdmin_LeadsFromEmptyDatabaseToFirstTicket(t *testing.T) {
	t.Parallel()
	smtpServer := testutil.StartSMTPServer(t)
	server := startServer(t, smtpServer.SetMailSender)
	output, err := runCreateAdmin(t, server)
	require.NoError(t, err)
	admin := acceptInvite(t, server, output)
	centerPath := "/centers/" + testutil.Decode[openapi.User](admin.Get("/me"), http.StatusOK).CenterIds[0].String()

	partner := testutil.Decode[openapi.Partner](admin.Post(centerPath+"/partners",
		testutil.JSON{"companyName": "Fern Books", "taxId": "FBO1"}), http.StatusCreated)
	premises := testutil.Decode[openapi.Premises](admin.Post(centerPath+"/premises",
		testutil.JSON{"unitCode": "A-12", "floor": "Ground", "areaM2": 86, "partnerId": partner.ID}), http.StatusCreated)
	admin.Post(centerPath+"/partners/"+partner.ID.String()+"/users",
		testutil.JSON{"email": "ana@example.test", "displayName": "Ana Torres"}).RequireStatus(http.StatusCreated)
	invite := smtpServer.WaitForMail()
	require.Equal(t, []string{"ana@example.test"}, invite.Recipients)
	acceptInvite(t, server, invite.Text).Post(centerPath+"/tickets",
		testutil.JSON{"category": "maintenance", "title": "Ceiling leak", "premisesId": premises.ID}).RequireStatus(http.StatusCreated)

	tickets := testutil.Decode[openapi.TicketPage](admin.Get(centerPath+"/tickets"), http.StatusOK).Items
	require.Len(t, tickets, 1)
	assert.Equal(t, "Ceiling leak", tickets[0].Title)
}

func TestCreateAdmin_ReplacesUnacceptedInvite(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	firstOutput, err := runCreateAdmin(t, server)
	require.NoError(t, err)

	secondOutput, err := runCreateAdmin(t, server)

	require.NoError(t, err)
	assert.Equal(t, 1, server.CountRows("centers", "name = 'Riverside Galleria'"))
	redeemLink(t, server, firstOutput).RequireProblem(http.StatusConflict, "code_expired")
	redeemLink(t, server, secondOutput).RequireStatus(http.StatusOK)
}

func TestCreateAdmin_RefusesActivatedAccount(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	output, err := runCreateAdmin(t, server)
	require.NoError(t, err)
	acceptInvite(t, server, output)

	_, err = runCreateAdmin(t, server)

	assert.ErrorContains(t, err, "already exists")
}

func TestCreateAdmin_NamesEveryInvalidFlag(t *testing.T) {
	t.Parallel()

	err := createAdmin(t.Context(), []string{"--email", "marta", "--timezone", "Mexico City"}, map[string]string{}, &strings.Builder{}, nil)

	for _, flagName := range []string{"--email", "--name", "--center", "--timezone"} {
		assert.ErrorContains(t, err, flagName)
	}
}

func TestCreateAdmin_NamesEveryMissingVariable(t *testing.T) {
	t.Parallel()

	err := createAdmin(t.Context(), adminArguments, map[string]string{}, &strings.Builder{}, nil)

	assert.ErrorContains(t, err, "DATABASE_URL")
	assert.ErrorContains(t, err, "PUBLIC_URL")
}
