package main

import (
	"context"
	"errors"

	"twofold/server/internal/app"
	"twofold/server/internal/config"
	"twofold/server/internal/httpapi"
	"twofold/server/internal/logging"
	"twofold/server/internal/speech"
)

func runServer(ctx context.Context, call invocation) error {
	serverConfig, serverError := config.Load[config.Server](call.environment)
	speechConfig, speechError := config.Load[speech.Config](call.environment)
	if err := errors.Join(serverError, speechError); err != nil {
		return err
	}
	logging.ConfigureProcess(serverConfig.LogLevel)

	application, err := app.New(ctx, serverConfig, app.Options{Provider: speech.NewClient(speechConfig)})
	if err != nil {
		return err
	}
	return errors.Join(application.ListenAndServe(ctx, httpapi.Extensions{}), application.Close())
}
