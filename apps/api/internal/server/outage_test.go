package server_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"loggia/api/internal/platform/database"
	"loggia/api/internal/testutil"
)

// allowConnections sets whether the database of instance accepts new connections.
func allowConnections(t *testing.T, instance *testutil.Server, databaseName string, isAllowed bool) {
	statement := fmt.Sprintf("ALTER DATABASE %s ALLOW_CONNECTIONS %t", databaseName, isAllowed)
	require.NoError(t, database.ExecuteOnServer(t.Context(), instance.Config.DatabaseURL, statement))
}

// terminateSessions ends the sessions on the database of instance that match condition.
func terminateSessions(t *testing.T, instance *testutil.Server, databaseName, condition string) {
	statement := fmt.Sprintf(`SELECT pg_terminate_backend(pid, 10000) FROM pg_stat_activity
		WHERE datname = '%s' AND usename = current_user AND %s`, databaseName, condition)
	require.NoError(t, database.ExecuteOnServer(t.Context(), instance.Config.DatabaseURL, statement))
}

func TestDatabaseOutage_ReturnsUnavailableUntilConnectionsAreAccepted(t *testing.T) {
	t.Parallel()
	instance := testutil.NewServer(t)
	admin, databaseName := instance.CreateCenter().CreateAdmin(), instance.DB.Migrator().CurrentDatabase()

	allowConnections(t, instance, databaseName, false)
	terminateSessions(t, instance, databaseName, "true")
	admin.Get("/me").RequireProblem(http.StatusServiceUnavailable, "unavailable")

	allowConnections(t, instance, databaseName, true)
	instance.WaitUntil("a request succeeds", func() bool { return admin.Get("/me").Status == http.StatusOK })
}

func TestDatabaseOutage_ReturnsUnavailableForInterruptedTransaction(t *testing.T) {
	t.Parallel()
	instance := testutil.NewServer(t)
	admin := instance.CreateCenter().CreateAdmin()
	lock := instance.LockRow("users", admin.User.ID)
	lock.EnqueueRequest(func() testutil.Response { return admin.Patch("/me", testutil.JSON{"pushEnabled": false}) })

	terminateSessions(t, instance, instance.DB.Migrator().CurrentDatabase(), "wait_event_type = 'Lock'")

	lock.Release()[0].RequireProblem(http.StatusServiceUnavailable, "unavailable")
}
