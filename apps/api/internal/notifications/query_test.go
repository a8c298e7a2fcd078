package notifications_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"loggia/api/internal/openapi"
	"loggia/api/internal/testutil"
)

func (f fixture) markRead(body testutil.JSON) {
	f.admin.Post(f.center.BuildPath("/notifications/read"), body).RequireStatus(http.StatusNoContent)
}

func TestListNotifications_PagesNewestFirst(t *testing.T) {
	f := newFixture(t)
	f.notify(f.buildInput("Older"))
	f.notify(f.buildInput("Newer"))

	first := testutil.Decode[openapi.NotificationPage](f.admin.Get(f.center.BuildPath("/notifications?limit=1")), http.StatusOK)
	second := testutil.Decode[openapi.NotificationPage](f.admin.Get(f.center.BuildPath("/notifications?cursor=%s", *first.NextCursor)), http.StatusOK)

	assert.Equal(t, []string{"Newer", "Older"}, []string{first.Items[0].Title, second.Items[0].Title})
}

func TestListNotifications_OmitsOtherCenters(t *testing.T) {
	f := newFixture(t)
	input := f.buildInput("New ticket")
	input.CenterID = f.server.CreateCenter().AddStaffMember(f.admin).Employee.CenterID

	f.notify(input)

	assert.Empty(t, f.admin.ListNotifications())
}

func TestMarkRead_MarksOnlyGivenIDs(t *testing.T) {
	f := newFixture(t)
	f.notify(f.buildInput("Older"))
	f.notify(f.buildInput("Newer"))

	f.markRead(testutil.JSON{"ids": []uuid.UUID{f.admin.ListNotifications()[0].ID}})

	items := f.admin.ListNotifications()
	assert.Equal(t, []bool{true, false}, []bool{items[0].Read, items[1].Read})
}

func TestMarkRead_MarksNothingForEmptyList(t *testing.T) {
	f := newFixture(t)
	f.notify(f.buildInput("New ticket"))

	f.markRead(testutil.JSON{"ids": []uuid.UUID{}})

	assert.Equal(t, 1, f.countUnread(f.admin))
}

func TestMarkRead_MarksAllOfCallerWithoutIDs(t *testing.T) {
	f := newFixture(t)
	otherAdmin := f.center.CreateAdmin()
	f.notify(f.buildInput("Older"))
	f.notify(f.buildInput("Newer"))

	f.markRead(testutil.JSON{})

	assert.Equal(t, 0, f.countUnread(f.admin))
	assert.Equal(t, 2, f.countUnread(otherAdmin))
}
