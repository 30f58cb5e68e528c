// Package events pushes balance and purchase updates to an account's WebSockets on every instance.
// Delivery is best effort: the app refetches whatever it may have missed.
package events

import (
	"context"
	"encoding/json"
	"log/slog"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"

	"twofold/server/api"
	"twofold/server/internal/account"
	"twofold/server/internal/purchase"
)

const publishQueueSize = 1024

// Hub delivers an event to this instance's sockets directly, and to the others through Redis.
type Hub struct {
	redisClient   *redis.Client
	channelName   string
	instanceID    uuid.UUID
	subscriptions *registry
	publishQueue  chan envelope
	pingInterval  time.Duration
	pongTimeout   time.Duration
	// lifetime ends with Close.
	lifetime   context.Context
	cancel     context.CancelFunc
	goroutines sync.WaitGroup
}

// envelope is the Redis message.
type envelope struct {
	InstanceID uuid.UUID `json:"instanceId"`
	AccountID  int64     `json:"accountId"`
	Event      api.Event `json:"event"`
}

// NewHub starts a Hub. It succeeds while Redis is unreachable, and subscribes once Redis returns.
func NewHub(redisClient *redis.Client, keyPrefix string) *Hub {
	lifetime, cancel := context.WithCancel(context.Background())
	hub := &Hub{
		redisClient:   redisClient,
		channelName:   keyPrefix + ":events",
		instanceID:    uuid.New(),
		subscriptions: newRegistry(),
		publishQueue:  make(chan envelope, publishQueueSize),
		pingInterval:  defaultPingInterval,
		pongTimeout:   defaultPongTimeout,
		lifetime:      lifetime,
		cancel:        cancel,
	}
	hub.goroutines.Go(hub.publishToRedis)
	hub.goroutines.Go(hub.receiveFromRedis)
	return hub
}

// Close disconnects every socket. It leaves the Redis client open.
func (h *Hub) Close() {
	h.cancel()
	h.goroutines.Wait()
}

// PublishBalance announces a committed balance. It never blocks.
func (h *Hub) PublishBalance(ctx context.Context, accountID int64, balance account.Balance) {
	h.publishEvent(ctx, accountID, api.Event{
		Type:    api.EventTypeBalance,
		Balance: &api.Balance{BalanceSec: balance.Sec, BalanceVersion: balance.Version},
	})
}

// PublishPurchase announces a purchase's committed state to its account. It never blocks.
func (h *Hub) PublishPurchase(ctx context.Context, changed purchase.Purchase) {
	h.publishEvent(ctx, changed.AccountID, api.Event{Type: api.EventTypePurchase, Purchase: new(changed.ToAPI())})
}

func (h *Hub) publishEvent(ctx context.Context, accountID int64, event api.Event) {
	h.subscriptions.deliverEvent(accountID, event)
	select {
	case h.publishQueue <- envelope{InstanceID: h.instanceID, AccountID: accountID, Event: event}:
	default:
		slog.DebugContext(ctx, "publish queue is full; other instances miss the event", "event_type", event.Type)
	}
}

func (h *Hub) publishToRedis() {
	for {
		select {
		case <-h.lifetime.Done():
			return
		case message := <-h.publishQueue:
			payload, err := json.Marshal(message)
			if err == nil {
				err = h.redisClient.Publish(h.lifetime, h.channelName, payload).Err()
			}
			if err != nil && h.lifetime.Err() == nil {
				slog.Warn("publishing an event to Redis failed", "error", err)
			}
		}
	}
}

// receiveFromRedis relies on PubSub.Channel, which pings, reconnects and resubscribes.
func (h *Hub) receiveFromRedis() {
	pubSub := h.redisClient.Subscribe(h.lifetime, h.channelName)
	context.AfterFunc(h.lifetime, func() { pubSub.Close() })
	for redisMessage := range pubSub.Channel() {
		var message envelope
		if err := json.Unmarshal([]byte(redisMessage.Payload), &message); err != nil {
			slog.Warn("decoding an event from Redis failed", "error", err)
		} else if message.InstanceID != h.instanceID {
			h.subscriptions.deliverEvent(message.AccountID, message.Event)
		}
	}
}
