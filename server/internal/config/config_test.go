package config_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"twofold/server/internal/config"
)

func buildRequiredEnvironment() map[string]string {
	return map[string]string{
		"DATABASE_URL":    "postgres:///twofold",
		"REDIS_URL":       "redis://localhost",
		"HTTP_ADDRESS":    ":8080",
		"AUDIO_DIRECTORY": "/var/lib/twofold/audio",
	}
}

func TestLoadAppliesDefaultsToUnsetAndEmptyVariables(t *testing.T) {
	environment := buildRequiredEnvironment()
	environment["TURN_TIMEOUT"] = ""

	serverConfig, err := config.Load[config.Server](environment)

	require.NoError(t, err)
	assert.Equal(t, 13*time.Second, serverConfig.Turn.Timeout)
	assert.Equal(t, 600, serverConfig.Turn.DailyRefundLimitSec)
}

func TestLoadNamesEveryMissingVariable(t *testing.T) {
	_, err := config.Load[config.Server](map[string]string{})

	for name := range buildRequiredEnvironment() {
		assert.ErrorContains(t, err, name)
	}
}

func TestLoadNamesAnInvalidVariableWithoutItsPassword(t *testing.T) {
	for name, value := range map[string]string{
		"DATABASE_URL":             "postgres://user:secret@[/twofold",
		"DATABASE_MAX_CONNECTIONS": "many",
		"REDIS_URL":                "redis://user:secret@[",
		"HTTP_ADDRESS":             "8080",
		"LOG_LEVEL":                "verbose",
		"RATE_LIMIT_PER_ACCOUNT":   "0",
		"TURN_TIMEOUT":             "13",
		"TURN_SYNTHESIS_TIMEOUT":   "-1s",
	} {
		t.Run(name, func(t *testing.T) {
			environment := buildRequiredEnvironment()
			environment[name] = value

			_, err := config.Load[config.Server](environment)

			require.ErrorContains(t, err, name)
			assert.NotContains(t, err.Error(), "secret")
		})
	}
}
