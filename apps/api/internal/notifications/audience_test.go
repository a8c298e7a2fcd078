package notifications_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"loggia/api/internal/notifications"
)

func TestNotify_SelectsAudienceWithinCenter(t *testing.T) {
	f := newFixture(t)
	employee, partner, otherPartner := f.center.CreateEmployee(), f.center.CreatePartner(), f.center.CreatePartner()
	colleague := f.center.CreatePartnerUser(partner)
	otherCenter := f.server.CreateCenter()
	otherCenter.CreatePartner()
	otherAdmin := otherCenter.CreateAdmin()

	for name, testCase := range map[string]struct {
		audience    notifications.Audience
		expectedIDs []uuid.UUID
	}{
		"empty":          {notifications.Audience{}, nil},
		"administrators": {notifications.Audience{Admins: true}, []uuid.UUID{f.admin.User.ID}},
		"all partners":   {notifications.Audience{AllPartners: true}, []uuid.UUID{partner.User.ID, colleague.User.ID, otherPartner.User.ID}},
		"one partner":    {notifications.Audience{PartnerIDs: []uuid.UUID{partner.Partner.ID}}, []uuid.UUID{partner.User.ID, colleague.User.ID}},
		"users":          {notifications.Audience{UserIDs: []uuid.UUID{employee.User.ID, otherAdmin.User.ID}}, []uuid.UUID{employee.User.ID}},
		"overlap":        {notifications.Audience{Admins: true, UserIDs: []uuid.UUID{f.admin.User.ID}}, []uuid.UUID{f.admin.User.ID}},
	} {
		input := f.buildInput(name)
		input.Audience = testCase.audience
		f.notify(input)
		assert.ElementsMatch(t, testCase.expectedIDs, f.listRecipientIDs(input), name)
	}
}

func TestNotify_SkipsActor(t *testing.T) {
	f := newFixture(t)
	input := f.buildInput("New ticket")
	input.ActorID = f.center.CreateAdmin().User.ID

	f.notify(input)

	assert.Equal(t, []uuid.UUID{f.admin.User.ID}, f.listRecipientIDs(input))
}

func TestNotify_SkipsInactiveUser(t *testing.T) {
	f := newFixture(t)
	f.server.UpdateColumn(&f.admin.User, "active", false)
	input := f.buildInput("New ticket")

	f.notify(input)

	assert.Empty(t, f.listRecipientIDs(input))
}

func TestNotify_MailsOnlyActivatedUsersWithEmailEnabled(t *testing.T) {
	f := newFixture(t)
	optedOut, invited := f.center.CreateAdmin(), f.center.CreateAdmin()
	f.server.UpdateColumn(&optedOut.User, "email_enabled", false)
	f.server.UpdateColumn(&invited.User, "password_hash", nil)

	f.notify(f.buildInput("New ticket"))

	assert.Len(t, f.server.ListMail(f.admin.User.Email), 1)
	assert.Empty(t, f.server.ListMail(optedOut.User.Email))
	assert.Empty(t, f.server.ListMail(invited.User.Email))
}

func TestNotify_StoresNotificationWhenBothTogglesAreOff(t *testing.T) {
	f := newFixture(t)
	f.server.UpdateColumn(&f.admin.User, "email_enabled", false)
	f.server.UpdateColumn(&f.admin.User, "push_enabled", false)

	f.notify(f.buildInput("New ticket"))

	assert.Len(t, f.admin.ListNotifications(), 1)
}
