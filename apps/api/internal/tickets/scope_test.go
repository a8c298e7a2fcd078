package tickets_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"loggia/api/internal/openapi"
	"loggia/api/internal/testutil"
)

func requireNotFound(t *testing.T, responses ...testutil.Response) {
	t.Helper()
	for _, response := range responses {
		response.RequireProblem(http.StatusNotFound, "not_found")
	}
}

// requireHidden checks every route to a ticket with a photo, for a partner who has no tickets.
func (f fixture) requireHidden(ticket openapi.Ticket, partner testutil.Actor) {
	f.t.Helper()
	requireNotFound(f.t,
		partner.Get(f.center.BuildPath("/tickets/%s", ticket.ID)),
		partner.DownloadFile(ticket.PhotoKeys[0]),
		f.postComment(partner, ticket.ID, nil),
		f.postAction(partner, ticket.ID, "close"),
		f.postAction(partner, ticket.ID, "reopen"),
	)
	for _, query := range []string{
		"", "category=maintenance", "premisesId=" + ticket.PremisesID.String(),
		"q=leak", "q=" + *ticket.UnitCode, fmt.Sprintf("q=%d", ticket.Number),
	} {
		assert.Empty(f.t, f.listNumbers(partner, query), query)
		assert.Empty(f.t, f.listNumbers(partner, "status=open&"+query), query)
		assert.Zero(f.t, f.countTickets(partner, query), query)
	}
}

func TestScope_HidesTicketOfAnotherPartner(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	ticket := f.createTicket(f.partner, testutil.JSON{"photoKeys": f.partner.UploadPhotos(1)})

	f.requireHidden(ticket, f.center.CreatePartner())
}

func TestScope_HidesInternalTicketFromOccupant(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	ticket := f.createTicket(f.employee, testutil.JSON{"premisesId": f.partner.Premises.ID, "photoKeys": f.employee.UploadPhotos(1)})

	f.requireHidden(ticket, f.partner)
}

func TestScope_HidesTicketOfPreviousTenant(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	ticket, nextTenant := f.createTicket(f.partner, testutil.JSON{"photoKeys": f.partner.UploadPhotos(1)}), f.center.CreatePartner()

	f.server.UpdateColumn(&f.partner.Premises, "partner_id", nextTenant.Partner.ID)

	f.requireHidden(ticket, nextTenant)
}

func TestScope_SharesTicketBetweenUsersOfOnePartner(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	ticket := f.createTicket(f.partner, testutil.JSON{"photoKeys": f.partner.UploadPhotos(1)})

	secondUser := f.center.CreatePartnerUser(f.partner)

	assert.Equal(t, []int{ticket.Number}, f.listNumbers(secondUser, ""))
	secondUser.DownloadFile(ticket.PhotoKeys[0]).RequireStatus(http.StatusOK)
}

func TestScope_HidesTaskNotesAndPhotosFromPartner(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	ticket := f.createTicketInStatus("assigned")

	task := f.updateTask(*ticket.TaskID, testutil.JSON{"status": "done", "notes": "Caused by the tenant", "photoKeys": f.employee.UploadPhotos(1)})

	response := f.partner.Get(f.center.BuildPath("/tickets/%s", ticket.ID))
	response.RequireStatus(http.StatusOK)
	assert.NotContains(t, string(response.Body), task.Notes)
	requireNotFound(t, f.partner.DownloadFile(task.PhotoKeys[0]))
}

func TestScope_RefusesIDsOfAnotherCenter(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	other := f.createCenter()
	ticket := other.createTicket(other.partner, testutil.JSON{"photoKeys": other.partner.UploadPhotos(1)})
	task := other.updateTask(other.createTask(nil).ID, testutil.JSON{"photoKeys": other.employee.UploadPhotos(1)})

	requireNotFound(t,
		f.admin.Get(other.center.BuildPath("/tickets/%s", ticket.ID)),
		f.admin.Get(f.center.BuildPath("/tickets/%s", ticket.ID)),
		f.admin.DownloadFile(ticket.PhotoKeys[0]),
		f.postTicket(f.admin, testutil.JSON{"premisesId": other.partner.Premises.ID}),
		f.patchTicket(ticket.ID, nil),
		f.postComment(f.admin, ticket.ID, nil),
		f.postAction(f.admin, ticket.ID, "reject"),
		f.postTask(f.admin, testutil.JSON{"ticketId": ticket.ID}),
		f.postTask(f.admin, testutil.JSON{"assigneeEmployeeId": other.employee.Employee.ID}),
		f.patchTask(f.createTask(nil).ID, testutil.JSON{"assigneeEmployeeId": other.employee.Employee.ID}),
		f.admin.Get(f.center.BuildPath("/tasks/%s", task.ID)),
		f.admin.DownloadFile(task.PhotoKeys[0]),
		f.patchTask(task.ID, nil),
		f.postTaskUpdate(f.admin, task.ID, testutil.JSON{"status": "done"}),
		f.cancelTask(task.ID),
	)
}

func TestScope_OmitsAnotherCenterFromLists(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.createCenter().createTicketInStatus("assigned")

	assert.Empty(t, f.listNumbers(f.admin, "q=1"))
	assert.Zero(t, f.countTickets(f.admin, ""))
	assert.Empty(t, f.listTaskTitles(""))
}

func TestCreateTicket_RefusesPremisesThatPartnerDoesNotOccupy(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	requireNotFound(t,
		f.postTicket(f.partner, testutil.JSON{"premisesId": f.center.CreatePartner().Premises.ID}),
		f.postTicket(f.partner, testutil.JSON{"premisesId": f.center.CreatePremises(nil).ID}),
	)
}

func TestPhotoKeys_MustBeOwnUploads(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	body := testutil.JSON{"photoKeys": f.admin.UploadPhotos(1)}

	requireNotFound(t, f.postTicket(f.partner, body), f.postTaskUpdate(f.employee, f.createTask(nil).ID, body))
}

func TestRoles_RefuseOperationsOfOtherRoles(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	ticket := f.createTicketInStatus("assigned")
	taskPath := f.center.BuildPath("/tasks/%s", ticket.TaskID)

	for _, response := range []testutil.Response{
		f.partner.Get(f.center.BuildPath("/tasks")),
		f.partner.Get(f.center.BuildPath("/task-counts")),
		f.partner.Get(taskPath),
		f.postTaskUpdate(f.partner, *ticket.TaskID, testutil.JSON{"status": "done"}),
		f.postAction(f.partner, ticket.ID, "reject"),
		f.postAction(f.employee, ticket.ID, "reject"),
		f.postAction(f.employee, ticket.ID, "close"),
		f.postAction(f.employee, ticket.ID, "reopen"),
		f.postTask(f.employee, nil),
		f.employee.Patch(taskPath, testutil.JSON{"version": 1}),
		f.employee.Post(taskPath+"/cancel", nil),
	} {
		response.RequireProblem(http.StatusForbidden, "forbidden")
	}
}
