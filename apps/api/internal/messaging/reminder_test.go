package messaging_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"loggia/api/internal/messaging"
	"loggia/api/internal/testutil"
)

func (f fixture) runReminderJobAfter(delay time.Duration) {
	f.server.Clock.Advance(delay)
	f.server.RunJob(messaging.ReminderJob)
}

func TestReminder_MailsReceivingSideAfterTenMinutes(t *testing.T) {
	f := newFixture(t)
	employee := f.center.CreateEmployee()
	f.sendTexts(f.partner, "Can we take a delivery?")

	f.runReminderJobAfter(10 * time.Minute)

	messages := f.server.ListMail(f.admin.User.Email)
	require.Len(t, messages, 1)
	assert.Equal(t, "New message from "+f.partner.Partner.CompanyName, messages[0].Heading)
	assert.Contains(t, messages[0].RenderText(), "Can we take a delivery?")
	assert.Empty(t, f.server.ListMail(f.partner.User.Email))
	assert.Empty(t, f.server.ListMail(employee.User.Email))
}

func TestReminder_SkipsRecentMessage(t *testing.T) {
	f := newFixture(t)
	f.sendTexts(f.admin, "1")

	f.runReminderJobAfter(10*time.Minute - time.Second)

	assert.Empty(t, f.server.ListMail(f.partner.User.Email))
}

func TestReminder_SkipsReadMessage(t *testing.T) {
	f := newFixture(t)
	f.sendTexts(f.admin, "1")
	f.markRead(f.partner, 1)

	f.runReminderJobAfter(time.Hour)

	assert.Empty(t, f.server.ListMail(f.partner.User.Email))
}

func TestReminder_RepeatsOnlyAfterConversationWasRead(t *testing.T) {
	f := newFixture(t)
	for range 2 {
		f.sendTexts(f.admin, "Unread")
		f.runReminderJobAfter(time.Hour)
	}
	require.Len(t, f.server.ListMail(f.partner.User.Email), 1)

	f.markRead(f.partner, 2)
	f.sendTexts(f.admin, "Unread again")
	f.runReminderJobAfter(time.Hour)

	assert.Len(t, f.server.ListMail(f.partner.User.Email), 2)
}

func TestReminder_IsSentOnceByConcurrentJobs(t *testing.T) {
	f := newFixture(t)
	f.sendTexts(f.admin, "1")
	lock := f.server.LockRow("conversations", f.conversationID)
	for range 2 {
		lock.EnqueueRequest(func() testutil.Response {
			f.runReminderJobAfter(time.Hour)
			return testutil.Response{}
		})
	}

	lock.Release()

	assert.Len(t, f.server.ListMail(f.partner.User.Email), 1)
}

func TestMarkRead_MarksReminderNotificationAsRead(t *testing.T) {
	f := newFixture(t)
	f.sendTexts(f.admin, "1")
	f.runReminderJobAfter(time.Hour)

	f.markRead(f.partner, 1)

	assert.Equal(t, 1, f.server.CountRows("notifications", "user_id = ? AND read", f.partner.User.ID))
}
