package ledger_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"twofold/server/internal/account"
	"twofold/server/internal/account/accounttest"
	"twofold/server/internal/database/databasetest"
	"twofold/server/internal/ledger"
)

func TestAppendEntryReturnsTheNewBalanceAndVersion(t *testing.T) {
	db := databasetest.Open(t)
	owner := accounttest.Create(t, db, 60)

	balance, err := ledger.AppendEntry(db, ledger.Entry{AccountID: owner.ID, Kind: ledger.KindAdjustment, AmountSec: -60})

	require.NoError(t, err)
	assert.Equal(t, account.Balance{Sec: 0, Version: owner.BalanceVersion + 1}, balance)
	accounttest.RequireCleanAudit(t, db)
}

func TestAppendEntryRefusesANegativeBalance(t *testing.T) {
	db := databasetest.Open(t)
	owner := accounttest.Create(t, db, 60)

	_, err := ledger.AppendEntry(db, ledger.Entry{AccountID: owner.ID, Kind: ledger.KindAdjustment, AmountSec: -61})

	assert.ErrorIs(t, err, gorm.ErrCheckConstraintViolated)
	accounttest.RequireCleanAudit(t, db)
}

func TestAppendEntryRefusesASecondCreditOfAPurchase(t *testing.T) {
	db := databasetest.Open(t)
	owner := accounttest.Create(t, db, 0)
	credit := ledger.Entry{AccountID: owner.ID, Kind: ledger.KindPurchaseCredit, AmountSec: 600, ReferenceID: uuid.New()}
	_, err := ledger.AppendEntry(db, credit)
	require.NoError(t, err)

	_, err = ledger.AppendEntry(db, credit)

	assert.ErrorIs(t, err, gorm.ErrDuplicatedKey)
}

func TestLedgerIsAppendOnly(t *testing.T) {
	db := databasetest.Open(t)
	accounttest.Create(t, db, 60)

	for _, statement := range []string{
		"UPDATE ledger_entries SET amount_sec = 1", "DELETE FROM ledger_entries", "TRUNCATE ledger_entries",
	} {
		assert.ErrorContains(t, db.Exec(statement).Error, "append-only", statement)
	}
}
