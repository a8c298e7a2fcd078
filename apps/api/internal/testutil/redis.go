package testutil

import (
	"context"
	"testing"

	"github.com/alicebob/miniredis/v2"
	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// prepareRedis returns REDIS_URL, or the URL of a new miniredis when it is unset.
// The keys of namespace are deleted from a real server after the test.
func prepareRedis(t testing.TB, namespace string) string {
	t.Helper()
	environment, err := loadEnvironment()
	require.NoError(t, err)
	redisURL := environment["REDIS_URL"]
	if redisURL == "" {
		return "redis://" + miniredis.RunT(t).Addr()
	}

	client := openRedis(t, redisURL)
	t.Cleanup(func() {
		ctx := context.Background()
		keys := client.Scan(ctx, 0, "*"+namespace+"*", 1000).Iterator()
		for key := range keys.Vals(ctx) {
			assert.NoError(t, client.Del(ctx, key).Err())
		}
		assert.NoError(t, keys.Err())
	})
	return redisURL
}

func openRedis(t testing.TB, redisURL string) *redis.Client {
	t.Helper()
	options, err := redis.ParseURL(redisURL)
	require.NoError(t, err)
	client := redis.NewClient(options)
	t.Cleanup(func() { _ = client.Close() })
	return client
}
