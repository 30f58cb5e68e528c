// Package database opens and migrates the PostgreSQL database.
package database

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/stdlib"
	"gorm.io/driver/postgres"
	"gorm.io/gorm"
	"gorm.io/gorm/logger"
)

const (
	// operationTimeout bounds each statement or transaction whose context has no deadline,
	// including the wait for a connection.
	operationTimeout      = 5 * time.Second
	maxConnectionLifetime = time.Hour
)

// The parser's own error is not included, because it can quote the password.
var errInvalidURL = errors.New("DATABASE_URL must have the form postgres://user:password@host:5432/database")

// Config holds the connection settings.
type Config struct {
	URL            string `env:"DATABASE_URL"`
	MaxConnections int    `env:"DATABASE_MAX_CONNECTIONS" envDefault:"20"`
}

// Validate returns an error that names the first invalid variable.
func (c Config) Validate() error {
	if c.URL == "" {
		return errors.New("DATABASE_URL is required")
	}
	if _, err := pgx.ParseConfig(c.URL); err != nil {
		return errInvalidURL
	}
	if c.MaxConnections < 1 {
		return fmt.Errorf("DATABASE_MAX_CONNECTIONS must be positive, got %d", c.MaxConnections)
	}
	return nil
}

// Open connects to the database and returns a bounded connection pool.
func Open(config Config) (*gorm.DB, error) {
	connectionConfig, err := pgx.ParseConfig(config.URL)
	if err != nil {
		return nil, errInvalidURL
	}
	return openPool(connectionConfig, config.MaxConnections)
}

// Ping returns an error unless the database answers a query.
func Ping(ctx context.Context, db *gorm.DB) error {
	return db.WithContext(ctx).Exec("SELECT 1").Error
}

// Close closes the pool's connections.
func Close(db *gorm.DB) error {
	pool, err := db.DB()
	if err != nil {
		return err
	}
	return pool.Close()
}

func openPool(connectionConfig *pgx.ConnConfig, maxConnections int) (*gorm.DB, error) {
	pool := stdlib.OpenDB(*connectionConfig)
	pool.SetMaxOpenConns(maxConnections)
	pool.SetMaxIdleConns(maxConnections)
	pool.SetConnMaxLifetime(maxConnectionLifetime)

	db, err := gorm.Open(postgres.New(postgres.Config{Conn: pool}), &gorm.Config{
		// GORM's logger prints parameter values. Callers log the errors that they receive.
		Logger:                    logger.Discard,
		SkipDefaultTransaction:    true,
		TranslateError:            true,
		DisableAutomaticPing:      true, // It has no timeout.
		DefaultContextTimeout:     operationTimeout,
		DefaultTransactionTimeout: operationTimeout,
	})
	if err == nil {
		err = Ping(context.Background(), db)
	}
	if err != nil {
		return nil, errors.Join(fmt.Errorf("connect to PostgreSQL at DATABASE_URL: %w", err), pool.Close())
	}
	return db, nil
}
