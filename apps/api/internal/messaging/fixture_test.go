package messaging_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"

	"loggia/api/internal/openapi"
	"loggia/api/internal/platform/convert"
	"loggia/api/internal/testutil"
)

// fixture holds the empty conversation between partner and the center of admin.
type fixture struct {
	server         *testutil.Server
	center         testutil.Center
	admin          testutil.Actor
	partner        testutil.Actor
	conversationID uuid.UUID
}

func newFixture(t *testing.T) fixture {
	t.Parallel()
	server := testutil.NewServer(t)
	center := server.CreateCenter()
	return fixture{server: server, center: center, admin: center.CreateAdmin()}.withNewPartner()
}

// withNewPartner returns the fixture of another partner's conversation in the same center.
func (f fixture) withNewPartner() fixture {
	f.partner = f.center.CreatePartner()
	f.conversationID = f.listConversations(f.partner, "").Items[0].ID
	return f
}

func (f fixture) createPermittedEmployee() testutil.Actor {
	employee := f.center.CreateEmployee()
	f.server.UpdateColumn(&employee.Employee, "can_answer_messages", true)
	return employee
}

func (f fixture) buildPath(suffix string) string {
	return "/conversations/" + f.conversationID.String() + suffix
}

func (f fixture) postText(client testutil.Client, text string) testutil.Response {
	return client.Post(f.buildPath("/messages"), testutil.JSON{"text": text})
}

func (f fixture) sendTexts(actor testutil.Actor, texts ...string) {
	for _, text := range texts {
		f.postText(actor.Client, text).RequireStatus(http.StatusCreated)
	}
}

func (f fixture) sendFrame(socket *testutil.Socket, clientID uuid.UUID, text string) {
	socket.SendFrame("message.send", testutil.JSON{"clientId": clientID, "conversationId": f.conversationID, "text": text})
}

func (f fixture) markRead(actor testutil.Actor, sequence int) openapi.Conversation {
	return testutil.Decode[openapi.Conversation](actor.Post(f.buildPath("/read"), testutil.JSON{"sequence": sequence}), http.StatusOK)
}

func (f fixture) getConversation() openapi.Conversation {
	return testutil.Decode[openapi.Conversation](f.admin.Get(f.center.BuildPath("/conversations/%s", f.conversationID)), http.StatusOK)
}

func (f fixture) listConversations(actor testutil.Actor, query string) openapi.ConversationPage {
	return testutil.Decode[openapi.ConversationPage](actor.Get(f.center.BuildPath("/conversations?%s", query)), http.StatusOK)
}

func (f fixture) listMessages(query string) openapi.MessagePage {
	return testutil.Decode[openapi.MessagePage](f.admin.Get(f.buildPath("/messages?"+query)), http.StatusOK)
}

func getTexts(messages []openapi.Message) []string {
	return convert.MapSlice(messages, func(message openapi.Message) string { return message.Text })
}

func getIDs(page openapi.ConversationPage) []uuid.UUID {
	return convert.MapSlice(page.Items, func(conversation openapi.Conversation) uuid.UUID { return conversation.ID })
}

func waitForMessage(socket *testutil.Socket) openapi.Message {
	return testutil.WaitForFrame[openapi.Message](socket, "message.new")
}

func waitForAck(socket *testutil.Socket) openapi.MessageAck {
	return testutil.WaitForFrame[openapi.MessageAck](socket, "message.ack")
}

func waitForError(socket *testutil.Socket) openapi.FrameError {
	return testutil.WaitForFrame[openapi.FrameError](socket, "error")
}

// readQueuedFrames returns the frames that precede the reply to a malformed frame.
func readQueuedFrames(socket *testutil.Socket) []testutil.Frame {
	socket.SendText("")
	var frames []testutil.Frame
	for frame := socket.ReadFrame(); frame.Type != "error"; frame = socket.ReadFrame() {
		frames = append(frames, frame)
	}
	return frames
}
