package jobs_test

import (
	"context"
	"errors"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"loggia/api/internal/platform/jobs"
	"loggia/api/internal/testutil"
)

// startFailingJob starts a runner with one job, called test, and returns the job's run count.
func startFailingJob(t *testing.T, server *testutil.Server, interval time.Duration) (*jobs.Runner, *atomic.Int64) {
	runner := jobs.NewRunner(server.Redis, server.RedisNamespace+"_test", server.Logger)
	var runCount atomic.Int64
	runner.RegisterPeriodic("test", interval, func(context.Context) error {
		runCount.Add(1)
		return errors.New("handler failed")
	})
	testutil.StartWorker(t, runner.Run)
	return runner, &runCount
}

func TestRun_RepeatsPeriodicJobAfterFailure(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)

	_, runCount := startFailingJob(t, server, time.Second)

	server.WaitUntil("the job has run twice", func() bool { return runCount.Load() >= 2 })
}

func TestTrigger_RunsJobBeforeItsInterval(t *testing.T) {
	t.Parallel()
	server := testutil.NewServer(t)
	runner, runCount := startFailingJob(t, server, time.Hour)

	runner.Trigger(server.DB, "test")

	server.WaitUntil("the job has run", func() bool { return runCount.Load() == 1 })
}

func TestRunJob_ReturnsPanicAsError(t *testing.T) {
	runner := jobs.NewRunner(nil, "", nil)
	runner.RegisterPeriodic("test", time.Hour, func(context.Context) error { panic("invalid state") })

	assert.ErrorContains(t, runner.RunJob(t.Context(), "test"), "invalid state")
}
