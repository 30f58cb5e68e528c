package database_test

import (
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"twofold/server/internal/database"
	"twofold/server/internal/database/databasetest"
)

func TestSeveralInstancesCanMigrateAtOnce(t *testing.T) {
	db := databasetest.OpenURL(t, databasetest.CreateEmptyURL(t))
	var instances sync.WaitGroup

	for range 4 {
		instances.Go(func() { assert.NoError(t, database.Migrate(t.Context(), db)) })
	}
	instances.Wait()

	assert.NoError(t, database.CheckMigrations(t.Context(), db))
}

func TestCheckMigrationsNamesThePendingMigration(t *testing.T) {
	db := databasetest.Open(t)
	require.NoError(t, db.Exec("DELETE FROM migrations WHERE id = '0002_create_turns'").Error)

	err := database.CheckMigrations(t.Context(), db)

	assert.ErrorContains(t, err, "0002_create_turns is pending")
}
