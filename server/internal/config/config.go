// Package config reads and validates environment variables.
package config

import (
	"errors"
	"fmt"
	"log/slog"
	"time"

	"twofold/server/internal/appstore"
	"twofold/server/internal/database"
	"twofold/server/internal/httpapi"
	"twofold/server/internal/jobs"
	"twofold/server/internal/mail"
	"twofold/server/internal/playstore"
	"twofold/server/internal/purchase"
	"twofold/server/internal/turn"
)

// Server holds every setting of a serving instance except speech.Config, which the entry point
// loads when it creates the provider.
type Server struct {
	AudioDirectory  string        `env:"AUDIO_DIRECTORY"`
	LogLevel        slog.Level    `env:"LOG_LEVEL" envDefault:"info"`
	ShutdownTimeout time.Duration `env:"SHUTDOWN_TIMEOUT" envDefault:"45s"`

	Database  database.Config
	Redis     Redis
	HTTP      httpapi.Config
	Turn      turn.Config
	Purchase  purchase.Config
	AppStore  appstore.Config
	PlayStore playstore.Config
	Mail      mail.Config
	Jobs      jobs.Config
}

// Validate returns an error that names the invalid variables.
func (s Server) Validate() error {
	var errs []error
	if s.AudioDirectory == "" {
		errs = append(errs, errors.New("AUDIO_DIRECTORY is required"))
	}
	if s.ShutdownTimeout <= 0 {
		errs = append(errs, fmt.Errorf("SHUTDOWN_TIMEOUT must be positive, got %s", s.ShutdownTimeout))
	}
	for _, section := range []Section{s.Database, s.Redis, s.HTTP, s.Turn, s.Purchase, s.AppStore, s.PlayStore, s.Mail, s.Jobs} {
		errs = append(errs, section.Validate())
	}
	return errors.Join(errs...)
}
