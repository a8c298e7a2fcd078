package server_test

import (
	"context"
	"net/http"
	"slices"
	"strconv"
	"sync/atomic"
	"testing"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"
	gormlogger "gorm.io/gorm/logger"

	"loggia/api/internal/server"
	"loggia/api/internal/testutil"
)

const listRowCount = 4

// rowCreators add one row to the list of each paged operation.
var rowCreators = map[string]func(*scenario){
	"listAdministrators": func(s *scenario) { s.createRecord("{secondCenterAdminId}") },
	"listAttendees": func(s *scenario) {
		delete(s.actors, callerPartner)
		s.runOperation(callerPartner, "createRegistration")
	},
	"listChecklistTemplates": func(s *scenario) { s.createRecord("{templateId}") },
	"listChecklists": func(s *scenario) {
		clear(s.recordIDs)
		completeChecklist(s)
	},
	"listContracts": func(s *scenario) {
		clear(s.recordIDs)
		s.createRecord("{contractId}")
	},
	"listConversations": func(s *scenario) {
		clear(s.recordIDs)
		delete(s.actors, callerPartner)
		s.runOperation(callerPartner, "createMessage")
	},
	"listDeletionRequests": func(s *scenario) {
		clear(s.recordIDs)
		requestDeletion(s)
	},
	"listEmployees":      func(s *scenario) { s.createRecord("{employeeId}") },
	"listEvents":         func(s *scenario) { s.createRecord("{eventId}") },
	"listInventoryItems": func(s *scenario) { s.createRecord("{itemId}") },
	"listMessages":       func(s *scenario) { s.runOperation(callerPartner, "createMessage") },
	"listNotifications":  func(s *scenario) { s.resolvePlaceholder("{notificationId}", s.getActor(callerAdmin)) },
	"listPartners":       func(s *scenario) { s.center.CreatePartner() },
	"listPremises":       func(s *scenario) { s.createRecord("{premisesId}") },
	"listRetrofits":      func(s *scenario) { s.createRecord("{retrofitId}") },
	"listStockMovements": func(s *scenario) { s.runOperation(callerAssignee, "createStockMovement") },
	"listTasks": func(s *scenario) {
		clear(s.recordIDs)
		s.createRecord("{taskId}")
	},
	"listTickets": func(s *scenario) { s.createRecord("{ticketId}") },
}

type listPage struct {
	Items      []struct{ ID, UserID, PartnerID string }
	NextCursor string
}

// statementCounter counts the SQL statements of handlers, leaving out those of fixtures and jobs.
type statementCounter struct {
	gormlogger.Interface
	count atomic.Int64
}

func (c *statementCounter) Trace(ctx context.Context, _ time.Time, _ func() (string, int64), _ error) {
	if ctx.Value(gin.ContextKey) != nil {
		c.count.Add(1)
	}
}

func listPagedOperations() []apiOperation {
	return slices.DeleteFunc(listOperations(), func(operation apiOperation) bool {
		return operation.parameters.GetByInAndName("query", "limit") == nil
	})
}

func newListScenario(t *testing.T, instance *testutil.Server, operationID string) *scenario {
	require.Contains(t, rowCreators, operationID)
	scenario := newScenario(t, instance)
	for range listRowCount {
		rowCreators[operationID](scenario)
	}
	return scenario
}

func (s *scenario) fetchPage(name caller, operationID string, limit int) listPage {
	request := s.buildRequestAs(name, operationID)
	request.query.Set("limit", strconv.Itoa(limit))
	return testutil.Decode[listPage](request.send(), http.StatusOK)
}

func TestEveryList_RunsSameStatementCountForAnyPageSize(t *testing.T) {
	t.Parallel()
	counter := &statementCounter{Interface: gormlogger.Discard}
	instance := testutil.NewServer(t, func(deps *server.Dependencies) { deps.DB = deps.DB.Session(&gorm.Session{Logger: counter}) })

	for _, operation := range listPagedOperations() {
		scenario := newListScenario(t, instance, operation.id)
		require.Len(t, scenario.fetchPage(callerAdmin, operation.id, listRowCount).Items, listRowCount, operation.id)
		for index, caller := range callers {
			if caller == callerOtherPartner || !isSuccess(expectedStatuses[operation.id][index]) {
				continue
			}
			counter.count.Store(0)
			scenario.fetchPage(caller, operation.id, 1)
			expectedCount := counter.count.Swap(0)
			scenario.fetchPage(caller, operation.id, listRowCount)

			assert.Positive(t, expectedCount, "%s as %s", operation.id, caller)
			assert.Equal(t, expectedCount, counter.count.Load(), "%s as %s", operation.id, caller)
		}
	}
}

func TestEveryList_OmitsRowsOfOtherCenter(t *testing.T) {
	t.Parallel()
	instance := testutil.NewServer(t)

	for _, operation := range listPagedOperations() {
		foreignPage := newListScenario(t, instance, operation.id).fetchPage(callerAdmin, operation.id, 100)
		for _, item := range newScenario(t, instance).fetchPage(callerAdmin, operation.id, 100).Items {
			assert.NotContains(t, foreignPage.Items, item, operation.id)
		}
	}
}

func TestPartnerList_OmitsRowsOfOtherPartner(t *testing.T) {
	t.Parallel()
	instance := testutil.NewServer(t)

	for _, operationID := range []string{"listChecklists", "listContracts", "listConversations", "listPartners", "listPremises", "listTickets"} {
		scenario := newListScenario(t, instance, operationID)
		ownerPage := scenario.fetchPage(callerPartner, operationID, 100)
		require.NotEmpty(t, ownerPage.Items, operationID)
		for _, item := range scenario.fetchPage(callerOtherPartner, operationID, 100).Items {
			assert.NotContains(t, ownerPage.Items, item, operationID)
		}
	}
}

// A search joins its conditions with OR, which must not escape the conditions of the scope.
func TestEverySearch_StaysWithinUnsearchedList(t *testing.T) {
	t.Parallel()
	instance := testutil.NewServer(t)

	for _, operation := range listPagedOperations() {
		if operation.parameters.GetByInAndName("query", "q") == nil {
			continue
		}
		newListScenario(t, instance, operation.id)
		scenario := newListScenario(t, instance, operation.id)
		for _, caller := range []caller{callerAdmin, callerOtherPartner} {
			if !isSuccess(expectedStatuses[operation.id][slices.Index(callers[:], caller)]) {
				continue
			}
			visibleItems := scenario.fetchPage(caller, operation.id, 100).Items
			for _, term := range []string{"u", "e", "1"} {
				request := scenario.buildRequestAs(caller, operation.id)
				request.query.Set("q", term)
				assert.Subset(t, visibleItems, testutil.Decode[listPage](request.send(), http.StatusOK).Items, "%s?q=%s as %s", operation.id, term, caller)
			}
		}
	}
}
