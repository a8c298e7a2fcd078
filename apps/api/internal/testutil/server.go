// Package testutil runs the real server on a database of its own for each test.
// It imports every feature, so tests that use it belong in an external _test package.
//
//	server := testutil.NewServer(t)
//	center := server.CreateCenter()
//	response := center.CreateAdmin().Post(center.BuildPath("/events"), testutil.JSON{"title": "Sale"})
//	event := testutil.Decode[openapi.Event](response, http.StatusCreated)
package testutil

import (
	"context"
	"crypto/rand"
	"log/slog"
	"net"
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gocloud.dev/blob/memblob"

	"loggia/api/internal/platform/config"
	"loggia/api/internal/platform/database"
	"loggia/api/internal/platform/jobs"
	"loggia/api/internal/server"
)

const requestTimeout = time.Minute

// Server is a running instance. Its dependencies, such as DB, Redis and Bucket, are promoted fields.
type Server struct {
	server.Dependencies
	// URL is the instance's base URL, such as http://127.0.0.1:49152.
	URL   string
	Clock *FakeClock
	Logs  *LogBuffer

	t          testing.TB
	httpClient *http.Client
	stop       func()
}

// Option changes the dependencies of an instance before it starts.
type Option func(*server.Dependencies)

// NewServer starts an instance on an empty, migrated database and stops it after the test.
func NewServer(t testing.TB, options ...Option) *Server {
	t.Helper()
	instance := &Server{t: t, Clock: &FakeClock{now: StartTime}, Logs: newLogBuffer(t)}
	redisNamespace := "loggia_test_" + rand.Text()
	instance.Dependencies = server.Dependencies{
		Config: config.Config{
			DatabaseURL: CreateDatabase(t),
			RedisURL:    prepareRedis(t, redisNamespace),
			MailFrom:    "Loggia <no-reply@loggia.test>",
			JWTSecret:   rand.Text() + rand.Text(),
			PublicURL:   "https://loggia.test",
		},
		Clock:          instance.Clock,
		Logger:         slog.New(slog.NewJSONHandler(instance.Logs, nil)),
		RedisNamespace: redisNamespace,
		Bucket:         memblob.OpenBucket(nil),
		MailSender:     &MailRecorder{},
	}
	instance.start(options)
	return instance
}

// StartSecondInstance starts another instance on the same database, Redis, bucket and clock.
func (s *Server) StartSecondInstance(options ...Option) *Server {
	s.t.Helper()
	instance := &Server{Dependencies: s.Dependencies, t: s.t, Clock: s.Clock, Logs: s.Logs}
	instance.start(options)
	return instance
}

// Stop shuts the instance down gracefully and waits until it has stopped.
func (s *Server) Stop() {
	s.stop()
}

func (s *Server) start(options []Option) {
	s.t.Helper()
	s.DB = openDatabase(s.t, database.Options{URL: s.Config.DatabaseURL, Clock: s.Clock, Logger: s.Logger})
	s.Redis = openRedis(s.t, s.Config.RedisURL)
	for _, applyOption := range options {
		applyOption(&s.Dependencies)
	}
	s.Jobs = jobs.NewRunner(s.Redis, s.RedisNamespace, s.Logger)
	apiServer, err := server.New(s.Dependencies)
	require.NoError(s.t, err)
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(s.t, err)
	s.URL = "http://" + listener.Addr().String()
	// Without keep-alives no unused connection delays the shutdown.
	s.httpClient = &http.Client{Transport: &http.Transport{DisableKeepAlives: true}, Timeout: requestTimeout}

	ctx, cancel := context.WithCancel(context.Background())
	result := make(chan error, 1)
	go func() { result <- apiServer.Serve(ctx, listener) }()
	s.stop = sync.OnceFunc(func() {
		cancel()
		assert.NoError(s.t, <-result)
	})
	s.t.Cleanup(s.stop)
}
