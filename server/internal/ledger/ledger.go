// Package ledger is the append-only record of balance changes and the only writer of balances.
package ledger

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"twofold/server/internal/account"
)

// Kind is the cause of an entry.
type Kind string

const (
	KindTurnCharge     Kind = "turn_charge"
	KindTurnRefund     Kind = "turn_refund"
	KindPurchaseCredit Kind = "purchase_credit"
	KindRestoreOut     Kind = "restore_out"
	KindRestoreIn      Kind = "restore_in"
	KindAdjustment     Kind = "adjustment"
)

// maxGrantSec, 1,000 hours, refuses a mistyped amount, which the ledger could not take back.
const maxGrantSec = 3_600_000

// Entry is one balance change.
type Entry struct {
	AccountID int64
	Kind      Kind
	// AmountSec is positive for a credit and negative for a debit.
	AmountSec int
	// ReferenceID identifies the turn, purchase, restore or adjustment.
	ReferenceID uuid.UUID
}

const appendEntrySQL = `
WITH entry AS (
    INSERT INTO ledger_entries (account_id, kind, amount_sec, reference_id)
    VALUES (?, ?, ?, ?)
    RETURNING account_id, amount_sec
)
UPDATE accounts
SET balance_sec = balance_sec + entry.amount_sec, balance_version = balance_version + 1, updated_at = now()
FROM entry
WHERE accounts.id = entry.account_id
RETURNING balance_sec AS sec, balance_version AS version`

// AppendEntry records entry and returns the new balance. An AmountSec of 0 records nothing. The
// caller has locked the account in tx. The database rejects a negative balance, a second charge
// of a turn and a second credit of a purchase.
func AppendEntry(tx *gorm.DB, entry Entry) (account.Balance, error) {
	if entry.AmountSec == 0 {
		unchanged, err := account.FindByID(tx.Statement.Context, tx, entry.AccountID)
		return unchanged.Balance(), err
	}
	var balance account.Balance
	err := tx.Raw(appendEntrySQL, entry.AccountID, entry.Kind, entry.AmountSec, entry.ReferenceID).Take(&balance).Error
	if err != nil {
		return account.Balance{}, fmt.Errorf("append %s of %d s to account %d: %w",
			entry.Kind, entry.AmountSec, entry.AccountID, err)
	}
	return balance, nil
}

// GrantCredit adds amountSec to the account as an adjustment and returns the new balance.
func GrantCredit(ctx context.Context, db *gorm.DB, accountID int64, amountSec int) (account.Balance, error) {
	if amountSec < 1 || amountSec > maxGrantSec {
		return account.Balance{}, fmt.Errorf("seconds must be between 1 and %d, got %d", maxGrantSec, amountSec)
	}
	var balance account.Balance
	err := db.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		if _, err = account.Lock(tx, accountID); err != nil {
			return err
		}
		balance, err = AppendEntry(tx, Entry{
			AccountID: accountID, Kind: KindAdjustment, AmountSec: amountSec, ReferenceID: uuid.New(),
		})
		return err
	})
	return balance, err
}
