package proxytest

import (
	"net/url"
	"testing"

	"github.com/jackc/pgx/v5/pgconn"
	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/require"
)

// StartForPostgreSQL returns a proxy to the server of databaseURL and the URL that leads through it.
func StartForPostgreSQL(t testing.TB, databaseURL string) (*Proxy, string) {
	t.Helper()
	config, err := pgconn.ParseConfig(databaseURL)
	require.NoError(t, err)
	network, address := pgconn.NetworkAddress(config.Host, config.Port)
	proxy := Start(t, network, address, Link{})
	return proxy, replaceHost(t, databaseURL, proxy.Address)
}

// StartForRedis returns a proxy to the server of redisURL and the URL that leads through it.
func StartForRedis(t testing.TB, redisURL string) (*Proxy, string) {
	t.Helper()
	options, err := redis.ParseURL(redisURL)
	require.NoError(t, err)
	proxy := Start(t, options.Network, options.Addr, Link{})
	return proxy, replaceHost(t, redisURL, proxy.Address)
}

func replaceHost(t testing.TB, rawURL, host string) string {
	parsed, err := url.Parse(rawURL)
	require.NoError(t, err)
	// In a PostgreSQL URL, these parameters take precedence over the host part.
	query := parsed.Query()
	query.Del("host")
	query.Del("port")
	parsed.Host, parsed.RawQuery = host, query.Encode()
	return parsed.String()
}
