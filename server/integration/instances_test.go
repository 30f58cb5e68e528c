package integration

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"twofold/server/api"
	"twofold/server/internal/app/apptest"
	"twofold/server/internal/apperror"
	"twofold/server/internal/processtest"
	"twofold/server/internal/redistest"
)

// connectToTwoInstances returns one installation's clients on two processes.
func connectToTwoInstances(t *testing.T, deployment *processtest.Deployment) (first, second *apptest.Client) {
	first = deployment.StartInstance(t).NewClient(t, initialBalanceSec)
	return first, first.ForServer(deployment.StartInstance(t).Server)
}

// waitForSubscribers is needed because an instance subscribes to Redis in the background.
func waitForSubscribers(t *testing.T, deployment *processtest.Deployment, expectedCount int64) {
	redisClient := redistest.Namespace{URL: deployment.Environment["REDIS_URL"]}.OpenClient(t)
	channelName := deployment.Environment["REDIS_KEY_PREFIX"] + ":events"
	processtest.WaitUntil(t, "the instances subscribe to events", func() bool {
		return redisClient.PubSubNumSub(t.Context(), channelName).Val()[channelName] == expectedCount
	})
}

func TestOtherInstanceDeliversTheAudio(t *testing.T) {
	first, second := connectToTwoInstances(t, createDeployment(t))
	upload := apptest.NewVoiceTurnUpload()

	apptest.Decode[api.TurnResult](t, first.PostTurn(upload))

	requireAudio(t, second, upload)
}

func TestOtherInstanceDeliversTheBalanceEvent(t *testing.T) {
	deployment := createDeployment(t)
	first, second := connectToTwoInstances(t, deployment)
	waitForSubscribers(t, deployment, 2)
	socket := second.OpenSocket()

	apptest.Decode[api.TurnResult](t, first.PostTurn(apptest.NewTurnUpload()))

	event := socket.ReadEvent()
	require.NotNil(t, event.Balance)
	assert.Equal(t, initialBalanceSec-textChargeSec, event.Balance.BalanceSec)
}

func TestOtherInstanceCancelsAnOpenTurn(t *testing.T) {
	deployment := createDeployment(t)
	first, second := connectToTwoInstances(t, deployment)
	upload := apptest.NewVoiceTurnUpload()
	turn := startHeldTurn(t, deployment.Provider, first, upload)

	apptest.Decode[api.Balance](t, second.Post(upload.GetTurnPath()+"/cancel", nil))

	apptest.RequireError(t, turn.releaseAndWait(), http.StatusConflict, apperror.CodeTurnCancelled)
	assert.Equal(t, initialBalanceSec, first.GetBalanceSec())
}
