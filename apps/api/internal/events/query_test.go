package events_test

import (
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"loggia/api/internal/openapi"
	"loggia/api/internal/testutil"
)

func (f fixture) scheduleEvent(title, startAt, endAt string) openapi.Event {
	return f.createEvent(testutil.JSON{"title": title, "startAt": startAt, "endAt": endAt})
}

func (f fixture) listAttendees(event openapi.Event, query string) openapi.AttendeePage {
	return testutil.Decode[openapi.AttendeePage](f.admin.Get(buildRegistrationsPath(event)+"?"+query), http.StatusOK)
}

func TestGetEvent_DerivesStatusFromCountAndClock(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	event := f.createEvent(testutil.JSON{"capacity": 1})
	assert.Equal(t, openapi.EventStatusOpen, f.getEvent(f.admin, event).Status)

	f.registerNewPartner(event)
	assert.Equal(t, openapi.EventStatusFull, f.getEvent(f.admin, event).Status)

	f.server.Clock.Set(event.StartAt)
	assert.Equal(t, openapi.EventStatusClosed, f.getEvent(f.admin, event).Status)

	f.server.Clock.Set(event.EndAt)
	assert.Equal(t, openapi.EventStatusEnded, f.getEvent(f.admin, event).Status)
}

func TestReadEvents_ShowsDraftsOnlyToAdministrators(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.createEvent(testutil.JSON{"title": "Published"})
	draft := f.createEvent(testutil.JSON{"title": "Draft", "published": false})

	assert.ElementsMatch(t, []string{"Published", "Draft"}, f.listTitles(f.admin, ""))
	for _, actor := range []testutil.Actor{f.center.CreateEmployee(), f.center.CreatePartner()} {
		assert.Equal(t, []string{"Published"}, f.listTitles(actor, ""))
		actor.Get(f.center.BuildPath("/events/%s", draft.ID)).RequireStatus(http.StatusNotFound)
	}
}

func TestListEvents_OmitsOtherCenterOfSameAdministrator(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.createEvent(nil)

	f.center = f.server.CreateCenter()

	assert.Empty(t, f.listTitles(f.center.AddStaffMember(f.admin), ""))
}

func TestListEvents_IncludesOnlyRegistrationOfOwnPartner(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.scheduleEvent("Earlier", "2027-03-02T10:00:00Z", "2027-03-02T11:00:00Z")
	partner := f.center.CreatePartner()
	expected := testutil.Decode[openapi.EventRegistration](postRegistration(partner, f.createEvent(nil)), http.StatusCreated)

	ownItems := f.listEvents(f.center.CreatePartnerUser(partner), "").Items
	otherItems := f.listEvents(f.center.CreatePartner(), "").Items

	assert.Nil(t, ownItems[0].Registration)
	assert.Equal(t, &expected, ownItems[1].Registration)
	assert.Nil(t, otherItems[1].Registration)
}

func TestListEvents_FiltersByDatesOfCenterTimezone(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.scheduleEvent("Ends at midnight", "2027-03-31T20:00:00-06:00", "2027-04-01T00:00:00-06:00")
	f.scheduleEvent("Spans month end", "2027-03-31T23:00:00-06:00", "2027-04-01T02:00:00-06:00")
	f.scheduleEvent("Starts at midnight", "2027-04-01T00:00:00-06:00", "2027-04-01T01:00:00-06:00")

	assert.Equal(t, []string{"Ends at midnight", "Spans month end"}, f.listTitles(f.admin, "from=2027-03-01&to=2027-03-31"))
	assert.Equal(t, []string{"Spans month end", "Starts at midnight"}, f.listTitles(f.admin, "from=2027-04-01&to=2027-04-30"))
}

func TestListEvents_CoversDateWith25Hours(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.server.UpdateColumn(&f.center.Center, "timezone", "Europe/Madrid")
	f.scheduleEvent("First hour", "2027-10-31T00:00:00+02:00", "2027-10-31T00:30:00+02:00")
	f.scheduleEvent("Last hour", "2027-10-31T23:30:00+01:00", "2027-11-01T00:00:00+01:00")
	f.scheduleEvent("Next date", "2027-11-01T00:00:00+01:00", "2027-11-01T00:30:00+01:00")

	assert.Equal(t, []string{"First hour", "Last hour"}, f.listTitles(f.admin, "from=2027-10-31&to=2027-10-31"))
}

func TestListEvents_RefusesReversedDateRange(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.admin.Get(f.center.BuildPath("/events?from=2027-03-02&to=2027-03-01")).RequireFieldError("to")
}

