package purchase_test

import (
	"errors"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"twofold/server/internal/apperror"
	"twofold/server/internal/playstore/playstoretest"
	"twofold/server/internal/purchase"
)

var pendingOnPlay = playstoretest.Purchase{State: playstoretest.StatePending}

func TestConfirmPurchase(t *testing.T) {
	t.Run("credits and publishes a pending purchase once it is paid", func(t *testing.T) {
		f := newFixture(t)
		submission := f.buyOnPlay(pendingOnPlay)
		pending := f.submitReceipt(f.accountID, submission)
		f.playStore.SetState(submission.Receipt, playstoretest.StatePurchased)

		require.NoError(t, f.service.ConfirmPurchase(t.Context(), pending.ID))

		assert.Equal(t, []int{1800}, f.events.ListBalancesSec(f.accountID))
		assert.Equal(t, []purchase.State{purchase.StateCredited}, f.events.ListPurchaseStates(f.accountID))
	})

	t.Run("credits the paid pack, not the claimed one, after a store outage", func(t *testing.T) {
		f := newFixture(t)
		f.playStore.SetOutage(http.StatusServiceUnavailable)
		pending := f.submitReceipt(f.accountID, f.buyOnPlay(playstoretest.Purchase{ProductID: "minutes_10"}))
		f.playStore.SetOutage(0)

		require.NoError(t, f.service.ConfirmPurchase(t.Context(), pending.ID))

		assert.Equal(t, 600, f.getBalanceSec(f.accountID))
	})

	t.Run("publishes a declined payment once", func(t *testing.T) {
		f := newFixture(t)
		submission := f.buyOnPlay(pendingOnPlay)
		pending := f.submitReceipt(f.accountID, submission)
		f.playStore.SetState(submission.Receipt, playstoretest.StateCancelled)

		require.NoError(t, f.service.ConfirmPurchase(t.Context(), pending.ID))
		require.NoError(t, f.service.ConfirmPurchase(t.Context(), pending.ID))

		assert.Equal(t, []purchase.State{purchase.StateFailed}, f.events.ListPurchaseStates(f.accountID))
	})

	t.Run("fails a forged token that was recorded during a store outage", func(t *testing.T) {
		f := newFixture(t)
		f.playStore.SetOutage(http.StatusServiceUnavailable)
		pending := f.submitReceipt(f.accountID, newSubmission(purchase.PlatformPlayStore, "forged-token"))
		f.playStore.SetOutage(0)

		err := f.service.ConfirmPurchase(t.Context(), pending.ID)

		assert.Equal(t, apperror.CodeInvalidReceipt, apperror.GetCode(err))
		assert.Equal(t, purchase.StateFailed, f.getState(pending.ID))
	})

	t.Run("completes an interrupted credit without the store", func(t *testing.T) {
		f := newFixture(t)
		f.notifier.err = errors.New("connection lost")
		_, err := f.service.SubmitReceipt(t.Context(), f.accountID, f.buyOnPlay(playstoretest.Purchase{}))
		require.ErrorIs(t, err, f.notifier.err)
		interrupted := f.listPurchases(f.accountID)[0]
		require.Equal(t, purchase.StatePaid, interrupted.State)
		f.notifier.err = nil
		f.playStore.SetOutage(http.StatusServiceUnavailable)

		require.NoError(t, f.service.ConfirmPurchase(t.Context(), interrupted.ID))

		assert.Equal(t, 1800, f.getBalanceSec(f.accountID))
	})

	t.Run("keeps a purchase pending while its store is not configured", func(t *testing.T) {
		f := newFixture(t)
		pending := f.submitReceipt(f.accountID, f.buyOnPlay(pendingOnPlay))
		service := purchase.NewService(f.db, testConfig, nil, f.events, f.notifier)

		require.NoError(t, service.ConfirmPurchase(t.Context(), pending.ID))

		assert.Equal(t, purchase.StatePending, f.getState(pending.ID))
	})
}

func TestListUnconfirmedPurchaseIDs(t *testing.T) {
	t.Run("omits credited and failed purchases", func(t *testing.T) {
		f := newFixture(t)
		pending := f.submitReceipt(f.accountID, f.buyOnPlay(pendingOnPlay))
		f.submitReceipt(f.accountID, f.buyOnPlay(playstoretest.Purchase{State: playstoretest.StatePurchased}))
		f.submitReceipt(f.accountID, f.buyOnPlay(playstoretest.Purchase{State: playstoretest.StateCancelled}))
		f.executeSQL("UPDATE purchases SET next_attempt_at = now()")

		actual, err := f.service.ListUnconfirmedPurchaseIDs(t.Context())

		require.NoError(t, err)
		assert.Equal(t, []uuid.UUID{pending.ID}, actual)
	})

	t.Run("omits a purchase during its backoff", func(t *testing.T) {
		f := newFixture(t)
		pending := f.submitReceipt(f.accountID, f.buyOnPlay(pendingOnPlay))
		f.executeSQL("UPDATE purchases SET next_attempt_at = now(), attempt_count = 1000")
		require.NoError(t, f.service.ConfirmPurchase(t.Context(), pending.ID))

		actual, err := f.service.ListUnconfirmedPurchaseIDs(t.Context())

		require.NoError(t, err)
		assert.Empty(t, actual)
	})
}
