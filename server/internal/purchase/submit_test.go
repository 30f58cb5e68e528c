package purchase_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"twofold/server/internal/apperror"
	"twofold/server/internal/appstore/appstoretest"
	"twofold/server/internal/playstore/playstoretest"
	"twofold/server/internal/purchase"
)

func TestSubmitReceipt(t *testing.T) {
	t.Run("credits a paid pack", func(t *testing.T) {
		f := newFixture(t)

		actual, err := f.service.SubmitReceipt(t.Context(), f.accountID, f.buyOnAppStore(nil))

		require.NoError(t, err)
		assert.Equal(t, purchase.StateCredited, actual.Purchase.State)
		assert.Equal(t, 1800, actual.Balance.Sec)
	})

	t.Run("credits once for two signatures of one transaction", func(t *testing.T) {
		f := newFixture(t)
		transaction := appstoretest.Transaction{"transactionId": "42"}
		expected := f.submitReceipt(f.accountID, f.buyOnAppStore(transaction))

		actual := f.submitReceipt(f.accountID, f.buyOnAppStore(transaction))

		assert.Equal(t, expected, actual)
		assert.Equal(t, 1800, f.getBalanceSec(f.accountID))
	})

	t.Run("credits the paid pack when packId names a larger one", func(t *testing.T) {
		f := newFixture(t)
		submission := f.buyOnPlay(playstoretest.Purchase{ProductID: "minutes_10"})
		submission.PackID = "minutes_120"

		actual := f.submitReceipt(f.accountID, submission)

		assert.Equal(t, "minutes_10", actual.PackID)
		assert.Equal(t, 600, f.getBalanceSec(f.accountID))
	})

	t.Run("multiplies the seconds and the list price by the quantity", func(t *testing.T) {
		f := newFixture(t)

		actual := f.submitReceipt(f.accountID, f.buyOnPlay(playstoretest.Purchase{Quantity: 3}))

		assert.Equal(t, 3*499, actual.AmountMinor)
		assert.Equal(t, 3*1800, f.getBalanceSec(f.accountID))
	})

	t.Run("records the store's local price", func(t *testing.T) {
		f := newFixture(t)

		actual := f.submitReceipt(f.accountID, f.buyOnAppStore(appstoretest.Transaction{"price": 6_600_000, "currency": "KRW"}))

		assert.Equal(t, 6600, actual.AmountMinor)
		assert.Equal(t, "KRW", actual.Currency)
	})

	t.Run("fails a purchase that was refunded after its receipt was signed", func(t *testing.T) {
		f := newFixture(t)
		submission := f.buyOnAppStore(appstoretest.Transaction{"transactionId": "42"})
		f.buyOnAppStore(appstoretest.Transaction{"transactionId": "42", "revocationDate": time.Now().UnixMilli()})

		actual := f.submitReceipt(f.accountID, submission)

		assert.Equal(t, purchase.StateFailed, actual.State)
		assert.Zero(t, f.getBalanceSec(f.accountID))
	})

	t.Run("refuses a receipt that is credited to another account", func(t *testing.T) {
		f := newFixture(t)
		submission := f.buyOnAppStore(nil)
		f.submitReceipt(f.accountID, submission)
		otherAccountID := f.createAccountID()

		_, err := f.service.SubmitReceipt(t.Context(), otherAccountID, submission)

		assert.Equal(t, apperror.CodeReceiptAlreadyUsed, apperror.GetCode(err))
		assert.Zero(t, f.getBalanceSec(otherAccountID))
		assert.Len(t, f.listPurchases(f.accountID), 1)
	})

	t.Run("moves an uncredited purchase to the latest account that presents it", func(t *testing.T) {
		f := newFixture(t)
		submission := f.buyOnPlay(playstoretest.Purchase{State: playstoretest.StatePending})
		pending := f.submitReceipt(f.accountID, submission)
		latestAccountID := f.createAccountID()

		f.submitReceipt(latestAccountID, submission)
		f.playStore.SetState(submission.Receipt, playstoretest.StatePurchased)
		require.NoError(t, f.service.ConfirmPurchase(t.Context(), pending.ID))

		assert.Equal(t, 1800, f.getBalanceSec(latestAccountID))
		assert.Empty(t, f.listPurchases(f.accountID))
	})

	t.Run("refuses a store that is not configured", func(t *testing.T) {
		f := newFixture(t)
		service := purchase.NewService(f.db, testConfig, nil, f.events, f.notifier)

		_, err := service.SubmitReceipt(t.Context(), f.accountID, f.buyOnAppStore(nil))

		assert.Equal(t, apperror.CodeStoreNotConfigured, apperror.GetCode(err))
	})
}

func TestSubmitReceiptRejectsAndDoesNotRecord(t *testing.T) {
	f := newFixture(t)
	forgedJWS := appstoretest.NewSigner(t).SignTransaction(t, appstoretest.NewTransaction(nil))
	for name, submission := range map[string]purchase.Submission{
		"a forged App Store receipt": newSubmission(purchase.PlatformAppStore, forgedJWS),
		"another app's receipt":      f.buyOnAppStore(appstoretest.Transaction{"bundleId": "com.example.other"}),
		"a forged Play token":        newSubmission(purchase.PlatformPlayStore, "forged-token"),
		"a product that is no pack":  f.buyOnPlay(playstoretest.Purchase{ProductID: "minutes_9000"}),
	} {
		t.Run(name, func(t *testing.T) {
			_, err := f.service.SubmitReceipt(t.Context(), f.accountID, submission)

			assert.Equal(t, apperror.CodeInvalidReceipt, apperror.GetCode(err))
			assert.Zero(t, f.getBalanceSec(f.accountID))
			assert.Empty(t, f.listPurchases(f.accountID))
		})
	}
}

func TestSubmitReceiptDuringStoreOutage(t *testing.T) {
	submitTenTokens := func(f *fixture) {
		for index := range 10 {
			f.submitReceipt(f.accountID, newSubmission(purchase.PlatformPlayStore, fmt.Sprint("token-", index)))
		}
	}

	t.Run("leaves the purchase pending", func(t *testing.T) {
		f := newFixture(t)
		f.appStore.SetOutage(http.StatusServiceUnavailable)

		actual := f.submitReceipt(f.accountID, f.buyOnAppStore(nil))

		assert.Equal(t, purchase.StatePending, actual.State)
		assert.Zero(t, f.getBalanceSec(f.accountID))
	})

	t.Run("does not notify the operator", func(t *testing.T) {
		f := newFixture(t)
		f.playStore.SetOutage(http.StatusServiceUnavailable)

		f.submitReceipt(f.accountID, f.buyOnPlay(playstoretest.Purchase{}))

		assert.Zero(t, f.notifier.accessDenialCount.Load())
	})

	t.Run("refuses an eleventh unverified receipt", func(t *testing.T) {
		f := newFixture(t)
		f.playStore.SetOutage(http.StatusServiceUnavailable)
		submitTenTokens(f)

		_, err := f.service.SubmitReceipt(t.Context(), f.accountID, f.buyOnPlay(playstoretest.Purchase{}))

		assert.Equal(t, apperror.CodeRateLimited, apperror.GetCode(err))
		assert.Len(t, f.listPurchases(f.accountID), 10)
	})

	t.Run("accepts a repeated receipt at the limit", func(t *testing.T) {
		f := newFixture(t)
		f.playStore.SetOutage(http.StatusServiceUnavailable)
		submitTenTokens(f)

		actual := f.submitReceipt(f.accountID, newSubmission(purchase.PlatformPlayStore, "token-0"))

		assert.Equal(t, purchase.StatePending, actual.State)
	})
}
