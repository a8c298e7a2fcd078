package tickets_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"loggia/api/internal/openapi"
	"loggia/api/internal/testutil"
)

func TestReleaseUserWork_UnassignsOpenTasksInEveryCenter(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	other := f.createCenter()
	other.employee = other.center.AddStaffMember(f.employee)
	f.createTicketInStatus("in_progress")
	other.createTask(nil)

	f.releaseUserWork(f.employee)

	expected := openapi.TaskCounts{Open: 1, Pending: 1, Unassigned: 1}
	assert.Equal(t, expected, f.countTasks(""))
	assert.Equal(t, expected, other.countTasks(""))
}

func TestReleaseUserWork_ReturnsTicketToAssigned(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	ticket := f.createTicketInStatus("in_progress")

	f.releaseUserWork(f.employee)

	ticket = f.getTicket(ticket.ID)
	assert.Equal(t, openapi.TicketStatusAssigned, ticket.Status)
	assert.Equal(t, openapi.TimelineActionUnassigned, getLastEntry(ticket).Action)
}

func TestReleaseUserWork_KeepsDoneTasksAndTasksOfOthers(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.createTicketInStatus("resolved")
	f.createTask(testutil.JSON{"assigneeEmployeeId": f.admin.Employee.ID})
	expected := f.listTasks("")

	f.releaseUserWork(f.employee)
	f.releaseUserWork(f.partner)

	assert.Equal(t, expected, f.listTasks(""))
}

func TestCountOpenTasks_OmitsFinishedTasks(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	for _, status := range []string{"assigned", "in_progress", "resolved"} {
		f.createTicketInStatus(status)
	}

	counts, err := f.newService().CountOpenTasks(t.Context(), f.server.DB, []uuid.UUID{f.employee.Employee.ID, f.admin.Employee.ID})

	require.NoError(t, err)
	assert.Equal(t, map[uuid.UUID]int{f.employee.Employee.ID: 2}, counts)
}
