package notifications_test

import (
	"fmt"
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"loggia/api/internal/notifications"
	"loggia/api/internal/openapi"
	"loggia/api/internal/testutil"
)

func waitForNotification(socket *testutil.Socket) openapi.Notification {
	return testutil.WaitForFrame[openapi.Notification](socket, "notification.new")
}

func TestNotify_SendsStoredNotificationLive(t *testing.T) {
	f := newFixture(t)
	socket := f.admin.OpenSocket()

	f.notify(f.buildInput("New ticket"))

	assert.Equal(t, f.admin.ListNotifications()[0], waitForNotification(socket))
}

func TestNotify_SendsNoFrameWhilePushIsDisabled(t *testing.T) {
	f := newFixture(t)
	socket := f.admin.OpenSocket()

	f.server.UpdateColumn(&f.admin.User, "push_enabled", false)
	f.notify(f.buildInput("Disabled"))
	f.server.UpdateColumn(&f.admin.User, "push_enabled", true)
	f.notify(f.buildInput("Enabled"))

	assert.Equal(t, "Enabled", waitForNotification(socket).Title)
}

func TestNotify_SendsNoFrameToAnotherPartner(t *testing.T) {
	f := newFixture(t)
	other, partner := f.center.CreatePartner(), f.center.CreatePartner()
	socket := partner.OpenSocket()

	for _, actor := range []testutil.Actor{other, partner} {
		input := f.buildInput(actor.Partner.CompanyName)
		input.Audience = notifications.Audience{PartnerIDs: []uuid.UUID{actor.Partner.ID}}
		f.notify(input)
	}

	assert.Equal(t, partner.Partner.CompanyName, waitForNotification(socket).Title)
}

func TestMail_LinksToPageThatOpensRecord(t *testing.T) {
	f := newFixture(t)
	input := f.buildInput("New ticket")
	f.notify(input)
	link := f.server.ListMail(f.admin.User.Email)[0].ButtonURL

	page := f.server.NewClient().Get(strings.TrimPrefix(link, f.server.Config.PublicURL))

	assert.Contains(t, string(page.Body), fmt.Sprintf(`href="loggia://centers/%s/ticket/%s"`, f.center.ID, input.RecordID))
}

func TestMail_SkipsUserDeactivatedBeforeDelivery(t *testing.T) {
	f := newFixture(t)

	require.NoError(t, f.server.DB.Transaction(func(tx *gorm.DB) error {
		require.NoError(t, f.service.Notify(t.Context(), tx, f.buildInput("New ticket")))
		return tx.Model(&f.admin.User).Update("active", false).Error
	}))

	assert.Empty(t, f.server.ListMail(f.admin.User.Email))
}

func TestServeRecordPage_RefusesUnknownRecordType(t *testing.T) {
	f := newFixture(t)

	f.server.NewClient().Get("/open" + f.center.BuildPath("/unknown/%s", uuid.New())).RequireStatus(http.StatusNotFound)
}
