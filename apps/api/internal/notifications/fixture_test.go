package notifications_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"loggia/api/internal/notifications"
	"loggia/api/internal/openapi"
	"loggia/api/internal/platform/jobs"
	"loggia/api/internal/platform/mail"
	"loggia/api/internal/platform/realtime"
	"loggia/api/internal/testutil"
)

// fixture holds a Service outside the test server, which reaches its sockets and outbox as another instance would.
type fixture struct {
	t       *testing.T
	server  *testutil.Server
	center  testutil.Center
	admin   testutil.Actor
	service *notifications.Service
}

func newFixture(t *testing.T) fixture {
	t.Parallel()
	server := testutil.NewServer(t)
	hub := realtime.NewHub(server.Redis, server.RedisNamespace, server.Clock, server.Logger)
	testutil.StartWorker(t, hub.Run)
	runner := jobs.NewRunner(server.Redis, server.RedisNamespace, server.Logger)
	outbox := mail.NewOutbox(server.DB, server.Clock, runner, server.MailSender, server.Logger)
	center := server.CreateCenter()
	return fixture{
		t: t, server: server, center: center, admin: center.CreateAdmin(),
		service: notifications.NewService(server.DB, server.Clock, hub, outbox, server.Config.PublicURL),
	}
}

// buildInput returns a notification for the center's administrators.
func (f fixture) buildInput(title string) notifications.Input {
	return notifications.Input{
		CenterID: f.center.ID, RecordType: openapi.RecordTypeTicket, RecordID: uuid.New(),
		Title: title, Body: "Water leak above till", Audience: notifications.Audience{Admins: true},
	}
}

func (f fixture) notify(input notifications.Input) {
	f.t.Helper()
	require.NoError(f.t, f.server.DB.Transaction(func(tx *gorm.DB) error { return f.service.Notify(f.t.Context(), tx, input) }))
}

func (f fixture) listRecipientIDs(input notifications.Input) []uuid.UUID {
	f.t.Helper()
	var userIDs []uuid.UUID
	require.NoError(f.t, f.server.DB.Table("notifications").Where("record_id = ?", input.RecordID).Pluck("user_id", &userIDs).Error)
	return userIDs
}

func (f fixture) countUnread(actor testutil.Actor) int {
	f.t.Helper()
	var counts openapi.HomeCounts
	require.NoError(f.t, f.service.AddHomeCounts(f.t.Context(), actor.LoadPrincipal(), f.center.ID, &counts))
	return counts.UnreadNotifications
}
