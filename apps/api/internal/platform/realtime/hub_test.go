package realtime_test

import (
	"errors"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"loggia/api/internal/openapi"
	"loggia/api/internal/platform/realtime"
	"loggia/api/internal/testutil"
)

func startServer(t *testing.T, options ...testutil.Option) (*testutil.Server, testutil.Actor) {
	server := testutil.NewServer(t, options...)
	return server, server.CreateCenter().CreatePartner()
}

// startRemoteHub returns a hub that reaches the sockets of server through Redis.
func startRemoteHub(t *testing.T, server *testutil.Server) *realtime.Hub {
	hub := realtime.NewHub(server.Redis, server.RedisNamespace, server.Clock, server.Logger)
	testutil.StartWorker(t, hub.Run)
	return hub
}

func buildEvent(text string, userIDs ...uuid.UUID) realtime.Event {
	message := openapi.Message{ID: uuid.New(), ConversationID: uuid.New(), SenderID: uuid.New(), Text: text, SentAt: testutil.StartTime}
	return realtime.Event{UserIDs: userIDs, Frame: testutil.JSON{"type": "message.new", "data": message}}
}

func waitForText(socket *testutil.Socket) string {
	return testutil.WaitForFrame[openapi.Message](socket, "message.new").Text
}

func TestPublish_DiscardsEventsOfRolledBackTransaction(t *testing.T) {
	t.Parallel()
	server, actor := startServer(t)
	hub, socket := startRemoteHub(t, server), actor.OpenSocket()

	require.Error(t, server.DB.Transaction(func(tx *gorm.DB) error {
		require.NoError(t, hub.Publish(tx, buildEvent("Rolled back", actor.User.ID)))
		return errors.New("roll back")
	}))
	require.NoError(t, server.DB.Transaction(func(tx *gorm.DB) error { return hub.Publish(tx, buildEvent("Committed", actor.User.ID)) }))

	assert.Equal(t, "Committed", waitForText(socket))
}

func TestPublish_SkipsOutdatedSnapshot(t *testing.T) {
	t.Parallel()
	server, actor := startServer(t)
	socket, key := actor.OpenSocket(), uuid.New()
	newer, older := buildEvent("Newer", actor.User.ID), buildEvent("Older", actor.User.ID)
	newer.Snapshot, older.Snapshot = &realtime.Snapshot{Key: key, Version: 2}, &realtime.Snapshot{Key: key, Version: 1}

	require.NoError(t, startRemoteHub(t, server).Publish(server.DB, newer, older, buildEvent("Last", actor.User.ID)))

	assert.Equal(t, []string{"Newer", "Last"}, []string{waitForText(socket), waitForText(socket)})
}

func TestPublish_ContinuesWhileAnotherClientStopsReading(t *testing.T) {
	t.Parallel()
	server, actor := startServer(t)
	hub, socket := startRemoteHub(t, server), actor.OpenSocket()
	actor.OpenSocket()

	// 16 MB exceed the kernel's buffers and the send queue of the socket that is never read.
	event := buildEvent(strings.Repeat("a", 16_000), actor.User.ID)
	for range 1000 {
		require.NoError(t, hub.Publish(server.DB, event))
		require.Equal(t, "message.new", socket.ReadFrame().Type)
	}
}

func TestCloseUserSockets_ClosesOnlySocketsOfThatUser(t *testing.T) {
	t.Parallel()
	server, actor := startServer(t)
	other := server.CreateCenter().CreateAdmin()
	hub, socket, otherSocket := startRemoteHub(t, server), actor.OpenSocket(), other.OpenSocket()

	require.NoError(t, hub.CloseUserSockets(t.Context(), server.DB, actor.User.ID))
	require.NoError(t, hub.Publish(server.DB, buildEvent("After", actor.User.ID, other.User.ID)))

	assert.Empty(t, socket.WaitForClose(realtime.CloseAccessRevoked))
	assert.Equal(t, "After", waitForText(otherSocket))
}

func TestServeSocket_ClosesWhenTokenExpires(t *testing.T) {
	t.Parallel()
	server, actor := startServer(t)
	accessToken := actor.SignAccessToken()
	server.Clock.Advance(15*time.Minute - time.Millisecond)

	socket, _ := actor.DialSocket(accessToken)

	socket.WaitForClose(realtime.CloseTokenExpired)
}

func TestRun_ClosesSocketsOnShutdown(t *testing.T) {
	t.Parallel()
	server, actor := startServer(t)
	socket := actor.OpenSocket()

	server.Stop()

	socket.WaitForClose(realtime.CloseReconnect)
}

func TestRun_DeliversLocallyWhileRedisIsDown(t *testing.T) {
	t.Parallel()
	_, actor := startServer(t, testutil.NewRedisServer(t).SetRedis)
	socket := actor.OpenSocket()
	page := testutil.Decode[openapi.ConversationPage](actor.Get("/centers/"+actor.Partner.CenterID.String()+"/conversations"), http.StatusOK)

	actor.Post("/conversations/"+page.Items[0].ID.String()+"/messages", testutil.JSON{"text": "Hello"}).RequireStatus(http.StatusCreated)

	assert.Equal(t, "Hello", waitForText(socket))
}

func TestRun_MakesClientsReconnectAfterRedisOutage(t *testing.T) {
	t.Parallel()
	redisServer := testutil.NewRedisServer(t)
	redisServer.Start()
	_, actor := startServer(t, redisServer.SetRedis)
	socket := actor.OpenSocket()

	redisServer.Stop()
	redisServer.Start()

	socket.WaitForClose(realtime.CloseReconnect)
}
