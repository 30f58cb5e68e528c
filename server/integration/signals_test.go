package integration

import (
	"bytes"
	"context"
	"encoding/json"
	"net/http"
	"syscall"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"twofold/server/api"
	"twofold/server/internal/app/apptest"
	"twofold/server/internal/playstore/playstoretest"
	"twofold/server/internal/processtest"
	"twofold/server/internal/speech/speechtest"
)

func TestSIGKILLRefundsWhatTheTurnDidNotDeliver(t *testing.T) {
	t.Parallel()
	for stage, expectedChargeSec := range map[speechtest.Stage]int{speechtest.Transcription: 0, speechtest.Synthesis: textChargeSec} {
		t.Run("during "+string(stage), func(t *testing.T) {
			deployment := createDeployment(t)
			instance := deployment.StartInstance(t)
			client := instance.NewClient(t, initialBalanceSec)
			upload := apptest.NewVoiceTurnUpload()
			gate := deployment.Provider.HoldStage(stage)
			go sendAndIgnoreOutcome(client.NewTurnRequest(upload))
			gate.WaitForRequest(t)

			instance.Kill()
			expireOpenTurns(t, deployment)

			requireRefund(t, client.ForServer(deployment.StartInstance(t).Server), upload, expectedChargeSec)
		})
	}
}

// killDuringCredit kills the server inside the transaction that credits a purchase. It returns the
// buyer, connected to a new instance, and the request that was interrupted.
func killDuringCredit(t *testing.T, deployment *processtest.Deployment) (*apptest.Client, api.PurchaseRequest) {
	instance := deployment.StartInstance(t)
	client := instance.NewClient(t, 0)
	purchase := buyPack(deployment.PlayStore, playstoretest.StatePurchased)
	body, err := json.Marshal(purchase)
	require.NoError(t, err)

	ctx, cancel := context.WithTimeout(t.Context(), time.Minute)
	defer cancel()
	lockHolder := deployment.DB.WithContext(ctx).Begin()
	require.NoError(t, lockHolder.Exec("LOCK TABLE ledger_entries IN EXCLUSIVE MODE").Error)
	go sendAndIgnoreOutcome(client.NewRequest(http.MethodPost, "/purchases", "application/json", bytes.NewReader(body)))
	processtest.WaitUntil(t, "the credit waits for the ledger", func() bool {
		var waiterCount int64
		require.NoError(t, deployment.DB.Table("pg_stat_activity").
			Where("datname = current_database() AND wait_event = 'relation'").Count(&waiterCount).Error)
		return waiterCount > 0
	})
	instance.Kill()
	require.NoError(t, lockHolder.Rollback().Error)

	return client.ForServer(deployment.StartInstance(t).Server), purchase
}

func TestSIGKILLDuringACreditIsCompletedByTheJob(t *testing.T) {
	deployment := createDeployment(t)

	client, purchase := killDuringCredit(t, deployment)

	processtest.WaitUntil(t, "the purchase is consumed", func() bool { return deployment.PlayStore.IsConsumed(purchase.Receipt) })
	assert.Equal(t, packSec, client.GetBalanceSec())
}

func TestSIGKILLDuringACreditCreditsAResubmittedReceiptOnce(t *testing.T) {
	client, purchase := killDuringCredit(t, createDeployment(t))

	result := apptest.Decode[api.PurchaseResult](t, client.Post("/purchases", purchase))

	assert.Equal(t, packSec, result.BalanceSec)
}

func sendSIGTERM(t *testing.T, instance *processtest.Instance) {
	require.NoError(t, instance.Process.Signal(syscall.SIGTERM))
	instance.WaitForLog(t, "shutting down")
}

func TestSIGTERMLetsAnOpenTurnAndItsSynthesisFinish(t *testing.T) {
	deployment := createDeployment(t)
	instance := deployment.StartInstance(t)
	client := instance.NewClient(t, initialBalanceSec)
	client.OpenSocket() // An open socket must not keep the process alive.
	upload := apptest.NewVoiceTurnUpload()
	synthesisGate := deployment.Provider.HoldStage(speechtest.Synthesis)
	turn := startHeldTurn(t, deployment.Provider, client, upload)

	sendSIGTERM(t, instance)
	apptest.Decode[api.TurnResult](t, turn.releaseAndWait())
	successor := deployment.StartInstance(t)
	synthesisGate.Release()

	require.NoError(t, instance.WaitForExit())
	requireAudio(t, client.ForServer(successor.Server), upload)
}

func TestSIGTERMRefundsATurnThatOutlastsTheShutdownTimeout(t *testing.T) {
	deployment := createDeployment(t)
	deployment.Environment["SHUTDOWN_TIMEOUT"] = "100ms"
	instance := deployment.StartInstance(t)
	client := instance.NewClient(t, initialBalanceSec)
	upload := apptest.NewVoiceTurnUpload()
	gate := deployment.Provider.HoldStage(speechtest.Translation)
	go sendAndIgnoreOutcome(client.NewTurnRequest(upload))
	gate.WaitForRequest(t)

	sendSIGTERM(t, instance)

	require.NoError(t, instance.WaitForExit())
	requireRefund(t, client.ForServer(deployment.StartInstance(t).Server), upload, 0)
}
