// Package processtest runs the production binary against mock external services, for the fault
// tests and the benchmark.
package processtest

import (
	"maps"
	"os"
	"os/exec"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"twofold/server/internal/database/databasetest"
	"twofold/server/internal/playstore/playstoretest"
	"twofold/server/internal/redistest"
	"twofold/server/internal/speech/speechtest"
)

// Deployment is what the instances of one server share.
type Deployment struct {
	// Environment configures the instances that start later.
	Environment map[string]string
	// DB is the test's own pool, which no proxy affects.
	DB        *gorm.DB
	Provider  *speechtest.Provider
	PlayStore *playstoretest.Store
}

// NewDeployment creates a database, a Redis namespace, an audio directory and the mocks. When the
// test ends, `twofold audit-ledger` must succeed.
func NewDeployment(t testing.TB) *Deployment {
	t.Helper()
	databaseURL := databasetest.CreateEmptyURL(t)
	runDatabaseCommand(t, "migrate", databaseURL)
	t.Cleanup(func() { runDatabaseCommand(t, "audit-ledger", databaseURL) })

	redisNamespace := redistest.Start(t)
	deployment := &Deployment{
		Environment: map[string]string{
			"DATABASE_URL":     databaseURL,
			"REDIS_URL":        redisNamespace.URL,
			"REDIS_KEY_PREFIX": redisNamespace.KeyPrefix,
			"HTTP_ADDRESS":     "127.0.0.1:0",
			"AUDIO_DIRECTORY":  t.TempDir(),
		},
		DB:        databasetest.OpenURL(t, databaseURL),
		Provider:  speechtest.Start(t),
		PlayStore: playstoretest.Start(t),
	}
	maps.Copy(deployment.Environment, deployment.Provider.GetEnvironment())
	maps.Copy(deployment.Environment, deployment.PlayStore.GetEnvironment())
	return deployment
}

func runDatabaseCommand(t testing.TB, commandName, databaseURL string) {
	t.Helper()
	output, err := createCommand(t, commandName, map[string]string{"DATABASE_URL": databaseURL}).CombinedOutput()
	require.NoError(t, err, "twofold %s: %s", commandName, output)
}

// createCommand passes on only what PostgreSQL's client reads from the caller's environment, so
// that a developer's real provider, stores and mail server are never called.
func createCommand(t testing.TB, commandName string, environment map[string]string) *exec.Cmd {
	t.Helper()
	binaryPath, err := buildBinary()
	require.NoError(t, err)
	command := exec.Command(binaryPath, commandName)
	for _, variable := range os.Environ() {
		if strings.HasPrefix(variable, "PG") || strings.HasPrefix(variable, "HOME=") || strings.HasPrefix(variable, "USER=") {
			command.Env = append(command.Env, variable)
		}
	}
	for name, value := range environment {
		command.Env = append(command.Env, name+"="+value)
	}
	return command
}
