package events_test

import (
	"maps"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"loggia/api/internal/openapi"
	"loggia/api/internal/platform/convert"
	"loggia/api/internal/testutil"
)

var (
	defaultStartAt = testutil.ParseTime("2027-03-10T18:00:00-06:00")
	defaultEndAt   = testutil.ParseTime("2027-03-10T21:00:00-06:00")
)

// fixture is a running server with one center and its administrator.
type fixture struct {
	t      *testing.T
	server *testutil.Server
	center testutil.Center
	admin  testutil.Actor
}

func newFixture(t *testing.T) fixture {
	server := testutil.NewServer(t)
	center := server.CreateCenter()
	return fixture{t: t, server: server, center: center, admin: center.CreateAdmin()}
}

// postEvent sends a published event without a capacity, changed by overrides.
func (f fixture) postEvent(overrides testutil.JSON) testutil.Response {
	body := testutil.JSON{"title": "Night market", "place": "Atrium", "startAt": defaultStartAt, "endAt": defaultEndAt, "published": true}
	maps.Copy(body, overrides)
	return f.admin.Post(f.center.BuildPath("/events"), body)
}

func (f fixture) createEvent(overrides testutil.JSON) openapi.Event {
	return testutil.Decode[openapi.Event](f.postEvent(overrides), http.StatusCreated)
}

func (f fixture) patchEvent(event openapi.Event, changes testutil.JSON) testutil.Response {
	body := testutil.JSON{"version": event.Version}
	maps.Copy(body, changes)
	return f.admin.Patch(f.center.BuildPath("/events/%s", event.ID), body)
}

func (f fixture) cancelEvent(event openapi.Event) testutil.Response {
	return f.admin.Post(f.center.BuildPath("/events/%s/cancel", event.ID), nil)
}

func (f fixture) getEvent(actor testutil.Actor, event openapi.Event) openapi.Event {
	return testutil.Decode[openapi.Event](actor.Get(f.center.BuildPath("/events/%s", event.ID)), http.StatusOK)
}

func (f fixture) listEvents(actor testutil.Actor, query string) openapi.EventPage {
	return testutil.Decode[openapi.EventPage](actor.Get(f.center.BuildPath("/events?%s", query)), http.StatusOK)
}

func (f fixture) listTitles(actor testutil.Actor, query string) []string {
	return convert.MapSlice(f.listEvents(actor, query).Items, func(event openapi.Event) string { return event.Title })
}

func (f fixture) createPartners(partnerCount int) []testutil.Actor {
	partners := make([]testutil.Actor, partnerCount)
	for index := range partners {
		partners[index] = f.center.CreatePartner()
	}
	return partners
}

func (f fixture) registerNewPartner(event openapi.Event) testutil.Actor {
	partner := f.center.CreatePartner()
	postRegistration(partner, event).RequireStatus(http.StatusCreated)
	return partner
}

func (f fixture) countActiveRegistrations(event openapi.Event) int {
	return f.server.CountRows("event_registrations", "event_id = ? AND status = 'registered'", event.ID)
}

// requireRegisteredCount checks both the counter and the rows that it counts.
func (f fixture) requireRegisteredCount(event openapi.Event, expectedCount int) {
	f.t.Helper()
	require.Equal(f.t, expectedCount, f.getEvent(f.admin, event).RegisteredCount, "registeredCount")
	require.Equal(f.t, expectedCount, f.countActiveRegistrations(event), "active rows")
}

func buildRegistrationsPath(event openapi.Event) string {
	return "/events/" + event.ID.String() + "/registrations"
}

func postRegistration(partner testutil.Actor, event openapi.Event) testutil.Response {
	return partner.Post(buildRegistrationsPath(event), nil)
}

func deleteRegistration(partner testutil.Actor, event openapi.Event) testutil.Response {
	return partner.Delete(buildRegistrationsPath(event) + "/current")
}
