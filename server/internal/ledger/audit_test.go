package ledger_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"twofold/server/internal/account/accounttest"
	"twofold/server/internal/database/databasetest"
	"twofold/server/internal/ledger"
)

func TestAuditReportsABalanceThatDiffersFromItsLedgerSum(t *testing.T) {
	db := databasetest.Open(t)
	owner := accounttest.Create(t, db, 60)
	require.NoError(t, db.Exec("UPDATE accounts SET balance_sec = 61").Error)

	violations, err := ledger.Audit(t.Context(), db)

	require.NoError(t, err)
	assert.Equal(t, []string{"account " + owner.SupportID + ": balance_sec is 61, but its ledger sum is 60"}, violations)
}

func TestAuditReportsRefundsThatExceedTheCharge(t *testing.T) {
	db := databasetest.Open(t)
	owner, turnID := accounttest.Create(t, db, 60), uuid.New()
	for kind, amountSec := range map[ledger.Kind]int{ledger.KindTurnCharge: -7, ledger.KindTurnRefund: 9} {
		_, err := ledger.AppendEntry(db, ledger.Entry{AccountID: owner.ID, Kind: kind, AmountSec: amountSec, ReferenceID: turnID})
		require.NoError(t, err)
	}

	violations, err := ledger.Audit(t.Context(), db)

	require.NoError(t, err)
	assert.Equal(t, []string{"turn " + turnID.String() + ": refunds exceed the charge by 2 s"}, violations)
}

func TestAuditReportsARefundedTurnThatIsStillCharged(t *testing.T) {
	db := databasetest.Open(t)
	owner, turnID := accounttest.Create(t, db, 60), uuid.New()
	require.NoError(t, db.Exec("INSERT INTO turns (id, account_id, state) VALUES (?, ?, 'refunded')", turnID, owner.ID).Error)
	_, err := ledger.AppendEntry(db, ledger.Entry{AccountID: owner.ID, Kind: ledger.KindTurnCharge, AmountSec: -7, ReferenceID: turnID})
	require.NoError(t, err)

	violations, err := ledger.Audit(t.Context(), db)

	require.NoError(t, err)
	assert.Equal(t, []string{"turn " + turnID.String() + ": charged_sec is 0, but the ledger charges 7"}, violations)
}
