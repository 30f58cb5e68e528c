// Package accounttest creates and inspects accounts in tests.
package accounttest

import (
	"context"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"twofold/server/internal/account"
	"twofold/server/internal/ledger"
)

// Create returns a new account that holds balanceSec.
func Create(t testing.TB, db *gorm.DB, balanceSec int) account.Account {
	t.Helper()
	return CreateForInstallID(t, db, uuid.New(), balanceSec)
}

// CreateForInstallID returns a new account of installID that holds balanceSec.
func CreateForInstallID(t testing.TB, db *gorm.DB, installID uuid.UUID, balanceSec int) account.Account {
	t.Helper()
	created, err := account.FindOrCreate(t.Context(), db, installID)
	require.NoError(t, err)
	if balanceSec > 0 {
		balance, err := ledger.GrantCredit(t.Context(), db, created.ID, balanceSec)
		require.NoError(t, err)
		created.BalanceSec, created.BalanceVersion = balance.Sec, balance.Version
	}
	return created
}

// GetBalanceSec returns the account's current balance.
func GetBalanceSec(t testing.TB, db *gorm.DB, accountID int64) int {
	t.Helper()
	found, err := account.FindByID(t.Context(), db, accountID)
	require.NoError(t, err)
	return found.BalanceSec
}

// RequireCleanAudit fails the test if the ledger audit finds a violation. It can run in t.Cleanup.
func RequireCleanAudit(t testing.TB, db *gorm.DB) {
	t.Helper()
	violations, err := ledger.Audit(context.Background(), db)
	require.NoError(t, err)
	require.Empty(t, violations)
}
