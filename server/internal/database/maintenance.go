package database

import (
	"context"
	"errors"
	"fmt"

	"github.com/jackc/pgx/v5"
)

const maintenanceDatabaseName = "postgres"

// Create creates the database that databaseURL names.
func Create(ctx context.Context, databaseURL string) error {
	return runMaintenanceStatement(ctx, databaseURL, "CREATE DATABASE %s")
}

// Drop disconnects the clients of the database that databaseURL names and deletes it.
func Drop(ctx context.Context, databaseURL string) error {
	return runMaintenanceStatement(ctx, databaseURL, "DROP DATABASE %s WITH (FORCE)")
}

// runMaintenanceStatement formats statementFormat with the name of databaseURL's database and
// runs it in the same server's maintenance database.
func runMaintenanceStatement(ctx context.Context, databaseURL, statementFormat string) error {
	connectionConfig, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return errInvalidURL
	}
	statement := fmt.Sprintf(statementFormat, pgx.Identifier{connectionConfig.Database}.Sanitize())
	connectionConfig.Database = maintenanceDatabaseName
	db, err := openPool(connectionConfig, 1)
	if err != nil {
		return err
	}
	ctx, cancel := context.WithTimeout(ctx, MaintenanceTimeout)
	defer cancel()
	return errors.Join(db.WithContext(ctx).Exec(statement).Error, Close(db))
}
