// Package redistest gives each test its own Redis namespace.
package redistest

import (
	"context"
	"os"
	"testing"

	"twofold/server/internal/proxytest"

	"github.com/alicebob/miniredis/v2"
	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/require"
)

// Namespace holds the values of REDIS_URL and REDIS_KEY_PREFIX for one test.
type Namespace struct {
	URL       string
	KeyPrefix string
}

// Start returns a unique key prefix on the server that REDIS_URL names, or on a new miniredis if
// REDIS_URL is unset. The prefix's keys are deleted when the test ends.
func Start(t testing.TB) Namespace {
	t.Helper()
	namespace := Namespace{URL: os.Getenv("REDIS_URL"), KeyPrefix: "twofold-test-" + uuid.NewString()}
	if namespace.URL == "" {
		namespace.URL = "redis://" + miniredis.RunT(t).Addr()
	}
	client := namespace.OpenClient(t)
	t.Cleanup(func() {
		ctx := context.Background()
		keys := client.Scan(ctx, 0, "*"+namespace.KeyPrefix+"*", 0).Iterator()
		for key := range keys.Vals(ctx) {
			require.NoError(t, client.Del(ctx, key).Err())
		}
		require.NoError(t, keys.Err())
	})
	return namespace
}

// StartProxy returns the same namespace with a URL that leads through the returned proxy.
func (n Namespace) StartProxy(t testing.TB) (Namespace, *proxytest.Proxy) {
	t.Helper()
	proxy, proxyURL := proxytest.StartForRedis(t, n.URL)
	return Namespace{URL: proxyURL, KeyPrefix: n.KeyPrefix}, proxy
}

// OpenClient returns a client that is closed when the test ends.
func (n Namespace) OpenClient(t testing.TB) *redis.Client {
	t.Helper()
	options, err := redis.ParseURL(n.URL)
	require.NoError(t, err)
	client := redis.NewClient(options)
	t.Cleanup(func() { client.Close() })
	return client
}
