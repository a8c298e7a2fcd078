package tickets_test

import (
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"loggia/api/internal/openapi"
	"loggia/api/internal/tickets"
)

const sevenDays = 7 * 24 * time.Hour

func TestAutoClose_ClosesTicketSevenDaysAfterResolution(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	ticket := f.createTicketInStatus("resolved")
	f.server.Clock.Advance(sevenDays)

	f.server.RunJob(tickets.AutoCloseJob)

	ticket = f.getTicket(ticket.ID)
	assert.Equal(t, openapi.TicketStatusClosed, ticket.Status)
	assert.Equal(t, openapi.TimelineActionClosed, getLastEntry(ticket).Action)
	assert.Nil(t, getLastEntry(ticket).ActorName)
	assert.Contains(t, f.partner.ListNotificationTitles(), "Ticket #1 was closed")
}

func TestAutoClose_KeepsTicketJustBeforeSevenDays(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	ticket := f.createTicketInStatus("resolved")
	f.server.Clock.Advance(sevenDays - time.Microsecond)

	f.server.RunJob(tickets.AutoCloseJob)

	assert.Equal(t, ticket, f.getTicket(ticket.ID))
}

func TestAutoClose_KeepsReopenedTicket(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	ticket := f.createTicketInStatus("resolved")
	f.postAction(f.partner, ticket.ID, "reopen").RequireStatus(http.StatusOK)
	f.server.Clock.Advance(sevenDays)

	f.server.RunJob(tickets.AutoCloseJob)

	assert.Equal(t, openapi.TicketStatusNew, f.getTicket(ticket.ID).Status)
}

func TestAutoClose_ConcurrentRunsCloseSeveralBatchesOnce(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	require.NoError(t, f.server.DB.Exec(`
		INSERT INTO tickets (center_id, number, category, title, priority, status, created_by, resolved_at)
		SELECT ?, generate_series(1, 250), 'other', 'Resolved', 'low', 'resolved', ?, ?`,
		f.center.ID, f.employee.User.ID, f.server.Clock.Now().Add(-sevenDays)).Error)

	var group sync.WaitGroup
	for range 2 {
		group.Go(func() { f.server.RunJob(tickets.AutoCloseJob) })
	}
	group.Wait()

	assert.Equal(t, openapi.TicketCounts{Closed: 250}, f.countTickets(f.admin, ""))
	assert.Equal(t, 250, f.server.CountRows("ticket_timeline_entries", "action = 'closed'"))
}
