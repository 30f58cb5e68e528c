package httpapi_test

import (
	"net/http"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"

	"twofold/server/api"
	"twofold/server/internal/app/apptest"
	"twofold/server/internal/apperror"
	"twofold/server/internal/playstore/playstoretest"
	"twofold/server/internal/speech/speechtest"
)

const restorePath = "/account/restore"

func createRecoveryCode(t *testing.T, client *apptest.Client) api.RecoveryCode {
	t.Helper()
	return apptest.Decode[api.RecoveryCode](t, client.Post("/account/recovery-code", nil))
}

func moveToInstall(t *testing.T, source, target *apptest.Client) api.Account {
	t.Helper()
	return apptest.Decode[api.Account](t, target.Post(restorePath, createRecoveryCode(t, source)))
}

func TestCreateRecoveryCodeReturnsTheStoredCodeOfTheCaller(t *testing.T) {
	client := apptest.Start(t).NewClient(t, 0)
	expected := createRecoveryCode(t, client)

	actual := apptest.Decode[api.RecoveryCode](t, client.Post("/account/recovery-code", expected))

	assert.Equal(t, expected, actual)
}

func TestRestoreAccount(t *testing.T) {
	playStore := playstoretest.Start(t)
	server := startServerWithMocks(t, playStore.GetEnvironment())

	t.Run("moves the balance and leaves the old install at zero", func(t *testing.T) {
		oldInstall, newInstall := server.NewClient(t, 600), server.NewClient(t, 0)

		actual := moveToInstall(t, oldInstall, newInstall)

		assert.Equal(t, 600, actual.BalanceSec)
		assert.Zero(t, oldInstall.GetBalanceSec())
	})

	t.Run("moves a credited purchase, which is not credited again", func(t *testing.T) {
		oldInstall, newInstall := server.NewClient(t, 0), server.NewClient(t, 0)
		credited, token := buyOnPlay(t, oldInstall, playStore, playstoretest.StatePurchased)
		moveToInstall(t, oldInstall, newInstall)

		actual := apptest.Decode[api.PurchaseResult](t, postReceipt(newInstall, api.BillingPlatformPlayStore, token))

		assert.Equal(t, credited.ID, actual.ID)
		assert.Equal(t, 1800, actual.BalanceSec)
	})

	t.Run("moves a pending purchase, which the job credits to the new install", func(t *testing.T) {
		oldInstall, newInstall := server.NewClient(t, 0), server.NewClient(t, 0)
		_, token := buyOnPlay(t, oldInstall, playStore, playstoretest.StatePending)
		moveToInstall(t, oldInstall, newInstall)
		socket := newInstall.OpenSocket()

		playStore.SetState(token, playstoretest.StatePurchased)

		assert.Equal(t, 1800, socket.ReadEvent().Balance.BalanceSec)
	})

	t.Run("moves an open turn, whose refund reaches the new install", func(t *testing.T) {
		oldInstall, newInstall := server.NewClient(t, 600), server.NewClient(t, 0)
		gate := server.Provider.HoldStage(speechtest.Transcription)
		server.Provider.QueueFaults(speechtest.Translation, speechtest.RespondWithRefusal)
		var openTurn sync.WaitGroup
		openTurn.Go(func() { oldInstall.PostTurn(apptest.NewTurnUpload()) })
		gate.WaitForRequest(t)

		assert.Equal(t, 593, moveToInstall(t, oldInstall, newInstall).BalanceSec)
		gate.Release()
		openTurn.Wait()

		assert.Equal(t, 600, newInstall.GetBalanceSec())
	})

	t.Run("loses no refund that races with it", func(t *testing.T) {
		oldInstall, newInstall := server.NewClient(t, 600), server.NewClient(t, 0)
		uploads := make([]apptest.TurnUpload, 20)
		for index := range uploads {
			uploads[index] = apptest.NewTurnUpload()
			apptest.Decode[api.TurnResult](t, oldInstall.PostTurn(uploads[index]))
		}

		var cancels sync.WaitGroup
		for _, upload := range uploads {
			cancels.Go(func() { oldInstall.Post(upload.GetTurnPath()+"/cancel", nil) })
		}
		moveToInstall(t, oldInstall, newInstall)
		cancels.Wait()

		expectedBalanceSec := 600
		for _, upload := range uploads {
			expectedBalanceSec -= apptest.Decode[api.TurnStatus](t, newInstall.Get(upload.GetTurnPath())).ChargedSec
		}
		assert.Equal(t, expectedBalanceSec, newInstall.GetBalanceSec())
	})
}

func TestRestoreAccountLimitsAttemptsOfOneAddressAcrossInstalls(t *testing.T) {
	server := apptest.Start(t)

	var response apptest.Response
	for attemptCount := 0; attemptCount < 200 && response.StatusCode != http.StatusTooManyRequests; attemptCount++ {
		response = server.NewClientWithoutAccount(t).Post(restorePath, api.RecoveryCode{RecoveryCode: "0000-0000-0000-0000-0000"})
	}

	actual := apptest.RequireError(t, response, http.StatusTooManyRequests, apperror.CodeRateLimited)
	assert.Contains(t, actual.Message, "restore attempts per address")
}
