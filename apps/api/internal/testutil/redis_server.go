package testutil

import (
	"context"
	"errors"
	"net"
	"sync/atomic"
	"testing"

	"github.com/alicebob/miniredis/v2"
	"github.com/redis/go-redis/v9"

	"loggia/api/internal/server"
)

// RedisServer is a Redis of one test's own, which that test can stop and start.
type RedisServer struct {
	t       testing.TB
	running atomic.Pointer[runningRedis]
}

// runningRedis keeps the address because Miniredis.Addr panics after Close.
type runningRedis struct {
	*miniredis.Miniredis
	address string
}

// NewRedisServer returns a RedisServer that is stopped.
func NewRedisServer(t testing.TB) *RedisServer {
	instance := &RedisServer{t: t}
	t.Cleanup(instance.Stop)
	return instance
}

// Start starts the server without any data.
func (r *RedisServer) Start() {
	started, err := miniredis.Run()
	if err != nil {
		r.t.Fatal(err)
	}
	r.running.Store(&runningRedis{started, started.Addr()})
}

// Stop drops all connections and data.
func (r *RedisServer) Stop() {
	if running := r.running.Swap(nil); running != nil {
		running.Close()
	}
}

// SetRedis is an Option that makes an instance use r.
func (r *RedisServer) SetRedis(deps *server.Dependencies) {
	client := redis.NewClient(&redis.Options{DialerRetries: 1, Dialer: func(context.Context, string, string) (net.Conn, error) {
		running := r.running.Load()
		if running == nil {
			return nil, errors.New("test Redis server is stopped")
		}
		return net.Dial("tcp", running.address)
	}})
	r.t.Cleanup(func() { _ = client.Close() })
	deps.Redis = client
}
