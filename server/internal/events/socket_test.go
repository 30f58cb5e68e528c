package events

import (
	"context"
	"errors"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"twofold/server/api"
	"twofold/server/internal/account"
	"twofold/server/internal/events/eventstest"
	"twofold/server/internal/redistest"
)

func readCloseCode(t *testing.T, socket *eventstest.Socket) int {
	t.Helper()
	_, _, err := socket.ReadMessage()
	closeError, isClosed := errors.AsType[*websocket.CloseError](err)
	require.True(t, isClosed, "expected a close frame, got %v", err)
	return closeError.Code
}

func waitForEmptyRegistry(t *testing.T, hub *Hub) {
	t.Helper()
	waitUntil(t, func() bool {
		hub.subscriptions.mutex.Lock()
		defer hub.subscriptions.mutex.Unlock()
		return len(hub.subscriptions.byAccountID) == 0
	})
}

func TestServeSocket(t *testing.T) {
	t.Run("replaces the oldest socket at the cap", func(t *testing.T) {
		hub := startHub(t, redistest.Start(t))
		var sockets []*eventstest.Socket

		for range maxSocketsPerAccount + 1 {
			sockets = append(sockets, openSocket(t, hub))
		}
		hub.PublishBalance(t.Context(), accountID, account.Balance{Sec: 600})

		assert.Equal(t, websocket.CloseGoingAway, readCloseCode(t, sockets[0]))
		for _, socket := range sockets[1:] {
			assert.Equal(t, 600, socket.ReadEvent().Balance.BalanceSec)
		}
	})

	t.Run("closes a socket that exceeds the read limit", func(t *testing.T) {
		socket := openSocket(t, startHub(t, redistest.Start(t)))

		require.NoError(t, socket.WriteMessage(websocket.BinaryMessage, make([]byte, maxMessageBytes+1)))

		assert.Equal(t, websocket.CloseMessageTooBig, readCloseCode(t, socket))
	})

	t.Run("pings an idle socket", func(t *testing.T) {
		hub := startHub(t, redistest.Start(t))
		hub.pingInterval = time.Millisecond
		socket := openSocket(t, hub)
		errPingReceived := errors.New("ping received")
		socket.SetPingHandler(func(string) error { return errPingReceived })

		_, _, err := socket.ReadMessage()

		assert.ErrorIs(t, err, errPingReceived)
	})

	t.Run("drops a socket that sends no pong", func(t *testing.T) {
		hub := startHub(t, redistest.Start(t))
		hub.pongTimeout = time.Millisecond

		openSocket(t, hub)

		waitForEmptyRegistry(t, hub)
	})

	t.Run("removes the subscription of a closed socket", func(t *testing.T) {
		hub := startHub(t, redistest.Start(t))

		require.NoError(t, openSocket(t, hub).Close())

		waitForEmptyRegistry(t, hub)
	})

	t.Run("closes the socket when the hub closes", func(t *testing.T) {
		hub := startHub(t, redistest.Start(t))
		socket := openSocket(t, hub)

		hub.Close()

		assert.Equal(t, websocket.CloseGoingAway, readCloseCode(t, socket))
	})
}

func TestDeliverEventDisconnectsASlowReader(t *testing.T) {
	subscriptions := newRegistry()
	ctx, disconnect := context.WithCancel(t.Context())
	subscriptions.addSubscription(accountID, disconnect)
	for range socketQueueSize {
		subscriptions.deliverEvent(accountID, api.Event{})
	}
	require.NoError(t, ctx.Err())

	subscriptions.deliverEvent(accountID, api.Event{})

	assert.ErrorIs(t, ctx.Err(), context.Canceled)
}
