package httpapi_test

import (
	"encoding/json"
	"fmt"
	"log/slog"
	"maps"
	"net/http"
	"os"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"twofold/server/api"
	"twofold/server/internal/app/apptest"
	"twofold/server/internal/logging"
	"twofold/server/internal/playstore/playstoretest"
	"twofold/server/internal/speech/speechtest"
)

// captureLog redirects the default logger, so its callers must not be parallel tests.
func captureLog(t *testing.T) (readLog func() string) {
	t.Helper()
	logFile, err := os.CreateTemp(t.TempDir(), "log")
	require.NoError(t, err)
	slog.SetDefault(logging.NewLogger(logFile, slog.LevelDebug))
	t.Cleanup(func() {
		slog.SetDefault(logging.NewLogger(os.Stderr, slog.LevelInfo))
		assert.NoError(t, logFile.Close())
	})
	return func() string {
		content, err := os.ReadFile(logFile.Name())
		require.NoError(t, err)
		return string(content)
	}
}

func TestLogHoldsEachStageDurationUnderTheRequestID(t *testing.T) {
	readLog := captureLog(t)
	server := apptest.Start(t)

	response := server.NewClient(t, 600).PostTurn(apptest.NewVoiceTurnUpload())
	server.Stop()

	requestFields := map[string]any{}
	for line := range strings.Lines(readLog()) {
		var record map[string]any
		require.NoError(t, json.Unmarshal([]byte(line), &record))
		if record["request_id"] == response.Header.Get("X-Request-Id") {
			maps.Copy(requestFields, record)
		}
	}
	for _, stageName := range []string{"upload", "reserve", "transcribe", "translate", "settle", "synthesize"} {
		assert.Contains(t, requestFields, stageName+"_ms")
	}
}

func TestLogHoldsNoConversationTextOrCredential(t *testing.T) {
	const earlierText, receipt = "I am allergic to penicillin.", "private-receipt-token"
	readLog := captureLog(t)
	playStore := playstoretest.Start(t)
	playStore.SetOutage(http.StatusServiceUnavailable)
	server := apptest.Start(t, addPanicRoute, func(setup *apptest.Setup) { maps.Copy(setup.Environment, playStore.GetEnvironment()) })
	client, newPhone := server.NewClient(t, 600), server.NewClient(t, 0)
	upload := apptest.NewVoiceTurnUpload()
	upload["recentTurns"] = buildRecentTurnsJSON(1, "en", earlierText)

	result := apptest.Decode[api.TurnResult](t, client.PostTurn(upload))
	client.Get(*result.AudioURL)
	server.Provider.QueueFaults(speechtest.Translation, speechtest.RespondWithBody(
		http.StatusBadRequest, "application/json", fmt.Sprintf(`{"error": {"message": %q}}`, result.SourceText)))
	client.PostTurn(apptest.NewTurnUpload())
	client.Post("/purchases", api.PurchaseRequest{PackID: "minutes_10", Receipt: receipt, BillingPlatform: "play_store"})
	recoveryCode := apptest.Decode[api.RecoveryCode](t, client.Post("/account/recovery-code", nil))
	newPhone.Post("/account/restore", recoveryCode)
	client.Get("/" + client.InstallID.String() + "?receipt=" + receipt)
	client.Get("/panic")
	server.Stop()

	logContent := readLog()
	require.Contains(t, logContent, "turn stage failed")
	require.Contains(t, logContent, "store is unavailable")
	for _, privateValue := range []string{
		result.SourceText, result.TranslatedText, earlierText, receipt, recoveryCode.RecoveryCode,
		client.InstallID.String(), newPhone.InstallID.String(),
	} {
		assert.NotContains(t, logContent, privateValue)
	}
}
