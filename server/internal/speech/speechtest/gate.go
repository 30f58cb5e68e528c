package speechtest

import (
	"context"
	"sync"
	"testing"
	"time"
)

const arrivalTimeout = 30 * time.Second

// Gate holds the requests of one stage, so that a test can act in the middle of a turn.
type Gate struct {
	arrived     chan struct{}
	released    chan struct{}
	arriveOnce  sync.Once
	releaseOnce sync.Once
}

func newGate() *Gate {
	return &Gate{arrived: make(chan struct{}), released: make(chan struct{})}
}

// WaitForRequest returns once a request has reached the gate.
func (g *Gate) WaitForRequest(t testing.TB) {
	t.Helper()
	select {
	case <-g.arrived:
	case <-time.After(arrivalTimeout):
		t.Fatalf("no request reached the gate within %s", arrivalTimeout)
	}
}

// Release lets the held requests and all later ones proceed.
func (g *Gate) Release() {
	g.releaseOnce.Do(func() { close(g.released) })
}

func (g *Gate) holdRequest(ctx context.Context) {
	g.arriveOnce.Do(func() { close(g.arrived) })
	select {
	case <-g.released:
	case <-ctx.Done():
	}
}
