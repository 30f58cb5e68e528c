package purchase_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"twofold/server/internal/playstore/playstoretest"
)

// listUnconsumedIDs skips any backoff first.
func (f *fixture) listUnconsumedIDs() []uuid.UUID {
	f.t.Helper()
	f.executeSQL("UPDATE purchases SET next_attempt_at = now()")
	ids, err := f.service.ListUnconsumedPurchaseIDs(f.t.Context())
	require.NoError(f.t, err)
	return ids
}

func TestConsumePurchase(t *testing.T) {
	t.Run("consumes a credited Play purchase", func(t *testing.T) {
		f := newFixture(t)
		submission := f.buyOnPlay(playstoretest.Purchase{})
		credited := f.submitReceipt(f.accountID, submission)

		require.NoError(t, f.service.ConsumePurchase(t.Context(), credited.ID))

		assert.True(t, f.playStore.IsConsumed(submission.Receipt))
		assert.Empty(t, f.listUnconsumedIDs())
	})

	t.Run("is due again after a store outage", func(t *testing.T) {
		f := newFixture(t)
		credited := f.submitReceipt(f.accountID, f.buyOnPlay(playstoretest.Purchase{}))
		f.playStore.SetOutage(http.StatusServiceUnavailable)

		require.Error(t, f.service.ConsumePurchase(t.Context(), credited.ID))

		assert.Equal(t, []uuid.UUID{credited.ID}, f.listUnconsumedIDs())
	})

	t.Run("notifies the operator when the store denies access", func(t *testing.T) {
		f := newFixture(t)
		credited := f.submitReceipt(f.accountID, f.buyOnPlay(playstoretest.Purchase{}))
		f.playStore.SetOutage(http.StatusForbidden)

		require.Error(t, f.service.ConsumePurchase(t.Context(), credited.ID))

		assert.EqualValues(t, 1, f.notifier.accessDenialCount.Load())
	})

	t.Run("leaves a paid purchase unconsumed until it is credited", func(t *testing.T) {
		f := newFixture(t)
		submission := f.buyOnPlay(pendingOnPlay)
		pending := f.submitReceipt(f.accountID, submission)
		f.playStore.SetState(submission.Receipt, playstoretest.StatePurchased)

		require.NoError(t, f.service.ConsumePurchase(t.Context(), pending.ID))

		assert.False(t, f.playStore.IsConsumed(submission.Receipt))
	})

	t.Run("is never due for an App Store purchase", func(t *testing.T) {
		f := newFixture(t)

		f.submitReceipt(f.accountID, f.buyOnAppStore(nil))

		assert.Empty(t, f.listUnconsumedIDs())
	})
}
