package main

import (
	"context"
	"fmt"
	"time"

	"github.com/redis/go-redis/v9"
)

const outageDuration = time.Second

// fault returns once the affected service runs again.
type fault struct {
	name   string
	inject func(ctx context.Context) error
}

func listFaults(system *deployment) []fault {
	return []fault{
		{"kill first server", system.servers[0].killAndRestart},
		{"kill second server", system.servers[1].killAndRestart},
		{"restart PostgreSQL", func(context.Context) error { return system.postgres.restart("fast") }},
		{"crash PostgreSQL", func(context.Context) error { return system.postgres.restart("immediate") }},
		{"flush Redis", func(ctx context.Context) error { return flushRedis(ctx, system.redis.address) }},
		{"kill Redis", system.redis.killAndRestart},
	}
}

func injectFaults(ctx context.Context, system *deployment, center *center, load *workload) error {
	if err := load.waitForProgress(ctx); err != nil {
		return err
	}
	for range roundCount {
		for _, fault := range listFaults(system) {
			if err := fault.inject(ctx); err != nil {
				return fmt.Errorf("%s: %w", fault.name, err)
			}
			startTime := time.Now()
			if err := waitForRecovery(ctx, center, load); err != nil {
				return fmt.Errorf("after %s: %w", fault.name, err)
			}
			fmt.Printf("%-20s %4d retries; writes, mail and live delivery confirmed after %.1f s\n",
				fault.name, system.retryCount.Swap(0), time.Since(startTime).Seconds())
		}
	}
	return nil
}

func waitForRecovery(ctx context.Context, center *center, load *workload) error {
	if err := load.waitForProgress(ctx); err != nil {
		return err
	}
	if _, err := center.inviteUser(ctx, center.partners[0].id); err != nil {
		return err
	}
	return verifyLiveDelivery(ctx, center)
}

// flushRedis flushes repeatedly for outageDuration, so that tasks are lost between being enqueued and received.
func flushRedis(ctx context.Context, address string) error {
	client := redis.NewClient(&redis.Options{Addr: address})
	defer client.Close()
	for endTime := time.Now().Add(outageDuration); time.Now().Before(endTime); time.Sleep(pollInterval) {
		if err := client.FlushAll(ctx).Err(); err != nil {
			return err
		}
	}
	return nil
}
