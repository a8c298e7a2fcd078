package tickets_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"loggia/api/internal/openapi"
	"loggia/api/internal/testutil"
)

func TestCreateTicket_ShowsPartnerTicketWithPhotosToAdministrator(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	photoKeys := f.partner.UploadPhotos(2)

	ticket := f.createTicket(f.partner, testutil.JSON{"photoKeys": photoKeys, "description": "Above the till", "priority": "urgent"})

	assert.Equal(t, []openapi.TicketSummary{{
		ID: ticket.ID, CenterID: f.center.ID, Number: 1, Kind: "external", Status: "new",
		Category: "maintenance", Title: "Water leak", Description: "Above the till", Priority: "urgent", PhotoKeys: photoKeys,
		PremisesID: &f.partner.Premises.ID, UnitCode: &f.partner.Premises.UnitCode,
		PartnerID: &f.partner.Partner.ID, PartnerName: &f.partner.Partner.CompanyName,
		CreatedBy: f.partner.User.ID, CreatedAt: testutil.StartTime, UpdatedAt: testutil.StartTime,
	}}, f.listTickets(f.admin, "status=new").Items)
	for _, key := range photoKeys {
		f.admin.DownloadFile(key).RequireStatus(http.StatusOK)
	}
}

func TestCreateTicket_ReturnsStoredTicket(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	for _, actor := range []testutil.Actor{f.partner, f.employee} {
		ticket := f.createTicket(actor, nil)

		assert.Equal(t, f.getTicket(ticket.ID), ticket)
	}
}

func TestCreateTicket_MakesStaffTicketInternalOnOccupiedPremises(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	ticket := f.createTicket(f.employee, testutil.JSON{"premisesId": f.partner.Premises.ID})

	assert.Equal(t, openapi.TicketKindInternal, ticket.Kind)
	assert.Nil(t, ticket.PartnerID)
	assert.Nil(t, ticket.PartnerName)
	assert.Empty(t, f.listNumbers(f.partner, ""))
}

func TestCreateTicket_NumbersEachCenterSeparately(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	other := f.createCenter()

	assert.Equal(t, 1, f.createTicket(f.partner, nil).Number)
	assert.Equal(t, 1, other.createTicket(other.partner, nil).Number)
	assert.Equal(t, 2, f.createTicket(f.employee, nil).Number)
}

func TestCreateTicket_RefusesInvalidFields(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	for field, value := range map[string]any{
		"premisesId": nil, "title": "   ", "description": strings.Repeat("x", 2001), "category": "plumbing", "photoKeys": f.partner.UploadPhotos(6),
	} {
		f.postTicket(f.partner, testutil.JSON{field: value}).RequireFieldError(field)
	}
}

func TestCreateTicket_UsesClientGeneratedID(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	ticketID := uuid.New()

	f.createTicket(f.partner, testutil.JSON{"id": ticketID})

	f.postComment(f.partner, ticketID, nil).RequireStatus(http.StatusCreated)
}

func TestCreateTicket_RefusesExistingIDWithoutRevealingTicket(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	own, foreign := f.createTicket(f.partner, nil), f.createTicket(f.employee, testutil.JSON{"title": "Rent arrears"})

	response := f.postTicket(f.partner, testutil.JSON{"id": foreign.ID})

	response.RequireProblem(http.StatusConflict, "duplicate_id")
	assert.Equal(t, f.postTicket(f.partner, testutil.JSON{"id": own.ID}).Body, response.Body)
	assert.Equal(t, foreign, f.getTicket(foreign.ID))
}

func TestUpdateTicket_ChangesOnlySentFields(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	expected := f.createTicket(f.partner, nil)

	actual := testutil.Decode[openapi.Ticket](f.patchTicket(expected.ID, testutil.JSON{"priority": "high"}), http.StatusOK)

	expected.Priority, expected.Version = "high", 2
	assert.Equal(t, expected, actual)
}

func TestUpdateTicket_RefusesStaleVersion(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	ticket := f.createTicket(f.partner, nil)
	f.patchTicket(ticket.ID, testutil.JSON{"priority": "high"}).RequireStatus(http.StatusOK)

	f.patchTicket(ticket.ID, testutil.JSON{"priority": "low"}).RequireProblem(http.StatusConflict, "version_conflict")
}

func TestUpdateTicket_RefusesFinalStatuses(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	for _, status := range []string{"closed", "rejected"} {
		f.patchTicket(f.createTicketInStatus(status).ID, testutil.JSON{"priority": "low"}).RequireProblem(http.StatusConflict, "invalid_transition")
	}
}

func TestCreateComment_AppendsCommentsOfEveryRoleInOrder(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	ticket := f.createTicket(f.partner, nil)

	var expectedComments []openapi.TicketComment
	for _, actor := range []testutil.Actor{f.partner, f.admin, f.employee} {
		commentID := uuid.New()
		f.postComment(actor, ticket.ID, testutil.JSON{"id": commentID}).RequireStatus(http.StatusCreated)
		expectedComments = append(expectedComments, openapi.TicketComment{
			ID: commentID, TicketID: ticket.ID, AuthorID: actor.User.ID, AuthorName: actor.User.DisplayName, Text: "Any news?", CreatedAt: testutil.StartTime,
		})
	}

	assert.Equal(t, expectedComments, f.getTicket(ticket.ID).Comments)
}

func TestCreateComment_AcceptsClosedTicket(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.postComment(f.partner, f.createTicketInStatus("closed").ID, nil).RequireStatus(http.StatusCreated)
}

func TestCreateComment_RefusesExistingID(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	body := testutil.JSON{"id": uuid.New()}
	f.postComment(f.employee, f.createTicket(f.employee, nil).ID, body).RequireStatus(http.StatusCreated)

	f.postComment(f.partner, f.createTicket(f.partner, nil).ID, body).RequireProblem(http.StatusConflict, "duplicate_id")
}
