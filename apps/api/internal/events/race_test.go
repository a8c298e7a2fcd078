package events_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"loggia/api/internal/openapi"
	"loggia/api/internal/testutil"
)

func TestRace_RegistrationsOnTwoInstancesFillCapacityExactly(t *testing.T) {
	t.Parallel()
	testCases := map[string]struct{ partnerCount, capacity int }{
		"20 partners at capacity 1":   {partnerCount: 20, capacity: 1},
		"200 partners at capacity 10": {partnerCount: 200, capacity: 10},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t)
			instances := []*testutil.Server{f.server, f.server.StartSecondInstance()}
			event := f.createEvent(testutil.JSON{"capacity": testCase.capacity})
			partners := f.createPartners(testCase.partnerCount)

			responses := testutil.SendConcurrently(len(partners), func(index int) testutil.Response {
				return partners[index].WithServer(instances[index%2]).Post(buildRegistrationsPath(event), nil)
			})

			assert.Equal(t, testCase.capacity, testutil.CountStatuses(responses)[http.StatusCreated])
			for _, response := range responses {
				if response.Status != http.StatusCreated {
					response.RequireProblem(http.StatusConflict, "event_full")
				}
			}
			f.requireRegisteredCount(event, testCase.capacity)
		})
	}
}

func TestRace_TwoUsersOfOnePartnerShareRegistration(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	event, firstUser := f.createEvent(testutil.JSON{"capacity": 1}), f.center.CreatePartner()
	secondUser := f.center.CreatePartnerUser(firstUser)

	lock := f.server.LockRow("events", event.ID)
	lock.EnqueueRequest(func() testutil.Response { return postRegistration(firstUser, event) })
	lock.EnqueueRequest(func() testutil.Response { return postRegistration(secondUser, event) })
	responses := lock.Release()

	expected := testutil.Decode[openapi.EventRegistration](responses[0], http.StatusCreated)
	assert.Equal(t, expected, testutil.Decode[openapi.EventRegistration](responses[1], http.StatusOK))
	f.requireRegisteredCount(event, 1)
}

func TestRace_RegistrationUsesCapacityFreedByCancellation(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	event := f.createEvent(testutil.JSON{"capacity": 1})
	registeredPartner, newPartner := f.registerNewPartner(event), f.center.CreatePartner()

	lock := f.server.LockRow("events", event.ID)
	lock.EnqueueRequest(func() testutil.Response { return deleteRegistration(registeredPartner, event) })
	lock.EnqueueRequest(func() testutil.Response { return postRegistration(newPartner, event) })
	responses := lock.Release()

	responses[0].RequireStatus(http.StatusNoContent)
	responses[1].RequireStatus(http.StatusCreated)
	f.requireRegisteredCount(event, 1)
}

func TestRace_TwoCancellationsDecrementOnce(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	event := f.createEvent(nil)
	f.registerNewPartner(event)
	partner := f.registerNewPartner(event)

	lock := f.server.LockRow("events", event.ID)
	lock.EnqueueRequest(func() testutil.Response { return deleteRegistration(partner, event) })
	lock.EnqueueRequest(func() testutil.Response { return deleteRegistration(partner, event) })

	assert.Equal(t, map[int]int{http.StatusNoContent: 2}, testutil.CountStatuses(lock.Release()))
	f.requireRegisteredCount(event, 1)
}

func TestRace_LoweredCapacityRefusesWaitingRegistration(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	event, partner := f.createEvent(testutil.JSON{"capacity": 5}), f.center.CreatePartner()
	f.registerNewPartner(event)

	lock := f.server.LockRow("events", event.ID)
	lock.EnqueueRequest(func() testutil.Response { return f.patchEvent(event, testutil.JSON{"capacity": 1}) })
	lock.EnqueueRequest(func() testutil.Response { return postRegistration(partner, event) })
	responses := lock.Release()

	responses[0].RequireStatus(http.StatusOK)
	responses[1].RequireProblem(http.StatusConflict, "event_full")
	f.requireRegisteredCount(event, 1)
}

func TestRace_RegistrationRefusesWaitingCapacityDecrease(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	event, partner := f.createEvent(testutil.JSON{"capacity": 5}), f.center.CreatePartner()
	f.registerNewPartner(event)

	lock := f.server.LockRow("events", event.ID)
	lock.EnqueueRequest(func() testutil.Response { return postRegistration(partner, event) })
	lock.EnqueueRequest(func() testutil.Response { return f.patchEvent(event, testutil.JSON{"capacity": 1}) })
	responses := lock.Release()

	responses[0].RequireStatus(http.StatusCreated)
	responses[1].RequireProblem(http.StatusConflict, "capacity_below_count")
	f.requireRegisteredCount(event, 2)
}

func TestRace_EventCancellationClosesWaitingRegistration(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	event, partner := f.createEvent(nil), f.center.CreatePartner()

	lock := f.server.LockRow("events", event.ID)
	lock.EnqueueRequest(func() testutil.Response { return f.cancelEvent(event) })
	lock.EnqueueRequest(func() testutil.Response { return postRegistration(partner, event) })

	lock.Release()[1].RequireProblem(http.StatusConflict, "registration_closed")
	f.requireRegisteredCount(event, 0)
}

func TestRace_SecondEditOfOneVersionConflicts(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	event := f.createEvent(nil)

	lock := f.server.LockRow("events", event.ID)
	lock.EnqueueRequest(func() testutil.Response { return f.patchEvent(event, testutil.JSON{"title": "First"}) })
	lock.EnqueueRequest(func() testutil.Response { return f.patchEvent(event, testutil.JSON{"title": "Second"}) })

	lock.Release()[1].RequireProblem(http.StatusConflict, "version_conflict")
	assert.Equal(t, "First", f.getEvent(f.admin, event).Title)
}

func TestRace_RegistrationThatWaitsPastStartIsClosed(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	event, partner := f.createEvent(nil), f.center.CreatePartner()

	lock := f.server.LockRow("events", event.ID)
	lock.EnqueueRequest(func() testutil.Response { return postRegistration(partner, event) })
	f.server.Clock.Set(event.StartAt)

	lock.Release()[0].RequireProblem(http.StatusConflict, "registration_closed")
	f.requireRegisteredCount(event, 0)
}
