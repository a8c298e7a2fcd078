package tickets_test

import (
	"math/rand/v2"
	"net/http"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"

	"loggia/api/internal/openapi"
	"loggia/api/internal/testutil"
)

func TestRace_TwoAdministratorsConvertingCreateOneTask(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	ticket, secondAdmin := f.createTicket(f.partner, nil), f.center.CreateAdmin()

	lock := f.server.LockRow("tickets", ticket.ID)
	for _, admin := range []testutil.Actor{f.admin, secondAdmin} {
		lock.EnqueueRequest(func() testutil.Response { return f.postTask(admin, testutil.JSON{"ticketId": ticket.ID}) })
	}
	responses := lock.Release()

	assert.Equal(t, map[int]int{http.StatusCreated: 1, http.StatusConflict: 1}, testutil.CountStatuses(responses))
	assert.Len(t, f.listTaskTitles(""), 1)
	assert.Equal(t, []string{"created", "assigned"}, listActions(f.getTicket(ticket.ID)))
}

func TestRace_ParallelTicketsGetConsecutiveNumbers(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	testutil.SendConcurrently(10, func(int) testutil.Response { return f.postTicket(f.partner, nil) })

	assert.Equal(t, []int{10, 9, 8, 7, 6, 5, 4, 3, 2, 1}, f.listNumbers(f.admin, ""))
}

func TestRace_TaskUpdateBehindRejectionSeesCancelledTask(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	ticket := f.createTicketInStatus("in_progress")

	lock := f.server.LockRow("tickets", ticket.ID)
	lock.EnqueueRequest(func() testutil.Response { return f.postAction(f.admin, ticket.ID, "reject") })
	lock.EnqueueRequest(func() testutil.Response {
		return f.postTaskUpdate(f.employee, *ticket.TaskID, testutil.JSON{"status": "done"})
	})
	responses := lock.Release()

	responses[0].RequireStatus(http.StatusOK)
	responses[1].RequireProblem(http.StatusConflict, "invalid_transition")
}

// buildCompetingWrites returns one write of each kind on an assigned ticket and its task.
func (f fixture) buildCompetingWrites(ticket openapi.Ticket) []func() testutil.Response {
	taskID := *ticket.TaskID
	return []func() testutil.Response{
		func() testutil.Response { return f.postTicket(f.partner, nil) },
		func() testutil.Response { return f.postTask(f.admin, testutil.JSON{"ticketId": ticket.ID}) },
		func() testutil.Response { return f.postAction(f.admin, ticket.ID, "reject") },
		func() testutil.Response { return f.postAction(f.partner, ticket.ID, "reopen") },
		func() testutil.Response { return f.patchTicket(ticket.ID, testutil.JSON{"category": "cleaning"}) },
		func() testutil.Response { return f.cancelTask(taskID) },
		func() testutil.Response {
			return f.patchTask(taskID, testutil.JSON{"assigneeEmployeeId": f.admin.Employee.ID})
		},
		func() testutil.Response {
			return f.postTaskUpdate(f.admin, taskID, testutil.JSON{"status": "in_progress"})
		},
		func() testutil.Response { return f.postTaskUpdate(f.admin, taskID, testutil.JSON{"status": "done"}) },
	}
}

func TestRace_MixedWritesKeepInvariantsWithoutDeadlock(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.admin.Client = f.admin.WithServer(f.server.StartSecondInstance())
	random := rand.New(rand.NewPCG(1, 2))
	for range 6 {
		operations := []func(){func() { f.releaseUserWork(f.employee) }, func() { f.releaseUserWork(f.admin) }}
		for range 3 {
			for _, send := range f.buildCompetingWrites(f.createTicketInStatus("assigned")) {
				operations = append(operations, func() {
					assert.Contains(t, []int{http.StatusOK, http.StatusCreated, http.StatusConflict}, send().Status)
				})
			}
		}

		// Omitting a third of the operations varies the final statuses.
		var group sync.WaitGroup
		for _, index := range random.Perm(len(operations))[len(operations)/3:] {
			group.Go(operations[index])
		}
		group.Wait()
	}

	assert.Zero(t, f.server.CountRows("tickets", `
		(SELECT tasks.status FROM tasks WHERE ticket_id = tickets.id AND tasks.status IN ('pending', 'in_progress'))
		IS DISTINCT FROM CASE status WHEN 'assigned' THEN 'pending' WHEN 'in_progress' THEN 'in_progress' END`),
		"tickets whose status differs from that of their open task")
	assert.Equal(t, f.countTickets(f.admin, "q=leak"), f.countTickets(f.admin, ""), "counted rows and stored counts")
}
