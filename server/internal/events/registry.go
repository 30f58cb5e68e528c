package events

import (
	"context"
	"slices"
	"sync"

	"twofold/server/api"
)

const (
	maxSocketsPerAccount = 4
	socketQueueSize      = 128
)

// subscription is one socket's queue of unsent events.
type subscription struct {
	queue      chan api.Event
	disconnect context.CancelFunc
}

// registry holds this instance's subscriptions, oldest first for each account.
type registry struct {
	mutex       sync.Mutex
	byAccountID map[int64][]*subscription
}

func newRegistry() *registry {
	return &registry{byAccountID: map[int64][]*subscription{}}
}

// addSubscription disconnects the oldest socket at the cap. Refusing the newest instead would
// lock out a phone whose earlier connections died without a close frame.
func (r *registry) addSubscription(accountID int64, disconnect context.CancelFunc) *subscription {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	existing := r.byAccountID[accountID]
	if len(existing) == maxSocketsPerAccount {
		existing[0].disconnect()
		existing = existing[1:]
	}
	added := &subscription{queue: make(chan api.Event, socketQueueSize), disconnect: disconnect}
	r.byAccountID[accountID] = append(existing, added)
	return added
}

func (r *registry) removeSubscription(accountID int64, removed *subscription) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	r.byAccountID[accountID] = slices.DeleteFunc(r.byAccountID[accountID], func(candidate *subscription) bool {
		return candidate == removed
	})
	if len(r.byAccountID[accountID]) == 0 {
		delete(r.byAccountID, accountID)
	}
}

// deliverEvent never blocks: it disconnects a socket whose queue is full.
func (r *registry) deliverEvent(accountID int64, event api.Event) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	for _, subscriber := range r.byAccountID[accountID] {
		select {
		case subscriber.queue <- event:
		default:
			subscriber.disconnect()
		}
	}
}
