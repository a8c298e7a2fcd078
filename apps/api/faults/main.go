// Command faults kills the server, restarts PostgreSQL and flushes Redis while clients write, then verifies the data.
// It needs pg_config and redis-server on PATH, and uses only services that it starts on loopback.
package main

import (
	"context"
	"errors"
	"fmt"
	"os"
	"os/signal"
	"syscall"
	"time"

	"golang.org/x/sync/errgroup"
)

const (
	// runTimeout is shorter than the lifetime of an access token, so clients never refresh theirs.
	runTimeout = 10 * time.Minute
	roundCount = 2
)

func main() {
	if err := runInTemporaryDirectory(); err != nil {
		fmt.Fprintln(os.Stderr, "faults:", err)
		os.Exit(1)
	}
	fmt.Println("all checks passed")
}

func runInTemporaryDirectory() error {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()
	ctx, cancel := context.WithTimeout(ctx, runTimeout)
	defer cancel()

	directory, err := os.MkdirTemp("", "loggia-faults-")
	if err != nil {
		return err
	}
	if err := runScenario(ctx, directory); err != nil {
		return fmt.Errorf("%w\nlogs and data are in %s", err, directory)
	}
	return os.RemoveAll(directory)
}

func runScenario(ctx context.Context, directory string) error {
	system, err := newDeployment(ctx, directory)
	if err != nil {
		return err
	}
	defer system.stop()
	if err := system.start(ctx); err != nil {
		return err
	}
	center, err := provisionCenter(ctx, system)
	if err != nil {
		return fmt.Errorf("provision center: %w", err)
	}

	load := newWorkload(center)
	group, groupCtx := errgroup.WithContext(ctx)
	group.Go(func() error { return load.run(groupCtx) })
	group.Go(func() error {
		defer load.stop()
		return injectFaults(groupCtx, system, center, load)
	})
	if err := group.Wait(); err != nil {
		return err
	}
	return errors.Join(verifyDatabase(ctx, system, load), verifyTicketMail(ctx, system, load))
}
