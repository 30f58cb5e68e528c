package purchase_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"twofold/server/internal/apperror"
	"twofold/server/internal/playstore/playstoretest"
	"twofold/server/internal/purchase"
)

func TestConcurrentSubmissions(t *testing.T) {
	t.Run("of one receipt credit once", func(t *testing.T) {
		f := newFixture(t)
		submission := f.buyOnPlay(playstoretest.Purchase{})

		runConcurrently(50, func(int) {
			actual, err := f.service.SubmitReceipt(t.Context(), f.accountID, submission)
			assert.NoError(t, err)
			assert.Equal(t, purchase.StateCredited, actual.Purchase.State)
			assert.Equal(t, 1800, actual.Balance.Sec)
		})

		assert.Len(t, f.listPurchases(f.accountID), 1)
		assert.Equal(t, []int{1800}, f.events.ListBalancesSec(f.accountID))
		assert.EqualValues(t, 1, f.notifier.purchaseCount.Load())
	})

	t.Run("of one receipt by several accounts credit one of them", func(t *testing.T) {
		f := newFixture(t)
		submission := f.buyOnPlay(playstoretest.Purchase{})
		accountIDs := []int64{f.accountID, f.createAccountID(), f.createAccountID()}

		runConcurrently(50, func(index int) {
			if _, err := f.service.SubmitReceipt(t.Context(), accountIDs[index%len(accountIDs)], submission); err != nil {
				assert.Equal(t, apperror.CodeReceiptAlreadyUsed, apperror.GetCode(err), err)
			}
		})

		actual := []int{f.getBalanceSec(accountIDs[0]), f.getBalanceSec(accountIDs[1]), f.getBalanceSec(accountIDs[2])}
		assert.ElementsMatch(t, []int{1800, 0, 0}, actual)
	})

	t.Run("of a forged token are all rejected", func(t *testing.T) {
		f := newFixture(t)

		runConcurrently(20, func(int) {
			_, err := f.service.SubmitReceipt(t.Context(), f.accountID, newSubmission(purchase.PlatformPlayStore, "forged"))
			assert.Equal(t, apperror.CodeInvalidReceipt, apperror.GetCode(err), err)
		})

		assert.Empty(t, f.listPurchases(f.accountID))
	})

	t.Run("of sandbox receipts by several accounts stay within the daily cap", func(t *testing.T) {
		f := newFixture(t)
		accountIDs := make([]int64, 16)
		for index := range accountIDs {
			accountIDs[index] = f.createAccountID()
		}

		runConcurrently(len(accountIDs), func(index int) {
			submission := f.buyOnPlay(playstoretest.Purchase{IsTest: true})
			if _, err := f.service.SubmitReceipt(t.Context(), accountIDs[index], submission); err != nil {
				assert.Equal(t, apperror.CodeSandboxLimitReached, apperror.GetCode(err), err)
			}
		})

		totalSec := 0
		for _, accountID := range accountIDs {
			totalSec += f.getBalanceSec(accountID)
		}
		assert.Equal(t, testConfig.SandboxDailyLimitSec, totalSec)
	})
}
