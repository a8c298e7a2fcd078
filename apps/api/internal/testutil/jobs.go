package testutil

import (
	"context"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
)

const waitTimeout = 30 * time.Second

// RunJob runs a registered job to completion.
func (s *Server) RunJob(name string) {
	s.t.Helper()
	require.NoError(s.t, s.Jobs.RunJob(s.t.Context(), name))
}

// WaitUntil polls condition in the calling goroutine and fails the test after waitTimeout.
func (s *Server) WaitUntil(description string, condition func() bool) {
	s.t.Helper()
	timeout := time.After(waitTimeout)
	for !condition() {
		select {
		case <-timeout:
			s.t.Fatalf("timeout while waiting until %s", description)
		case <-time.After(pollInterval):
		}
	}
}

// StartWorker calls run in a goroutine until the test ends.
func StartWorker(t testing.TB, run func(ctx context.Context) error) {
	result := make(chan error, 1)
	go func() { result <- run(t.Context()) }()
	t.Cleanup(func() { require.NoError(t, <-result) })
}
