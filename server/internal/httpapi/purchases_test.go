package httpapi_test

import (
	"maps"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"twofold/server/api"
	"twofold/server/internal/app/apptest"
	"twofold/server/internal/apperror"
	"twofold/server/internal/appstore/appstoretest"
	"twofold/server/internal/mail/mailtest"
	"twofold/server/internal/playstore/playstoretest"
)

// startServerWithMocks adds the variables of mock services and runs the jobs every second.
func startServerWithMocks(t *testing.T, environments ...map[string]string) *apptest.Server {
	t.Helper()
	return apptest.Start(t, func(setup *apptest.Setup) {
		setup.Environment["JOB_SCAN_INTERVAL"] = "1s"
		for _, environment := range environments {
			maps.Copy(setup.Environment, environment)
		}
	})
}

func postReceipt(client *apptest.Client, platform api.BillingPlatform, receipt string) apptest.Response {
	return client.Post("/purchases", api.PurchaseRequest{PackID: "minutes_30", BillingPlatform: platform, Receipt: receipt})
}

// buyOnPlay submits a purchase of minutes_30 that the store holds in state.
func buyOnPlay(t *testing.T, client *apptest.Client, store *playstoretest.Store, state string) (result api.PurchaseResult, token string) {
	t.Helper()
	token = store.AddPurchase(playstoretest.Purchase{ProductID: "minutes_30", State: state})
	return apptest.Decode[api.PurchaseResult](t, postReceipt(client, api.BillingPlatformPlayStore, token)), token
}

func TestPurchaseRoutes(t *testing.T) {
	playStore, appStore := playstoretest.Start(t), appstoretest.Start(t, appstoretest.NewSigner(t))
	server := startServerWithMocks(t, playStore.GetEnvironment(), appStore.GetEnvironment())

	t.Run("credit a 30-minute pack once when its confirmation is repeated", func(t *testing.T) {
		client := server.NewClient(t, 60)
		receipt := appStore.PutTransaction(t, appstoretest.NewTransaction(nil))

		first := apptest.Decode[api.PurchaseResult](t, postReceipt(client, api.BillingPlatformAppStore, receipt))
		repeated := apptest.Decode[api.PurchaseResult](t, postReceipt(client, api.BillingPlatformAppStore, receipt))

		assert.Equal(t, api.PurchaseStateCredited, first.State)
		assert.Equal(t, 1860, first.BalanceSec)
		assert.Equal(t, first, repeated)
	})

	t.Run("list the newest purchase first", func(t *testing.T) {
		client := server.NewClient(t, 0)
		buyOnPlay(t, client, playStore, playstoretest.StatePurchased)
		newest, _ := buyOnPlay(t, client, playStore, playstoretest.StateCancelled)

		actual := apptest.Decode[[]api.Purchase](t, client.Get("/purchases"))

		require.Len(t, actual, 2)
		assert.Equal(t, newest.ID, actual[0].ID)
	})

	t.Run("list an empty array for a new account", func(t *testing.T) {
		assert.JSONEq(t, "[]", string(server.NewClient(t, 0).Get("/purchases").Body))
	})

	t.Run("return a pending purchase by id", func(t *testing.T) {
		client := server.NewClient(t, 0)
		pending, _ := buyOnPlay(t, client, playStore, playstoretest.StatePending)

		actual := apptest.Decode[api.Purchase](t, client.Get("/purchases/"+pending.ID.String()))

		assert.Equal(t, api.PurchaseStatePending, actual.State)
	})

	t.Run("hide another account's purchase", func(t *testing.T) {
		credited, _ := buyOnPlay(t, server.NewClient(t, 0), playStore, playstoretest.StatePurchased)

		response := server.NewClient(t, 0).Get("/purchases/" + credited.ID.String())

		apptest.RequireError(t, response, http.StatusNotFound, apperror.CodeNotFound)
	})

	for _, platform := range []api.BillingPlatform{api.BillingPlatformAppStore, api.BillingPlatformPlayStore} {
		t.Run("refuse a development receipt on "+string(platform), func(t *testing.T) {
			response := postReceipt(server.NewClient(t, 0), platform, "fake:minutes_30:1:paid")

			apptest.RequireError(t, response, http.StatusUnprocessableEntity, apperror.CodeInvalidReceipt)
		})
	}

	for fieldName, body := range map[string]api.PurchaseRequest{
		"billingPlatform": {PackID: "minutes_30", BillingPlatform: "web", Receipt: "token"},
		"receipt":         {PackID: "minutes_30", BillingPlatform: api.BillingPlatformPlayStore},
		"packId":          {PackID: "minutes\x00", BillingPlatform: api.BillingPlatformPlayStore, Receipt: "token"},
	} {
		t.Run("name an invalid "+fieldName, func(t *testing.T) {
			response := server.NewClient(t, 0).Post("/purchases", body)

			actual := apptest.RequireError(t, response, http.StatusBadRequest, apperror.CodeInvalidRequest)
			assert.Contains(t, actual.Message, fieldName)
		})
	}
}

func TestCreatePurchaseRefusesAStoreThatIsNotConfigured(t *testing.T) {
	response := postReceipt(apptest.Start(t).NewClient(t, 0), api.BillingPlatformPlayStore, "token")

	apptest.RequireError(t, response, http.StatusUnprocessableEntity, apperror.CodeStoreNotConfigured)
}

func TestCreatePurchaseSchedulesJobs(t *testing.T) {
	playStore, smtpServer := playstoretest.Start(t), mailtest.Start(t)
	client := startServerWithMocks(t, playStore.GetEnvironment(), smtpServer.GetEnvironment()).NewClient(t, 0)

	_, token := buyOnPlay(t, client, playStore, playstoretest.StatePurchased)

	t.Run("that consume it on Play", func(t *testing.T) {
		assert.Eventually(t, func() bool { return playStore.IsConsumed(token) }, 30*time.Second, 10*time.Millisecond)
	})

	t.Run("that tell the operator", func(t *testing.T) {
		assert.Contains(t, waitForFirstMail(t, smtpServer).Body, client.Account.SupportID)
	})
}

func TestCreatePurchaseMailsTheOperatorWhenTheStoreDeniesAccess(t *testing.T) {
	playStore, smtpServer := playstoretest.Start(t), mailtest.Start(t)
	client := startServerWithMocks(t, playStore.GetEnvironment(), smtpServer.GetEnvironment()).NewClient(t, 0)
	playStore.SetOutage(http.StatusUnauthorized)

	buyOnPlay(t, client, playStore, playstoretest.StatePurchased)

	assert.Equal(t, "[Twofold] Store access denied: play_store", waitForFirstMail(t, smtpServer).Subject)
}

func waitForFirstMail(t *testing.T, smtpServer *mailtest.Server) mailtest.Message {
	t.Helper()
	require.Eventually(t, func() bool { return len(smtpServer.ListMessages()) > 0 }, 30*time.Second, 10*time.Millisecond)
	return smtpServer.ListMessages()[0]
}
