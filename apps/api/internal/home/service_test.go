package home_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"loggia/api/internal/events"
	"loggia/api/internal/openapi"
	"loggia/api/internal/platform/convert"
	"loggia/api/internal/platform/database"
	"loggia/api/internal/testutil"
	"loggia/api/internal/tickets"
)

// fixture is a running server with one center and one user of each role.
type fixture struct {
	server                   *testutil.Server
	center                   testutil.Center
	admin, employee, partner testutil.Actor
}

func newFixture(t *testing.T) fixture {
	server := testutil.NewServer(t)
	center := server.CreateCenter()
	return fixture{server: server, center: center, admin: center.CreateAdmin(), employee: center.CreateEmployee(), partner: center.CreatePartner()}
}

func (f fixture) getHome(actor testutil.Actor) openapi.Home {
	return testutil.Decode[openapi.Home](actor.Get(f.center.BuildPath("/home")), http.StatusOK)
}

func (f fixture) listTicketNumbers(actor testutil.Actor) []int {
	return convert.MapSlice(f.getHome(actor).Tickets, func(ticket openapi.TicketSummary) int { return ticket.Number })
}

func (f fixture) insertTicket(number int, creator testutil.Actor, status tickets.Status) {
	f.server.InsertRecord(&tickets.Ticket{
		ID: uuid.New(), CenterID: f.center.ID, Number: number, PremisesID: &f.partner.Premises.ID, PartnerID: creator.User.PartnerID,
		Category: "other", Title: "Ticket", Priority: "normal", Status: status, PhotoKeys: []uuid.UUID{}, CreatedBy: creator.User.ID,
	})
}

func (f fixture) insertTask(title string, assigneeID *uuid.UUID, status tickets.TaskStatus, dueInDays int) {
	f.server.InsertRecord(&tickets.Task{
		ID: uuid.New(), CenterID: f.center.ID, Type: "operational", Title: title, AssigneeEmployeeID: assigneeID, Priority: "normal",
		DueDate: database.NewDate(testutil.StartTime).AddDays(dueInDays), Status: status, PhotoKeys: []uuid.UUID{}, CreatedBy: f.admin.User.ID,
	})
}

func (f fixture) insertSamples() {
	f.insertTicket(1, f.partner, tickets.StatusClosed)
	f.insertTicket(2, f.partner, tickets.StatusResolved)
	f.insertTicket(3, f.partner, tickets.StatusNew)
	f.insertTicket(4, f.employee, tickets.StatusAssigned)
	f.insertTicket(5, f.center.CreatePartner(), tickets.StatusNew)

	employeeID := &f.employee.Employee.ID
	f.insertTask("overdue", employeeID, tickets.TaskPending, -1)
	f.insertTask("due", employeeID, tickets.TaskPending, 0)
	f.insertTask("started", employeeID, tickets.TaskInProgress, 3)
	f.insertTask("later", employeeID, tickets.TaskPending, 1)
	f.insertTask("done", employeeID, tickets.TaskDone, -1)
	f.insertTask("unassigned", nil, tickets.TaskPending, -1)
}

func TestGetHome_CountsPerRole(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.insertSamples()

	assert.Equal(t, openapi.HomeCounts{OpenTickets: 3, NewTickets: 2, ResolvedTickets: 1, OverdueTasks: 2, UnassignedTasks: 1}, f.getHome(f.admin).Counts)
	assert.Equal(t, openapi.HomeCounts{OpenTickets: 3, NewTickets: 2, ResolvedTickets: 1, OverdueTasks: 1, TasksToday: 3}, f.getHome(f.employee).Counts)
	assert.Equal(t, openapi.HomeCounts{OpenTickets: 1, NewTickets: 1, ResolvedTickets: 1}, f.getHome(f.partner).Counts)
}

func TestGetHome_IncludesCountsOfOtherFeatures(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.employee.Post(f.center.BuildPath("/tickets"), testutil.JSON{"category": "other", "title": "Spill"}).RequireStatus(http.StatusCreated)

	assert.Equal(t, 1, f.getHome(f.admin).Counts.UnreadNotifications)
}

func TestGetHome_ListsTicketsPerRole(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.insertSamples()

	assert.Equal(t, []int{5, 3}, f.listTicketNumbers(f.admin))
	assert.Equal(t, []int{4}, f.listTicketNumbers(f.employee))
	assert.Equal(t, []int{3, 2}, f.listTicketNumbers(f.partner))
}

func TestGetHome_ListsOnlyOwnTasksForToday(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.insertSamples()

	actualTitles := convert.MapSlice(f.getHome(f.employee).Tasks, func(task openapi.Task) string { return task.Title })

	assert.Equal(t, []string{"overdue", "due", "started"}, actualTitles)
	assert.Empty(t, f.getHome(f.admin).Tasks)
	assert.Empty(t, f.getHome(f.partner).Tasks)
}

func TestGetHome_LimitsEachList(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	for number := 1; number <= 21; number++ {
		startAt := testutil.StartTime.AddDate(0, 0, number)
		f.insertTicket(number, f.partner, tickets.StatusNew)
		f.insertTask("due", &f.admin.Employee.ID, tickets.TaskPending, 0)
		f.server.InsertRecord(&events.Event{CenterID: f.center.ID, Title: fmt.Sprint(number), StartAt: startAt, EndAt: startAt.Add(time.Hour), Published: true})
	}

	home := f.getHome(f.admin)

	assert.Len(t, home.Tickets, 5)
	assert.Len(t, home.Tasks, 20)
	assert.Equal(t, []string{"1", "2", "3"}, convert.MapSlice(home.Events, func(event openapi.Event) string { return event.Title }))
}

func TestGetHome_ReportsSetupUntilEveryStepIsDone(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.center = f.server.CreateCenter()
	admin := f.center.CreateAdmin()
	assert.Equal(t, &openapi.SetupProgress{}, f.getHome(admin).Setup)

	f.center.CreatePremises(nil)
	assert.Equal(t, &openapi.SetupProgress{HasPremises: true}, f.getHome(admin).Setup)

	f.center.CreatePartner()
	assert.Equal(t, &openapi.SetupProgress{HasPremises: true, HasPartner: true}, f.getHome(admin).Setup)

	f.center.CreateEmployee()
	assert.Nil(t, f.getHome(admin).Setup)
}

func TestGetHome_OmitsSetupForEmployee(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.center = f.server.CreateCenter()

	assert.Nil(t, f.getHome(f.center.CreateEmployee()).Setup)
}
