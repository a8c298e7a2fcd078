package accounts_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"loggia/api/internal/openapi"
	"loggia/api/internal/testutil"
)

// sharedCenters is two centers with the same two administrators. otherAdmin has its Employee row of removedCenter.
type sharedCenters struct {
	keptCenter, removedCenter testutil.Center
	admin, otherAdmin         testutil.Actor
	keptEmployeeID            uuid.UUID
}

func newSharedCenters(server *testutil.Server) sharedCenters {
	keptCenter, removedCenter := server.CreateCenter(), server.CreateCenter()
	otherAdmin := keptCenter.CreateAdmin()
	return sharedCenters{
		keptCenter: keptCenter, removedCenter: removedCenter, keptEmployeeID: otherAdmin.Employee.ID,
		admin: removedCenter.AddStaffMember(keptCenter.CreateAdmin()), otherAdmin: removedCenter.AddStaffMember(otherAdmin),
	}
}

func (c sharedCenters) removeAdministrator(target testutil.Actor) testutil.Response {
	return c.admin.Delete(c.removedCenter.BuildPath("/administrators/%s", target.User.ID))
}

func (c sharedCenters) postTask(center testutil.Center, employeeID uuid.UUID) testutil.Response {
	return c.admin.Post(center.BuildPath("/tasks"), testutil.JSON{"type": "operational", "title": "Sweep", "dueDate": "2027-03-10", "assigneeEmployeeId": employeeID})
}

func (c sharedCenters) countUnassignedTasks(center testutil.Center) int {
	return testutil.Decode[openapi.TaskCounts](c.admin.Get(center.BuildPath("/task-counts")), http.StatusOK).Unassigned
}

func TestRemoveAdministrator_EndsAccessToOneCenter(t *testing.T) {
	t.Parallel()
	c := newSharedCenters(testutil.NewServer(t))

	c.removeAdministrator(c.otherAdmin).RequireStatus(http.StatusNoContent)

	c.otherAdmin.Get(c.removedCenter.BuildPath("/home")).RequireStatus(http.StatusNotFound)
	c.otherAdmin.Get(c.keptCenter.BuildPath("/home")).RequireStatus(http.StatusOK)
}

func TestRemoveAdministrator_UnassignsTasksOfThatCenterOnly(t *testing.T) {
	t.Parallel()
	c := newSharedCenters(testutil.NewServer(t))
	c.postTask(c.keptCenter, c.keptEmployeeID).RequireStatus(http.StatusCreated)
	c.postTask(c.removedCenter, c.otherAdmin.Employee.ID).RequireStatus(http.StatusCreated)

	c.removeAdministrator(c.otherAdmin).RequireStatus(http.StatusNoContent)

	assert.Equal(t, 1, c.countUnassignedTasks(c.removedCenter))
	assert.Equal(t, 0, c.countUnassignedTasks(c.keptCenter))
}

func TestRemoveAdministrator_StaysUnassignableAfterReactivation(t *testing.T) {
	t.Parallel()
	c := newSharedCenters(testutil.NewServer(t))
	c.removeAdministrator(c.otherAdmin).RequireStatus(http.StatusNoContent)

	for _, action := range []string{"deactivate", "reactivate"} {
		c.admin.Post(c.keptCenter.BuildPath("/users/%s/%s", c.otherAdmin.User.ID, action), nil).RequireStatus(http.StatusNoContent)
	}

	c.postTask(c.removedCenter, c.otherAdmin.Employee.ID).RequireFieldError("assigneeEmployeeId")
}

func TestAddAdministrator_RestoresEmployeeRowAfterRemoval(t *testing.T) {
	t.Parallel()
	c := newSharedCenters(testutil.NewServer(t))
	c.removeAdministrator(c.otherAdmin).RequireStatus(http.StatusNoContent)

	c.admin.Post(c.removedCenter.BuildPath("/administrators"), testutil.JSON{"userId": c.otherAdmin.User.ID}).RequireStatus(http.StatusNoContent)

	c.postTask(c.removedCenter, c.otherAdmin.Employee.ID).RequireStatus(http.StatusCreated)
}

func TestRemoveAdministrator_RefusesOnlyCenterOfUser(t *testing.T) {
	t.Parallel()
	c := newSharedCenters(testutil.NewServer(t))

	c.removeAdministrator(c.removedCenter.CreateAdmin()).RequireProblem(http.StatusConflict, "only_center")
}

func TestRemoveAdministrator_RefusesLastAdministratorOfCenter(t *testing.T) {
	t.Parallel()
	c := newSharedCenters(testutil.NewServer(t))
	c.removeAdministrator(c.otherAdmin).RequireStatus(http.StatusNoContent)

	c.removeAdministrator(c.admin).RequireProblem(http.StatusConflict, "last_administrator")
}

func TestRemoveAdministrator_RefusesUserOfUnmanagedCenter(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	c := newSharedCenters(server)
	server.CreateCenter().AddStaffMember(c.otherAdmin)

	c.removeAdministrator(c.otherAdmin).RequireProblem(http.StatusForbidden, "forbidden")
}
