package events_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"loggia/api/internal/testutil"
)

func TestPublishEvent_NotifiesEveryPartnerOfCenter(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	partner, employee, otherCenterPartner := f.center.CreatePartner(), f.center.CreateEmployee(), f.server.CreateCenter().CreatePartner()
	draft := f.createEvent(testutil.JSON{"published": false})

	f.patchEvent(draft, testutil.JSON{"published": true}).RequireStatus(http.StatusOK)

	assert.Equal(t, []string{"New event: Night market"}, partner.ListNotificationTitles())
	assert.Empty(t, employee.ListNotifications())
	assert.Empty(t, otherCenterPartner.ListNotifications())
}

func TestCreateEvent_NotifiesWithPeriodInCenterTimezone(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	expectedBodyByEndAt := map[string]string{
		"2027-03-11T03:00:00Z": "Wed 10 Mar, 6:00 pm – 9:00 pm · Atrium",
		"2027-03-11T07:00:00Z": "Wed 10 Mar, 6:00 pm – Thu 11 Mar, 1:00 am · Atrium",
	}

	for endAt, expectedBody := range expectedBodyByEndAt {
		partner := f.center.CreatePartner()
		event := f.createEvent(testutil.JSON{"startAt": "2027-03-11T00:00:00Z", "endAt": endAt})

		actual := partner.ListNotifications()
		require.Len(t, actual, 1)
		assert.Equal(t, event.ID, actual[0].RecordID)
		assert.Equal(t, expectedBody, actual[0].Body)
	}
}

func TestCreateEvent_DoesNotAnnounceEndedEvent(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	partner := f.center.CreatePartner()
	f.server.Clock.Set(defaultEndAt)

	f.createEvent(nil)

	assert.Empty(t, partner.ListNotifications())
}

func TestUpdateEvent_NotifiesRegisteredPartnersOfNewTimeOrPlace(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	testCases := []struct {
		changes        testutil.JSON
		expectedTitles []string
	}{
		{testutil.JSON{"startAt": defaultStartAt.Add(time.Hour)}, []string{"New time: Night market"}},
		{testutil.JSON{"place": "Terrace"}, []string{"New place: Night market"}},
		{testutil.JSON{"place": "Terrace", "endAt": defaultEndAt.Add(time.Hour)}, []string{"New time and place: Night market"}},
		{testutil.JSON{"title": "Day market", "capacity": 5, "startAt": "2027-03-10T18:00:00-06:00"}, []string{}},
	}

	for _, testCase := range testCases {
		event := f.createEvent(nil)
		registeredPartner, otherPartner := f.registerNewPartner(event), f.center.CreatePartner()

		f.patchEvent(event, testCase.changes).RequireStatus(http.StatusOK)

		assert.Equal(t, testCase.expectedTitles, registeredPartner.ListNotificationTitles())
		assert.Empty(t, otherPartner.ListNotifications())
	}
}

func TestCancelEvent_NotifiesRegisteredPartnersOnce(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	event := f.createEvent(nil)
	registeredPartner, formerPartner := f.registerNewPartner(event), f.registerNewPartner(event)
	deleteRegistration(formerPartner, event).RequireStatus(http.StatusNoContent)

	f.cancelEvent(event).RequireStatus(http.StatusOK)
	f.cancelEvent(event).RequireStatus(http.StatusOK)

	assert.Equal(t, []string{"Event cancelled: Night market"}, registeredPartner.ListNotificationTitles())
	assert.Empty(t, formerPartner.ListNotifications())
}
