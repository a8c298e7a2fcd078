package testutil

import (
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"loggia/api/internal/platform/database"
)

const pollInterval = 5 * time.Millisecond

// SendConcurrently calls send in requestCount goroutines that start together, and returns the responses by index.
func SendConcurrently(requestCount int, send func(index int) Response) []Response {
	responses := make([]Response, requestCount)
	startSignal := make(chan struct{})
	var group sync.WaitGroup
	for index := range requestCount {
		group.Go(func() {
			<-startSignal
			responses[index] = send(index)
		})
	}
	close(startSignal)
	group.Wait()
	return responses
}

// CountStatuses returns the number of responses with each HTTP status.
func CountStatuses(responses []Response) map[int]int {
	counts := map[int]int{}
	for _, response := range responses {
		counts[response.Status]++
	}
	return counts
}

// RowLock holds a row lock so that a test can queue requests behind it, which makes a race deterministic.
type RowLock struct {
	server    *Server
	db        *gorm.DB
	tx        *gorm.DB
	group     sync.WaitGroup
	responses []*Response
}

// LockRow locks one row FOR NO KEY UPDATE on a connection outside the server's pool.
func (s *Server) LockRow(table string, id uuid.UUID) *RowLock {
	s.t.Helper()
	db := openDatabase(s.t, database.Options{URL: s.Config.DatabaseURL, Clock: s.Clock, Logger: s.Logger})
	lock := &RowLock{server: s, db: db, tx: db.Begin()}
	s.t.Cleanup(func() { lock.Release() })
	result := lock.tx.Exec("SELECT FROM ? WHERE id = ? FOR NO KEY UPDATE", clause.Table{Name: table}, id)
	require.NoError(s.t, result.Error)
	require.EqualValues(s.t, 1, result.RowsAffected, "row count of %s with id %s", table, id)
	return lock
}

// EnqueueRequest calls send in a goroutine and returns once its request waits for a lock.
// An instance can have at most 4 waiting requests, the size of its pool.
func (l *RowLock) EnqueueRequest(send func() Response) {
	l.server.t.Helper()
	response := &Response{t: l.server.t}
	l.responses = append(l.responses, response)
	l.group.Go(func() { *response = send() })

	expectedCount := int64(len(l.responses))
	require.Eventually(l.server.t, func() bool {
		var waitingCount int64
		l.db.Table("pg_stat_activity").Where("datname = current_database() AND wait_event_type = 'Lock'").Count(&waitingCount)
		return waitingCount == expectedCount
	}, requestTimeout/4, pollInterval, "request %d does not wait for a lock", expectedCount)
}

// Release unlocks the row and returns the responses in the order of the EnqueueRequest calls.
func (l *RowLock) Release() []Response {
	l.tx.Rollback()
	l.group.Wait()
	responses := make([]Response, len(l.responses))
	for index, response := range l.responses {
		responses[index] = *response
	}
	return responses
}
