package events_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"loggia/api/internal/openapi"
	"loggia/api/internal/testutil"
)

func TestCreateEvent_StoresDraftByDefault(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	created := testutil.Decode[openapi.Event](f.admin.Post(f.center.BuildPath("/events"), testutil.JSON{
		"title": "Night market", "description": "Live music", "place": "Atrium", "capacity": 12,
		"startAt": "2027-03-10T18:00:00-06:00", "endAt": "2027-03-10T21:00:00-06:00",
	}), http.StatusCreated)

	expected := openapi.Event{
		ID: created.ID, CenterID: f.center.ID, Title: "Night market", Description: "Live music", Place: "Atrium",
		StartAt: defaultStartAt, EndAt: defaultEndAt, Capacity: new(12), Status: openapi.EventStatusDraft, Version: 1,
	}
	assert.Equal(t, expected, created)
	assert.Equal(t, expected, f.getEvent(f.admin, created))
}

func TestCreateEvent_RequiresEndAfterStart(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	for _, endAt := range []string{"2027-03-10T11:00:00Z", "2027-03-10T12:00:00Z", "2027-03-10T12:00:00.0000001Z"} {
		response := f.postEvent(testutil.JSON{"startAt": "2027-03-10T12:00:00Z", "endAt": endAt})
		assert.Equal(t, "The end must be after the start.", response.RequireFieldError("endAt"))
	}
}

func TestManageEvent_IsForbiddenForOtherRoles(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	event := f.createEvent(nil)
	eventPath := f.center.BuildPath("/events/%s", event.ID)

	for _, actor := range []testutil.Actor{f.center.CreateEmployee(), f.center.CreatePartner()} {
		actor.Post(f.center.BuildPath("/events"), testutil.JSON{}).RequireStatus(http.StatusForbidden)
		actor.Patch(eventPath, testutil.JSON{"version": 1}).RequireStatus(http.StatusForbidden)
		actor.Post(eventPath+"/cancel", nil).RequireStatus(http.StatusForbidden)
		actor.Get(buildRegistrationsPath(event)).RequireStatus(http.StatusForbidden)
	}
}

func TestManageEvent_HidesEventOfOtherCenter(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	event, otherCenter := f.createEvent(nil), f.server.CreateCenter()
	otherAdmin, eventPath := otherCenter.CreateAdmin(), otherCenter.BuildPath("/events/%s", event.ID)

	otherAdmin.Get(eventPath).RequireStatus(http.StatusNotFound)
	otherAdmin.Patch(eventPath, testutil.JSON{"version": 1}).RequireStatus(http.StatusNotFound)
	otherAdmin.Post(eventPath+"/cancel", nil).RequireStatus(http.StatusNotFound)
	otherAdmin.Get(buildRegistrationsPath(event)).RequireStatus(http.StatusNotFound)
}

func TestUpdateEvent_ChangesOnlySentFields(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	event := f.createEvent(testutil.JSON{"description": "Live music", "capacity": 12})

	response := f.patchEvent(event, testutil.JSON{"title": "Day market", "description": ""})

	expected := event
	expected.Title, expected.Description, expected.Version = "Day market", "", 2
	assert.Equal(t, expected, testutil.Decode[openapi.Event](response, http.StatusOK))
	assert.Equal(t, expected, f.getEvent(f.admin, event))
}

func TestUpdateEvent_RemovesCapacityOnNull(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	event := f.createEvent(testutil.JSON{"capacity": 12})

	f.patchEvent(event, testutil.JSON{"capacity": nil}).RequireStatus(http.StatusOK)

	assert.Nil(t, f.getEvent(f.admin, event).Capacity)
}

func TestUpdateEvent_RefusesStartAfterStoredEnd(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.patchEvent(f.createEvent(nil), testutil.JSON{"startAt": defaultEndAt}).RequireFieldError("endAt")
}

func TestUpdateEvent_LimitsCapacityToRegisteredCount(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	event := f.createEvent(nil)
	f.registerNewPartner(event)
	f.registerNewPartner(event)

	problem := f.patchEvent(event, testutil.JSON{"capacity": 1}).RequireProblem(http.StatusConflict, "capacity_below_count")

	assert.Equal(t, "2 stores are already registered.", problem.Title)
	f.patchEvent(event, testutil.JSON{"capacity": 2}).RequireStatus(http.StatusOK)
}

func TestUpdateEvent_RefusesUnpublishingWithRegistrations(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	event := f.createEvent(nil)
	f.registerNewPartner(event)

	f.patchEvent(event, testutil.JSON{"published": false}).RequireProblem(http.StatusConflict, "event_has_registrations")
}

func TestUpdateEvent_UnpublishesAfterLastCancellation(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	event := f.createEvent(nil)
	deleteRegistration(f.registerNewPartner(event), event).RequireStatus(http.StatusNoContent)

	f.patchEvent(event, testutil.JSON{"published": false}).RequireStatus(http.StatusOK)

	assert.Equal(t, openapi.EventStatusDraft, f.getEvent(f.admin, event).Status)
}

func TestUpdateEvent_RefusesCancelledEvent(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	event := testutil.Decode[openapi.Event](f.cancelEvent(f.createEvent(nil)), http.StatusOK)

	f.patchEvent(event, testutil.JSON{"title": "Day market"}).RequireProblem(http.StatusConflict, "event_cancelled")
}

func TestCancelEvent_KeepsEventVisibleWithRegistrations(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	event := f.createEvent(nil)
	partner := f.registerNewPartner(event)

	f.cancelEvent(event).RequireStatus(http.StatusOK)

	assert.Equal(t, openapi.EventStatusCancelled, f.getEvent(partner, event).Status)
	f.requireRegisteredCount(event, 1)
}

func TestCancelEvent_IsIdempotent(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	event := f.createEvent(nil)
	expected := testutil.Decode[openapi.Event](f.cancelEvent(event), http.StatusOK)

	assert.Equal(t, expected, testutil.Decode[openapi.Event](f.cancelEvent(event), http.StatusOK))
}

func TestCancelEvent_RefusesEndedEvent(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	event := f.createEvent(nil)

	f.server.Clock.Set(event.EndAt)

	f.cancelEvent(event).RequireProblem(http.StatusConflict, "event_ended")
}
