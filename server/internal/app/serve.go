package app

import (
	"context"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"time"

	"twofold/server/internal/httpapi"
	"twofold/server/internal/jobs"
)

// componentStopTimeout bounds the wait for the jobs and for the event hub. With Redis stalled, each
// would otherwise wait for several timeouts of the Redis client.
const componentStopTimeout = 2 * time.Second

// ListenAndServe calls Serve with a listener on HTTP_ADDRESS.
func (a *App) ListenAndServe(ctx context.Context, extensions httpapi.Extensions) error {
	listener, err := net.Listen("tcp", a.config.HTTP.Address)
	if err != nil {
		return fmt.Errorf("HTTP_ADDRESS is unusable: %w", err)
	}
	return a.Serve(ctx, listener, extensions)
}

// Serve handles requests and runs jobs until ctx ends, and then lets open turns finish.
func (a *App) Serve(ctx context.Context, listener net.Listener, extensions httpapi.Extensions) error {
	defer listener.Close()
	httpServer, err := httpapi.NewServer(a.config.HTTP, a.Services).BuildHTTPServer(extensions)
	if err != nil {
		return err
	}
	jobRunner, err := jobs.Start(a.redisClient, a.config.Redis.KeyPrefix, a.config.Jobs,
		jobs.Services{Purchases: a.Purchases, Turns: a.Turns, Mail: a.mail})
	if err != nil {
		return err
	}
	a.areJobsRunning.Store(true)
	defer stopComponent("jobs", func() {
		jobRunner.Stop()
		a.areJobsRunning.Store(false)
	})
	defer a.drainRequests(httpServer)

	serveErrors := make(chan error, 1)
	go func() { serveErrors <- httpServer.Serve(listener) }()
	slog.Info("listening", "address", listener.Addr().String())

	select {
	case <-ctx.Done():
		return nil
	case err := <-serveErrors:
		return fmt.Errorf("serve HTTP: %w", err)
	}
}

// drainRequests waits for open requests and running synthesis. Whatever still runs after
// SHUTDOWN_TIMEOUT is aborted and refunded.
func (a *App) drainRequests(httpServer *http.Server) {
	slog.Info("shutting down")
	ctx, cancel := context.WithTimeout(context.Background(), a.config.ShutdownTimeout)
	defer cancel()
	if err := httpServer.Shutdown(ctx); err != nil {
		slog.Warn("aborting open requests", "error", err)
		httpServer.Close()
	}
	a.Turns.Drain(ctx)
}

// stopComponent returns after componentStopTimeout even if stop still runs. That loses nothing: a
// later scan repeats an interrupted job, and events are best effort.
func stopComponent(componentName string, stop func()) {
	stopped := make(chan struct{})
	go func() {
		defer close(stopped)
		stop()
	}()
	select {
	case <-stopped:
	case <-time.After(componentStopTimeout):
		slog.Warn("component did not stop in time", "component", componentName)
	}
}
