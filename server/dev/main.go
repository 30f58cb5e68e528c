// Command dev runs the server with stand-ins for the speech provider, the stores and Redis, and
// with the /dev routes that the app's dev panel calls.
package main

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"os"
	"os/signal"
	"path/filepath"
	"syscall"

	"github.com/alicebob/miniredis/v2"

	"twofold/server/dev/fakespeech"
	"twofold/server/dev/fakestore"
	"twofold/server/internal/app"
	"twofold/server/internal/config"
	"twofold/server/internal/logging"
	"twofold/server/internal/purchase"
	"twofold/server/internal/speech"
	"twofold/server/internal/turn"
)

var defaultEnvironment = map[string]string{
	"DATABASE_URL":             "postgres:///twofold_dev",
	"DATABASE_MAX_CONNECTIONS": "8",
	"HTTP_ADDRESS":             ":8080",
	"AUDIO_DIRECTORY":          filepath.Join(os.TempDir(), fmt.Sprintf("twofold-dev-audio-%d", os.Getuid())),
	"JOB_SCAN_INTERVAL":        "1s",
	"PURCHASE_MAX_RETRY_DELAY": "1s",
	"SHUTDOWN_TIMEOUT":         "2s",
}

func main() {
	ctx, stopSignals := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stopSignals()

	if err := runServer(ctx, config.ReadEnvironment()); err != nil {
		fmt.Fprintln(os.Stderr, "Twofold dev server:", err)
		os.Exit(1)
	}
}

func runServer(ctx context.Context, environment map[string]string) error {
	for name, defaultValue := range defaultEnvironment {
		environment[name] = cmp.Or(environment[name], defaultValue)
	}
	if environment["REDIS_URL"] == "" {
		redisServer, err := miniredis.Run()
		if err != nil {
			return fmt.Errorf("start miniredis: %w", err)
		}
		defer redisServer.Close()
		environment["REDIS_URL"] = "redis://" + redisServer.Addr()
	}

	serverConfig, err := config.Load[config.Server](environment)
	if err != nil {
		return err
	}
	logging.ConfigureProcess(serverConfig.LogLevel)
	provider, err := createProvider(environment)
	if err != nil {
		return err
	}
	if err := prepareDatabase(ctx, serverConfig.Database); err != nil {
		return err
	}

	store := fakestore.New()
	application, err := app.New(ctx, serverConfig, app.Options{
		Provider:  provider,
		Verifiers: purchase.Verifiers{purchase.PlatformAppStore: store, purchase.PlatformPlayStore: store},
	})
	if err != nil {
		return err
	}
	return errors.Join(application.ListenAndServe(ctx, buildExtensions(application, store)), application.Close())
}

func createProvider(environment map[string]string) (turn.Provider, error) {
	if environment["SPEECH_BASE_URL"] == "" {
		return fakespeech.New(), nil
	}
	speechConfig, err := config.Load[speech.Config](environment)
	if err != nil {
		return nil, err
	}
	return speech.NewClient(speechConfig), nil
}
