package events_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"loggia/api/internal/openapi"
	"loggia/api/internal/testutil"
)

func TestCreateRegistration_RegistersPartnerOfCaller(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	event, partner := f.createEvent(nil), f.center.CreatePartner()

	actual := testutil.Decode[openapi.EventRegistration](postRegistration(partner, event), http.StatusCreated)

	assert.Equal(t, openapi.EventRegistration{
		ID:        actual.ID,
		EventID:   event.ID,
		PartnerID: partner.Partner.ID,
		UserID:    partner.User.ID,
		UserName:  partner.User.DisplayName,
		Status:    openapi.RegistrationStatusRegistered,
		CreatedAt: testutil.StartTime,
	}, actual)
	f.requireRegisteredCount(event, 1)
}

func TestCreateRegistration_KeepsEventVersion(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	event := f.createEvent(nil)

	f.registerNewPartner(event)

	assert.Equal(t, event.Version, f.getEvent(f.admin, event).Version)
}

func TestCreateRegistration_ReturnsConflictWhenEventIsFull(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	event := f.createEvent(testutil.JSON{"capacity": 1})
	f.registerNewPartner(event)

	problem := postRegistration(f.center.CreatePartner(), event).RequireProblem(http.StatusConflict, "event_full")

	assert.Equal(t, "Event full", problem.Title)
	f.requireRegisteredCount(event, 1)
}

func TestCreateRegistration_ReturnsExistingRegistration(t *testing.T) {
	t.Parallel()
	testCases := map[string]struct {
		capacity int
		now      time.Time
	}{
		"open":   {capacity: 2, now: testutil.StartTime},
		"full":   {capacity: 1, now: testutil.StartTime},
		"closed": {capacity: 2, now: defaultStartAt},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t)
			event, partner := f.createEvent(testutil.JSON{"capacity": testCase.capacity}), f.center.CreatePartner()
			expected := testutil.Decode[openapi.EventRegistration](postRegistration(partner, event), http.StatusCreated)
			f.server.Clock.Set(testCase.now)

			response := postRegistration(f.center.CreatePartnerUser(partner), event)

			assert.Equal(t, expected, testutil.Decode[openapi.EventRegistration](response, http.StatusOK))
			f.requireRegisteredCount(event, 1)
		})
	}
}

func TestCreateRegistration_AcceptsInstantBeforeStart(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	event := f.createEvent(testutil.JSON{"startAt": "2027-03-10T18:00:00-06:00"})

	f.server.Clock.Set(testutil.ParseTime("2027-03-10T23:59:59.999999Z"))

	postRegistration(f.center.CreatePartner(), event).RequireStatus(http.StatusCreated)
}

func TestCreateRegistration_IsClosedAtStart(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	event := f.createEvent(testutil.JSON{"startAt": "2027-03-10T18:00:00-06:00"})

	f.server.Clock.Set(testutil.ParseTime("2027-03-11T00:00:00Z"))

	problem := postRegistration(f.center.CreatePartner(), event).RequireProblem(http.StatusConflict, "registration_closed")
	assert.Equal(t, "Closed", problem.Title)
	f.requireRegisteredCount(event, 0)
}

func TestCreateRegistration_ReportsClosedBeforeFull(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	event := f.createEvent(testutil.JSON{"capacity": 1})
	f.registerNewPartner(event)

	f.server.Clock.Set(event.StartAt)

	postRegistration(f.center.CreatePartner(), event).RequireProblem(http.StatusConflict, "registration_closed")
}

func TestCreateRegistration_IsClosedForCancelledEvent(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	event := f.createEvent(nil)
	f.cancelEvent(event).RequireStatus(http.StatusOK)

	postRegistration(f.center.CreatePartner(), event).RequireProblem(http.StatusConflict, "registration_closed")
}

func TestRegistration_HidesUnpublishedEvent(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	event, partner := f.createEvent(testutil.JSON{"published": false}), f.center.CreatePartner()

	postRegistration(partner, event).RequireProblem(http.StatusNotFound, "not_found")
	deleteRegistration(partner, event).RequireProblem(http.StatusNotFound, "not_found")
}

func TestRegistration_HidesEventOfOtherCenter(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	event, otherPartner := f.createEvent(nil), f.server.CreateCenter().CreatePartner()

	postRegistration(otherPartner, event).RequireProblem(http.StatusNotFound, "not_found")
	deleteRegistration(otherPartner, event).RequireProblem(http.StatusNotFound, "not_found")
}

func TestCreateRegistration_IsForbiddenForStaff(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	event := f.createEvent(nil)

	postRegistration(f.admin, event).RequireProblem(http.StatusForbidden, "forbidden")
	postRegistration(f.center.CreateEmployee(), event).RequireProblem(http.StatusForbidden, "forbidden")
}

func TestCreateRegistration_SucceedsAfterCancellation(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	event := f.createEvent(testutil.JSON{"capacity": 1})
	partner := f.registerNewPartner(event)
	deleteRegistration(partner, event).RequireStatus(http.StatusNoContent)

	postRegistration(partner, event).RequireStatus(http.StatusCreated)

	f.requireRegisteredCount(event, 1)
}

func TestCancelRegistration_AcceptsAnyUserOfPartner(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	event := f.createEvent(nil)
	partner := f.registerNewPartner(event)

	deleteRegistration(f.center.CreatePartnerUser(partner), event).RequireStatus(http.StatusNoContent)

	assert.Nil(t, f.getEvent(partner, event).Registration)
	f.requireRegisteredCount(event, 0)
}

func TestCancelRegistration_DecrementsOnceWhenRepeated(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	event := f.createEvent(nil)
	f.registerNewPartner(event)
	partner := f.registerNewPartner(event)

	deleteRegistration(partner, event).RequireStatus(http.StatusNoContent)
	deleteRegistration(partner, event).RequireStatus(http.StatusNoContent)

	f.requireRegisteredCount(event, 1)
}

func TestCancelRegistration_KeepsRegistrationForOtherEvent(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	event, otherEvent := f.createEvent(nil), f.createEvent(nil)
	partner := f.registerNewPartner(event)
	postRegistration(partner, otherEvent).RequireStatus(http.StatusCreated)

	deleteRegistration(partner, event).RequireStatus(http.StatusNoContent)

	f.requireRegisteredCount(otherEvent, 1)
}

func TestCancelRegistration_IsClosedAtStart(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	event := f.createEvent(nil)
	partner := f.registerNewPartner(event)

	f.server.Clock.Set(event.StartAt)

	deleteRegistration(partner, event).RequireProblem(http.StatusConflict, "registration_closed")
	f.requireRegisteredCount(event, 1)
}
