package database_test

import (
	"context"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"twofold/server/internal/database"
	"twofold/server/internal/database/databasetest"
)

func TestIsUnavailableSeparatesOutagesFromQueryErrors(t *testing.T) {
	db := databasetest.OpenURL(t, databasetest.CreateEmptyURL(t))
	for name, testCase := range map[string]struct {
		statement string
		timeout   time.Duration
		expected  bool
	}{
		"terminated connection": {"SELECT pg_terminate_backend(pg_backend_pid())", time.Minute, true},
		"timeout":               {"SELECT pg_sleep(60)", 10 * time.Millisecond, true},
		"query error":           {"SELECT 1 / 0", time.Minute, false},
	} {
		t.Run(name, func(t *testing.T) {
			ctx, cancel := context.WithTimeout(t.Context(), testCase.timeout)
			defer cancel()

			err := db.WithContext(ctx).Exec(testCase.statement).Error

			require.Error(t, err)
			assert.Equal(t, testCase.expected, database.IsUnavailable(err), err)
		})
	}
}
