package messaging_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"loggia/api/internal/openapi"
	"loggia/api/internal/testutil"
)

func TestSocket_DeliversPartnerMessageToStaffWithUnreadCount(t *testing.T) {
	f := newFixture(t)
	staffSocket, partnerSocket := f.admin.OpenSocket(), f.partner.OpenSocket()

	f.sendFrame(partnerSocket, uuid.New(), "Hello")

	assert.Equal(t, waitForAck(partnerSocket).Message, waitForMessage(staffSocket))
	expectedCount := openapi.UnreadCount{CenterID: f.center.ID, ConversationID: f.conversationID, Count: 1}
	assert.Equal(t, expectedCount, testutil.WaitForFrame[openapi.UnreadCount](staffSocket, "unread.count"))
	assert.Equal(t, 1, f.listConversations(f.admin, "").Items[0].UnreadForStaff)
}

func TestSocket_SharesIdempotencyKeyWithHTTP(t *testing.T) {
	f := newFixture(t)
	socket, clientID := f.partner.OpenSocket(), uuid.New()
	f.sendFrame(socket, clientID, " Hello ")
	ack := waitForAck(socket)

	replay := testutil.Decode[openapi.Message](f.postText(f.partner.WithIdempotencyKey(clientID), " Hello "), http.StatusCreated)

	assert.Equal(t, openapi.MessageAck{ClientID: clientID, Message: replay}, ack)
}

func TestSocket_DeliversReadReceipt(t *testing.T) {
	f := newFixture(t)
	f.sendTexts(f.partner, "Hello")
	socket := f.partner.OpenSocket()

	f.markRead(f.admin, 1)

	expected := openapi.ConversationRead{ConversationID: f.conversationID, ByStaff: true, Sequence: 1}
	assert.Equal(t, expected, testutil.WaitForFrame[openapi.ConversationRead](socket, "conversation.read"))
}

func TestSocket_DeliversNothingOutsideConversation(t *testing.T) {
	f := newFixture(t)
	sockets := map[string]*testutil.Socket{
		"another partner":                 f.center.CreatePartner().OpenSocket(),
		"employee without permission":     f.center.CreateEmployee().OpenSocket(),
		"administrator of another center": f.server.CreateCenter().CreateAdmin().OpenSocket(),
	}

	f.sendTexts(f.partner, "Question")
	f.markRead(f.admin, 1)
	f.sendTexts(f.admin, "Answer")
	f.runReminderJobAfter(time.Hour)

	for name, socket := range sockets {
		assert.Empty(t, readQueuedFrames(socket), name)
	}
}

func TestSocket_StopsDeliveryAfterPermissionIsWithdrawn(t *testing.T) {
	f := newFixture(t)
	employee := f.createPermittedEmployee()
	socket := employee.OpenSocket()
	f.sendTexts(f.partner, "Before")
	require.NotEmpty(t, readQueuedFrames(socket))

	f.server.UpdateColumn(&employee.Employee, "can_answer_messages", false)
	f.sendTexts(f.partner, "After")

	assert.Empty(t, readQueuedFrames(socket))
}

func TestSocket_StopsDeliveryToInactiveUser(t *testing.T) {
	f := newFixture(t)
	socket := f.admin.OpenSocket()

	f.server.UpdateColumn(&f.admin.User, "active", false)
	f.sendTexts(f.partner, "After")

	assert.Empty(t, readQueuedFrames(socket))
}

func TestSocket_RefusesSendAfterPermissionIsWithdrawn(t *testing.T) {
	f := newFixture(t)
	employee := f.createPermittedEmployee()
	socket := employee.OpenSocket()
	f.server.UpdateColumn(&employee.Employee, "can_answer_messages", false)

	f.sendFrame(socket, uuid.New(), "Hello")

	assert.Equal(t, "forbidden", waitForError(socket).Problem.Code)
}

func TestSocket_NamesClientIDAndFieldOfInvalidMessage(t *testing.T) {
	f := newFixture(t)
	socket, clientID := f.partner.OpenSocket(), uuid.New()

	f.sendFrame(socket, clientID, strings.Repeat("a", 2001))

	frameError := waitForError(socket)
	assert.Equal(t, &clientID, frameError.ClientID)
	assert.Equal(t, "text", (*frameError.Problem.Errors)[0].Field)
}

func TestSocket_AcceptsLongestMessage(t *testing.T) {
	f := newFixture(t)
	socket, text := f.partner.OpenSocket(), strings.Repeat("😀", 2000)

	f.sendFrame(socket, uuid.New(), text)

	assert.Equal(t, text, waitForAck(socket).Message.Text)
}

func TestSocket_AnswersInvalidFramesWithoutAffectingAnyConnection(t *testing.T) {
	f := newFixture(t)
	staffSocket, socket := f.admin.OpenSocket(), f.partner.OpenSocket()

	for frame, expectedStatus := range map[string]int{
		`not JSON`:                     http.StatusBadRequest,
		`null`:                         http.StatusBadRequest,
		`{"type":"unknown","data":{}}`: http.StatusBadRequest,
		`{"type":"message.send"}`:      http.StatusBadRequest,
		`{"type":"message.send","data":{"clientId":"1"}}`: http.StatusBadRequest,
		strings.Repeat("a", 100_000):                      http.StatusRequestEntityTooLarge,
	} {
		socket.SendText(frame)
		assert.Equal(t, expectedStatus, waitForError(socket).Problem.Status, "%.50s", frame)
	}

	f.sendFrame(socket, uuid.New(), "Still connected")
	assert.Equal(t, "Still connected", waitForMessage(staffSocket).Text)
}

func TestOpenSocket_RefusesInvalidToken(t *testing.T) {
	f := newFixture(t)

	_, response := f.server.NewClient().DialSocket("invalid")

	response.RequireProblem(http.StatusUnauthorized, "unauthorized")
}

func TestOpenSocket_RefusesPlainHTTPRequest(t *testing.T) {
	f := newFixture(t)

	f.admin.Get("/ws?token="+f.admin.SignAccessToken()).RequireProblem(http.StatusBadRequest, "bad_request")
}

func TestOpenSocket_AdmitsOnlyItsOwnOrigin(t *testing.T) {
	f := newFixture(t)

	for origin, expectedStatus := range map[string]int{f.server.URL: http.StatusSwitchingProtocols, "https://other.test": http.StatusForbidden} {
		_, response := f.admin.WithHeader("Origin", origin).DialSocket(f.admin.SignAccessToken())
		response.RequireStatus(expectedStatus)
	}
}
