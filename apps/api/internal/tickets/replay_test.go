package tickets_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"loggia/api/internal/openapi"
	"loggia/api/internal/testutil"
)

func TestReplay_ReturnsSameTicketThreeDaysLaterUnderNewToken(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	partner, body := addIdempotencyKey(f.partner), testutil.JSON{"id": uuid.New(), "photoKeys": f.partner.UploadPhotos(2)}
	original := f.createTicket(partner, body)
	f.server.Clock.Advance(72 * time.Hour)

	replayed := f.createTicket(partner, body)

	assert.Equal(t, original, replayed)
	assert.Len(t, replayed.PhotoKeys, 2)
	assert.Len(t, replayed.Timeline, 1)
	assert.Equal(t, []int{1}, f.listNumbers(f.admin, ""))
}

func TestReplay_TwentyParallelRequestsCreateOneTicket(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	partner := addIdempotencyKey(f.partner)

	responses := testutil.SendConcurrently(20, func(int) testutil.Response { return f.postTicket(partner, nil) })

	for _, response := range responses {
		response.RequireStatus(http.StatusCreated)
		assert.JSONEq(t, string(responses[0].Body), string(response.Body))
	}
	assert.Equal(t, []int{1}, f.listNumbers(f.admin, ""))
}

func TestReplay_RefusesKeyWithOtherFieldsOrOperation(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	partner := addIdempotencyKey(f.partner)
	ticket := f.createTicket(partner, nil)

	f.postTicket(partner, testutil.JSON{"title": "Broken window"}).RequireProblem(http.StatusConflict, "idempotency_conflict")
	f.postComment(partner, ticket.ID, nil).RequireProblem(http.StatusConflict, "idempotency_conflict")
}

func TestReplay_KeepsKeysOfUsersSeparate(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	key := uuid.New()
	f.admin.Client, f.employee.Client = f.admin.WithIdempotencyKey(key), f.employee.WithIdempotencyKey(key)

	assert.NotEqual(t, f.createTicket(f.admin, nil).ID, f.createTicket(f.employee, nil).ID)
}

func TestReplay_FreesKeyOfRefusedRequest(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	partner := addIdempotencyKey(f.partner)
	requireNotFound(t, f.postTicket(partner, testutil.JSON{"premisesId": uuid.New()}))

	f.postTicket(partner, nil).RequireStatus(http.StatusCreated)
}

func TestReplay_AppliesCurrentScope(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	ticketSender, commentSender := addIdempotencyKey(f.partner), addIdempotencyKey(f.partner)
	ticket := f.createTicket(ticketSender, nil)
	f.postComment(commentSender, ticket.ID, nil).RequireStatus(http.StatusCreated)

	f.server.UpdateColumn(&f.partner.User, "partner_id", f.center.CreatePartner().Partner.ID)

	requireNotFound(t, f.postTicket(ticketSender, nil), f.postComment(commentSender, ticket.ID, nil))
}

func TestReplay_CreatesOneComment(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	ticket, partner := f.createTicket(f.partner, nil), addIdempotencyKey(f.partner)
	f.postComment(partner, ticket.ID, nil).RequireStatus(http.StatusCreated)

	replayed := testutil.Decode[openapi.TicketComment](f.postComment(partner, ticket.ID, nil), http.StatusCreated)

	assert.Equal(t, []openapi.TicketComment{replayed}, f.getTicket(ticket.ID).Comments)
}

func TestReplay_ReturnsTaskOfConversion(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.admin = addIdempotencyKey(f.admin)
	body := testutil.JSON{"ticketId": f.createTicket(f.partner, nil).ID}
	original := f.createTask(body)

	assert.Equal(t, original, f.createTask(body))
}

func TestReplay_AppliesTaskUpdateOnce(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	ticket := f.createTicketInStatus("assigned")
	body := testutil.JSON{"status": "done", "notes": "Pipe replaced.", "photoKeys": f.employee.UploadPhotos(3)}
	f.employee = addIdempotencyKey(f.employee)
	original := f.updateTask(*ticket.TaskID, body)

	assert.Equal(t, original, f.updateTask(*ticket.TaskID, body))
	assert.Equal(t, []string{"created", "assigned", "resolved"}, listActions(f.getTicket(ticket.ID)))
}
