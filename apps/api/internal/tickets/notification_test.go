package tickets_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"loggia/api/internal/openapi"
	"loggia/api/internal/platform/convert"
	"loggia/api/internal/testutil"
)

// listNotificationTitles returns the titles of the notifications of actor, newest first.
func (f fixture) listNotificationTitles(actor testutil.Actor) []string {
	page := testutil.Decode[openapi.NotificationPage](actor.Get(f.center.BuildPath("/notifications")), http.StatusOK)
	return convert.MapSlice(page.Items, func(notification openapi.Notification) string { return notification.Title })
}

func TestNotifications_NewTicketReachesAdministratorsOnly(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.createTicket(f.partner, nil)

	assert.Equal(t, []string{"New ticket from " + f.partner.Partner.CompanyName}, f.listNotificationTitles(f.admin))
	assert.Empty(t, f.listNotificationTitles(f.employee))
}

func TestNotifications_StatusReachesUsersOfPartnerExceptActor(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	secondUser := f.center.CreatePartnerUser(f.partner)

	f.createTicketInStatus("closed")

	expectedTitles := []string{"Ticket #1 was closed", "Ticket #1 was resolved", "Ticket #1 is in progress", "Ticket #1 was assigned"}
	assert.Equal(t, expectedTitles, f.listNotificationTitles(secondUser))
	assert.Equal(t, expectedTitles[1:], f.listNotificationTitles(f.partner))
}

func TestNotifications_InternalTicketReachesCreatorAndNotOccupant(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	ticket := f.createTicket(f.employee, testutil.JSON{"premisesId": f.partner.Premises.ID})

	f.postComment(f.admin, ticket.ID, nil).RequireStatus(http.StatusCreated)
	f.postAction(f.admin, ticket.ID, "reject").RequireStatus(http.StatusOK)

	assert.Equal(t, []string{"Ticket #1 was rejected", "New comment on ticket #1"}, f.listNotificationTitles(f.employee))
	assert.Empty(t, f.listNotificationTitles(f.partner))
}

func TestNotifications_TaskReachesEachAssigneeOnce(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	task, nextAssignee := f.createTask(nil), f.center.CreateEmployee()

	for _, version := range []int{1, 2} {
		f.patchTask(task.ID, testutil.JSON{"version": version, "assigneeEmployeeId": nextAssignee.Employee.ID}).RequireStatus(http.StatusOK)
	}

	assert.Equal(t, []string{"New task for you"}, f.listNotificationTitles(f.employee))
	assert.Equal(t, []string{"New task for you"}, f.listNotificationTitles(nextAssignee))
}
