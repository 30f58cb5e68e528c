// Package databasetest gives each test its own database on the server that DATABASE_URL names.
package databasetest

import (
	"cmp"
	"context"
	"crypto/rand"
	"net/url"
	"os"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"twofold/server/internal/database"
)

// MaxConnections keeps test packages that run in parallel within PostgreSQL's default limit.
const MaxConnections = 8

// Open returns a pool on a new, migrated database.
func Open(t testing.TB) *gorm.DB {
	t.Helper()
	return OpenURL(t, CreateURL(t))
}

// OpenURL returns a pool on databaseURL that is closed when the test ends.
func OpenURL(t testing.TB, databaseURL string) *gorm.DB {
	t.Helper()
	db, err := database.Open(database.Config{URL: databaseURL, MaxConnections: MaxConnections})
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, database.Close(db)) })
	return db
}

// CreateURL creates a migrated database and returns its URL.
func CreateURL(t testing.TB) string {
	t.Helper()
	databaseURL := CreateEmptyURL(t)
	db := OpenURL(t, databaseURL)
	require.NoError(t, database.Migrate(t.Context(), db))
	require.NoError(t, database.Close(db))
	return databaseURL
}

// CreateEmptyURL creates a database without tables, which is dropped when the test ends.
func CreateEmptyURL(t testing.TB) string {
	t.Helper()
	databaseURL := GenerateURL(t)
	require.NoError(t, database.Create(t.Context(), databaseURL),
		"the tests need PostgreSQL at DATABASE_URL and a role with CREATEDB")
	t.Cleanup(func() { assert.NoError(t, database.Drop(context.Background(), databaseURL)) })
	return databaseURL
}

// GenerateURL returns the URL of a database that does not exist.
func GenerateURL(t testing.TB) string {
	t.Helper()
	databaseURL, err := url.Parse(cmp.Or(os.Getenv("DATABASE_URL"), "postgres:///twofold_dev"))
	require.NoError(t, err)
	databaseURL.Path = "/twofold_test_" + strings.ToLower(rand.Text())
	return databaseURL.String()
}
