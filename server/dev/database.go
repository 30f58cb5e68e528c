package main

import (
	"context"
	"errors"
	"fmt"
	"net"

	"github.com/jackc/pgx/v5/pgconn"

	"twofold/server/internal/database"
)

const (
	sqlStateInvalidAuthorization  = "28000"
	sqlStateInvalidPassword       = "28P01"
	sqlStateUnknownDatabase       = "3D000"
	sqlStateInsufficientPrivilege = "42501"
)

// prepareDatabase creates the database if it is missing, and migrates it.
func prepareDatabase(ctx context.Context, databaseConfig database.Config) error {
	db, err := database.Open(databaseConfig)
	if database.GetSQLState(err) == sqlStateUnknownDatabase {
		if err = database.Create(ctx, databaseConfig.URL); err == nil {
			db, err = database.Open(databaseConfig)
		}
	}
	if err != nil {
		return explainDatabaseError(databaseConfig.URL, err)
	}
	defer database.Close(db)
	if err := database.Migrate(ctx, db); err != nil {
		return fmt.Errorf("migrate the database at DATABASE_URL: %w", err)
	}
	return nil
}

// explainDatabaseError states the cause, the connection settings without the password, and a fix.
func explainDatabaseError(databaseURL string, err error) error {
	target, parseError := pgconn.ParseConfig(databaseURL)
	if parseError != nil {
		return err
	}

	var cause, fix string
	switch database.GetSQLState(err) {
	case "":
		cause = "PostgreSQL is unreachable"
		fix = "Start PostgreSQL"
	case sqlStateInvalidAuthorization:
		cause = "PostgreSQL refused the role"
		fix = fmt.Sprintf("Create the role (sudo -u postgres createuser --createdb %s)", target.User)
	case sqlStateInvalidPassword:
		cause = "PostgreSQL refused the role or its password"
		fix = "Check both"
	case sqlStateInsufficientPrivilege:
		cause = "PostgreSQL refused CREATE DATABASE or CONNECT"
		fix = fmt.Sprintf("Create the database (sudo -u postgres createdb --owner %s %s)", target.User, target.Database)
	default:
		cause = "PostgreSQL returned an error"
		fix = "Check its log"
	}
	return fmt.Errorf("%s: %w\nDATABASE_URL has host=%s port=%d user=%s database=%s\n%s, or set DATABASE_URL in .env",
		cause, findRootCause(err), target.Host, target.Port, target.User, target.Database, fix)
}

// findRootCause picks one error from the driver's list, which has an entry per connection attempt.
func findRootCause(err error) error {
	if serverError, ok := errors.AsType[*pgconn.PgError](err); ok {
		return serverError
	}
	if networkError, ok := errors.AsType[net.Error](err); ok {
		return networkError
	}
	return err
}
