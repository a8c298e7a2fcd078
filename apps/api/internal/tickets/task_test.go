package tickets_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"loggia/api/internal/openapi"
	"loggia/api/internal/testutil"
)

func TestCreateTask_StoresTaskWithoutTicketOrAssignee(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	task := f.createTask(testutil.JSON{"type": "administrative", "assigneeEmployeeId": nil})

	assert.Equal(t, f.getTask(task.ID), task)
	assert.Equal(t, openapi.TaskStatusPending, task.Status)
	assert.Nil(t, task.Ticket)
	assert.Nil(t, task.AssigneeEmployeeID)
}

func TestCreateTask_RefusesDeactivatedAssignee(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.server.UpdateColumn(&f.employee.Employee, "active", false)

	f.postTask(f.admin, nil).RequireFieldError("assigneeEmployeeId")
}

func TestGetTask_ShowsPremisesAndDescriptionOfTicket(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	ticket := f.createTicket(f.partner, testutil.JSON{"description": "Above the till"})

	task := f.getTask(f.createTask(testutil.JSON{"ticketId": ticket.ID}).ID)

	assert.Equal(t, &openapi.TaskTicket{
		ID: ticket.ID, Number: 1, Title: "Water leak", Description: "Above the till", Category: "maintenance", PhotoKeys: ticket.PhotoKeys,
		UnitCode: &f.partner.Premises.UnitCode, Floor: &f.partner.Premises.Floor, PartnerName: &f.partner.Partner.CompanyName,
	}, task.Ticket)
}

func TestUpdateTask_ChangesOnlySentFields(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	expected := f.createTask(testutil.JSON{"description": "Bring a ladder"})

	f.patchTask(expected.ID, testutil.JSON{"description": "", "priority": "high", "dueDate": "2027-03-05"}).RequireStatus(http.StatusOK)

	expected.Description, expected.Priority, expected.DueDate.Time, expected.Version = "", "high", expected.DueDate.AddDate(0, 0, 3), 2
	assert.Equal(t, expected, f.getTask(expected.ID))
}

func TestUpdateTask_RefusesStaleVersion(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	task := f.createTask(nil)
	f.patchTask(task.ID, testutil.JSON{"priority": "high"}).RequireStatus(http.StatusOK)

	f.patchTask(task.ID, testutil.JSON{"priority": "low"}).RequireProblem(http.StatusConflict, "version_conflict")
}

func TestCreateTaskUpdate_AddsFivePhotosBesideFiveOfTicket(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	ticketKeys, taskKeys := f.partner.UploadPhotos(5), f.employee.UploadPhotos(5)
	task := f.createTask(testutil.JSON{"ticketId": f.createTicket(f.partner, testutil.JSON{"photoKeys": ticketKeys}).ID})

	f.updateTask(task.ID, testutil.JSON{"photoKeys": taskKeys})

	task = f.getTask(task.ID)
	assert.Equal(t, ticketKeys, task.Ticket.PhotoKeys)
	assert.Equal(t, taskKeys, task.PhotoKeys)
	for index := range 5 {
		f.employee.DownloadFile(ticketKeys[index]).RequireStatus(http.StatusOK)
		f.admin.DownloadFile(taskKeys[index]).RequireStatus(http.StatusOK)
	}
}

func TestCreateTaskUpdate_RefusesSixthPhotoAndChangesNothing(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	task := f.updateTask(f.createTask(nil).ID, testutil.JSON{"photoKeys": f.employee.UploadPhotos(4)})

	f.postTaskUpdate(f.employee, task.ID, testutil.JSON{"status": "done", "photoKeys": f.employee.UploadPhotos(2)}).RequireFieldError("photoKeys")

	assert.Equal(t, task, f.getTask(task.ID))
}

func TestCreateTaskUpdate_AppendsNotesAsParagraphs(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	task := f.createTask(nil)

	f.updateTask(task.ID, testutil.JSON{"notes": "Valve closed."})
	f.updateTask(task.ID, testutil.JSON{"status": "done"})
	f.updateTask(task.ID, testutil.JSON{"notes": "Pipe replaced."})

	assert.Equal(t, "Valve closed.\n\nPipe replaced.", f.getTask(task.ID).Notes)
}

func TestCreateTaskUpdate_RefusesEmptyUpdate(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.postTaskUpdate(f.employee, f.createTask(nil).ID, testutil.JSON{"notes": " "}).RequireFieldError("notes")
}

func TestCreateTaskUpdate_AllowsAdministratorOnAnyTask(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.postTaskUpdate(f.admin, f.createTask(nil).ID, testutil.JSON{"status": "done"}).RequireStatus(http.StatusOK)
}

func TestCreateTaskUpdate_NamesCancellationInRefusal(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	task := f.createTask(nil)
	f.cancelTask(task.ID).RequireStatus(http.StatusOK)

	response := f.postTaskUpdate(f.employee, task.ID, testutil.JSON{"notes": "Valve closed."})

	assert.Equal(t, "This task was cancelled", response.RequireProblem(http.StatusConflict, "invalid_transition").Title)
}

func TestCreateTaskUpdate_NamesReassignmentInRefusal(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	for expectedTitle, nextAssigneeID := range map[string]any{
		"This task is now assigned to someone else": f.admin.Employee.ID,
		"This task is no longer assigned to you":    nil,
	} {
		task := f.createTask(nil)
		f.patchTask(task.ID, testutil.JSON{"assigneeEmployeeId": nextAssigneeID}).RequireStatus(http.StatusOK)

		response := f.postTaskUpdate(f.employee, task.ID, testutil.JSON{"status": "done"})

		assert.Equal(t, expectedTitle, response.RequireProblem(http.StatusForbidden, "forbidden").Title)
	}
}
