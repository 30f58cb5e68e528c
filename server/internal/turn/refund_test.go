package turn_test

import (
	"context"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"twofold/server/internal/account"
	"twofold/server/internal/account/accounttest"
)

func TestRefundCreditsTheNewOwnerWhenARestoreMovesTheTurn(t *testing.T) {
	f := newFixture(t)
	newOwner := accounttest.Create(t, f.db, 0)
	ctx, disconnect := context.WithCancel(t.Context())
	defer disconnect()
	_, turnErrors := f.startReservedTurn(ctx, f.newTextRequest())

	require.NoError(t, f.db.Transaction(func(tx *gorm.DB) error {
		if _, err := account.Lock(tx, f.owner.ID, newOwner.ID); err != nil {
			return err
		}
		disconnect()
		waitForBlockedQuery(t, f.db)
		return tx.Exec("UPDATE turns SET account_id = ?", newOwner.ID).Error
	}))

	require.Error(t, <-turnErrors)
	assert.Equal(t, textChargeSec, accounttest.GetBalanceSec(t, f.db, newOwner.ID))
}

func waitForBlockedQuery(t *testing.T, db *gorm.DB) {
	t.Helper()
	require.Eventually(t, func() bool {
		var blockedCount int64
		db.Table("pg_stat_activity").Where("datname = current_database() AND wait_event_type = 'Lock'").Count(&blockedCount)
		return blockedCount > 0
	}, 5*time.Second, 5*time.Millisecond)
}
