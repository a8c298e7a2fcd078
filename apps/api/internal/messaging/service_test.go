package messaging_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"loggia/api/internal/openapi"
	"loggia/api/internal/testutil"
)

func TestCreateMessage_ReturnsStoredMessage(t *testing.T) {
	f := newFixture(t)
	clientID := uuid.New()

	actual := testutil.Decode[openapi.Message](f.postText(f.admin.WithIdempotencyKey(clientID), " Hello "), http.StatusCreated)

	expected := openapi.Message{
		ID: actual.ID, ConversationID: f.conversationID, Sequence: 1, ClientID: &clientID,
		SenderID: f.admin.User.ID, SenderName: f.admin.User.DisplayName, FromStaff: true, Text: "Hello", SentAt: testutil.StartTime,
	}
	assert.Equal(t, expected, actual)
	assert.Equal(t, []openapi.Message{expected}, f.listMessages("").Items)
}

func TestCreateMessage_RequiresTextOrImage(t *testing.T) {
	f := newFixture(t)

	f.postText(f.partner.Client, " \n ").RequireFieldError("text")
}

func TestCreateMessage_RefusesArchivedPartner(t *testing.T) {
	f := newFixture(t)
	f.server.UpdateColumn(&f.partner.Partner, "archived", true)

	f.postText(f.admin.Client, "Hello").RequireProblem(http.StatusConflict, "partner_archived")
}

func TestCreateMessage_ReplayAfterReplyKeepsUnreadCounts(t *testing.T) {
	f := newFixture(t)
	client := f.partner.WithIdempotencyKey(uuid.New())
	first := f.postText(client, "Question")
	f.markRead(f.admin, 1)
	f.sendTexts(f.admin, "Answer")

	replay := f.postText(client, "Question")

	assert.JSONEq(t, string(first.Body), string(replay.Body))
	assert.Equal(t, 0, f.getConversation().UnreadForStaff)
	assert.Equal(t, 1, f.getConversation().UnreadForPartner)
}

func TestCreateMessage_SharesImageWithParticipantsOnly(t *testing.T) {
	f := newFixture(t)
	imageKey := f.partner.UploadPhoto()

	f.partner.Post(f.buildPath("/messages"), testutil.JSON{"imageKey": imageKey}).RequireStatus(http.StatusCreated)

	f.admin.DownloadFile(imageKey).RequireStatus(http.StatusOK)
	f.center.CreateEmployee().DownloadFile(imageKey).RequireStatus(http.StatusNotFound)
	f.center.CreatePartner().DownloadFile(imageKey).RequireStatus(http.StatusNotFound)
}

func TestCreateMessage_RefusesImageOfAnotherUser(t *testing.T) {
	f := newFixture(t)

	f.partner.Post(f.buildPath("/messages"), testutil.JSON{"imageKey": f.admin.UploadPhoto()}).RequireStatus(http.StatusNotFound)
}

func TestMarkRead_CountsLaterMessagesOfOtherSide(t *testing.T) {
	f := newFixture(t)
	f.sendTexts(f.partner, "1", "2", "3")
	f.sendTexts(f.admin, "4")

	conversation := f.markRead(f.admin, 1)

	assert.Equal(t, 2, conversation.UnreadForStaff)
	assert.Equal(t, 1, conversation.UnreadForPartner)
}

func TestMarkRead_NeverMovesBackward(t *testing.T) {
	f := newFixture(t)
	f.sendTexts(f.partner, "1", "2")
	expected := f.markRead(f.admin, 2)

	assert.Equal(t, expected, f.markRead(f.admin, 1))
}

func TestMarkRead_StopsAtLastSequence(t *testing.T) {
	f := newFixture(t)
	f.sendTexts(f.partner, "1")

	assert.EqualValues(t, 1, f.markRead(f.admin, 99).StaffReadSequence)
}

func TestMarkRead_CountsMessageCommittedWhileWaitingForLock(t *testing.T) {
	f := newFixture(t)
	f.sendTexts(f.partner, "1")
	lock := f.server.LockRow("conversations", f.conversationID)
	lock.EnqueueRequest(func() testutil.Response { return f.postText(f.partner.Client, "2") })
	lock.EnqueueRequest(func() testutil.Response { return f.admin.Post(f.buildPath("/read"), testutil.JSON{"sequence": 1}) })

	lock.Release()

	assert.Equal(t, 1, f.getConversation().UnreadForStaff)
	assert.EqualValues(t, 1, f.getConversation().StaffReadSequence)
}

func TestConversation_RefusesCallersOutsideItsScope(t *testing.T) {
	f := newFixture(t)
	for name, testCase := range map[string]struct {
		actor          testutil.Actor
		expectedStatus int
	}{
		"employee without permission":     {f.center.CreateEmployee(), http.StatusForbidden},
		"another partner":                 {f.center.CreatePartner(), http.StatusNotFound},
		"administrator of another center": {f.server.CreateCenter().CreateAdmin(), http.StatusNotFound},
	} {
		actualCounts := testutil.CountStatuses([]testutil.Response{
			testCase.actor.Get(f.center.BuildPath("/conversations/%s", f.conversationID)),
			testCase.actor.Get(f.buildPath("/messages")),
			testCase.actor.Post(f.buildPath("/read"), testutil.JSON{"sequence": 0}),
			f.postText(testCase.actor.Client, "Hello"),
		})
		assert.Equal(t, map[int]int{testCase.expectedStatus: 4}, actualCounts, name)
	}
}
