package tickets_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"loggia/api/internal/testutil"
)

func TestNotifications_NewTicketReachesAdministratorsOnly(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.createTicket(f.partner, nil)

	assert.Equal(t, []string{"New ticket from " + f.partner.Partner.CompanyName}, f.admin.ListNotificationTitles())
	assert.Empty(t, f.employee.ListNotificationTitles())
}

func TestNotifications_StatusReachesUsersOfPartnerExceptActor(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	secondUser := f.center.CreatePartnerUser(f.partner)

	f.createTicketInStatus("closed")

	expectedTitles := []string{"Ticket #1 was closed", "Ticket #1 was resolved", "Ticket #1 is in progress", "Ticket #1 was assigned"}
	assert.Equal(t, expectedTitles, secondUser.ListNotificationTitles())
	assert.Equal(t, expectedTitles[1:], f.partner.ListNotificationTitles())
}

func TestNotifications_InternalTicketReachesCreatorAndNotOccupant(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	ticket := f.createTicket(f.employee, testutil.JSON{"premisesId": f.partner.Premises.ID})

	f.postComment(f.admin, ticket.ID, nil).RequireStatus(http.StatusCreated)
	f.postAction(f.admin, ticket.ID, "reject").RequireStatus(http.StatusOK)

	assert.Equal(t, []string{"Ticket #1 was rejected", "New comment on ticket #1"}, f.employee.ListNotificationTitles())
	assert.Empty(t, f.partner.ListNotificationTitles())
}

func TestNotifications_TaskReachesEachAssigneeOnce(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	task, nextAssignee := f.createTask(nil), f.center.CreateEmployee()

	for _, version := range []int{1, 2} {
		f.patchTask(task.ID, testutil.JSON{"version": version, "assigneeEmployeeId": nextAssignee.Employee.ID}).RequireStatus(http.StatusOK)
	}

	assert.Equal(t, []string{"New task for you"}, f.employee.ListNotificationTitles())
	assert.Equal(t, []string{"New task for you"}, nextAssignee.ListNotificationTitles())
}

func TestNotifications_InternalTicketDoesNotNameCreator(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.createTicket(f.employee, testutil.JSON{"premisesId": f.partner.Premises.ID})

	assert.Equal(t, []string{"New internal ticket"}, f.admin.ListNotificationTitles())
}

func TestNotifications_ReopenedTicketReachesAdministratorsWithReason(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	ticket := f.createTicketInStatus("resolved")

	f.postAction(f.partner, ticket.ID, "reopen").RequireStatus(http.StatusOK)

	latest := f.admin.ListNotifications()[0]
	assert.Equal(t, "Ticket #1 was reopened", latest.Title)
	assert.Equal(t, "Some reason", latest.Body)
}

func TestNotifications_PartnerCommentReachesAssigneeOfOpenTask(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	ticket := f.createTicketInStatus("in_progress")

	f.postComment(f.partner, ticket.ID, nil).RequireStatus(http.StatusCreated)

	assert.Contains(t, f.employee.ListNotificationTitles(), "New comment on ticket #1")
	assert.NotContains(t, f.admin.ListNotificationTitles(), "New comment on ticket #1")
}

func TestNotifications_PartnerCommentReachesAdministratorsWithoutOpenTask(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	for _, status := range []string{"new", "resolved"} {
		ticket := f.createTicketInStatus(status)

		f.postComment(f.partner, ticket.ID, nil).RequireStatus(http.StatusCreated)

		expectedTitle := fmt.Sprintf("New comment on ticket #%d", ticket.Number)
		assert.Contains(t, f.admin.ListNotificationTitles(), expectedTitle)
		assert.NotContains(t, f.employee.ListNotificationTitles(), expectedTitle)
	}
}

func TestNotifications_CreatorCommentOnInternalTicketReachesAdministrators(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	ticket := f.createTicket(f.employee, nil)

	f.postComment(f.employee, ticket.ID, nil).RequireStatus(http.StatusCreated)

	assert.Contains(t, f.admin.ListNotificationTitles(), "New comment on ticket #1")
}

func TestNotifications_StaffCommentReachesOnlyPartner(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	ticket := f.createTicketInStatus("new")

	f.postComment(f.employee, ticket.ID, nil).RequireStatus(http.StatusCreated)

	assert.Contains(t, f.partner.ListNotificationTitles(), "New comment on ticket #1")
	assert.NotContains(t, f.admin.ListNotificationTitles(), "New comment on ticket #1")
}
