package tickets_test

import (
	"net/http"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"loggia/api/internal/openapi"
	"loggia/api/internal/testutil"
)

// createTaskSamples stores one task for each filter, with distinct due dates.
func (f fixture) createTaskSamples() {
	createTask := func(title, dueDate string) openapi.Task {
		return f.createTask(testutil.JSON{"title": title, "dueDate": dueDate})
	}
	f.updateTask(createTask("done first", "2027-02-10").ID, testutil.JSON{"status": "done"})
	f.updateTask(createTask("done last", "2027-02-11").ID, testutil.JSON{"status": "done"})
	f.cancelTask(createTask("cancelled", "2027-02-12").ID).RequireStatus(http.StatusOK)
	createTask("overdue", yesterday)
	createTask("due", today)
	f.updateTask(createTask("started", tomorrow).ID, testutil.JSON{"status": "in_progress"})
	f.createTask(testutil.JSON{"title": "unassigned", "dueDate": "2027-03-09", "assigneeEmployeeId": nil})
}

func (f fixture) countTasks(query string) openapi.TaskCounts {
	return testutil.Decode[openapi.TaskCounts](f.employee.Get(f.center.BuildPath("/task-counts?%s", query)), http.StatusOK)
}

func TestListTasks_AppliesEachFilter(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.createTaskSamples()

	for query, expectedTitles := range map[string][]string{
		"":                      {"done first", "done last", "cancelled", "overdue", "due", "started", "unassigned"},
		"status=open":           {"overdue", "due", "started", "unassigned"},
		"status=open&mine=true": {"overdue", "due", "started"},
		"status=today":          {"overdue", "due", "started"},
		"status=overdue":        {"overdue"},
		"status=unassigned":     {"unassigned"},
		"status=pending":        {"overdue", "due", "unassigned"},
		"status=in_progress":    {"started"},
		"status=done":           {"done last", "done first"},
		"status=cancelled":      {"cancelled"},
	} {
		assert.Equal(t, expectedTitles, f.listTaskTitles(query), query)
	}
}

func TestCountTasks_CountsTasksOfCenterOrCaller(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.createTaskSamples()

	assert.Equal(t, openapi.TaskCounts{Open: 4, Today: 3, Overdue: 1, Unassigned: 1, Pending: 3, InProgress: 1, Done: 2, Cancelled: 1}, f.countTasks(""))
	assert.Equal(t, openapi.TaskCounts{Open: 3, Today: 3, Overdue: 1, Pending: 2, InProgress: 1, Done: 2, Cancelled: 1}, f.countTasks("mine=true"))
}

func TestListTasks_PagesThroughEqualDueDates(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	for range 3 {
		f.createTask(nil)
	}

	firstPage := f.listTasks("limit=2")
	secondPage := f.listTasks("limit=2&cursor=" + *firstPage.NextCursor)

	assert.Equal(t, f.listTasks("").Items, slices.Concat(firstPage.Items, secondPage.Items))
}

func TestListTasks_ResolvesOwnTasksPerCenter(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	other := f.createCenter()
	other.employee = other.center.AddStaffMember(f.employee)

	f.createTask(testutil.JSON{"title": "First center"})
	other.createTask(testutil.JSON{"title": "Second center"})

	assert.Equal(t, []string{"Second center"}, other.listTaskTitles("mine=true"))
}

func TestTask_BecomesOverdueAtMidnightOfCenter(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	taskID := f.createTask(testutil.JSON{"dueDate": "2027-03-10"}).ID

	for now, expectedCount := range map[string]int{"2027-03-11T05:30:00Z": 0, "2027-03-11T05:59:59Z": 0, "2027-03-11T06:00:00Z": 1} {
		f.server.Clock.Set(testutil.ParseTime(now))

		task := f.getTask(taskID)
		assert.Equal(t, "2027-03-10", task.DueDate.String(), now)
		assert.Equal(t, expectedCount == 1, task.Overdue, now)
		assert.Len(t, f.listTaskTitles("status=overdue"), expectedCount, now)
		assert.Equal(t, expectedCount, f.countTasks("").Overdue, now)
	}
}

func TestCountTasks_AppliesSearch(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.createTaskSamples()

	assert.Equal(t, openapi.TaskCounts{Open: 2, Today: 2, Overdue: 1, Pending: 2}, f.countTasks("q=due"))
}

func TestCountTasks_StopsCountingDoneTasksAtLimit(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	require.NoError(t, f.server.DB.Exec(`INSERT INTO tasks (center_id, type, title, due_date, priority, status, created_by)
		SELECT ?, 'operational', 'Sweep', ?, 'normal', 'done', ? FROM generate_series(1, 1001)`, f.center.ID, today, f.admin.User.ID).Error)

	assert.Equal(t, 1000, f.countTasks("").Done)
}

func TestListTasks_SearchesTitleAssigneeAndTicket(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.server.UpdateColumn(&f.employee.Employee, "full_name", "Rosa Galván")
	f.server.UpdateColumn(&f.partner.Premises, "unit_code", "K-77")
	f.createTask(testutil.JSON{"title": "Paint the façade"})
	f.createTask(testutil.JSON{"title": "Seal the roof", "assigneeEmployeeId": nil, "ticketId": f.createTicket(f.partner, nil).ID})

	for term, expectedTitle := range map[string]string{
		"FACADE": "Paint the façade", "galvan": "Paint the façade", "k77": "Seal the roof", "%231": "Seal the roof", "oo": "Seal the roof",
	} {
		assert.Equal(t, []string{expectedTitle}, f.listTaskTitles("q="+term), term)
	}
}
