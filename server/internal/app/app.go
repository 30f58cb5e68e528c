// Package app wires the services together for production, development and tests.
package app

import (
	"context"
	"errors"
	"fmt"
	"sync/atomic"

	"github.com/redis/go-redis/v9"

	"twofold/server/internal/appstore"
	"twofold/server/internal/audio"
	"twofold/server/internal/config"
	"twofold/server/internal/database"
	"twofold/server/internal/events"
	"twofold/server/internal/httpapi"
	"twofold/server/internal/mail"
	"twofold/server/internal/playstore"
	"twofold/server/internal/purchase"
	"twofold/server/internal/recovery"
	"twofold/server/internal/turn"
)

// Options are the clients of external services, which the entry point chooses.
type Options struct {
	Provider turn.Provider
	// Verifiers, if nil, are the clients of the configured stores.
	Verifiers purchase.Verifiers
}

// App is one instance of the server.
type App struct {
	httpapi.Services

	config         config.Server
	redisClient    *redis.Client
	mail           *mail.Service
	areJobsRunning atomic.Bool
}

// New connects to PostgreSQL and creates the services. Redis need not be reachable.
func New(ctx context.Context, serverConfig config.Server, options Options) (*App, error) {
	redisOptions, err := serverConfig.Redis.ParseOptions()
	if err != nil {
		return nil, err
	}
	if options.Verifiers == nil {
		if options.Verifiers, err = createStoreVerifiers(serverConfig); err != nil {
			return nil, err
		}
	}
	audioStore, err := audio.NewStore(serverConfig.AudioDirectory)
	if err != nil {
		return nil, fmt.Errorf("AUDIO_DIRECTORY is unusable: %w", err)
	}
	db, err := database.Open(serverConfig.Database)
	if err != nil {
		return nil, err
	}
	if err := database.CheckMigrations(ctx, db); err != nil {
		return nil, errors.Join(err, database.Close(db))
	}

	redisClient := redis.NewClient(redisOptions)
	hub := events.NewHub(redisClient, serverConfig.Redis.KeyPrefix)
	mailService := mail.NewService(db, serverConfig.Mail)
	return &App{
		Services: httpapi.Services{
			DB: db,
			Turns: turn.NewService(serverConfig.Turn, turn.Dependencies{
				DB: db, Provider: options.Provider, AudioStore: audioStore, Publisher: hub, Notifier: mailService,
			}),
			Purchases: purchase.NewService(db, serverConfig.Purchase, options.Verifiers, hub, mailService),
			Recovery:  recovery.NewService(db, hub),
			Events:    hub,
		},
		config:      serverConfig,
		redisClient: redisClient,
		mail:        mailService,
	}, nil
}

// Close closes the WebSockets and the connections to Redis and PostgreSQL.
func (a *App) Close() error {
	stopComponent("events", a.Events.Close)
	if a.areJobsRunning.Load() {
		// asynq panics if its Redis client closes before it has stopped. The process's exit closes it.
		return database.Close(a.DB)
	}
	return errors.Join(a.redisClient.Close(), database.Close(a.DB))
}

func createStoreVerifiers(serverConfig config.Server) (verifiers purchase.Verifiers, err error) {
	verifiers = purchase.Verifiers{}
	if serverConfig.AppStore.IsConfigured() {
		if verifiers[purchase.PlatformAppStore], err = appstore.NewClient(serverConfig.AppStore); err != nil {
			return nil, err
		}
	}
	if serverConfig.PlayStore.IsConfigured() {
		if verifiers[purchase.PlatformPlayStore], err = playstore.NewClient(serverConfig.PlayStore); err != nil {
			return nil, err
		}
	}
	return verifiers, nil
}
