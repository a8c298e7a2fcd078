package tickets_test

import (
	"maps"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"loggia/api/internal/employees"
	"loggia/api/internal/notifications"
	"loggia/api/internal/openapi"
	"loggia/api/internal/platform/convert"
	"loggia/api/internal/platform/jobs"
	"loggia/api/internal/platform/mail"
	"loggia/api/internal/platform/realtime"
	"loggia/api/internal/testutil"
	"loggia/api/internal/tickets"
)

// The center's dates around testutil.StartTime.
const (
	yesterday = "2027-02-28"
	today     = "2027-03-01"
	tomorrow  = "2027-03-02"
)

var allStatuses = []string{"new", "assigned", "in_progress", "resolved", "closed", "rejected"}

// fixture is a running server with one center and one user of each role.
type fixture struct {
	t                        *testing.T
	server                   *testutil.Server
	center                   testutil.Center
	admin, employee, partner testutil.Actor
}

func newFixture(t *testing.T) fixture {
	return fixture{t: t, server: testutil.NewServer(t)}.createCenter()
}

// createCenter returns a fixture for another center on the same server.
func (f fixture) createCenter() fixture {
	f.center = f.server.CreateCenter()
	f.admin, f.employee, f.partner = f.center.CreateAdmin(), f.center.CreateEmployee(), f.center.CreatePartner()
	return f
}

// newService returns a service on the server's database, for the methods that have no route.
func (f fixture) newService() *tickets.Service {
	deps := f.server.Dependencies
	runner := jobs.NewRunner(deps.Redis, deps.RedisNamespace, deps.Logger)
	hub := realtime.NewHub(deps.Redis, deps.RedisNamespace, deps.Clock, deps.Logger)
	outbox := mail.NewOutbox(deps.DB, deps.Clock, runner, deps.MailSender, deps.Logger)
	return tickets.NewService(deps.DB, deps.Clock, runner, notifications.NewService(deps.DB, deps.Clock, hub, outbox, deps.Config.PublicURL))
}

// releaseUserWork deactivates actor only within its transaction, so that actor can be assigned again.
func (f fixture) releaseUserWork(actor testutil.Actor) {
	require.NoError(f.t, f.server.DB.Transaction(func(tx *gorm.DB) error {
		require.NoError(f.t, employees.StaffRecords{}.SetActive(tx, actor.User.ID, false))
		require.NoError(f.t, f.newService().ReleaseUserWork(f.t.Context(), tx, actor.User.ID))
		return employees.StaffRecords{}.SetActive(tx, actor.User.ID, true)
	}))
}

func mergeJSON(defaults, overrides testutil.JSON) testutil.JSON {
	maps.Copy(defaults, overrides)
	return defaults
}

// postTicket sends a maintenance ticket, for the actor's premises if there are any, changed by overrides.
func (f fixture) postTicket(actor testutil.Actor, overrides testutil.JSON) testutil.Response {
	body := testutil.JSON{"category": "maintenance", "title": "Water leak"}
	if actor.User.PartnerID != nil {
		body["premisesId"] = actor.Premises.ID
	}
	return actor.Post(f.center.BuildPath("/tickets"), mergeJSON(body, overrides))
}

func (f fixture) createTicket(actor testutil.Actor, overrides testutil.JSON) openapi.Ticket {
	return testutil.Decode[openapi.Ticket](f.postTicket(actor, overrides), http.StatusCreated)
}

// createTicketInStatus moves a new ticket of f.partner to status, through a task of f.employee if needed.
func (f fixture) createTicketInStatus(status string) openapi.Ticket {
	var ticket openapi.Ticket
	switch status {
	case "new":
		return f.createTicket(f.partner, nil)
	case "assigned":
		ticket = f.createTicketInStatus("new")
		f.createTask(testutil.JSON{"ticketId": ticket.ID})
	case "in_progress":
		ticket = f.createTicketInStatus("assigned")
		f.updateTask(*ticket.TaskID, testutil.JSON{"status": "in_progress"})
	case "resolved":
		ticket = f.createTicketInStatus("in_progress")
		f.updateTask(*ticket.TaskID, testutil.JSON{"status": "done"})
	case "closed":
		ticket = f.createTicketInStatus("resolved")
		f.postAction(f.partner, ticket.ID, "close").RequireStatus(http.StatusOK)
	case "rejected":
		ticket = f.createTicketInStatus("new")
		f.postAction(f.admin, ticket.ID, "reject").RequireStatus(http.StatusOK)
	}
	return f.getTicket(ticket.ID)
}

