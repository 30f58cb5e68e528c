package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"twofold/server/api"
	"twofold/server/internal/app/apptest"
	"twofold/server/internal/apperror"
	"twofold/server/internal/playstore/playstoretest"
)

func TestStreamEvents(t *testing.T) {
	playStore := playstoretest.Start(t)
	server := startServerWithMocks(t, playStore.GetEnvironment())

	t.Run("announces a pending purchase that the job credits", func(t *testing.T) {
		client := server.NewClient(t, 0)
		socket := client.OpenSocket()
		pending, token := buyOnPlay(t, client, playStore, playstoretest.StatePending)

		playStore.SetState(token, playstoretest.StatePurchased)

		assert.Equal(t, &api.Balance{BalanceSec: 1800, BalanceVersion: 1}, socket.ReadEvent().Balance)
		actual := socket.ReadEvent().Purchase
		assert.Equal(t, pending.ID, actual.ID)
		assert.Equal(t, api.PurchaseStateCredited, actual.State)
	})

	t.Run("refuses a request without an upgrade", func(t *testing.T) {
		response := server.NewClient(t, 0).Get("/events")

		apptest.RequireError(t, response, http.StatusBadRequest, apperror.CodeInvalidRequest)
	})

	t.Run("refuses an incomplete handshake", func(t *testing.T) {
		client := server.NewClient(t, 0)
		request := client.NewRequest(http.MethodGet, "/events", "", nil)
		request.Header.Set("Connection", "Upgrade")
		request.Header.Set("Upgrade", "websocket")

		apptest.RequireError(t, client.SendRequest(request), http.StatusBadRequest, apperror.CodeInvalidRequest)
	})
}