func TestListEvents_SplitsByEndAndListsEndedLatestFirst(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.scheduleEvent("Future", "2027-03-09T10:00:00Z", "2027-03-09T11:00:00Z")
	f.scheduleEvent("Oldest", "2027-03-02T10:00:00Z", "2027-03-02T11:00:00Z")
	f.scheduleEvent("Running", "2027-03-05T09:00:00Z", "2027-03-05T12:00:00Z")
	f.server.Clock.Set(f.scheduleEvent("Just ended", "2027-03-05T10:00:00Z", "2027-03-05T11:00:00Z").EndAt)

	assert.Equal(t, []string{"Just ended", "Oldest"}, f.listTitles(f.admin, "ended=true"))
	assert.Equal(t, []string{"Running", "Future"}, f.listTitles(f.admin, "ended=false"))
}

func TestListEvents_PagesThroughEqualStartTimesInBothDirections(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.server.Clock.Set(defaultEndAt)
	expected := []openapi.Event{f.createEvent(nil), f.createEvent(nil), f.createEvent(nil), f.createEvent(nil)}

	for _, query := range []string{"limit=2", "limit=2&ended=true"} {
		firstPage := f.listEvents(f.admin, query)
		require.NotNil(t, firstPage.NextCursor)
		lastPage := f.listEvents(f.admin, query+"&cursor="+*firstPage.NextCursor)

		assert.ElementsMatch(t, expected, slices.Concat(firstPage.Items, lastPage.Items))
		assert.Nil(t, lastPage.NextCursor)
	}
}

func TestListAttendees_DescribesStoreUnitsAndUser(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	event := f.createEvent(nil)
	partner := f.registerNewPartner(event)
	f.server.UpdateColumn(&partner.Premises, "unit_code", "A-10")
	f.server.UpdateColumn(new(f.center.CreatePremises(&partner.Partner.ID)), "unit_code", "A-2")

	assert.Equal(t, []openapi.Attendee{{
		ID:          f.getEvent(partner, event).Registration.ID,
		EventID:     event.ID,
		PartnerID:   partner.Partner.ID,
		PartnerName: partner.Partner.CompanyName,
		UnitCodes:   []string{"A-2", "A-10"},
		UserID:      partner.User.ID,
		UserName:    partner.User.DisplayName,
		Status:      openapi.RegistrationStatusRegistered,
		CreatedAt:   testutil.StartTime,
	}}, f.listAttendees(event, "").Items)
}

func TestListAttendees_IncludesPartnerWithoutUnit(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	event := f.createEvent(nil)
	f.server.UpdateColumn(new(f.registerNewPartner(event).Premises), "partner_id", nil)

	attendees := f.listAttendees(event, "").Items

	require.Len(t, attendees, 1)
	assert.Empty(t, attendees[0].UnitCodes)
}

func TestListAttendees_PagesThroughActiveRegistrationsOldestFirst(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	event := f.createEvent(nil)
	deleteRegistration(f.registerNewPartner(event), event).RequireStatus(http.StatusNoContent)
	firstPartner := f.registerNewPartner(event)
	f.server.Clock.Advance(time.Microsecond)
	secondPartner := f.registerNewPartner(event)

	firstPage := f.listAttendees(event, "limit=1")
	require.NotNil(t, firstPage.NextCursor)
	lastPage := f.listAttendees(event, "limit=1&cursor="+*firstPage.NextCursor)

	assert.Equal(t, firstPartner.Partner.ID, firstPage.Items[0].PartnerID)
	assert.Equal(t, secondPartner.Partner.ID, lastPage.Items[0].PartnerID)
	assert.Nil(t, lastPage.NextCursor)
}

func TestListEvents_SearchesTitleAndPlace(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.createEvent(nil)
	f.createEvent(testutil.JSON{"title": "Día del Niño", "place": "Roof terrace"})

	assert.Equal(t, []string{"Día del Niño"}, f.listTitles(f.admin, "q=nino"))
	assert.Equal(t, []string{"Night market"}, f.listTitles(f.admin, "q=atrium"))
}

func TestCountEvents_CountsEventsVisibleToCaller(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	partner := f.center.CreatePartner()
	f.scheduleEvent("Winter sale", "2027-01-10T10:00:00Z", "2027-01-10T12:00:00Z")
	f.createEvent(nil)
	f.createEvent(testutil.JSON{"published": false})

	for query, expected := range map[string]openapi.EventCounts{
		"":         {Upcoming: 1, Ended: 1},
		"q=winter": {Ended: 1},
	} {
		assert.Equal(t, expected, testutil.Decode[openapi.EventCounts](partner.Get(f.center.BuildPath("/event-counts?%s", query)), http.StatusOK), query)
	}
}

func TestListAttendees_SearchesPartners(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	event := f.createEvent(nil)
	f.registerNewPartner(event)
	expected := f.registerNewPartner(event)

	attendees := f.listAttendees(event, "q="+expected.Premises.UnitCode).Items

	require.Len(t, attendees, 1)
	assert.Equal(t, expected.Partner.ID, attendees[0].PartnerID)
}