// postAction sends "reject", "reopen" or "close", with the reason "Some reason".
func (f fixture) postAction(actor testutil.Actor, ticketID uuid.UUID, action string) testutil.Response {
	return actor.Post(f.center.BuildPath("/tickets/%s/%s", ticketID, action), testutil.JSON{"reason": "Some reason"})
}

func (f fixture) postComment(actor testutil.Actor, ticketID uuid.UUID, overrides testutil.JSON) testutil.Response {
	return actor.Post(f.center.BuildPath("/tickets/%s/comments", ticketID), mergeJSON(testutil.JSON{"text": "Any news?"}, overrides))
}

func (f fixture) patchTicket(ticketID uuid.UUID, changes testutil.JSON) testutil.Response {
	return f.admin.Patch(f.center.BuildPath("/tickets/%s", ticketID), mergeJSON(testutil.JSON{"version": 1}, changes))
}

func (f fixture) getTicket(ticketID uuid.UUID) openapi.Ticket {
	return testutil.Decode[openapi.Ticket](f.admin.Get(f.center.BuildPath("/tickets/%s", ticketID)), http.StatusOK)
}

func (f fixture) listTickets(actor testutil.Actor, query string) openapi.TicketPage {
	return testutil.Decode[openapi.TicketPage](actor.Get(f.center.BuildPath("/tickets?%s", query)), http.StatusOK)
}

func (f fixture) listNumbers(actor testutil.Actor, query string) []int {
	return convert.MapSlice(f.listTickets(actor, query).Items, func(ticket openapi.TicketSummary) int { return ticket.Number })
}

func (f fixture) countTickets(actor testutil.Actor, query string) openapi.TicketCounts {
	return testutil.Decode[openapi.TicketCounts](actor.Get(f.center.BuildPath("/ticket-counts?%s", query)), http.StatusOK)
}

// postTask sends a task for f.employee that is due tomorrow, changed by overrides.
func (f fixture) postTask(actor testutil.Actor, overrides testutil.JSON) testutil.Response {
	body := testutil.JSON{"type": "operational", "title": "Fix the leak", "dueDate": tomorrow, "assigneeEmployeeId": f.employee.Employee.ID}
	return actor.Post(f.center.BuildPath("/tasks"), mergeJSON(body, overrides))
}

func (f fixture) createTask(overrides testutil.JSON) openapi.Task {
	return testutil.Decode[openapi.Task](f.postTask(f.admin, overrides), http.StatusCreated)
}

func (f fixture) postTaskUpdate(actor testutil.Actor, taskID uuid.UUID, body testutil.JSON) testutil.Response {
	return actor.Post(f.center.BuildPath("/tasks/%s/updates", taskID), body)
}

func (f fixture) updateTask(taskID uuid.UUID, body testutil.JSON) openapi.Task {
	return testutil.Decode[openapi.Task](f.postTaskUpdate(f.employee, taskID, body), http.StatusOK)
}

func (f fixture) patchTask(taskID uuid.UUID, changes testutil.JSON) testutil.Response {
	return f.admin.Patch(f.center.BuildPath("/tasks/%s", taskID), mergeJSON(testutil.JSON{"version": 1}, changes))
}

func (f fixture) cancelTask(taskID uuid.UUID) testutil.Response {
	return f.admin.Post(f.center.BuildPath("/tasks/%s/cancel", taskID), nil)
}

func (f fixture) getTask(taskID uuid.UUID) openapi.Task {
	return testutil.Decode[openapi.Task](f.employee.Get(f.center.BuildPath("/tasks/%s", taskID)), http.StatusOK)
}

func (f fixture) listTasks(query string) openapi.TaskPage {
	return testutil.Decode[openapi.TaskPage](f.employee.Get(f.center.BuildPath("/tasks?%s", query)), http.StatusOK)
}

func (f fixture) listTaskTitles(query string) []string {
	return convert.MapSlice(f.listTasks(query).Items, func(task openapi.Task) string { return task.Title })
}

func listActions(ticket openapi.Ticket) []string {
	return convert.MapSlice(ticket.Timeline, func(entry openapi.TimelineEntry) string { return string(entry.Action) })
}

func getLastEntry(ticket openapi.Ticket) openapi.TimelineEntry {
	return ticket.Timeline[len(ticket.Timeline)-1]
}

// addIdempotencyKey returns a copy of actor whose requests all carry one new key.
func addIdempotencyKey(actor testutil.Actor) testutil.Actor {
	actor.Client = actor.WithIdempotencyKey(uuid.New())
	return actor
}
