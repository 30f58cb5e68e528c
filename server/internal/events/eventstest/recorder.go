// Package eventstest observes events in tests, at the publisher or at the socket.
package eventstest

import (
	"context"
	"slices"
	"sync"

	"twofold/server/internal/account"
	"twofold/server/internal/purchase"
)

// Recorder replaces events.Hub in service tests. It is safe for concurrent use.
type Recorder struct {
	mutex                  sync.Mutex
	balancesSecByAccountID map[int64][]int
	statesByAccountID      map[int64][]purchase.State
}

// NewRecorder returns a Recorder without events.
func NewRecorder() *Recorder {
	return &Recorder{balancesSecByAccountID: map[int64][]int{}, statesByAccountID: map[int64][]purchase.State{}}
}

// PublishBalance records a balance event.
func (r *Recorder) PublishBalance(_ context.Context, accountID int64, balance account.Balance) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	r.balancesSecByAccountID[accountID] = append(r.balancesSecByAccountID[accountID], balance.Sec)
}

// PublishPurchase records a purchase event.
func (r *Recorder) PublishPurchase(_ context.Context, changed purchase.Purchase) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	r.statesByAccountID[changed.AccountID] = append(r.statesByAccountID[changed.AccountID], changed.State)
}

// ListBalancesSec returns the account's published balances, oldest first.
func (r *Recorder) ListBalancesSec(accountID int64) []int {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	return slices.Clone(r.balancesSecByAccountID[accountID])
}

// ListPurchaseStates returns the account's published purchase states, oldest first.
func (r *Recorder) ListPurchaseStates(accountID int64) []purchase.State {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	return slices.Clone(r.statesByAccountID[accountID])
}
