package recovery_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"twofold/server/internal/account/accounttest"
	"twofold/server/internal/database/databasetest"
	"twofold/server/internal/events/eventstest"
	"twofold/server/internal/recovery"
)

const unknownCode = "0000-0000-0000-0000-0000"

type fixture struct {
	t       *testing.T
	db      *gorm.DB
	service *recovery.Service
	events  *eventstest.Recorder
}

// newFixture also audits the ledger when the test ends.
func newFixture(t *testing.T) *fixture {
	t.Helper()
	db, events := databasetest.Open(t), eventstest.NewRecorder()
	t.Cleanup(func() { accounttest.RequireCleanAudit(t, db) })
	return &fixture{t: t, db: db, service: recovery.NewService(db, events), events: events}
}

func (f *fixture) createAccount(balanceSec int) (accountID int64, code string) {
	f.t.Helper()
	accountID = accounttest.Create(f.t, f.db, balanceSec).ID
	code, err := f.service.CreateCode(f.t.Context(), accountID)
	require.NoError(f.t, err)
	return accountID, code
}

// restoreAccount returns the target's balance.
func (f *fixture) restoreAccount(targetID int64, code string) int {
	f.t.Helper()
	restored, err := f.service.RestoreAccount(f.t.Context(), targetID, code)
	assert.NoError(f.t, err)
	return restored.BalanceSec
}

func (f *fixture) listBalancesSec(accountIDs ...int64) []int {
	var balancesSec []int
	for _, accountID := range accountIDs {
		balancesSec = append(balancesSec, accounttest.GetBalanceSec(f.t, f.db, accountID))
	}
	return balancesSec
}

func TestCreateCode(t *testing.T) {
	t.Run("returns 20 Base32 symbols in groups of four", func(t *testing.T) {
		_, actual := newFixture(t).createAccount(0)

		assert.Regexp(t, `^([0-9A-HJKMNP-TV-Z]{4}-){4}[0-9A-HJKMNP-TV-Z]{4}$`, actual)
	})

	t.Run("stores the code's SHA-256", func(t *testing.T) {
		f := newFixture(t)

		_, code := f.createAccount(0)

		var rowCount int64
		require.NoError(t, f.db.Table("recovery_codes").Where("code_hash = sha256(convert_to(?, 'UTF8'))", code).Count(&rowCount).Error)
		assert.EqualValues(t, 1, rowCount)
	})

	t.Run("keeps earlier codes valid", func(t *testing.T) {
		f := newFixture(t)
		sourceID, firstCode := f.createAccount(600)
		targetID, _ := f.createAccount(0)

		_, err := f.service.CreateCode(t.Context(), sourceID)

		require.NoError(t, err)
		assert.Equal(t, 600, f.restoreAccount(targetID, firstCode))
	})
}

func TestEnsureCode(t *testing.T) {
	t.Run("returns the account's own code any number of times", func(t *testing.T) {
		f := newFixture(t)
		accountID, expected := f.createAccount(0)

		for range 20 {
			actual, err := f.service.EnsureCode(t.Context(), accountID, expected)

			require.NoError(t, err)
			require.Equal(t, expected, actual)
		}
	})

	t.Run("replaces a code that a restore moved to another account", func(t *testing.T) {
		f := newFixture(t)
		sourceID, movedCode := f.createAccount(600)
		targetID, _ := f.createAccount(0)
		f.restoreAccount(targetID, movedCode)

		actual, err := f.service.EnsureCode(t.Context(), sourceID, movedCode)

		require.NoError(t, err)
		assert.NotEqual(t, movedCode, actual)
	})

	t.Run("does not adopt a code that the client invented", func(t *testing.T) {
		f := newFixture(t)
		accountID, _ := f.createAccount(0)

		actual, err := f.service.EnsureCode(t.Context(), accountID, unknownCode)

		require.NoError(t, err)
		assert.NotEqual(t, unknownCode, actual)
	})
}
