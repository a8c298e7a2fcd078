package tickets_test

import (
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"loggia/api/internal/openapi"
	"loggia/api/internal/platform/convert"
	"loggia/api/internal/testutil"
)

func TestCreateTask_AssignsTicketAndShowsTaskToAssignee(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	ticket := f.createTicket(f.partner, nil)

	task := f.createTask(testutil.JSON{"ticketId": ticket.ID})

	ticket = f.getTicket(ticket.ID)
	assert.Equal(t, openapi.TicketStatusAssigned, ticket.Status)
	assert.Equal(t, &task.ID, ticket.TaskID)
	assert.Equal(t, f.employee.Employee.FullName, getLastEntry(ticket).Detail)
	assert.Equal(t, []openapi.Task{task}, f.listTasks("mine=true").Items)
}

func TestCreateTaskUpdate_StartMovesTicketToInProgress(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	ticket := f.createTicketInStatus("assigned")

	f.updateTask(*ticket.TaskID, testutil.JSON{"status": "in_progress"})

	assert.Equal(t, openapi.TicketStatusInProgress, f.getTicket(ticket.ID).Status)
}

func TestCreateTaskUpdate_DoneResolvesTicket(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	for _, status := range []string{"assigned", "in_progress"} {
		ticket := f.createTicketInStatus(status)
		f.server.Clock.Advance(time.Hour)

		task := f.updateTask(*ticket.TaskID, testutil.JSON{"status": "done"})

		ticket = f.getTicket(ticket.ID)
		assert.Equal(t, openapi.TicketStatusResolved, ticket.Status, status)
		assert.Equal(t, new(f.server.Clock.Now()), ticket.ResolvedAt, status)
		assert.Equal(t, ticket.ResolvedAt, task.CompletedAt, status)
	}
}

func TestCancelTask_ReturnsTicketToNew(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	for _, status := range []string{"assigned", "in_progress"} {
		ticket := f.createTicketInStatus(status)

		f.cancelTask(*ticket.TaskID).RequireStatus(http.StatusOK)

		ticket = f.getTicket(ticket.ID)
		assert.Equal(t, openapi.TicketStatusNew, ticket.Status, status)
		assert.Equal(t, openapi.TimelineActionTaskCancelled, getLastEntry(ticket).Action, status)
		assert.Nil(t, ticket.TaskID, status)
	}
}

func TestUpdateTask_RemovingAssigneeReturnsTicketToAssigned(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	ticket := f.createTicketInStatus("in_progress")

	f.patchTask(*ticket.TaskID, testutil.JSON{"assigneeEmployeeId": nil}).RequireStatus(http.StatusOK)

	ticket = f.getTicket(ticket.ID)
	assert.Equal(t, openapi.TicketStatusAssigned, ticket.Status)
	assert.Equal(t, openapi.TimelineActionUnassigned, getLastEntry(ticket).Action)
	assert.Equal(t, openapi.TaskStatusPending, f.getTask(*ticket.TaskID).Status)
}

func TestUpdateTask_ReassignmentKeepsStatusAndNamesAssignee(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	ticket, nextAssignee := f.createTicketInStatus("in_progress"), f.center.CreateEmployee().Employee

	f.patchTask(*ticket.TaskID, testutil.JSON{"assigneeEmployeeId": nextAssignee.ID}).RequireStatus(http.StatusOK)

	ticket = f.getTicket(ticket.ID)
	assert.Equal(t, openapi.TicketStatusInProgress, ticket.Status)
	assert.Equal(t, openapi.TimelineActionReassigned, getLastEntry(ticket).Action)
	assert.Equal(t, nextAssignee.FullName, getLastEntry(ticket).Detail)
}

func TestUpdateTask_UnchangedAssigneeLeavesTicketUnchanged(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	ticket := f.createTicketInStatus("in_progress")

	f.patchTask(*ticket.TaskID, testutil.JSON{"title": "Seal the pipe", "assigneeEmployeeId": f.employee.Employee.ID}).RequireStatus(http.StatusOK)

	assert.Equal(t, ticket, f.getTicket(ticket.ID))
}

func TestRejectTicket_RecordsReasonForEveryOpenStatus(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	for _, status := range []string{"new", "assigned", "in_progress"} {
		ticket := testutil.Decode[openapi.Ticket](f.postAction(f.admin, f.createTicketInStatus(status).ID, "reject"), http.StatusOK)

		assert.Equal(t, openapi.TicketStatusRejected, ticket.Status, status)
		assert.Equal(t, "Some reason", getLastEntry(ticket).Detail, status)
	}
}

func TestRejectTicket_CancelsOpenTask(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	ticket := f.createTicketInStatus("in_progress")

	f.postAction(f.admin, ticket.ID, "reject").RequireStatus(http.StatusOK)

	assert.Equal(t, openapi.TaskStatusCancelled, f.getTask(*ticket.TaskID).Status)
}

