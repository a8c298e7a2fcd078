// Package server wires the features together and serves them over HTTP.
package server

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"time"

	"golang.org/x/sync/errgroup"

	"loggia/api/internal/openapi"
)

const (
	readHeaderTimeout = 10 * time.Second
	// transferTimeout leaves time for a 20 MB document on a slow mobile connection.
	transferTimeout = 10 * time.Minute
	idleTimeout     = 2 * time.Minute
	shutdownTimeout = 20 * time.Second
	maxHeaderBytes  = 32 << 10
)

// application is the result of wiring.
type application struct {
	authenticate authenticateFunc
	handler      openapi.StrictServerInterface
	rawRoutes    []rawRoute
	workers      []worker
}

// worker runs in the background until ctx is done. Returning an error stops the server.
type worker func(ctx context.Context) error

// Server is one instance of the API with its background workers.
type Server struct {
	httpServer *http.Server
	workers    []worker
}

// New builds a Server from deps.
func New(deps Dependencies) (*Server, error) {
	app := wireApplication(deps)
	router, err := newRouter(deps, app)
	if err != nil {
		return nil, err
	}
	return &Server{
		workers: app.workers,
		httpServer: &http.Server{
			Handler:           router,
			ReadHeaderTimeout: readHeaderTimeout,
			ReadTimeout:       transferTimeout,
			WriteTimeout:      transferTimeout,
			IdleTimeout:       idleTimeout,
			MaxHeaderBytes:    maxHeaderBytes,
			ErrorLog:          slog.NewLogLogger(deps.Logger.Handler(), slog.LevelWarn),
		},
	}, nil
}

// Serve handles requests on listener until ctx is done, then waits for active requests and workers.
func (s *Server) Serve(ctx context.Context, listener net.Listener) error {
	group, ctx := errgroup.WithContext(ctx)
	for _, runWorker := range s.workers {
		group.Go(func() error { return runWorker(ctx) })
	}
	group.Go(func() error {
		if err := s.httpServer.Serve(listener); !errors.Is(err, http.ErrServerClosed) {
			return fmt.Errorf("serve HTTP: %w", err)
		}
		return nil
	})
	group.Go(func() error {
		<-ctx.Done()
		shutdownCtx, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
		defer cancel()
		return s.httpServer.Shutdown(shutdownCtx)
	})
	return group.Wait()
}
