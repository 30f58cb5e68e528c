package turn

import (
	"context"
	"maps"
	"slices"
	"sync"

	"github.com/google/uuid"
)

// activeTurnRegistry tracks the turns whose provider calls run in this process.
type activeTurnRegistry struct {
	mutex sync.Mutex
	turns map[uuid.UUID]activeTurn
}

type activeTurn struct {
	abort context.CancelFunc
	done  chan struct{}
}

func newActiveTurnRegistry() *activeTurnRegistry {
	return &activeTurnRegistry{turns: map[uuid.UUID]activeTurn{}}
}

// addTurn returns a context that has the values of ctx but ends only on abort or removal.
func (r *activeTurnRegistry) addTurn(ctx context.Context, turnID uuid.UUID) context.Context {
	turnCtx, abort := context.WithCancel(context.WithoutCancel(ctx))
	r.mutex.Lock()
	defer r.mutex.Unlock()
	r.turns[turnID] = activeTurn{abort: abort, done: make(chan struct{})}
	return turnCtx
}

func (r *activeTurnRegistry) removeTurn(turnID uuid.UUID) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	r.turns[turnID].abort()
	close(r.turns[turnID].done)
	delete(r.turns, turnID)
}

// getDoneChannel returns a channel that closes when the turn is removed, or nil, which blocks
// forever, if the turn is not active in this process.
func (r *activeTurnRegistry) getDoneChannel(turnID uuid.UUID) <-chan struct{} {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	return r.turns[turnID].done
}

func (r *activeTurnRegistry) abortTurn(turnID uuid.UUID) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	if active, exists := r.turns[turnID]; exists {
		active.abort()
	}
}

func (r *activeTurnRegistry) abortAll() {
	for _, active := range r.listTurns() {
		active.abort()
	}
}

func (r *activeTurnRegistry) waitForAll() {
	for _, active := range r.listTurns() {
		<-active.done
	}
}

func (r *activeTurnRegistry) listTurns() []activeTurn {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	return slices.Collect(maps.Values(r.turns))
}
