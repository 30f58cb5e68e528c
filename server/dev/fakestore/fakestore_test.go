package fakestore_test

import (
	"net/http"
	"testing"

	"github.com/gin-gonic/gin"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"twofold/server/api"
	"twofold/server/dev/fakestore"
	"twofold/server/internal/app"
	"twofold/server/internal/app/apptest"
	"twofold/server/internal/apperror"
	"twofold/server/internal/httpapi"
	"twofold/server/internal/purchase"
)

func postReceipt(client *apptest.Client, receipt string) apptest.Response {
	return client.Post("/purchases", api.PurchaseRequest{
		PackID: "minutes_30", BillingPlatform: api.BillingPlatformPlayStore, Receipt: receipt,
	})
}

func TestFakeReceiptVerifier(t *testing.T) {
	verifier := fakestore.New()
	server := apptest.Start(t, func(setup *apptest.Setup) {
		setup.Options.Verifiers = purchase.Verifiers{purchase.PlatformPlayStore: verifier}
		setup.BuildExtensions = func(*app.App) httpapi.Extensions {
			return httpapi.Extensions{RegisterRoutes: func(router gin.IRouter) { verifier.RegisterRoutes(router.Group("/dev")) }}
		}
	})

	t.Run("credits the pack that a paid receipt names", func(t *testing.T) {
		response := postReceipt(server.NewClient(t, 0), "fake:minutes_10:1:paid")

		assert.Equal(t, 600, apptest.Decode[api.PurchaseResult](t, response).BalanceSec)
	})

	for action, expectedState := range map[string]api.PurchaseState{
		"approve": api.PurchaseStateCredited,
		"decline": api.PurchaseStateFailed,
	} {
		t.Run("settles a pending receipt on "+action, func(t *testing.T) {
			client, receipt := server.NewClient(t, 0), "fake:minutes_30:"+action+":pending"
			require.Equal(t, api.PurchaseStatePending, apptest.Decode[api.PurchaseResult](t, postReceipt(client, receipt)).State)

			response := client.Post("/dev/receipts/"+action, map[string]string{"receipt": receipt})

			require.Equal(t, http.StatusNoContent, response.StatusCode)
			assert.Equal(t, expectedState, apptest.Decode[api.PurchaseResult](t, postReceipt(client, receipt)).State)
		})
	}

	t.Run("rejects a receipt of another form", func(t *testing.T) {
		response := postReceipt(server.NewClient(t, 0), "token")

		apptest.RequireError(t, response, http.StatusUnprocessableEntity, apperror.CodeInvalidReceipt)
	})
}
