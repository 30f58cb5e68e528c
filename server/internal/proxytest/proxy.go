// Package proxytest is a loopback TCP proxy that simulates outages and slow links.
package proxytest

import (
	"context"
	"net"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"
)

// Outage is a way in which the target becomes unreachable.
type Outage string

const (
	// OutageClosed closes every open and new connection, as a stopped server does.
	OutageClosed Outage = "connections closed"
	// OutageStalled keeps connections open and delivers nothing, as a network partition does.
	OutageStalled Outage = "connections stalled"
)

// Proxy forwards the connections that arrive at Address to one target.
type Proxy struct {
	Address string

	targetNetwork string
	targetAddress string
	link          Link

	// stateChanged guards and announces the fields below it.
	stateChanged *sync.Cond
	outage       Outage
	// connectionLifetime ends when the open connections must close.
	connectionLifetime context.Context
	closeConnections   context.CancelFunc
}

// Start returns a proxy that stops when the test ends. A zero link adds no delay.
func Start(t testing.TB, targetNetwork, targetAddress string, link Link) *Proxy {
	t.Helper()
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	proxy := &Proxy{
		Address:       listener.Addr().String(),
		targetNetwork: targetNetwork,
		targetAddress: targetAddress,
		link:          link,
		stateChanged:  sync.NewCond(&sync.Mutex{}),
	}
	proxy.connectionLifetime, proxy.closeConnections = context.WithCancel(context.Background())
	go proxy.acceptConnections(listener)
	t.Cleanup(func() {
		listener.Close()
		proxy.BeginOutage(OutageClosed)
	})
	return proxy
}

// BeginOutage makes the target unreachable until EndOutage.
func (p *Proxy) BeginOutage(outage Outage) {
	p.stateChanged.L.Lock()
	defer p.stateChanged.L.Unlock()
	p.outage = outage
	if outage == OutageClosed {
		p.closeConnections()
		p.connectionLifetime, p.closeConnections = context.WithCancel(context.Background())
	}
	p.stateChanged.Broadcast()
}

// EndOutage accepts connections again and delivers what was stalled.
func (p *Proxy) EndOutage() {
	p.stateChanged.L.Lock()
	defer p.stateChanged.L.Unlock()
	p.outage = ""
	p.stateChanged.Broadcast()
}

// waitWhileStalled returns the lifetime of current connections and whether data may pass.
func (p *Proxy) waitWhileStalled() (lifetime context.Context, isReachable bool) {
	p.stateChanged.L.Lock()
	defer p.stateChanged.L.Unlock()
	for p.outage == OutageStalled {
		p.stateChanged.Wait()
	}
	return p.connectionLifetime, p.outage != OutageClosed
}

func (p *Proxy) acceptConnections(listener net.Listener) {
	for {
		client, err := listener.Accept()
		if err != nil {
			return
		}
		go p.forwardConnection(client)
	}
}

func (p *Proxy) forwardConnection(client net.Conn) {
	defer client.Close()
	lifetime, isReachable := p.waitWhileStalled()
	if !isReachable {
		return
	}
	target, err := net.Dial(p.targetNetwork, p.targetAddress)
	if err != nil {
		return
	}
	defer target.Close()

	ctx, closeConnection := context.WithCancel(lifetime)
	defer closeConnection()
	forwardDirection := func(destination, source net.Conn, bitsPerSec int) {
		defer closeConnection()
		for data := range delaySegments(ctx, source, bitsPerSec, p.link.RoundTripTime/2) {
			if _, isReachable := p.waitWhileStalled(); !isReachable {
				return
			}
			if _, err := destination.Write(data); err != nil {
				return
			}
		}
	}
	go forwardDirection(target, client, p.link.UplinkBitsPerSec)
	go forwardDirection(client, target, 0)
	<-ctx.Done()
}
