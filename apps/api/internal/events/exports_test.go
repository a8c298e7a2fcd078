package events_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"loggia/api/internal/events"
	"loggia/api/internal/platform/convert"
	"loggia/api/internal/testutil"
)

// newService omits the notifier, which the methods for other features do not use.
func (f fixture) newService() *events.Service {
	return events.NewService(f.server.DB, f.server.Clock, nil)
}

func (f fixture) archivePartner(partner testutil.Actor) {
	assert.NoError(f.t, f.server.DB.Transaction(func(tx *gorm.DB) error {
		if err := tx.Model(&partner.Partner).Update("archived", true).Error; err != nil {
			return err
		}
		return f.newService().CancelFutureRegistrations(f.t.Context(), tx, partner.Partner.ID)
	}))
}

func TestListUpcomingEvents_ReturnsNextPublishedEventsUpToLimit(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.scheduleEvent("Ended", "2027-02-01T10:00:00Z", "2027-02-01T11:00:00Z")
	f.createEvent(testutil.JSON{"title": "Draft", "published": false})
	f.cancelEvent(f.createEvent(testutil.JSON{"title": "Cancelled"})).RequireStatus(http.StatusOK)
	f.scheduleEvent("Beyond limit", "2027-05-01T10:00:00Z", "2027-05-01T11:00:00Z")
	f.scheduleEvent("Future", "2027-04-01T10:00:00Z", "2027-04-01T11:00:00Z")
	f.scheduleEvent("Running", "2027-03-01T10:00:00Z", "2027-03-02T10:00:00Z")

	views, err := f.newService().ListUpcomingEvents(t.Context(), f.admin.LoadPrincipal(), f.center.ID, 1)

	require.NoError(t, err)
	assert.Equal(t, []string{"Future"}, convert.MapSlice(views, func(view events.EventView) string { return view.Title }))
}

func TestCancelFutureRegistrations_KeepsStartedEventsAndOtherPartners(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	startedEvent, futureEvent := f.createEvent(nil), f.scheduleEvent("Future", "2027-04-01T10:00:00Z", "2027-04-01T11:00:00Z")
	partner := f.registerNewPartner(startedEvent)
	postRegistration(partner, futureEvent).RequireStatus(http.StatusCreated)
	f.registerNewPartner(futureEvent)
	f.server.Clock.Set(startedEvent.StartAt)

	f.archivePartner(partner)

	f.requireRegisteredCount(startedEvent, 1)
	f.requireRegisteredCount(futureEvent, 1)
}

func TestRace_ArchivingCancelsRegistrationInFlight(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	event, partner := f.createEvent(nil), f.center.CreatePartner()

	lock := f.server.LockRow("events", event.ID)
	lock.EnqueueRequest(func() testutil.Response { return postRegistration(partner, event) })
	lock.EnqueueRequest(func() testutil.Response {
		f.archivePartner(partner)
		return testutil.Response{}
	})

	lock.Release()[0].RequireStatus(http.StatusCreated)
	f.requireRegisteredCount(event, 0)
}
