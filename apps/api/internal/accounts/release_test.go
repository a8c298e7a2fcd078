package accounts_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"loggia/api/internal/openapi"
	"loggia/api/internal/platform/realtime"
	"loggia/api/internal/testutil"
)

func TestDeactivateUser_ClosesSocketAndUnassignsStartedTask(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	employee := f.center.CreateEmployee()
	task := testutil.Decode[openapi.Task](f.admin.Post(f.center.BuildPath("/tasks"), testutil.JSON{
		"type": "operational", "title": "Repair shutter", "dueDate": "2027-03-10", "assigneeEmployeeId": employee.Employee.ID,
	}), http.StatusCreated)
	taskPath := f.center.BuildPath("/tasks/%s", task.ID)
	employee.Post(taskPath+"/updates", testutil.JSON{"status": "in_progress"}).RequireStatus(http.StatusOK)
	require.Equal(t, 1, *f.getEmployee(employee.Employee.ID).OpenTaskCount)
	socket := employee.OpenSocket()

	f.updateEmployee(employee.Employee.ID, testutil.JSON{"active": false}).RequireStatus(http.StatusOK)

	assert.Empty(t, socket.WaitForClose(realtime.CloseAccessRevoked))
	employee.Get(taskPath).RequireProblem(http.StatusForbidden, "account_deactivated")
	task = testutil.Decode[openapi.Task](f.admin.Get(taskPath), http.StatusOK)
	assert.Equal(t, openapi.TaskStatusPending, task.Status)
	assert.Nil(t, task.AssigneeEmployeeID)
}
