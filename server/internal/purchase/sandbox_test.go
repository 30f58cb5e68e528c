package purchase_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"twofold/server/internal/apperror"
	"twofold/server/internal/appstore/appstoretest"
	"twofold/server/internal/purchase"
)

func (f *fixture) buyInSandbox() purchase.Submission {
	return f.buyOnAppStore(appstoretest.Transaction{"environment": "Sandbox"})
}

func (f *fixture) exhaustDailySandboxCap() {
	for range 3 {
		f.submitReceipt(f.createAccountID(), f.buyInSandbox())
	}
}

func (f *fixture) requireSandboxRefusal(submission purchase.Submission) {
	f.t.Helper()
	_, err := f.service.SubmitReceipt(f.t.Context(), f.accountID, submission)
	require.Equal(f.t, apperror.CodeSandboxLimitReached, apperror.GetCode(err))
}

func TestSandboxPurchase(t *testing.T) {
	t.Run("is flagged and credited", func(t *testing.T) {
		f := newFixture(t)

		actual := f.submitReceipt(f.accountID, f.buyInSandbox())

		assert.True(t, actual.IsSandbox)
		assert.Equal(t, 1800, f.getBalanceSec(f.accountID))
	})

	t.Run("is refused past the account cap, also on a later day", func(t *testing.T) {
		f := newFixture(t)
		f.submitReceipt(f.accountID, f.buyInSandbox())
		f.submitReceipt(f.accountID, f.buyInSandbox())
		f.executeSQL("UPDATE purchases SET credited_at = credited_at - interval '25 hours'")

		f.requireSandboxRefusal(f.buyInSandbox())

		assert.Equal(t, 3600, f.getBalanceSec(f.accountID))
	})

	t.Run("is refused past the daily cap", func(t *testing.T) {
		f := newFixture(t)
		f.exhaustDailySandboxCap()

		f.requireSandboxRefusal(f.buyInSandbox())

		assert.Zero(t, f.getBalanceSec(f.accountID))
	})

	t.Run("publishes one event for repeated refusals", func(t *testing.T) {
		f := newFixture(t)
		f.exhaustDailySandboxCap()
		submission := f.buyInSandbox()

		f.requireSandboxRefusal(submission)
		f.requireSandboxRefusal(submission)

		assert.Equal(t, []purchase.State{purchase.StateFailed}, f.events.ListPurchaseStates(f.accountID))
	})

	t.Run("is credited a day after the daily cap refused it", func(t *testing.T) {
		f := newFixture(t)
		f.exhaustDailySandboxCap()
		submission := f.buyInSandbox()
		f.requireSandboxRefusal(submission)
		f.executeSQL("UPDATE purchases SET credited_at = credited_at - interval '25 hours'")

		actual := f.submitReceipt(f.accountID, submission)

		assert.Equal(t, purchase.StateCredited, actual.State)
	})

	t.Run("caps do not apply to a production purchase", func(t *testing.T) {
		f := newFixture(t)
		f.exhaustDailySandboxCap()

		actual := f.submitReceipt(f.accountID, f.buyOnAppStore(nil))

		assert.Equal(t, purchase.StateCredited, actual.State)
	})
}