func TestRejectAndReopen_RequireReason(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	for action, status := range map[string]string{"reject": "new", "reopen": "resolved"} {
		path := f.center.BuildPath("/tickets/%s/%s", f.createTicketInStatus(status).ID, action)

		f.admin.Post(path, testutil.JSON{"reason": "  "}).RequireFieldError("reason")
	}
}

func TestReopenTicket_ReturnsTicketToNew(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	for _, actor := range []testutil.Actor{f.partner, f.admin} {
		ticket := testutil.Decode[openapi.Ticket](f.postAction(actor, f.createTicketInStatus("resolved").ID, "reopen"), http.StatusOK)

		assert.Equal(t, openapi.TicketStatusNew, ticket.Status)
		assert.Equal(t, "Some reason", getLastEntry(ticket).Detail)
		assert.Nil(t, ticket.TaskID)
		assert.Nil(t, ticket.ResolvedAt)
	}
}

func TestCreateTask_ConvertsReopenedTicketAgain(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	ticket := f.createTicketInStatus("resolved")
	f.postAction(f.partner, ticket.ID, "reopen").RequireStatus(http.StatusOK)

	secondTask := f.createTask(testutil.JSON{"ticketId": ticket.ID})

	assert.Equal(t, &secondTask.ID, f.getTicket(ticket.ID).TaskID)
}

func TestCloseTicket_KeepsTaskAndResolutionTime(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	for _, actor := range []testutil.Actor{f.partner, f.admin} {
		resolved := f.createTicketInStatus("resolved")
		f.server.Clock.Advance(time.Hour)

		closed := testutil.Decode[openapi.Ticket](f.postAction(actor, resolved.ID, "close"), http.StatusOK)

		assert.Equal(t, openapi.TicketStatusClosed, closed.Status)
		assert.Equal(t, resolved.TaskID, closed.TaskID)
		assert.Equal(t, resolved.ResolvedAt, closed.ResolvedAt)
	}
}

func TestTimeline_ListsActionsAndActorsInOrder(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	ticket := f.createTicketInStatus("closed")

	assert.Equal(t, []string{"created", "assigned", "started", "resolved", "closed"}, listActions(ticket))
	expectedNames := convert.MapSlice([]testutil.Actor{f.partner, f.admin, f.employee, f.employee, f.partner},
		func(actor testutil.Actor) string { return actor.User.DisplayName })
	assert.Equal(t, expectedNames, convert.MapSlice(ticket.Timeline, func(entry openapi.TimelineEntry) string { return *entry.ActorName }))
}

func TestUnlistedTicketTransitions_ReturnConflictAndChangeNothing(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	allowedStatusesByAction := map[string][]string{
		"reject": {"new", "assigned", "in_progress"},
		"reopen": {"resolved"},
		"close":  {"resolved"},
	}
	for _, status := range allStatuses {
		ticket := f.createTicketInStatus(status)
		for action, allowedStatuses := range allowedStatusesByAction {
			if !slices.Contains(allowedStatuses, status) {
				f.postAction(f.admin, ticket.ID, action).RequireProblem(http.StatusConflict, "invalid_transition")
			}
		}
		if status != "new" {
			f.postTask(f.admin, testutil.JSON{"ticketId": ticket.ID}).RequireProblem(http.StatusConflict, "invalid_transition")
		}
		require.Equal(t, ticket, f.getTicket(ticket.ID))
	}
}

func TestUnlistedTaskTransitions_ReturnConflict(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	startedID, doneID, cancelledID := *f.createTicketInStatus("in_progress").TaskID, *f.createTicketInStatus("resolved").TaskID, f.createTask(nil).ID
	f.cancelTask(cancelledID).RequireStatus(http.StatusOK)

	for _, response := range []testutil.Response{
		f.postTaskUpdate(f.employee, startedID, testutil.JSON{"status": "in_progress"}),
		f.postTaskUpdate(f.employee, doneID, testutil.JSON{"status": "in_progress"}),
		f.postTaskUpdate(f.employee, doneID, testutil.JSON{"status": "done"}),
		f.postTaskUpdate(f.employee, cancelledID, testutil.JSON{"status": "in_progress"}),
		f.postTaskUpdate(f.employee, cancelledID, testutil.JSON{"status": "done"}),
		f.patchTask(doneID, testutil.JSON{"assigneeEmployeeId": nil}),
		f.patchTask(cancelledID, testutil.JSON{"assigneeEmployeeId": nil}),
		f.cancelTask(doneID),
		f.cancelTask(cancelledID),
	} {
		response.RequireProblem(http.StatusConflict, "invalid_transition")
	}
}
