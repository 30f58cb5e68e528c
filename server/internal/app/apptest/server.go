// Package apptest runs the whole server in a test and validates its responses against openapi.yaml.
package apptest

import (
	"context"
	"net"
	"strconv"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"twofold/server/internal/account/accounttest"
	"twofold/server/internal/app"
	"twofold/server/internal/config"
	"twofold/server/internal/database/databasetest"
	"twofold/server/internal/httpapi"
	"twofold/server/internal/redistest"
	"twofold/server/internal/speech"
	"twofold/server/internal/speech/speechtest"
)

// Setup is what a test can change before the server starts.
type Setup struct {
	Environment map[string]string
	Options     app.Options
	// BuildExtensions, if set, adds an entry point's middleware and routes.
	BuildExtensions func(application *app.App) httpapi.Extensions
}

// Server is a running instance.
type Server struct {
	URL string
	// DB is the test's own pool on the instance's database.
	DB       *gorm.DB
	Provider *speechtest.Provider
	// Stop shuts the instance down as SIGTERM does. It also runs when the test ends.
	Stop func()
}

// Start runs an instance with its own database, Redis namespace, audio directory and mock
// provider. When the test ends, the ledger audit must be clean.
func Start(t testing.TB, modifiers ...func(*Setup)) *Server {
	t.Helper()
	databaseURL := databasetest.CreateURL(t)
	db := databasetest.OpenURL(t, databaseURL)
	t.Cleanup(func() { accounttest.RequireCleanAudit(t, db) })
	redisNamespace := redistest.Start(t)
	provider := speechtest.Start(t)

	setup := Setup{
		Environment: map[string]string{
			"DATABASE_URL":             databaseURL,
			"DATABASE_MAX_CONNECTIONS": strconv.Itoa(databasetest.MaxConnections),
			"REDIS_URL":                redisNamespace.URL,
			"REDIS_KEY_PREFIX":         redisNamespace.KeyPrefix,
			"HTTP_ADDRESS":             "127.0.0.1:0",
			"AUDIO_DIRECTORY":          t.TempDir(),
		},
		Options: app.Options{Provider: speech.NewClient(provider.Config())},
	}
	for _, modify := range modifiers {
		modify(&setup)
	}
	serverURL, stop := startInstance(t, setup)
	t.Cleanup(stop)
	return &Server{URL: serverURL, DB: db, Provider: provider, Stop: stop}
}

func startInstance(t testing.TB, setup Setup) (serverURL string, stop func()) {
	t.Helper()
	serverConfig, err := config.Load[config.Server](setup.Environment)
	require.NoError(t, err)
	application, err := app.New(t.Context(), serverConfig, setup.Options)
	require.NoError(t, err)
	listener, err := net.Listen("tcp", serverConfig.HTTP.Address)
	require.NoError(t, err)
	var extensions httpapi.Extensions
	if setup.BuildExtensions != nil {
		extensions = setup.BuildExtensions(application)
	}

	ctx, cancel := context.WithCancel(context.Background())
	serveErrors := make(chan error, 1)
	go func() { serveErrors <- application.Serve(ctx, listener, extensions) }()

	return "http://" + listener.Addr().String(), sync.OnceFunc(func() {
		cancel()
		assert.NoError(t, <-serveErrors)
		assert.NoError(t, application.Close())
	})
}

// WithVariable returns a modifier for Start that sets one environment variable.
func WithVariable(name, value string) func(*Setup) {
	return func(setup *Setup) { setup.Environment[name] = value }
}
