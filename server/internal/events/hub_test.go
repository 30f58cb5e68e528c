package events

import (
	"net"
	"net/http"
	"net/http/httptest"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"twofold/server/internal/account"
	"twofold/server/internal/events/eventstest"
	"twofold/server/internal/proxytest"
	"twofold/server/internal/redistest"
)

const (
	accountID      = 1
	otherAccountID = 2
)

func startHub(t *testing.T, namespace redistest.Namespace) *Hub {
	t.Helper()
	hub := NewHub(namespace.OpenClient(t), namespace.KeyPrefix)
	t.Cleanup(hub.Close)
	return hub
}

func openSocket(t *testing.T, hub *Hub) *eventstest.Socket {
	t.Helper()
	server := httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		assert.NoError(t, hub.ServeSocket(writer, request, accountID))
	}))
	t.Cleanup(server.Close)
	return eventstest.OpenSocket(t, server.URL, nil)
}

func waitUntil(t *testing.T, condition func() bool) {
	t.Helper()
	require.Eventually(t, condition, 30*time.Second, 10*time.Millisecond)
}

func waitForSubscribedInstances(t *testing.T, hub *Hub, expectedCount int64) {
	t.Helper()
	waitUntil(t, func() bool {
		return hub.redisClient.PubSubNumSub(t.Context(), hub.channelName).Val()[hub.channelName] == expectedCount
	})
}

func TestPublishBalance(t *testing.T) {
	t.Run("reaches a socket on another instance", func(t *testing.T) {
		namespace := redistest.Start(t)

		requireDelivery(t, startHub(t, namespace), startHub(t, namespace))
	})

	t.Run("reaches a socket on the same instance once", func(t *testing.T) {
		namespace := redistest.Start(t)
		hub, peer := startHub(t, namespace), startHub(t, namespace)
		socket, peerSocket := openSocket(t, hub), openSocket(t, peer)
		waitForSubscribedInstances(t, hub, 2)

		hub.PublishBalance(t.Context(), accountID, account.Balance{Sec: 1})
		peerSocket.ReadEvent()
		peer.PublishBalance(t.Context(), accountID, account.Balance{Sec: 2})

		assert.Equal(t, 1, socket.ReadEvent().Balance.BalanceSec)
		assert.Equal(t, 2, socket.ReadEvent().Balance.BalanceSec)
	})

	t.Run("skips the sockets of other accounts", func(t *testing.T) {
		hub := startHub(t, redistest.Start(t))
		socket := openSocket(t, hub)

		hub.PublishBalance(t.Context(), otherAccountID, account.Balance{Sec: 1})
		hub.PublishBalance(t.Context(), accountID, account.Balance{Sec: 2})

		assert.Equal(t, 2, socket.ReadEvent().Balance.BalanceSec)
	})

	t.Run("neither blocks nor loses a local event while Redis hangs", func(t *testing.T) {
		silentListener, err := net.Listen("tcp", "127.0.0.1:0")
		require.NoError(t, err)
		defer silentListener.Close()
		hub := startHub(t, redistest.Namespace{URL: "redis://" + silentListener.Addr().String()})
		socket := openSocket(t, hub)

		for range 2 * publishQueueSize {
			hub.PublishBalance(t.Context(), otherAccountID, account.Balance{})
		}
		hub.PublishBalance(t.Context(), accountID, account.Balance{Sec: 600})

		assert.Equal(t, 600, socket.ReadEvent().Balance.BalanceSec)
	})
}

func TestHubSubscribesWhenRedisReturns(t *testing.T) {
	t.Run("after a lost connection", func(t *testing.T) {
		namespace := redistest.Start(t)
		proxiedNamespace, proxy := namespace.StartProxy(t)
		sender, receiver := startHub(t, namespace), startHub(t, proxiedNamespace)
		waitForSubscribedInstances(t, sender, 2)

		proxy.BeginOutage(proxytest.OutageClosed)
		waitForSubscribedInstances(t, sender, 1)
		proxy.EndOutage()

		requireDelivery(t, sender, receiver)
	})

	t.Run("after an outage at start-up", func(t *testing.T) {
		namespace, proxy := redistest.Start(t).StartProxy(t)
		proxy.BeginOutage(proxytest.OutageClosed)
		receiver := startHub(t, namespace)
		require.Error(t, receiver.redisClient.Ping(t.Context()).Err())

		proxy.EndOutage()

		requireDelivery(t, startHub(t, namespace), receiver)
	})
}

func requireDelivery(t *testing.T, sender, receiver *Hub) {
	t.Helper()
	socket := openSocket(t, receiver)
	waitForSubscribedInstances(t, sender, 2)
	sender.PublishBalance(t.Context(), accountID, account.Balance{Sec: 600})
	require.Equal(t, 600, socket.ReadEvent().Balance.BalanceSec)
}
