// Package jobs runs background work through asynq.
// A task has no payload: its handler finds the work in PostgreSQL, so a lost task only delays that work.
package jobs

import (
	"context"
	"fmt"
	"log/slog"
	"maps"
	"slices"
	"sync/atomic"
	"time"

	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"
	"gorm.io/gorm"

	"loggia/api/internal/platform/database/aftercommit"
)

const (
	concurrency  = 4
	pollInterval = 200 * time.Millisecond
)

// Handler does all the work that is due. It must be idempotent, since instances can run it concurrently.
type Handler func(ctx context.Context) error

type job struct {
	interval time.Duration
	handler  Handler
	// isTriggered is set from a Trigger call until the task is enqueued.
	isTriggered atomic.Bool
	// pendingTaskCount counts the tasks that this instance has received and not yet served.
	pendingTaskCount atomic.Int64
}

// Runner schedules and runs the jobs of one instance.
type Runner struct {
	redis     *redis.Client
	queueName string
	logger    *slog.Logger
	jobs      map[string]*job
}

// NewRunner returns a Runner that shares queueName with the other instances.
func NewRunner(redisClient *redis.Client, queueName string, logger *slog.Logger) *Runner {
	return &Runner{redis: redisClient, queueName: queueName, logger: logger, jobs: map[string]*job{}}
}

// RegisterPeriodic adds a job that runs every interval, counted from the start of Run, which it must precede.
func (r *Runner) RegisterPeriodic(name string, interval time.Duration, handler Handler) {
	r.jobs[name] = &job{interval: interval, handler: handler}
}

// Trigger requests an extra run of a job once tx commits, without waiting for Redis.
// In a process that has not registered the job, the work waits for another instance's periodic run.
func (r *Runner) Trigger(tx *gorm.DB, name string) {
	if job, found := r.jobs[name]; found {
		aftercommit.Register(tx, func() { job.isTriggered.Store(true) })
	}
}

// ListJobNames returns the names of the registered jobs in alphabetical order.
func (r *Runner) ListJobNames() []string {
	return slices.Sorted(maps.Keys(r.jobs))
}

// RunJob runs a job in the calling goroutine, without Redis.
func (r *Runner) RunJob(ctx context.Context, name string) error {
	job, found := r.jobs[name]
	if !found {
		return fmt.Errorf("job %q is not one of %v", name, r.ListJobNames())
	}
	return job.runHandler(ctx)
}

// Run schedules and processes tasks until ctx is done.
func (r *Runner) Run(ctx context.Context) error {
	logger := asynqLogger{r.logger}
	scheduler := asynq.NewSchedulerFromRedisClient(r.redis, &asynq.SchedulerOpts{Logger: logger, LogLevel: asynq.FatalLevel})
	for name, job := range r.jobs {
		if _, err := scheduler.Register("@every "+job.interval.String(), r.buildTask(name)); err != nil {
			return fmt.Errorf("schedule job %q: %w", name, err)
		}
	}
	if err := scheduler.Start(); err != nil {
		return fmt.Errorf("start job scheduler: %w", err)
	}
	defer scheduler.Shutdown()

	server := asynq.NewServerFromRedisClient(r.redis, asynq.Config{
		Concurrency:       concurrency,
		Queues:            map[string]int{r.queueName: 1},
		TaskCheckInterval: pollInterval,
		Logger:            logger,
		LogLevel:          asynq.WarnLevel,
	})
	// Jobs run under ctx instead of the task's context, whose cancellation asynq would record as a failure.
	handleTask := func(_ context.Context, task *asynq.Task) error {
		r.processTask(ctx, task)
		return nil
	}
	if err := server.Start(asynq.HandlerFunc(handleTask)); err != nil {
		return fmt.Errorf("start job server: %w", err)
	}
	defer server.Shutdown()

	r.enqueueTriggeredJobs(ctx)
	return nil
}

// buildTask disables retries because the next periodic run repeats any failed work.
func (r *Runner) buildTask(name string) *asynq.Task {
	return asynq.NewTask(name, nil, asynq.Queue(r.queueName), asynq.MaxRetry(0))
}

// enqueueTriggeredJobs merges the triggers of each pollInterval into one task per job, until ctx is done.
func (r *Runner) enqueueTriggeredJobs(ctx context.Context) {
	client := asynq.NewClientFromRedisClient(r.redis)
	for {
		select {
		case <-ctx.Done():
			return
		case <-time.After(pollInterval):
		}
		for name, job := range r.jobs {
			if !job.isTriggered.Swap(false) {
				continue
			}
			if _, err := client.EnqueueContext(ctx, r.buildTask(name)); err != nil {
				// The asynq server already logs that Redis is unreachable.
				job.isTriggered.Store(true)
			}
		}
	}
}

// processTask gives each job at most one worker: a task for a running job makes it run once more.
func (r *Runner) processTask(ctx context.Context, task *asynq.Task) {
	job, found := r.jobs[task.Type()]
	if !found || job.pendingTaskCount.Add(1) > 1 {
		return
	}
	for taskCount := int64(1); taskCount > 0; taskCount = job.pendingTaskCount.Add(-taskCount) {
		if err := job.runHandler(ctx); err != nil && ctx.Err() == nil {
			r.logger.Error("job failed", "job", task.Type(), "error", err)
		}
	}
}

func (j *job) runHandler(ctx context.Context) (err error) {
	defer func() {
		if value := recover(); value != nil {
			err = fmt.Errorf("panic: %v", value)
		}
	}()
	return j.handler(ctx)
}
