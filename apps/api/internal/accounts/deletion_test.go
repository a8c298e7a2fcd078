package accounts_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"loggia/api/internal/openapi"
	"loggia/api/internal/testutil"
)

func TestApproveDeletion_LeavesNameAndEmailInNoTable(t *testing.T) {
	t.Parallel()
	const displayName = "Ximena Quiroga"
	f := newFixture(t)
	employee := f.center.CreateEmployee()
	employee.Patch("/me", testutil.JSON{"displayName": displayName}).RequireStatus(http.StatusOK)
	response := employee.Post(f.center.BuildPath("/tickets"), testutil.JSON{"category": "other", "title": "Leak"})
	ticket := testutil.Decode[openapi.Ticket](response, http.StatusCreated)
	employee.Post(f.center.BuildPath("/tickets/%s/comments", ticket.ID), testutil.JSON{"text": "Any news?"}).RequireStatus(http.StatusCreated)
	f.admin.Post(f.center.BuildPath("/tasks"), testutil.JSON{
		"ticketId": ticket.ID, "type": "operational", "title": "Repair", "dueDate": "2027-03-10", "assigneeEmployeeId": employee.Employee.ID,
	}).RequireStatus(http.StatusCreated)
	requestDeletion(employee)

	f.approveDeletion(employee.User.ID).RequireStatus(http.StatusNoContent)

	tableNames, err := f.server.DB.Migrator().GetTables()
	require.NoError(t, err)
	require.Contains(t, tableNames, "notifications")
	for _, tableName := range tableNames {
		for _, value := range []string{displayName, employee.User.Email} {
			assert.Zero(t, f.server.CountRows(tableName, "strpos("+tableName+"::text, ?) > 0", value), "%q in %s", value, tableName)
		}
	}
}
