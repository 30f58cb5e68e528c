// Package integration tests the production binary under faults. Every test ends with
// `twofold audit-ledger`, which processtest.NewDeployment schedules.
package integration

import (
	"errors"
	"flag"
	"log"
	"net/http"
	"strconv"
	"testing"

	"github.com/stretchr/testify/require"

	"twofold/server/api"
	"twofold/server/internal/app/apptest"
	"twofold/server/internal/database/databasetest"
	"twofold/server/internal/playstore/playstoretest"
	"twofold/server/internal/processtest"
	"twofold/server/internal/speech/speechtest"
)

const (
	initialBalanceSec = 100
	// The prices of apptest.NewTurnUpload and apptest.NewVoiceTurnUpload.
	textChargeSec  = 7
	voiceChargeSec = 9

	packID  = "minutes_10"
	packSec = 600
)

func TestMain(m *testing.M) {
	// Defaults for the property test. The command line overrides them; -rapid.seed=0 is random.
	if err := errors.Join(flag.Set("rapid.seed", "1"), flag.Set("rapid.checks", "40")); err != nil {
		log.Fatal(err)
	}
	defer processtest.RemoveBinary()
	m.Run()
}

// createDeployment marks the test as parallel and returns a deployment whose jobs run every second.
func createDeployment(t *testing.T) *processtest.Deployment {
	t.Parallel()
	deployment := processtest.NewDeployment(t)
	deployment.Environment["DATABASE_MAX_CONNECTIONS"] = strconv.Itoa(databasetest.MaxConnections / 2)
	deployment.Environment["JOB_SCAN_INTERVAL"] = "1s"
	deployment.Environment["PURCHASE_MAX_RETRY_DELAY"] = "1s"
	deployment.Environment["RATE_LIMIT_PER_ACCOUNT"] = "10000" // The tests poll.
	// Only a test that sets its own timeout depends on one, so a slow machine changes no outcome.
	deployment.Environment["TURN_TIMEOUT"] = "5m"
	deployment.Environment["TURN_SYNTHESIS_TIMEOUT"] = "5m"
	return deployment
}

// expireOpenTurns has the effect of their timeouts and TURN_EXPIRY_GRACE elapsing.
func expireOpenTurns(t *testing.T, deployment *processtest.Deployment) {
	t.Helper()
	require.NoError(t, deployment.DB.Exec("UPDATE turns SET expires_at = expires_at - interval '6 minutes'").Error)
}

// heldTurn is an upload whose charge is reserved and whose transcription has not answered.
type heldTurn struct {
	gate      *speechtest.Gate
	responses chan apptest.Response
}

func startHeldTurn(t *testing.T, provider *speechtest.Provider, client *apptest.Client, upload apptest.TurnUpload) *heldTurn {
	turn := &heldTurn{gate: provider.HoldStage(speechtest.Transcription), responses: make(chan apptest.Response, 1)}
	go func() { turn.responses <- client.PostTurn(upload) }()
	turn.gate.WaitForRequest(t)
	return turn
}

func (h *heldTurn) releaseAndWait() apptest.Response {
	h.gate.Release()
	return <-h.responses
}

// sendAndIgnoreOutcome is for a request whose server is killed before it answers.
func sendAndIgnoreOutcome(request *http.Request) {
	if response, err := http.DefaultClient.Do(request); err == nil {
		response.Body.Close()
	}
}

// requireRefund waits until the turn is charged expectedChargeSec, and checks that the balance agrees.
func requireRefund(t *testing.T, client *apptest.Client, upload apptest.TurnUpload, expectedChargeSec int) {
	t.Helper()
	processtest.WaitUntil(t, "the turn is refunded", func() bool {
		return apptest.Decode[api.TurnStatus](t, client.Get(upload.GetTurnPath())).ChargedSec == expectedChargeSec
	})
	require.Equal(t, initialBalanceSec-expectedChargeSec, client.GetBalanceSec())
}

func requireAudio(t *testing.T, client *apptest.Client, upload apptest.TurnUpload) {
	t.Helper()
	response := client.Get(upload.GetTurnPath() + "/audio")
	require.Equal(t, http.StatusOK, response.StatusCode)
	require.Equal(t, speechtest.DefaultOutput.Audio, response.Body)
}

func completeVoiceTurn(t *testing.T, client *apptest.Client) {
	t.Helper()
	upload := apptest.NewVoiceTurnUpload()
	apptest.Decode[api.TurnResult](t, client.PostTurn(upload))
	requireAudio(t, client, upload)
}

// buyPack records a purchase at the mock store and returns the request that submits its receipt.
func buyPack(store *playstoretest.Store, state string) api.PurchaseRequest {
	receipt := store.AddPurchase(playstoretest.Purchase{ProductID: packID, State: state})
	return api.PurchaseRequest{PackID: packID, Receipt: receipt, BillingPlatform: api.BillingPlatformPlayStore}
}
