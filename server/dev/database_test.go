package main

import (
	"context"
	"errors"
	"net"
	"testing"

	"github.com/jackc/pgx/v5/pgconn"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"twofold/server/internal/database"
	"twofold/server/internal/database/databasetest"
)

func TestPrepareDatabaseCreatesAndMigratesAMissingDatabase(t *testing.T) {
	databaseURL := databasetest.GenerateURL(t)
	t.Cleanup(func() { assert.NoError(t, database.Drop(context.Background(), databaseURL)) })

	err := prepareDatabase(t.Context(), database.Config{URL: databaseURL, MaxConnections: 1})

	require.NoError(t, err)
	assert.NoError(t, database.CheckMigrations(t.Context(), databasetest.OpenURL(t, databaseURL)))
}

func TestExplainDatabaseErrorNamesTheCauseWithoutThePassword(t *testing.T) {
	for expectedCause, cause := range map[string]error{
		"is unreachable":          &net.OpError{Op: "dial", Err: errors.New("connection refused")},
		"refused the role":        &pgconn.PgError{Code: sqlStateInvalidAuthorization},
		"its password":            &pgconn.PgError{Code: sqlStateInvalidPassword},
		"refused CREATE DATABASE": &pgconn.PgError{Code: sqlStateInsufficientPrivilege},
	} {
		t.Run(expectedCause, func(t *testing.T) {
			err := explainDatabaseError("postgres://twofold:secret@localhost:5432/twofold_dev", cause)

			assert.ErrorContains(t, err, expectedCause)
			assert.ErrorContains(t, err, "DATABASE_URL has host=localhost port=5432 user=twofold database=twofold_dev")
			assert.NotContains(t, err.Error(), "secret")
		})
	}
}
